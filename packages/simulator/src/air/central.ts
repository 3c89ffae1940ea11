import { Connection } from "./connection";
import { CONNECT, drawAttempt, SIGHTING_CHANCE_PER_SECOND } from "./figures";
import { Outlet } from "./outlet";
import type { Radio } from "./radio";
import type { CentralEvent, CentralPort } from "@osf/core/nearby/links";
import type { Cancel } from "@osf/core/ports";

const SCAN_STARTS_ALLOWED = 5;
const SCAN_STARTS_WINDOW_MS = 30_000;
const SCAN_DOWNGRADED_AFTER_MS = 30 * 60_000;
const MOST_CONNECTIONS = 7;

export class Central {
  readonly events = new Outlet<CentralEvent>();
  private scan?: { startedAt: number; cancel: Cancel };
  private scanStarts: number[] = [];
  private readonly dials = new Map<string, Cancel>();

  constructor(private readonly radio: Radio) {}

  port(): CentralPort {
    return {
      subscribe: this.events.subscribe,
      startScan: async () => this.startScan(),
      stopScan: async () => this.stopScan(),
      connect: (address) => this.connect(address),
      write: async (address, frame) => {
        const connection = this.connectionTo(address);
        if (!connection) throw new Error("Not connected.");
        await connection.send(this.radio, frame);
      },
      disconnect: async (address) => {
        this.dials.get(address)?.();
        this.connectionTo(address)?.end(this.radio);
      },
    };
  }

  reset(): void {
    this.stopScan();
    for (const cancel of this.dials.values()) cancel();
  }

  private connectionTo(address: string): Connection | undefined {
    for (const connection of this.radio.connections)
      if (connection.dialler === this.radio && connection.address === address)
        return connection;
    return undefined;
  }

  private startScan(): void {
    const { air, isIphone } = this.radio;
    this.radio.requireBluetooth();
    this.stopScan();
    const now = air.clock.uptime();
    this.scanStarts = this.scanStarts.filter(
      (at) => now - at < SCAN_STARTS_WINDOW_MS,
    );
    // Android says nothing; the scan simply finds nobody.
    if (!isIphone && this.scanStarts.push(now) > SCAN_STARTS_ALLOWED)
      return void air.violation("Scans were started too often.");
    const reported = new Set<string>();
    const scanOneSecond = (): Cancel =>
      air.clock.after(1000, () => {
        scan.cancel = scanOneSecond();
        if (isIphone || air.clock.uptime() - now < SCAN_DOWNGRADED_AFTER_MS)
          this.look(reported);
      });
    const scan = { startedAt: now, cancel: scanOneSecond() };
    this.scan = scan;
  }

  private stopScan(): void {
    if (!this.scan) return;
    this.scan.cancel();
    this.radio.usage.scanMs +=
      this.radio.air.clock.uptime() - this.scan.startedAt;
    this.scan = undefined;
  }

  private look(reported: Set<string>): void {
    const { radio } = this;
    const dropsRepeats = radio.isIphone && !radio.conditions.foreground;
    for (const other of radio.air.around(radio)) {
      const sighting = other.peripheral.seenBy(radio);
      if (!sighting || !radio.air.random.chance(SIGHTING_CHANCE_PER_SECOND))
        continue;
      if (dropsRepeats && reported.has(sighting.address)) continue;
      reported.add(sighting.address);
      this.events.emit({ type: "sighted", ...sighting });
    }
  }

  private async connect(address: string): Promise<{ frameBytes: number }> {
    const { radio } = this;
    const { air } = radio;
    radio.requireBluetooth();
    if (this.dials.size > 0) throw air.violation("Two dials at once.");
    if (this.connectionTo(address))
      throw air.violation("Dialled an address that is connected.");
    radio.usage.dials++;
    const { outcome, afterMs } = drawAttempt(CONNECT, air.random, air.reliable);
    // The address must answer at the start, and stay in range to the end.
    const target = air
      .around(radio)
      .find((other) => other.peripheral.seenBy(radio)?.address === address);
    return new Promise((resolve, reject) => {
      const fail = (message: string) => {
        cancelTimer();
        this.dials.delete(address);
        reject(new Error(message));
      };
      const cancelTimer = air.clock.after(afterMs, () => {
        if (outcome === "fails") return fail("GATT error 133");
        if (outcome === "hangs" || !target?.peripheral.isHosting) return;
        if (!air.inRange(radio, target)) return;
        if (target.connections.size >= MOST_CONNECTIONS)
          return fail("GATT error 133");
        this.dials.delete(address);
        const { frameBytes } = new Connection(radio, target, address);
        resolve({ frameBytes });
      });
      this.dials.set(address, () => fail("The connection was cancelled."));
    });
  }
}
