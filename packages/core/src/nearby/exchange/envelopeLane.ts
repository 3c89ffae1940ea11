import pLimit from "p-limit";
import { MAX_ENVELOPE_BYTES } from "../stream";
import { Fifo } from "./fifo";
import { demand } from "./violation";
import type { EnvelopeCarrier, EnvelopeLink } from "../stream";
import type { Link } from "./link";
import type { Bulk } from "./outbox";
import type { Message } from "./wire/messages";

const WINDOW = 16;
// What overflows stays unacknowledged, and its carrier sends it again later.
const MAX_QUEUED = 4_096;
const MAX_QUEUED_BYTES = 8_000_000;

/** Carries sealed private messages, which the exchange cannot read. */
export class EnvelopeLane {
  private readonly queue = new Fifo<Uint8Array>(MAX_QUEUED);
  private readonly inTurn = pLimit(1);
  private queuedBytes = 0;
  private untakenThere = 0;
  private untakenHere = 0;
  private carrier?: ReturnType<EnvelopeCarrier["joined"]>;

  constructor(private readonly link: Link) {}

  get isQuiet(): boolean {
    return this.queue.length === 0 && this.untakenThere === 0;
  }

  get bytesWaiting(): number {
    return this.queuedBytes;
  }

  join(carrier: EnvelopeCarrier | undefined, link: Omit<EnvelopeLink, "send">) {
    this.carrier = carrier?.joined({
      ...link,
      send: (envelope) => this.enqueue(envelope),
    });
  }

  leave(): void {
    this.carrier?.left();
  }

  next(): Bulk | undefined {
    const bytes = this.untakenThere < WINDOW && this.queue.shift();
    if (!bytes) return undefined;
    this.untakenThere++;
    this.queuedBytes -= bytes.length;
    return { messages: [{ type: "envelope", bytes }] };
  }

  onEnvelope({ bytes }: Message<"envelope">): void {
    demand(
      ++this.untakenHere <= WINDOW && bytes.length <= MAX_ENVELOPE_BYTES,
      "more private messages than it may have open",
    );
    this.link.track(
      this.inTurn(async () => {
        await this.carrier?.received(bytes.slice());
        this.untakenHere--;
        this.link.send({ type: "envelopeTaken" });
      }),
    );
  }

  onTaken(): void {
    demand(this.untakenThere-- > 0, "a confirmation of nothing");
  }

  private enqueue(envelope: Uint8Array): void {
    if (envelope.length > MAX_ENVELOPE_BYTES)
      throw new RangeError(
        `An envelope holds ${MAX_ENVELOPE_BYTES} bytes at most.`,
      );
    const queuedBytes = this.queuedBytes + envelope.length;
    if (this.queue.length >= MAX_QUEUED || queuedBytes > MAX_QUEUED_BYTES)
      return;
    this.queuedBytes = queuedBytes;
    this.queue.push(envelope);
    this.link.wake();
  }
}
