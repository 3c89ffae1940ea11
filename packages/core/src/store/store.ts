import mitt from "mitt";
import { Names } from "./names";
import { Photos } from "./photos";
import { MAX_HOPS } from "./postEntry";
import { Posts } from "./posts";
import { Rooms } from "./rooms";
import { SafetyUpdates } from "./safetyUpdates";
import { Table } from "./table";
import { Timeline, WINDOW_MS } from "./timeline";
import type { ClockPort, CryptoPort } from "../ports";
import type { PostEntry } from "./postEntry";
import type { Vault } from "./vault";

/** How much of other people's content one phone holds. */
export const DEFAULT_CAPS = {
  posts: 20_000,
  photoBytes: 500_000_000,
  rooms: 2_000,
};
export type Caps = typeof DEFAULT_CAPS;

/** Something that has just been stored, and that neighbours may lack. */
export interface NewItem {
  kind: "post" | "name" | "room" | "safety" | "photo";
  /** A record's id, or a photo's hash. */
  id: string;
  /** Whose name it is, for a name. */
  authorKey?: string;
}

export type Topic =
  "posts" | "names" | "rooms" | "safety" | "photos" | "mutes" | "identity";

export type StoreEvents = {
  /** Comes before `changed`, so that whatever orders posts is never behind. */
  postsIndexed: readonly Readonly<PostEntry>[];
  changed: Topic;
  stored: { items: NewItem[]; contact: number };
  /** The user opened a post whose photo has not arrived. */
  photoWanted: string;
};

export interface Mute {
  authorKey: string;
  mutedAt: string;
}

export class Store {
  readonly events = mitt<StoreEvents>();
  readonly timeline: Timeline;
  readonly posts: Posts;
  readonly names: Names;
  readonly rooms: Rooms;
  readonly safety: SafetyUpdates;
  readonly photos: Photos;
  readonly mutes: Table<Mute>;

  constructor(
    readonly vault: Vault,
    { clock, crypto }: { clock: ClockPort; crypto: CryptoPort },
    caps: Caps,
    ownKey: () => string | undefined,
  ) {
    const announce = (topic: Topic) => () => this.events.emit("changed", topic);
    const entries = () => [...this.posts.entries().values()];
    this.timeline = new Timeline(vault, clock);
    this.posts = new Posts(vault, this.timeline, {
      cap: caps.posts,
      ownKey,
      onChange: (added) => {
        this.events.emit("postsIndexed", added);
        this.events.emit("changed", "posts");
      },
      onPhotosUnnamed: (hashes) => this.photos.removeUnnamed(hashes),
    });
    this.names = new Names(vault, {
      // Room to spare, so that a sweep frees many at once.
      cap: caps.posts * 1.25,
      neededKeys: () =>
        new Set([
          ownKey() ?? "",
          ...this.mutes.keys(),
          ...entries().map((entry) => entry.authorKey),
        ]),
      onChange: announce("names"),
    });
    this.rooms = new Rooms(vault, this.timeline, {
      cap: caps.rooms,
      ownKey,
      roomsWithPosts: () => new Set(entries().map((entry) => entry.roomId)),
      onChange: announce("rooms"),
    });
    this.safety = new SafetyUpdates(vault, announce("safety"));
    this.photos = new Photos(vault, crypto, this.timeline, this.posts, {
      capBytes: caps.photoBytes,
      onChange: announce("photos"),
      onStored: (id, contact) =>
        this.events.emit("stored", { items: [{ kind: "photo", id }], contact }),
    });
    this.mutes = new Table(vault, "mute", announce("mutes"));
  }

  /** Derived each time, so that unmuting cannot undo a takedown. */
  isHidden(entry: Readonly<PostEntry>): boolean {
    return (
      this.mutes.keys().has(entry.authorKey) ||
      this.safety.standingOf(entry) === "takenDown"
    );
  }

  /** May leave this phone at all, to a neighbour or the server. */
  isShareable(entry: Readonly<PostEntry>): boolean {
    return (
      entry.state === "held" &&
      !entry.reported &&
      this.safety.standingOf(entry) !== "takenDown"
    );
  }

  /** May be passed to a neighbour. Muted posts may. */
  isForwardable(entry: Readonly<PostEntry>): boolean {
    return (
      this.isShareable(entry) &&
      entry.hops < MAX_HOPS &&
      this.posts.ageOf(entry) <= WINDOW_MS
    );
  }
}
