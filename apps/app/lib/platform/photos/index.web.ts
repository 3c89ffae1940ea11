import { fitPhoto, preparePhoto } from "@osf/core/photos";
import type { PhotoOrigin, PickPhoto } from "./types";
import type { Picture, PixelSize } from "@osf/core/photos";

export type { PhotoOrigin };

// Not expo-image-picker, which decodes a file before its header can be checked.
function chooseFile(origin: PhotoOrigin): Promise<File | undefined> {
  const input = document.createElement("input");
  input.type = "file";
  input.accept = "image/*";
  if (origin === "camera") input.setAttribute("capture", "environment");
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

/** An image element knows the size after orientation, without decoding. */
function uprightSize(file: File): Promise<PixelSize> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  return new Promise<PixelSize>((resolve, reject) => {
    image.onload = () => resolve(image);
    image.onerror = reject;
  }).finally(() => URL.revokeObjectURL(image.src));
}

async function decode(file: File): Promise<Picture> {
  const { width, height } = fitPhoto(await uprightSize(file));
  // Scaled here and not by the canvas, which would hold the page's thread.
  const bitmap = await createImageBitmap(file, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: "high",
  });
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { alpha: false })!;
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return {
    async encodeJpeg(quality) {
      const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}

export const pickPhoto: PickPhoto = async (origin, onStep) => {
  const file = await chooseFile(origin);
  if (!file) return null;
  const read = async (offset: number, length: number) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  return preparePhoto(
    { size: file.size, read, decode: () => decode(file) },
    onStep,
  );
};

/** A browser reads the picked file where it lies, so there is no copy. */
export async function erasePhotoCaches(): Promise<void> {}
