import { Failure } from "../failure";
import { attachablePhotoSize } from "./attachable";
import { PHOTO_LIMITS } from "./limits";
import { PhotoFailure } from "./photoFailure";
import { readImageHeader } from "./readImageHeader";
import { stripMetadata } from "./stripMetadata";
import type { ImageFormat, PickedImage, Picture } from "./codec";
import type { PixelSize } from "./limits";

/** A photo that a post can hold. Nothing of the original file is in it. */
export interface PreparedPhoto extends PixelSize {
  jpeg: Uint8Array;
}

export type PhotoStep = "checking" | "resizing" | "encoding";

const QUALITIES = [0.8, 0.7, 0.6, 0.45, 0.3, 0.15];
/** Every platform decodes these, so a refusal is the file's fault. */
const DECODED_EVERYWHERE: ImageFormat[] = ["JPEG", "PNG", "WebP", "GIF"];

async function encodeWithinLimit(picture: Picture): Promise<PreparedPhoto> {
  for (const quality of QUALITIES) {
    const jpeg = stripMetadata(await picture.encodeJpeg(quality));
    if (jpeg && jpeg.length > PHOTO_LIMITS.bytes) continue;
    const size = jpeg && attachablePhotoSize(jpeg);
    if (!size) throw new Error("The encoder wrote no usable JPEG.");
    return { jpeg, ...size };
  }
  throw new PhotoFailure("photo_too_detailed");
}

/** Checks, decodes and re-encodes a picked file. A refusal is a `PhotoFailure`. */
export async function preparePhoto(
  image: PickedImage,
  onStep?: (step: PhotoStep) => void,
): Promise<PreparedPhoto> {
  onStep?.("checking");
  const header = await readImageHeader(image);
  onStep?.("resizing");
  const picture = await image.decode(header).catch((cause: unknown) => {
    if (cause instanceof Failure) throw cause;
    const code = DECODED_EVERYWHERE.includes(header.format)
      ? "photo_damaged"
      : "photo_unsupported";
    throw new PhotoFailure(code, header.format, { cause });
  });
  try {
    onStep?.("encoding");
    return await encodeWithinLimit(picture);
  } finally {
    picture.release?.();
  }
}
