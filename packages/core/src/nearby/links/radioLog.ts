import { describeError } from "../../failure";
import type { ClockPort } from "../../ports";

const MOST_LINES = 1000;
const MOST_ERROR_CHARACTERS = 160;
/** Platforms put group names, addresses and device ids in their messages. */
const IDENTIFYING =
  /DIRECT-\S+|"[^"]*"|\b(?:[0-9a-f]{2,12}[:-]){4,}[0-9a-f]{2,12}\b|\b(?:\d{1,3}\.){3}\d{1,3}\b/gi;

/** For a tester to share: states, sizes, rates and errors, in memory only. */
export class RadioLog {
  private readonly lines: string[] = [];
  private readonly startedAt: number;

  constructor(private readonly clock: ClockPort) {
    this.startedAt = clock.uptime();
  }

  /** Takes our own words and numbers, never a token, a name or content. */
  add(line: string): void {
    const seconds = (this.clock.uptime() - this.startedAt) / 1000;
    if (this.lines.push(`${seconds.toFixed(1)} ${line}`) > MOST_LINES)
      this.lines.shift();
  }

  failed(what: string, error: unknown): void {
    const message = describeError(error)
      .replace(IDENTIFYING, "…")
      .replace(/\s+/g, " ");
    this.add(`${what} failed: ${message.slice(0, MOST_ERROR_CHARACTERS)}`);
  }

  /** For a call whose failure changes nothing that we would do next. */
  watch(what: string, call: Promise<unknown>): void {
    call.catch((error) => this.failed(what, error));
  }

  text(): string {
    return this.lines.join("\n");
  }
}
