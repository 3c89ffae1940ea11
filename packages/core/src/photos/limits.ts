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

/** Scales down to the longest edge allowed; never up, and never to nothing. */
export function fitPhoto({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, PHOTO_LIMITS.edge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
