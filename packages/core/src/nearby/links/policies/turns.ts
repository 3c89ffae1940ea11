export const MOST_LINKS = 4;
const IDLE_TURN_MS = 8000;
const BUSY_TURN_MS = 90_000;

export interface Turn {
  heldMs: number;
  idle: boolean;
}

/**
 * The link that makes room for a waiting neighbour: the oldest idle one, or
 * else one that has been busy for too long. Its transfer resumes later.
 */
export function whoGivesWay<Link extends Turn>(
  links: readonly Link[],
): Link | undefined {
  const oldestFirst = [...links].sort((a, b) => b.heldMs - a.heldMs);
  return links.some(({ idle }) => idle)
    ? oldestFirst.find(({ idle, heldMs }) => idle && heldMs >= IDLE_TURN_MS)
    : oldestFirst.find(({ heldMs }) => heldMs >= BUSY_TURN_MS);
}

/**
 * Of two links with one neighbour, both sides keep the one dialled by the lower
 * token. A side that dials twice has lost its first link, so the new one wins.
 */
export function keepsNewLink(facts: {
  ownToken: string;
  token: string;
  dialledOld: boolean;
  dialledNew: boolean;
}): boolean {
  const { ownToken, token, dialledOld, dialledNew } = facts;
  return dialledOld === dialledNew || dialledNew === ownToken < token;
}
