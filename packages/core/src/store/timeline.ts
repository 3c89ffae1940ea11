import { jsonWrite } from "./vault";
import type { ClockPort } from "../ports";
import type { Vault } from "./vault";

export const HOUR_MS = 3_600_000;
/** How long a post keeps travelling nearby. */
export const WINDOW_MS = 7 * 24 * HOUR_MS;
/** No post is older than this product, so an earlier date is a clock's fault. */
export const EARLIEST_REAL_TIME = Date.UTC(2026, 0, 1);

const KEY = "timeline";
const JUMP_MS = 60_000;

interface Anchor {
  steady: number;
  date: number;
  uptime: number;
  uptimeOrigin: string;
}

/** The age at which a record starts when it comes from a server or a file. */
export function ageFromDate(createdAt: number, now: number): number {
  return createdAt < EARLIEST_REAL_TIME ? 0 : Math.max(0, now - createdAt);
}

function elapsedSince(anchor: Anchor, clock: ClockPort): number {
  if (anchor.uptimeOrigin === clock.uptimeOrigin)
    return Math.max(0, clock.uptime() - anchor.uptime);
  // Across a reboot only the date is left, unless it has just come right.
  const cameRight =
    anchor.date < EARLIEST_REAL_TIME && clock.now() >= EARLIEST_REAL_TIME;
  return cameRight ? 0 : Math.max(0, clock.now() - anchor.date);
}

/**
 * Steady time: milliseconds that only count up, whatever is done to the phone's
 * date. Ages are measured on it.
 */
export class Timeline {
  private anchor: Anchor;

  constructor(
    private readonly vault: Vault,
    private readonly clock: ClockPort,
  ) {
    const saved = vault.getJson<Anchor>(KEY);
    this.anchor = this.anchorAt(
      saved ? saved.steady + elapsedSince(saved, clock) : 0,
    );
    // Unsaved, a correction would count as time passed after the next reboot.
    if (saved?.uptimeOrigin === clock.uptimeOrigin && this.jumpedSince(saved))
      this.anchorAgain();
  }

  now(): number {
    return (
      this.anchor.steady + Math.round(this.clock.uptime() - this.anchor.uptime)
    );
  }

  /** Add to a steady time to get the date. Changes only when the date jumps. */
  dateOffset(): number {
    if (this.jumpedSince(this.anchor)) this.anchorAgain();
    return this.anchor.date - this.anchor.steady;
  }

  /** Saved with each batch of posts, so that none is born after "now". */
  checkpoint() {
    return jsonWrite(KEY, this.anchorAt(this.now()));
  }

  private jumpedSince({ date, steady }: Anchor): boolean {
    return Math.abs(this.clock.now() - date - (this.now() - steady)) > JUMP_MS;
  }

  private anchorAgain(): void {
    this.anchor = this.anchorAt(this.now());
    // The next post that is stored saves it again.
    this.vault.write([this.checkpoint()]).catch(() => {});
  }

  private anchorAt(steady: number): Anchor {
    const { clock } = this;
    return {
      steady: Math.round(steady),
      date: clock.now(),
      uptime: clock.uptime(),
      uptimeOrigin: clock.uptimeOrigin,
    };
  }
}
