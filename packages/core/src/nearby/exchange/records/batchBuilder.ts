import { roomIdOf } from "../../../records";
import { WINDOW_MS } from "../../../store";
import { mayTravel } from "../travelRules";
import { MAX_INFLATED_BYTES } from "../wire/batch";
import type { SignedRecord } from "../../../records";
import type { Store } from "../../../store";
import type { Item } from "../catalogue";
import type { Carried } from "../wire/batch";

// Deflates well, yet holds a Bluetooth link only briefly.
const BATCH_BYTES = 20_000;
const MAX_REMEMBERED = 32_768;

function sizeOf(group: readonly Carried[]): number {
  return group.reduce((sum, { record }) => sum + record.signed.length + 1, 0);
}

/** Reads records for one link, each post after the name and room it needs. */
export class BatchBuilder {
  private readonly companionsSent = new Set<string>();

  constructor(private readonly store: Store) {}

  /** Takes from the front of `items`. One that cannot be sent is passed over. */
  take(items: Item[]): Carried[] {
    const batch: Carried[] = [];
    let bytes = 0;
    while (items[0] && bytes < BATCH_BYTES) {
      const carried = this.read(items[0]);
      const companions = carried ? this.companionsOf(items[0]) : [];
      const group = [
        ...companions.map(([, each]) => each),
        carried ?? [],
      ].flat();
      if (bytes > 0 && bytes + sizeOf(group) > MAX_INFLATED_BYTES) break;
      for (const [id] of companions) this.remember(id);
      batch.push(...group);
      bytes += sizeOf(group);
      items.shift();
    }
    return batch;
  }

  private remember(id: string): void {
    if (this.companionsSent.size >= MAX_REMEMBERED) this.companionsSent.clear();
    this.companionsSent.add(id);
  }

  private read(item: Item): Carried | undefined {
    const { names, posts, safety } = this.store;
    if (!mayTravel(this.store, item)) return undefined;
    if (item.kind === "room") return this.room(roomIdOf(item.id));
    if (item.kind === "safety") return plain(safety.record(item.id));
    if (item.kind === "name") return plain(names.record(item.authorKey!));
    const entry = posts.held(item.id)!;
    const record = posts.record(item.id);
    const post = { hops: entry.hops, fromGlobal: entry.fromGlobal };
    return record && { record, ageSeconds: this.secondsOf(entry), post };
  }

  private companionsOf(item: Item): [id: string, Carried][] {
    const { names, posts, rooms } = this.store;
    const entry = posts.held(item.id);
    if (!entry) return [];
    const companions: [string, Carried][] = [];
    const name = names.get(entry.authorKey);
    if (name && !this.companionsSent.has(name.id))
      companions.push([name.id, { record: names.record(entry.authorKey)! }]);
    const room = entry.roomId ? rooms.get(entry.roomId) : undefined;
    // A younger room is in the compared set, and is offered for itself.
    if (
      room &&
      posts.ageOf(room) > WINDOW_MS &&
      !this.companionsSent.has(room.id)
    )
      companions.push([room.id, this.room(room.id)]);
    return companions;
  }

  private room(roomId: string): Carried {
    const { rooms } = this.store;
    const ageSeconds = this.secondsOf(rooms.get(roomId)!);
    return { record: rooms.record(roomId)!, ageSeconds };
  }

  // Rounded down, so that an honest date is never later than its age implies.
  private secondsOf(entry: { bornAt: number }): number {
    return Math.min(2 ** 32, Math.floor(this.store.posts.ageOf(entry) / 1000));
  }
}

function plain(record: SignedRecord | undefined): Carried | undefined {
  return record && { record };
}
