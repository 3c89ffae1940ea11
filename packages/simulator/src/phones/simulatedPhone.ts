import { Nearby } from "@osf/core/nearby/links";
import { openPhone } from "@osf/core/phone";
import { Disk } from "./disk";
import { Thread } from "./thread";
import { threadedCrypto, threadedRadios } from "./threadedPorts";
import type { Radio } from "../air/radio";
import type { Random } from "../time/random";
import type { VirtualClock } from "../time/virtualClock";
import type { Phone } from "@osf/core/phone";
import type { ClockPort, CryptoPort } from "@osf/core/ports";

interface Run {
  thread: Thread;
  phone: Phone;
  nearby: Nearby;
}

/** The real core on a simulated thread, disk and radio. */
export class SimulatedPhone {
  private readonly disk = new Disk();
  private run?: Run;

  constructor(
    readonly radio: Radio,
    private readonly clock: VirtualClock,
    private readonly crypto: CryptoPort,
    private readonly random: Random,
  ) {}

  get isRunning(): boolean {
    return this.run !== undefined;
  }

  get phone(): Phone {
    return this.running().phone;
  }

  get nearby(): Nearby {
    return this.running().nearby;
  }

  /** Opens the app, on whatever its disk holds. Needs the clock to be running. */
  async launch(): Promise<void> {
    const { radio, clock: world } = this;
    const thread = new Thread(
      world,
      () => radio.isIphone && !radio.conditions.foreground,
    );
    const clock: ClockPort = {
      now: () => world.now(),
      uptime: () => world.uptime(),
      uptimeOrigin: world.uptimeOrigin,
      after: (delayMs, run) => thread.after(delayMs, run),
    };
    thread.wake();
    const phone = await openPhone({
      ...this.disk.portsFor(thread),
      clock,
      crypto: threadedCrypto(this.crypto, thread, world, this.random),
    });
    const nearby = new Nearby(phone, threadedRadios(radio.boot(), thread), {
      pause(phoneMs) {
        thread.charge(phoneMs);
        return thread.wait(0);
      },
    });
    this.run = { thread, phone, nearby };
  }

  /** The process dies wherever it is, with no chance to tidy up. */
  crash(): void {
    this.running().thread.kill();
    this.run = undefined;
    this.disk.crash(this.random);
    this.radio.kill();
  }

  private running(): Run {
    if (!this.run) throw new Error("The phone is not running.");
    return this.run;
  }
}
