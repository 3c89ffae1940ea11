import { sleep } from "@osf/core/ports";
import { WIFI_BYTES_PER_MS, WIFI_DELAY_MS } from "./figures";
import type { WifiChip } from "./wifiChip";
import type { GroupCredentials } from "@osf/core/nearby/links";
import type { Cancel } from "@osf/core/ports";

/** TCP keeps no message boundaries. */
const READ_BYTES = 12_000;

export class Group {
  static readonly OWNER_HOST = "192.168.49.1";
  private readonly clients = new Map<WifiChip, Cancel>();
  private readonly bytesPerMs: number;
  private channelFreeAt = 0;

  constructor(
    readonly owner: WifiChip,
    readonly entry?: GroupCredentials & { joinMs: number },
  ) {
    this.bytesPerMs = owner.radio.air.random.draw(WIFI_BYTES_PER_MS);
    this.enter(owner);
  }

  add(client: WifiChip): void {
    const stopSupervising = client.radio.air.supervise(
      client.radio,
      this.owner.radio,
      {
        inRange: () => {
          for (const socket of client.sockets.values()) {
            socket.flush();
            socket.farEnd.flush();
          }
        },
        lost: () => this.remove(client),
      },
    );
    this.clients.set(client, stopSupervising);
    this.enter(client);
  }

  /** The owner is told nothing when a client goes: its socket just falls silent. */
  remove(chip: WifiChip): void {
    if (chip === this.owner)
      for (const client of this.clients.keys()) this.remove(client);
    this.clients.get(chip)?.();
    this.clients.delete(chip);
    chip.group = undefined;
    for (const socket of chip.sockets.values()) socket.drop();
    chip.events.emit({ type: "group", group: null });
  }

  openSocket(client: WifiChip): void {
    const near = new Socket(this, client);
    const far = new Socket(this, this.owner);
    near.farEnd = far;
    far.farEnd = near;
    far.chip.events.emit({ type: "opened", socket: far.id, dialled: false });
    near.chip.events.emit({ type: "opened", socket: near.id, dialled: true });
  }

  /** Books the shared channel, and returns when the bytes start and finish. */
  book(bytes: number): { startMs: number; endMs: number } {
    const now = this.owner.radio.air.clock.uptime();
    const start = Math.max(now, this.channelFreeAt);
    this.channelFreeAt = start + bytes / this.bytesPerMs;
    return { startMs: start - now, endMs: this.channelFreeAt - now };
  }

  private enter(chip: WifiChip): void {
    chip.group = this;
    const group = { isOwner: chip === this.owner, ownerHost: Group.OWNER_HOST };
    chip.events.emit({ type: "group", group });
  }
}

let socketsMade = 0;

/** One end of a TCP connection. */
export class Socket {
  readonly id = ++socketsMade;
  farEnd: Socket = this;
  /** Null is the close, which follows the bytes sent before it. */
  private readonly inFlight: (Uint8Array | null)[] = [];
  private due = 0;

  constructor(
    private readonly group: Group,
    readonly chip: WifiChip,
  ) {
    chip.sockets.set(this.id, this);
  }

  async send(bytes: Uint8Array): Promise<void> {
    for (const { chip } of [this, this.farEnd])
      chip.radio.usage.wifiBytes += bytes.length;
    await sleep(this.chip.radio.air.clock, this.dispatch(bytes.slice()));
  }

  close(): void {
    this.dispatch(null);
    this.drop();
  }

  drop(): void {
    if (this.chip.sockets.delete(this.id))
      this.chip.events.emit({ type: "closed", socket: this.id });
  }

  /** Hands over what is due, unless the two are out of range. */
  flush(): void {
    const { chip, id: socket } = this.farEnd;
    if (!chip.radio.air.inRange(this.chip.radio, chip.radio)) return;
    for (; this.due > 0; this.due--) {
      const bytes = this.inFlight.shift();
      if (!bytes) this.farEnd.drop();
      else if (chip.sockets.has(socket))
        for (let at = 0; at < bytes.length; at += READ_BYTES) {
          const read = bytes.subarray(at, at + READ_BYTES);
          chip.events.emit({ type: "data", socket, bytes: read });
        }
    }
  }

  private dispatch(bytes: Uint8Array | null): number {
    const { startMs, endMs } = this.group.book(bytes?.length ?? 0);
    this.inFlight.push(bytes);
    this.chip.radio.air.clock.after(endMs + WIFI_DELAY_MS, () => {
      this.due++;
      this.flush();
    });
    return startMs;
  }
}
