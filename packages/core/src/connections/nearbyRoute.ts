import { toHex } from "../bytes";
import { packEnvelope, unpackEnvelope } from "./envelopes";
import { linkBinding, recognitionTag } from "./keys";
import { isAnswerable } from "./mailroom";
import { SentLog } from "./sentLog";
import type { Connection } from "./addressBook";
import type { Envelope } from "./envelopes";
import type { Mailroom } from "./mailroom";
import type { EnvelopeLink } from "../nearby/stream";

// What one neighbour can make this phone remember and compute.
const MAX_TAGS = 1_000;
const MAX_REQUESTS = 200;
/** Unacknowledged messages on one link, so that posts still get their turn. */
const WINDOW = 16;

/** Private mail on one link, whose other end is a stranger until recognised. */
export class NearbyRoute {
  private readonly sent = new SentLog();
  private readonly ownBinding: Uint8Array;
  private readonly theirBinding: Uint8Array;
  private readonly heardTags = new Set<string>();
  private readonly expectedTags = new Map<string, string>();
  private readonly tagged = new Set<string>();
  private requests = 0;

  constructor(
    private readonly mailroom: Mailroom,
    private readonly link: EnvelopeLink,
    private readonly onChange: () => void,
  ) {
    const { handshakeHash, role } = link;
    const theirRole = role === "initiator" ? "responder" : "initiator";
    this.ownBinding = linkBinding(handshakeHash, role);
    this.theirBinding = linkBinding(handshakeHash, theirRole);
  }

  /** Sends whatever is waiting and has not yet gone over this link. */
  flush(): void {
    for (const connection of this.answerable()) {
      const { peerKey, state } = connection;
      const here = this.reaches(connection);
      const waiting = this.mailroom.outgoing(connection, WINDOW);
      const isRequest = state === "pending_out";
      if (here || (!isRequest && waiting.length > 0)) this.sendTag(connection);
      if (!here && !isRequest) continue;
      for (const item of this.sent.claim(peerKey, waiting))
        this.send(item.seal(this.ownBinding));
    }
  }

  resend(peerKey: string): void {
    this.sent.forget(peerKey);
    this.flush();
  }

  reaches({ peerKey, sharedKey }: Connection): boolean {
    if (this.heardTags.size === 0) return false;
    const { crypto } = this.mailroom.phone.ports;
    const tag =
      this.expectedTags.get(peerKey) ??
      toHex(recognitionTag(crypto, sharedKey, this.theirBinding));
    this.expectedTags.set(peerKey, tag);
    return this.heardTags.has(tag);
  }

  async receive(bytes: Uint8Array): Promise<void> {
    const envelope = unpackEnvelope(bytes);
    if (envelope?.kind === "tag") {
      if (this.heardTags.size >= MAX_TAGS) return;
      this.heardTags.add(toHex(envelope.tag));
      if (!this.recognised()) return;
      this.flush();
      this.onChange();
    } else if (envelope?.kind === "request") {
      if (++this.requests > MAX_REQUESTS) return;
      await this.mailroom.takeRequest(envelope, this.theirBinding);
    } else if (envelope) {
      const sender = this.recognised();
      const ack =
        sender && (await this.mailroom.takeLetter(sender.peerKey, envelope));
      if (ack) this.send(ack);
    }
  }

  private answerable(): Connection[] {
    return this.mailroom.book.all().filter(isAnswerable);
  }

  private recognised(): Connection | undefined {
    return this.answerable().find((connection) => this.reaches(connection));
  }

  private sendTag({ peerKey, sharedKey }: Connection): void {
    if (this.tagged.has(peerKey)) return;
    this.tagged.add(peerKey);
    const { crypto } = this.mailroom.phone.ports;
    const tag = recognitionTag(crypto, sharedKey, this.ownBinding);
    this.send({ kind: "tag", tag });
  }

  private send(envelope: Envelope): void {
    this.link.send(packEnvelope(envelope));
  }
}
