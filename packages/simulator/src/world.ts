import { Air } from "./air/air";
import { SimulatedPhone } from "./phones/simulatedPhone";
import { VirtualClock } from "./time/virtualClock";
import type { AirOptions } from "./air/air";
import type { Point, RadioOptions } from "./air/radio";
import type { Random } from "./time/random";
import type { CryptoPort } from "@osf/core/ports";

export interface PhonePlan extends RadioOptions {
  at?: Point;
}

/** Phones in one air, on a virtual clock. A run repeats from its seed. */
export class World {
  readonly clock = new VirtualClock();
  readonly air: Air;
  /** For the story: who posts, moves or crashes, and when. */
  readonly random: Random;

  constructor(
    private readonly crypto: CryptoPort,
    options: AirOptions,
  ) {
    this.air = new Air(this.clock, options);
    this.random = this.air.random.fork();
  }

  /** An onboarded phone, with discovery off. */
  async addPhone(plan: PhonePlan = {}): Promise<SimulatedPhone> {
    const { air, clock, crypto, random } = this;
    const radio = air.addRadio(plan);
    if (plan.at) radio.moveTo(plan.at);
    const added = new SimulatedPhone(radio, clock, crypto, random.fork());
    await clock.settle(added.launch());
    await clock.settle(
      added.phone.identity.create(`User ${air.radios.length}`),
    );
    return added;
  }
}
