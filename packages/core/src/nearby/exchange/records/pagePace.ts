import { MAX_KEYS } from "../wire/messages";
import { MAX_UNCONFIRMED_BATCHES } from "./windows";

const KEYS = { fewest: 4, first: 16 };
/** Enough to keep Bluetooth full. */
const USUAL_OPEN_PAGES = 3;
/** From offer to stored. Bluetooth cannot carry a full page within `fast`. */
const PAGE_MS = { fast: 250, notFast: 500, quick: 2_000, slow: 6_000 };

/**
 * Fits offers to the link. On a slow one, small pages lose less to a drop and
 * hold claims less long. On a fast one, more pages keep both sides and the
 * verifiers busy at once.
 */
export class PagePace {
  keys = KEYS.first;
  openPages = USUAL_OPEN_PAGES;

  pageEnded(pulled: number, tookMs: number): void {
    if (tookMs < PAGE_MS.quick) this.keys = Math.min(MAX_KEYS, this.keys * 2);
    if (tookMs > PAGE_MS.slow) this.keys = Math.max(KEYS.fewest, this.keys / 2);
    if (tookMs > PAGE_MS.notFast) this.openPages = USUAL_OPEN_PAGES;
    if (tookMs < PAGE_MS.fast && pulled === MAX_KEYS)
      this.openPages = Math.min(MAX_UNCONFIRMED_BATCHES, this.openPages + 1);
  }
}
