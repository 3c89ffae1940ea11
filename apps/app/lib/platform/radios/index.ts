import { Linking, Platform } from "react-native";
import { createBackgroundWork } from "./background";
import { createCentral } from "./central";
import { createConditions } from "./conditions";
import { createPeripheral } from "./peripheral";
import { createWifiDirect } from "./wifiDirect";
import type { Radios } from "./types";

const ANDROID_PAGES = {
  bluetooth: "android.settings.BLUETOOTH_SETTINGS",
  wifi: "android.settings.WIFI_SETTINGS",
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
};

export const radios: Radios = {
  ports: {
    conditions: createConditions(),
    central: createCentral(),
    peripheral: createPeripheral(),
    wifi: createWifiDirect(),
  },
  background: createBackgroundWork(),
  // iOS lets an app open only its own page.
  openSettings: (page) =>
    Platform.OS === "android" && page !== "app"
      ? Linking.sendIntent(ANDROID_PAGES[page])
      : Linking.openSettings(),
};
