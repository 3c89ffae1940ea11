import mitt from "mitt";
import pLimit from "p-limit";
import { toBase64 } from "../bytes";
import { randomUuid, recordFromJson, recordToJson } from "../records";
import { AddressBook, isFull } from "./addressBook";
import { damagedCode } from "./connectionCode";
import { openLetter, openRequest, sealLetter, sealRequest } from "./envelopes";
import { readIntroduction, signIntroduction } from "./introductions";
import { agreementKeyOf, agreementSecretOf, sharedKeyOf } from "./keys";
import { admitSharedPost, packSharedPost } from "./sharedPosts";
import type { Phone } from "../phone";
import type { Connection, ConnectionState } from "./addressBook";
import type { Letter, Sealed } from "./envelopes";

/** In each direction. Past it, a request is dropped and offered again later. */
export const MAX_PENDING = 50;

export interface Notice {
  kind: "request" | "accepted" | "message";
  threadId: string;
}

/** Sealed afresh for each route it takes. */
export interface Outgoing {
  id: string;
  seal(binding: Uint8Array): Sealed;
}

/** What may be sent and what is taken in, whichever route carries it. */
export class Mailroom {
  readonly events = mitt<{ notice: Notice; resend: string }>();
  readonly book: AddressBook;
  /** Every change reads a connection and then writes it, so they take turns. */
  readonly inTurn = pLimit(1);
  private secret?: Uint8Array;

  constructor(readonly phone: Phone) {
    this.book = new AddressBook(phone.store.vault);
  }

  count(state: ConnectionState): number {
    return this.book.all().filter((other) => other.state === state).length;
  }

  /** A connection to someone new, not yet saved. */
  async meet(peerKey: string): Promise<Connection> {
    const { crypto } = this.phone.ports;
    const agreementKey = agreementKeyOf(peerKey);
    if (!agreementKey) throw damagedCode();
    const agreed = crypto.x25519(await this.agreementSecret(), agreementKey);
    return {
      threadId: randomUuid(crypto),
      peerKey,
      name: null,
      state: "pending_in",
      agreementKey: toBase64(agreementKey),
      sharedKey: toBase64(sharedKeyOf(agreed, [this.ownKey, peerKey])),
      updatedAt: "",
      introduction: null,
      length: 0,
      start: 0,
      bytes: 0,
      unread: 0,
      waiting: [],
    };
  }

  /** Moves a connection on, with the request or acceptance that says so. */
  async introduce(
    connection: Connection,
    type: "request" | "accept",
  ): Promise<void> {
    const record = await signIntroduction(this.phone, type, connection.peerKey);
    await this.move(
      connection,
      type === "request" ? "pending_out" : "accepted",
      { id: randomUuid(this.phone.ports.crypto), record: recordToJson(record) },
    );
  }

  move(
    connection: Connection,
    state: ConnectionState,
    introduction: Connection["introduction"] = null,
  ): Promise<void> {
    const updatedAt = new Date(this.phone.ports.clock.now()).toISOString();
    return this.book.save({ ...connection, state, introduction, updatedAt });
  }

  /** In the order that the other phone needs: an acceptance comes first. */
  outgoing(connection: Connection, mostMessages = Infinity): Outgoing[] {
    const { introduction, state, threadId, waiting } = connection;
    const { crypto } = this.phone.ports;
    const items: Outgoing[] = [];
    if (introduction) {
      const { id } = introduction;
      const record = recordFromJson(introduction.record);
      items.push({
        id,
        seal: (binding) =>
          state === "pending_out"
            ? sealRequest(crypto, connection, id, record, binding)
            : this.seal(connection, id, { kind: "accept", record }),
      });
    }
    if (state !== "accepted") return items;
    for (const position of waiting.slice(0, mostMessages)) {
      const message = this.book.message(threadId, position);
      if (!message) continue;
      const { id, text, sentAt, postId } = message;
      items.push({
        id,
        seal: () =>
          this.seal(connection, id, {
            kind: "message",
            text,
            sentAt,
            postId,
            post: postId ? packSharedPost(this.phone, postId) : null,
          }),
      });
    }
    return items;
  }

  /** Never answered here: only an acceptance shows whom a request reached. */
  takeRequest(sealed: Sealed, binding: Uint8Array): Promise<void> {
    return this.inTurn(async () => {
      const own = {
        publicKey: this.ownKey,
        agreementSecret: await this.agreementSecret(),
      };
      const record = openRequest(this.phone.ports.crypto, own, sealed, binding);
      const request =
        record && (await readIntroduction(this.phone, "request", record));
      if (request) await this.onRequest(request.authorKey, request.displayName);
    });
  }

  /** Resolves to the acknowledgement, once what it acknowledges is on disk. */
  takeLetter(peerKey: string, sealed: Sealed): Promise<Sealed | undefined> {
    return this.inTurn(async () => {
      const connection = this.book.peer(peerKey);
      if (!connection || !isAnswerable(connection)) return undefined;
      const { sharedKey } = connection;
      const letter = openLetter(
        this.phone.ports.crypto,
        { sharedKey, sender: peerKey, recipient: this.ownKey },
        sealed,
      );
      const taken = letter && (await this.read(connection, sealed.id, letter));
      return taken
        ? this.seal(connection, sealed.id, { kind: "ack" })
        : undefined;
    });
  }

  private get ownKey(): string {
    return this.phone.identity.required().publicKey;
  }

  private async agreementSecret(): Promise<Uint8Array> {
    this.secret ??= agreementSecretOf(await this.phone.identity.seed());
    return this.secret;
  }

  private seal(connection: Connection, id: string, letter: Letter): Sealed {
    const { sharedKey, peerKey: recipient } = connection;
    const parties = { sharedKey, sender: this.ownKey, recipient };
    return sealLetter(this.phone.ports.crypto, parties, id, letter);
  }

  private notify(kind: Notice["kind"], { threadId }: Connection): void {
    this.events.emit("notice", { kind, threadId });
  }

  private async onRequest(peerKey: string, name: string): Promise<void> {
    const known = this.book.peer(peerKey);
    if (!known) {
      if (this.count("pending_in") >= MAX_PENDING) return;
      const connection = { ...(await this.meet(peerKey)), name };
      await this.move(connection, "pending_in");
      this.notify("request", connection);
    } else if (isAnswerable(known)) {
      // Either the requests crossed, or they have lost the acceptance, as on a
      // restored phone.
      await this.introduce({ ...known, name }, "accept");
      this.events.emit("resend", peerKey);
      if (known.state === "pending_out") this.notify("accepted", known);
    }
  }

  /** Resolves to whether the letter is to be acknowledged. */
  private async read(
    connection: Connection,
    id: string,
    letter: Letter,
  ): Promise<boolean> {
    if (letter.kind === "accept") return this.onAccept(connection, letter);
    if (connection.state !== "accepted") return false;
    if (letter.kind === "ack") {
      await this.onAck(connection, id);
      return false;
    }
    if (this.book.hasReceived(connection, id)) return true;
    // Unacknowledged, it waits on the sender's phone until there is room.
    if (isFull(connection)) return false;
    const { text, sentAt, postId, post } = letter;
    if (postId && post) await admitSharedPost(this.phone, postId, post);
    await this.book.append(connection, {
      id,
      direction: "in",
      text,
      postId,
      sentAt,
    });
    this.notify("message", connection);
    return true;
  }

  private async onAccept(
    connection: Connection,
    { record }: Extract<Letter, { kind: "accept" }>,
  ): Promise<boolean> {
    const accept = await readIntroduction(this.phone, "accept", record);
    if (accept?.authorKey !== connection.peerKey) return false;
    if (connection.state === "pending_out") {
      await this.move({ ...connection, name: accept.displayName }, "accepted");
      this.notify("accepted", connection);
    }
    return true;
  }

  private async onAck(connection: Connection, id: string): Promise<void> {
    const { introduction, threadId, waiting } = connection;
    if (introduction?.id === id)
      return this.book.save({ ...connection, introduction: null });
    const delivered = waiting.find(
      (position) => this.book.message(threadId, position)?.id === id,
    );
    if (delivered === undefined) return;
    await this.book.save({
      ...connection,
      waiting: waiting.filter((position) => position !== delivered),
    });
  }
}

/** This phone's owner has chosen to be known to them. */
export function isAnswerable({ state }: Connection): boolean {
  return state === "accepted" || state === "pending_out";
}
