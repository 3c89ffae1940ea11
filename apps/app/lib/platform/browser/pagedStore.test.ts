import { memoryStore } from "@osf/core/ports";
import fc from "fast-check";
import { pagedStore } from "./pagedStore";

function disk() {
  const rows = new Map();
  const state = { full: false, lastSavedBytes: 0 };
  const open = () =>
    pagedStore(new Map(rows), async (changed) => {
      if (state.full) throw new Error("QuotaExceededError");
      state.lastSavedBytes = 0;
      for (const [number, page] of changed) {
        if (page.size > 0) rows.set(number, new Map(page));
        else rows.delete(number);
        for (const value of page.values()) state.lastSavedBytes += value.length;
      }
    });
  return { rows, state, open };
}

const contents = (store) =>
  store
    .keys("")
    .sort()
    .map((key) => [key, store.get(key).length]);

test("overlapping writes and relaunches give what a plain map would", async () => {
  const write = fc.tuple(
    fc.constantFrom(..."abcdefgh"),
    fc.option(fc.nat(30_000).map((length) => new Uint8Array(length))),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(fc.array(write))), async (launches) => {
      const { open } = disk();
      const model = memoryStore();
      for (const batches of launches) {
        const store = open();
        await Promise.all(
          batches.flatMap((batch) => [store.write(batch), model.write(batch)]),
        );
        expect(contents(store)).toEqual(contents(model));
      }
      expect(contents(open())).toEqual(contents(model));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("a write that fails changes nothing, and the next one works", async () => {
  const { state, open } = disk();
  const store = open();
  await store.write([["a", new Uint8Array(1)]]);

  state.full = true;
  await expect(
    store.write([
      ["a", null],
      ["b", new Uint8Array(2)],
    ]),
  ).rejects.toThrow();
  state.full = false;
  await store.write([["c", new Uint8Array(3)]]);

  expect(contents(open())).toEqual([
    ["a", 1],
    ["c", 3],
  ]);
  expect(contents(store)).toEqual(contents(open()));
});

test("20,000 posts take few rows, and one more rewrites one of them", async () => {
  const { rows, state, open } = disk();
  const store = open();
  await store.write(
    Array.from({ length: 20_000 }, (_, i) => [
      `post/${i}`,
      new Uint8Array(600),
    ]),
  );

  await store.write([["post/new", new Uint8Array(600)]]);

  expect(rows.size).toBeLessThan(400);
  expect(state.lastSavedBytes).toBeLessThan(33_000);
});
