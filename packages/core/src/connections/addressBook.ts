import mitt from "mitt";
import { toUtf8 } from "../bytes";
import { jsonWrite, Table } from "../store";
import type { RecordJson } from "../records";
import type { Vault } from "../store";

/** MMKV holds its whole file in memory, and a connection can write at will. */
export const MAX_THREAD_BYTES = 10_000_000;
/** Roughly what a message's keys and seals take, besides the message. */
const OVERHEAD_BYTES = 250;

export type ConnectionState =
  "pending_out" | "pending_in" | "accepted" | "rejected";

export interface Connection {
  /** Random, so that no stored name shows who this phone talks to. */
  threadId: string;
  peerKey: string;
  /** As they signed it in their request or acceptance. */
  name: string | null;
  state: ConnectionState;
  agreementKey: string;
  sharedKey: string;
  updatedAt: string;
  /** This phone's request or acceptance, until it has been answered. */
  introduction: { id: string; record: RecordJson } | null;
  /** The position of the next message. */
  length: number;
  /** The position of the first message. Clearing the thread moves it. */
  start: number;
  /** The room that the messages take. */
  bytes: number;
  unread: number;
  /** The positions of sent messages that are not yet acknowledged. */
  waiting: number[];
}

export interface StoredMessage {
  id: string;
  direction: "in" | "out";
  text: string;
  postId: string | null;
  /** The sender's clock, in milliseconds since 1970. */
  sentAt: number;
}

export function isFull({ bytes }: Connection): boolean {
  return bytes >= MAX_THREAD_BYTES;
}

/**
 * Connections and their threads. A message is read only when it is shown, and
 * counts as stored once its connection's `length` covers it.
 */
export class AddressBook {
  readonly events = mitt<{ changed: undefined }>();
  private readonly table: Table<Connection>;
  private readonly messages: Table<StoredMessage>;
  private readonly threadIds: Map<string, string>;

  constructor(private readonly vault: Vault) {
    this.table = new Table(vault, "connection", () =>
      this.events.emit("changed"),
    );
    this.messages = new Table(vault, "message");
    this.threadIds = new Map(
      this.all().map(({ peerKey, threadId }) => [peerKey, threadId]),
    );
  }

  all(): Connection[] {
    return this.table.values();
  }

  thread(threadId: string): Connection | undefined {
    return this.table.get(threadId);
  }

  peer(peerKey: string): Connection | undefined {
    const threadId = this.threadIds.get(peerKey);
    return threadId ? this.thread(threadId) : undefined;
  }

  save(connection: Connection): Promise<void> {
    this.threadIds.set(connection.peerKey, connection.threadId);
    return this.table.set(connection.threadId, connection);
  }

  forget({ threadId }: Connection): Promise<void> {
    return this.table.remove(threadId);
  }

  message(threadId: string, position: number): StoredMessage | undefined {
    return this.messages.get(`${threadId}/${position}`);
  }

  hasReceived({ threadId, start, length }: Connection, id: string): boolean {
    const position = this.vault.getJson<number>(`received/${threadId}/${id}`);
    // A crash can leave the note without its message.
    return (
      position !== undefined &&
      position < length &&
      (position < start || this.message(threadId, position)?.id === id)
    );
  }

  async append(connection: Connection, message: StoredMessage): Promise<void> {
    const { threadId, length, bytes, unread, waiting } = connection;
    const incoming = message.direction === "in";
    if (incoming) {
      const note = jsonWrite(`received/${threadId}/${message.id}`, length);
      await this.vault.write([note]);
    }
    await this.messages.set(`${threadId}/${length}`, message);
    await this.save({
      ...connection,
      length: length + 1,
      bytes: bytes + toUtf8(JSON.stringify(message)).length + OVERHEAD_BYTES,
      unread: incoming ? unread + 1 : unread,
      waiting: incoming ? waiting : [...waiting, length],
    });
  }

  /** The notes of what was received stay, so that a replay brings nothing back. */
  async clear(connection: Connection): Promise<void> {
    const { threadId, start, length } = connection;
    // The messages go first, so that a crash leaves something to clear again.
    await this.messages.change(
      Array.from({ length: length - start }, (_, i) => [
        `${threadId}/${start + i}`,
        undefined,
      ]),
    );
    await this.save({
      ...connection,
      start: length,
      bytes: 0,
      unread: 0,
      waiting: [],
    });
  }
}
