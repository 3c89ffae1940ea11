import pLimit from "p-limit";
import type { KeyValueStore, Write } from "@osf/core/ports";

/** Values that share one row of the database. */
export type Page = Map<string, Uint8Array>;

// IndexedDB charges by the row, so a row for each post would slow the launch.
const PAGE_BYTES = 32_000;

function sizeOf(page: Page | undefined): number {
  let size = 0;
  page?.forEach((value, key) => (size += key.length + value.length));
  return size;
}

/**
 * A store held in memory and saved in pages. A write costs the pages that it
 * touches, however many others there are. `save` must be all or nothing.
 */
export function pagedStore(
  pages: Map<number, Page>,
  save: (changed: Map<number, Page>) => Promise<void>,
): KeyValueStore {
  const inTurn = pLimit(1);
  const pageOf = new Map<string, number>();
  let lastPage = 0;
  pages.forEach((page, number) => {
    page.forEach((_, key) => pageOf.set(key, number));
    lastPage = Math.max(lastPage, number);
  });

  async function apply(writes: readonly Write[]): Promise<void> {
    const changed = new Map<number, Page>();
    const placed = new Map<string, number>();
    let lastPageSize = sizeOf(pages.get(lastPage));
    for (const [key, value] of writes) {
      let number = placed.get(key) ?? pageOf.get(key);
      if (number === undefined) {
        if (!value) continue;
        if (lastPageSize >= PAGE_BYTES)
          [lastPage, lastPageSize] = [lastPage + 1, 0];
        lastPageSize += key.length + value.length;
        number = lastPage;
      }
      placed.set(key, number);
      const page = changed.get(number) ?? new Map(pages.get(number));
      changed.set(number, page);
      if (value) page.set(key, value);
      else page.delete(key);
    }

    await save(changed);
    changed.forEach((page, number) =>
      page.size > 0 ? pages.set(number, page) : pages.delete(number),
    );
    placed.forEach((number, key) =>
      changed.get(number)!.has(key)
        ? pageOf.set(key, number)
        : pageOf.delete(key),
    );
  }

  return {
    get: (key) => pages.get(pageOf.get(key) ?? -1)?.get(key),
    keys: (prefix) =>
      [...pageOf.keys()].filter((key) => key.startsWith(prefix)),
    write: (writes) => inTurn(apply, writes),
  };
}
