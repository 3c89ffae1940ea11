import { frameSize, isFrame, MARKER, segmentsOf } from "./jpeg";
import { PHOTO_LIMITS } from "./limits";
import type { Segment } from "./jpeg";
import type { PixelSize } from "./limits";

export { PHOTO_LIMITS };

/** Encoders write a few dozen. Each of thousands of scans would be a full pass. */
const MOST_SEGMENTS = 256;

function plainFrameSize({ marker, bytes }: Segment): PixelSize | null {
  const isPlain =
    marker <= MARKER.progressiveFrame && bytes.length >= 10 && bytes[4] === 8;
  if (!isPlain) return null;
  const size = frameSize(bytes);
  const fits = (edge: number) => edge >= 1 && edge <= PHOTO_LIMITS.edge;
  return fits(size.width) && fits(size.height) ? size : null;
}

/**
 * From the headers alone. Null unless it is a JPEG within the limits that is
 * cheap to decode: one 8-bit frame, ahead of a bounded number of scans.
 */
export function attachablePhotoSize(bytes: Uint8Array): PixelSize | null {
  if (bytes.length > PHOTO_LIMITS.bytes) return null;
  let size: PixelSize | null = null;
  let count = 0;
  for (const segment of segmentsOf(bytes)) {
    if (++count > MOST_SEGMENTS) return null;
    if (segment.marker === MARKER.startOfScan && !size) return null;
    if (!isFrame(segment.marker)) continue;
    if (size) return null;
    size = plainFrameSize(segment);
    if (!size) return null;
  }
  return size;
}
