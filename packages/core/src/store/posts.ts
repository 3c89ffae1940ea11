import pLimit from "p-limit";
import { packRecord, unpackRecord } from "../records";
import { evictionOrder } from "./eviction";
import { tombstoneOf } from "./postEntry";
import { PostIndex } from "./postIndex";
import { WINDOW_MS } from "./timeline";
import type { Write } from "../ports";
import type { SignedRecord, Verified } from "../records";
import type { Origin, PostEntry, PostMarks } from "./postEntry";
import type { SlotChanges } from "./postIndex";
import type { Timeline } from "./timeline";
import type { Vault } from "./vault";

export interface IncomingPost {
  post: Verified<"post">;
  origin: Origin;
  hops: number;
  ageMs: number;
  fromGlobal: boolean;
  contact: number;
}

export interface PostsOptions {
  /** The most posts by other people to hold. */
  cap: number;
  ownKey(): string | undefined;
  onChange(): void;
  /** The last post that named each of these photos has gone. */
  onPhotosUnnamed(hashes: string[]): Promise<void>;
}

const bodyKey = (slot: number) => `post/${slot}`;
const bodyRemoval = ({ slot }: PostEntry): Write => [bodyKey(slot), null];

/** Posts and their tombstones. Changes are applied one at a time. */
export class Posts {
  private readonly index: PostIndex;
  private readonly byPhoto = new Map<string, Set<PostEntry>>();
  private readonly inTurn = pLimit(1);
  private heldCount = 0;
  /** Chosen ahead in bulk, so that storing at the cap needs no scan. */
  private nextVictims: PostEntry[] = [];
  private protectedCount = 0;

  constructor(
    private readonly vault: Vault,
    private readonly timeline: Timeline,
    private readonly options: PostsOptions,
  ) {
    this.index = new PostIndex(vault);
    this.index.byId.forEach((entry) => {
      if (entry.state === "held") this.track(entry);
    });
  }

  /** Tombstones too. Entries are live: they change as the store does. */
  entries(): ReadonlyMap<string, Readonly<PostEntry>> {
    return this.index.byId;
  }

  held(id: string): Readonly<PostEntry> | undefined {
    const entry = this.index.byId.get(id);
    return entry?.state === "held" ? entry : undefined;
  }

  /** Undefined when the post is not held, or its stored bytes are damaged. */
  record(id: string): SignedRecord | undefined {
    const entry = this.held(id);
    return entry && this.recordIn(entry.slot);
  }

  namingPhoto(hash: string): Readonly<PostEntry>[] {
    return [...(this.byPhoto.get(hash) ?? [])];
  }

  /** Every photo that a held post names, whether or not it has arrived. */
  namedPhotos(): IterableIterator<string> {
    return this.byPhoto.keys();
  }

  isOwn(entry: Readonly<PostEntry>): boolean {
    return entry.authorKey === this.options.ownKey();
  }

  ageOf(entry: { bornAt: number }): number {
    return Math.max(0, this.timeline.now() - entry.bornAt);
  }

  /** The bodies behind any index page that was damaged on disk. */
  salvage(): SignedRecord[] {
    return this.index.lostSlots
      .splice(0)
      .flatMap((slot) => this.recordIn(slot) ?? []);
  }

  /** Stores the posts that are new here, and resolves to their entries. */
  add(incoming: readonly IncomingPost[]): Promise<PostEntry[]> {
    return this.inTurn(async () => {
      const fresh = this.newAmong(incoming);
      if (fresh.length === 0) return [];
      const changes: SlotChanges = new Map();
      const victims = this.makeRoom(fresh.length, changes);
      const slots = this.index.nextSlots(fresh.length).values();
      const now = this.timeline.now();
      const bodies = [this.timeline.checkpoint()];
      for (const arrival of fresh) {
        const slot =
          this.index.byId.get(arrival.post.id)?.slot ?? slots.next().value!;
        changes.set(slot, entryFor(arrival, slot, now));
        bodies.push([bodyKey(slot), packRecord(arrival.post.record)]);
      }
      const unnamed = await this.commitRemoving(victims, changes, bodies);
      const added = fresh.map(({ post }) => this.index.byId.get(post.id)!);
      for (const entry of added) this.track(entry);
      await this.finish(unnamed);
      return added;
    });
  }

  /** Ids that are not held are passed over. */
  mark(
    ids: Iterable<string>,
    marks:
      Partial<PostMarks> | ((entry: Readonly<PostEntry>) => Partial<PostMarks>),
  ): Promise<void> {
    return this.inTurn(async () => {
      const changes: SlotChanges = new Map();
      for (const id of ids) {
        const entry = this.held(id);
        if (!entry) continue;
        changes.set(entry.slot, {
          ...entry,
          ...(typeof marks === "function" ? marks(entry) : marks),
        });
      }
      if (changes.size === 0) return;
      await this.index.commit(changes);
      this.options.onChange();
    });
  }

  /** Removes the local copy for good. Resolves to false when none is held. */
  delete(id: string): Promise<boolean> {
    return this.inTurn(async () => {
      const entry = this.held(id);
      if (!entry) return false;
      const changes = new Map([[entry.slot, tombstoneOf(entry, "deleted")]]);
      await this.finish(await this.commitRemoving([entry], changes));
      return true;
    });
  }

  private recordIn(slot: number): SignedRecord | undefined {
    const bytes = this.vault.get(bodyKey(slot));
    return bytes && unpackRecord(bytes);
  }

  private newAmong(incoming: readonly IncomingPost[]): IncomingPost[] {
    const fresh = new Map<string, IncomingPost>();
    for (const arrival of incoming) {
      const { id } = arrival.post;
      const state = this.index.byId.get(id)?.state;
      // Someone reading Global has asked for what they are shown.
      const returns = state === "evicted" && arrival.origin === "global";
      if ((!state || returns) && !fresh.has(id)) fresh.set(id, arrival);
    }
    return [...fresh.values()];
  }

  private track(entry: PostEntry): void {
    this.heldCount++;
    if (!entry.photoHash) return;
    const naming = this.byPhoto.get(entry.photoHash) ?? new Set();
    this.byPhoto.set(entry.photoHash, naming.add(entry));
  }

  /** Resolves to the photos that the removed posts named. */
  private async commitRemoving(
    removed: PostEntry[],
    changes: SlotChanges,
    before: Write[] = [],
  ): Promise<string[]> {
    const photos = removed.map((entry) => entry.photoHash);
    await this.index.commit(changes, before, removed.map(bodyRemoval));
    this.heldCount -= removed.length;
    photos.forEach(
      (hash, i) => hash && this.byPhoto.get(hash)?.delete(removed[i]!),
    );
    return photos.filter((hash) => hash !== null);
  }

  private async finish(photosOfRemoved: string[]): Promise<void> {
    const unnamed = photosOfRemoved.filter(
      (hash) => this.byPhoto.get(hash)?.size === 0 && this.byPhoto.delete(hash),
    );
    this.options.onChange();
    if (unnamed.length > 0) await this.options.onPhotosUnnamed(unnamed);
  }

  private isEvictable(entry: PostEntry): boolean {
    return entry.state === "held" && !entry.archived && !this.isOwn(entry);
  }

  private makeRoom(count: number, changes: SlotChanges): PostEntry[] {
    const victims: PostEntry[] = [];
    const excess = () =>
      this.heldCount -
      this.protectedCount +
      count -
      victims.length -
      this.options.cap;
    let planned = false;
    while (excess() > 0) {
      const entry = this.nextVictims.pop();
      if (!entry) {
        if (planned) break;
        this.planEvictions(count, changes);
        planned = true;
      } else if (
        this.isEvictable(entry) &&
        !changes.has(entry.slot) &&
        (planned || !entry.opened)
      ) {
        victims.push(entry);
        changes.set(entry.slot, tombstoneOf(entry, "evicted"));
      }
    }
    return victims;
  }

  /** Also forgets the tombstones of evicted posts that no longer need one. */
  private planEvictions(count: number, changes: SlotChanges): void {
    const { cap } = this.options;
    const windowStart = this.timeline.now() - WINDOW_MS;
    const isExpired = (entry: PostEntry) => entry.bornAt < windowStart;
    const candidates: PostEntry[] = [];
    const tombstones: PostEntry[] = [];
    this.protectedCount = 0;
    this.index.byId.forEach((entry) => {
      if (entry.state === "evicted") tombstones.push(entry);
      else if (!this.isEvictable(entry))
        this.protectedCount += +(entry.state === "held");
      else if (!changes.has(entry.slot)) candidates.push(entry);
    });

    const wanted =
      Math.max(0, candidates.length + count - cap) + Math.ceil(cap / 50);
    const order = evictionOrder(candidates, {
      isExpired,
      wasOpened: (entry) => entry.opened,
      weightOf: () => 1,
    });
    const victims: PostEntry[] = [];
    for (const entry of order) if (victims.push(entry) >= wanted) break;
    this.nextVictims = victims.reverse();

    tombstones.sort((a, b) => b.storedAt - a.storedAt);
    tombstones.forEach((entry, rank) => {
      if (rank >= cap || isExpired(entry)) changes.set(entry.slot, null);
    });
  }
}

function entryFor(
  { post, origin, hops, ageMs, fromGlobal, contact }: IncomingPost,
  slot: number,
  now: number,
): PostEntry {
  return {
    id: post.id,
    state: "held",
    origin,
    syncState: origin === "global" ? "uploaded" : "pending",
    fromGlobal,
    opened: false,
    archived: false,
    reported: false,
    bornAt: now - Math.round(ageMs),
    storedAt: now,
    contact,
    authorKey: post.body.authorKey,
    createdAt: Date.parse(post.body.createdAt),
    hops,
    passedTo: 0,
    roomId: post.body.roomId,
    photoHash: post.body.photoHash,
    slot,
  };
}
