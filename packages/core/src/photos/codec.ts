import type { PixelSize } from "./limits";

export type ImageFormat =
  "JPEG" | "PNG" | "WebP" | "GIF" | "HEIC" | "AVIF" | "BMP" | "TIFF";

/** What a file says of itself. The size is as stored, before orientation. */
export interface ImageHeader extends PixelSize {
  format: ImageFormat;
  /** False only when the header rules transparency out. */
  mayBeTransparent: boolean;
}

/** A picked file, read in pieces because it may be 100 MB. */
export interface ImageFile {
  size: number;
  /** Never asked for bytes past the end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Upright, opaque pixels at their final size. */
export interface Picture {
  /** Quality runs from 0 to 1. Metadata in the result is dropped afterwards. */
  encodeJpeg(quality: number): Promise<Uint8Array>;
  release?(): void;
}

/** The image codec port: one picked file, and the platform's way to decode it. */
export interface PickedImage extends ImageFile {
  /**
   * Applies the orientation, scales to `fitPhoto`, flattens transparency on
   * white and redraws in a standard colour space. Rejects if it cannot.
   */
  decode(header: ImageHeader): Promise<Picture>;
}
