const QUICK_RETRIES = 3;
const FIRST_RETRY_MS = 500;
const FIRST_REST_MS = 5000;
const LONGEST_REST_MS = 120_000;

/**
 * The wait after the nth failure in a row: three quick retries, then rests that
 * double. `luck`, from 0 to 1, adds up to half, so that two phones fall out of
 * step.
 */
export function retryDelayMs(failures: number, luck: number): number {
  const base =
    failures <= QUICK_RETRIES
      ? FIRST_RETRY_MS * 2 ** (failures - 1)
      : FIRST_REST_MS * 2 ** (failures - QUICK_RETRIES - 1);
  return Math.min(base, LONGEST_REST_MS) * (1 + luck / 2);
}
