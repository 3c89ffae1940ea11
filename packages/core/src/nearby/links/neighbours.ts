import type { Transport } from "./abilities";
import type { Link } from "./link";
import type { PostCounts } from "./nearbyState";
import type { ClockPort } from "../../ports";
import type { Candidate } from "./policies/dialling";

/** A phone as long as its token lasts. Times are uptimes. */
export interface Neighbour extends Candidate {
  readonly id: number;
  token?: string;
  /** Its advert may linger for a moment after it has rotated. */
  formerToken?: string;
  /** Where its advert was last seen, and when. */
  sighting?: { address: string; at: number };
  seenAt: number;
  transport: Transport;
  links: Partial<Record<Transport, Link>>;
  /** From links that have ended. */
  counts: PostCounts;
  incompatible: boolean;
  failures: number;
  restsUntil: number;
  wantedSince?: number;
  /** Photos that it offered, and that another link was fetching when it left. */
  awaitedPhotos?: string[];
}

/** Several background scans, so that one that misses it changes nothing. */
const LISTED_MS = 45_000;
const REMEMBERED_MS = 20 * 60_000;
const MOST_NEIGHBOURS = 200;

export function linksOf({ links }: Neighbour): Link[] {
  return Object.values(links);
}

const isLinked = (neighbour: Neighbour) => linksOf(neighbour).length > 0;

export class Neighbours {
  all: Neighbour[] = [];
  private made = 0;

  constructor(private readonly clock: ClockPort) {}

  /** Without its token, an iPhone cannot be told from one that is listed. */
  listed(): Neighbour[] {
    const since = this.clock.uptime() - LISTED_MS;
    return this.all.filter(
      (neighbour) =>
        neighbour.token && (neighbour.seenAt > since || isLinked(neighbour)),
    );
  }

  sighted(address: string, token: string | undefined): Neighbour {
    const atAddress = this.all.find(
      ({ sighting }) => sighting?.address === address,
    );
    const neighbour = token ? this.identify(token, atAddress) : atAddress;
    const seen = neighbour ?? this.add();
    seen.seenAt = this.clock.uptime();
    seen.sighting = { address, at: seen.seenAt };
    // The scan response that holds the token does not come with every advert.
    seen.advertisedToken = token ?? seen.advertisedToken;
    return seen;
  }

  /** The neighbour with this token. `presumed` is who we took it for. */
  identify(token: string, presumed?: Neighbour): Neighbour {
    const known = this.all.find(
      (other) => other.token === token || other.formerToken === token,
    );
    const isFree = presumed && presumed !== known && !isLinked(presumed);
    if (known) {
      if (isFree) this.absorb(known, presumed);
      return known;
    }
    const neighbour =
      isFree && this.all.includes(presumed) ? presumed : this.add();
    neighbour.token = token;
    return neighbour;
  }

  /** A linked neighbour says which token it will use from now on. */
  rotated(neighbour: Neighbour, token: string): void {
    const early = this.all.find((other) => other.token === token);
    if (early && isLinked(early)) return;
    if (early) this.absorb(neighbour, early);
    neighbour.formerToken = neighbour.token;
    neighbour.token = token;
  }

  forgetUnlinked(): void {
    this.all = this.all.filter(isLinked);
  }

  private absorb(neighbour: Neighbour, double: Neighbour): void {
    neighbour.sighting = double.sighting ?? neighbour.sighting;
    this.all = this.all.filter((other) => other !== double);
  }

  private add(): Neighbour {
    const now = this.clock.uptime();
    this.all = this.all.filter(
      (other) => now - other.seenAt < REMEMBERED_MS || isLinked(other),
    );
    if (this.all.length >= MOST_NEIGHBOURS) {
      const stalest = this.all
        .filter((other) => !isLinked(other))
        .reduce((a, b) => (b.seenAt < a.seenAt ? b : a));
      this.all.splice(this.all.indexOf(stalest), 1);
    }
    const neighbour: Neighbour = {
      id: ++this.made,
      advertisedToken: undefined,
      visit: undefined,
      seenAt: now,
      transport: "ble",
      links: {},
      counts: { sent: 0, received: 0, rejected: 0 },
      incompatible: false,
      failures: 0,
      restsUntil: 0,
    };
    this.all.push(neighbour);
    return neighbour;
  }
}
