import { fromBase64, fromUtf8, toHex } from "../bytes";
import { SIGNATURE_BYTES } from "../ports";
import { isAmbiguousSignature, isWeakPoint } from "./curvePoints";
import { LIMITS } from "./limits";
import { SCHEMAS } from "./schemas";
import type { CryptoPort, SignatureCheck } from "../ports";
import type { Body, RecordKind } from "./schemas";
import type { SignedRecord } from "./signedRecord";

declare const passedTheGate: unique symbol;

/** Only the gate makes these, and stores take nothing else. */
export type Verified<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: {
    readonly [passedTheGate]: true;
    ok: true;
    kind: K;
    id: string;
    body: Body<K>;
    /** The key under which the signature holds. */
    signer: string;
    record: SignedRecord;
  };
}[Kind];

export interface Refusal {
  ok: false;
  id: string;
  reason: string;
}

export interface Gate {
  /** One result for each record, in order. Bad input never throws. */
  check(records: readonly SignedRecord[]): Promise<(Verified | Refusal)[]>;
}

type Reading = { kind: RecordKind; body: Body } | { reason: string };

function kindOf(value: object): RecordKind | undefined {
  if (!("type" in value)) return "post";
  return (["name", "room", "safety", "auth"] as const).find(
    (kind) => kind === value.type,
  );
}

/** Says what is wrong with a body before it is signed, or after it arrives. */
export function readFields(value: unknown): Reading {
  const kind = typeof value === "object" && value ? kindOf(value) : undefined;
  if (!kind) return { reason: "not a kind of record that this version knows" };
  const { data, error } = SCHEMAS[kind].safeParse(value);
  if (data) return { kind, body: data };
  const { path, code, message } = error.issues[0]!;
  // zod's own message would repeat a stranger's key names.
  if (code === "unrecognized_keys")
    return { reason: `${kind} has an unknown key` };
  return { reason: `${path.join(".") || kind}: ${message}` };
}

function read({ signed, signature }: SignedRecord): Reading {
  if (signed.length > LIMITS.recordBytes) {
    return { reason: `larger than ${LIMITS.recordBytes} bytes` };
  }
  if (signature.length !== SIGNATURE_BYTES || isAmbiguousSignature(signature)) {
    return { reason: "the signature is malformed" };
  }
  let text: string;
  let value: unknown;
  try {
    text = fromUtf8(signed);
    value = JSON.parse(text);
  } catch {
    return { reason: "the signed bytes are not UTF-8 JSON" };
  }
  const reading = readFields(value);
  // A body holds only strings and nulls, and zod rebuilds it in the schema's
  // sorted order, so the engine's own stringify gives its RFC 8785 form.
  return "reason" in reading || JSON.stringify(reading.body) === text
    ? reading
    : { reason: "the signed bytes are not canonical JSON" };
}

/** The one check between a composer, neighbour, server or file and a store. */
export function createGate(
  crypto: CryptoPort,
  safetyKeys: readonly string[],
): Gate {
  function signersOf(body: Body): readonly string[] {
    if ("authorKey" in body) return [body.authorKey];
    return "creatorKey" in body ? [body.creatorKey] : safetyKeys;
  }

  return {
    async check(records) {
      const checks: (SignatureCheck & { index: number; signer: string })[] = [];
      const readings = records.map((record, index): Reading => {
        const reading = read(record);
        if ("reason" in reading) return reading;
        const { signed: message, signature } = record;
        for (const signer of signersOf(reading.body)) {
          const publicKey = fromBase64(signer);
          if (isWeakPoint(publicKey)) {
            return {
              reason: "the key is a weak one that anyone could sign for",
            };
          }
          checks.push({ publicKey, message, signature, index, signer });
        }
        return reading;
      });

      const [verdicts, hashes] = await Promise.all([
        crypto.ed25519Verify(checks),
        Promise.all(records.map(({ signed }) => crypto.contentHash(signed))),
      ]);
      const signers = new Map<number, string>();
      checks.forEach(({ index, signer }, i) => {
        if (verdicts[i]) signers.set(index, signer);
      });

      return readings.map((reading, index) => {
        const id = toHex(hashes[index]!);
        if ("reason" in reading)
          return { ok: false, id, reason: reading.reason };
        const { kind, body } = reading;
        const signer = signers.get(index);
        if (signer) {
          const record = records[index];
          return { ok: true, id, kind, body, signer, record } as Verified;
        }
        const reason =
          kind === "safety"
            ? "not signed by a trusted safety key"
            : "the signature does not match";
        return { ok: false, id, reason };
      });
    },
  };
}
