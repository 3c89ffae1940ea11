export const PHOTO_LIMITS = {
  edge: 1_600,
  bytes: 1_500_000,
  pickedBytes: 100_000_000,
  pickedPixels: 250_000_000,
} as const;

export interface PixelSize {
  width: number;
  height: number;
}

const START_OF_FRAME = [0xc0, 0xc1, 0xc2];

/** From the header alone. Null unless it is a JPEG within the limits. */
export function attachablePhotoSize(bytes: Uint8Array): PixelSize | null {
  if (
    bytes.length > PHOTO_LIMITS.bytes ||
    bytes[0] !== 0xff ||
    bytes[1] !== 0xd8
  )
    return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (
    let at = 2;
    at + 9 <= bytes.length && bytes[at] === 0xff;
    at += 2 + view.getUint16(at + 2)
  ) {
    if (!START_OF_FRAME.includes(bytes[at + 1]!)) continue;
    const size = {
      height: view.getUint16(at + 5),
      width: view.getUint16(at + 7),
    };
    return Object.values(size).every(
      (edge) => edge >= 1 && edge <= PHOTO_LIMITS.edge,
    )
      ? size
      : null;
  }
  return null;
}
