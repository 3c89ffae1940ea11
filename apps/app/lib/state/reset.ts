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

export function finishErasing(ports: StoragePorts): Promise<void> {
  return finishInterruptedReset(ports, eraseOutside);
}
