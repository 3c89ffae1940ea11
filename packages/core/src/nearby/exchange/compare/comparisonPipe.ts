import { demand } from "../violation";
import { ByteQueue } from "../wire/byteQueue";
import { MAX_SET_SIZE } from "./comparison";
import { fromWords, toWords } from "./shortIds";
import type { Bulk } from "../outbox";
import type { WordPipe } from "./comparison";
import type { Message } from "../wire/messages";

const CHUNK_BYTES = 4_096;
// The longest list, after the count that came before it.
const MAX_UNREAD_BYTES = 8 * MAX_SET_SIZE + 8;

/** Carries the comparison's words in messages that others can go between. */
export class ComparisonPipe implements WordPipe {
  private readonly inbound = new ByteQueue();
  private readonly outbound: Uint8Array[] = [];
  private finished = false;

  constructor(private readonly wake: () => void) {}

  get isQuiet(): boolean {
    return this.outbound.length === 0;
  }

  write(words: Int32Array): void {
    const bytes = fromWords(words);
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
      this.outbound.push(bytes.slice(at, at + CHUNK_BYTES));
    this.wake();
  }

  async read(count: number): Promise<Int32Array> {
    return toWords(await this.inbound.read(4 * count));
  }

  next(): Bulk | undefined {
    const bytes = this.outbound.shift();
    return bytes && { messages: [{ type: "compare", bytes }] };
  }

  onCompare({ bytes }: Message<"compare">): void {
    demand(
      !this.finished && this.inbound.length + bytes.length <= MAX_UNREAD_BYTES,
      "more ids than were asked for",
    );
    this.inbound.push(bytes);
  }

  finish(): void {
    this.finished = true;
    this.inbound.finish();
  }
}
