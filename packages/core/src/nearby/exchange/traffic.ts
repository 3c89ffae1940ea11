import { compareSets } from "./compare/comparison";
import { ComparisonPipe } from "./compare/comparisonPipe";
import { EnvelopeLane } from "./envelopeLane";
import { PhotoReceiver } from "./photos/photoReceiver";
import { PhotoSender } from "./photos/photoSender";
import { orderOffers } from "./records/offerOrder";
import { RecordReceiver } from "./records/recordReceiver";
import { RecordSender } from "./records/recordSender";
import { TYPICAL_RECORD_BYTES } from "./records/windows";
import type { Role } from "../stream";
import type { Item } from "./catalogue";
import type { Link } from "./link";
import type { Bulk } from "./outbox";
import type { Message } from "./wire/messages";

/** Everything that crosses one link, and the order in which it gets a turn. */
export class Traffic {
  readonly recordsOut: RecordSender;
  readonly recordsIn: RecordReceiver;
  readonly photosOut: PhotoSender;
  readonly photosIn: PhotoReceiver;
  readonly envelopes: EnvelopeLane;
  compared = false;
  private readonly pipe: ComparisonPipe;
  /** Set once safety updates have had their chance to go first. */
  private offering = false;
  private comparisonsTurn = true;
  private photosHere = true;
  private photosThere = true;
  private stopped = false;

  constructor(private readonly link: Link) {
    const photosAllowed = () =>
      this.photosHere && this.photosThere && !this.stopped;
    this.pipe = new ComparisonPipe(link.wake);
    this.recordsOut = new RecordSender(link);
    this.recordsIn = new RecordReceiver(link);
    this.photosOut = new PhotoSender(link, photosAllowed);
    this.photosIn = new PhotoReceiver(link, photosAllowed);
    this.envelopes = new EnvelopeLane(link);
    link.photoSources.all.add(this.photosIn);
  }

  get isQuiet(): boolean {
    const { pipe, recordsOut, recordsIn, photosOut, photosIn, envelopes } =
      this;
    const parts = [pipe, recordsOut, recordsIn, photosOut, photosIn, envelopes];
    return this.compared && parts.every((part) => part.isQuiet);
  }

  waiting(): { recordsWaiting: number; bytesWaiting: number } {
    const recordsWaiting = this.recordsOut.waiting + this.recordsIn.waiting;
    const bytesWaiting =
      recordsWaiting * TYPICAL_RECORD_BYTES +
      this.photosOut.bytesWaiting +
      this.photosIn.bytesWaiting +
      this.envelopes.bytesWaiting;
    return { recordsWaiting, bytesWaiting };
  }

  allowPhotos(allowed: boolean): void {
    if (allowed === this.photosHere) return;
    this.photosHere = allowed;
    this.link.send({ type: "photosAllowed", allowed: +allowed });
    this.photosIn.advance();
  }

  async compare(set: Item[], role: Role, handshakeHash: Uint8Array) {
    const { link, pipe } = this;
    let guessing: Promise<void> | undefined;
    const onLong = () => link.track((guessing ??= this.guess(set)));
    const lacking = await compareSets(set, {
      ...link,
      role,
      handshakeHash,
      pipe,
      onLong,
    });
    pipe.finish();
    const offers = await orderOffers(lacking, link);
    this.recordsOut.offerBacklog(offers);
    this.photosOut.offerBacklog(offers.photos);
    this.compared = this.offering = true;
  }

  /** Starts whatever needs only a small message. */
  advance(): void {
    this.recordsOut.openPages();
    if (this.recordsOut.isQuiet) this.recordsOut.tally.save();
    this.photosIn.advance();
  }

  nextBulk(): Bulk | undefined {
    const { pipe, recordsOut, photosOut } = this;
    // A long comparison shares the link with what is offered meanwhile.
    this.comparisonsTurn = !this.comparisonsTurn;
    return (
      (this.comparisonsTurn ? pipe.next() : undefined) ??
      recordsOut.nextBatch("safety") ??
      (this.offering && !recordsOut.owesSafety
        ? this.envelopes.next()
        : undefined) ??
      recordsOut.nextBatch() ??
      pipe.next() ??
      (recordsOut.hasOffersQueued
        ? undefined
        : (photosOut.nextOffers() ?? photosOut.nextChunk()))
    );
  }

  handle(message: Exclude<Message, { type: "note" }>): Promise<void> | void {
    switch (message.type) {
      case "compare":
        return this.pipe.onCompare(message);
      case "done":
        return this.recordsIn.onDone();
      case "offer":
        this.recordsOut.noteMentioned(message.keys);
        return this.recordsIn.onOffer(message);
      case "pull":
        return this.recordsOut.onPull(message);
      case "batch":
        return this.recordsIn.onBatch(message);
      case "stored":
        return this.recordsOut.onStored(message);
      case "again":
        return this.recordsOut.onAgain(message);
      case "envelope":
        return this.envelopes.onEnvelope(message);
      case "envelopeTaken":
        return this.envelopes.onTaken();
      case "photosAllowed":
        this.photosThere = message.allowed !== 0;
        return this.photosIn.advance();
      case "photoOffer":
        return this.photosIn.onOffer(message);
      case "photoPull":
        return this.photosOut.onPull(message);
      case "photoStart":
        return this.photosIn.onStart(message);
      case "photoChunk":
        return this.photosIn.onChunk(message);
      case "photoAck":
        return this.photosOut.onAck(message);
      case "photoEnd":
        return this.photosOut.onEnd(message);
    }
  }

  /** Starts nothing more, and saves what has arrived. */
  stop(): void {
    this.stopped = true;
    this.pipe.finish();
    this.recordsOut.tally.save();
    this.photosIn.advance();
    this.link.photoSources.all.delete(this.photosIn);
  }

  /** Once all is saved, so that other links fetch only what is still missing. */
  leave(): void {
    this.link.claims.forget(this.recordsIn);
    this.envelopes.leave();
  }

  private async guess(set: Item[]): Promise<void> {
    const offers = await orderOffers(set, this.link);
    if (!this.compared) this.recordsOut.guess(offers);
    this.offering = true;
  }
}
