import { abilitiesUnder } from "@osf/core/nearby/links";
import { sleep } from "@osf/core/ports";
import { drawAttempt, GROUP, SIGHTING_CHANCE_PER_SECOND } from "./figures";
import { Outlet } from "./outlet";
import { Group } from "./wifiGroup";
import type { Radio } from "./radio";
import type { Socket } from "./wifiGroup";
import type {
  GroupCredentials,
  WifiAnswer,
  WifiDirectPort,
  WifiEvent,
} from "@osf/core/nearby/links";
import type { Cancel } from "@osf/core/ports";

/** Of the time to make and join a group, the part spent making it. */
const MAKING_SHARE = 0.3;
const SEARCH_LIFE_MS = 120_000;

export class WifiChip {
  readonly events = new Outlet<WifiEvent>();
  readonly address: string;
  readonly sockets = new Map<number, Socket>();
  group?: Group;
  listeningOn?: number;
  /** This many of the next requests for a group are answered BUSY. */
  busyAnswers = 0;
  /** What the user says to the system's invitation. */
  acceptsInvitations = true;
  private cancelForming?: Cancel;
  private cancelSearch?: Cancel;

  constructor(
    readonly radio: Radio,
    private readonly name: string,
  ) {
    this.address = radio.air.newAddress();
  }

  port(): WifiDirectPort {
    return {
      subscribe: this.events.subscribe,
      createGroup: async (credentials) =>
        this.isBusy(credentials) ? "busy" : this.createGroup(credentials),
      joinGroup: async (credentials) =>
        this.isBusy(credentials) ? "busy" : this.joinGroup(credentials),
      invite: async (address) =>
        this.isBusy() ? "busy" : this.invite(address),
      leaveGroup: async () => this.leave(),
      startSearch: async () => this.startSearch(),
      stopSearch: async () => this.stopSearch(),
      listen: async (host, port) => {
        if (this.group?.owner !== this || host !== Group.OWNER_HOST)
          throw new Error("EADDRNOTAVAIL");
        this.listeningOn = port;
      },
      stopListening: async () => void (this.listeningOn = undefined),
      dial: async (_host, port) => {
        await sleep(this.radio.air.clock, 20);
        if (this.group?.owner.listeningOn !== port)
          throw new Error("ECONNREFUSED");
        this.group.openSocket(this);
      },
      send: async (socket, bytes) => this.sockets.get(socket)?.send(bytes),
      closeSocket: async (socket) => this.sockets.get(socket)?.close(),
    };
  }

  reset(): void {
    this.stopSearch();
    this.leave();
    this.listeningOn = undefined;
  }

  leave(): void {
    this.cancelForming?.();
    this.cancelForming = undefined;
    this.group?.remove(this);
  }

  private isBusy(credentials?: GroupCredentials): boolean {
    const { air, conditions } = this.radio;
    const { wifiDirect, wifiUpgrade } = abilitiesUnder(conditions);
    if (!wifiDirect) throw new Error("Wi-Fi Direct is not available.");
    if (credentials && !wifiUpgrade)
      throw air.violation("Groups by name need Android 10.");
    if (credentials && !isWellFormed(credentials))
      throw air.violation("The group's name or passphrase is malformed.");
    if (this.group || this.cancelForming) return true;
    return this.busyAnswers > 0 && this.busyAnswers-- > 0;
  }

  /** Draws one attempt's luck. `begin` gets the time that it will take. */
  private async attempt(begin: (totalMs: number) => void): Promise<WifiAnswer> {
    const { clock, random, reliable } = this.radio.air;
    const { outcome, afterMs } = drawAttempt(GROUP, random, reliable);
    if (outcome === "fails") {
      await sleep(clock, afterMs);
      throw new Error("Wi-Fi Direct error 0");
    }
    if (outcome === "hangs") this.cancelForming = () => {};
    else begin(afterMs);
    return "started";
  }

  private form(afterMs: number, finish: () => void): void {
    this.cancelForming = this.radio.air.clock.after(afterMs, () => {
      this.cancelForming = undefined;
      finish();
    });
  }

  private createGroup(credentials: GroupCredentials): Promise<WifiAnswer> {
    return this.attempt((totalMs) =>
      this.form(totalMs * MAKING_SHARE, () => {
        const joinMs = totalMs * (1 - MAKING_SHARE);
        new Group(this, { ...credentials, joinMs });
      }),
    );
  }

  private joinGroup({ name, passphrase }: GroupCredentials): WifiAnswer {
    const find = () =>
      this.chipsAround().find(
        (chip) =>
          chip.group?.owner === chip &&
          chip.group.entry?.name === name &&
          chip.group.entry.passphrase === passphrase,
      )?.group;
    const joinMs = find()?.entry?.joinMs;
    if (joinMs !== undefined) this.form(joinMs, () => find()?.add(this));
    return "started";
  }

  private invite(address: string): Promise<WifiAnswer> {
    return this.attempt((totalMs) =>
      this.form(totalMs, () => {
        const other = this.chipsAround().find(
          (chip) => chip.address === address,
        );
        if (!other?.cancelSearch || !other.acceptsInvitations || other.group)
          return;
        // Android negotiates who owns the group, and ends both searches.
        const [owner, client] = this.radio.air.random.chance(0.5)
          ? [this, other]
          : [other, this];
        owner.reset();
        client.reset();
        new Group(owner).add(client);
      }),
    );
  }

  private chipsAround(): WifiChip[] {
    return this.radio.air.around(this.radio).map(({ wifi }) => wifi);
  }

  private startSearch(): WifiAnswer {
    const { air, conditions } = this.radio;
    if (!abilitiesUnder(conditions).wifiDirect) return "busy";
    this.stopSearch();
    const endsAt = air.clock.uptime() + SEARCH_LIFE_MS;
    let listed: WifiChip[] = [];
    const look = () => {
      if (air.clock.uptime() >= endsAt) return this.stopSearch();
      this.cancelSearch = air.clock.after(1000, look);
      const found = this.chipsAround().filter(
        (chip) =>
          chip.cancelSearch &&
          (listed.includes(chip) ||
            air.random.chance(SIGHTING_CHANCE_PER_SECOND)),
      );
      if (found.length + listed.length === 0) return;
      listed = found;
      const devices = found.map(({ address, name }) => ({ address, name }));
      this.events.emit({ type: "devices", devices });
    };
    this.cancelSearch = air.clock.after(1000, look);
    return "started";
  }

  private stopSearch(): void {
    this.cancelSearch?.();
    this.cancelSearch = undefined;
  }
}

function isWellFormed({ name, passphrase }: GroupCredentials): boolean {
  return (
    /^DIRECT-[a-zA-Z0-9]{2}.{0,23}$/.test(name) && /^.{8,63}$/.test(passphrase)
  );
}
