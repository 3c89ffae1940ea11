import { Outlet } from "./outlet";
import type { Connection } from "./connection";
import type { Radio } from "./radio";
import type { PeripheralEvent, PeripheralPort } from "@osf/core/nearby/links";

const ADDRESS_LIFE_MS = 15 * 60_000;
/** What a scan response has left after a 128-bit service data header. */
const MOST_ADVERT_BYTES = 13;

export class Peripheral {
  readonly events = new Outlet<PeripheralEvent>();
  /** As when other apps hold every advertising slot. */
  refusesAdverts = false;
  private advert?: { bytes: Uint8Array; address: string; since: number };

  constructor(private readonly radio: Radio) {}

  get isHosting(): boolean {
    return this.advert !== undefined;
  }

  port(): PeripheralPort {
    const { radio } = this;
    return {
      subscribe: this.events.subscribe,
      advertise: async (bytes) => {
        radio.requireBluetooth();
        if (!radio.conditions.canAdvertise || this.refusesAdverts)
          throw new Error("Advertising is not possible.");
        if (bytes.length > MOST_ADVERT_BYTES)
          throw radio.air.violation("The advert is too large.");
        this.advertise(bytes);
      },
      stop: async () => {
        this.reset();
        for (const connection of radio.connections)
          if (connection.host === radio) connection.end(radio);
      },
      notify: async (central, frame) => {
        const connection = this.connectionFrom(central);
        if (!connection) throw new Error("Not connected.");
        await connection.send(radio, frame);
      },
      disconnect: async (central) => {
        if (!radio.isIphone) this.connectionFrom(central)?.end(radio);
      },
    };
  }

  reset(): void {
    this.advert = undefined;
  }

  seenBy(
    scanner: Radio,
  ): { address: string; advert: Uint8Array | null } | undefined {
    const { air, conditions, isIphone } = this.radio;
    if (!this.advert) return undefined;
    if (isIphone && !conditions.foreground && !scanner.isIphone)
      return undefined;
    if (air.clock.uptime() - this.advert.since > ADDRESS_LIFE_MS)
      this.advertise(this.advert.bytes);
    const { address, bytes } = this.advert;
    return { address, advert: isIphone ? null : bytes };
  }

  private advertise(bytes: Uint8Array): void {
    const { air } = this.radio;
    this.advert = {
      bytes,
      address: air.newAddress(),
      since: air.clock.uptime(),
    };
  }

  private connectionFrom(central: string): Connection | undefined {
    for (const connection of this.radio.connections)
      if (connection.host === this.radio && connection.central === central)
        return connection;
    return undefined;
  }
}
