import { ed25519 } from "@noble/curves/ed25519.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, fromBase64, toUtf8 } from "../bytes";
import { KEY_BYTES, TAG_BYTES } from "../ports";
import { isWeakPoint } from "../records";
import type { Role } from "../nearby/stream";
import type { CryptoPort } from "../ports";

export function agreementSecretOf(seed: Uint8Array): Uint8Array {
  return ed25519.utils.toMontgomerySecret(seed);
}

/** An identity's X25519 key. Null when nobody could hold its secret alone. */
export function agreementKeyOf(publicKey: string): Uint8Array | null {
  const point = fromBase64(publicKey);
  if (isWeakPoint(point)) return null;
  try {
    return ed25519.utils.toMontgomery(point);
  } catch {
    return null;
  }
}

/** The same on both phones, from the X25519 of their identities. */
export function sharedKeyOf(
  agreed: Uint8Array,
  publicKeys: [string, string],
): Uint8Array {
  const salt = concatBytes(...[...publicKeys].sort().map(fromBase64));
  return hkdf(sha256, agreed, salt, toUtf8("osf/1 connection"), KEY_BYTES);
}

export function requestKeyOf(
  agreed: Uint8Array,
  ephemeralKey: Uint8Array,
  recipientKey: string,
): Uint8Array {
  const salt = concatBytes(ephemeralKey, fromBase64(recipientKey));
  return hkdf(sha256, agreed, salt, toUtf8("osf/1 request"), KEY_BYTES);
}

/** Names one direction of one link, so that what it binds works nowhere else. */
export function linkBinding(
  handshakeHash: Uint8Array,
  sender: Role,
): Uint8Array {
  return concatBytes(handshakeHash, toUtf8(sender));
}

/** Noise to everyone but the other holder of the shared key. */
export function recognitionTag(
  crypto: CryptoPort,
  sharedKey: string,
  binding: Uint8Array,
): Uint8Array {
  return crypto.hmacSha256(fromBase64(sharedKey), binding).slice(0, TAG_BYTES);
}
