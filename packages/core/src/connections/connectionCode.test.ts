import { bech32m } from "@scure/base";
import fc from "fast-check";
import { toBase64 } from "../bytes";
import { Author } from "../testing";
import {
  connectionCodeOf,
  groupedCode,
  readConnectionCode,
} from "./connectionCode";
import { person } from "./testing";

const { publicKey } = new Author();
const code = connectionCodeOf(publicKey);
const refusal = (code: string) => expect.objectContaining({ code });

test.each([
  ["as shown", groupedCode(code)],
  ["in lower case", code.toLowerCase()],
  ["in mixed case", code.slice(0, 20).toLowerCase() + code.slice(20)],
  ["wrapped over lines", `\r\n ${code.slice(0, 30)}\r\n${code.slice(30)}\n`],
  ["with direction marks", `\u200e${groupedCode(code)}\u200f\u00a0`],
  ["in a chat message", `My code: "${code}".`],
])("a code is read %s", (_, typed) => {
  expect(readConnectionCode(typed)).toBe(publicKey);
});

test("one wrong or missing character is always noticed", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 4, max: code.length - 1 }),
      fc.constantFrom("", ..."QPZRY9X8GF2TVDW0S3JN54KHCE6MUA7LOIB1"),
      (at, character) => {
        fc.pre(character !== code[at]);
        const typed = code.slice(0, at) + character + code.slice(at + 1);
        expect(() => readConnectionCode(typed)).toThrow(
          refusal("code_damaged"),
        );
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});

test("other text and a newer version each get their own message", () => {
  expect(() => readConnectionCode("https://example.org")).toThrow(
    refusal("code_missing"),
  );
  expect(() => readConnectionCode(bech32m.encode("osf", [2, 0, 0]))).toThrow(
    refusal("code_too_new"),
  );
});

test("one's own code, a damaged code and a repeated code are told apart", async () => {
  const { connections } = await person("Ana");
  await expect(connections.add(connections.ownCode())).rejects.toEqual(
    refusal("code_own"),
  );
  await expect(connections.add(code.slice(0, -1))).rejects.toEqual(
    refusal("code_damaged"),
  );
  const outcomes = await Promise.all(
    Array.from({ length: 30 }, () => connections.add(code)),
  );
  expect(outcomes).toEqual([
    "requested",
    ...Array(29).fill("already_requested"),
  ]);
  expect(connections.peers()).toHaveLength(1);
});

test("a code for a key that anyone could hold is refused", async () => {
  const { connections } = await person("Ana");
  const weak = connectionCodeOf(toBase64(new Uint8Array(32)));
  await expect(connections.add(weak)).rejects.toEqual(refusal("code_damaged"));
});
