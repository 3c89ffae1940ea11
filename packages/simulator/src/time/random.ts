import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";
import type { RandomGenerator } from "pure-rand";

/** A log-normal figure: its median, and the range it is cut to. */
export interface Spread {
  typical: number;
  least: number;
  most: number;
}

const UINT32 = 2 ** 32;
const WARM_UP_DRAWS = 16;

export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start out alike.
    for (let i = 0; i < WARM_UP_DRAWS; i++) this.generator.unsafeNext();
  }

  /** A stream of its own, so that one user's draws do not shift another's. */
  fork(): Random {
    return new Random(this.generator.unsafeNext());
  }

  /** From 0 up to, but not including, 1. */
  fraction(): number {
    return (this.generator.unsafeNext() >>> 0) / UINT32;
  }

  below(count: number): number {
    return unsafeUniformIntDistribution(0, count - 1, this.generator);
  }

  chance(probability: number): boolean {
    return this.fraction() < probability;
  }

  bytes(length: number): Uint8Array {
    const bytes = new Uint8Array(length);
    for (let i = 0; i < length; i++)
      bytes[i] = this.generator.unsafeNext() >>> 24;
    return bytes;
  }

  /** The range spans four standard deviations. */
  draw({ typical, least, most }: Spread): number {
    const normal =
      Math.sqrt(-2 * Math.log(1 - this.fraction())) *
      Math.cos(2 * Math.PI * this.fraction());
    const value = typical * Math.exp((normal * Math.log(most / least)) / 4);
    return Math.min(most, Math.max(least, value));
  }
}
