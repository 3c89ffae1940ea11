import { describeError, Failure } from "../failure";

export type SyncFailure =
  | "no_server"
  | "address_invalid"
  | "address_not_https"
  /** No network, or no answer. */
  | "offline"
  | "timed_out"
  /** Something else answered, such as a captive portal. */
  | "not_our_server"
  /** A proxy answered with an error in the server's place. */
  | "server_unavailable"
  | "unauthorized"
  | "not_found"
  | "rate_limited"
  | "server_full"
  | "server_refused"
  | "server_error"
  | "report_invalid";

const UNANSWERED: readonly SyncFailure[] = [
  "offline",
  "timed_out",
  "not_our_server",
  "server_unavailable",
];

export function syncFailure(code: SyncFailure, message: string) {
  return new Failure<SyncFailure>(code, message);
}

export function failedWith(error: unknown, ...codes: SyncFailure[]): boolean {
  return error instanceof Failure && codes.includes(error.code);
}

/** Our server was not heard from, so the phone counts as offline. */
export function wentUnanswered(error: unknown): boolean {
  return failedWith(error, ...UNANSWERED);
}

export function asFailure(error: unknown): Failure {
  return error instanceof Failure
    ? error
    : new Failure("unexpected", describeError(error), { cause: error });
}
