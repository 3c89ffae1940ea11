export const SMALLEST_WINDOW = 8_192;
const LARGEST_WINDOW = 262_144;
const STEP = 2_048;

/**
 * How many bytes of a photo may be unacknowledged, given how long the last
 * acknowledgement took. About 0.4 s of the link keeps it full, and bounds how
 * long new text waits behind the photo whatever the link buffers.
 */
export function fitWindow(window: number, tookMs: number): number {
  if (tookMs < 150) window *= 2;
  else if (tookMs < 350) window += STEP;
  else if (tookMs > 1_000) window >>= 1;
  else if (tookMs > 450) window -= STEP;
  return Math.min(LARGEST_WINDOW, Math.max(SMALLEST_WINDOW, window));
}
