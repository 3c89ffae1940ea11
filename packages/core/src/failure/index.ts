/**
 * An error that a user can act on. `osf` prints the message; the app looks the
 * code up in its own catalogue.
 */
export class Failure<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "Failure";
  }
}

export function describeError(error: unknown): string {
  return error instanceof Object && "message" in error
    ? String(error.message)
    : String(error);
}
