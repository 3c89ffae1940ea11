import type { Cancel, ClockPort } from "../../../ports";

const CLAIM_PATIENCE_MS = 10_000;
const SWEEP_MS = 2_500;

export interface Claimant {
  /** The wait is over: the keys are now this link's to fetch, or have arrived. */
  waitEnded(keys: string[]): void;
}

interface Claim {
  holder: Claimant;
  since: number;
  waiters: Claimant[];
}

/** Which link is fetching each record, so that one offered by several comes once. */
export class Claims {
  private readonly claims = new Map<string, Claim>();
  private cancelSweep?: Cancel;

  constructor(
    private readonly clock: ClockPort,
    private readonly hasArrived: (key: string) => boolean,
  ) {}

  /** False when another link holds the key. The claimant then waits its turn. */
  take(key: string, claimant: Claimant): boolean {
    const claim = this.claims.get(key);
    if (!claim) {
      const since = this.clock.uptime();
      this.claims.set(key, { holder: claimant, since, waiters: [] });
      this.scheduleSweep();
      return true;
    }
    if (claim.holder === claimant) return true;
    if (!claim.waiters.includes(claimant)) claim.waiters.push(claimant);
    return false;
  }

  release(keys: Iterable<string>, claimant: Claimant): void {
    const turns = new Map<Claimant, string[]>();
    for (const key of keys) {
      const claim = this.claims.get(key);
      if (claim?.holder !== claimant) continue;
      const arrived = this.hasArrived(key);
      const told = claim.waiters.splice(0, arrived ? Infinity : 1);
      if (arrived || !told[0]) this.claims.delete(key);
      else
        Object.assign(claim, { holder: told[0], since: this.clock.uptime() });
      for (const waiter of told)
        turns.set(waiter, [...(turns.get(waiter) ?? []), key]);
    }
    this.scheduleSweep();
    turns.forEach((theirs, waiter) => waiter.waitEnded(theirs));
  }

  /** For a link that has closed. */
  forget(claimant: Claimant): void {
    for (const claim of this.claims.values())
      claim.waiters = claim.waiters.filter((waiter) => waiter !== claimant);
    this.release([...this.claims.keys()], claimant);
  }

  /** A neighbour cannot hold a post back by offering it and never sending it. */
  private passOnOverdue(): void {
    const cutoff = this.clock.uptime() - CLAIM_PATIENCE_MS;
    const overdue = [...this.claims].filter(([, { since }]) => since <= cutoff);
    const holders = overdue.map(([, { holder }]) => holder);
    for (const holder of new Set(holders)) {
      const held = overdue.filter((_, i) => holders[i] === holder);
      this.release(
        held.map(([key]) => key),
        holder,
      );
    }
  }

  private scheduleSweep(): void {
    if (this.claims.size === 0) {
      this.cancelSweep?.();
      this.cancelSweep = undefined;
      return;
    }
    this.cancelSweep ??= this.clock.after(SWEEP_MS, () => {
      this.cancelSweep = undefined;
      this.passOnOverdue();
      this.scheduleSweep();
    });
  }
}
