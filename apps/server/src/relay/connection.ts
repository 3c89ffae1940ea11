import { Failure } from "@osf/core/failure";
import {
  envelopeSchema,
  receiptSchema,
  RELAY_WINDOW,
} from "@osf/core/sync/wire";
import { isLinked } from "../db/repositories/accounts";
import {
  enqueue,
  queuedFor,
  removeDelivered,
} from "../db/repositories/envelopes";
import type { Context } from "../context";
import type { EnvelopeJson, Receipt, SendAnswer } from "@osf/core/sync/wire";
import type { Socket } from "socket.io";

/** A phone has at most a window of sends and of receipts under way. */
const MOST_WAITING = RELAY_WINDOW * 8;

const keyOf = ({ peerKey, id }: Receipt) => peerKey + id;

/** One phone's socket. Its events are handled one at a time, in order. */
export class Connection {
  private turn = Promise.resolve();
  private waiting = 0;
  private deliveryDue = false;
  private readonly awaitingReceipt = new Set<string>();

  constructor(
    private readonly context: Context,
    private readonly socket: Socket,
    private readonly publicKey: string,
    private readonly wake: (recipientKey: string) => void,
  ) {
    socket.on("msg:send", (payload: unknown) =>
      this.inTurn(() => this.onSend(payload)),
    );
    socket.on("msg:ack", (payload: unknown) =>
      this.inTurn(() => this.onReceipt(payload)),
    );
    this.deliver();
  }

  /** Sends the front of the queue, apart from what this socket has been sent. */
  deliver(): void {
    if (this.deliveryDue) return;
    this.deliveryDue = true;
    this.inTurn(async () => {
      this.deliveryDue = false;
      const { db, now } = this.context;
      for (const envelope of await queuedFor(db, this.publicKey, now())) {
        if (this.awaitingReceipt.size >= RELAY_WINDOW) return;
        if (this.awaitingReceipt.has(keyOf(envelope))) continue;
        this.awaitingReceipt.add(keyOf(envelope));
        this.socket.emit("msg:recv", envelope);
      }
    });
  }

  /** Resolves when the events received so far have been handled. */
  settled(): Promise<void> {
    return this.turn;
  }

  private inTurn(work: () => Promise<void>): void {
    if (this.waiting >= MOST_WAITING) return void this.socket.disconnect(true);
    this.waiting++;
    this.turn = this.turn
      .then(work)
      .catch((error: unknown) => {
        this.context.logFault("relay", error);
        // The phone resends, and is sent its queue, when it connects again.
        this.socket.disconnect(true);
      })
      .finally(() => this.waiting--);
  }

  private async onSend(payload: unknown): Promise<void> {
    // A sender that gives no id has its envelopes told apart by their nonces.
    const fields = Object(payload) as Record<string, unknown>;
    const named = { ...fields, id: fields.id ?? fields.nonce };
    const envelope = envelopeSchema.safeParse(named).data;
    const status = envelope ? await this.queue(envelope) : "refused";
    this.socket.emit("msg:ack", {
      ...receiptSchema.safeParse(named).data,
      status,
    });
    if (envelope && status === "queued") this.wake(envelope.peerKey);
  }

  private async queue(envelope: EnvelopeJson): Promise<SendAnswer["status"]> {
    const { hits, now, rateLimit, writer } = this.context;
    if (rateLimit > 0 && (await hits.hit(this.publicKey)) > rateLimit)
      return "refused";
    try {
      return await writer.run(async (write) => {
        // Asked inside the write, so that a deleted account leaves nothing.
        if (!(await isLinked(write.tx, this.publicKey))) return "refused";
        if (!(await isLinked(write.tx, envelope.peerKey))) return "no_profile";
        const queued = await enqueue(write, this.publicKey, envelope, now());
        return queued ? "queued" : "queue_full";
      });
    } catch (error) {
      if (error instanceof Failure && error.code === "storage_full")
        return "queue_full";
      throw error;
    }
  }

  private async onReceipt(payload: unknown): Promise<void> {
    const receipt = receiptSchema.safeParse(payload).data;
    if (!receipt || !this.awaitingReceipt.delete(keyOf(receipt))) return;
    await this.context.writer.run((write) =>
      removeDelivered(write, this.publicKey, receipt),
    );
    this.deliver();
  }
}
