import { Failure } from "@osf/core/failure";

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** The only file that the app opens is an identity backup, which is tiny. */
const MAX_PICKED_BYTES = 1_000_000;

export function checkPickedSize(bytes: number): void {
  if (bytes > MAX_PICKED_BYTES)
    throw new Failure(
      "file_too_large",
      "That file is too large to be a backup.",
    );
}
