import * as z from "zod";
import { isBase64 } from "../../bytes";
import { MAX_ENVELOPE_BYTES } from "../../nearby/stream";
import { publicKeySchema } from "../../records";

const MAX_NONCE_BYTES = 64;

const base64 = (mostBytes: number) =>
  z
    .string()
    .max(Math.ceil(mostBytes / 3) * 4)
    .refine(isBase64);

/** Names one envelope. The peer is whoever is at the other end. */
export const receiptSchema = z.object({
  id: z.string().regex(/^[ -~]{1,80}$/),
  peerKey: publicKeySchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const envelopeSchema = receiptSchema.extend({
  nonce: base64(MAX_NONCE_BYTES),
  ciphertext: base64(MAX_ENVELOPE_BYTES),
});
export type EnvelopeJson = z.infer<typeof envelopeSchema>;

export const sendAnswerSchema = receiptSchema.extend({
  status: z.enum(["queued", "no_profile", "queue_full", "refused"]),
});
export type SendAnswer = z.infer<typeof sendAnswerSchema>;

/** The most envelopes that the server sends ahead of their receipts. */
export const RELAY_WINDOW = 32;

/** The message of a connection error when the token is not a live one. */
export const RELAY_UNAUTHORIZED = "unauthorized";
