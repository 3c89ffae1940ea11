import { COST } from "../workMeter";
import type { WorkMeter } from "../workMeter";

/** An item's 12-byte key, as little-endian words. */
export interface KeyWords {
  word0: number;
  word1: number;
  word2: number;
}

/** Id `i` is the two words at `2 * i`. Words, since BigInt is slow on a phone. */
export type ShortIds = Int32Array;

const MESSAGE_LENGTH_BLOCK = 12 << 24;

/**
 * HalfSipHash-1-3 of a key, with 8 bytes of output. One loop with no calls in
 * it, because a phone runs this 20,000 times at each contact.
 */
function hashInto(
  ids: ShortIds,
  at: number,
  key: KeyWords,
  salt0: number,
  salt1: number,
): void {
  let v0 = salt0;
  let v1 = salt1 ^ 0xee;
  let v2 = salt0 ^ 0x6c796765;
  let v3 = salt1 ^ 0x74656462;
  let block = key.word0;
  for (let round = 0; round < 10; round++) {
    v3 ^= block;
    v0 = (v0 + v1) | 0;
    v1 = ((v1 << 5) | (v1 >>> 27)) ^ v0;
    v0 = (v0 << 16) | (v0 >>> 16);
    v2 = (v2 + v3) | 0;
    v3 = ((v3 << 8) | (v3 >>> 24)) ^ v2;
    v0 = (v0 + v3) | 0;
    v3 = ((v3 << 7) | (v3 >>> 25)) ^ v0;
    v2 = (v2 + v1) | 0;
    v1 = ((v1 << 13) | (v1 >>> 19)) ^ v2;
    v2 = (v2 << 16) | (v2 >>> 16);
    v0 ^= block;
    if (round < 3) {
      block =
        round === 0
          ? key.word1
          : round === 1
            ? key.word2
            : MESSAGE_LENGTH_BLOCK;
    } else if (round === 3) {
      block = 0;
      v2 ^= 0xee;
    } else if (round === 6) {
      ids[at] = v1 ^ v3;
      v1 ^= 0xdd;
    }
  }
  ids[at + 1] = v1 ^ v3;
}

/** Salted, so that nobody can prepare posts whose short ids collide. */
export async function shortIdsOf(
  keys: readonly KeyWords[],
  handshakeHash: Uint8Array,
  meter: WorkMeter,
): Promise<ShortIds> {
  const salt = toWords(handshakeHash);
  const ids = new Int32Array(keys.length * 2);
  await meter.each(keys, COST.shortId, (key, i) =>
    hashInto(ids, 2 * i, key, salt[0]!, salt[1]!),
  );
  return ids;
}

// Every platform that runs this code is little-endian, as the wire is.
export function toWords(bytes: Uint8Array): Int32Array {
  return new Int32Array(new Uint8Array(bytes).buffer);
}

export function fromWords(words: Int32Array): Uint8Array {
  return new Uint8Array(words.buffer, words.byteOffset, words.byteLength);
}
