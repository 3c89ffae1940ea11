import { evictionOrder } from "./eviction";
import { tombstoneOf } from "./postEntry";
import { HOUR_MS, WINDOW_MS } from "./timeline";
import type { PostEntry } from "./postEntry";
import type { SlotChanges } from "./postIndex";
import type { Timeline } from "./timeline";

// Victims are chosen this share of the cap ahead, so that few stores need a scan.
const PLAN_AHEAD = 0.02;
// Posts expire while a plan waits, and those must go first.
const PLAN_LIFE_MS = HOUR_MS;

/** Keeps other people's posts within their cap. */
export class PostCap {
  private nextVictims: PostEntry[] = [];
  private plannedAt = 0;
  /** Counted when first needed, and then kept in step. */
  private counted?: number;

  constructor(
    private readonly entries: ReadonlyMap<string, PostEntry>,
    private readonly timeline: Timeline,
    private readonly cap: number,
    private readonly isOwn: (post: { authorKey: string }) => boolean,
  ) {}

  /** 1 for a post that counts against the cap and may be evicted, else 0. */
  weightOf(entry: PostEntry): number {
    return +(entry.state === "held" && !entry.archived && !this.isOwn(entry));
  }

  /** Told of each change in the total weight, once it is on disk. */
  changedBy(weight: number): void {
    if (this.counted !== undefined) this.counted += weight;
  }

  /** For when posts have been stored that should go before those chosen. */
  dropPlan(): void {
    this.nextVictims = [];
  }

  /** Adds to `changes` the tombstones that make room, and returns the victims. */
  makeRoom(weight: number, changes: SlotChanges): PostEntry[] {
    if (this.entries.size + weight <= this.cap) return [];
    this.counted ??= [...this.entries.values()].reduce(
      (sum, entry) => sum + this.weightOf(entry),
      0,
    );
    const excess = this.counted + weight - this.cap;
    if (excess <= 0) return [];
    let victims = this.nextVictims.splice(0, excess);
    // The user may have opened, archived or deleted one since it was chosen.
    if (
      victims.length < excess ||
      this.timeline.now() - this.plannedAt > PLAN_LIFE_MS ||
      victims.some((entry) => entry.opened || !this.weightOf(entry))
    ) {
      this.plan(excess + Math.ceil(this.cap * PLAN_AHEAD), changes);
      victims = this.nextVictims.splice(0, excess);
    }
    for (const entry of victims)
      changes.set(entry.slot, tombstoneOf(entry, "evicted"));
    return victims;
  }

  /** Also forgets the tombstones of evicted posts that no longer need one. */
  private plan(count: number, changes: SlotChanges): void {
    this.plannedAt = this.timeline.now();
    const windowStart = this.plannedAt - WINDOW_MS;
    const isExpired = (entry: PostEntry) => entry.bornAt < windowStart;
    const candidates: PostEntry[] = [];
    const tombstones: PostEntry[] = [];
    this.entries.forEach((entry) => {
      if (entry.state === "evicted") tombstones.push(entry);
      else if (this.weightOf(entry)) candidates.push(entry);
    });

    this.nextVictims = [];
    const rules = {
      isExpired,
      wasOpened: (entry: PostEntry) => entry.opened,
      weightOf: () => 1,
    };
    for (const entry of evictionOrder(candidates, rules)) {
      if (this.nextVictims.push(entry) >= count) break;
    }

    tombstones.sort((a, b) => b.storedAt - a.storedAt);
    tombstones.forEach((entry, rank) => {
      if (rank >= this.cap || isExpired(entry)) changes.set(entry.slot, null);
    });
  }
}
