import { toUtf8 } from "../bytes";
import { Backoff } from "../sync";
import { readSealed } from "./envelopes";
import { SentLog } from "./sentLog";
import type { Cancel } from "../ports";
import type { Relay, RelayEnvelope } from "../sync";
import type { Sealed } from "./envelopes";
import type { Mailroom } from "./mailroom";

const BINDING = toUtf8("relay");
/**
 * Nothing says when a peer links a profile, so a refusal is tried again. Only
 * for about 20 minutes on one connection, so that an idle phone stays silent.
 */
const RETRY = { firstMs: 5_000, longestMs: 300_000 };
const MOST_RETRIES = 9;

/** Private mail through the server, which holds it for a phone that is away. */
export class RelayRoute {
  private sent = new SentLog();
  /** Peers for whom the server took nothing: no profile, or a full queue. */
  private readonly refused = new Set<string>();
  private readonly sending = new Set<string>();
  private readonly backoff: Backoff;
  private retries = 0;
  private readonly unlisten: Cancel;

  constructor(
    private readonly mailroom: Mailroom,
    private readonly relay: Relay,
    private readonly onChange: () => void,
  ) {
    this.backoff = new Backoff(mailroom.phone.ports.clock, RETRY);
    this.unlisten = relay.listen({
      connected: () => {
        this.sent = new SentLog();
        this.refused.clear();
        this.backoff.reset();
        this.retries = 0;
        this.flush();
        onChange();
      },
      disconnected: onChange,
      received: (envelope) => this.receive(envelope),
    });
  }

  stop(): void {
    this.unlisten();
    this.retries = MOST_RETRIES;
    this.backoff.reset();
  }

  flush(): void {
    for (const { peerKey } of this.mailroom.book.all())
      void this.sendWaiting(peerKey);
  }

  resend(peerKey: string): void {
    this.sent.forget(peerKey);
    this.refused.delete(peerKey);
    void this.sendWaiting(peerKey);
  }

  reaches({ peerKey }: { peerKey: string }): boolean {
    return this.relay.connected && !this.refused.has(peerKey);
  }

  /** One at a time, so that a thread arrives in order and a refusal stops it. */
  private async sendWaiting(peerKey: string): Promise<void> {
    if (this.sending.has(peerKey)) return;
    this.sending.add(peerKey);
    try {
      while (this.reaches({ peerKey })) {
        const connection = this.mailroom.book.peer(peerKey);
        const waiting = connection ? this.mailroom.outgoing(connection) : [];
        const items = this.sent.claim(peerKey, waiting);
        if (items.length === 0) return;
        for (const item of items)
          if (!(await this.send(peerKey, item.seal(BINDING)))) break;
      }
    } finally {
      this.sending.delete(peerKey);
    }
  }

  private async send(peerKey: string, sealed: Sealed): Promise<boolean> {
    const { kind, id, nonce, ciphertext } = sealed;
    const log = this.sent;
    const outcome = await this.relay.send({
      id: `${kind}:${id}`,
      peerKey,
      nonce,
      ciphertext,
    });
    // An answer from before a reconnect says nothing about the new connection.
    if (outcome !== "queued" && log === this.sent) {
      this.refused.add(peerKey);
      if (this.retries < MOST_RETRIES) this.backoff.schedule(this.retry);
      this.onChange();
    }
    return outcome === "queued";
  }

  private readonly retry = (): void => {
    this.retries++;
    for (const peerKey of [...this.refused]) this.resend(peerKey);
    this.onChange();
  };

  private async receive(envelope: RelayEnvelope): Promise<void> {
    const { peerKey, nonce, ciphertext } = envelope;
    const [kind, id] = envelope.id.split(":");
    const sealed = readSealed({ kind, id, nonce, ciphertext });
    if (!sealed) return;
    if (sealed.kind === "request") {
      await this.mailroom.takeRequest(sealed, BINDING);
    } else {
      const ack = await this.mailroom.takeLetter(peerKey, sealed);
      if (ack) void this.send(peerKey, ack);
    }
    // Hearing from them shows that they have a profile now.
    if (this.refused.has(peerKey)) {
      this.resend(peerKey);
      this.onChange();
    }
  }
}
