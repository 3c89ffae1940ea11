import * as z from "zod";
import { fromBase64, fromUtf8, toUtf8 } from "../bytes";
import { SIGNATURE_BYTES } from "../ports";
import {
  canonicalJson,
  displayNameSchema,
  isWeakPoint,
  publicKeySchema,
} from "../records";
import type { Phone } from "../phone";
import type { SignedRecord } from "../records";

const introductionSchema = z.strictObject({
  authorKey: publicKeySchema,
  displayName: displayNameSchema,
  recipientKey: publicKeySchema,
  type: z.enum(["request", "accept"]),
});

/** The only thing taken from someone who has not been accepted. */
export type Introduction = z.infer<typeof introductionSchema>;

export async function signIntroduction(
  { identity, ports }: Phone,
  type: Introduction["type"],
  recipientKey: string,
): Promise<SignedRecord> {
  const seed = await identity.seed();
  const { publicKey: authorKey, displayName } = identity.profile()!;
  const body: Introduction = { authorKey, displayName, recipientKey, type };
  const signed = toUtf8(canonicalJson(body));
  return { signed, signature: await ports.crypto.ed25519Sign(seed, signed) };
}

function parse(signed: Uint8Array): Introduction | undefined {
  try {
    return introductionSchema.parse(JSON.parse(fromUtf8(signed)));
  } catch {
    return undefined;
  }
}

/** Undefined unless someone else signed it, as this type, for this phone. */
export async function readIntroduction(
  { identity, ports }: Phone,
  type: Introduction["type"],
  { signed, signature }: SignedRecord,
): Promise<Introduction | undefined> {
  const body = parse(signed);
  if (
    body?.type !== type ||
    body.recipientKey !== identity.publicKey ||
    body.authorKey === identity.publicKey ||
    signature.length !== SIGNATURE_BYTES
  )
    return undefined;
  const publicKey = fromBase64(body.authorKey);
  if (isWeakPoint(publicKey)) return undefined;
  const [valid] = await ports.crypto.ed25519Verify([
    { publicKey, message: signed, signature },
  ]);
  return valid ? body : undefined;
}
