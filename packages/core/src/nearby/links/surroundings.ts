import type { ClockPort, CryptoPort } from "../../ports";
import type { Role } from "../stream";
import type { Transport } from "./abilities";
import type { Wire } from "./framing/framedStream";
import type { Link } from "./link";
import type { Neighbour } from "./neighbours";
import type { RadioLog } from "./radioLog";

/** What each part of the link manager is handed. */
export interface Surroundings {
  clock: ClockPort;
  crypto: CryptoPort;
  log: RadioLog;
  /** Something that the Nearby screen shows may have changed. */
  onChange(): void;
}

/** Starts a link on a wire that has just come up. */
export type OpenLink = (
  wire: Wire,
  how: { transport: Transport; role: Role; dialled?: Neighbour },
) => Link;

/** From 0 to 1. */
export function luck({ crypto }: Surroundings): number {
  return crypto.randomBytes(1)[0]! / 256;
}
