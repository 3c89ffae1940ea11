import type { Cancel, ClockPort } from "../ports";

interface BackoffRule {
  firstMs: number;
  longestMs: number;
}

export function backoffMs(rule: BackoffRule, failures: number): number {
  return Math.min(rule.firstMs * 2 ** (failures - 1), rule.longestMs);
}

/** One timer, whose wait doubles each time until `reset`. */
export class Backoff {
  private failures = 0;
  private cancel?: Cancel;

  constructor(
    private readonly clock: ClockPort,
    private readonly rule: BackoffRule,
  ) {}

  /** Does nothing while a retry is already waiting. */
  schedule(retry: () => void): void {
    this.cancel ??= this.clock.after(
      backoffMs(this.rule, ++this.failures),
      () => {
        this.cancel = undefined;
        retry();
      },
    );
  }

  reset(): void {
    this.cancel?.();
    this.cancel = undefined;
    this.failures = 0;
  }
}
