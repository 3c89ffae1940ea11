import { recordFromJson, recordToJson, roomIdOf } from "../records";
import { evictionOrder } from "./eviction";
import { Table } from "./table";
import { WINDOW_MS } from "./timeline";
import type { RecordJson, RoomBody, SignedRecord, Verified } from "../records";
import type { Receipt } from "./eviction";
import type { Timeline } from "./timeline";
import type { Vault } from "./vault";

export interface Room extends Receipt {
  /** The UUID that posts name. */
  id: string;
  recordId: string;
  body: RoomBody;
  json: RecordJson;
  /** The steady time at which its age was zero. */
  bornAt: number;
}

export interface IncomingRoom {
  room: Verified<"room">;
  ageMs: number;
  contact: number;
}

export class Rooms {
  private readonly table: Table<Room>;

  constructor(
    vault: Vault,
    private readonly timeline: Timeline,
    private readonly options: {
      cap: number;
      ownKey(): string | undefined;
      roomsWithPosts(): Set<string | null>;
      onChange(): void;
    },
  ) {
    this.table = new Table(vault, "room", options.onChange);
  }

  get(roomId: string): Room | undefined {
    return this.table.get(roomId);
  }

  all(): Room[] {
    return this.table.values();
  }

  record(roomId: string): SignedRecord | undefined {
    const room = this.get(roomId);
    return room && recordFromJson(room.json);
  }

  /** Resolves to the record ids of those that were new. */
  async add(incoming: readonly IncomingRoom[]): Promise<string[]> {
    const storedAt = this.timeline.now();
    const fresh = new Map<string, Room>();
    for (const { room, ageMs, contact } of incoming) {
      const id = roomIdOf(room.id);
      if (this.get(id)) continue;
      const json = recordToJson(room.record);
      fresh.set(id, {
        id,
        recordId: room.id,
        body: room.body,
        json,
        bornAt: storedAt - ageMs,
        storedAt,
        contact,
      });
    }
    if (fresh.size === 0) return [];
    const evicted = this.victims(
      this.table.keys().size + fresh.size - this.options.cap,
    );
    await this.table.change([
      ...fresh,
      ...evicted.map(({ id }) => [id, undefined] as const),
    ]);
    return [...fresh.values()].map((room) => room.recordId);
  }

  private victims(count: number): Room[] {
    if (count <= 0) return [];
    const inUse = this.options.roomsWithPosts();
    const windowStart = this.timeline.now() - WINDOW_MS;
    const others = this.all().filter(
      (room) => room.body.creatorKey !== this.options.ownKey(),
    );
    const order = evictionOrder(others, {
      isExpired: (room) => room.bornAt < windowStart,
      wasOpened: (room) => inUse.has(room.id),
      weightOf: () => 1,
    });
    const victims: Room[] = [];
    for (const room of order) if (victims.push(room) === count) break;
    return victims;
  }
}
