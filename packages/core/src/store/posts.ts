import pLimit from "p-limit";
import { packRecord, unpackRecord } from "../records";
import { PostCap } from "./postCap";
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
  /** `added` holds the entries of the posts that the change stored. */
  onChange(added: PostEntry[]): void;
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
  private readonly cap: PostCap;

  constructor(
    private readonly vault: Vault,
    private readonly timeline: Timeline,
    private readonly options: PostsOptions,
  ) {
    this.index = new PostIndex(vault);
    this.index.byId.forEach((entry) => this.trackPhoto(entry));
    this.cap = new PostCap(this.index.byId, timeline, options.cap, (post) =>
      this.isOwn(post),
    );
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

  isOwn(post: { authorKey: string }): boolean {
    return post.authorKey === this.options.ownKey();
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
      const others = fresh.filter(({ post }) => !this.isOwn(post.body));
      const bringsExpired = others.some(isExpiredOnArrival);
      const victims =
        bringsExpired || others.length === 0
          ? []
          : this.cap.makeRoom(others.length, changes);
      const slots = this.index.nextSlots(fresh.length).values();
      const now = this.timeline.now();
      const bodies = [this.timeline.checkpoint()];
      for (const arrival of fresh) {
        const slot =
          this.index.byId.get(arrival.post.id)?.slot ?? slots.next().value!;
        changes.set(slot, entryFor(arrival, slot, now));
        bodies.push([bodyKey(slot), packRecord(arrival.post.record)]);
      }
      await this.commit(changes, bodies, victims);
      if (bringsExpired) await this.evictExcess();
      return fresh.map(({ post }) => this.index.byId.get(post.id)!);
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
      if (changes.size > 0) await this.commit(changes, [], []);
    });
  }

  /** Removes the local copy for good. Resolves to false when none is held. */
  delete(id: string): Promise<boolean> {
    return this.inTurn(async () => {
      const entry = this.held(id);
      if (!entry) return false;
      const changes = new Map([[entry.slot, tombstoneOf(entry, "deleted")]]);
      await this.commit(changes, [], [entry]);
      return true;
    });
  }

  /** Run after storing, so that what has just come can itself be evicted. */
  private async evictExcess(): Promise<void> {
    const changes: SlotChanges = new Map();
    this.cap.dropPlan();
    const victims = this.cap.makeRoom(0, changes);
    if (changes.size > 0) await this.commit(changes, [], victims);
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

  private trackPhoto(entry: PostEntry): void {
    if (!entry.photoHash) return;
    const naming = this.byPhoto.get(entry.photoHash) ?? new Set();
    this.byPhoto.set(entry.photoHash, naming.add(entry));
  }

  private async commit(
    changes: SlotChanges,
    bodies: Write[],
    removed: PostEntry[],
  ): Promise<void> {
    const { byId } = this.index;
    const changed = [...changes.values()].filter((entry) => entry !== null);
    const addedIds: string[] = [];
    let weight = 0;
    for (const entry of changed) {
      const before = byId.get(entry.id);
      if (entry.state === "held" && before?.state !== "held")
        addedIds.push(entry.id);
      weight +=
        this.cap.weightOf(entry) - (before ? this.cap.weightOf(before) : 0);
    }
    const photosOfRemoved = removed.map((entry) => entry.photoHash);

    await this.index.commit(changes, bodies, removed.map(bodyRemoval));

    this.cap.changedBy(weight);
    for (const { id, photoHash } of changed)
      if (photoHash) this.trackPhoto(byId.get(id)!);
    const unnamed = photosOfRemoved.flatMap((hash, i) => {
      const naming = hash && this.byPhoto.get(hash);
      if (!naming || !naming.delete(removed[i]!) || naming.size > 0) return [];
      this.byPhoto.delete(hash);
      return hash;
    });
    this.options.onChange(addedIds.map((id) => byId.get(id)!));
    if (unnamed.length > 0) await this.options.onPhotosUnnamed(unnamed);
  }
}

/** Someone paging back through Global has asked for the old posts it brings. */
function isExpiredOnArrival({ ageMs, origin }: IncomingPost): boolean {
  return ageMs > WINDOW_MS && origin !== "global";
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
