import type { Receipt } from "./eviction";

export const MAX_HOPS = 10;

export type Origin = "local" | "nearby" | "global";
export type SyncState = "pending" | "uploaded" | "failed";

/** What this phone learns about a post after storing it. */
export interface PostMarks {
  syncState: SyncState;
  /** How many times a neighbour has confirmed storing it. */
  passedTo: number;
  opened: boolean;
  archived: boolean;
  reported: boolean;
}

/** A post's line in the index: enough to order, filter and offer it. */
export interface PostEntry extends PostMarks, Receipt {
  id: string;
  /** A deleted or evicted post keeps only its id and age, as a tombstone. */
  state: "held" | "deleted" | "evicted";
  authorKey: string;
  /** The author's claim, in milliseconds since 1970. */
  createdAt: number;
  /** The steady time at which its age was zero. */
  bornAt: number;
  hops: number;
  origin: Origin;
  /** Some phone on its way here fetched it from the server. */
  fromGlobal: boolean;
  roomId: string | null;
  photoHash: string | null;
  slot: number;
}

// Positions in these lists are part of the stored format: add at the end.
const STATES = ["held", "deleted", "evicted"] as const;
const ORIGINS = ["local", "nearby", "global"] as const;
const SYNC_STATES = ["pending", "uploaded", "failed"] as const;

export type StoredEntry = [
  id: string,
  flags: number,
  bornAt: number,
  storedAt: number,
  contact: number,
  authorKey: string,
  createdAt: number,
  hops: number,
  passedTo: number,
  roomId: string | null,
  photoHash: string | null,
];

export function packEntry(entry: PostEntry): StoredEntry {
  const flags =
    STATES.indexOf(entry.state) |
    (ORIGINS.indexOf(entry.origin) << 2) |
    (SYNC_STATES.indexOf(entry.syncState) << 4) |
    (+entry.fromGlobal << 6) |
    (+entry.opened << 7) |
    (+entry.archived << 8) |
    (+entry.reported << 9);
  return [
    entry.id,
    flags,
    entry.bornAt,
    entry.storedAt,
    entry.contact,
    entry.authorKey,
    entry.createdAt,
    entry.hops,
    entry.passedTo,
    entry.roomId,
    entry.photoHash,
  ];
}

// Indexed, since Hermes destructures arrays through a slow iterator.
export function unpackEntry(stored: StoredEntry, slot: number): PostEntry {
  const flags = stored[1];
  return {
    id: stored[0],
    state: STATES[flags & 3]!,
    origin: ORIGINS[(flags >> 2) & 3]!,
    syncState: SYNC_STATES[(flags >> 4) & 3]!,
    fromGlobal: (flags & 64) !== 0,
    opened: (flags & 128) !== 0,
    archived: (flags & 256) !== 0,
    reported: (flags & 512) !== 0,
    bornAt: stored[2],
    storedAt: stored[3],
    contact: stored[4],
    authorKey: stored[5],
    createdAt: stored[6],
    hops: stored[7],
    passedTo: stored[8],
    roomId: stored[9],
    photoHash: stored[10],
    slot,
  };
}

export function tombstoneOf(
  entry: PostEntry,
  state: "deleted" | "evicted",
): PostEntry {
  const { id, bornAt, storedAt, slot } = entry;
  return unpackEntry(
    [id, STATES.indexOf(state), bornAt, storedAt, 0, "", 0, 0, 0, null, null],
    slot,
  );
}
