import { SECRET_NAMES } from "../ports";
import { withKeystore } from "../store";
import type { StoragePorts } from "../ports";

const MARKER = "reset-begun";

/** Erases what the platform keeps outside the ports, such as exported files. */
type EraseOutside = () => Promise<void>;

/**
 * Erases everything, with no network. The phone and its archive must be closed
 * first, so that nothing under way is written back.
 */
export async function resetPhone(
  { files, secrets, stores }: StoragePorts,
  eraseOutside: EraseOutside,
): Promise<void> {
  // A full disk must not stand between someone and erasing their phone.
  await files.write(MARKER, Uint8Array.of(1)).catch(() => {});
  // Keys go first: from then on, whatever is left cannot be read.
  for (const name of SECRET_NAMES)
    await withKeystore(() => secrets.remove(name));
  await eraseOutside();
  await stores.erase("archive");
  await stores.erase("main");
  for (const name of await files.list())
    if (name !== MARKER) await files.remove(name);
  await files.remove(MARKER);
}

/** Runs before a phone is opened, in case a reset was cut short. */
export async function finishInterruptedReset(
  ports: StoragePorts,
  eraseOutside: EraseOutside,
): Promise<void> {
  if (await ports.files.read(MARKER)) await resetPhone(ports, eraseOutside);
}
