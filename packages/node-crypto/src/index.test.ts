import { ed25519, ED25519_TORSION_SUBGROUP } from "@noble/curves/ed25519.js";
import { bytesToNumberLE, numberToBytesLE } from "@noble/curves/utils.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { concatBytes, toBase64, toUtf8 } from "@osf/core/bytes";
import { canonicalJson, createGate, readBody } from "@osf/core/records";
import { Author, crypto as openssl } from "@osf/core/testing";
import { crypto } from ".";

const { Point } = ed25519;
const author = new Author();

/** Signs under a key with a small-order part, where libraries tend to differ. */
function underMixedOrderKey(text, torsion) {
  const [secret, nonce] = [7n, 11n];
  const key = Point.BASE.multiply(secret).add(Point.fromHex(torsion)).toBytes();
  const signed = toUtf8(
    canonicalJson({
      ...readBody(author.post()),
      text,
      authorKey: toBase64(key),
    }),
  );
  const commitment = Point.BASE.multiply(nonce).toBytes();
  const challenge = bytesToNumberLE(
    sha512(concatBytes(commitment, key, signed)),
  );
  const response = numberToBytesLE(
    (nonce + challenge * secret) % Point.Fn.ORDER,
    32,
  );
  return { signed, signature: concatBytes(commitment, response) };
}

test("the gate gives OpenSSL's verdicts, in order, for a batch that goes to the workers", async () => {
  const records = Array.from({ length: 60 }, (_, i) => [
    author.post({ text: "x".repeat(i + 1) }),
    {
      ...author.post({ text: `forged ${i}` }),
      signature: author.post().signature,
    },
    underMixedOrderKey(`mixed ${i}`, ED25519_TORSION_SUBGROUP[i % 8]),
  ]).flat();
  const verdicts = async (port) =>
    (await createGate(port, []).check(records)).map(({ ok }) => ok);
  const expected = await verdicts(openssl);
  expect(expected.slice(0, 2)).toEqual([true, false]);
  expect(new Set(expected.filter((_, i) => i % 3 === 2))).toEqual(
    new Set([true, false]),
  );
  expect(await Promise.all([verdicts(crypto), verdicts(crypto)])).toEqual([
    expected,
    expected,
  ]);
});

test.each([0, 1, 5_000])(
  "seals and opens %d bytes as OpenSSL does",
  (length) => {
    const inputs = [32, 12, length, length % 7].map((size) =>
      openssl.randomBytes(size + 1).subarray(1),
    );
    const [key, nonce, plaintext, associated] = inputs;
    const sealed = openssl.seal(...inputs);
    const open = (bytes) => crypto.open(key, nonce, bytes, associated);
    expect(crypto.seal(...inputs)).toEqual(sealed);
    expect(open(sealed)).toEqual(plaintext);
    expect(open(sealed.subarray(1))).toBeNull();
    expect(open(sealed.map((byte, i) => (i ? byte : byte ^ 1)))).toBeNull();
  },
);
