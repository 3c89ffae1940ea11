import { PermissionsAndroid } from "react-native";
import { nearbyRadio } from "../../../modules/nearby-radio";
import { hasNotificationPrompt } from "./notificationPrompt";
import type { RadioState } from "../../../modules/nearby-radio";
import type { PermissionState, RadioPermission } from "@osf/core/nearby/links";
import type { Permission, PermissionStatus } from "react-native";

export interface Permissions {
  read(radio: RadioState): Promise<Record<RadioPermission, PermissionState>>;
  request(permissions: RadioPermission[]): Promise<void>;
}

/** Core asks only for the groups that this API level needs. */
const ANDROID_NAMES: Record<RadioPermission, Permission[]> = {
  bluetooth: [
    "android.permission.BLUETOOTH_SCAN",
    "android.permission.BLUETOOTH_CONNECT",
    "android.permission.BLUETOOTH_ADVERTISE",
  ],
  // Android 12 ignores a request for fine location that comes without coarse.
  location: [
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.ACCESS_COARSE_LOCATION",
  ],
  nearbyWifi: ["android.permission.NEARBY_WIFI_DEVICES"],
};

export function androidPermissions(apiLevel: number): Permissions {
  // Android tells a refusal from a refusal for good only in answer to a request.
  const answers: Partial<Record<Permission, PermissionStatus>> = {};

  async function stateOf(
    permission: RadioPermission,
  ): Promise<PermissionState> {
    const names = ANDROID_NAMES[permission];
    const held = await Promise.all(
      names.map((name) => PermissionsAndroid.check(name)),
    );
    if (held.every(Boolean)) return "granted";
    const given = names.map((name) => answers[name]);
    if (given.includes("never_ask_again")) return "blocked";
    return given.some(Boolean) ? "denied" : "unasked";
  }

  return {
    read: async () => ({
      bluetooth: await stateOf("bluetooth"),
      location: await stateOf("location"),
      nearbyWifi: await stateOf("nearbyWifi"),
    }),
    async request(permissions) {
      const names = permissions.flatMap((group) => ANDROID_NAMES[group]);
      if (hasNotificationPrompt(apiLevel))
        names.push("android.permission.POST_NOTIFICATIONS");
      Object.assign(answers, await PermissionsAndroid.requestMultiple(names));
    },
  };
}

export const iosPermissions: Permissions = {
  read: async ({ bluetooth }) => ({
    // iOS asks once, so a refusal can only be changed in Settings.
    bluetooth:
      bluetooth === "unasked"
        ? "unasked"
        : bluetooth === "denied"
          ? "blocked"
          : "granted",
    location: "unasked",
    nearbyWifi: "unasked",
  }),
  async request(permissions) {
    if (permissions.includes("bluetooth")) await nearbyRadio.requestBluetooth();
  },
};
