import mitt from "mitt";
import { Failure } from "../failure";
import { fingerprintOf, randomUuid } from "../records";
import { isFull } from "./addressBook";
import { connectionCodeOf, readConnectionCode } from "./connectionCode";
import { MAX_MESSAGE_CHARACTERS, messageTextSchema } from "./envelopes";
import { Mailroom, MAX_PENDING } from "./mailroom";
import { NearbyRoute } from "./nearbyRoute";
import { RelayRoute } from "./relayRoute";
import type { EnvelopeCarrier } from "../nearby/stream";
import type { Phone } from "../phone";
import type { Relay } from "../sync";
import type { Connection, ConnectionState, StoredMessage } from "./addressBook";
import type { CodeFailure } from "./connectionCode";
import type { Notice } from "./mailroom";

export const MAX_UNDELIVERED = 200;

export type ConnectionFailure =
  | CodeFailure
  | "code_own"
  | "too_many_requests"
  | "not_accepted"
  | "message_invalid"
  | "thread_full"
  | "too_many_undelivered";

export type AddOutcome =
  "requested" | "already_requested" | "accepted" | "already_accepted";

export interface Peer {
  threadId: string;
  /** Null until they have answered, unless one of their posts is held. */
  displayName: string | null;
  fingerprint: string;
  state: ConnectionState;
  updatedAt: string;
  messages: number;
  /** Nothing is sent or taken until the thread is cleared. */
  full: boolean;
  unread: number;
  undelivered: number;
  /** How a message would leave now. Null: when the phones are next near. */
  route: "nearby" | "relay" | null;
}

export interface Message extends StoredMessage {
  delivered: boolean;
}

function refusal(code: ConnectionFailure, message: string) {
  return new Failure(code, message);
}

/** The people this phone writes to in private, and the threads with them. */
export class Connections {
  readonly events = mitt<{
    changed: undefined;
    notice: Notice;
    /** The user has just left something for a peer whom no open link reaches. */
    stranded: undefined;
  }>();
  private readonly mailroom: Mailroom;
  private readonly links = new Set<NearbyRoute>();
  private relay?: RelayRoute;

  constructor(private readonly phone: Phone) {
    this.mailroom = new Mailroom(phone);
    this.mailroom.book.events.on("changed", () => {
      for (const route of this.routes()) route.flush();
      this.announce();
    });
    this.mailroom.events.on("resend", (peerKey) => this.resendTo(peerKey));
    this.mailroom.events.on("notice", (notice) =>
      this.events.emit("notice", notice),
    );
  }

  readonly carrier: EnvelopeCarrier = {
    joined: (link) => {
      const route = new NearbyRoute(this.mailroom, link, this.announce);
      this.links.add(route);
      route.flush();
      return {
        // What cannot be saved is not acknowledged, so it comes again.
        received: (envelope) => route.receive(envelope).catch(() => {}),
        left: () => {
          this.links.delete(route);
          this.announce();
        },
      };
    },
  };

  /** Also sends through the server, until the returned function is called. */
  relayThrough(relay: Relay): () => void {
    const route = new RelayRoute(this.mailroom, relay, this.announce);
    this.relay = route;
    this.announce();
    return () => {
      route.stop();
      if (this.relay === route) this.relay = undefined;
    };
  }

  ownCode(): string {
    return connectionCodeOf(this.phone.identity.required().publicKey);
  }

  /** Newest first, without those that were rejected. */
  peers(): Peer[] {
    return this.mailroom.book
      .all()
      .filter(({ state }) => state !== "rejected")
      .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))
      .map((connection) => this.describe(connection));
  }

  peer(threadId: string): Peer | undefined {
    const connection = this.mailroom.book.thread(threadId);
    return connection && this.describe(connection);
  }

  /** The last `count` messages, oldest first. Only those are read from disk. */
  messages(threadId: string, count: number): Message[] {
    const { book } = this.mailroom;
    const connection = book.thread(threadId);
    if (!connection) return [];
    const { start, length, waiting } = connection;
    const messages: Message[] = [];
    for (let at = Math.max(start, length - count); at < length; at++) {
      const message = book.message(threadId, at);
      if (message)
        messages.push({ ...message, delivered: !waiting.includes(at) });
    }
    return messages;
  }

  add(typedCode: string): Promise<AddOutcome> {
    const { mailroom } = this;
    return mailroom.inTurn(async () => {
      const peerKey = readConnectionCode(typedCode);
      if (peerKey === this.phone.identity.publicKey)
        throw refusal("code_own", "This is your own code.");
      const known = mailroom.book.peer(peerKey);
      if (known?.state === "accepted") return "already_accepted";
      if (known?.state === "pending_out") return "already_requested";
      if (known?.state === "pending_in") {
        await this.introduce(known, "accept");
        return "accepted";
      }
      if (mailroom.count("pending_out") >= MAX_PENDING)
        throw refusal(
          "too_many_requests",
          `${MAX_PENDING} requests are unanswered. Cancel one first.`,
        );
      const connection = known ?? (await mailroom.meet(peerKey));
      await this.introduce(connection, "request");
      return "requested";
    });
  }

  accept(threadId: string): Promise<void> {
    return this.change(threadId, async (connection) => {
      if (connection.state === "pending_in")
        await this.introduce(connection, "accept");
    });
  }

  /**
   * Silent. Nothing more is taken from them until their code is added again.
   * For this phone's own request, it only withdraws the request.
   */
  reject(threadId: string): Promise<void> {
    return this.change(threadId, (connection) =>
      connection.state === "pending_out" && connection.length === 0
        ? this.mailroom.book.forget(connection)
        : this.mailroom.move(connection, "rejected"),
    );
  }

  /** Resolves once stored. With a post, the text may be empty. */
  send(threadId: string, typed: string, postId: string | null = null) {
    const { book, inTurn } = this.mailroom;
    const { clock, crypto } = this.phone.ports;
    return inTurn(async () => {
      const connection = book.thread(threadId);
      const text = typed.trim();
      if (connection?.state !== "accepted")
        throw refusal("not_accepted", "This connection is not accepted.");
      if (!(text || postId) || !messageTextSchema.safeParse(text).success)
        throw refusal(
          "message_invalid",
          `A message is 1 to ${MAX_MESSAGE_CHARACTERS} characters.`,
        );
      if (isFull(connection))
        throw refusal("thread_full", "This thread is full. Clear it first.");
      if (connection.waiting.length >= MAX_UNDELIVERED)
        throw refusal(
          "too_many_undelivered",
          `${MAX_UNDELIVERED} messages are still waiting to be delivered.`,
        );
      await book.append(connection, {
        id: randomUuid(crypto),
        direction: "out",
        text,
        postId,
        sentAt: Math.round(clock.now()),
      });
      this.seek(connection);
    });
  }

  /** Tries every open route again. A new link or connection does so anyway. */
  resend(threadId: string): void {
    const connection = this.mailroom.book.thread(threadId);
    if (!connection) return;
    this.resendTo(connection.peerKey);
    this.seek(connection);
  }

  /** Erases the thread on this phone, undelivered messages included. */
  clear(threadId: string): Promise<void> {
    return this.change(threadId, (connection) =>
      this.mailroom.book.clear(connection),
    );
  }

  markRead(threadId: string): Promise<void> {
    return this.change(threadId, async (connection) => {
      if (connection.unread > 0)
        await this.mailroom.book.save({ ...connection, unread: 0 });
    });
  }

  private readonly announce = () => this.events.emit("changed");

  private routes(): (NearbyRoute | RelayRoute)[] {
    return this.relay ? [...this.links, this.relay] : [...this.links];
  }

  private async introduce(connection: Connection, type: "request" | "accept") {
    await this.mailroom.introduce(connection, type);
    this.seek(connection);
  }

  private seek(connection: Connection): void {
    if (![...this.links].some((link) => link.reaches(connection)))
      this.events.emit("stranded");
  }

  private resendTo(peerKey: string): void {
    for (const route of this.routes()) route.resend(peerKey);
    this.announce();
  }

  private change(
    threadId: string,
    apply: (connection: Connection) => Promise<void>,
  ): Promise<void> {
    return this.mailroom.inTurn(async () => {
      const connection = this.mailroom.book.thread(threadId);
      if (connection) await apply(connection);
    });
  }

  private describe(connection: Connection): Peer {
    const { threadId, peerKey, name, state, updatedAt, unread } = connection;
    const route = this.routes().find((open) => open.reaches(connection));
    return {
      threadId,
      displayName: this.phone.store.names.get(peerKey)?.displayName ?? name,
      fingerprint: fingerprintOf(this.phone.ports.crypto, peerKey),
      state,
      updatedAt,
      messages: connection.length - connection.start,
      full: isFull(connection),
      unread,
      undelivered: connection.waiting.length,
      route: !route ? null : route === this.relay ? "relay" : "nearby",
    };
  }
}
