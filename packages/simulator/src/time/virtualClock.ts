import type { Cancel, ClockPort } from "@osf/core/ports";

interface Timer {
  at: number;
  order: number;
  run: (() => void) | undefined;
}

const START_DATE = Date.UTC(2027, 0, 6, 8);
const SETTLE_LIMIT_MS = 600_000;

const isBefore = (a: Timer, b: Timer) =>
  a.at < b.at || (a.at === b.at && a.order < b.order);

/**
 * Runs one timer at a time, and lets every promise that it woke finish before
 * the next. So the order of events depends on nothing but the seed.
 */
export class VirtualClock implements ClockPort {
  readonly uptimeOrigin = "virtual";
  private time = 0;
  private made = 0;
  /** A binary heap. */
  private readonly timers: Timer[] = [];
  private outside: Promise<void>[] = [];

  now(): number {
    return START_DATE + Math.floor(this.time);
  }

  uptime(): number {
    return this.time;
  }

  after(delayMs: number, run: () => void): Cancel {
    const at = this.time + Math.max(0, delayMs);
    const timer: Timer = { at, order: this.made++, run };
    const { timers } = this;
    let place = timers.length;
    for (; place > 0; place = (place - 1) >> 1) {
      const parent = timers[(place - 1) >> 1]!;
      if (!isBefore(timer, parent)) break;
      timers[place] = parent;
    }
    timers[place] = timer;
    return () => (timer.run = undefined);
  }

  /** Time stands still until work on another thread has finished. */
  standStillFor(work: Promise<unknown>): void {
    const ignore = () => {};
    this.outside.push(work.then(ignore, ignore));
  }

  async run(durationMs: number): Promise<void> {
    await this.runUntil(() => false, durationMs);
  }

  /** Resolves to the time that it took, or to Infinity at the limit. */
  async runUntil(isDone: () => boolean, limitMs: number): Promise<number> {
    const start = this.time;
    for (;;) {
      do {
        if (this.outside.length > 0) await Promise.all(this.outside.splice(0));
        await new Promise(setImmediate);
      } while (this.outside.length > 0);
      if (isDone()) return this.time - start;
      const timer = this.takeNext(start + limitMs);
      this.time = timer?.at ?? start + limitMs;
      if (!timer) return Infinity;
      timer.run!();
    }
  }

  /** Runs the clock for as long as `work` needs it. */
  async settle<T>(work: Promise<T>): Promise<T> {
    let settled = false;
    const finish = () => (settled = true);
    work.then(finish, finish);
    await this.runUntil(() => settled, SETTLE_LIMIT_MS);
    if (!settled) throw new Error("The simulated work never finished.");
    return work;
  }

  private takeNext(limit: number): Timer | undefined {
    const { timers } = this;
    while (timers.length > 0 && timers[0]!.at <= limit) {
      const first = timers[0]!;
      const last = timers.pop()!;
      if (timers.length > 0) this.sink(last);
      if (first.run) return first;
    }
    return undefined;
  }

  private sink(timer: Timer): void {
    const { timers } = this;
    let place = 0;
    for (let child = 1; child < timers.length; child = 2 * place + 1) {
      const right = timers[child + 1];
      if (right && isBefore(right, timers[child]!)) child++;
      if (!isBefore(timers[child]!, timer)) break;
      timers[place] = timers[child]!;
      place = child;
    }
    timers[place] = timer;
  }
}
