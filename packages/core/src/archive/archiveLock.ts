import pLimit from "p-limit";
import { equalBytes, fromBase64, toBase64, toUtf8 } from "../bytes";
import { Failure } from "../failure";
import { jsonWrite } from "../store";
import { cleanPasscode } from "./passcode";
import type { ClockPort, CryptoPort, ScryptCost } from "../ports";
import type { Vault } from "../store";

const COST: ScryptCost = { N: 2 ** 14, r: 8, p: 1 };
const FREE_TRIES = 3;
const FIRST_DELAY_MS = 30_000;
const LONGEST_DELAY_MS = 3_600_000;

export type LockFailure =
  | "archive_locked"
  | "passcode_invalid"
  | "passcode_mismatch"
  | "passcode_wrong"
  | "passcode_wait";

interface Verifier {
  cost: ScryptCost;
  salt: string;
  hash: string;
}

/** Timed on the uptime counter, which no change of date can move. */
interface Failures {
  count: number;
  uptime: number;
  uptimeOrigin: string;
}

function delayAfter(failures: number): number {
  if (failures < FREE_TRIES) return 0;
  const delay = FIRST_DELAY_MS * 2 ** (failures - FREE_TRIES);
  return Math.min(delay, LONGEST_DELAY_MS);
}

export class ArchiveLock {
  private open = false;
  /** Counts lockings, so that a check that was under way cannot undo one. */
  private lockings = 0;
  private failures?: Failures;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly vault: Vault,
    private readonly ports: { clock: ClockPort; crypto: CryptoPort },
    private readonly onChange: () => void,
  ) {
    const saved = vault.getJson<Failures>("failures");
    // After a reboot nothing tells how long has passed, so the wait starts over.
    const comparable = saved?.uptimeOrigin === ports.clock.uptimeOrigin;
    this.failures = saved && !comparable ? this.failedNow(saved.count) : saved;
  }

  get isOpen(): boolean {
    return this.open;
  }

  get hasPasscode(): boolean {
    return this.vault.keys("passcode").length > 0;
  }

  /** Until the next try is allowed. */
  waitMs(): number {
    if (!this.failures) return 0;
    const waited = this.ports.clock.uptime() - this.failures.uptime;
    return Math.max(0, delayAfter(this.failures.count) - Math.max(0, waited));
  }

  requireOpen(): void {
    if (!this.open)
      throw new Failure<LockFailure>(
        "archive_locked",
        "The archive is locked.",
      );
  }

  close(): void {
    this.lockings++;
    this.setOpen(false);
  }

  /**
   * A passcode, once set, is the only way in: whoever holds a phone that has no
   * screen lock could otherwise add one of their own.
   */
  async openByDevice(authenticate: () => Promise<boolean>): Promise<void> {
    if (!this.hasPasscode && (await authenticate())) this.setOpen(true);
  }

  /** Sets the first passcode. It does not open the archive. */
  async setPasscode(typed: string, repeated: string): Promise<void> {
    const passcode = cleanPasscode(typed);
    if (passcode !== cleanPasscode(repeated))
      throw new Failure<LockFailure>(
        "passcode_mismatch",
        "The two passcodes differ.",
      );
    if (this.hasPasscode) this.requireOpen();
    const { crypto } = this.ports;
    const salt = crypto.randomBytes(16);
    const hash = await crypto.scrypt(toUtf8(passcode), salt, COST);
    const verifier: Verifier = {
      cost: COST,
      salt: toBase64(salt),
      hash: toBase64(hash),
    };
    await this.vault.write([jsonWrite("passcode", verifier)]);
    this.onChange();
  }

  openByPasscode(typed: string): Promise<void> {
    const { lockings } = this;
    return this.inTurn(async () => {
      const passcode = cleanPasscode(typed);
      if (this.waitMs() > 0)
        throw new Failure<LockFailure>(
          "passcode_wait",
          "Too many wrong passcodes. Wait, then try again.",
        );
      // Counted first, so that killing the app during the check gains no try.
      const failed = this.failedNow((this.failures?.count ?? 0) + 1);
      await this.vault.write([jsonWrite("failures", failed)]);
      if (!(await this.matches(passcode))) {
        this.failures = failed;
        this.onChange();
        throw new Failure<LockFailure>("passcode_wrong", "Wrong passcode.");
      }
      await this.vault.write([jsonWrite("failures", undefined)]);
      this.failures = undefined;
      this.setOpen(lockings === this.lockings);
    });
  }

  private async matches(passcode: string): Promise<boolean> {
    const verifier = this.vault.getJson<Verifier>("passcode");
    if (!verifier) return false;
    const { cost, salt, hash } = verifier;
    const { crypto } = this.ports;
    const tried = await crypto.scrypt(toUtf8(passcode), fromBase64(salt), cost);
    return equalBytes(tried, fromBase64(hash));
  }

  private failedNow(count: number): Failures {
    const { clock } = this.ports;
    return { count, uptime: clock.uptime(), uptimeOrigin: clock.uptimeOrigin };
  }

  private setOpen(open: boolean): void {
    this.open = open;
    this.onChange();
  }
}
