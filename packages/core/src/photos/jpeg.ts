import type { PixelSize } from "./limits";

export const MARKER = {
  progressiveFrame: 0xc2,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  firstApp: 0xe0,
  colourProfile: 0xe2,
} as const;

export interface Segment {
  marker: number;
  /** From its marker to its end; a scan includes its coded data. */
  bytes: Uint8Array;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function isFrame(marker: number): boolean {
  return marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);
}

/** Takes the nine bytes that start at a frame's marker. */
export function frameSize(frame: Uint8Array): PixelSize {
  const view = viewOf(frame);
  return { height: view.getUint16(5), width: view.getUint16(7) };
}

/** Where the marker after a scan's coded data is, or the end of the bytes. */
function endOfScan(jpeg: Uint8Array, from: number): number {
  for (let at = from; (at = jpeg.indexOf(0xff, at)) >= 0; at += 2) {
    const next = jpeg[at + 1] ?? 0;
    const isRestart = next >= 0xd0 && next <= 0xd7;
    if (next !== 0 && !isRestart) return at;
  }
  return jpeg.length;
}

/** Stops after the end marker, or early at anything that is not a segment. */
export function* segmentsOf(jpeg: Uint8Array): Generator<Segment> {
  if (jpeg[0] !== 0xff || jpeg[1] !== MARKER.startOfImage) return;
  for (let at = 2; jpeg[at] === 0xff;) {
    while (jpeg[at + 1] === 0xff) at++;
    const marker = jpeg[at + 1] ?? 0;
    if (marker === MARKER.endOfImage)
      return yield { marker, bytes: jpeg.subarray(at, at + 2) };
    // A decoder reads no length after these, so it would see other segments.
    if (marker < 0xc0 || (marker >= 0xd0 && marker <= MARKER.startOfImage))
      return;
    const length = ((jpeg[at + 2] ?? 0) << 8) | (jpeg[at + 3] ?? 0);
    let end = at + 2 + length;
    if (length < 2 || end > jpeg.length) return;
    if (marker === MARKER.startOfScan) end = endOfScan(jpeg, end);
    yield { marker, bytes: jpeg.subarray(at, end) };
    at = end;
  }
}
