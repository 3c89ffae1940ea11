import { concatBytes } from "../bytes";
import { NONCE_BYTES, TAG_BYTES } from "./crypto";
import type { CryptoPort } from "./crypto";

/** Seals under a random nonce, which leads the result. */
export function sealBox(
  crypto: CryptoPort,
  key: Uint8Array,
  plaintext: Uint8Array,
  associated: Uint8Array,
  nonce = crypto.randomBytes(NONCE_BYTES),
): Uint8Array {
  return concatBytes(nonce, crypto.seal(key, nonce, plaintext, associated));
}

/** Null when the box is damaged or was sealed with other inputs. */
export function openBox(
  crypto: CryptoPort,
  key: Uint8Array,
  box: Uint8Array,
  associated: Uint8Array,
): Uint8Array | null {
  if (box.length < NONCE_BYTES + TAG_BYTES) return null;
  return crypto.open(
    key,
    box.slice(0, NONCE_BYTES),
    box.subarray(NONCE_BYTES),
    associated,
  );
}
