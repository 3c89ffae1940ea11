import { Failure } from "../failure";
import { PHOTO_LIMITS } from "./limits";

const MESSAGES = {
  photo_empty: () => "The photo file is empty.",
  photo_not_image: () => "The file is not an image.",
  photo_unsupported: (format: string) =>
    `${format} files cannot be decoded here. Use a JPEG, PNG or WebP photo.`,
  photo_cut_short: (format: string) => `The ${format} file is cut short.`,
  photo_damaged: (format: string) => `The ${format} file is damaged.`,
  photo_file_too_large: () =>
    `The photo file is over the limit of ${PHOTO_LIMITS.pickedBytes / 1e6} MB.`,
  photo_too_many_pixels: () =>
    `The photo is over the limit of ${PHOTO_LIMITS.pickedPixels / 1e6} megapixels.`,
  photo_too_detailed: () =>
    `The photo cannot be made smaller than ${PHOTO_LIMITS.bytes / 1e6} MB.`,
};

export type PhotoFailureCode = keyof typeof MESSAGES;

export class PhotoFailure extends Failure<PhotoFailureCode> {
  constructor(
    code: PhotoFailureCode,
    /** The kind of file, where it is known: `HEIC`, `PDF`. */
    readonly format = "image",
    options?: ErrorOptions,
  ) {
    super(code, MESSAGES[code](format), options);
  }
}
