export type Cancel = () => void;

export interface ClockPort {
  /** The phone's date, in milliseconds since 1970. Often wrong; may jump. */
  now(): number;
  /** Milliseconds on a counter that never jumps and keeps going in sleep. */
  uptime(): number;
  /** Two readings of `uptime` can be compared only under the same name. */
  readonly uptimeOrigin: string;
  after(delayMs: number, run: () => void): Cancel;
}

export function sleep(clock: ClockPort, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.after(delayMs, resolve));
}

/** The platform's date and timers, around the uptime counter it offers. */
export function systemClock(
  counter: Pick<ClockPort, "uptime" | "uptimeOrigin">,
): ClockPort {
  return {
    ...counter,
    now: () => Date.now(),
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
