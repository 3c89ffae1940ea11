import { linksOf } from "./neighbours";
import type { Link } from "./link";
import type { NearbyPeer, PostCounts } from "./nearbyState";
import type { Neighbour } from "./neighbours";
import type { ClockPort } from "../../ports";

const LABEL_DIGITS = 4;

export function addCounts(counts: PostCounts, link: Link): PostCounts {
  const { sent, received, rejected } = link.session!.status();
  return {
    sent: counts.sent + sent,
    received: counts.received + received,
    rejected: counts.rejected + rejected,
  };
}

export function describePeer(
  neighbour: Neighbour,
  isBeingDialled: boolean,
  clock: ClockPort,
): NearbyPeer {
  const links = linksOf(neighbour);
  const busy = links.filter(({ idle }) => !idle);
  const unseenMs = links.length > 0 ? 0 : clock.uptime() - neighbour.seenAt;
  const status = (): NearbyPeer["status"] => {
    if (neighbour.incompatible) return "incompatible";
    if (links.length > 0) return busy.length > 0 ? "exchanging" : "upToDate";
    if (isBeingDialled) return "connecting";
    return neighbour.visit?.finished ? "upToDate" : "found";
  };
  return {
    label: neighbour.token!.slice(0, LABEL_DIGITS),
    deviceId: String(neighbour.id),
    transport: neighbour.links.wifi_direct
      ? "wifi_direct"
      : neighbour.transport,
    lastSeen: Math.round(clock.now() - unseenMs),
    status: status(),
    progress: busy.at(-1)?.progress() ?? null,
    counts: links.reduce(addCounts, neighbour.counts),
  };
}
