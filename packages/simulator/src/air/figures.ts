import type { Random, Spread } from "../time/random";

// Estimates from published phone-to-phone reports, not measurements of ours.
// Tune the product against them, never the other way round.

export const RANGE_METRES = 30;
export const SIGHTING_CHANCE_PER_SECOND = 0.3;
export const ROUND_TRIP_MS: Spread = { typical: 90, least: 30, most: 200 };
export const WIFI_BYTES_PER_MS: Spread = {
  typical: 2000,
  least: 1000,
  most: 5000,
};
export const WIFI_DELAY_MS = 5;
/** How long a link stays out of range before the stack gives it up. */
export const SUPERVISION_MS = 5000;

const BLUETOOTH_BYTES_PER_MS = [
  { mtu: 23, rate: 2.5 },
  { mtu: 185, rate: 9 },
  { mtu: 247, rate: 14 },
  { mtu: 517, rate: 20 },
];

/** Straight lines join the four known rates. */
export function bluetoothBytesPerMs(mtu: number): Spread {
  const next = BLUETOOTH_BYTES_PER_MS.findIndex((known) => known.mtu >= mtu);
  const low = BLUETOOTH_BYTES_PER_MS[Math.max(next, 1) - 1]!;
  const high = BLUETOOTH_BYTES_PER_MS[Math.max(next, 1)]!;
  const typical =
    low.rate +
    ((high.rate - low.rate) * (mtu - low.mtu)) / (high.mtu - low.mtu);
  return { typical, least: typical / 2, most: typical * 2 };
}

interface AttemptFigures {
  durationMs: Spread;
  failsAfterMs: number;
}

export const CONNECT: AttemptFigures = {
  durationMs: { typical: 2500, least: 1000, most: 8000 },
  failsAfterMs: 1000,
};
export const GROUP: AttemptFigures = {
  durationMs: { typical: 8000, least: 4000, most: 30_000 },
  failsAfterMs: 2000,
};
const FAILING_SHARE = 0.1;
const HANGING_SHARE = 0.05;

export interface Attempt {
  outcome: "works" | "fails" | "hangs";
  afterMs: number;
}

export function drawAttempt(
  { durationMs, failsAfterMs }: AttemptFigures,
  random: Random,
  reliable: boolean,
): Attempt {
  if (reliable) return { outcome: "works", afterMs: durationMs.typical };
  const luck = random.fraction();
  if (luck < FAILING_SHARE) return { outcome: "fails", afterMs: failsAfterMs };
  return {
    outcome: luck < FAILING_SHARE + HANGING_SHARE ? "hangs" : "works",
    afterMs: random.draw(durationMs),
  };
}
