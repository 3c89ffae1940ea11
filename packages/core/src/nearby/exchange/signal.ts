/** Wakes a loop that is waiting for something to change. */
export class Signal {
  private wake?: () => void;

  /** Resolves at the next `notify`. One waiter at a time. */
  next(): Promise<void> {
    return new Promise((resolve) => (this.wake = resolve));
  }

  notify(): void {
    this.wake?.();
    this.wake = undefined;
  }
}
