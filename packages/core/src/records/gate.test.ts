import { createPublicKey, verify } from "node:crypto";
import { ED25519_TORSION_SUBGROUP } from "@noble/curves/ed25519.js";
import fc from "fast-check";
import {
  concatBytes,
  fromBase64,
  fromHex,
  fromUtf8,
  toBase64,
  toUtf8,
} from "../bytes";
import { Author, crypto, idOf } from "../testing";
import {
  canonicalJson,
  createGate,
  fingerprintOf,
  parseRecordJson,
  readBody,
  recordToJson,
  roomIdOf,
} from ".";

const author = new Author();
const moderator = new Author();
const gate = createGate(crypto, [new Author().publicKey, moderator.publicKey]);
const check = async (record) => (await gate.check([record]))[0];
const body = readBody(author.post());

test("accepts each kind of record, and names its id and signer", async () => {
  const records = [
    author.post(),
    author.name("Ana"),
    author.room(),
    moderator.safety({ targetPostId: "a".repeat(64) }),
  ];
  expect(await gate.check(records)).toMatchObject([
    { ok: true, kind: "post", id: idOf(records[0]), signer: author.publicKey },
    { ok: true, kind: "name" },
    { ok: true, kind: "room" },
    { ok: true, kind: "safety", signer: moderator.publicKey },
  ]);
});

test("counts code points, and takes the longest post there can be", async () => {
  const link = `https://a.example/${"😀".repeat(1_982)}`;
  const longest = {
    links: [link, link, link],
    source: "\u0001".repeat(300),
    areaLabel: "😀".repeat(60),
  };
  expect(
    (await check(author.post({ ...longest, text: "\u0001".repeat(2_000) }))).ok,
  ).toBe(true);
  expect((await check(author.post({ text: "😀".repeat(2_000) }))).ok).toBe(
    true,
  );
});

test.each([
  ["empty text", { text: "" }, /text: must be 1 to 2000/],
  ["long text", { text: "😀".repeat(2_001) }, /text: must be 1 to 2000/],
  ["a lone surrogate", { text: "a\ud83d" }, /lone surrogate/],
  ["four links", { links: Array(4).fill("https://a.example") }, /links/],
  ["a script link", { links: ["javascript:alert(1)"] }, /http/],
  ["a link with a line break", { links: ["https://a.example/\nb"] }, /http/],
  ["a long source", { source: "a".repeat(301) }, /source/],
  ["a long area", { areaLabel: "a".repeat(61) }, /areaLabel/],
  ["30 February", { createdAt: "2027-02-30T00:00:00.000Z" }, /createdAt/],
  ["a 13th month", { createdAt: "2027-13-01T00:00:00.000Z" }, /createdAt/],
  [
    "a time with an offset",
    { createdAt: "2027-01-06T06:13:24+01:00" },
    /createdAt/,
  ],
  ["an upper-case hash", { photoHash: "A".repeat(64) }, /photoHash/],
  ["a room that is no UUID", { roomId: "lobby" }, /roomId/],
  ["an unknown key", { displayName: "Mayor" }, /unknown key/],
  ["a missing key", { source: undefined }, /source/],
  ["a type", { type: "post" }, /not a kind of record/],
  [
    "another author's key",
    { authorKey: moderator.publicKey },
    /signature does not match/,
  ],
])("refuses a post with %s", async (_, fields, reason) => {
  expect(await check(author.post(fields))).toMatchObject({
    ok: false,
    reason: expect.stringMatching(reason),
  });
});

test.each([
  ["spaces", JSON.stringify(body, null, 1)],
  ["unsorted keys", JSON.stringify({ text: body.text, ...body })],
  ["a repeated key", canonicalJson(body).replace("{", '{"text":"other",')],
  ["a needless escape", canonicalJson(body).replace("The", "\\u0054he")],
  ["a byte-order mark", `\ufeff${canonicalJson(body)}`],
  ["a prototype key", canonicalJson(body).replace("{", '{"__proto__":null,')],
  ["deep nesting", "[".repeat(20_000) + "]".repeat(20_000)],
  ["more than 48 KB", " ".repeat(48_001)],
])("refuses well-signed bytes with %s", async (_, text) => {
  expect((await check(author.signText(text))).ok).toBe(false);
});

test("refuses a safety update from any other key, or with no target", async () => {
  expect(
    await check(author.safety({ targetKey: author.publicKey })),
  ).toMatchObject({ reason: "not signed by a trusted safety key" });
  expect(
    (
      await check(
        moderator.safety({
          action: "revoke_key",
          targetPostId: "a".repeat(64),
        }),
      )
    ).ok,
  ).toBe(false);
});

test("refuses a forgery under the neutral key, which OpenSSL accepts", async () => {
  const neutral = fromHex(`01${"00".repeat(31)}`);
  const basePoint = fromHex(`58${"66".repeat(31)}`);
  const signed = toUtf8(
    canonicalJson({ ...body, authorKey: toBase64(neutral) }),
  );
  const signature = concatBytes(basePoint, neutral);
  const key = createPublicKey({
    format: "jwk",
    key: {
      kty: "OKP",
      crv: "Ed25519",
      x: Buffer.from(neutral).toString("base64url"),
    },
  });
  expect(verify(null, signed, key, signature)).toBe(true);
  expect(await check({ signed, signature })).toMatchObject({
    reason: expect.stringMatching(/weak/),
  });
});

test.each([...ED25519_TORSION_SUBGROUP, `ee${"ff".repeat(30)}7f`])(
  "refuses the weak key %s",
  async (hex) => {
    const record = author.post({ authorKey: toBase64(fromHex(hex)) });
    expect(await check(record)).toMatchObject({
      reason: expect.stringMatching(/weak/),
    });
  },
);

test("no flipped bit passes, and none disturbs the good copy beside it", async () => {
  const good = author.post();
  const bytes = concatBytes(good.signature, good.signed);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length * 8 - 1), async (bit) => {
      const flipped = bytes.slice();
      flipped[bit >> 3] ^= 1 << (bit & 7);
      const results = await gate.check([
        { signature: flipped.slice(0, 64), signed: flipped.slice(64) },
        good,
      ]);
      expect(results.map(({ ok }) => ok)).toEqual([false, true]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("any text that can be signed comes back unchanged", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: "binary", minLength: 1 }),
      async (text) => {
        const record = parseRecordJson(
          JSON.parse(JSON.stringify(recordToJson(author.post({ text })))),
        );
        expect((await check(record)).body.text).toBe(text);
      },
    ),
    { seed: 2 },
  );
});

test("canonical JSON sorts by UTF-16 code units and writes numbers and escapes one way", () => {
  const value = {
    "\ufb33": 1e21,
    "😀": [0.000001, 1e-7, -0],
    "€": "\u000f\n/é",
    10: null,
    2: true,
  };
  expect(canonicalJson(value)).toBe(
    '{"10":null,"2":true,"€":"\\u000f\\n/é","😀":[0.000001,1e-7,0],"\ufb33":1e+21}',
  );
});

test("a record in JSON takes standard, padded base64 alone", () => {
  expect(
    fromUtf8(parseRecordJson({ signed: "YQ==", signature: "" }).signed),
  ).toBe("a");
  for (const signed of ["YQ", "YR==", "Y Q==", "-_-_", 5])
    expect(parseRecordJson({ signed, signature: "" })).toBeNull();
});

test("a fingerprint and a room id are cut from SHA-256", () => {
  const zeroKey = toBase64(new Uint8Array(32));
  expect(fromBase64(zeroKey)).toHaveLength(32);
  expect(fingerprintOf(crypto, zeroKey)).toBe("6668 7aad f862 bd77 6c8f");
  expect(roomIdOf("0123456789abcdef".repeat(4))).toBe(
    "01234567-89ab-8def-8123-456789abcdef",
  );
});
