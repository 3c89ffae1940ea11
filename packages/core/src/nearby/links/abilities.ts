import type { RadioConditions, RadioPermission } from "./radioPorts";

export type Transport = "ble" | "wifi_direct";

/** A reason why a radio is silent. Each has its own cure. */
export type Silence = { silences: Transport[] } & (
  | {
      cause: "permission_denied" | "permission_blocked";
      permission: RadioPermission;
    }
  | {
      cause:
        | "bluetooth_off"
        | "bluetooth_unsupported"
        | "wifi_off"
        | "location_off"
        /** This phone still finds others, but they cannot find it. */
        | "cannot_advertise";
    }
);

export interface Abilities {
  bluetooth: boolean;
  wifiDirect: boolean;
  /** Can make and join a group by name and passphrase. */
  wifiUpgrade: boolean;
}

const ANDROID_10 = 29;
const ANDROID_12 = 31;
const ANDROID_13 = 33;
const LOW_BATTERY = 0.2;

/** The permission that each of this phone's radios depends on. */
function guards({ platform, apiLevel, wifi }: RadioConditions) {
  const before = (level: number) => platform === "android" && apiLevel < level;
  const guarded = new Map<RadioPermission, Transport[]>();
  const guard = (permission: RadioPermission, transport: Transport) =>
    guarded.set(permission, [...(guarded.get(permission) ?? []), transport]);
  guard(before(ANDROID_12) ? "location" : "bluetooth", "ble");
  if (wifi !== "unsupported")
    guard(before(ANDROID_13) ? "location" : "nearbyWifi", "wifi_direct");
  return guarded;
}

/** What to explain and then ask for: needed, not held, and open to a prompt. */
export function permissionsToAsk(
  conditions: RadioConditions,
): RadioPermission[] {
  return [...guards(conditions).keys()].filter((permission) =>
    ["unasked", "denied"].includes(conditions.permissions[permission]),
  );
}

/** Whatever silences Bluetooth comes first. */
export function causesOfSilence(conditions: RadioConditions): Silence[] {
  const causes: Silence[] = [];
  for (const [permission, silences] of guards(conditions)) {
    const state = conditions.permissions[permission];
    if (state !== "granted") {
      const cause =
        state === "blocked" ? "permission_blocked" : "permission_denied";
      causes.push({ cause, permission, silences });
    }
    if (permission === "location" && !conditions.locationOn)
      causes.push({ cause: "location_off", silences });
  }
  const stopsBluetooth = ({ silences }: Silence) => silences.includes("ble");
  // An iPhone cannot tell whether Bluetooth is on until it has permission.
  const unknown = conditions.platform === "ios" && causes.length > 0;
  if (conditions.bluetooth !== "on" && !unknown)
    causes.push({
      cause: `bluetooth_${conditions.bluetooth}`,
      silences: ["ble"],
    });
  if (!conditions.canAdvertise && !causes.some(stopsBluetooth))
    causes.push({ cause: "cannot_advertise", silences: [] });
  if (conditions.wifi === "off")
    causes.push({ cause: "wifi_off", silences: ["wifi_direct"] });
  return causes.sort((a, b) => +stopsBluetooth(b) - +stopsBluetooth(a));
}

export function abilitiesUnder(conditions: RadioConditions): Abilities {
  const silenced = causesOfSilence(conditions).flatMap(
    ({ silences }) => silences,
  );
  const wifiDirect =
    conditions.wifi === "on" && !silenced.includes("wifi_direct");
  return {
    bluetooth: !silenced.includes("ble"),
    wifiDirect,
    wifiUpgrade: wifiDirect && conditions.apiLevel >= ANDROID_10,
  };
}

export function isBatteryLow(conditions: RadioConditions): boolean {
  return conditions.batteryLevel < LOW_BATTERY && !conditions.charging;
}
