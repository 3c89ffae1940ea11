import type { FeedRow } from "@osf/core/feed";

/** The newest rows, up to a limit. */
export type ReadRows = (limit: number) => readonly FeedRow[];

export interface Placement {
  shown: readonly FeedRow[];
  /** Arrivals that would move what is being read. */
  waiting: readonly FeedRow[];
}

/**
 * Chooses the rows of a list. Given those that someone is reading, it keeps
 * them, adds only at their end, and holds back whatever belongs in between.
 */
export function placeRows(
  read: ReadRows,
  limit: number,
  reading: readonly FeedRow[] = [],
): Placement {
  const end = reading.at(-1);
  if (!end) return { shown: read(limit), waiting: [] };
  const known = new Set(reading.map((row) => row.id));
  for (let reach = limit; ; reach *= 2) {
    const rows = read(reach);
    const shown: FeedRow[] = [];
    const waiting: FeedRow[] = [];
    const endAt = rows.findIndex((row) => row.id === end.id);
    for (let i = 0; i < rows.length && shown.length < limit; i++) {
      const row = rows[i]!;
      const pastEnd = endAt < 0 ? row.shownAt < end.shownAt : i > endAt;
      (pastEnd || known.has(row.id) ? shown : waiting).push(row);
    }
    if (shown.length === limit || rows.length < reach)
      return shown.length > 0
        ? { shown, waiting }
        : { shown: waiting.slice(0, limit), waiting: [] };
  }
}
