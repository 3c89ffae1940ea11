import { fromHex, toHex } from "../../../bytes";

export const LINK_VERSION = 1;
export const TOKEN_BYTES = 8;
/** A data frame's first byte is its sequence number, modulo this. */
export const SEQUENCE_SPAN = 0x80;

const HELLO = 0x80;
const CREDIT = 0x81;
const PROBE = 0x82;
const GOODBYE = 0x83;
const HELLO_TOKEN_AT = 3;

// Positions in this list are sent: add at the end.
const FAREWELLS = ["done", "busy", "duplicate", "version"] as const;
export type Farewell = (typeof FAREWELLS)[number];

export type ControlFrame =
  /** `window` is how many data frames the sender of the hello will take. */
  | { type: "hello"; version: number; window: number; token: string }
  | { type: "credit"; frames: number }
  | { type: "probe" }
  | { type: "goodbye"; farewell: Farewell };

export type Frame =
  ControlFrame | { type: "data"; sequence: number; bytes: Uint8Array };

export function encodeControl(frame: ControlFrame): Uint8Array {
  switch (frame.type) {
    case "hello":
      return Uint8Array.of(
        HELLO,
        frame.version,
        frame.window,
        ...fromHex(frame.token),
      );
    case "credit":
      return Uint8Array.of(CREDIT, frame.frames);
    case "probe":
      return Uint8Array.of(PROBE);
    case "goodbye":
      return Uint8Array.of(GOODBYE, FAREWELLS.indexOf(frame.farewell));
  }
}

/** Undefined for rubbish. Later versions may add bytes to a control frame. */
export function decodeFrame(bytes: Uint8Array): Frame | undefined {
  const head = bytes[0];
  if (head === PROBE) return { type: "probe" };
  const first = bytes[1];
  if (head === undefined || first === undefined) return undefined;
  if (head < SEQUENCE_SPAN)
    return { type: "data", sequence: head, bytes: bytes.subarray(1) };
  if (head === CREDIT) return { type: "credit", frames: first };
  if (head === GOODBYE)
    return { type: "goodbye", farewell: FAREWELLS[first] ?? "done" };
  const token = head === HELLO && tokenIn(bytes.subarray(HELLO_TOKEN_AT));
  if (!token || !bytes[2]) return undefined;
  return { type: "hello", version: first, window: bytes[2], token };
}

/** The token that leads an advert or a note, in hex. */
export function tokenIn(bytes: Uint8Array): string | undefined {
  return bytes.length < TOKEN_BYTES
    ? undefined
    : toHex(bytes.subarray(0, TOKEN_BYTES));
}
