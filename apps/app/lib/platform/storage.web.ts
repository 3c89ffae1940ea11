import { Failure } from "@osf/core/failure";
import { openBrowserStorage } from "./browser/database";
import { phoneName } from "./browser/phoneName";
import type { StoragePorts } from "@osf/core/ports";

/** Long enough for the page that this one replaces to let go. */
const HANDOVER_MS = 2_000;

let claimed = false;

/** Each page keeps the store in memory, so two would overwrite each other. */
function claimPhone(): Promise<void> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(HANDOVER_MS);
    const holdForGood = () => new Promise(() => resolve());
    navigator.locks
      .request(`osf-phone-${phoneName}`, { signal }, holdForGood)
      .catch((cause) =>
        reject(
          new Failure(
            "phone_in_use",
            "This phone is open in another tab. Close that tab, then try again.",
            { cause },
          ),
        ),
      );
  });
}

export async function openStorage(): Promise<StoragePorts> {
  if (!claimed) await claimPhone();
  claimed = true;
  return openBrowserStorage(phoneName);
}
