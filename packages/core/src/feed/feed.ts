import { fingerprintOf, readBody } from "../records";
import { HOUR_MS } from "../store";
import { FeedOrder, shownAtOf } from "./feedOrder";
import type { ClockPort, CryptoPort } from "../ports";
import type { Gate, PostBody, SignedRecord, Standing } from "../records";
import type { Origin, PostEntry, Store, SyncState } from "../store";

export type FeedScope =
  /** Written here or received nearby. */
  { kind: "local" } | { kind: "room"; roomId: string } | { kind: "all" };

export interface FeedRow {
  id: string;
  shownAt: number;
}

/** A snapshot of a post, with all that a screen or `osf` says about it. */
export interface Post extends PostBody, FeedRow {
  record: SignedRecord;
  /** Null until the author's signed name arrives. */
  displayName: string | null;
  fingerprint: string;
  isOwn: boolean;
  hops: number;
  origin: Origin;
  fromGlobal: boolean;
  syncState: SyncState;
  passedTo: number;
  /** The signed date and the one that its age implies are over an hour apart. */
  dateDoubtful: boolean;
  standing: Standing;
  hidden: boolean;
  reported: boolean;
  photo: "none" | "missing" | "held";
}

function isInScope(entry: Readonly<PostEntry>, scope: FeedScope): boolean {
  if (scope.kind === "room") return entry.roomId === scope.roomId;
  return scope.kind === "all" || entry.origin !== "global";
}

/** What a reader sees and does. */
export class Feed {
  private readonly order: FeedOrder;

  constructor(
    private readonly ports: { clock: ClockPort; crypto: CryptoPort },
    private readonly store: Store,
    private readonly gate: Gate,
  ) {
    this.order = new FeedOrder(store);
  }

  /** The newest visible posts, from the index alone. */
  rows(scope: FeedScope, limit = Infinity): FeedRow[] {
    const placed = this.order.current();
    const rows: FeedRow[] = [];
    for (let i = 0; i < placed.length && rows.length < limit; i++) {
      const { entry, shownAt } = placed[i]!;
      if (
        entry.state === "held" &&
        isInScope(entry, scope) &&
        !this.store.isHidden(entry)
      ) {
        rows.push({ id: entry.id, shownAt });
      }
    }
    return rows;
  }

  /** Undefined when the post is not held or its stored bytes are damaged. */
  post(id: string): Post | undefined {
    const { names, photos, posts, safety, timeline } = this.store;
    const entry = posts.held(id);
    const record = posts.record(id);
    if (!entry || !record) return undefined;
    const { authorKey, photoHash } = entry;
    const dateOffset = timeline.dateOffset();
    const body = readBody<"post">(record);
    // Named one by one: a spread ahead of this many keys is several times slower.
    return {
      text: body.text,
      links: body.links,
      source: body.source,
      areaLabel: body.areaLabel,
      createdAt: body.createdAt,
      roomId: body.roomId,
      authorKey,
      photoHash,
      id,
      record,
      shownAt: shownAtOf(entry, dateOffset),
      displayName: names.get(authorKey)?.displayName ?? null,
      fingerprint: fingerprintOf(this.ports.crypto, authorKey),
      isOwn: posts.isOwn(entry),
      hops: entry.hops,
      origin: entry.origin,
      fromGlobal: entry.fromGlobal,
      syncState: entry.syncState,
      passedTo: entry.passedTo,
      dateDoubtful:
        Math.abs(entry.createdAt - entry.bornAt - dateOffset) > HOUR_MS,
      standing: safety.standingOf(entry),
      hidden: this.store.isHidden(entry),
      reported: entry.reported,
      photo: !photoHash ? "none" : photos.held(photoHash) ? "held" : "missing",
    };
  }

  /** Checks the stored bytes again, now, against the signature and the id. */
  async verify(post: Pick<Post, "id" | "record">): Promise<boolean> {
    const [result] = await this.gate.check([post.record]);
    return result!.ok && result!.id === post.id;
  }

  /** An opened post is evicted last, and its photo is fetched first. */
  async markOpened(id: string): Promise<void> {
    const { events, photos, posts } = this.store;
    const entry = posts.held(id);
    if (!entry) return;
    const { photoHash } = entry;
    if (photoHash && !photos.held(photoHash)) {
      await photos.wantAgain(photoHash);
      events.emit("photoWanted", photoHash);
    }
    if (!entry.opened) await posts.mark([id], { opened: true });
  }

  mute(authorKey: string): Promise<void> {
    const mutedAt = new Date(this.ports.clock.now()).toISOString();
    return this.store.mutes.set(authorKey, { authorKey, mutedAt });
  }

  unmute(authorKey: string): Promise<void> {
    return this.store.mutes.remove(authorKey);
  }
}
