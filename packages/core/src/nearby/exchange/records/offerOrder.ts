import { roomIdOf } from "../../../records";
import { WINDOW_MS } from "../../../store";
import { mayTravel } from "../travelRules";
import { COST } from "../workMeter";
import type { PostEntry } from "../../../store";
import type { Item } from "../catalogue";
import type { Shared } from "../link";
import type { WorkMeter } from "../workMeter";

export interface OrderedOffers {
  safety: Item[];
  /** Posts, each after its room, and then the other rooms. */
  records: Item[];
  photos: Item[];
}

interface Ranked {
  item: Item;
  entry: Readonly<PostEntry>;
  ageMs: number;
}

/** One stable pass of a radix sort, which unlike `sort` can be sliced. */
async function distribute<T>(
  entries: T[],
  bucketOf: (entry: T) => number,
  meter: WorkMeter,
): Promise<T[]> {
  const buckets: (T[] | undefined)[] = [];
  await meter.each(entries, COST.visit, (entry) =>
    (buckets[bucketOf(entry)] ??= []).push(entry),
  );
  const sorted: T[] = [];
  await meter.each(buckets, COST.visit, (bucket) => {
    for (let i = 0; bucket && i < bucket.length; i++) sorted.push(bucket[i]!);
  });
  return sorted;
}

/** Newest first, but each author's first post before anyone's second. */
async function inRotation(posts: Ranked[], meter: WorkMeter) {
  for (let shift = 0; WINDOW_MS >>> shift > 0 && shift < 32; shift += 10)
    posts = await distribute(
      posts,
      ({ ageMs }) => (ageMs >>> shift) & 1023,
      meter,
    );
  const taken = new Map<string, number>();
  const turnOf = ({ entry }: Ranked) => {
    const turn = taken.get(entry.authorKey) ?? 0;
    taken.set(entry.authorKey, turn + 1);
    return turn;
  };
  return distribute(posts, turnOf, meter);
}

/** Those of the items that may travel, with what matters most first. */
export async function orderOffers(
  items: readonly Item[],
  { phone: { store }, meter }: Shared,
): Promise<OrderedOffers> {
  const now = store.timeline.now();
  const local: Ranked[] = [];
  const global: Ranked[] = [];
  const safety = new Map<string, Item>();
  const rooms = new Map<string | null, Item>();
  const photoPosts: Ranked[] = [];
  await meter.each(items, 3 * COST.visit, (item) => {
    if (!mayTravel(store, item)) return;
    if (item.kind === "safety") safety.set(item.id, item);
    if (item.kind === "room") rooms.set(roomIdOf(item.id), item);
    if (item.kind !== "post" && item.kind !== "photo") return;
    const entry =
      store.posts.held(item.id) ?? store.posts.namingPhoto(item.id)[0]!;
    const ranked = { item, entry, ageMs: Math.max(0, now - entry.bornAt) };
    if (item.kind === "photo") photoPosts.push(ranked);
    else (entry.fromGlobal ? global : local).push(ranked);
  });

  const records: Item[] = [];
  for (const posts of [local, global]) {
    const ordered = await inRotation(posts, meter);
    await meter.each(ordered, COST.visit, ({ item, entry }) => {
      const room = rooms.get(entry.roomId);
      if (room) records.push(room);
      rooms.delete(entry.roomId);
      records.push(item);
    });
  }
  const byPlace = ({ entry }: Ranked) => +entry.fromGlobal;
  const orderedPhotos = await distribute(
    await inRotation(photoPosts, meter),
    byPlace,
    meter,
  );
  return {
    safety: (safety.size > 0 ? store.safety.all() : [])
      .filter(({ id }) => safety.has(id))
      .sort((a, b) => (a.body.issuedAt < b.body.issuedAt ? 1 : -1))
      .map(({ id }) => safety.get(id)!),
    records: records.concat([...rooms.values()]),
    photos: orderedPhotos.map(({ item }) => item),
  };
}
