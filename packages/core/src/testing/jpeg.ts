import { concatBytes, fromHex, toHex } from "../bytes";
import { crypto } from "./phones";

// A whole 8 × 8 grey JPEG, cut where comments can go.
const START = fromHex("ffd8");
const REST = fromHex(
  `ffdb004300${"01".repeat(64)}ffc0000b080008000801011100` +
    `ffc400140001${"00".repeat(15)}00ffc400141001${"00".repeat(15)}00` +
    "ffda0008010100003f003fffd9",
);

/** A real JPEG of about this size, different each time. */
export function testJpeg(
  size = 1_000,
  randomBytes = crypto.randomBytes,
): { bytes: Uint8Array; hash: string } {
  const comments: Uint8Array[] = [];
  for (let left = size - START.length - REST.length; left > 4; left -= 60_004) {
    const length = Math.min(left - 4, 60_000);
    comments.push(
      Uint8Array.of(0xff, 0xfe, (length + 2) >> 8, length + 2),
      randomBytes(length),
    );
  }
  const bytes = concatBytes(START, ...comments, REST);
  return { bytes, hash: toHex(crypto.sha256(bytes)) };
}
