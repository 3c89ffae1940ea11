import type { ExpoConfig } from "expo/config";

const isDevelopment = process.env.OSF_VARIANT === "development";
const identifier = isDevelopment
  ? "org.offlinesocialfeed.app.dev"
  : "org.offlinesocialfeed.app";

const CAMERA_REASON =
  "The camera takes a photo for a post, or scans a connection code.";
const FACE_ID_REASON = "Face ID unlocks your archive.";

const config: ExpoConfig = {
  name: isDevelopment ? "Offline Social Feed (Dev)" : "Offline Social Feed",
  slug: "offline-social-feed",
  scheme: "osf",
  version: "0.1.0",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: identifier, supportsTablet: true },
  android: { package: identifier },
  web: { bundler: "metro", output: "single" },
  plugins: [
    "expo-router",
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
  ],
  extra: {
    serverUrl: process.env.OSF_SERVER_URL?.trim() || undefined,
    safetyKeys:
      process.env.OSF_SAFETY_KEYS?.split(/[\s,]+/).filter(Boolean) ?? [],
    buildDate: new Date().toISOString(),
  },
};

export default config;
