import { concatBytes } from "../bytes";
import { textAt } from "./fileReader";
import { MARKER, segmentsOf } from "./jpeg";
import type { Segment } from "./jpeg";

function drawsThePicture({ marker, bytes }: Segment): boolean {
  // Codecs redraw in a standard colour space, so this profile is the encoder's
  // own, and without it a wide-gamut picture would look washed out.
  if (marker === MARKER.colourProfile)
    return textAt(bytes, 4, 12) === "ICC_PROFILE\0";
  return marker < MARKER.firstApp;
}

/**
 * An encoder's JPEG without its EXIF, XMP, thumbnails, comments and trailing
 * bytes. Null if it is not a whole JPEG.
 */
export function stripMetadata(jpeg: Uint8Array): Uint8Array | null {
  const kept = [...segmentsOf(jpeg)].filter(drawsThePicture);
  if (kept[kept.length - 1]?.marker !== MARKER.endOfImage) return null;
  return concatBytes(jpeg.subarray(0, 2), ...kept.map(({ bytes }) => bytes));
}
