import { packEntry, unpackEntry } from "./postEntry";
import { jsonWrite } from "./vault";
import type { Write } from "../ports";
import type { PostEntry, StoredEntry } from "./postEntry";
import type { Vault } from "./vault";

// Small enough to rewrite for one post, large enough to open in few reads.
const PAGE_SLOTS = 64;
const PAGE_PREFIX = "index/";

/** What a slot is to hold from now on; null frees it. */
export type SlotChanges = Map<number, PostEntry | null>;

/** Every entry, in memory, and on disk in pages of numbered slots. */
export class PostIndex {
  readonly byId = new Map<string, PostEntry>();
  /** Slots whose page could not be read. Their posts may still be whole. */
  readonly lostSlots: number[] = [];
  private readonly slots: (PostEntry | undefined)[] = [];
  private readonly freeSlots: number[] = [];
  /** A failed write may have left these naming posts in slots that are free. */
  private readonly doubtfulPages = new Set<number>();

  constructor(private readonly vault: Vault) {
    const pages = vault
      .keys(PAGE_PREFIX)
      .map((key) => Number(key.slice(PAGE_PREFIX.length)));
    const pageCount = Math.max(-1, ...pages) + 1;
    for (let page = 0; page < pageCount; page++) this.load(page);
    this.freeSlots.reverse();
  }

  /** The slots that the next posts take. Nothing is reserved until `commit`. */
  nextSlots(count: number): number[] {
    const { freeSlots, slots } = this;
    return Array.from({ length: count }, (_, i) =>
      i < freeSlots.length
        ? freeSlots[freeSlots.length - 1 - i]!
        : slots.length + i - freeSlots.length,
    );
  }

  /**
   * Writes the changed pages between `before` and `after`, so that a page never
   * names a body that is not there. An entry keeps its identity when it changes.
   */
  async commit(
    changes: SlotChanges,
    before: Write[],
    after: Write[],
  ): Promise<void> {
    const pages = new Set(
      [...changes.keys()].map((slot) => Math.floor(slot / PAGE_SLOTS)),
    );
    const pageWrites = [...pages].map((page) => this.pageWrite(page, changes));
    const repairs = [...this.doubtfulPages].map((page) =>
      this.pageWrite(page, new Map()),
    );
    for (const page of pages) this.doubtfulPages.add(page);
    await this.vault.write([...repairs, ...before, ...pageWrites, ...after]);
    this.doubtfulPages.clear();

    const freed: number[] = [];
    for (const [slot, next] of changes) {
      const entry = this.slots[slot];
      if (!next) {
        this.byId.delete(entry!.id);
        this.slots[slot] = undefined;
        freed.push(slot);
      } else if (entry) {
        Object.assign(entry, next);
      } else {
        if (this.freeSlots.at(-1) === slot) this.freeSlots.pop();
        this.slots[slot] = next;
        this.byId.set(next.id, next);
      }
    }
    for (const slot of freed) this.freeSlots.push(slot);
  }

  private load(page: number): void {
    const stored = this.vault.getJson<(StoredEntry | null)[]>(
      PAGE_PREFIX + page,
    );
    for (let i = 0; i < PAGE_SLOTS; i++) {
      const slot = page * PAGE_SLOTS + i;
      const line = stored?.[i];
      const entry = line ? unpackEntry(line, slot) : undefined;
      this.slots.push(entry);
      if (entry) this.byId.set(entry.id, entry);
      else this.freeSlots.push(slot);
      if (!stored) this.lostSlots.push(slot);
    }
  }

  private pageWrite(page: number, changes: SlotChanges): Write {
    const lines: (StoredEntry | null)[] = [];
    for (let slot = page * PAGE_SLOTS; lines.length < PAGE_SLOTS; slot++) {
      const entry = changes.has(slot) ? changes.get(slot) : this.slots[slot];
      lines.push(entry ? packEntry(entry) : null);
    }
    return jsonWrite(PAGE_PREFIX + page, lines);
  }
}
