import { Fifo } from "../fifo";
import type { Item } from "../catalogue";

/** In order of priority. */
const LANES = [
  "safety",
  /** Written on this phone just now. */
  "own",
  /** Asked for again, because another neighbour failed to send it. */
  "again",
  /** Fresh local news that has just come from elsewhere. */
  "news",
  /** Offered before the comparison has finished, in case it is lacking. */
  "guess",
  "backlog",
  /** Older posts that have just come from elsewhere. */
  "relayed",
] as const;
export type Lane = (typeof LANES)[number];

// What overflows is found at the next contact.
const LANE_CAPACITY = 32_768;
// Bounds one call's work when little of what is queued can still be offered.
const MOST_PASSED_OVER = 1_000;

export function rankOf(lane: Lane): number {
  return LANES.indexOf(lane);
}

/** Records waiting to be offered on one link. */
export class OfferQueue {
  private readonly lanes = LANES.map(() => new Fifo<Item>(LANE_CAPACITY));

  get length(): number {
    return this.lanes.reduce((sum, lane) => sum + lane.length, 0);
  }

  lane(lane: Lane): Fifo<Item> {
    return this.lanes[rankOf(lane)]!;
  }

  /** The lane that `take` would draw from. */
  first(): Lane | undefined {
    return LANES.find((_, rank) => this.lanes[rank]!.length > 0);
  }

  take(lane: Lane, most: number, isDue: (item: Item) => boolean): Item[] {
    const waiting = this.lane(lane);
    const items: Item[] = [];
    for (let i = 0; i < MOST_PASSED_OVER && items.length < most; i++) {
      const item = waiting.shift();
      if (!item) break;
      if (isDue(item)) items.push(item);
    }
    return items;
  }
}
