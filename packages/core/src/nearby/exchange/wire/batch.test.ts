import { inflateRawSync } from "node:zlib";
import { concatBytes } from "../../../bytes";
import { Author, prose } from "../../../testing";
import { Crowd } from "../testing/crowd";
import { encodeBatch } from "../testing/rawPeer";
import { decodeBatch } from "./batch";
import { FieldReader } from "./fields";

const DICTIONARY = `{"authorKey":"=","displayName":"","type":"name","updatedAt":"20Z"}
{"areaLabel":null,"authorKey":"=","createdAt":"20Z","links":[],"photoHash":null,"roomId":null,"source":null,"text":""}
`;

test("a long batch is in pieces that zlib can read, each the next one's dictionary", () => {
  const author = new Author();
  const records = Array.from({ length: 50 }, (_, i) =>
    author.post({ text: prose(i) }),
  );
  const bytes = encodeBatch(records.map((record) => ({ record })));

  const reader = new FieldReader(bytes);
  reader.raw(65 * reader.uint());
  const pieces = [Buffer.from(DICTIONARY)];
  for (let left = reader.uint(); left > 0; left -= 10_240) {
    const deflated = left > 10_240 ? reader.bytes() : reader.raw(reader.left);
    pieces.push(inflateRawSync(deflated, { dictionary: pieces.at(-1) }));
  }
  expect(pieces).toHaveLength(4);
  expect(concatBytes(...pieces.slice(1))).toEqual(
    concatBytes(
      ...records.flatMap(({ signed }) => [signed, Uint8Array.of(10)]),
    ),
  );
  expect(decodeBatch(bytes).map(({ record }) => record)).toEqual(records);
});

test.each([10_239, 10_240, 20_479])(
  "a record of %d bytes, at the edge of a piece, comes back whole",
  (length) => {
    const record = {
      signed: new Uint8Array(length).map((_, i) => 32 + ((i * i) % 89)),
      signature: new Uint8Array(64),
    };
    expect(decodeBatch(encodeBatch([{ record }]))[0].record).toEqual(record);
  },
);

test("the longest posts are sent in slices of under 50 ms of a phone's thread", async () => {
  const crowd = new Crowd();
  const slices = [];
  const a = await crowd.member({ pause: async (ms) => void slices.push(ms) });
  const b = await crowd.member();
  const links = [1, 2, 3].map(
    (i) => `https://example.org/${i}${"𠜎".repeat(1_900)}`,
  );
  for (let i = 0; i < 6; i++)
    await a.publish({ text: `${i}${"𠜎".repeat(1_999)}`, links });
  const { sessions } = await crowd.meet(a, b);
  expect(sessions[1].status().received).toBe(6);
  expect(slices.length).toBeGreaterThan(6);
  expect(Math.max(...slices)).toBeLessThan(50);
});
