import { Group } from "./group";
import type { Cancel } from "../../../ports";
import type { WifiDirectPort } from "../radioPorts";
import type { OpenLink, Surroundings } from "../surroundings";
import type { GroupPlan } from "./group";

/** A phone is in one group at a time. */
export class GroupSlot {
  current?: Group;
  private unsubscribe?: Cancel;

  constructor(
    private readonly wifi: WifiDirectPort,
    private readonly around: Surroundings,
    private readonly openLink: OpenLink,
  ) {}

  /** Ahead of any group, since the library can only start up on screen. */
  start(): void {
    this.unsubscribe ??= this.wifi.subscribe((event) =>
      this.current?.onEvent(event),
    );
  }

  stop(): void {
    this.current?.end();
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }

  /** Undefined while the slot is taken. */
  claim(plan: GroupPlan): Group | undefined {
    if (this.current) return undefined;
    this.current = new Group(this.wifi, this.around, this.openLink, {
      ...plan,
      onEnd: (link) => {
        this.current = undefined;
        plan.onEnd(link);
      },
    });
    return this.current;
  }
}
