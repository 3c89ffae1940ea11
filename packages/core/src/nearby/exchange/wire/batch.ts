import { deflateSync, Inflate } from "fflate";
import { toUtf8 } from "../../../bytes";
import { SIGNATURE_BYTES } from "../../../ports";
import { demand } from "../violation";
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

// Deflate expands at most 1,032 times, so a bomb is caught within 270 KB.
const INFLATE_STEP = 256;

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

export function encodeBatch(batch: readonly Carried[]): Uint8Array {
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
  writer.raw(deflate(text));
  return writer.finish();
}

/** Each further block could make the reader build new tables, for no output. */
function isOneBlock(deflated: Uint8Array): boolean {
  return ((deflated[0] ?? 0) & 1) === 1;
}

function deflate(text: Uint8Array): Uint8Array {
  const deflated = deflateSync(text, { dictionary: DICTIONARY, mem: 2 });
  return isOneBlock(deflated) ? deflated : deflateSync(text, { level: 0 });
}

function inflate(deflated: Uint8Array, length: number): Uint8Array {
  demand(length <= MAX_INFLATED_BYTES, "a batch that is too large");
  demand(isOneBlock(deflated), "a batch in several deflate blocks");
  const text = new Uint8Array(length);
  let filled = 0;
  const inflater = new Inflate({ dictionary: DICTIONARY }, (part) => {
    // Throws past the stated length.
    text.set(part, filled);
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
  demand(filled === length, "a batch that does not inflate to its length");
  return text;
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
  const text = inflate(reader.raw(reader.left), length);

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
