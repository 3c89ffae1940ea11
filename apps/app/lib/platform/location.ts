import { areaFromFix } from "@osf/core/compose";
import { Failure } from "@osf/core/failure";
import * as Location from "expo-location";

export type LocationFailure =
  | "location_denied"
  | "location_off"
  | "location_vague"
  | "location_unavailable";

/** The label says ±1 km, so a vaguer fix would make it untrue. */
const WORST_ACCURACY_M = 1_000;
const FRESH_MS = 60_000;
/** Without a network, satellites take this long to find. */
const GIVE_UP_MS = 45_000;

const REQUEST = {
  // Lower accuracies ask the network, which is what an outage takes away.
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
  // Read by browsers alone, which are otherwise allowed a fix of any age.
  maximumAge: FRESH_MS,
};

function fail(code: LocationFailure): never {
  throw new Failure(code, "The phone's position is not known.");
}

async function currentFix(): Promise<Location.LocationObject> {
  const recent = await Location.getLastKnownPositionAsync({
    maxAge: FRESH_MS,
    requiredAccuracy: WORST_ACCURACY_M,
  });
  return recent ?? Location.getCurrentPositionAsync(REQUEST);
}

function orGiveUp<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, GIVE_UP_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The rounded label for where the phone is. The fix never leaves this module. */
export async function currentArea(): Promise<string> {
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== "granted") fail("location_denied");
    if (!(await Location.hasServicesEnabledAsync())) fail("location_off");
    const { coords } = await orGiveUp(currentFix());
    if ((coords.accuracy ?? 0) > WORST_ACCURACY_M) fail("location_vague");
    return areaFromFix(coords.latitude, coords.longitude);
  } catch (error) {
    // Also a phone without Google Play services, where every call may reject.
    if (error instanceof Failure) throw error;
    fail("location_unavailable");
  }
}
