import fc from "fast-check";
import { Failure } from "../../failure";
import { createGate } from "../../records";
import { Author, crypto, idOf } from "../../testing";
import { keyOf } from "./catalogue";
import { Crowd } from "./testing/crowd";
import { encodeBatch, RawPeer } from "./testing/rawPeer";
import { decodeBatch, MAX_INFLATED_BYTES } from "./wire/batch";
import { decodeFrame, encodeFrame } from "./wire/messages";

// FUZZ_RUNS and FUZZ_SEED make this a long run; see docs/protocol.md.
const runs = Number(process.env.FUZZ_RUNS ?? 1_000);
const seed = Number(process.env.FUZZ_SEED ?? 1);
const check = (property, share = 1) =>
  fc.assert(property, { seed, numRuns: Math.ceil(runs * share) });
jest.setTimeout(Math.max(60_000, runs * 60));

const author = new Author();
const records = [
  author.post({
    links: ["https://example.org/a"],
    source: "Radio",
    text: "Añ 😀\n",
  }),
  author.name("Amara"),
  author.room(),
  author.safety({ targetKey: author.publicKey }),
];
const batch = encodeBatch(
  records.map((record) => ({
    record,
    ageSeconds: 5,
    post: { hops: 1, fromGlobal: true },
  })),
);

/** A few bytes changed, put in or taken out, and perhaps the end cut off. */
function damaged(original) {
  const edit = fc.tuple(fc.nat(), fc.nat(3), fc.uint8Array({ maxLength: 4 }));
  return fc
    .tuple(
      fc.array(edit, { minLength: 1, maxLength: 4 }),
      fc.option(fc.nat(), { freq: 2 }),
    )
    .map(([edits, cut]) => {
      const bytes = [...original];
      for (const [at, removed, added] of edits)
        bytes.splice(at % (bytes.length + 1), removed, ...added);
      return Uint8Array.from(
        bytes.slice(0, cut === null ? undefined : cut % (bytes.length + 1)),
      );
    });
}

function messageAbout(keys) {
  const uint = fc.oneof(
    { weight: 5, arbitrary: fc.nat(2) },
    fc.maxSafeNat().map((n) => n % 2 ** 35),
  );
  const key = fc.constantFrom(...keys, "ab".repeat(12));
  const list = fc.array(key, { minLength: 1, maxLength: 32 });
  const bytes = fc.oneof(
    fc.uint8Array({ maxLength: 40 }),
    fc.constantFrom(batch, new Uint8Array(4), new Uint8Array(2_048)),
  );
  const size = fc.oneof(uint, fc.constantFrom(2_048, 3_000));
  const shapes = {
    compare: { bytes },
    done: { heard: uint },
    note: { bytes },
    offer: { page: uint, left: uint, keys: list },
    pull: { page: uint, mask: uint },
    batch: { page: uint, last: uint, bytes },
    stored: { mask: uint },
    again: { keys: list },
    envelope: { bytes },
    envelopeTaken: {},
    photosAllowed: { allowed: uint },
    photoOffer: { key, total: size },
    photoPull: { transfer: uint, key, offset: size },
    photoStart: { transfer: uint, total: size },
    photoChunk: { transfer: uint, bytes },
    photoAck: { transfer: uint, offset: size },
    photoEnd: { transfer: uint, stored: uint },
  };
  return fc.oneof(
    ...Object.entries(shapes).map(([type, fields]) =>
      fc.record(fields).map((values) => ({ type, ...values })),
    ),
  );
}

const frames = fc.array(messageAbout([keyOf(idOf(records[0]))]), {
  minLength: 1,
  maxLength: 4,
});

function unlessRefused(parse) {
  try {
    return parse();
  } catch (error) {
    if (error instanceof Failure && error.code === "peer_misbehaved") return [];
    throw error;
  }
}

describe("fuzzing", () => {
  test("every message survives the wire", () =>
    check(
      fc.property(frames, (messages) => {
        const frame = encodeFrame(messages);
        expect(Buffer.from(encodeFrame(decodeFrame(frame))).equals(frame)).toBe(
          true,
        );
      }),
      0.3,
    ));

  test("a damaged frame is read or refused", () => {
    const input = fc.oneof(
      fc.uint8Array(),
      frames.map(encodeFrame).chain(damaged),
    );
    return check(
      fc.property(
        input,
        (bytes) => unlessRefused(() => decodeFrame(bytes)).length <= 64,
      ),
    );
  });

  test("a damaged batch is read within its bounds or refused", () =>
    check(
      fc.property(fc.oneof(fc.uint8Array(), damaged(batch)), (bytes) => {
        const read = unlessRefused(() => decodeBatch(bytes));
        const size = read.reduce(
          (sum, { record }) => sum + record.signed.length,
          0,
        );
        return size <= MAX_INFLATED_BYTES;
      }),
    ));

  test("a damaged record never passes the gate, and never makes it throw", () => {
    const gate = createGate(crypto, [author.publicKey]);
    const input = fc
      .constantFrom(...records)
      .chain((record) => fc.tuple(fc.constant(record), damaged(record.signed)));
    return check(
      fc.asyncProperty(input, async ([record, signed]) => {
        const resigned = author.signText(Buffer.from(signed).toString());
        const [result] = await gate.check([{ ...record, signed }, resigned]);
        return result.ok === Buffer.from(signed).equals(record.signed);
      }),
    );
  });

  test("well-formed messages in any order end at worst in a dropped link", async () => {
    const crowd = new Crowd(seed);
    const [member, friend] = await crowd.members(2);
    const held = await member.publishPhoto(3_000);
    const missing = await friend.publishPhoto(3_000);
    friend.exchange.setPhotos(false);
    await crowd.meet(member, friend);
    const photoKeys = [held, missing].map(({ hash }) =>
      Buffer.from(crypto.sha256(Buffer.from(hash, "hex"))).toString("hex"),
    );
    const keys = [held.id, ...records.map(idOf), ...photoKeys].map(keyOf);
    const script = fc.array(messageAbout(keys), { maxLength: 30, size: "max" });
    await check(
      fc.asyncProperty(script, async (messages) => {
        let peer;
        const ends = [];
        for (const message of messages) {
          if (!peer || peer.session.status().phase === "closed") {
            peer = await RawPeer.dial(crowd, member);
            ends.push(peer.session.closed);
            await peer.sayEmptySet();
            await peer.offer([idOf(records[0]), "cd".repeat(32)]);
            await peer.say({
              type: "photoOffer",
              key: keys.at(-1),
              total: 3_000,
            });
          }
          await peer.say(message);
        }
        peer?.channel.close();
        const reasons = (await crowd.finish(Promise.all(ends))).map(
          ({ reason }) => reason,
        );
        expect(reasons).not.toContain("exchange_failed");
        expect(crowd.pendingTimers).toBe(0);
      }),
      0.05,
    );
    friend.exchange.setPhotos(true);
    await crowd.meet(member, friend);
    expect(member.store.photos.held(missing.hash)).toBeDefined();
  });
});
