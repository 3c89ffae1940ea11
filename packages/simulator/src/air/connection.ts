import { frameBytesAt } from "@osf/core/nearby/links";
import { bluetoothBytesPerMs, ROUND_TRIP_MS } from "./figures";
import type { Radio } from "./radio";
import type { Cancel } from "@osf/core/ports";

const ATT_HEADER_BYTES = 3;

/** A Bluetooth connection with its service subscribed. */
export class Connection {
  readonly frameBytes: number;
  readonly bytesPerMs: number;
  /** What the host calls the dialler: not the address that it advertises. */
  readonly central: string;
  private readonly oneWayMs: number;
  private readonly stopSupervising: Cancel;
  /** The one frame from each side that the stack has yet to take. */
  private readonly pending = new Map<Radio, (error: Error) => void>();
  private stalled: (() => void)[] = [];
  /** Real timers may fire out of order, so each takes the oldest frame. */
  private readonly inFlight: { from: Radio; bytes: Uint8Array }[] = [];
  private ended = false;

  constructor(
    readonly dialler: Radio,
    readonly host: Radio,
    readonly address: string,
  ) {
    const { air } = dialler;
    const mtu = Math.min(dialler.mtu, host.mtu);
    this.frameBytes = frameBytesAt(mtu);
    this.bytesPerMs = air.random.draw(bluetoothBytesPerMs(mtu));
    this.oneWayMs = air.random.draw(ROUND_TRIP_MS) / 2;
    this.central = air.newAddress();
    this.stopSupervising = air.supervise(dialler, host, {
      inRange: () => this.stalled.splice(0).forEach((resume) => resume()),
      lost: () => this.end(),
    });
    dialler.connections.add(this);
    host.connections.add(this);
    const { central, frameBytes } = this;
    host.peripheral.events.emit({ type: "subscribed", central, frameBytes });
  }

  /** Resolves as the frame starts to go out. */
  send(from: Radio, frame: Uint8Array): Promise<void> {
    const { air } = from;
    if (frame.length > this.frameBytes)
      return Promise.reject(air.violation("A frame was too large."));
    if (this.pending.has(from))
      return Promise.reject(air.violation("Two writes at once."));
    return new Promise((resolve, reject) => {
      this.pending.set(from, reject);
      const transmit = () =>
        this.transmit(from, frame.slice(), () => {
          this.pending.delete(from);
          resolve();
        });
      if (air.inRange(this.dialler, this.host)) transmit();
      else this.stalled.push(transmit);
    });
  }

  /** Frames still on their way are lost. Whoever hung up gets no event. */
  end(by?: Radio): void {
    if (this.ended) return;
    this.ended = true;
    const { dialler, host, address, central } = this;
    this.stopSupervising();
    dialler.connections.delete(this);
    host.connections.delete(this);
    for (const reject of this.pending.values())
      reject(new Error("Disconnected."));
    if (by !== dialler)
      dialler.central.events.emit({ type: "disconnected", address });
    if (by !== host)
      host.peripheral.events.emit({ type: "disconnected", central });
  }

  private transmit(from: Radio, bytes: Uint8Array, taken: () => void): void {
    const { dialler, host, frameBytes } = this;
    const { air } = from;
    const now = air.clock.uptime();
    // A full frame goes at exactly the link's rate, and a short one pays more.
    const airMs =
      ((bytes.length + ATT_HEADER_BYTES) / (frameBytes + ATT_HEADER_BYTES)) *
      (frameBytes / this.bytesPerMs);
    const start = Math.max(now, dialler.aerialFreeAt, host.aerialFreeAt);
    for (const radio of [dialler, host]) {
      radio.aerialFreeAt = start + airMs;
      radio.usage.airMs += airMs;
      radio.usage.bluetoothBytes += bytes.length;
    }
    air.listener?.(bytes);
    this.inFlight.push({ from, bytes });
    if (start === now) taken();
    else air.clock.after(start - now, taken);
    air.clock.after(start + airMs + this.oneWayMs - now, () => this.deliver());
  }

  private deliver(): void {
    const { dialler, host, address, central } = this;
    const { from, bytes } = this.inFlight.shift()!;
    if (this.ended) return;
    if (from === host)
      dialler.central.events.emit({ type: "frame", address, bytes });
    else host.peripheral.events.emit({ type: "frame", central, bytes });
  }
}
