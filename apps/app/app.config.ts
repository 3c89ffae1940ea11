import { z } from "zod";
import type { ExpoConfig } from "expo/config";

const isDevelopment = process.env.OSF_VARIANT === "development";
const identifier = isDevelopment
  ? "org.offlinesocialfeed.app.dev"
  : "org.offlinesocialfeed.app";

/** A mistake here would ship an app that is never online, or ignores takedowns. */
function setting<Value>(
  name: string,
  rule: z.ZodType<Value>,
  expected: string,
) {
  const result = rule.safeParse(process.env[name]?.trim() || undefined);
  if (!result.success) throw new Error(`${name} must be ${expected}.`);
  return result.data;
}

const serverUrl = setting(
  "OSF_SERVER_URL",
  z.url({ protocol: isDevelopment ? /^https?$/ : /^https$/ }).optional(),
  "an https:// address (http:// needs OSF_VARIANT=development)",
);

const safetyKeys = setting(
  "OSF_SAFETY_KEYS",
  z
    .string()
    .default("")
    .transform((keys) => keys.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.base64().regex(/^[^=]{43}=$/))),
  "32-byte public keys in base64, separated by commas",
);

const CAMERA_REASON =
  "The camera takes a photo for a post, or scans a connection code.";
const FACE_ID_REASON = "Face ID unlocks your archive.";

const config: ExpoConfig = {
  name: isDevelopment ? "Offline Social Feed (Dev)" : "Offline Social Feed",
  slug: "offline-social-feed",
  scheme: "osf",
  version: "0.1.0",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: identifier, supportsTablet: true },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: "#08252A",
    },
    // Expo's template and libraries ask for these, for work the app never does.
    blockedPermissions: [
      "android.permission.CHANGE_NETWORK_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png" },
  experiments: { baseUrl: process.env.OSF_WEB_BASE_URL },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#000000",
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: "You choose one photo to attach to a post.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position is rounded to about 1 km to label a post, only when you ask.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-local-authentication", { faceIDPermission: FACE_ID_REASON }],
    [
      "expo-secure-store",
      { faceIDPermission: FACE_ID_REASON, configureAndroidBackup: false },
    ],
    "react-native-quick-crypto",
    "./plugins/withPermissions",
    "./plugins/withoutBackups",
    "./plugins/withoutScannerMetrics",
    ["./plugins/withHttpsOnly", { allowLocalNetwork: isDevelopment }],
  ],
  extra: { serverUrl, safetyKeys, buildDate: new Date().toISOString() },
};

export default config;
