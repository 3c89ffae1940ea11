import { finishInterruptedReset, resetPhone } from "@osf/core/reset";
import { erasePhotoCaches } from "../platform/photos";
import { eraseSharedFiles } from "../platform/share";
import type { StoragePorts } from "@osf/core/ports";

async function eraseOutside(): Promise<void> {
  await eraseSharedFiles();
  await erasePhotoCaches();
}

/** Only while the phone is closed: hand it to `restartPhone`. */
export function eraseEverything(ports: StoragePorts): Promise<void> {
  return resetPhone(ports, eraseOutside);
}

/** At launch: the rest of a reset, and the last export, which is not encrypted. */
export async function finishErasing(ports: StoragePorts): Promise<void> {
  await finishInterruptedReset(ports, eraseOutside);
  // A file that will not go must not keep the app from opening.
  await eraseSharedFiles().catch(() => {});
}
