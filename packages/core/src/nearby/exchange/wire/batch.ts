import { deflateSync, Inflate } from "fflate";
import { toUtf8 } from "../../../bytes";
import { SIGNATURE_BYTES } from "../../../ports";
import { demand } from "../violation";
import { COST } from "../workMeter";
import { FieldReader, FieldWriter } from "./fields";
import { MAX_KEYS } from "./messages";
import type { SignedRecord } from "../../../records";

/** Each offered item may bring a name and a room. */
export const RECORDS_PER_ITEM = 3;
export const MAX_INFLATED_BYTES = 56_000;

/** A record with the unsigned facts that travel beside it. */
export interface Carried {
  record: SignedRecord;
  /** For posts and rooms. */
  ageSeconds?: number;
  /** For posts. Hops are the sender's: the receiver adds 1. */
  post?: { hops: number; fromGlobal: boolean };
}

/** Deflated in one go, in about 20 ms of a phone's thread. */
const PIECE_BYTES = 10_240;
// Higher levels save a byte a post, and take four times as long on crafted text.
const LEVEL = 3;
// Deflate expands at most 1,032 times, so a bomb is caught within 530 KB.
const INFLATE_STEP = 512;

const HOPS = 0x0f;
const IS_POST = 0x10;
const FROM_GLOBAL = 0x20;
const HAS_AGE = 0x40;
// Canonical JSON never holds a raw line feed.
const LINE_FEED = 0x0a;

/** What records share, so that a batch of one deflates too. */
const DICTIONARY = toUtf8(
  '{"authorKey":"=","displayName":"","type":"name","updatedAt":"20Z"}\n' +
    '{"areaLabel":null,"authorKey":"=","createdAt":"20Z","links":[],' +
    '"photoHash":null,"roomId":null,"source":null,"text":""}\n',
);

/** Yields the cost of each piece, so that other work can go between. */
export function* batchEncoding(
  batch: readonly Carried[],
): Generator<number, Uint8Array> {
  const writer = new FieldWriter();
  const lines = new FieldWriter();
  writer.uint(batch.length);
  for (const { record, ageSeconds, post } of batch) {
    const marks =
      post && IS_POST | post.hops | (+post.fromGlobal * FROM_GLOBAL);
    writer.uint((marks ?? 0) | (ageSeconds === undefined ? 0 : HAS_AGE));
    if (ageSeconds !== undefined) writer.uint(ageSeconds);
    writer.raw(record.signature);
    lines.raw(record.signed);
    lines.uint(LINE_FEED);
  }
  const text = lines.finish();
  writer.uint(text.length);
  for (const { piece, dictionary, last } of piecesOf(text)) {
    const deflated = deflate(piece, dictionary);
    if (last) writer.raw(deflated);
    else writer.bytes(deflated);
    yield (
      piece.length * COST.deflateByte + dictionary.length * COST.dictionaryByte
    );
  }
  return writer.finish();
}

/** Views of the text. Each piece is the dictionary of the next. */
function piecesOf(text: Uint8Array) {
  const count = Math.max(1, Math.ceil(text.length / PIECE_BYTES));
  const piece = (i: number) =>
    text.subarray(i * PIECE_BYTES, (i + 1) * PIECE_BYTES);
  return Array.from({ length: count }, (_, i) => ({
    piece: piece(i),
    dictionary: i === 0 ? DICTIONARY : piece(i - 1),
    last: i === count - 1,
  }));
}

/** Each further block could make the reader build new tables, for no output. */
function isOneBlock(deflated: Uint8Array): boolean {
  return ((deflated[0] ?? 0) & 1) === 1;
}

function deflate(piece: Uint8Array, dictionary: Uint8Array): Uint8Array {
  const deflated = deflateSync(piece, { dictionary, level: LEVEL, mem: 2 });
  return isOneBlock(deflated) ? deflated : deflateSync(piece, { level: 0 });
}

function inflateInto(
  piece: Uint8Array,
  deflated: Uint8Array,
  dictionary: Uint8Array,
): void {
  demand(isOneBlock(deflated), "a batch in several deflate blocks");
  let filled = 0;
  const inflater = new Inflate({ dictionary }, (part) => {
    // Throws past the stated length.
    piece.set(part, filled);
    filled += part.length;
  });
  try {
    for (let at = 0; at < deflated.length; at += INFLATE_STEP) {
      const end = at + INFLATE_STEP;
      inflater.push(deflated.subarray(at, end), end >= deflated.length);
    }
  } catch {
    filled = -1;
  }
  demand(
    filled === piece.length,
    "a batch that does not inflate to its length",
  );
}

export function decodeBatch(bytes: Uint8Array): Carried[] {
  const reader = new FieldReader(bytes);
  const count = reader.uint();
  demand(count <= MAX_KEYS * RECORDS_PER_ITEM, "a batch that is too large");
  const heads = Array.from({ length: count }, () => {
    const marks = reader.uint();
    const ageSeconds = marks & HAS_AGE ? reader.uint() : undefined;
    return {
      marks,
      ageSeconds,
      signature: reader.raw(SIGNATURE_BYTES).slice(),
    };
  });
  const length = reader.uint();
  demand(length <= MAX_INFLATED_BYTES, "a batch that is too large");
  const text = new Uint8Array(length);
  for (const { piece, dictionary, last } of piecesOf(text)) {
    const deflated = last ? reader.raw(reader.left) : reader.bytes();
    inflateInto(piece, deflated, dictionary);
  }

  let start = 0;
  const batch = heads.map(({ marks, ageSeconds, signature }): Carried => {
    const end = text.indexOf(LINE_FEED, start);
    demand(end >= 0, "a batch with too few records");
    const signed = text.slice(start, end);
    start = end + 1;
    const post =
      marks & IS_POST
        ? { hops: marks & HOPS, fromGlobal: (marks & FROM_GLOBAL) !== 0 }
        : undefined;
    return { record: { signed, signature }, ageSeconds, post };
  });
  demand(start === length, "a batch with too many records");
  return batch;
}
