import { randomUUID } from "node:crypto";
import { posix } from "node:path";
import { SECRET, withSegment } from "@osf/core/photos/testing";
import sharp from "sharp";
import { device } from "../../testing/device";

/** Stand-ins for the picker, expo-image and the manipulator, on real pixels. */
export const imaging = {
  platform: "android" as "android" | "ios",
  cameraAllowed: true,
  /** What the user picks. Undefined backs out. */
  choice: undefined as Uint8Array | undefined,
  /** Stands for the system's HEIC decoder, which libvips here lacks. */
  heicAs: undefined as Uint8Array | undefined,
  largestEdgeDecoded: 0,
  unreleased: new Set<object>(),
  saved: [] as string[],
};

const LOADER_CACHE = "/cache/image_manager_disk_cache";

function cache(folder: string, bytes: Uint8Array): string {
  const uri = posix.join(folder, randomUUID());
  device.folders.add(folder);
  device.files.set(uri, new Uint8Array(bytes));
  return uri;
}

class Bitmap {
  constructor(
    readonly rgba: Buffer,
    readonly width: number,
    readonly height: number,
    readonly isAnimated = false,
  ) {
    imaging.unreleased.add(this);
    imaging.largestEdgeDecoded = Math.max(
      imaging.largestEdgeDecoded,
      width,
      height,
    );
  }

  static async of(picture: ReturnType<typeof sharp>, isAnimated?: boolean) {
    const { data, info } = await picture
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return new Bitmap(data, info.width, info.height, isAnimated);
  }

  picture() {
    if (!imaging.unreleased.has(this)) throw new Error("Already released.");
    const { width, height } = this;
    return sharp(this.rgba, { raw: { width, height, channels: 4 } });
  }

  release(): void {
    imaging.unreleased.delete(this);
  }

  async saveAsync({ format, compress }: { format: string; compress: number }) {
    imaging.saved.push(format);
    const bytes = await this.encode(
      format,
      Math.max(1, Math.round(compress * 100)),
    );
    if (bytes.length > device.freeBytes) throw new Error("ENOSPC");
    return { uri: cache("/cache/ImageManipulator", bytes) };
  }

  private async encode(format: string, quality: number): Promise<Buffer> {
    const picture = this.picture();
    const isIos = imaging.platform === "ios";
    if (format === "webp") return picture.webp({ quality }).toBuffer();
    if (format === "png")
      return (isIos ? picture.toColourspace("rgb16") : picture)
        .png({ adaptiveFiltering: true })
        .toBuffer();
    // Neither flattens on white, and iOS adds an EXIF block and a profile.
    picture.flatten({ background: "black" }).jpeg({ quality });
    if (!isIos) return picture.toBuffer();
    const jpeg = await picture.withIccProfile("p3").toBuffer();
    return withSegment(jpeg, 0xe1, `Exif\0\0${SECRET}`);
  }
}

function open(uri: string) {
  const bytes = Buffer.from(device.files.get(uri)!);
  const decodable = (bytes.includes("ftypheic") && imaging.heicAs) || bytes;
  return sharp(decodable, { autoOrient: true });
}

async function pick({ quality }: { quality: number }) {
  if (!imaging.choice) return { canceled: true, assets: null };
  if (quality < 1) await Bitmap.of(sharp(imaging.choice));
  return { assets: [{ uri: cache("/cache/ImagePicker", imaging.choice) }] };
}

export const picker = {
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
  requestCameraPermissionsAsync: async () => ({
    granted: imaging.cameraAllowed,
  }),
  launchImageLibraryAsync: pick,
  launchCameraAsync: pick,
};

export const expoImage = {
  Image: {
    async loadAsync(
      uri: string,
      most: { maxWidth: number; maxHeight: number },
    ) {
      cache(LOADER_CACHE, device.files.get(uri)!);
      const { format } = await open(uri).metadata();
      const fit = { fit: "inside", withoutEnlargement: true } as const;
      return Bitmap.of(
        open(uri).resize(most.maxWidth, most.maxHeight, fit),
        format === "gif",
      );
    },
    async clearDiskCache() {
      for (const uri of device.files.keys())
        if (uri.startsWith(LOADER_CACHE)) device.files.delete(uri);
    },
  },
};

export const manipulator = {
  SaveFormat: { JPEG: "jpeg", PNG: "png", WEBP: "webp" },
  ImageManipulator: {
    manipulate(source: string | Bitmap) {
      const isFile = typeof source === "string";
      if (!isFile && source.isAnimated && imaging.platform === "android")
        throw new Error("The drawable cannot be converted to a bitmap");
      const picture = isFile ? open(source) : source.picture();
      return {
        resize({ width, height }: { width: number; height: number }) {
          picture.resize(width, height, { fit: "fill" });
          return this;
        },
        renderAsync: () => Bitmap.of(picture),
        release() {},
      };
    },
  },
};
