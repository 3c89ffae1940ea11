import { sleep } from "../ports";
import { WIRE_LIMITS } from "./wire";
import type { Phone } from "../phone";
import type { PostEntry } from "../store";
import type { Api, Outgoing } from "./api";
import type { Ledger } from "./ledger";

/** Names are read from disk, so the thread is let go after this many. */
const NAMES_PER_TURN = 200;
/** Ids of records that the phone has dropped are cleared in bulk. */
const STALE_IDS_ALLOWED = 1_000;

/** Sends the names, rooms and safety updates that the server lacks. */
export class RecordUploads {
  constructor(
    private readonly phone: Phone,
    private readonly api: Api,
    private readonly ledger: Ledger,
  ) {}

  /** The unsent names and rooms that go up in the same batch as these posts. */
  bearingOn(posts: readonly Readonly<PostEntry>[]): Outgoing[] {
    const authors = new Set(posts.map((post) => post.authorKey));
    const rooms = new Set(posts.flatMap((post) => post.roomId ?? []));
    return [
      ...[...authors].flatMap((key) => this.unsentName(key)),
      ...[...rooms].flatMap((id) => this.unsentRoom(id)),
    ];
  }

  /** Renames, names that came after their posts, and rooms with no posts. */
  async sendNamesAndRooms(): Promise<void> {
    const { ports, store } = this.phone;
    const inUse = new Set(store.safety.all().map(({ id }) => id));
    const unsent: Outgoing[] = [];
    for (const room of store.rooms.all()) {
      inUse.add(room.recordId);
      unsent.push(...this.unsentRoom(room.id));
    }
    let read = 0;
    for (const key of this.authorsOnServer()) {
      if (++read % NAMES_PER_TURN === 0) await sleep(ports.clock, 0);
      inUse.add(store.names.get(key)?.id ?? "");
      unsent.push(...this.unsentName(key));
    }
    if (this.ledger.size > inUse.size + STALE_IDS_ALLOWED)
      await this.ledger.keepOnly(inUse);
    while (unsent.length > 0) {
      const batch = unsent.splice(0, WIRE_LIMITS.recordsPerUpload);
      await this.api.upload([], batch);
      await this.ledger.add(batch.map(({ id }) => id));
    }
  }

  async sendSafetyUpdates(): Promise<void> {
    const { safety } = this.phone.store;
    const unsent = safety
      .all()
      .filter(({ id }) => !this.ledger.has(id))
      .map(({ id }) => ({ id, record: safety.record(id)! }));
    while (unsent.length > 0) {
      const results = await this.api.uploadSafetyUpdates(
        unsent.splice(0, WIRE_LIMITS.listPage),
      );
      await this.ledger.add(
        results.flatMap(({ id, status }) => (status === "rejected" ? [] : id!)),
      );
    }
  }

  /** Someone who only reads has no post there, so their name stays here. */
  private authorsOnServer(): Set<string> {
    const { store } = this.phone;
    const authors = new Set<string>();
    store.posts.entries().forEach((entry) => {
      if (entry.syncState === "uploaded" && store.isShareable(entry))
        authors.add(entry.authorKey);
    });
    return authors;
  }

  private unsentName(authorKey: string): Outgoing[] {
    const { names } = this.phone.store;
    const id = names.get(authorKey)?.id;
    return id && !this.ledger.has(id)
      ? [{ id, record: names.record(authorKey)! }]
      : [];
  }

  private unsentRoom(roomId: string): Outgoing[] {
    const { rooms } = this.phone.store;
    const id = rooms.get(roomId)?.recordId;
    return id && !this.ledger.has(id)
      ? [{ id, record: rooms.record(roomId)! }]
      : [];
  }
}
