import fc from "fast-check";
import sharp from "sharp";
import { attachablePhotoSize } from "./attachable";
import { flattenPng } from "./flattenPng";
import { PhotoFailure } from "./photoFailure";
import { preparePhoto } from "./preparePhoto";
import { readImageHeader } from "./readImageHeader";
import { stripMetadata } from "./stripMetadata";
import {
  fileOf,
  inspectPhoto,
  noise,
  photoWithGps,
  quarters,
  SECRET,
  withSegment,
} from "./testing";

const FORMATS = ["jpeg", "png", "webp", "gif", "avif", "tiff"];
const pixelsOf = (image) => sharp(image).raw().toBuffer();

describe("reading a header", () => {
  test.each(FORMATS)("finds the size of a %s", async (format) => {
    const bytes = await quarters(70, 50).toFormat(format).toBuffer();
    const header = await readImageHeader(fileOf(bytes));
    expect(header).toMatchObject({ width: 70, height: 50 });
    expect(header.format.toLowerCase()).toBe(format);
  });

  test("is not fooled by the end marker of a thumbnail", async () => {
    const thumbnail = await quarters(8, 8).jpeg().toBuffer();
    const photo = await noise(64, 64).jpeg().toBuffer();
    const cut = withSegment(photo, 0xe1, thumbnail).subarray(0, -100);
    await expect(readImageHeader(fileOf(cut))).rejects.toThrow("cut short");
  });

  test.each(FORMATS)("names a cause for any mangled %s", async (format) => {
    const whole = await noise(16, 16).toFormat(format).toBuffer();
    const place = fc.nat(whole.length - 1);
    const edits = fc.array(fc.tuple(place, fc.constantFrom(0, 1, 0xff)));
    await fc.assert(
      fc.asyncProperty(edits, place, async (changes, cut) => {
        const bytes = Uint8Array.from(whole);
        for (const [at, value] of changes) bytes[at % 300] = value;
        const file = fileOf(bytes.subarray(0, cut % 2 ? cut : undefined));
        await readImageHeader(file).catch((error) =>
          expect(error).toBeInstanceOf(PhotoFailure),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe("stripping an encoder's JPEG", () => {
  test.each([false, true])(
    "drops every metadata segment and trailing byte, and no pixel (progressive: %s)",
    async (progressive) => {
      const plain = await noise(64, 64).jpeg({ progressive }).toBuffer();
      const markers = [0xe0, 0xe1, 0xe2, 0xeb, 0xed, 0xef, 0xfe];
      const tagged = markers.reduce(
        (jpeg, marker) => withSegment(jpeg, marker, SECRET),
        plain,
      );
      const lateComment = withSegment(plain.subarray(0, 2), 0xfe, SECRET);
      const dirty = Buffer.concat([
        tagged.subarray(0, -2),
        lateComment.subarray(2),
        tagged.subarray(-2),
        tagged,
      ]);
      expect(Buffer.from(stripMetadata(dirty))).toEqual(plain);
    },
  );

  test("keeps the profile that a wide-gamut picture needs", async () => {
    const wide = await quarters(64, 64).withIccProfile("p3").jpeg().toBuffer();
    expect(await pixelsOf(stripMetadata(wide))).toEqual(await pixelsOf(wide));
  });

  test("refuses one that a full disk cut short", async () => {
    expect(stripMetadata((await photoWithGps()).subarray(0, -9))).toBeNull();
  });
});

test("quality starts at 0.8 and drops only until the photo fits", async () => {
  const picture = noise(1600, 1600).threshold(128);
  const sizes = new Map();
  async function encodeJpeg(quality) {
    const jpeg = await picture.jpeg({ quality: quality * 100 }).toBuffer();
    sizes.set(quality, jpeg.length);
    return withSegment(jpeg, 0xe1, `Exif\0\0${SECRET}`);
  }
  const { jpeg } = await preparePhoto({
    ...fileOf(await photoWithGps()),
    decode: async () => ({ encodeJpeg }),
  });
  expect([...sizes.keys()][0]).toBe(0.8);
  const fitting = [...sizes.values()].filter((size) => size <= 1_500_000);
  expect(sizes.size).toBeGreaterThan(1);
  expect(fitting).toEqual([jpeg.length]);
  expect((await inspectPhoto(jpeg)).leaks).toEqual([]);
});

describe("a received photo", () => {
  const jpeg = (width, height, options) =>
    quarters(width, height).jpeg(options).toBuffer();

  test("may be 1,600 px and 1,500,000 bytes, and no more", async () => {
    const largest = await jpeg(1600, 20, { progressive: true });
    const padded = (length) => Buffer.concat([largest], length);
    expect(attachablePhotoSize(padded(1_500_000))).toEqual({
      width: 1600,
      height: 20,
    });
    expect(attachablePhotoSize(padded(1_500_001))).toBeNull();
    expect(attachablePhotoSize(await jpeg(20, 1601))).toBeNull();
    expect(
      attachablePhotoSize(await quarters(9, 9).png().toBuffer()),
    ).toBeNull();
  });

  test("cannot hide a large frame behind a small one", async () => {
    const small = Buffer.of(8, 0, 9, 0, 9, 1, 1, 0x11, 0);
    const large = await jpeg(2_000, 20);
    expect(attachablePhotoSize(withSegment(large, 0xc0, small))).toBeNull();
    // A decoder skips this marker alone, and would go on to the large frame.
    const hidden = withSegment(await jpeg(9, 9), 0xd0, large.subarray(2));
    expect(attachablePhotoSize(hidden)).toBeNull();
  });

  test("cannot hold thousands of scans", async () => {
    const whole = await jpeg(64, 64, { progressive: true });
    const scan = whole.subarray(whole.lastIndexOf(Buffer.of(0xff, 0xda)), -2);
    const slow = [whole.subarray(0, -2), ...Array(2_000).fill(scan)];
    expect(attachablePhotoSize(Buffer.concat(slow))).toBeNull();
  });
});

test.each(["srgb", "rgb16", "b-w"])(
  "a %s PNG is flattened as libvips would, in slices",
  async (colourspace) => {
    const alpha = await noise(300, 300)
      .blur(2)
      .normalise()
      .extractChannel(0)
      .png()
      .toBuffer();
    const colour = await noise(300, 300).blur(1).png().toBuffer();
    const joined = await sharp(colour).joinChannel(alpha).png().toBuffer();
    const png = await sharp(joined)
      .toColourspace(colourspace)
      .png({ adaptiveFiltering: true })
      .toBuffer();
    const pause = jest.fn(async () => {});
    const found = await pixelsOf(await flattenPng(png, pause));
    const wanted = await sharp(
      await sharp(png).toColourspace("srgb").png().toBuffer(),
    )
      .flatten({ background: "white" })
      .raw()
      .toBuffer();
    expect(found).toHaveLength(wanted.length);
    expect(found.every((value, i) => Math.abs(value - wanted[i]) <= 2)).toBe(
      true,
    );
    expect(pause).toHaveBeenCalled();
  },
);
