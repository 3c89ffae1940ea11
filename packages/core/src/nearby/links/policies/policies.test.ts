import { dialGapMs, headStartMs, reasonToDial } from "./dialling";
import { retryDelayMs } from "./retries";
import { scanDuty } from "./scanDuty";
import { keepsNewLink, whoGivesWay } from "./turns";

const MINUTE = 60_000;
const self = (changes = {}) => ({
  token: "55",
  isIphone: false,
  advertising: true,
  links: 3,
  newsAt: -Infinity,
  fruitlessVisits: 0,
  ...changes,
});
const visited = {
  advertisedToken: "11",
  visit: { endedAt: 0, finished: true },
};
const unseenIphone = { advertisedToken: undefined, visit: undefined };

test("three quick retries are followed by rests, all jittered and bounded", () => {
  const delays = [1, 2, 3, 4, 5, 2000].map((n) => retryDelayMs(n, 0));
  expect(delays).toEqual([500, 1000, 2000, 5000, 10_000, 120_000]);
  expect(retryDelayMs(1, 1)).toBe(750);
});

test.each([
  ["a stranger", {}, { advertisedToken: "11" }, 0, "stranger"],
  ["an iPhone, from an Android", {}, unseenIphone, 0, undefined],
  ["an iPhone, unseen", { advertising: false }, unseenIphone, 0, "stranger"],
  ["nothing new", {}, visited, 5 * MINUTE, undefined],
  ["a long absence", {}, visited, 10 * MINUTE, "revisit"],
  ["an iPhone's absence", { isIphone: true }, visited, 2 * MINUTE, "revisit"],
  ["news", { newsAt: 1 }, visited, MINUTE, "news"],
  ["news just after parting", { newsAt: 1 }, visited, 1000, undefined],
  ["old news", { newsAt: 1, fruitlessVisits: 2 }, visited, MINUTE, undefined],
  ["one link", { links: 1 }, visited, MINUTE, "company"],
])("the reason to dial given %s", (_, changes, candidate, now, reason) => {
  expect(reasonToDial(self(changes), candidate, now)).toBe(reason);
});

test("only an Android with the higher token waits, and not with news", () => {
  const wait = (changes, reason = "stranger") =>
    headStartMs(self(changes), visited, reason);
  expect(wait({})).toBe(5000);
  expect(wait({ token: "00" })).toBe(0);
  expect(wait({ isIphone: true })).toBe(0);
  expect(wait({ advertising: false })).toBe(0);
  expect(wait({}, "news")).toBe(0);
});

test("fruitless visits space dials out, but only in company", () => {
  const gaps = [1, 2, 3, 50].map((fruitlessVisits) =>
    dialGapMs(self({ fruitlessVisits })),
  );
  expect(gaps).toEqual([0, 5000, 10_000, 3 * MINUTE]);
  expect(dialGapMs(self({ fruitlessVisits: 50, links: 1 }))).toBe(0);
});

test("both sides keep the link that the lower token dialled, whichever came first", () => {
  const keptIsOwnDial = (ownToken, token, dialledNew) =>
    keepsNewLink({ ownToken, token, dialledNew, dialledOld: !dialledNew }) ===
    dialledNew;
  for (const dialledNew of [true, false]) {
    expect(keptIsOwnDial("11", "22", dialledNew)).toBe(true);
    expect(keptIsOwnDial("22", "11", dialledNew)).toBe(false);
  }
});

test("an idle link gives way before a busy one, and neither before its turn is up", () => {
  const idle = (heldMs) => ({ idle: true, heldMs });
  const busy = (heldMs) => ({ idle: false, heldMs });
  expect(whoGivesWay([busy(5 * MINUTE), idle(9000), idle(20_000)])).toEqual(
    idle(20_000),
  );
  expect(whoGivesWay([busy(5 * MINUTE), idle(1000)])).toBeUndefined();
  expect(whoGivesWay([busy(MINUTE)])).toBeUndefined();
  expect(whoGivesWay([busy(2 * MINUTE)])).toEqual(busy(2 * MINUTE));
});

test("a pocketed Android scans less, and least when quiet, full or low", () => {
  const share = (changes, situation = {}) => {
    const conditions = {
      platform: "android",
      foreground: false,
      canAdvertise: true,
      batteryLevel: 1,
      ...changes,
    };
    const { onMs, offMs } = scanDuty({
      conditions,
      full: false,
      quietForMs: 0,
      ...situation,
    });
    return onMs / (onMs + offMs);
  };
  const resting = share({}, { quietForMs: 60 * MINUTE });
  expect(share({ foreground: true })).toBe(0.8);
  expect(share({})).toBeGreaterThan(resting);
  expect(share({}, { full: true })).toBe(resting);
  expect(share({ batteryLevel: 0.1 })).toBe(resting);
  expect(share({ batteryLevel: 0.1, canAdvertise: false })).toBe(share({}));
});
