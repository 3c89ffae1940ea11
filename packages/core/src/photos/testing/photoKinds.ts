import { deepStrictEqual, ok } from "node:assert";
import CRC32 from "crc-32";
import sharp from "sharp";
import { PHOTO_LIMITS } from "../limits";
import {
  CORNERS,
  inspectPhoto,
  noise,
  quarters,
  SECRET,
  withMetadata,
  withSegment,
} from "./pictures";
import type { PhotoFailureCode } from "../photoFailure";
import type { Colour } from "./pictures";

export interface PhotoKind {
  name: string;
  make(): Promise<Buffer>;
  size: [width: number, height: number];
  /** Null where the picture has no quarters. */
  corners?: Colour[] | null;
  /** Per channel. Converting to CMYK and back loses more than JPEG does. */
  tolerance?: number;
}

const ALPHAS = [255, 0, 128, 255];
const ON_WHITE: Colour[] = [
  CORNERS[0]!,
  [255, 255, 255],
  [152, 172, 207],
  CORNERS[3]!,
];

const tagged = (width = 300, height = 200) =>
  withMetadata(quarters(width, height));

export const photoWithGps = (width?: number, height?: number) =>
  tagged(width, height).jpeg().toBuffer();

/** Stored so that applying the EXIF orientation gives the quarters upright. */
async function oriented(orientation: number): Promise<Buffer> {
  const undoing = orientation === 6 ? 8 : orientation === 8 ? 6 : orientation;
  const marked = quarters(1800, 600).withMetadata({ orientation: undoing });
  return sharp(await marked.jpeg().toBuffer(), { autoOrient: true })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

async function motionPhoto(): Promise<Buffer> {
  const commented = withSegment(await photoWithGps(), 0xfe, SECRET);
  return Buffer.concat([commented, Buffer.from(`\0\0\0\x18ftypmp42${SECRET}`)]);
}

function small(name: string, encode: () => ReturnType<typeof sharp>) {
  const make = () => encode().toBuffer();
  return { name, make, size: [300, 200] } satisfies PhotoKind;
}

function transparent(
  name: string,
  encode: (picture: ReturnType<typeof sharp>) => ReturnType<typeof sharp>,
): PhotoKind {
  const picture = () => encode(withMetadata(quarters(300, 200, ALPHAS)));
  return { ...small(name, picture), corners: ON_WHITE };
}

/** Every codec must turn each of these into the same clean JPEG. */
export const PHOTO_KINDS: PhotoKind[] = [
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation): PhotoKind => ({
    name: `orientation ${orientation}`,
    make: () => oriented(orientation),
    size: [1600, 533],
  })),
  small("a JPEG with GPS tags", () => tagged().jpeg()),
  small("a progressive JPEG", () => tagged().jpeg({ progressive: true })),
  small("a wide-gamut JPEG", () => tagged().withIccProfile("p3").jpeg()),
  {
    ...small("a CMYK JPEG", () =>
      quarters(300, 200).toColourspace("cmyk").withIccProfile("cmyk").jpeg(),
    ),
    tolerance: 30,
  },
  small("a screenshot", () => quarters(300, 200, [255, 255, 255, 255]).png()),
  small("a 16-bit PNG", () => tagged().toColourspace("rgb16").png()),
  small("a WebP", () => tagged().webp()),
  small("a GIF", () => quarters(300, 200).gif()),
  small("an AVIF", () => tagged().avif({ effort: 0 })),
  transparent("a PNG with transparency", (picture) => picture.png()),
  transparent("a palette PNG with transparency", (picture) =>
    picture.png({ palette: true }),
  ),
  transparent("a WebP with transparency", (picture) =>
    picture.webp({ lossless: true }),
  ),
  { name: "a motion photo", make: motionPhoto, size: [300, 200] },
  {
    name: "a panorama",
    make: () => photoWithGps(12_000, 600),
    size: [1600, 80],
  },
  {
    name: "a one-pixel strip",
    make: () => quarters(1, 5_000).png().toBuffer(),
    size: [1, 1600],
    corners: null,
  },
  {
    name: "a single pixel",
    make: () => quarters(1, 1).png().toBuffer(),
    size: [1, 1],
    corners: null,
  },
  {
    name: "a picture too detailed for the first quality",
    make: () => noise(1600, 1600).threshold(128).png().toBuffer(),
    size: [1600, 1600],
    corners: null,
  },
];

export async function assertPrepared(
  { name, size, corners = CORNERS, tolerance = 6 }: PhotoKind,
  jpeg: Uint8Array,
): Promise<void> {
  const found = await inspectPhoto(jpeg);
  deepStrictEqual(
    [name, found.format, found.width, found.height, found.leaks],
    [name, "jpeg", ...size, []],
  );
  ok(jpeg.length <= PHOTO_LIMITS.bytes, `${name} is ${jpeg.length} bytes`);
  const errors = (corners ?? [])
    .flat()
    .map((value, i) => Math.abs(value - found.corners.flat()[i]!));
  ok(
    errors.every((error) => error <= tolerance),
    `${name} came out as ${JSON.stringify(found.corners)}`,
  );
}

export interface RefusedFile {
  name: string;
  make(): Promise<Buffer>;
  code: PhotoFailureCode;
  /** What the message must mention. */
  cause: RegExp;
}

/** HEIC's container. No encoder for its pixels is free to ship. */
export async function undecodableHeic(): Promise<Buffer> {
  const avif = await quarters(64, 64).avif({ effort: 0 }).toBuffer();
  const renamed = avif
    .toString("latin1")
    .replace(/avif/g, "heic")
    .replace("av01", "hvc1")
    .replace("av1C", "hvcC");
  return Buffer.from(renamed, "latin1");
}

async function pngClaiming(width: number, height: number): Promise<Buffer> {
  const png = await quarters(8, 8).png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeInt32BE(CRC32.buf(png.subarray(12, 29)), 29);
  return png;
}

function cutShort(format: "jpeg" | "png" | "webp" | "gif" | "avif") {
  return {
    name: `a ${format} file that is cut short`,
    async make() {
      const whole = await noise(64, 64).toFormat(format).toBuffer();
      return whole.subarray(0, Math.floor(whole.length * 0.8));
    },
    code: "photo_cut_short",
    cause: new RegExp(`${format} file is cut short`, "i"),
  } satisfies RefusedFile;
}

function written(
  name: string,
  content: string,
  code: PhotoFailureCode,
  cause: RegExp,
): RefusedFile {
  return { name, make: async () => Buffer.from(content), code, cause };
}

export const REFUSED_FILES: RefusedFile[] = [
  written("an empty file", "", "photo_empty", /is empty/),
  written("a text file", "Bring water.", "photo_not_image", /not an image/),
  written("a PDF", "%PDF-1.7\n", "photo_unsupported", /PDF/),
  written("an SVG", '<svg width="9"/>', "photo_unsupported", /SVG/),
  written("a video", "\0\0\0\x18ftypmp42", "photo_unsupported", /Video/),
  ...(["jpeg", "png", "webp", "gif", "avif"] as const).map(cutShort),
  {
    name: "a HEIC that the platform cannot decode",
    make: undecodableHeic,
    code: "photo_unsupported",
    cause: /HEIC/,
  },
  {
    name: "a PNG whose pixels are rubbish",
    async make() {
      const png = await noise(64, 64).png().toBuffer();
      return png.fill(7, png.indexOf("IDAT") + 4, png.indexOf("IDAT") + 99);
    },
    code: "photo_damaged",
    cause: /PNG file is damaged/,
  },
  {
    name: "a picture of over 250 megapixels",
    make: () => pngClaiming(25_000, 10_001),
    code: "photo_too_many_pixels",
    cause: /250 megapixels/,
  },
];
