import { Failure } from "../../failure";
import type { LinkFailure } from "./api";

/** Ends the link unless the neighbour has kept to the protocol. */
export function demand(kept: unknown, breach: string): asserts kept {
  if (!kept) throw violation(breach);
}

export function violation(breach: string): Failure<LinkFailure> {
  return new Failure("peer_misbehaved", `The neighbour sent ${breach}.`);
}
