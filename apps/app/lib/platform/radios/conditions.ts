import {
  addBatteryStateListener,
  BatteryState,
  getPowerStateAsync,
} from "expo-battery";
import { AppState, Platform } from "react-native";
import { nearbyRadio } from "../../../modules/nearby-radio";
import { androidPermissions, iosPermissions } from "./permissions";
import { portEvents } from "./portEvents";
import type { ConditionsPort, RadioConditions } from "@osf/core/nearby/links";

// Android sends no battery events to an app that is off screen.
const BATTERY_CHECK_MS = 60_000;

export function createConditions(): ConditionsPort {
  const apiLevel = Platform.OS === "android" ? Platform.Version : 0;
  const permissions = apiLevel ? androidPermissions(apiLevel) : iosPermissions;
  let refreshes = 0;
  let latest: RadioConditions | undefined;

  async function read(): Promise<RadioConditions> {
    const [radio, { batteryLevel, batteryState }] = await Promise.all([
      nearbyRadio.radioState(),
      getPowerStateAsync(),
    ]);
    const { bluetooth } = radio;
    latest = {
      ...radio,
      platform: apiLevel ? "android" : "ios",
      apiLevel,
      permissions: await permissions.read(radio),
      bluetooth:
        bluetooth === "unasked" || bluetooth === "denied" ? "off" : bluetooth,
      foreground: AppState.currentState !== "background",
      batteryLevel: batteryLevel < 0 ? 1 : batteryLevel,
      charging: [BatteryState.CHARGING, BatteryState.FULL].includes(
        batteryState,
      ),
    };
    return latest;
  }

  /**
   * An app that slept while Bluetooth went off and on would only ever read "on",
   * and never restart its advert and its scan.
   */
  function tellBluetoothOff() {
    if (latest?.bluetooth !== "on") return;
    latest = { ...latest, bluetooth: "off" };
    emit(latest);
  }

  /** Readings can finish out of order, so only the latest is told. */
  async function refresh() {
    const thisRefresh = ++refreshes;
    const conditions = await read();
    if (thisRefresh === refreshes) emit(conditions);
  }

  const { subscribe, emit } = portEvents<RadioConditions>(() => {
    // A failed reading leaves the last one standing until the next.
    const onChange = () => void refresh().catch(() => {});
    const batteryCheck = setInterval(onChange, BATTERY_CHECK_MS);
    return [
      nearbyRadio.addListener("onBluetoothOff", tellBluetoothOff),
      nearbyRadio.addListener("onRadioChange", onChange),
      // Also how a permission granted in settings is noticed.
      AppState.addEventListener("change", onChange),
      addBatteryStateListener(onChange),
      { remove: () => clearInterval(batteryCheck) },
    ];
  });

  return {
    subscribe,
    read,
    async request(wanted) {
      await permissions.request(wanted);
      await refresh();
    },
  };
}
