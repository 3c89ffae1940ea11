import { Alarm } from "../alarm";
import { ChunkQueue } from "./chunkQueue";
import {
  decodeFrame,
  encodeControl,
  LINK_VERSION,
  SEQUENCE_SPAN,
} from "./frames";
import type { ControlFrame, Farewell, Frame } from "./frames";
import type { ClockPort } from "../../../ports";
import type { ByteStream, Role, StreamListener } from "../../stream";

/** Carries whole frames, in order, one `send` at a time. */
export interface Wire {
  /** May change while the wire is up. */
  frameBytes: number;
  /** After this long a silence, the far end is asked whether it is there. */
  probeAfterMs: number;
  send(frame: Uint8Array): Promise<void>;
  /** Called once, when the stream has no more use for the wire. */
  drop(): void;
}

export type StreamEnd = Farewell | "lost" | "silent" | "garbled";

export interface StreamOwner {
  ownToken: string;
  /** Both hellos have crossed. Listen now, or say goodbye. */
  onOpen(token: string): void;
  onEnd(end: StreamEnd): void;
}

const ANSWER_WITHIN_MS = 5000;
/** A stack that is told to disconnect throws away what it has yet to send. */
const LINGER_MS = 1000;
/** The fastest link at its slowest round trip, and little to delay urgent bytes. */
const WINDOW_BYTES = 12_288;
const WINDOW_FRAMES = { least: 24, most: 72 };
const GRANTS_PER_WINDOW = 6;
/** Enough for the next write to fill out the last frame of this one. */
const LOW_WATER_FRAMES = 2;

/** A byte stream over frames of any size, with credits and a pulse. */
export class FramedStream implements ByteStream {
  private state: "greeting" | "open" | "leaving" | "dropped" = "greeting";
  private listener?: StreamListener;
  private readonly alarm: Alarm;
  private readonly window: number;
  private readonly controls: Uint8Array[] = [];
  private readonly unsent = new ChunkQueue();
  private readonly writers: (() => void)[] = [];
  private goodbye?: Uint8Array;
  private sending = false;
  private credits = 0;
  private creditsOwed = 0;
  private mustAnswer = false;
  private sentFrames = 0;
  private receivedFrames = 0;
  private heardAt = 0;
  private probed = false;

  constructor(
    private readonly wire: Wire,
    private readonly role: Role,
    private readonly clock: ClockPort,
    private readonly owner: StreamOwner,
  ) {
    const frames = Math.floor(WINDOW_BYTES / wire.frameBytes);
    this.window = Math.min(
      WINDOW_FRAMES.most,
      Math.max(WINDOW_FRAMES.least, frames),
    );
    this.alarm = new Alarm(clock);
    this.alarm.set(ANSWER_WITHIN_MS, () => this.abort("silent"));
    // A central is never told that its subscription took, so the host goes first.
    if (role === "responder") this.sayHello();
  }

  listen(listener: StreamListener): void {
    this.listener = listener;
    if (this.state !== "open") listener.onClose();
  }

  write(bytes: Uint8Array): Promise<void> {
    if (this.state !== "open") return Promise.resolve();
    this.unsent.push(bytes);
    void this.pump();
    if (this.hasLittleLeft()) return Promise.resolve();
    return new Promise((resolve) => this.writers.push(resolve));
  }

  close(farewell: Farewell = "done"): void {
    if (this.state === "leaving" || this.state === "dropped") return;
    this.goodbye = encodeControl({ type: "goodbye", farewell });
    this.alarm.set(LINGER_MS, () => this.abort("lost"));
    this.state = "leaving";
    void this.pump();
    this.finish(farewell);
  }

  /** Ends at once, with nothing more sent. */
  abort(end: StreamEnd): void {
    if (this.state === "dropped") return;
    const finished = this.state === "leaving";
    this.state = "dropped";
    this.alarm.clear();
    if (!finished) this.finish(end);
    this.wire.drop();
  }

  receive(bytes: Uint8Array): void {
    if (this.state === "dropped") return;
    this.heardAt = this.clock.uptime();
    this.probed = false;
    const frame = decodeFrame(bytes);
    if (frame?.type === "goodbye") return this.abort(frame.farewell);
    if (this.state === "leaving") return;
    if (!frame || !this.handle(frame)) return this.abort("garbled");
    void this.pump();
  }

  /** False when the frame has no place here. */
  private handle(frame: Frame): boolean {
    if (this.state === "greeting") {
      if (frame.type !== "hello") return false;
      this.greeted(frame);
    } else if (frame.type === "data") {
      // A write without response can be dropped by a full queue, unreported.
      if (frame.sequence !== this.receivedFrames++ % SEQUENCE_SPAN)
        return false;
      this.creditsOwed++;
      this.listener?.onData(frame.bytes);
    } else if (frame.type === "credit") this.credits += frame.frames;
    else if (frame.type === "probe") this.mustAnswer = true;
    else return false;
    return true;
  }

  private greeted(hello: Frame & { type: "hello" }): void {
    // A newer peer speaks our version, or else says goodbye itself.
    if (hello.version < LINK_VERSION) return this.close("version");
    this.credits = hello.window;
    this.state = "open";
    if (this.role === "initiator") this.sayHello();
    this.checkPulse();
    this.owner.onOpen(hello.token);
  }

  private sayHello(): void {
    this.sendControl({
      type: "hello",
      version: LINK_VERSION,
      window: this.window,
      token: this.owner.ownToken,
    });
  }

  private sendControl(frame: ControlFrame): void {
    this.controls.push(encodeControl(frame));
    void this.pump();
  }

  private checkPulse(): void {
    if (this.probed) return this.abort("silent");
    const waitMs = this.heardAt + this.wire.probeAfterMs - this.clock.uptime();
    this.probed = waitMs < 1;
    this.alarm.set(this.probed ? ANSWER_WITHIN_MS : waitMs, () =>
      this.checkPulse(),
    );
    if (this.probed) this.sendControl({ type: "probe" });
  }

  private async pump(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    try {
      for (let frame = this.nextFrame(); frame; frame = this.nextFrame()) {
        if (this.hasLittleLeft()) this.releaseWriters();
        await this.wire.send(frame);
      }
    } catch {
      this.abort("lost");
    }
    this.sending = false;
  }

  private nextFrame(): Uint8Array | undefined {
    if (this.state === "dropped") return undefined;
    if (this.controls.length > 0) return this.controls.shift();
    if (
      this.mustAnswer ||
      this.creditsOwed >= this.window / GRANTS_PER_WINDOW
    ) {
      const frames = Math.min(this.creditsOwed, this.window);
      this.creditsOwed -= frames;
      this.mustAnswer = false;
      return encodeControl({ type: "credit", frames });
    }
    if (this.credits > 0 && this.unsent.length > 0) return this.nextData();
    const { goodbye } = this;
    this.goodbye = undefined;
    return goodbye;
  }

  private nextData(): Uint8Array {
    const length = Math.min(this.unsent.length, this.wire.frameBytes - 1);
    const frame = this.unsent.take(length, 1);
    frame[0] = this.sentFrames++ % SEQUENCE_SPAN;
    this.credits--;
    return frame;
  }

  private hasLittleLeft(): boolean {
    return this.unsent.length < LOW_WATER_FRAMES * this.wire.frameBytes;
  }

  private releaseWriters(): void {
    while (this.writers.length > 0) this.writers.shift()!();
  }

  private finish(end: StreamEnd): void {
    this.releaseWriters();
    this.owner.onEnd(end);
    this.listener?.onClose();
  }
}
