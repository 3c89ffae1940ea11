import { ed25519, ED25519_TORSION_SUBGROUP } from "@noble/curves/ed25519.js";
import { bytesToNumberLE, numberToBytesLE } from "@noble/curves/utils.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { concatBytes, toBase64, toHex, toUtf8 } from "@osf/core/bytes";
import { canonicalJson, createGate } from "@osf/core/records";
import type { CryptoPort } from "@osf/core/ports";
import type { SignedRecord } from "@osf/core/records";

const { Point } = ed25519;
const ORDER = Point.Fn.ORDER;
const TORSION = ED25519_TORSION_SUBGROUP.map((hex) => Point.fromHex(hex));

/** A view into a larger buffer, which a careless adapter would use whole. */
function pattern(length: number, seed: number): Uint8Array {
  return Uint8Array.from(
    { length: length + 9 },
    (_, i) => i * 31 + seed,
  ).subarray(5, 5 + length);
}

/** What an adapter makes of fixed inputs. All must give the same. */
export async function probePrimitives(
  crypto: CryptoPort,
): Promise<Record<string, unknown>> {
  const [seed, secret, nonce] = [
    pattern(32, 1),
    pattern(32, 2),
    pattern(12, 3),
  ];
  const publicKey = crypto.ed25519PublicKey(seed);
  const results: Record<string, unknown> = {
    ed25519PublicKey: toHex(publicKey),
    x25519PublicKey: toHex(crypto.x25519PublicKey(secret)),
    x25519: toHex(crypto.x25519(secret, crypto.x25519PublicKey(seed))),
    x25519SmallOrder: await (async () =>
      crypto.x25519(secret, new Uint8Array(32)))().then(toHex, () => "refused"),
    scrypt: toHex(await crypto.scrypt(seed, nonce, { N: 1024, r: 8, p: 1 })),
    randomBytes:
      new Set(crypto.randomBytes(70_000).subarray(66_000)).size > 200,
  };

  for (const length of [0, 1, 64, 70_000]) {
    const message = pattern(length, 4);
    const associated = pattern(length % 7, 5);
    const signature = await crypto.ed25519Sign(seed, message);
    const sealed = crypto.seal(secret, nonce, message, associated);
    const opened = crypto.open(secret, nonce, sealed, associated);
    results[`${length} bytes`] = {
      sha256: toHex(crypto.sha256(message)),
      contentHash: toHex(await crypto.contentHash(message)),
      hmac: toHex(crypto.hmacSha256(secret, message)),
      signature: toHex(signature),
      verdicts: await crypto.ed25519Verify([
        { publicKey, message, signature },
        { publicKey, message: pattern(length + 1, 4), signature },
        { publicKey: pattern(32, 6), message, signature },
      ]),
      sealed: toHex(crypto.sha256(sealed)),
      opened: opened && toHex(crypto.sha256(opened)),
      damaged: crypto.open(
        secret,
        nonce,
        sealed.map((byte) => byte ^ 1),
        associated,
      ),
      rebound: crypto.open(secret, nonce, sealed, pattern(8, 5)),
      cutShort: crypto.open(secret, nonce, sealed.subarray(0, 15), associated),
    };
  }
  return results;
}

/** A post signed by hand, with small-order points added to the key or to R. */
function oddlySigned({
  secret = 1234567n,
  nonce = 7654321n,
  keyTorsion = 0,
  nonceTorsion = 0,
  addToS = 0n,
}): SignedRecord {
  const key = Point.BASE.multiplyUnsafe(secret)
    .add(TORSION[keyTorsion]!)
    .toBytes();
  const r = Point.BASE.multiplyUnsafe(nonce)
    .add(TORSION[nonceTorsion]!)
    .toBytes();
  const signed = toUtf8(
    canonicalJson({
      areaLabel: null,
      authorKey: toBase64(key),
      createdAt: "2027-01-06T06:13:24.000Z",
      links: [],
      photoHash: null,
      roomId: null,
      source: null,
      text: "The ferry is running.",
    }),
  );
  const challenge =
    bytesToNumberLE(sha512(concatBytes(r, key, signed))) % ORDER;
  const s = ((nonce + challenge * secret) % ORDER) + addToS;
  return { signed, signature: concatBytes(r, numberToBytesLE(s, 32)) };
}

/** The gate's verdicts on the signatures about which libraries disagree. */
export async function probeVerdicts(crypto: CryptoPort) {
  const gate = createGate(crypto, []);
  const verdicts = async (records: SignedRecord[]) =>
    (await gate.check(records)).map(({ ok }) => ok);
  const pairs = TORSION.flatMap((_, keyTorsion) =>
    TORSION.map((_, nonceTorsion) => ({ keyTorsion, nonceTorsion })),
  );
  return {
    plain: await verdicts([oddlySigned({})]),
    // A cofactored check passes all of these; a cofactorless one, about an eighth.
    mixedOrder: await verdicts(pairs.map(oddlySigned)),
    forgeable: await verdicts([
      ...pairs.map((pair) => oddlySigned({ ...pair, secret: 0n })),
      ...pairs.map((pair) => oddlySigned({ ...pair, nonce: 0n })),
      oddlySigned({ addToS: ORDER }),
    ]),
  };
}
