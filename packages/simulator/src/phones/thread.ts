import type { VirtualClock } from "../time/virtualClock";
import type { Cancel } from "@osf/core/ports";

/** How long iOS lets a backgrounded app run after a Bluetooth event. */
const AWAKE_MS = 10_000;

/** One run of an app's JavaScript thread: it is busy, asleep or dead at times. */
export class Thread {
  private readonly tasks: (() => void)[] = [];
  private readonly overdue: (() => void)[] = [];
  private busyUntil = 0;
  private awakeUntil = 0;
  private alive = true;

  constructor(
    private readonly clock: VirtualClock,
    private readonly maySleep: () => boolean,
  ) {}

  /** Whatever comes next waits this much longer. */
  charge(costMs: number): void {
    this.busyUntil = Math.max(this.busyUntil, this.clock.uptime()) + costMs;
  }

  /** Runs the task in its turn: at once, if the thread is free. */
  run(task: () => void): void {
    if (!this.alive) return;
    if (this.tasks.length === 0 && this.busyUntil <= this.clock.uptime())
      return task();
    if (this.tasks.push(task) === 1) this.runNextWhenFree();
  }

  /** A timer that comes due in sleep runs at the next waking. */
  after(delayMs: number, run: () => void): Cancel {
    let cancelled = false;
    const task = () => cancelled || run();
    const cancelTimer = this.clock.after(delayMs, () => {
      if (this.maySleep() && this.clock.uptime() > this.awakeUntil)
        this.overdue.push(task);
      else this.run(task);
    });
    return () => {
      cancelled = true;
      cancelTimer();
    };
  }

  /** Resolves after work on another thread that takes this long. */
  wait(durationMs: number): Promise<void> {
    return new Promise((resolve) =>
      this.clock.after(durationMs, () => this.run(resolve)),
    );
  }

  wake(): void {
    this.awakeUntil = this.clock.uptime() + AWAKE_MS;
    while (this.overdue.length > 0) {
      const task = this.overdue.shift()!;
      this.clock.after(0, () => this.run(task));
    }
  }

  kill(): void {
    this.alive = false;
  }

  private runNextWhenFree(): void {
    this.clock.after(this.busyUntil - this.clock.uptime(), () => {
      if (!this.alive) return;
      const task = this.tasks.shift()!;
      const more = this.tasks.length > 0;
      task();
      if (more) this.runNextWhenFree();
    });
  }
}
