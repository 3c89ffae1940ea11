import {
  isolate,
  isRightToLeft,
  needsTallLines,
  presentableName,
} from "./scripts";

const isolated = (words) => `\u2068${words}\u2069`;

test.each([
  ["پل بسته است", true],
  ["12:30 — הגשר סגור", true],
  ["Bridge پل", false],
  ["🌊 123", false],
])("the first letter of %s sets its direction", (words, expected) => {
  expect(isRightToLeft(words)).toBe(expected);
});

test("Burmese gets taller lines than Latin", () => {
  expect(["မောင်မောင်", "Marta"].map(needsTallLines)).toEqual([true, false]);
});

test("words cannot close their isolate or override its direction", () => {
  expect(isolate("a\u2069\u202eb")).toBe(isolated("ab"));
});

test.each([
  ["Marta ✔️", "Marta"],
  ["🛡️ \uf4a3 Valid signature", "Valid signature"],
  ["Ana\n\n\u2028Ben", "Ana Ben"],
  ["علی‌رضا", "علی‌رضا"],
  ["👩‍🚒 Jo", "👩‍🚒 Jo"],
])("the name %j is shown as %j", (name, shown) => {
  expect(presentableName(name)).toBe(isolated(shown));
});

test.each(["3f9a 01bc 77de 5a10 c2e4", "３ｆ９ａ-０１ｂｃ-７７ｄｅ"])(
  "a name like the fingerprint %s is put in quotes",
  (name) => expect(presentableName(name)).toBe(`“${isolated(name)}”`),
);

test("a name made only of badges is no name", () => {
  expect(presentableName("✅ 🔒")).toBe("");
});
