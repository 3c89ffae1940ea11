import { MAX_FRAME_MESSAGES } from "./wire/messages";
import type { Message } from "./wire/messages";

// A neighbour that asks and never reads fills this, and is dropped.
const MAX_QUEUED = 1_024;

/** One frame of large messages, made only when the link has room for it. */
export interface Bulk {
  messages: Message[];
  /** Fills in what takes too long to make in one go. */
  complete?(): Promise<void>;
}

function isWork({ type }: Message): boolean {
  return type !== "done" && type !== "note";
}

/**
 * Queues small messages, and finds when both sides are done. A side with nothing
 * left to do says how many messages it has heard. If that is all that the other
 * has sent, nothing is in flight that could give it more.
 */
export class Outbox {
  private readonly queue: Message[] = [];
  private said = 0;
  private heard = 0;
  /** Our last `done` still holds. */
  private doneHere = false;
  /** What the neighbour's last `done` had heard, while that still holds. */
  private doneThere?: number;

  get isOverflowing(): boolean {
    return this.queue.length > MAX_QUEUED;
  }

  get bothDone(): boolean {
    return (
      this.doneHere && this.doneThere === this.said && this.queue.length === 0
    );
  }

  push(message: Message): void {
    this.queue.push(message);
  }

  /** True when the message shows that the neighbour is at work. */
  hear(message: Message): boolean {
    if (message.type === "done") this.doneThere = message.heard;
    if (!isWork(message)) return false;
    this.heard++;
    this.doneHere = false;
    this.doneThere = undefined;
    return true;
  }

  /** The next frame: small messages, else bulk, and then `done` if it is due. */
  take(nextBulk: () => Bulk | undefined, isQuiet: () => boolean): Bulk {
    const small = this.queue.splice(0, MAX_FRAME_MESSAGES);
    const frame = (small.length === 0 && nextBulk()) || { messages: small };
    const { messages } = frame;
    const work = messages.filter(isWork).length;
    this.said += work;
    if (work > 0) this.doneHere = false;
    const hasRoom =
      this.queue.length === 0 && messages.length < MAX_FRAME_MESSAGES;
    if (!this.doneHere && hasRoom && isQuiet()) {
      this.doneHere = true;
      messages.push({ type: "done", heard: this.heard });
    }
    return frame;
  }
}
