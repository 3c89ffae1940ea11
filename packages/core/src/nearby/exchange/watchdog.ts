import type { Cancel, ClockPort } from "../../ports";
import type { Channel } from "./wire/channel";

const STALL_MS = 30_000;
const LONGEST_WAIT_MS = 180_000;
// Four links sharing the slowest Bluetooth still manage this each.
const MS_PER_BYTE = 5;

/** Ends a busy link whose neighbour has stopped working. An idle one has no timer. */
export class Watchdog {
  private since = 0;
  private bytesBefore = 0;
  private cancel?: Cancel;

  constructor(
    private readonly clock: ClockPort,
    private readonly channel: Channel,
    private readonly onStall: () => void,
  ) {}

  noteProgress(): void {
    const { bytesIn, bytesOut, lastWriteBytes } = this.channel;
    this.since = this.clock.uptime();
    // The last write may still be on its way.
    this.bytesBefore = bytesIn + bytesOut - lastWriteBytes;
  }

  watch(busy: boolean): void {
    if (!busy) {
      this.cancel?.();
      this.cancel = undefined;
    } else if (!this.cancel) {
      this.noteProgress();
      this.checkAfter(STALL_MS);
    }
  }

  private checkAfter(delayMs: number): void {
    this.cancel = this.clock.after(delayMs, () => {
      const moved =
        this.channel.bytesIn + this.channel.bytesOut - this.bytesBefore;
      const allowed = Math.min(LONGEST_WAIT_MS, STALL_MS + moved * MS_PER_BYTE);
      const left = this.since + allowed - this.clock.uptime();
      if (left >= 1) this.checkAfter(left);
      else this.onStall();
    });
  }
}
