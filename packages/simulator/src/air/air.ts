import { Random } from "../time/random";
import { RANGE_METRES, SUPERVISION_MS } from "./figures";
import { Radio } from "./radio";
import type { RadioOptions } from "./radio";
import type { Cancel, ClockPort } from "@osf/core/ports";

export interface AirOptions {
  seed: number;
  /** Connections and groups always form, and in their typical time. */
  reliable?: boolean;
}

const RANGE_CHECK_MS = 1000;
const RANGE_SQUARED = RANGE_METRES * RANGE_METRES;

/** The space that radios share. It runs on any clock, real or virtual. */
export class Air {
  readonly radios: Radio[] = [];
  readonly random: Random;
  readonly reliable: boolean;
  /** Calls that a real stack would refuse or punish. */
  readonly violations: string[] = [];
  /** Hears every Bluetooth frame, as a listener nearby would. */
  listener?: (frame: Uint8Array) => void;
  private named = 0;

  constructor(
    readonly clock: ClockPort,
    { seed, reliable = false }: AirOptions,
  ) {
    this.random = new Random(seed);
    this.reliable = reliable;
  }

  addRadio(options: RadioOptions = {}): Radio {
    const radio = new Radio(this, options);
    this.radios.push(radio);
    return radio;
  }

  inRange({ position: a }: Radio, { position: b }: Radio): boolean {
    const east = a.x - b.x;
    const north = a.y - b.y;
    return east * east + north * north <= RANGE_SQUARED;
  }

  around(radio: Radio): Radio[] {
    return this.radios.filter(
      (other) => other !== radio && this.inRange(radio, other),
    );
  }

  newAddress(): string {
    return `address-${++this.named}`;
  }

  /** Records the misuse, and returns the error to reject with. */
  violation(what: string): Error {
    this.violations.push(what);
    return new Error(what);
  }

  /** Reports when two radios have been apart too long, or are back together. */
  supervise(a: Radio, b: Radio, on: { inRange(): void; lost(): void }): Cancel {
    let apartMs = 0;
    const check = () => {
      apartMs = this.inRange(a, b) ? 0 : apartMs + RANGE_CHECK_MS;
      if (apartMs >= SUPERVISION_MS) return on.lost();
      cancel = this.clock.after(RANGE_CHECK_MS, check);
      if (apartMs === 0) on.inRange();
    };
    let cancel = this.clock.after(RANGE_CHECK_MS, check);
    return () => cancel();
  }
}
