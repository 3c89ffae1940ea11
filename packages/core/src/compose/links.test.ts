import fc from "fast-check";
import { cleanLink, cleanSource } from "./links";
import { linkTarget } from "./linkTarget";

test.each([
  ["  https://example.org/a?b=C#d \r\n", "https://example.org/a?b=C#d"],
  ["example.org", "https://example.org"],
  ["example.org:8080/a", "https://example.org:8080/a"],
  ["//example.org/a", "https://example.org/a"],
  ["HTTP://example.org/Path", "http://example.org/Path"],
  ["https//example.org", "https://example.org"],
  ["https:/example.org", "https://example.org"],
  ["<https://example.org>", "https://example.org"],
  ["\u200fexample.org/@ana\u202c", "https://example.org/@ana"],
  ["пример.рф/новости", "https://пример.рф/новости"],
  ["(example.org)", "https://example.org"],
  ["example.org/Ford_(river)", "https://example.org/Ford_(river)"],
  ["https://http://example.org", "http://example.org"],
  ["http://[::1]:8080", "http://[::1]:8080"],
  ["192.168.4.1", "https://192.168.4.1"],
  ["http://relief:8080", "http://relief:8080"],
  ["  ", null],
])("the link %j is signed as %s", (typed, signed) => {
  expect(cleanLink(typed)).toBe(signed);
});

test.each([
  ["javascript:alert(1)", "link_not_web"],
  ["ftp://example.org", "link_not_web"],
  ["tel:112", "link_not_web"],
  ["example.org example.com", "link_has_space"],
  ["https://bank.example@evil.example", "link_has_login"],
  ["ana@example.org", "link_has_login"],
  ["https://example,org", "link_invalid"],
  ["www.example,org/page", "link_invalid"],
  ["example..org", "link_invalid"],
  ["https://.org", "link_invalid"],
  ["flood", "link_invalid"],
  ["https://", "link_invalid"],
  ["https://example.org:99999", "link_invalid"],
  [`example.org/${"a".repeat(1_981)}`, "link_too_long"],
])("the link %.40s is refused", (typed, code) => {
  expect(() => cleanLink(typed)).toThrow(expect.objectContaining({ code }));
});

test.each([
  [" HTTPS://example.org/a ", "https://example.org/a"],
  ["example.org", "https://example.org"],
  ["WWW.example.org", "https://WWW.example.org"],
  ["пример.рф/новости", "https://пример.рф/новости"],
  ["City radio, 06:00 bulletin", "City radio, 06:00 bulletin"],
  ["Dr.Okafor", "Dr.Okafor"],
  ["report.pdf", "report.pdf"],
  ["Radio:FM4", "Radio:FM4"],
  ['"Heard it myself"', '"Heard it myself"'],
])("the source %j is signed as %s", (typed, signed) => {
  expect(cleanSource(typed)).toBe(signed);
});

test.each([
  ["https://bank.example@evil.example/", "evil.example"],
  ["https://bank.example:x@a@evil.example", "evil.example"],
  ["https://evil.example\\@bank.example", "evil.example"],
  ["https://evil.example#@bank.example", "evil.example"],
  ["https://bank.example%2eevil.example", "bank.example.evil.example"],
  ["https://аpple.com", "xn--pple-43d.com"],
  ["HTTPS://ＥＸＡＭＰＬＥ。org:443", "example.org"],
  ["http://0x7f.1:81", "127.0.0.1:81"],
])("%s really leads to %s", (link, host) => {
  const target = linkTarget(link);
  expect(target.host).toBe(host);
  expect(new URL(target.href)).toMatchObject({ host, username: "" });
});

test("a host in another script is given in both forms", () => {
  expect(linkTarget("https://ПРИМЕР.рф/")).toMatchObject({
    host: "xn--e1afmkfd.xn--p1ai",
    unicodeHost: "пример.рф",
  });
});

test("a link is never given a host other than the one Node's parser finds", () => {
  const piece = fc.constantFrom(
    ..."a . org @ : 80 / \\ ? # %2e %40 %2f ß я 。 ／ [::1] 1 0x ＠".split(" "),
  );
  let opened = 0;
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 7 }), (pieces) => {
      const link = `https://${pieces.join("")}`;
      const target = linkTarget(link);
      if (!target) return;
      opened++;
      expect(target.host).toBe(new URL(link).host);
    }),
    { seed: 1, numRuns: 3_000 },
  );
  expect(opened).toBeGreaterThan(300);
});
