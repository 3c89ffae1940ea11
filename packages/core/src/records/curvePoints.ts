import { fromHex } from "../bytes";

// The y of each point of order 1, 2, 4 or 8, little-endian.
const SMALL_ORDER_Y = [
  "0000000000000000000000000000000000000000000000000000000000000000",
  "0100000000000000000000000000000000000000000000000000000000000000",
  "26e8958fc2b227b045c3f489f2ef98f0d5dfac05d3c63339b13802886d53fc05",
  "c7176a703d4dd84fba3c0b760d10670f2a2053fa2c39ccc64ec7fd7792ac037a",
  "ecffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f",
].map(fromHex);
const FIELD_PRIME = fromHex(
  "edffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f",
);
const GROUP_ORDER = fromHex(
  "edd3f55c1a631258d69cf7a2def9de1400000000000000000000000000000010",
);

/** Compares little-endian numbers; `topMask` can leave out a point's sign. */
function compare(
  bytes: Uint8Array,
  offset: number,
  other: Uint8Array,
  topMask: number,
): number {
  let difference = (bytes[offset + 31]! & topMask) - other[31]!;
  for (let i = 30; i >= 0 && difference === 0; i--) {
    difference = bytes[offset + i]! - other[i]!;
  }
  return difference;
}

/** OpenSSL accepts signatures that anyone can forge under such a key. */
export function isWeakPoint(point: Uint8Array): boolean {
  return (
    compare(point, 0, FIELD_PRIME, 0x7f) >= 0 ||
    SMALL_ORDER_Y.some((y) => compare(point, 0, y, 0x7f) === 0)
  );
}

/** Libraries disagree about these, and every platform must give one verdict. */
export function isAmbiguousSignature(signature: Uint8Array): boolean {
  return (
    isWeakPoint(signature) || compare(signature, 32, GROUP_ORDER, 0xff) >= 0
  );
}
