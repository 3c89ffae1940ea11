import { Signal } from "../signal";

const PENDING_START_BYTES = 1_024;

/** Takes chunks cut anywhere, and hands out exact lengths. */
export class ByteQueue {
  // One buffer, so that a million one-byte chunks cost a megabyte.
  private buffer = new Uint8Array(PENDING_START_BYTES);
  private start = 0;
  private end = 0;
  private ended = false;
  private readonly changed = new Signal();

  get length(): number {
    return this.end - this.start;
  }

  push(chunk: Uint8Array): void {
    if (this.end + chunk.length > this.buffer.length) {
      const held = this.buffer.subarray(this.start, this.end);
      this.buffer = new Uint8Array(
        2 * (held.length + chunk.length) + PENDING_START_BYTES,
      );
      this.buffer.set(held);
      this.start = 0;
      this.end = held.length;
    }
    this.buffer.set(chunk, this.end);
    this.end += chunk.length;
    this.changed.notify();
  }

  /** What is held can still be read. */
  finish(): void {
    this.ended = true;
    this.changed.notify();
  }

  /** Rejects with `EndOfBytes` when that many will never come. */
  async read(count: number): Promise<Uint8Array> {
    while (this.length < count) {
      if (this.ended) throw new EndOfBytes();
      await this.changed.next();
    }
    return this.buffer.slice(this.start, (this.start += count));
  }
}

export class EndOfBytes extends Error {}
