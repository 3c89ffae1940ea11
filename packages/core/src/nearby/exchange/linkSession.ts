import mitt from "mitt";
import { describeError, Failure } from "../../failure";
import { MAX_NOTE_BYTES } from "./api";
import { Outbox } from "./outbox";
import { Signal } from "./signal";
import { Traffic } from "./traffic";
import { demand, violation } from "./violation";
import { Watchdog } from "./watchdog";
import { EndOfBytes } from "./wire/byteQueue";
import { Channel } from "./wire/channel";
import { decodeFrame, encodeFrame } from "./wire/messages";
import { COST } from "./workMeter";
import type { Cancel } from "../../ports";
import type { ByteStream, EnvelopeCarrier, Role } from "../stream";
import type {
  LinkFailure,
  Session,
  SessionEnd,
  SessionPhase,
  SessionStatus,
} from "./api";
import type { Link, Shared } from "./link";
import type { Message } from "./wire/messages";

export interface LinkSessionOptions {
  role: Role;
  photos: boolean;
  fast: boolean;
  waitsForPhotos: boolean;
  envelopes?: EnvelopeCarrier;
  phoneAllowsPhotos(): boolean;
}

function endFor(error: unknown): SessionEnd {
  if (error instanceof EndOfBytes) return { reason: "lost" };
  const failure =
    error instanceof Failure && error.code.startsWith("peer_")
      ? (error as Failure<LinkFailure>)
      : new Failure<LinkFailure>("exchange_failed", describeError(error), {
          cause: error,
        });
  return { reason: failure.code, failure };
}

/** Runs one link: a loop that reads frames, and a loop that writes them. */
export class LinkSession implements Session {
  readonly closed: Promise<SessionEnd>;
  readonly link: Link;
  readonly traffic: Traffic;
  private readonly channel: Channel;
  private readonly watchdog: Watchdog;
  private readonly outbox = new Outbox();
  private readonly writable = new Signal();
  private readonly ending = new Signal();
  private readonly tasks = new Set<Promise<unknown>>();
  private readonly events = mitt<{ change: undefined; note: Uint8Array }>();
  private photos: boolean;
  private secured = false;
  private handling = false;
  private end?: SessionEnd;

  constructor(
    shared: Shared,
    stream: ByteStream,
    private readonly options: LinkSessionOptions,
  ) {
    const { clock, crypto } = shared.phone.ports;
    this.photos = options.photos;
    this.link = {
      ...shared,
      contact: shared.phone.intake.newContact(),
      fast: options.fast,
      waitsForPhotos: options.waitsForPhotos,
      counts: {
        sent: 0,
        received: 0,
        rejected: 0,
        photosSent: 0,
        photosReceived: 0,
      },
      send: (message) => this.send(message),
      wake: () => this.writable.notify(),
      track: (work) => this.track(work),
    };
    this.traffic = new Traffic(this.link);
    this.channel = new Channel(stream, crypto, (failure) => this.fail(failure));
    this.watchdog = new Watchdog(clock, this.channel, () => this.onSilence());
    this.closed = this.ending.next().then(() => this.windUp());
    this.applyPhotoSettings();
    this.watchdog.watch(true);
    this.run().catch((error) => this.fail(error));
  }

  status(): SessionStatus {
    const phase = this.phase();
    const { bytesIn, bytesOut } = this.channel;
    const waiting =
      phase === "idle" || phase === "closed"
        ? { recordsWaiting: 0, bytesWaiting: 0 }
        : this.traffic.waiting();
    return { phase, ...this.link.counts, ...waiting, bytesIn, bytesOut };
  }

  onChange(listener: () => void): Cancel {
    this.events.on("change", listener);
    return () => this.events.off("change", listener);
  }

  settled(): Promise<boolean> {
    return new Promise((resolve) => {
      const check = () => {
        if (!this.end && !this.isIdle) return;
        cancel();
        resolve(!this.end);
      };
      const cancel = this.onChange(check);
      check();
    });
  }

  sendNote(bytes: Uint8Array): void {
    if (bytes.length > MAX_NOTE_BYTES)
      throw new RangeError(`A note holds ${MAX_NOTE_BYTES} bytes at most.`);
    this.send({ type: "note", bytes });
  }

  onNote(listener: (note: Uint8Array) => void): Cancel {
    this.events.on("note", listener);
    return () => this.events.off("note", listener);
  }

  setPhotos(allowed: boolean): void {
    this.photos = allowed;
    this.applyPhotoSettings();
  }

  applyPhotoSettings(): void {
    this.traffic.allowPhotos(this.photos && this.options.phoneAllowsPhotos());
  }

  close(): void {
    this.finish({ reason: "closed" });
  }

  private get isQuiet(): boolean {
    return !this.handling && this.tasks.size === 0 && this.traffic.isQuiet;
  }

  private get isIdle(): boolean {
    return this.outbox.bothDone && this.isQuiet;
  }

  private phase(): SessionPhase {
    if (this.end) return "closed";
    if (!this.secured) return "handshake";
    if (!this.traffic.compared) return "comparing";
    return this.isIdle ? "idle" : "transferring";
  }

  private async run(): Promise<void> {
    const { role, envelopes } = this.options;
    const [handshakeHash, set] = await Promise.all([
      this.channel.open(role),
      this.link.catalogue.currentSet(),
    ]);
    if (this.end) return;
    this.secured = true;
    this.traffic.envelopes.join(envelopes, { role, handshakeHash });
    this.track(this.traffic.compare(set, role, handshakeHash));
    await Promise.all([this.readFrames(), this.writeFrames()]);
  }

  private async readFrames(): Promise<void> {
    while (!this.end) {
      const messages = decodeFrame(await this.channel.read());
      this.handling = true;
      for (const message of messages) if (!this.end) await this.handle(message);
      this.handling = false;
      this.changed();
      await this.link.meter.spent(COST.frame * messages.length);
    }
  }

  private handle(message: Message): Promise<void> | void {
    if (this.outbox.hear(message)) this.watchdog.noteProgress();
    if (message.type !== "note") return this.traffic.handle(message);
    demand(message.bytes.length <= MAX_NOTE_BYTES, "a note that is too long");
    this.events.emit("note", message.bytes.slice());
  }

  private async writeFrames(): Promise<void> {
    while (!this.end) {
      // Taken first, so that a wake-up during the turn is not missed.
      const woken = this.writable.next();
      this.traffic.advance();
      const { messages, complete } = this.outbox.take(
        () => this.traffic.nextBulk(),
        () => this.isQuiet,
      );
      if (complete) await complete();
      if (this.end) return;
      const written =
        messages.length > 0 && this.channel.write(encodeFrame(messages));
      this.report();
      await (written || woken);
      if (written) await this.link.meter.spent(COST.frame);
    }
  }

  private send(message: Message): void {
    if (this.end) return;
    this.outbox.push(message);
    if (this.outbox.isOverflowing)
      this.fail(violation("requests without reading the answers"));
    this.writable.notify();
  }

  private track(work: Promise<unknown>): void {
    const task: Promise<unknown> = work
      .catch((error) => this.fail(error))
      .finally(() => {
        this.tasks.delete(task);
        this.changed();
      });
    this.tasks.add(task);
  }

  private changed(): void {
    this.writable.notify();
    this.report();
  }

  private report(): void {
    const idle = this.isIdle;
    if (idle) this.traffic.photosOut.onIdle();
    this.watchdog.watch(!idle && !this.end);
    this.events.emit("change");
  }

  private onSilence(): void {
    this.fail(
      new Failure<LinkFailure>(
        "peer_stalled",
        "The neighbour stopped answering.",
      ),
    );
  }

  private fail(error: unknown): void {
    this.finish(endFor(error));
  }

  private finish(end: SessionEnd): void {
    if (this.end) return;
    const awaitedPhotos = this.traffic.photosIn.awaited().map(({ id }) => id);
    this.end = awaitedPhotos.length > 0 ? { ...end, awaitedPhotos } : end;
    this.traffic.stop();
    this.channel.close();
    this.ending.notify();
    this.changed();
  }

  private async windUp(): Promise<SessionEnd> {
    while (this.tasks.size > 0) await Promise.all(this.tasks);
    this.traffic.leave();
    return this.end!;
  }
}
