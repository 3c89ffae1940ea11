/** Estimated milliseconds on a phone with no JIT, for one of each. */
export const COST = {
  /** Looking at an item: filtering, or a pass of the sort. */
  visit: 0.003,
  catalogue: 0.012,
  cataloguePhoto: 0.06,
  shortId: 0.012,
  /** Adding one id to one coded symbol. */
  mapping: 0.001,
  frame: 0.15,
  readRecord: 0.15,
  deflateByte: 0.0016,
  /** Indexing what deflate may refer back to. */
  dictionaryByte: 0.0004,
  inflateByte: 0.0005,
  admitRecord: 0.6,
  markPost: 0.8,
} as const;

const SLICE_MS = 16;

/**
 * Cuts computing into slices. It counts work and never reads a clock, so a
 * simulation repeats exactly.
 */
export class WorkMeter {
  private owedMs = 0;

  constructor(private readonly pause: (phoneMs: number) => Promise<void>) {}

  /** Call after doing work of that cost. */
  async spent(phoneMs: number): Promise<void> {
    this.owedMs += phoneMs;
    if (this.owedMs < SLICE_MS) return;
    const owedMs = this.owedMs;
    this.owedMs = 0;
    await this.pause(owedMs);
  }

  /** Runs work that yields the cost of each step once it has taken it. */
  async run<T>(steps: Generator<number, T>): Promise<T> {
    for (let step = steps.next(); ; step = steps.next()) {
      if (step.done) return step.value;
      await this.spent(step.value);
    }
  }

  /** Runs `work` over consecutive ranges that cover 0 to `count`. */
  async inSlices(
    count: number,
    costEach: number,
    work: (from: number, to: number) => void,
  ): Promise<void> {
    const step = Math.ceil(SLICE_MS / 2 / costEach);
    for (let from = 0; from < count; from += step) {
      const to = Math.min(count, from + step);
      work(from, to);
      await this.spent((to - from) * costEach);
    }
  }

  each<T>(
    items: readonly T[],
    costEach: number,
    visit: (item: T, index: number) => void,
  ): Promise<void> {
    return this.inSlices(items.length, costEach, (from, to) => {
      for (let i = from; i < to; i++) visit(items[i]!, i);
    });
  }
}
