/* eslint-disable no-control-regex -- file signatures are binary */
import { FileReader, textAt } from "./fileReader";
import { FORMAT_READERS } from "./formatReaders";
import { PHOTO_LIMITS } from "./limits";
import { PhotoFailure } from "./photoFailure";
import type { ImageFile, ImageFormat, ImageHeader } from "./codec";

const SIGNATURE_BYTES = 256;

const SIGNATURES: [ImageFormat, RegExp][] = [
  ["JPEG", /^\xff\xd8/],
  ["PNG", /^\x89PNG/],
  ["WebP", /^RIFF[^]{4}WEBP/],
  ["GIF", /^GIF8[79]a/],
  ["BMP", /^BM[^]{4}\0{4}/],
  ["TIFF", /^(II\*\0|MM\0\*)/],
  ["AVIF", /^[^]{4}ftyp([^]{4}){0,6}avi[fs]/],
  ["HEIC", /^[^]{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/],
];

/** Files that people take for photos, named so that the refusal can be. */
const REFUSED: [string, RegExp][] = [
  ["SVG", /<svg[\s>]/],
  ["PDF", /^%PDF/],
  ["JPEG XL", /^(\xff\x0a|\0\0\0\x0cJXL )/],
  ["JPEG 2000", /^\0\0\0\x0cjP {2}/],
  ["Photoshop", /^8BPS/],
  ["Camera raw", /^([^]{4}ftypcrx |FUJIFILM|IIRO|IIU\0)/],
  ["Video", /^([^]{4}ftyp|\x1aE\xdf\xa3|RIFF[^]{4}AVI )/],
];

async function formatOf(file: ImageFile): Promise<ImageFormat> {
  const bytes = await file.read(0, Math.min(file.size, SIGNATURE_BYTES));
  const start = textAt(bytes, 0, SIGNATURE_BYTES);
  const known = SIGNATURES.find(([, signature]) => signature.test(start));
  if (known) return known[0];
  const refused = REFUSED.find(([, signature]) => signature.test(start));
  throw refused
    ? new PhotoFailure("photo_unsupported", refused[0])
    : new PhotoFailure("photo_not_image");
}

/** Decodes nothing. Throws a `PhotoFailure` unless the file is worth decoding. */
export async function readImageHeader(file: ImageFile): Promise<ImageHeader> {
  if (file.size === 0) throw new PhotoFailure("photo_empty");
  if (file.size > PHOTO_LIMITS.pickedBytes)
    throw new PhotoFailure("photo_file_too_large");
  const format = await formatOf(file);
  const header = await FORMAT_READERS[format](new FileReader(file, format));
  if (header.width < 1 || header.height < 1)
    throw new PhotoFailure("photo_damaged", format);
  if (header.width * header.height > PHOTO_LIMITS.pickedPixels)
    throw new PhotoFailure("photo_too_many_pixels", format);
  return { format, ...header };
}
