import { fromHex } from "../../../bytes";
import { Alarm } from "../alarm";
import { retryDelayMs } from "../policies/retries";
import { luck } from "../surroundings";
import type { PeripheralPort } from "../radioPorts";
import type { Surroundings } from "../surroundings";

/** Failures up to this many are retried without telling the user. */
const PASSING_FAILURES = 2;

export class Advertiser {
  private readonly retry: Alarm;
  private token?: string;
  private failures = 0;

  constructor(
    private readonly peripheral: PeripheralPort,
    private readonly around: Surroundings,
  ) {
    this.retry = new Alarm(around.clock);
  }

  /** The phone says that it can advertise, and yet it will not. */
  get isFailing(): boolean {
    return this.failures > PASSING_FAILURES;
  }

  /** Undefined stops the advert and the service. */
  show(token: string | undefined): void {
    if (token === this.token) return;
    this.token = token;
    this.retry.clear();
    if (token) return void this.advertise(token);
    this.failures = 0;
    this.around.log.watch("ending the advert", this.peripheral.stop());
  }

  private async advertise(token: string): Promise<void> {
    try {
      await this.peripheral.advertise(fromHex(token));
      this.failures = 0;
    } catch (error) {
      if (token !== this.token) return;
      this.around.log.failed("advertising", error);
      this.retry.set(
        retryDelayMs(++this.failures, luck(this.around)),
        () => void this.advertise(token),
      );
    }
    this.around.onChange();
  }
}
