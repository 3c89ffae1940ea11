import type { Db } from "../db/schema";

const MOST_BYTES = 8_000_000;
const MOST_KEYS = 500;

/**
 * Most readers ask for the same few pages. Any write, by any instance, empties
 * this, so it never serves a post that has been taken down.
 */
export function pageCache(db: Db) {
  const readRevision = db
    .selectFrom("server_state")
    .select("revision")
    .compile();
  const emptyAt = (revision: number) => ({
    revision,
    bytes: 0,
    pages: new Map<string, string | null>(),
  });
  let cache = emptyAt(-1);

  return async (key: string, render: () => Promise<string>) => {
    const { revision } = (await db.executeQuery(readRevision)).rows[0]!;
    const isFull = cache.bytes > MOST_BYTES || cache.pages.size > MOST_KEYS;
    if (isFull || revision !== cache.revision) cache = emptyAt(revision);
    // Held on to, so that a slow render cannot land in a later revision's cache.
    const current = cache;
    const held = current.pages.get(key);
    if (held) return held;
    const page = await render();
    // Kept from its second reading, so that a crawl of old pages costs nothing.
    const isPopular = held === null;
    current.pages.set(key, isPopular ? page : null);
    if (isPopular) current.bytes += page.length;
    return page;
  };
}
