import fc from "fast-check";
import { toHex, toUtf8 } from "../../../bytes";
import { crypto } from "../../../testing";
import { ByteQueue } from "../wire/byteQueue";
import { WorkMeter } from "../workMeter";
import { compareSets } from "./comparison";
import { fromWords, shortIdsOf, toWords } from "./shortIds";

function keyFrom(bytes) {
  const [word0, word1, word2] = toWords(bytes);
  return { word0, word1, word2 };
}

const keys = (label, count) =>
  Array.from({ length: count }, (_, i) =>
    keyFrom(crypto.sha256(toUtf8(`${label} ${i}`))),
  );

async function compare(
  ours,
  theirs,
  { salt = 0, spoil = (words) => words } = {},
) {
  const queues = [new ByteQueue(), new ByteQueue()];
  const pauses = [];
  let bytes = 0;
  const lacking = await Promise.all(
    [ours, theirs].map((set, side) =>
      compareSets(set, {
        role: side ? "responder" : "initiator",
        handshakeHash: crypto.sha256(toUtf8(`salt ${salt}`)),
        meter: new WorkMeter(async (ms) => void pauses.push(ms)),
        onLong() {},
        pipe: {
          write(words) {
            bytes += words.byteLength;
            queues[1 - side].push(fromWords(spoil(words)));
          },
          read: async (count) => toWords(await queues[side].read(4 * count)),
        },
      }),
    ),
  );
  return { lacking, bytes, pauses };
}

describe("comparing sets", () => {
  test("short ids are HalfSipHash-1-3", async () => {
    const counting = (length) => Uint8Array.from({ length }, (_, i) => i);
    const meter = new WorkMeter(async () => {});
    const ids = await shortIdsOf([keyFrom(counting(12))], counting(32), meter);
    expect(toHex(fromWords(ids))).toBe("5577cc5cb3e73f93");
  });

  test("finds exactly what each side lacks", async () => {
    const pools = ["shared", "ours", "theirs"].map((label) => keys(label, 600));
    const size = fc.oneof(fc.nat(3), fc.nat(40), fc.nat(600));
    await fc.assert(
      fc.asyncProperty(
        fc.tuple(size, size, size),
        fc.nat(),
        async (sizes, salt) => {
          const [shared, ours, theirs] = pools.map((pool, i) =>
            pool.slice(0, sizes[i]),
          );
          const { lacking } = await compare(
            [...shared, ...ours],
            [...theirs, ...shared],
            { salt },
          );
          expect(lacking).toEqual([ours, theirs]);
        },
      ),
      { seed: 4, numRuns: 150 },
    );
  });

  test("costs bytes by the difference, and computes in short slices", async () => {
    const shared = keys("shared", 20_000);
    const [ours, theirs] = [keys("ours", 10), keys("theirs", 10)];
    const { lacking, bytes, pauses } = await compare(
      [...shared, ...ours],
      [...shared, ...theirs],
    );
    expect(lacking).toEqual([ours, theirs]);
    expect(bytes).toBeLessThan(900);
    expect(pauses.length).toBeGreaterThan(20);
    expect(Math.max(...pauses)).toBeLessThan(50);
  });

  test("sends the smaller side's plain list when the sizes are far apart", async () => {
    const shared = keys("shared", 10);
    const { bytes } = await compare(
      [...shared, ...keys("ours", 2_000)],
      shared,
    );
    expect(bytes).toBe(4 + 4 + 10 * 8 + 4);
  });

  test("falls back to the list when the symbols will not decode", async () => {
    const shared = keys("shared", 99);
    const [ours, theirs] = [keys("ours", 2), keys("theirs", 2)];
    // Only a run of symbols has a length that is a multiple of three words.
    const spoil = (words) =>
      words.length % 3 === 0 && words[0] !== 2
        ? words.map((word) => word + 1)
        : words;
    const { lacking, bytes } = await compare(
      [...shared, ...ours],
      [...shared, ...theirs],
      { spoil },
    );
    expect(lacking).toEqual([ours, theirs]);
    expect(bytes).toBeGreaterThan(101 * 8);
  });
});
