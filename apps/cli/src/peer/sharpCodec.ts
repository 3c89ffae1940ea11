import { open, stat } from "node:fs/promises";
import { PHOTO_LIMITS } from "@osf/core/photos";
import type { PickedImage, Picture } from "@osf/core/photos";

async function readPiece(path: string, offset: number, length: number) {
  const file = await open(path);
  try {
    const piece = new Uint8Array(length);
    await file.read(piece, 0, length, offset);
    return piece;
  } finally {
    await file.close();
  }
}

async function decode(path: string): Promise<Picture> {
  // Loaded on first use: most commands touch no photo.
  const { default: sharp } = await import("sharp");
  const { data, info } = await sharp(path, {
    autoOrient: true,
    // Cameras write harmless oddities that the default level refuses.
    failOn: "error",
    limitInputPixels: PHOTO_LIMITS.pickedPixels,
  })
    .resize(PHOTO_LIMITS.edge, PHOTO_LIMITS.edge, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return {
    encodeJpeg: (quality) =>
      sharp(data, { raw: { width, height, channels } })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer(),
  };
}

/** A file on disk, decoded by sharp, for `preparePhoto`. */
export async function sharpImage(path: string): Promise<PickedImage> {
  return {
    size: (await stat(path)).size,
    read: (offset, length) => readPiece(path, offset, length),
    decode: () => decode(path),
  };
}
