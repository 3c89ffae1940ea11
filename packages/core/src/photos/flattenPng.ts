import CRC32 from "crc-32";
import { Unzlib, Zlib } from "fflate";
import { concatBytes, toUtf8 } from "../bytes";
import { textAt } from "./fileReader";
import { viewOf } from "./jpeg";

const SIGNATURE_BYTES = 8;
const COLOUR_CHUNKS = ["iCCP", "sRGB", "cICP", "gAMA", "cHRM"];
const COLOUR_TYPE = { rgb: 2, hasAlpha: 4 };
/** Deflate expands a thousandfold at most, so this bounds one step's work. */
const INFLATE_STEP_BYTES = 512;
/** About 20 ms of work without a JIT. */
const BYTES_BETWEEN_PAUSES = 64_000;

interface Layout {
  width: number;
  colours: number;
  sampleBytes: number;
}

function* chunksOf(png: Uint8Array) {
  for (let at = SIGNATURE_BYTES; at + 12 <= png.length;) {
    const end = at + 12 + viewOf(png).getUint32(at);
    const data = png.subarray(at + 8, end - 4);
    yield { type: textAt(png, at + 4, 4), data };
    at = end;
  }
}

function chunk(type: string, data: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(data.length + 12);
  bytes.set(toUtf8(type), 4);
  bytes.set(data, 8);
  viewOf(bytes).setUint32(0, data.length);
  viewOf(bytes).setInt32(data.length + 8, CRC32.buf(bytes.subarray(4, -4)));
  return bytes;
}

function paeth(left: number, up: number, upLeft: number): number {
  const toLeft = Math.abs(up - upLeft);
  const toUp = Math.abs(left - upLeft);
  const toUpLeft = Math.abs(left + up - 2 * upLeft);
  if (toLeft <= toUp && toLeft <= toUpLeft) return left;
  return toUp <= toUpLeft ? up : upLeft;
}

/** In place. A row's first byte names its filter. */
function unfilter(row: Uint8Array, above: Uint8Array, pixelBytes: number) {
  const filter = row[0];
  if (filter === 0) return;
  for (let i = 1; i < row.length; i++) {
    const left = i > pixelBytes ? row[i - pixelBytes]! : 0;
    const up = above[i]!;
    if (filter === 1) row[i]! += left;
    else if (filter === 2) row[i]! += up;
    else if (filter === 3) row[i]! += (left + up) >> 1;
    else
      row[i]! += paeth(left, up, i > pixelBytes ? above[i - pixelBytes]! : 0);
  }
}

/** An unfiltered 8-bit row. Of a 16-bit sample, the high byte is enough. */
function rowOnWhite(row: Uint8Array, { width, colours, sampleBytes }: Layout) {
  const opaque = new Uint8Array(1 + width * colours);
  for (let from = 1, to = 1; to < opaque.length; from += sampleBytes) {
    const alpha = row[from + colours * sampleBytes]!;
    for (let c = 0; c < colours; c++, from += sampleBytes)
      opaque[to++] = 255.5 - ((255 - row[from]!) * alpha) / 255;
  }
  return opaque;
}

function* rowsOf(
  compressed: Uint8Array,
  { width, colours, sampleBytes }: Layout,
): Generator<Uint8Array> {
  const pixelBytes = (colours + 1) * sampleBytes;
  let row = new Uint8Array(1 + width * pixelBytes);
  let above = new Uint8Array(row.length);
  let filled = 0;
  const inflated: Uint8Array[] = [];
  const inflate = new Unzlib((bytes) => inflated.push(bytes));
  for (let at = 0; at < compressed.length; at += INFLATE_STEP_BYTES) {
    const end = at + INFLATE_STEP_BYTES;
    inflate.push(compressed.subarray(at, end), end >= compressed.length);
    for (let bytes of inflated.splice(0)) {
      while (bytes.length > 0) {
        const piece = bytes.subarray(0, row.length - filled);
        row.set(piece, filled);
        filled = (filled + piece.length) % row.length;
        bytes = bytes.subarray(piece.length);
        if (filled > 0) continue;
        unfilter(row, above, pixelBytes);
        yield row;
        [row, above] = [above, row];
      }
    }
  }
}

/**
 * Lays a PNG from a phone's own encoder (not interlaced, no palette) on white,
 * for codecs that cannot. It works in short slices, awaiting `pause` between.
 */
export async function flattenPng(
  png: Uint8Array,
  pause: () => Promise<void>,
): Promise<Uint8Array> {
  const chunks = [...chunksOf(png)];
  const header = Uint8Array.from(chunks[0]!.data);
  const [depth = 8, colourType = 0] = header.subarray(8);
  if (!(colourType & COLOUR_TYPE.hasAlpha)) return png;
  const layout = {
    width: viewOf(header).getUint32(0),
    colours: colourType & COLOUR_TYPE.rgb ? 3 : 1,
    sampleBytes: depth / 8,
  };
  header.set([8, colourType & COLOUR_TYPE.rgb], 8);
  const parts = [
    png.subarray(0, SIGNATURE_BYTES),
    chunk("IHDR", header),
    ...chunks
      .filter(({ type }) => COLOUR_CHUNKS.includes(type))
      .map(({ type, data }) => chunk(type, data)),
  ];
  // Stored, not compressed: the file lives only until it is decoded again.
  const deflate = new Zlib({ level: 0 }, (data) =>
    parts.push(chunk("IDAT", data)),
  );
  const compressed = concatBytes(
    ...chunks.filter(({ type }) => type === "IDAT").map(({ data }) => data),
  );
  let sincePause = 0;
  for (const row of rowsOf(compressed, layout)) {
    deflate.push(rowOnWhite(row, layout));
    if ((sincePause += row.length) < BYTES_BETWEEN_PAUSES) continue;
    sincePause = 0;
    await pause();
  }
  deflate.push(new Uint8Array(0), true);
  return concatBytes(...parts, chunk("IEND", new Uint8Array(0)));
}
