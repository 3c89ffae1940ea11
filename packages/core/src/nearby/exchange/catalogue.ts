import { fromHex, toHex } from "../../bytes";
import { roomIdOf } from "../../records";
import { WINDOW_MS } from "../../store";
import { MAX_SET_SIZE } from "./compare/comparison";
import { ITEM_KEY_BYTES } from "./wire/messages";
import { COST } from "./workMeter";
import type { Phone } from "../../phone";
import type { NewItem } from "../../store";
import type { KeyWords } from "./compare/shortIds";
import type { WorkMeter } from "./workMeter";

/** Something that can be offered to a neighbour. */
export interface Item extends NewItem, KeyWords {
  key: string;
}

/** A record's key is the start of its id. */
export function keyOf(id: string): string {
  return id.slice(0, 2 * ITEM_KEY_BYTES);
}

function wordAt(key: string, index: number): number {
  const big = parseInt(key.slice(8 * index, 8 * index + 8), 16);
  return (
    (big << 24) | ((big & 0xff00) << 8) | ((big >>> 8) & 0xff00) | (big >>> 24)
  );
}

const GROWTH_BETWEEN_PRUNINGS = 5_000;

/**
 * The store's items by key, shared by every link, so that ids are parsed once
 * and not at each contact. What may be done with one is always asked afresh.
 */
export class Catalogue {
  private readonly items = new Map<string, Item>();
  /** The same items, to be walked in slices without a copy. */
  private list: Item[] = [];
  private sizeAfterPruning = Infinity;
  private loading?: Promise<void>;

  constructor(
    private readonly phone: Phone,
    private readonly meter: WorkMeter,
  ) {}

  get isInUse(): boolean {
    return this.loading !== undefined;
  }

  /** Reads the store the first time. `add` keeps up with it from then on. */
  load(): Promise<void> {
    return (this.loading ??= this.readStore());
  }

  add({ kind, id, authorKey }: NewItem): Item {
    // An author can name any hash, so a photo's is hashed again: nobody can
    // then take another item's key.
    const key = keyOf(
      kind === "photo"
        ? toHex(this.phone.ports.crypto.sha256(fromHex(id)))
        : id,
    );
    let item = this.items.get(key);
    if (!item) {
      const word0 = wordAt(key, 0);
      const word1 = wordAt(key, 1);
      const word2 = wordAt(key, 2);
      item = { kind, id, authorKey, key, word0, word1, word2 };
      this.items.set(key, item);
      this.list.push(item);
    }
    return item;
  }

  /** Held, or lately dropped, whatever its age: never worth fetching. */
  record(key: string): Item | undefined {
    const item = this.items.get(key);
    return item?.kind === "photo" ? undefined : item;
  }

  /** Named by a post, whether or not it has arrived. */
  photo(key: string): Item | undefined {
    const item = this.items.get(key);
    return item?.kind === "photo" ? item : undefined;
  }

  /** The set that is compared with a neighbour's. */
  async currentSet(): Promise<Item[]> {
    await this.load();
    const windowStart = this.phone.store.timeline.now() - WINDOW_MS;
    const set: Item[] = [];
    await this.meter.each(this.list, COST.visit, (item) => {
      if (set.length < MAX_SET_SIZE && this.isListed(item, windowStart))
        set.push(item);
    });
    return set;
  }

  /** Forgets what the store has forgotten, once enough may have piled up. */
  async prune(): Promise<void> {
    const { items } = this;
    if (items.size < this.sizeAfterPruning + GROWTH_BETWEEN_PRUNINGS) return;
    this.sizeAfterPruning = Infinity;
    const count = this.list.length;
    const kept: Item[] = [];
    await this.meter.each(this.list, COST.visit, (item) => {
      if (this.isListed(item, -Infinity) || this.isNamedPhoto(item))
        kept.push(item);
      else items.delete(item.key);
    });
    this.list = kept.concat(this.list.slice(count));
    this.sizeAfterPruning = items.size;
  }

  private async readStore(): Promise<void> {
    const { posts, rooms, safety } = this.phone.store;
    const addAll = (kind: Item["kind"], ids: string[]) =>
      this.meter.each(
        ids,
        kind === "photo" ? COST.cataloguePhoto : COST.catalogue,
        (id) => this.add({ kind, id }),
      );
    const updateIds = safety.all().map(({ id }) => id);
    const roomIds = rooms.all().map(({ recordId }) => recordId);
    await addAll("safety", updateIds);
    await addAll("room", roomIds);
    await addAll("post", [...posts.entries().keys()]);
    await addAll("photo", [...posts.namedPhotos()]);
    this.sizeAfterPruning = this.items.size;
  }

  private isNamedPhoto({ kind, id }: Item): boolean {
    return (
      kind === "photo" && this.phone.store.posts.namingPhoto(id).length > 0
    );
  }

  private isListed({ kind, id }: Item, windowStart: number): boolean {
    const { photos, posts, rooms } = this.phone.store;
    if (kind === "post" || kind === "room") {
      const entry =
        kind === "post" ? posts.entries().get(id) : rooms.get(roomIdOf(id));
      return entry !== undefined && entry.bornAt >= windowStart;
    }
    if (kind !== "photo") return kind === "safety";
    // An evicted photo is listed too, so that it is not found at each contact.
    return (
      posts.namingPhoto(id).some((post) => post.bornAt >= windowStart) &&
      !photos.isWanted(id)
    );
  }
}
