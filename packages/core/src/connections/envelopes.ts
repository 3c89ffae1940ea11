import { decode, encode } from "@msgpack/msgpack";
import * as z from "zod";
import { concatBytes, fromBase64, toUtf8 } from "../bytes";
import { KEY_BYTES, NONCE_BYTES, TAG_BYTES } from "../ports";
import {
  countCharacters,
  hashSchema,
  hasLoneSurrogate,
  packRecord,
  unpackRecord,
  uuidSchema,
} from "../records";
import { requestKeyOf } from "./keys";
import type { CryptoPort } from "../ports";
import type { SignedRecord } from "../records";

const ENVELOPE_VERSION = 1;
export const MAX_MESSAGE_CHARACTERS = 2_000;
const LATEST_DATE = Date.UTC(9999, 0);

const bytes = z.custom<Uint8Array>((value) => ArrayBuffer.isView(value));
const record = z.object({ signed: bytes, signature: bytes });

export const messageTextSchema = z
  .string()
  .refine(
    (text) =>
      countCharacters(text) <= MAX_MESSAGE_CHARACTERS &&
      !hasLoneSurrogate(text),
  );

const sharedPostSchema = z.object({
  /** The post, after its author's name and its room where those are held. */
  records: z.array(record).max(3),
  hops: z.int().min(0),
  ageMs: z.number().min(0),
});

const letterSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("message"),
    text: messageTextSchema,
    sentAt: z.int().min(-LATEST_DATE).max(LATEST_DATE),
    postId: hashSchema.nullable(),
    post: sharedPostSchema.nullable(),
  }),
  z.object({ kind: z.literal("accept"), record }),
  z.object({ kind: z.literal("ack") }),
]);

/** What two phones say under their shared key. An ack has its letter's id. */
export type Letter = z.infer<typeof letterSchema>;
export type SharedPost = z.infer<typeof sharedPostSchema>;

const sealedSchema = z.object({
  kind: z.enum(["letter", "request"]),
  id: uuidSchema,
  nonce: bytes.refine((nonce) => nonce.length === NONCE_BYTES),
  ciphertext: bytes.refine((sealed) => sealed.length >= TAG_BYTES),
});
const tagSchema = z.object({
  kind: z.literal("tag"),
  tag: bytes.refine((tag) => tag.length === TAG_BYTES),
});
const envelopeSchema = z.tuple([
  z.literal(ENVELOPE_VERSION),
  z.union([sealedSchema, tagSchema]),
]);

export type Sealed = z.infer<typeof sealedSchema>;
export type Envelope = z.infer<typeof envelopeSchema>[1];

function unpack<T>(schema: z.ZodType<T>, packed: Uint8Array): T | undefined {
  try {
    return schema.parse(decode(packed, { maxArrayLength: 8, maxMapLength: 8 }));
  } catch {
    return undefined;
  }
}

export function packEnvelope(envelope: Envelope): Uint8Array {
  return encode([ENVELOPE_VERSION, envelope]);
}

export function unpackEnvelope(packed: Uint8Array): Envelope | undefined {
  return unpack(envelopeSchema, packed)?.[1];
}

export function readSealed(fields: unknown): Sealed | undefined {
  return sealedSchema.safeParse(fields).data;
}

interface Parties {
  sharedKey: string;
  sender: string;
  recipient: string;
}

/** Naming the direction is what makes a reflected letter fail to open. */
function letterContext({ sender, recipient }: Parties, id: string) {
  return toUtf8(`osf/${ENVELOPE_VERSION} letter ${sender} ${recipient} ${id}`);
}

export function sealLetter(
  crypto: CryptoPort,
  parties: Parties,
  id: string,
  letter: Letter,
): Sealed {
  const nonce = crypto.randomBytes(NONCE_BYTES);
  const ciphertext = crypto.seal(
    fromBase64(parties.sharedKey),
    nonce,
    encode(letter),
    letterContext(parties, id),
  );
  return { kind: "letter", id, nonce, ciphertext };
}

export function openLetter(
  crypto: CryptoPort,
  parties: Parties,
  { id, nonce, ciphertext }: Sealed,
): Letter | undefined {
  const packed = crypto.open(
    fromBase64(parties.sharedKey),
    nonce,
    ciphertext,
    letterContext(parties, id),
  );
  return packed ? unpack(letterSchema, packed) : undefined;
}

/**
 * Under a key used once, so that it names neither phone. `binding` ties it to
 * one link, so that a neighbour cannot show it around to see who reacts.
 */
export function sealRequest(
  crypto: CryptoPort,
  recipient: { peerKey: string; agreementKey: string },
  id: string,
  request: SignedRecord,
  binding: Uint8Array,
): Sealed {
  const secret = crypto.randomBytes(KEY_BYTES);
  const ephemeralKey = crypto.x25519PublicKey(secret);
  const agreed = crypto.x25519(secret, fromBase64(recipient.agreementKey));
  const key = requestKeyOf(agreed, ephemeralKey, recipient.peerKey);
  const nonce = crypto.randomBytes(NONCE_BYTES);
  const sealed = crypto.seal(key, nonce, packRecord(request), binding);
  const ciphertext = concatBytes(ephemeralKey, sealed);
  return { kind: "request", id, nonce, ciphertext };
}

export function openRequest(
  crypto: CryptoPort,
  own: { publicKey: string; agreementSecret: Uint8Array },
  { nonce, ciphertext }: Sealed,
  binding: Uint8Array,
): SignedRecord | undefined {
  const ephemeralKey = ciphertext.slice(0, KEY_BYTES);
  let agreed: Uint8Array;
  try {
    agreed = crypto.x25519(own.agreementSecret, ephemeralKey);
  } catch {
    return undefined;
  }
  const key = requestKeyOf(agreed, ephemeralKey, own.publicKey);
  const sealed = ciphertext.subarray(KEY_BYTES);
  const packed = crypto.open(key, nonce, sealed, binding);
  return packed ? unpackRecord(packed) : undefined;
}
