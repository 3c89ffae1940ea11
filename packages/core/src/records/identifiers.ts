import { fromBase64, toHex } from "../bytes";
import type { CryptoPort } from "../ports";

const FINGERPRINT_BYTES = 10;

/** Five groups of four hex digits, as in `3f9a 01bc 77de 5a10 c2e4`. */
export function fingerprintOf(crypto: CryptoPort, publicKey: string): string {
  const hash = crypto.sha256(fromBase64(publicKey));
  return toHex(hash.subarray(0, FINGERPRINT_BYTES)).replace(
    /(.{4})(?=.)/g,
    "$1 ",
  );
}

export function verificationWording(fingerprint: string): string {
  return `Content unchanged since signed by key ▸${fingerprint}. This does not confirm the claim or the person's identity.`;
}

function uuidFromHex(hex: string, version: 4 | 8): string {
  const variant = (8 | (parseInt(hex[16]!, 16) & 3)).toString(16);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    version + hex.slice(13, 16),
    variant + hex.slice(17, 20),
    hex.slice(20, 32),
  ].join("-");
}

/** Cut from the room record's id, so that nobody else can claim it. */
export function roomIdOf(recordId: string): string {
  return uuidFromHex(recordId, 8);
}

export function randomUuid(crypto: CryptoPort): string {
  return uuidFromHex(toHex(crypto.randomBytes(16)), 4);
}
