import { textAt, WINDOW_BYTES } from "./fileReader";
import { frameSize, isFrame, MARKER, viewOf } from "./jpeg";
import type { ImageFormat, ImageHeader } from "./codec";
import type { FileReader } from "./fileReader";
import type { PixelSize } from "./limits";

/**
 * Each finds the size and checks that the picture's data is all there, since
 * the phones' decoders paint a missing part grey and report success.
 */
type FormatReader = (file: FileReader) => Promise<Omit<ImageHeader, "format">>;

async function hasEndMarker(file: FileReader, from: number): Promise<boolean> {
  if ((await file.view(file.size - 2, 2)).getUint16(0) === 0xffd9) return true;
  // A motion photo carries its video after the marker.
  for (let start = from; start < file.size - 1; start += WINDOW_BYTES - 1) {
    const length = Math.min(WINDOW_BYTES, file.size - start);
    const bytes = await file.bytes(start, length);
    for (let at = 0; (at = bytes.indexOf(0xff, at) + 1) > 0;)
      if (bytes[at] === MARKER.endOfImage) return true;
  }
  return false;
}

const readJpeg: FormatReader = async (file) => {
  let size: PixelSize | undefined;
  let at = 2;
  for (;;) {
    const head = await file.view(at, 4);
    const marker = head.getUint8(1);
    // Some cameras pad between segments, and decoders skip it.
    if (head.getUint8(0) !== 0xff || marker === 0xff || marker === 0) at++;
    else if (marker === MARKER.startOfScan) break;
    else {
      if (isFrame(marker)) size ??= frameSize(await file.bytes(at, 9));
      at += 2 + head.getUint16(2);
    }
  }
  if (!size) throw file.damaged();
  if (!(await hasEndMarker(file, at))) throw file.cutShort();
  return { ...size, mayBeTransparent: false };
};

const readPng: FormatReader = async (file) => {
  const header = await file.view(16, 10);
  let mayBeTransparent = (header.getUint8(9) & 4) !== 0;
  for (let at = 8, type = ""; type !== "IEND";) {
    const chunk = await file.bytes(at, 8);
    type = textAt(chunk, 4, 4);
    mayBeTransparent ||= type === "tRNS";
    at += 12 + viewOf(chunk).getUint32(0);
  }
  return {
    width: header.getUint32(0),
    height: header.getUint32(4),
    mayBeTransparent,
  };
};

const readWebp: FormatReader = async (file) => {
  file.requireUpTo(8 + (await file.view(4, 4)).getUint32(0, true));
  const kind = await file.text(12, 4);
  const view = await file.view(20, 10);
  if (kind === "VP8 ")
    return {
      width: view.getUint16(6, true) & 0x3fff,
      height: view.getUint16(8, true) & 0x3fff,
      mayBeTransparent: false,
    };
  if (kind === "VP8L") {
    const bits = view.getUint32(1, true);
    return {
      width: (bits & 0x3fff) + 1,
      height: ((bits >> 14) & 0x3fff) + 1,
      mayBeTransparent: ((bits >> 28) & 1) === 1,
    };
  }
  if (kind !== "VP8X") throw file.damaged();
  return {
    width: (view.getUint32(3, true) >>> 8) + 1,
    height: (view.getUint32(6, true) >>> 8) + 1,
    mayBeTransparent: (view.getUint8(0) & 0x10) !== 0,
  };
};

/** Only the first frame is used, so only it must be whole. */
const readGif: FormatReader = async (file) => {
  const byteAt = async (at: number) => (await file.bytes(at, 1))[0]!;
  const paletteBytes = (flags: number) =>
    flags & 0x80 ? 3 << ((flags & 7) + 1) : 0;
  const screen = await file.view(6, 5);
  let at = 13 + paletteBytes(screen.getUint8(4));
  for (let isPicture = false; !isPicture; at++) {
    isPicture = (await byteAt(at)) === 0x2c;
    at += isPicture ? 11 + paletteBytes(await byteAt(at + 9)) : 2;
    for (let length; (length = await byteAt(at)) > 0;) at += length + 1;
  }
  return {
    width: screen.getUint16(0, true),
    height: screen.getUint16(2, true),
    mayBeTransparent: true,
  };
};

const readBmp: FormatReader = async (file) => {
  const view = await file.view(0, 30);
  file.requireUpTo(view.getUint32(2, true));
  return {
    width: view.getInt32(18, true),
    height: Math.abs(view.getInt32(22, true)),
    mayBeTransparent: view.getUint16(28, true) === 32,
  };
};

const readTiff: FormatReader = async (file) => {
  const little = (await file.text(0, 1)) === "I";
  const directory = (await file.view(4, 4)).getUint32(0, little);
  const count = (await file.view(directory, 2)).getUint16(0, little);
  const values = new Map<number, number>();
  for (let i = 0; i < count; i++) {
    const entry = await file.view(directory + 2 + i * 12, 12);
    const isShort = entry.getUint16(2, little) === 3;
    values.set(
      entry.getUint16(0, little),
      isShort ? entry.getUint16(8, little) : entry.getUint32(8, little),
    );
  }
  const [WIDTH, HEIGHT, EXTRA_SAMPLES] = [256, 257, 338];
  return {
    width: values.get(WIDTH) ?? 0,
    height: values.get(HEIGHT) ?? 0,
    mayBeTransparent: values.has(EXTRA_SAMPLES),
  };
};

/** The boxes that lead to the sizes, and the bytes ahead of their children. */
const HEIF_PARENTS: Record<string, number> = { meta: 4, iprp: 0, ipco: 0 };

/** Tiles and thumbnails have sizes too; the picture's is the largest. */
const readHeif: FormatReader = async (file) => {
  const found = { width: 0, height: 0, mayBeTransparent: false };
  let hasData = false;
  let metaEnd = Infinity;
  // Whatever follows these two boxes, such as a video, is not read.
  for (let at = 0; !hasData || at < metaEnd;) {
    const head = await file.bytes(at, 8);
    const type = textAt(head, 4, 4);
    let length = viewOf(head).getUint32(0) || file.size - at;
    if (length === 1) length = (await file.view(at + 12, 4)).getUint32(0);
    if (length < 8) throw file.damaged();
    file.requireUpTo(at + length);
    hasData ||= type === "mdat";
    if (type === "meta") metaEnd = at + length;
    found.mayBeTransparent ||= type === "auxC";
    if (type === "ispe") {
      const view = await file.view(at + 12, 8);
      const [width, height] = [view.getUint32(0), view.getUint32(4)];
      if (width * height > found.width * found.height)
        Object.assign(found, { width, height });
    }
    const skipped = HEIF_PARENTS[type];
    at += skipped === undefined ? length : 8 + skipped;
  }
  return found;
};

export const FORMAT_READERS: Record<ImageFormat, FormatReader> = {
  JPEG: readJpeg,
  PNG: readPng,
  WebP: readWebp,
  GIF: readGif,
  BMP: readBmp,
  TIFF: readTiff,
  HEIC: readHeif,
  AVIF: readHeif,
};
