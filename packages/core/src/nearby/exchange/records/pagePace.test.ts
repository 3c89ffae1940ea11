import { PagePace } from "./pagePace";

function after(...runs) {
  const pace = new PagePace();
  for (const [pulled, tookMs] of runs)
    for (let i = 0; i < 10; i++) pace.pageEnded(pulled, tookMs);
  return [pace.keys, pace.openPages];
}

test("only full pages that cross quickly open more, and only while they do", () => {
  expect(after([32, 50])).toEqual([32, 8]);
  expect(after([1, 50])).toEqual([32, 3]);
  expect(after([32, 50], [32, 1_500])).toEqual([32, 3]);
});

test("a slow link gets small pages", () => {
  expect(after([16, 10_000])).toEqual([4, 3]);
});
