import { createCipheriv } from "node:crypto";
import sharp from "sharp";
import type { ImageFile } from "../codec";

export type Colour = readonly [red: number, green: number, blue: number];

/** Top left, top right, bottom left, bottom right. All fit CMYK's gamut. */
export const CORNERS: Colour[] = [
  [200, 60, 50],
  [60, 150, 80],
  [50, 90, 160],
  [230, 200, 70],
];

/** Written into every kind of metadata, so that any survivor can be found. */
export const SECRET = "SECRET-4711";

/** Four coloured quarters, with the opacity given for each. */
export function quarters(width: number, height: number, alphas?: number[]) {
  const pixels = CORNERS.flatMap((colour, i) =>
    alphas ? [...colour, alphas[i]!] : colour,
  );
  const raw = { width: 2, height: 2, channels: alphas ? 4 : 3 } as const;
  return sharp(Uint8Array.from(pixels), { raw }).resize(width, height, {
    fit: "fill",
    kernel: "nearest",
  });
}

/** The same on every run, and as hard to compress as a picture can be. */
export function noise(width: number, height: number) {
  const key = Buffer.alloc(16);
  const bytes = createCipheriv("aes-128-ctr", key, key).update(
    Buffer.alloc(width * height * 3),
  );
  return sharp(bytes, { raw: { width, height, channels: 3 } });
}

export function withMetadata(picture: ReturnType<typeof sharp>) {
  return picture
    .withExif({
      IFD0: { Make: SECRET, Artist: SECRET },
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "51/1 30/1 2631/100",
        GPSLongitudeRef: "W",
        GPSLongitude: "0/1 7/1 3954/100",
      },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`);
}

/** Adds a segment straight after a JPEG's first marker. */
export function withSegment(
  jpeg: Uint8Array,
  marker: number,
  content: string | Uint8Array,
): Buffer {
  const head = Buffer.of(0xff, marker, 0, 0);
  head.writeUInt16BE(Buffer.from(content).length + 2, 2);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    head,
    Buffer.from(content),
    jpeg.subarray(2),
  ]);
}

export function fileOf(bytes: Uint8Array): ImageFile {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** What libvips, which shares no code with the pipeline, finds in a photo. */
export async function inspectPhoto(jpeg: Uint8Array) {
  const { format, width, height, exif, xmp, iptc } =
    await sharp(jpeg).metadata();
  const pixels = await sharp(jpeg).toColourspace("srgb").raw().toBuffer();
  const corners = [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 3;
      return [...pixels.subarray(at, at + 3)];
    }),
  );
  const bytes = Buffer.from(jpeg);
  const leaks = Object.entries({
    exif,
    xmp,
    iptc,
    secret: bytes.includes(SECRET),
    trailer: bytes.indexOf(Buffer.of(0xff, 0xd9)) !== bytes.length - 2,
  }).flatMap(([name, found]) => (found ? [name] : []));
  return { format, width, height, corners, leaks };
}
