import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
} from "expo/config-plugins";
import type { ConfigPlugin } from "expo/config-plugins";

const UP_TO_ANDROID_11 = { "android:maxSdkVersion": "30" };
const NEVER_FOR_LOCATION = {
  "android:usesPermissionFlags": "neverForLocation",
};

const PERMISSIONS: Record<string, Record<string, string>> = {
  BLUETOOTH: UP_TO_ANDROID_11,
  BLUETOOTH_ADMIN: UP_TO_ANDROID_11,
  BLUETOOTH_SCAN: NEVER_FOR_LOCATION,
  BLUETOOTH_CONNECT: {},
  BLUETOOTH_ADVERTISE: {},
  NEARBY_WIFI_DEVICES: NEVER_FOR_LOCATION,
  // The radios need these up to Android 12, and a post's area label always.
  ACCESS_COARSE_LOCATION: {},
  ACCESS_FINE_LOCATION: {},
  INTERNET: {},
  ACCESS_WIFI_STATE: {},
  CHANGE_WIFI_STATE: {},
  FOREGROUND_SERVICE: {},
  FOREGROUND_SERVICE_CONNECTED_DEVICE: {},
  POST_NOTIFICATIONS: {},
  // React Native takes a wake lock for the service's task, and crashes without.
  WAKE_LOCK: {},
  // expo-image-picker opens the camera without this only from Android 10.
  WRITE_EXTERNAL_STORAGE: {
    "android:maxSdkVersion": "28",
    "tools:replace": "android:maxSdkVersion",
  },
};

/** The permissions imply these, which would hide the app from some phones. */
const OPTIONAL_HARDWARE = [
  "bluetooth",
  "bluetooth_le",
  "camera",
  "location",
  "location.gps",
  "wifi",
  "wifi.direct",
];

const SERVICE = "com.asterinet.react.bgactions.RNBackgroundActionsTask";

const BLUETOOTH_REASON =
  "Bluetooth finds phones nearby and passes posts to them without the internet.";

/** Replaces entries of the same name, so that a second run changes nothing. */
function merged<Entry extends { $: { "android:name": string } }>(
  entries: Entry[] = [],
  added: Entry[],
): Entry[] {
  const byName = [...entries, ...added].map(
    (entry) => [entry.$["android:name"], entry] as const,
  );
  return [...new Map(byName).values()];
}

const withAndroidPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest["uses-permission"] = merged(
      manifest["uses-permission"],
      Object.entries(PERMISSIONS).map(([name, attributes]) => ({
        $: { "android:name": `android.permission.${name}`, ...attributes },
      })),
    );
    // RxAndroidBle declares these again, which Google Play refuses as duplicates.
    manifest["uses-permission-sdk-23"] = ["COARSE", "FINE"].map((accuracy) => ({
      $: {
        "android:name": `android.permission.ACCESS_${accuracy}_LOCATION`,
        "tools:node": "remove",
      },
    }));
    manifest["uses-feature"] = merged(
      manifest["uses-feature"],
      OPTIONAL_HARDWARE.map((name) => ({
        $: {
          "android:name": `android.hardware.${name}`,
          "android:required": "false",
        },
      })),
    );
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.service = merged(application.service, [
      {
        $: {
          "android:name": SERVICE,
          "android:exported": "false",
          // It starts with the second type only on Android 10 to 12.
          "android:foregroundServiceType": "connectedDevice|location",
        },
      },
    ]);
    return mod;
  });

const withIosPermissions: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const plist = mod.modResults;
    plist.NSBluetoothAlwaysUsageDescription = BLUETOOTH_REASON;
    plist.UIBackgroundModes = [
      ...new Set([
        ...(plist.UIBackgroundModes ?? []),
        "bluetooth-central",
        "bluetooth-peripheral",
      ]),
    ];
    return mod;
  });

/**
 * Stands in for react-native-ble-plx's plugin, which leaves out advertising and
 * ends the location permissions before Wi-Fi Direct stops needing them.
 */
const withPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidPermissions, withIosPermissions]);

export default withPermissions;
