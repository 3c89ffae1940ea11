import type { Db } from "../db/schema";

const MOST_BYTES = 8_000_000;

/**
 * Most readers ask for the same few pages. Any write, by any instance, empties
 * this, so it never serves a post that has been taken down.
 */
export function pageCache(db: Db) {
  const readRevision = db
    .selectFrom("server_state")
    .select("revision")
    .compile();
  let cache = { revision: -1, bytes: 0, pages: new Map<string, Buffer>() };

  return async (key: string, render: () => Promise<Buffer>) => {
    const { revision } = (await db.executeQuery(readRevision)).rows[0]!;
    if (revision !== cache.revision || cache.bytes > MOST_BYTES)
      cache = { revision, bytes: 0, pages: new Map() };
    // Held on to, so that a slow render cannot land in a later revision's cache.
    const current = cache;
    let page = current.pages.get(key);
    if (!page) {
      page = await render();
      current.pages.set(key, page);
      // Small buffers share a slab, and keep all of it alive.
      current.bytes += page.buffer.byteLength;
    }
    return page;
  };
}
