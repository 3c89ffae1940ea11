import { Failure } from "@osf/core/failure";
import {
  fitPhoto,
  flattenPng,
  PHOTO_LIMITS,
  readImageHeader,
} from "@osf/core/photos";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { writeWhole } from "../device/writeWhole";
import { imageFile, pause } from "./imageFile";
import type { ImageHeader, Picture } from "@osf/core/photos";
import type { ImageRef } from "expo-image-manipulator";

export const FLATTENING_FOLDER = "Flattening";

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

async function render(
  source: Source,
  size?: { width: number; height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Bitmaps are megabytes each, and the collector is in no hurry. */
async function consuming<Held extends { release(): void }, Result>(
  held: Held,
  work: (held: Held) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(held);
  } finally {
    held.release();
  }
}

/** A failure to write is the disk's, and must not be blamed on the photo. */
async function onDisk<T>(write: () => T | Promise<T>): Promise<T> {
  try {
    return await write();
  } catch (cause) {
    throw new Failure("storage_failed", "Could not save the photo.", { cause });
  }
}

function save(image: ImageRef, format: SaveFormat, compress: number) {
  return onDisk(
    async () => new File((await image.saveAsync({ format, compress })).uri),
  );
}

/** At reduced size: the manipulator alone needs 200 MB for 50 megapixels. */
async function loadUpright(uri: string): Promise<ImageRef> {
  const { edge } = PHOTO_LIMITS;
  const loaded = await Image.loadAsync(uri, {
    maxWidth: edge,
    maxHeight: edge,
  });
  // On Android an animation is no bitmap; read by name, it is its first frame.
  return consuming(loaded, () => render(loaded.isAnimated ? uri : loaded));
}

/**
 * Screenshots declare transparency that they do not use. A lossy WebP records it
 * only where a pixel has some, which lets the native encoder do the looking.
 */
async function hasTransparency(image: ImageRef): Promise<boolean> {
  const probe = await save(image, SaveFormat.WEBP, 0);
  return (await readImageHeader(imageFile(probe))).mayBeTransparent;
}

/** The manipulator cannot paint a background, and Android's comes out black. */
async function opaqueCopy(image: ImageRef): Promise<ImageRef> {
  if (!(await hasTransparency(image))) return render(image);
  const png = await save(image, SaveFormat.PNG, 1);
  const flattened = await flattenPng(await png.bytes(), pause);
  const folder = new Directory(Paths.cache, FLATTENING_FOLDER);
  // Decoders cache by name, so each picture needs its own.
  const file = new File(folder, png.name);
  await onDisk(() => {
    folder.create({ idempotent: true });
    writeWhole(file, flattened);
  });
  return render(file.uri);
}

export async function decode(
  uri: string,
  header: ImageHeader,
): Promise<Picture> {
  // Resized even when it fits: iOS otherwise skips the redraw, and the
  // original's own colour profile would be carried over.
  const fitted = await consuming(await loadUpright(uri), (upright) =>
    render(upright, fitPhoto(upright)),
  );
  const image = header.mayBeTransparent
    ? await consuming(fitted, opaqueCopy)
    : fitted;
  return {
    encodeJpeg: async (quality) =>
      (await save(image, SaveFormat.JPEG, quality)).bytes(),
    release: () => image.release(),
  };
}
