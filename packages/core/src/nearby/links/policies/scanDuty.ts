import { isBatteryLow } from "../abilities";
import type { RadioConditions } from "../radioPorts";

/** Android allows five scan starts in 30 s, and then silently finds nobody. */
export const SCAN_STARTS_APART_MS = 7000;
const QUIET_AFTER_MS = 20 * 60_000;

export interface ScanDuty {
  onMs: number;
  offMs: number;
}

export interface ScanSituation {
  conditions: RadioConditions;
  /** Every link is taken. */
  full: boolean;
  /** Since this phone last stored something, or began discovery. */
  quietForMs: number;
}

const EAGER: ScanDuty = { onMs: 8000, offMs: 2000 };
const WATCHFUL: ScanDuty = { onMs: 2000, offMs: 10_000 };
const RESTING: ScanDuty = { onMs: 2000, offMs: 28_000 };
/** iOS paces a background scan itself, and no timer would run to restart one. */
const LEFT_TO_IOS: ScanDuty = { onMs: 60_000, offMs: 0 };

/**
 * Whoever holds news does the looking. A resting phone still advertises, so
 * they find it.
 */
export function scanDuty({
  conditions,
  full,
  quietForMs,
}: ScanSituation): ScanDuty {
  if (conditions.foreground) return full ? WATCHFUL : EAGER;
  if (conditions.platform === "ios") return LEFT_TO_IOS;
  const mayRest =
    full || isBatteryLow(conditions) || quietForMs > QUIET_AFTER_MS;
  return mayRest && conditions.canAdvertise ? RESTING : WATCHFUL;
}
