import canonicalize from "canonicalize";
import * as z from "zod";
import {
  concatBytes,
  fromBase64,
  fromUtf8,
  isBase64,
  toBase64,
  toUtf8,
} from "../bytes";
import { SIGNATURE_BYTES } from "../ports";
import type { CryptoPort } from "../ports";
import type { Body, RecordKind } from "./schemas";

/** How a record travels and is stored. Unchecked until it passes the gate. */
export interface SignedRecord {
  signed: Uint8Array;
  signature: Uint8Array;
}

const base64 = z.string().refine(isBase64);
export const recordJsonSchema = z.object({ signed: base64, signature: base64 });
export type RecordJson = z.infer<typeof recordJsonSchema>;

export const MALFORMED_RECORD_JSON =
  'a record needs "signed" and "signature" in base64';

/** RFC 8785. */
export function canonicalJson(value: unknown): string {
  return canonicalize(value) ?? "";
}

export async function signRecord(
  crypto: CryptoPort,
  seed: Uint8Array,
  body: Body,
): Promise<SignedRecord> {
  const signed = toUtf8(canonicalJson(body));
  return { signed, signature: await crypto.ed25519Sign(seed, signed) };
}

/** For records read back from a store, which passed the gate on the way in. */
export function readBody<Kind extends RecordKind>(
  record: SignedRecord,
): Body<Kind> {
  return JSON.parse(fromUtf8(record.signed)) as Body<Kind>;
}

export function recordToJson(record: SignedRecord): RecordJson {
  return {
    signed: toBase64(record.signed),
    signature: toBase64(record.signature),
  };
}

export function recordFromJson(json: RecordJson): SignedRecord {
  return {
    signed: fromBase64(json.signed),
    signature: fromBase64(json.signature),
  };
}

/** Null when the value, from a file or the network, has another shape. */
export function parseRecordJson(value: unknown): SignedRecord | null {
  const { data } = recordJsonSchema.safeParse(value);
  return data ? recordFromJson(data) : null;
}

export function packRecord(record: SignedRecord): Uint8Array {
  return concatBytes(record.signature, record.signed);
}

export function unpackRecord(bytes: Uint8Array): SignedRecord {
  return {
    signature: bytes.subarray(0, SIGNATURE_BYTES),
    signed: bytes.subarray(SIGNATURE_BYTES),
  };
}
