import type { Cancel, ClockPort } from "../../ports";

/** One timer: setting it again replaces what was set before. */
export class Alarm {
  private cancel?: Cancel;

  constructor(private readonly clock: ClockPort) {}

  get isSet(): boolean {
    return this.cancel !== undefined;
  }

  set(delayMs: number, run: () => void): void {
    this.clear();
    this.cancel = this.clock.after(Math.max(0, delayMs), () => {
      this.cancel = undefined;
      run();
    });
  }

  clear(): void {
    this.cancel?.();
    this.cancel = undefined;
  }
}
