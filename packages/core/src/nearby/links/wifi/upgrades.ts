import { credentialsFrom, GROUP_SEED_BYTES } from "../notes";
import { retryDelayMs } from "../policies/retries";
import { luck } from "../surroundings";
import type { Link } from "../link";
import type { Note } from "../notes";
import type { WifiDirectPort } from "../radioPorts";
import type { Surroundings } from "../surroundings";
import type { Group } from "./group";
import type { GroupSlot } from "./groupSlot";

/** Less than this crosses Bluetooth about as soon as a group would form. */
const WORTH_A_GROUP_BYTES = 300_000;
const GIVE_UP_MS = 30_000;
const IDLE_MS = 3000;
const NEEDLESS_GROUP_REST_MS = 60_000;

interface Attempt {
  link: Link;
  group: Group;
  step: "asked" | "hosting" | "joining" | "refused";
  /** What the host will offer. */
  seed: Uint8Array;
}

/**
 * Moves a large transfer from Bluetooth to Wi-Fi Direct: one side asks, and the
 * other makes a group and offers it. Bluetooth carries on all the while.
 */
export class Upgrades {
  able = false;
  private attempt?: Attempt;
  private readonly setbacks = new WeakMap<
    Link,
    { failures: number; restsUntil: number }
  >();

  constructor(
    private readonly wifi: WifiDirectPort,
    private readonly slot: GroupSlot,
    private readonly around: Surroundings,
  ) {}

  /** Called as a Bluetooth link makes progress. */
  consider(link: Link): void {
    if (link.idle) return this.abandon(link);
    if (!this.able || this.slot.current) return;
    const waiting = link.session?.status().bytesWaiting ?? 0;
    const restsUntil = this.setbacks.get(link)?.restsUntil ?? 0;
    if (waiting <= WORTH_A_GROUP_BYTES) return;
    if (this.around.clock.uptime() < restsUntil) return;
    if (this.begin(link)) link.sendNote({ type: "askForGroup" });
  }

  /** The link has finished or gone, so a group still forming has no purpose. */
  abandon(link: Link): void {
    const { attempt } = this;
    if (attempt?.link === link && !attempt.group.hasLink) attempt.group.end();
  }

  onNote(link: Link, note: Note): void {
    const attempt = this.attempt?.link === link ? this.attempt : undefined;
    if (note.type === "askForGroup") {
      // When both ask at once, the side that was dialled makes the group.
      if (attempt && link.facts.role === "initiator") return;
      const asked = attempt ?? this.begin(link);
      if (asked?.step === "asked") this.host(asked);
      else if (!asked) link.sendNote({ type: "noGroup" });
    } else if (note.type === "offerGroup" && attempt?.step === "asked") {
      attempt.step = "joining";
      const credentials = credentialsFrom(note.seed);
      void attempt.group.request(() => this.wifi.joinGroup(credentials));
    } else if (note.type === "noGroup" && attempt && !attempt.group.hasLink) {
      attempt.step = "refused";
      attempt.group.end();
    }
  }

  private begin(link: Link): Attempt | undefined {
    if (!this.able) return undefined;
    const seed = this.around.crypto.randomBytes(GROUP_SEED_BYTES);
    const group = this.slot.claim({
      withinMs: GIVE_UP_MS,
      idleMs: IDLE_MS,
      onHosting: () => link.sendNote({ type: "offerGroup", seed }),
      onEnd: (wifiLink) => this.ended(link, wifiLink),
    });
    if (!group) return undefined;
    link.log("tries Wi-Fi Direct");
    this.attempt = { link, group, step: "asked", seed };
    return this.attempt;
  }

  private host(attempt: Attempt): void {
    attempt.step = "hosting";
    const credentials = credentialsFrom(attempt.seed);
    void attempt.group.request(() => this.wifi.createGroup(credentials));
  }

  private ended(link: Link, wifiLink: Link | undefined): void {
    const refused = this.attempt?.step === "refused";
    this.attempt = undefined;
    if (!wifiLink && !refused) link.sendNote({ type: "noGroup" });
    const before = this.setbacks.get(link)?.failures ?? 0;
    const paidOff = !!wifiLink && wifiLink.bytesMoved > WORTH_A_GROUP_BYTES / 2;
    const failures = paidOff ? 1 : before + 1;
    // What was waiting came some other way, so a quick retry would do no better.
    const restMs =
      wifiLink?.idle && !paidOff
        ? NEEDLESS_GROUP_REST_MS
        : retryDelayMs(failures, luck(this.around));
    const restsUntil = this.around.clock.uptime() + restMs;
    this.setbacks.set(link, { failures, restsUntil });
  }
}
