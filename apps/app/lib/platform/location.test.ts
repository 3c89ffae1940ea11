import * as Location from "expo-location";
import { currentArea } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const LONDON = "51.51,-0.13 ±1 km";
const PARIS = { latitude: 48.8584, longitude: 2.2945 };
let phone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = {
    status: "granted",
    switchedOn: true,
    playServices: true,
    seesSky: true,
    accuracy: 12,
    lastFixAgeMs: 3_600_000,
  };
  const needingPlay = (call) => async (options) => {
    if (!phone.playServices)
      throw new Error("LocationServices.API is not available");
    return call(options);
  };
  Location.requestForegroundPermissionsAsync.mockImplementation(
    async () => phone,
  );
  Location.hasServicesEnabledAsync.mockImplementation(
    async () => phone.switchedOn,
  );
  Location.getLastKnownPositionAsync.mockImplementation(
    needingPlay(({ maxAge = Infinity }) =>
      phone.lastFixAgeMs <= maxAge
        ? { coords: { ...PARIS, accuracy: 30 } }
        : null,
    ),
  );
  // The phone is offline, so only satellites answer.
  Location.getCurrentPositionAsync.mockImplementation(
    needingPlay(({ accuracy }) =>
      phone.seesSky && accuracy >= Location.Accuracy.High
        ? {
            coords: {
              latitude: 51.50731,
              longitude: -0.12765,
              accuracy: phone.accuracy,
            },
          }
        : new Promise(() => {}),
    ),
  );
});

afterEach(() => jest.useRealTimers());

test("gives the rounded area with no network, and not where the phone was an hour ago", async () => {
  expect(await currentArea()).toBe(LONDON);
  expect(jest.getTimerCount()).toBe(0);
});

test("a fix from moments ago saves starting the receiver", async () => {
  phone.lastFixAgeMs = 5_000;
  expect(await currentArea()).toBe("48.86,2.29 ±1 km");
});

test.each([
  ["the permission is denied", { status: "denied" }, "location_denied"],
  ["location is switched off", { switchedOn: false }, "location_off"],
  [
    "Google Play services are missing",
    { playServices: false },
    "location_unavailable",
  ],
  ["no fix ever comes", { seesSky: false }, "location_unavailable"],
  ["the fix is vaguer than the label", { accuracy: 3_000 }, "location_vague"],
])("names the cause when %s", async (_, condition, code) => {
  Object.assign(phone, condition);
  const outcome = currentArea().catch((error) => error.code);
  await jest.runAllTimersAsync();
  expect(await outcome).toBe(code);
});
