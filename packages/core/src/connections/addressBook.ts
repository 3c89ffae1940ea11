import mitt from "mitt";
import { jsonWrite, Table } from "../store";
import type { RecordJson } from "../records";
import type { Vault } from "../store";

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
  /** How many messages the thread holds. */
  length: number;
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

  hasReceived({ threadId, length }: Connection, id: string): boolean {
    const position = this.vault.getJson<number>(`received/${threadId}/${id}`);
    // A crash can leave the note without its message.
    return (
      position !== undefined &&
      position < length &&
      this.message(threadId, position)?.id === id
    );
  }

  async append(connection: Connection, message: StoredMessage): Promise<void> {
    const { threadId, length, unread, waiting } = connection;
    const incoming = message.direction === "in";
    if (incoming) {
      const note = jsonWrite(`received/${threadId}/${message.id}`, length);
      await this.vault.write([note]);
    }
    await this.messages.set(`${threadId}/${length}`, message);
    await this.save({
      ...connection,
      length: length + 1,
      unread: incoming ? unread + 1 : unread,
      waiting: incoming ? waiting : [...waiting, length],
    });
  }
}
