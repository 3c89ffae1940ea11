import { Alarm } from "../alarm";
import type { Cancel } from "../../../ports";
import type { WifiNeighbour } from "../nearbyState";
import type { WifiDevice, WifiDirectPort, WifiEvent } from "../radioPorts";
import type { Surroundings } from "../surroundings";
import type { Group } from "./group";
import type { GroupSlot } from "./groupSlot";

/** Android ends a search after two minutes, and whenever a group forms. */
const RENEW_MS = 100_000;
const RETRY_MS = 3000;
/** Someone has to notice the invitation, and accept it. */
const INVITATION_MS = 60_000;
/** Long, since linking again takes a tap on each phone. */
const IDLE_MS = 10 * 60_000;
const MOST_DEVICES = 50;

/** Wi-Fi Direct on its own: lists devices, and links on a tap. */
export class Search {
  private readonly renewal: Alarm;
  private unsubscribe?: Cancel;
  private devices: WifiDevice[] = [];
  private invitation?: { address: string; status: "inviting" | "failed" };
  private group?: Group;

  constructor(
    private readonly wifi: WifiDirectPort,
    private readonly slot: GroupSlot,
    private readonly around: Surroundings,
  ) {
    this.renewal = new Alarm(around.clock);
  }

  get isOn(): boolean {
    return this.unsubscribe !== undefined;
  }

  /** Empty while linked, since a phone is in one group at a time. */
  neighbours(): WifiNeighbour[] {
    if (this.group?.hasLink) return [];
    const { invitation } = this;
    return this.devices.map(({ address, name }) => ({
      address,
      name,
      status: invitation?.address === address ? invitation.status : "available",
    }));
  }

  start(): void {
    if (this.isOn) return;
    this.unsubscribe = this.wifi.subscribe((event) => this.onEvent(event));
    void this.renew();
  }

  /** Also ends the group that the search led to. */
  stop(): void {
    if (!this.isOn) return;
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.group?.end();
    this.renewal.clear();
    this.devices = [];
    this.invitation = undefined;
    this.around.log.watch("ending the search", this.wifi.stopSearch());
  }

  /** A second invitation replaces one that has not been answered. */
  invite(address: string): void {
    if (!this.isOn) return;
    if (!this.group?.hasLink) this.group?.end();
    const group = this.claim();
    this.invitation = { address, status: group ? "inviting" : "failed" };
    void group?.request(() => this.wifi.invite(address));
  }

  private claim(): Group | undefined {
    const group = this.slot.claim({
      withinMs: INVITATION_MS,
      idleMs: IDLE_MS,
      onEnd: (link) => {
        this.group = undefined;
        if (link) this.invitation = undefined;
        else if (this.invitation) this.invitation.status = "failed";
        this.renewal.set(RETRY_MS, () => void this.renew());
        this.around.onChange();
      },
    });
    this.group ??= group;
    return group;
  }

  private onEvent(event: WifiEvent): void {
    if (event.type === "group" && event.group) this.claim()?.adopt(event.group);
    if (event.type !== "devices") return;
    this.devices = event.devices.slice(0, MOST_DEVICES);
    this.around.onChange();
  }

  private async renew(): Promise<void> {
    let started = false;
    try {
      // Searching would slow a group down, or break one that is forming.
      started =
        !this.slot.current && (await this.wifi.startSearch()) === "started";
    } catch (error) {
      this.around.log.failed("search", error);
    }
    if (this.isOn)
      this.renewal.set(started ? RENEW_MS : RETRY_MS, () => void this.renew());
  }
}
