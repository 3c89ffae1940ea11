import { execFile } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import plist from "@expo/plist";
import { XML } from "expo/config-plugins";

const APP = join(__dirname, "..");
const PACKAGES = join(require.resolve("expo/package.json"), "../..");
const COPIED = [
  "app.config.ts",
  "assets",
  "modules",
  "package.json",
  "plugins",
];
const SAFETY_KEY = Buffer.alloc(32, 7).toString("base64");

const scratch = fs.mkdtempSync(join(tmpdir(), "osf-prebuild-"));
const read = (path) => fs.readFileSync(join(scratch, path), "utf8");

async function run(tool, args, settings = {}) {
  const { stdout } = await promisify(execFile)(
    join(PACKAGES, ".bin", tool),
    args.split(" "),
    {
      cwd: scratch,
      maxBuffer: 1 << 24,
      env: {
        PATH: process.env.PATH,
        HOME: scratch,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...settings,
      },
    },
  );
  return stdout;
}

const autolinking = async (args) =>
  JSON.parse(await run("expo-modules-autolinking", `${args} --json`));

let manifest, application, info, androidModules, androidLibraries;

beforeAll(async () => {
  for (const name of COPIED)
    fs.cpSync(join(APP, name), join(scratch, name), { recursive: true });
  fs.symlinkSync(PACKAGES, join(scratch, "node_modules"));
  [, androidModules, androidLibraries] = await Promise.all([
    run("expo", "prebuild --no-install"),
    autolinking("resolve --platform android"),
    autolinking("react-native-config --platform android"),
  ]);
  ({ manifest } = await XML.parseXMLAsync(
    read("android/app/src/main/AndroidManifest.xml"),
  ));
  [application] = manifest.application;
  info = plist.parse(read("ios/OfflineSocialFeed/Info.plist"));
}, 180_000);

afterAll(() => fs.rmSync(scratch, { recursive: true }));

describe("the Android project", () => {
  const shortName = (name) => name.replace("android.permission.", "");
  const permissions = () =>
    Object.fromEntries(
      manifest["uses-permission"].map(({ $ }) => [
        shortName($["android:name"]),
        $,
      ]),
    );

  /** What the build's manifest merger would bring in from linked libraries. */
  function libraryPermissions() {
    const folders = [
      ...androidModules.modules.flatMap(({ projects }) => projects ?? []),
      ...Object.values(androidLibraries.dependencies).flatMap(
        ({ platforms }) => platforms.android ?? [],
      ),
    ].map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"));
    return folders
      .filter((path) => fs.existsSync(path))
      .flatMap((path) => [
        ...fs
          .readFileSync(path, "utf8")
          .matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
      ])
      .map(([, name]) => shortName(name));
  }

  test("takes the QR scanner's metrics uploader out of the build", () => {
    expect(application.service.map(({ $ }) => $)).toContainEqual({
      "android:name":
        "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
      "tools:node": "remove",
    });
  });

  test("asks for exactly the permissions needed, its libraries' included", () => {
    const own = permissions();
    const merged = [...new Set([...Object.keys(own), ...libraryPermissions()])];

    expect(
      merged.filter((name) => own[name]?.["tools:node"] !== "remove").sort(),
    ).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_ADVERTISE",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "CAMERA",
      "CHANGE_WIFI_STATE",
      // expo-screen-capture crashes at launch on Android 14 without it.
      "DETECT_SCREEN_CAPTURE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_CONNECTED_DEVICE",
      "INTERNET",
      "NEARBY_WIFI_DEVICES",
      "POST_NOTIFICATIONS",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "WAKE_LOCK",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("limits permissions to the versions and the uses that need them", () => {
    const own = permissions();
    const neverForLocation = {
      "android:usesPermissionFlags": "neverForLocation",
    };

    expect(own).toMatchObject({
      BLUETOOTH: { "android:maxSdkVersion": "30" },
      BLUETOOTH_ADMIN: { "android:maxSdkVersion": "30" },
      BLUETOOTH_SCAN: neverForLocation,
      NEARBY_WIFI_DEVICES: neverForLocation,
      WRITE_EXTERNAL_STORAGE: { "android:maxSdkVersion": "28" },
    });
    expect(own.ACCESS_FINE_LOCATION["android:maxSdkVersion"]).toBeUndefined();
  });

  test("declares each location permission once", () => {
    expect(
      manifest["uses-permission-sdk-23"].map(({ $ }) => [
        shortName($["android:name"]),
        $["tools:node"],
      ]),
    ).toEqual([
      ["ACCESS_COARSE_LOCATION", "remove"],
      ["ACCESS_FINE_LOCATION", "remove"],
    ]);
  });

  test("declares every type that its foreground service starts with", () => {
    expect(application.service.map(({ $ }) => $)).toContainEqual({
      "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
      "android:exported": "false",
      "android:foregroundServiceType": "connectedDevice|location",
    });
  });

  test("allows no backup, no copy to a new phone and no plain HTTP", async () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:usesCleartextTraffic": "false",
    });
    const name = application.$["android:dataExtractionRules"].slice(1);
    const { "data-extraction-rules": rules } = await XML.parseXMLAsync(
      read(`android/app/src/main/res/${name}.xml`),
    );
    for (const route of ["cloud-backup", "device-transfer"])
      expect(rules[route][0].exclude).toContainEqual({
        $: { domain: "file", path: "." },
      });
  });

  test("links the native module and the radio libraries", () => {
    const { projects } = androidModules.modules.find(
      ({ packageName }) => packageName === "nearby-radio",
    );
    const [{ sourceDir, modules }] = projects;
    const path = modules[0].classifier.replaceAll(".", "/");

    expect(fs.existsSync(`${sourceDir}/src/main/java/${path}.kt`)).toBe(true);
    expect(Object.keys(androidLibraries.dependencies)).toEqual(
      expect.arrayContaining([
        "react-native-background-actions",
        "react-native-ble-plx",
        "react-native-tcp-socket",
        "react-native-wifi-p2p",
      ]),
    );
  });
});

describe("the iOS project", () => {
  test("explains exactly the permissions needed, in its own words", () => {
    const reasons = Object.keys(info).filter((key) => /Description$/.test(key));

    expect(reasons.sort()).toEqual([
      "NSBluetoothAlwaysUsageDescription",
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    expect(reasons.filter((key) => /PRODUCT_NAME/.test(info[key]))).toEqual([]);
  });

  test("keeps both Bluetooth roles in the background, and allows only HTTPS", () => {
    expect(info.UIBackgroundModes).toEqual([
      "bluetooth-central",
      "bluetooth-peripheral",
    ]);
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("links the native module", async () => {
    const { modules } = await autolinking("resolve --platform apple");

    expect(
      modules.find(({ packageName }) => packageName === "nearby-radio"),
    ).toMatchObject({
      pods: [{ podName: "NearbyRadio" }],
      modules: [{ class: "NearbyRadioModule" }],
    });
  });
});

describe("build settings", () => {
  function configWith(settings) {
    jest.resetModules();
    const environment = jest.replaceProperty(process, "env", settings);
    try {
      return require("../app.config").default;
    } finally {
      environment.restore();
    }
  }

  test("reach the app, as people type them", () => {
    const { extra } = configWith({
      OSF_SERVER_URL: " https://feed.example ",
      OSF_SAFETY_KEYS: `${SAFETY_KEY}, ${SAFETY_KEY},`,
    });

    expect(extra.serverUrl).toBe("https://feed.example");
    expect(extra.safetyKeys).toEqual([SAFETY_KEY, SAFETY_KEY]);
  });

  test("give a development build its own name, and plain HTTP", () => {
    const config = configWith({
      OSF_VARIANT: "development",
      OSF_SERVER_URL: "http://127.0.0.1:8787",
    });

    expect(config.name).toBe("Offline Social Feed (Dev)");
    expect(config.android.package).toMatch(/\.dev$/);
    expect(config.extra.serverUrl).toBe("http://127.0.0.1:8787");
  });

  test.each([
    ["OSF_SERVER_URL", "http://feed.example"],
    ["OSF_SERVER_URL", "feed.example"],
    ["OSF_SAFETY_KEYS", SAFETY_KEY.slice(4)],
  ])("stop the build when %s is %s", (name, value) => {
    expect(() => configWith({ [name]: value })).toThrow(`${name} must be`);
  });
});
