import { pino } from "pino";
import type { DestinationStream } from "pino";

/** Where it happened, and never its message, which may quote what was sent. */
function describeFault(error: unknown) {
  const { name, code, message, stack } = Object(error) as NodeJS.ErrnoException;
  const frames = stack?.replace(message, "").match(/(?<=^ {4}at ).*/gm);
  return { type: name, code, frames: frames?.slice(0, 8) };
}

/** Logs faults alone: no requests, addresses, tokens or content. */
export function faultLogger(destination: DestinationStream) {
  const logger = pino({ base: undefined }, destination);
  return (during: string, error: unknown) =>
    logger.error({ during, ...describeFault(error) }, "fault");
}
