import { EARLIEST_REAL_TIME } from "../store";
import type { PostEntry, Store } from "../store";

export interface Placed {
  entry: Readonly<PostEntry>;
  /** The date that orders it, in milliseconds since 1970. */
  shownAt: number;
}

// The date and the uptime are read apart and tick in different steps, so an age
// is never exact. Within this, the signed date stands and every run agrees.
const AGE_ERROR_MS = 1_000;

/**
 * The earlier of the author's claim and the date that the age implies, so that
 * a fast clock cannot pin a post on top, nor an unset one bury it.
 */
export function shownAtOf(
  entry: Readonly<PostEntry>,
  dateOffset: number,
): number {
  const implied = entry.bornAt + dateOffset;
  return entry.createdAt < EARLIEST_REAL_TIME ||
    implied < entry.createdAt - AGE_ERROR_MS
    ? implied
    : entry.createdAt;
}

function newestFirst(a: Placed, b: Placed): number {
  return b.shownAt - a.shownAt || (a.entry.id < b.entry.id ? -1 : 1);
}

// Sorting afresh after this many also sheds the posts evicted meanwhile.
const INSERTS_BETWEEN_SORTS = 2_000;

/** Held posts, newest first. Sorted when read, so storing pays nothing. */
export class FeedOrder {
  private placed: Placed[] = [];
  private members = new Set<Readonly<PostEntry>>();
  private arrived: Readonly<PostEntry>[] = [];
  private insertsLeft = 0;
  /** Undefined when the order must be sorted afresh. */
  private dateOffset?: number;

  constructor(private readonly store: Store) {
    store.events.on("postsIndexed", (entries) => {
      for (const entry of entries) {
        if (this.insertsLeft-- > 0) this.arrived.push(entry);
        else this.dateOffset = undefined;
      }
    });
  }

  /** May hold entries that have since become tombstones. */
  current(): readonly Placed[] {
    const dateOffset = this.store.timeline.dateOffset();
    for (const entry of this.arrived.splice(0)) {
      // An evicted post that came back still stands in its old place.
      if (this.members.has(entry)) this.dateOffset = undefined;
      if (dateOffset === this.dateOffset)
        this.insert({ entry, shownAt: shownAtOf(entry, dateOffset) });
    }
    if (dateOffset !== this.dateOffset) this.sort(dateOffset);
    return this.placed;
  }

  private sort(dateOffset: number): void {
    const placed: Placed[] = [];
    this.members = new Set();
    this.store.posts.entries().forEach((entry) => {
      if (entry.state !== "held") return;
      placed.push({ entry, shownAt: shownAtOf(entry, dateOffset) });
      this.members.add(entry);
    });
    this.placed = placed.sort(newestFirst);
    this.insertsLeft = INSERTS_BETWEEN_SORTS;
    this.dateOffset = dateOffset;
  }

  private insert(item: Placed): void {
    let low = 0;
    for (let high = this.placed.length; low < high;) {
      const middle = (low + high) >>> 1;
      if (newestFirst(this.placed[middle]!, item) < 0) low = middle + 1;
      else high = middle;
    }
    this.placed.splice(low, 0, item);
    this.members.add(item.entry);
  }
}
