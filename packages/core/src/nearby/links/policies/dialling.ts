/** Most pressing first. */
export const DIAL_REASONS = [
  "stranger",
  "unfinished",
  "company",
  "news",
  "revisit",
] as const;
export type DialReason = (typeof DIAL_REASONS)[number];

/** How the last link with a neighbour ended, if it ended with a goodbye. */
export interface Visit {
  endedAt: number;
  finished: boolean;
}

export interface Dialler {
  token: string;
  isIphone: boolean;
  advertising: boolean;
  links: number;
  /** When this phone last stored something. */
  newsAt: number;
  /** Its dials in a row, since then, that moved nothing. */
  fruitlessVisits: number;
}

export interface Candidate {
  /** Undefined for an iPhone, whose advert cannot hold one. */
  advertisedToken: string | undefined;
  visit: Visit | undefined;
}

const HIGHER_TOKEN_WAITS_MS = 5000;
const SHORTEST_ABSENCE_MS = 10_000;
/** With fewer links a phone could be cut off from what the crowd passes round. */
const ENOUGH_COMPANY = 2;
/** After this many, the crowd is taken to have our news. */
const FRUITLESS_VISITS = 2;
const FIRST_GAP_MS = 5000;
const LONGEST_GAP_MS = 3 * 60_000;
const REVISIT_MS = 10 * 60_000;
/** An Android with news cannot dial an iPhone, so the iPhone looks in sooner. */
const IPHONE_REVISIT_MS = 2 * 60_000;

/** Undefined when there is no call for a link. */
export function reasonToDial(
  self: Dialler,
  { advertisedToken, visit }: Candidate,
  now: number,
): DialReason | undefined {
  if (!self.isIphone && self.advertising && !advertisedToken) return undefined;
  if (!visit) return "stranger";
  const absentMs = now - visit.endedAt;
  if (absentMs < SHORTEST_ABSENCE_MS) return undefined;
  if (!visit.finished) return "unfinished";
  if (self.links < ENOUGH_COMPANY) return "company";
  if (self.newsAt > visit.endedAt && self.fruitlessVisits < FRUITLESS_VISITS)
    return "news";
  const revisitMs =
    self.isIphone || !self.advertising ? IPHONE_REVISIT_MS : REVISIT_MS;
  return absentMs >= revisitMs ? "revisit" : undefined;
}

/**
 * The least time between dials. In company, each visit that moves nothing is a
 * sign that the crowd is up to date. Whoever has news, or no company, still
 * dials at once.
 */
export function dialGapMs({ links, fruitlessVisits }: Dialler): number {
  if (links < ENOUGH_COMPANY || fruitlessVisits < FRUITLESS_VISITS) return 0;
  const doublings = fruitlessVisits - FRUITLESS_VISITS;
  return Math.min(FIRST_GAP_MS * 2 ** doublings, LONGEST_GAP_MS);
}

/** Where both would dial, the higher token gives the lower a head start. */
export function headStartMs(
  self: Dialler,
  { advertisedToken }: Candidate,
  reason: DialReason,
): number {
  const canBeDialled = !self.isIphone && self.advertising;
  const isHigher =
    advertisedToken !== undefined && self.token > advertisedToken;
  return canBeDialled && isHigher && reason !== "news"
    ? HIGHER_TOKEN_WAITS_MS
    : 0;
}
