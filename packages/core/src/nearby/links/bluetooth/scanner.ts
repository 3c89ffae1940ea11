import { Alarm } from "../alarm";
import { SCAN_STARTS_APART_MS } from "../policies/scanDuty";
import type { ScanDuty } from "../policies/scanDuty";
import type { CentralPort } from "../radioPorts";
import type { Surroundings } from "../surroundings";

const IOS_STARTS_APART_MS = 1000;

/** Switches the scan on and off, by a duty that may change at any time. */
export class Scanner {
  private readonly alarm: Alarm;
  private running = false;
  private scanning = false;
  private startedAt = -Infinity;
  private stoppedAt = -Infinity;
  private stale = false;

  constructor(
    private readonly central: CentralPort,
    private readonly around: Surroundings,
    private readonly duty: () => ScanDuty,
  ) {
    this.alarm = new Alarm(around.clock);
  }

  start(): void {
    this.running = true;
    this.stoppedAt = -Infinity;
    this.replan();
  }

  stop(): void {
    this.running = false;
    this.alarm.clear();
    this.endScan();
  }

  /** The platform ended the scan. The next one starts as planned. */
  failed(error: unknown): void {
    this.around.log.failed("scan", error);
    this.endScan();
    this.replan();
  }

  /** A scan that never pauses reports each phone once, until it is restarted. */
  forgetSightings(): void {
    this.stale = this.duty().offMs === 0;
    this.replan();
  }

  replan(): void {
    if (!this.running) return;
    const { onMs, offMs } = this.duty();
    const now = this.around.clock.uptime();
    const earliestStart = this.startedAt + SCAN_STARTS_APART_MS;
    if (!this.scanning) {
      // iOS has no limit on starts, and may suspend the app within seconds.
      const at =
        offMs === 0
          ? this.startedAt + IOS_STARTS_APART_MS
          : Math.max(earliestStart, this.stoppedAt + offMs);
      return this.alarm.set(at - now, () => this.beginScan());
    }
    const at = this.stale ? earliestStart : this.startedAt + onMs;
    this.alarm.set(at - now, () => {
      this.endScan();
      this.replan();
    });
  }

  private beginScan(): void {
    this.scanning = true;
    this.stale = false;
    this.startedAt = this.around.clock.uptime();
    // The scan gets its full time, however long the platform takes to start it.
    this.central.startScan().then(
      () => {
        this.startedAt = this.around.clock.uptime();
        this.replan();
      },
      (error) => this.failed(error),
    );
  }

  private endScan(): void {
    if (!this.scanning) return;
    this.scanning = false;
    this.stoppedAt = this.around.clock.uptime();
    this.around.log.watch("stopping the scan", this.central.stopScan());
  }
}
