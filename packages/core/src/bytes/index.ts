import { fromByteArray, toByteArray } from "base64-js";

export {
  bytesToHex as toHex,
  concatBytes,
  hexToBytes as fromHex,
} from "@noble/hashes/utils.js";

const encoder = new TextEncoder();
// Signed bytes must mean one thing, so nothing is repaired or skipped.
const strictDecoder = new TextDecoder("utf-8", {
  fatal: true,
  ignoreBOM: true,
});
const BASE64 = /^[A-Za-z0-9+/]*(?:[AQgw]==|[AEIMQUYcgkosw048]=)?$/;

export function toUtf8(text: string): Uint8Array {
  return encoder.encode(text);
}

/** Throws on bytes that are not UTF-8. */
export function fromUtf8(bytes: Uint8Array): string {
  return strictDecoder.decode(bytes);
}

export function toBase64(bytes: Uint8Array): string {
  return fromByteArray(bytes);
}

/** True for standard, padded base64 with no stray bits. */
export function isBase64(text: string): boolean {
  return text.length % 4 === 0 && BASE64.test(text);
}

/** Expects text that `isBase64` accepts. */
export function fromBase64(text: string): Uint8Array {
  return toByteArray(text);
}

/** Takes the same time wherever the two differ. */
export function equalBytes(left: Uint8Array, right: Uint8Array): boolean {
  if (left.length !== right.length) return false;
  let difference = 0;
  for (let i = 0; i < left.length; i++) difference |= left[i]! ^ right[i]!;
  return difference === 0;
}
