import { followDiscovery } from "../../state/nearbyBackground";
import { Street } from "./testing/street";

const UNASKED = {
  permissions: {
    bluetooth: "unasked",
    location: "unasked",
    nearbyWifi: "unasked",
  },
};
const BLUETOOTH = [
  "BLUETOOTH_SCAN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_ADVERTISE",
];
const LOCATION = ["ACCESS_FINE_LOCATION", "ACCESS_COARSE_LOCATION"];

let street;

beforeEach(() => {
  street = new Street({ seed: 1, reliable: true });
});

afterEach(async () => {
  await street.close();
  expect(street.air.violations).toEqual([]);
});

async function askedDevice(options, answer) {
  const device = await street.addDevice({ ...options, conditions: UNASKED });
  await street.discover(device);
  expect(device.os.prompts).toEqual([]);
  device.radio.promptAnswer = answer;
  await street.clock.settle(device.nearby.requestPermissions());
  return device;
}

describe("permissions", () => {
  test.each([
    [24, LOCATION],
    [30, LOCATION],
    [31, [...BLUETOOTH, ...LOCATION]],
    [33, [...BLUETOOTH, "NEARBY_WIFI_DEVICES", "POST_NOTIFICATIONS"]],
  ])(
    "API level %i is asked for just what it needs",
    async (apiLevel, names) => {
      const { os, nearby } = await askedDevice({ apiLevel }, "granted");

      expect(os.prompts).toEqual([names]);
      expect(nearby.state()).toMatchObject({ active: true, silences: [] });
    },
  );

  test.each([
    ["Android's refusal", {}, "denied", "permission_denied"],
    ["Android's refusal for good", {}, "blocked", "permission_blocked"],
    [
      "an iPhone's refusal",
      { platform: "ios" },
      "denied",
      "permission_blocked",
    ],
  ])("%s is told apart", async (_, options, answer, cause) => {
    const { nearby } = await askedDevice(options, answer);

    expect(nearby.state().active).toBe(false);
    expect(nearby.state().silences[0]).toMatchObject({
      cause,
      permission: "bluetooth",
    });
  });

  test("a grant made in settings is noticed with no restart", async () => {
    const { nearby, radio } = await askedDevice({}, "blocked");

    radio.setConditions({
      permissions: { bluetooth: "granted", nearbyWifi: "granted" },
    });
    await street.clock.run(1000);

    expect(nearby.state()).toMatchObject({ active: true, silences: [] });
    expect(radio.peripheral.isHosting).toBe(true);
  });
});

test.each([
  [{ batteryLevel: 0.19 }, true],
  [{ batteryLevel: 0.19, charging: true }, false],
  [{ batteryLevel: -1 }, false],
])("at %j, text only is %s", async (conditions, textOnly) => {
  const { nearby } = await street.addDevice({ conditions });

  expect(nearby.state().textOnly).toBe(textOnly);
});

test("Android opens a radio's own settings, and iOS the app's", async () => {
  const android = await street.addDevice();
  const iphone = await street.addDevice({ platform: "ios" });

  await android.radios.openSettings("location");
  await android.radios.openSettings("app");
  await iphone.radios.openSettings("bluetooth");

  expect(android.os.opened).toEqual([
    "android.settings.LOCATION_SOURCE_SETTINGS",
    "app",
  ]);
  expect(iphone.os.opened).toEqual(["app"]);
});

describe("the foreground service", () => {
  async function serviceOn(options) {
    const device = await street.addDevice(options);
    const { nearby, radios, os } = device;
    const failures = [];
    const follow = followDiscovery(
      radios.background,
      { stopLabel: "Stop", onStop: () => nearby.setDiscovery(false) },
      (failed) => failed && failures.push(failed),
    );
    nearby.subscribe(() => follow(nearby.state()));
    const isRunning = async () => {
      await street.clock.run(1000);
      expect(failures).toEqual([]);
      return os.backgroundActions.isRunning();
    };
    return { ...device, isRunning };
  }

  test("runs while discovery is on, until Stop is pressed", async () => {
    const device = await serviceOn();
    expect(await device.isRunning()).toBe(false);

    await street.discover(device);
    expect(await device.isRunning()).toBe(true);
    expect(device.native.stopActions).toEqual(["Stop"]);

    device.native.pressStop();
    expect(await device.isRunning()).toBe(false);
    expect(device.nearby.state().discovery).toBe(false);
    expect(device.radio.peripheral.isHosting).toBe(false);
  });

  test.each([
    [28, ["connectedDevice"]],
    [29, ["connectedDevice", "location"]],
    [32, ["connectedDevice", "location"]],
    [33, ["connectedDevice"]],
    [34, ["connectedDevice"]],
  ])(
    "keeps the radios' permission off screen at API level %i, as %j",
    async (apiLevel, types) => {
      const device = await serviceOn({ apiLevel });
      await street.discover(device);

      expect(await device.isRunning()).toBe(true);
      expect(device.os.backgroundActions.serviceTypes).toEqual(types);
    },
  );

  test("outlasts Bluetooth going off with the phone in a pocket", async () => {
    const device = await serviceOn({ conditions: { wifi: "off" } });
    await street.discover(device);

    device.radio.setConditions({ foreground: false, bluetooth: "off" });

    expect(await device.isRunning()).toBe(true);
  });

  test("waits for the app to be on screen before it starts", async () => {
    const device = await serviceOn({ conditions: { foreground: false } });
    await street.discover(device);
    expect(await device.isRunning()).toBe(false);

    device.radio.setConditions({ foreground: true });
    expect(await device.isRunning()).toBe(true);
  });

  test("is never stopped while it is still starting", async () => {
    const device = await serviceOn();
    await street.discover(device);
    await street.clock.settle(device.nearby.setDiscovery(false));

    expect(await device.isRunning()).toBe(false);
  });

  test("is not used on an iPhone", async () => {
    const device = await serviceOn({ platform: "ios" });
    await street.discover(device);

    expect(await device.isRunning()).toBe(false);
  });
});
