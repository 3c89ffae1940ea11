/** A bounded queue that takes from its front without moving the rest. */
export class Fifo<T> {
  private entries: T[] = [];
  private front = 0;

  constructor(private readonly capacity: number) {}

  get length(): number {
    return this.entries.length - this.front;
  }

  /** A full queue drops the entry. */
  push(entry: T): void {
    if (this.length < this.capacity) this.entries.push(entry);
  }

  shift(): T | undefined {
    if (this.length === 0) return undefined;
    const entry = this.entries[this.front++];
    if (this.front > this.length) this.replace(this.entries.slice(this.front));
    return entry;
  }

  replace(entries: T[]): void {
    this.entries = entries;
    this.front = 0;
  }
}
