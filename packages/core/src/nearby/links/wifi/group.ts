import { Alarm } from "../alarm";
import { frameReader, SOCKET_FRAME_BYTES, withLength } from "./socketFrames";
import type { Link } from "../link";
import type {
  WifiAnswer,
  WifiDirectPort,
  WifiEvent,
  WifiGroup,
} from "../radioPorts";
import type { OpenLink, Surroundings } from "../surroundings";

const WIFI_PORT = 47_631;
const BUSY_RETRIES = 5;
const RETRY_MS = 1000;
const DIAL_TIMEOUT_MS = 3000;
/** An owner is not told when its client walks off, and a photo is waiting. */
const PROBE_AFTER_MS = 3000;

export interface GroupPlan {
  /** The time allowed to get from nothing to a link. */
  withinMs: number;
  /** A link that has been idle this long ends, and the group with it. */
  idleMs: number;
  /** This phone owns the group, and is listening. */
  onHosting?(): void;
  /** `link` is there if the group got as far as one. */
  onEnd(link: Link | undefined): void;
}

/** One group with one neighbour: from asking for it until it is removed. */
export class Group {
  private readonly deadline: Alarm;
  private readonly retry: Alarm;
  /** Until Android takes a request of ours, any group is some other app's. */
  private ours = false;
  private formed?: WifiGroup;
  private open?: { socket: number; link: Link; read(bytes: Uint8Array): void };
  private ended = false;

  constructor(
    private readonly wifi: WifiDirectPort,
    private readonly around: Surroundings,
    private readonly openLink: OpenLink,
    private readonly plan: GroupPlan,
  ) {
    this.retry = new Alarm(around.clock);
    this.deadline = new Alarm(around.clock);
    this.deadline.set(plan.withinMs, () => this.fail("timed out"));
  }

  get hasLink(): boolean {
    return this.open !== undefined;
  }

  /** Makes, joins or invites, trying again while Android says BUSY. */
  async request(ask: () => Promise<WifiAnswer>, tries = 0): Promise<void> {
    this.ours = true;
    try {
      if ((await ask()) === "started") {
        // It was given up while Android was still thinking about it.
        if (this.ended) this.leave();
        return;
      }
      this.ours = false;
      if (tries === BUSY_RETRIES) return this.fail("busy");
      if (!this.ended)
        this.retry.set(RETRY_MS, () => void this.request(ask, tries + 1));
    } catch (error) {
      this.ours = false;
      this.fail(error);
    }
  }

  /** The user accepted the system's invitation. */
  adopt(group: WifiGroup): void {
    this.ours = true;
    this.onEvent({ type: "group", group });
  }

  /** Starts or stops the countdown to removing an idle group. */
  followLink(): void {
    const link = this.open?.link;
    if (!link?.idle) this.deadline.clear();
    else if (!this.deadline.isSet)
      this.deadline.set(this.plan.idleMs, () => link.stream.close());
  }

  onEvent(event: WifiEvent): void {
    const { open } = this;
    if (event.type === "group") {
      // Android also reports "no group" on the way to forming one.
      if (!event.group && this.formed) this.end();
      if (event.group && this.ours && !this.formed) this.enter(event.group);
    } else if (event.type === "opened") {
      if (!open) this.link(event.socket, event.dialled);
      else
        this.around.log.watch("closing", this.wifi.closeSocket(event.socket));
    } else if (event.type !== "devices" && event.socket === open?.socket) {
      if (event.type === "data") open.read(event.bytes);
      else this.end();
    }
  }

  end(): void {
    if (this.ended) return;
    this.ended = true;
    const { wifi, open, around } = this;
    this.deadline.clear();
    this.retry.clear();
    open?.link.stream.abort("lost");
    if (open) around.log.watch("closing", wifi.closeSocket(open.socket));
    if (this.formed?.isOwner) around.log.watch("closing", wifi.stopListening());
    if (this.ours) this.leave();
    this.plan.onEnd(open?.link.session && open.link);
  }

  private leave(): void {
    this.around.log.watch("leaving the group", this.wifi.leaveGroup());
  }

  private fail(error: unknown): void {
    if (!this.ended) this.around.log.failed("Wi-Fi Direct", error);
    this.end();
  }

  private enter(group: WifiGroup): void {
    this.formed = group;
    this.around.log.add(
      `group formed, as ${group.isOwner ? "owner" : "client"}`,
    );
    void this.openSocket(group);
  }

  /** The owner's address, or its listener, may come up a moment after the group. */
  private async openSocket(group: WifiGroup): Promise<void> {
    const { wifi } = this;
    const { isOwner, ownerHost } = group;
    try {
      if (!isOwner)
        return await wifi.dial(ownerHost, WIFI_PORT, DIAL_TIMEOUT_MS);
      await wifi.listen(ownerHost, WIFI_PORT);
      if (!this.ended) this.plan.onHosting?.();
    } catch (error) {
      if (this.ended) return;
      this.around.log.failed("socket", error);
      this.retry.set(RETRY_MS, () => void this.openSocket(group));
    }
  }

  private link(socket: number, dialled: boolean): void {
    this.deadline.clear();
    const link = this.openLink(
      {
        frameBytes: SOCKET_FRAME_BYTES,
        probeAfterMs: PROBE_AFTER_MS,
        send: (frame) => this.wifi.send(socket, withLength(frame)),
        drop: () => this.end(),
      },
      { transport: "wifi_direct", role: dialled ? "initiator" : "responder" },
    );
    const read = frameReader((frame) => link.stream.receive(frame));
    this.open = { socket, link, read };
  }
}
