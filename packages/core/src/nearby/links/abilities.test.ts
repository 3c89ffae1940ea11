import {
  abilitiesUnder,
  causesOfSilence,
  isBatteryLow,
  permissionsToAsk,
} from "./abilities";

const IPHONE = { platform: "ios", apiLevel: 0, wifi: "unsupported" };
const all = (state) => ({
  permissions: { bluetooth: state, location: state, nearbyWifi: state },
});
const phone = (changes) => ({
  platform: "android",
  apiLevel: 34,
  ...all("granted"),
  bluetooth: "on",
  canAdvertise: true,
  wifi: "on",
  locationOn: true,
  foreground: true,
  batteryLevel: 1,
  charging: false,
  ...changes,
});

test.each([
  [{ apiLevel: 24 }, ["location"]],
  [{ apiLevel: 30 }, ["location"]],
  [{ apiLevel: 31 }, ["bluetooth", "location"]],
  [{ apiLevel: 32, wifi: "unsupported" }, ["bluetooth"]],
  [{ apiLevel: 33 }, ["bluetooth", "nearbyWifi"]],
  [IPHONE, ["bluetooth"]],
  [all("blocked"), []],
])("%j is asked for %j alone", (changes, expected) => {
  expect(permissionsToAsk(phone({ ...all("unasked"), ...changes }))).toEqual(
    expected,
  );
});

test.each([
  [{}, [], [true, true]],
  [IPHONE, [], [true, false]],
  [{ locationOn: false }, [], [true, true]],
  [{ apiLevel: 30, locationOn: false }, ["location_off"], [false, false]],
  [{ apiLevel: 32, locationOn: false }, ["location_off"], [true, false]],
  [{ bluetooth: "off", canAdvertise: false }, ["bluetooth_off"], [false, true]],
  [{ bluetooth: "unsupported" }, ["bluetooth_unsupported"], [false, true]],
  [{ canAdvertise: false }, ["cannot_advertise"], [true, true]],
  [{ wifi: "off" }, ["wifi_off"], [true, false]],
  [{ apiLevel: 30, ...all("denied") }, ["permission_denied"], [false, false]],
  [
    { ...IPHONE, ...all("blocked"), bluetooth: "off" },
    ["permission_blocked"],
    [false, false],
  ],
  [
    { apiLevel: 31, locationOn: false, bluetooth: "off" },
    ["bluetooth_off", "location_off"],
    [false, false],
  ],
])("%j has the causes of silence %j", (changes, causes, radios) => {
  const conditions = phone(changes);
  const { bluetooth, wifiDirect } = abilitiesUnder(conditions);
  expect(causesOfSilence(conditions).map(({ cause }) => cause)).toEqual(causes);
  expect([bluetooth, wifiDirect]).toEqual(radios);
});

test("the battery is low under a fifth, unless it is charging", () => {
  expect(isBatteryLow(phone({ batteryLevel: 0.2 }))).toBe(false);
  expect(isBatteryLow(phone({ batteryLevel: 0.19 }))).toBe(true);
  expect(isBatteryLow(phone({ batteryLevel: 0, charging: true }))).toBe(false);
});
