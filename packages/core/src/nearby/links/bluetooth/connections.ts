import { Alarm } from "../alarm";
import type { Cancel } from "../../../ports";
import type { FramedStream, Wire } from "../framing/framedStream";
import type { Neighbour } from "../neighbours";
import type { CentralEvent, PeripheralEvent, RadioPorts } from "../radioPorts";
import type { OpenLink, Surroundings } from "../surroundings";

const DIAL_TIMEOUT_MS = 10_000;
/** The stack notices a phone that has left; this is for an app that has died. */
const PROBE_AFTER_MS = 60_000;
/** A hello, and perhaps a goodbye. */
const MOST_EARLY_FRAMES = 2;

interface Dial {
  address: string;
  /** The host speaks first, and may do so before `connect` resolves. */
  earlyFrames: Uint8Array[];
  fail(error: unknown): void;
}

/** Turns Bluetooth connections, made from either side, into links. */
export class Connections {
  private readonly dialled = new Map<string, FramedStream>();
  private readonly hosted = new Map<
    string,
    { wire: Wire; stream: FramedStream }
  >();
  private dialling?: Dial;

  constructor(
    private readonly radios: RadioPorts,
    private readonly around: Surroundings,
    private readonly openLink: OpenLink,
  ) {}

  start(): Cancel {
    const subscriptions = [
      this.radios.central.subscribe((event) => this.onCentral(event)),
      this.radios.peripheral.subscribe((event) => this.onPeripheral(event)),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      this.cancelDial();
      for (const stream of this.dialled.values()) stream.abort("done");
      for (const { stream } of this.hosted.values()) stream.abort("done");
    };
  }

  /** Greeting, linked or saying goodbye. */
  isConnectedTo(address: string): boolean {
    return this.dialled.has(address);
  }

  /** Resolves to whether it connected. Only one dial may be under way. */
  dial(neighbour: Neighbour, address: string): Promise<boolean> {
    const timeout = new Alarm(this.around.clock);
    return new Promise((resolve) => {
      const settle = (connected: boolean) => {
        if (this.dialling !== dial) return false;
        this.dialling = undefined;
        timeout.clear();
        resolve(connected);
        return true;
      };
      const dial: Dial = {
        address,
        earlyFrames: [],
        fail: (error) => {
          if (!settle(false)) return;
          this.around.log.failed("dial", error);
          // Android leaks a client for each failed connection left unclosed.
          this.hangUp(address);
        },
      };
      this.dialling = dial;
      timeout.set(DIAL_TIMEOUT_MS, () => dial.fail("timed out"));
      this.radios.central.connect(address).then(({ frameBytes }) => {
        if (settle(true)) this.connected(neighbour, dial, frameBytes);
        else if (this.isUnwanted(address)) this.hangUp(address);
      }, dial.fail);
    });
  }

  cancelDial(): void {
    this.dialling?.fail("cancelled");
  }

  private isUnwanted(address: string): boolean {
    return this.dialling?.address !== address && !this.dialled.has(address);
  }

  private hangUp(address: string): void {
    this.around.log.watch(
      "hanging up",
      this.radios.central.disconnect(address),
    );
  }

  private connected(dialled: Neighbour, dial: Dial, frameBytes: number): void {
    const { address, earlyFrames } = dial;
    const wire: Wire = {
      frameBytes,
      probeAfterMs: PROBE_AFTER_MS,
      send: (frame) => this.radios.central.write(address, frame),
      drop: () => {
        this.dialled.delete(address);
        this.hangUp(address);
      },
    };
    const how = { transport: "ble", role: "initiator", dialled } as const;
    const { stream } = this.openLink(wire, how);
    this.dialled.set(address, stream);
    for (const frame of earlyFrames) stream.receive(frame);
  }

  private onCentral(event: CentralEvent): void {
    if (event.type !== "frame" && event.type !== "disconnected") return;
    const stream = this.dialled.get(event.address);
    if (event.type === "disconnected") return stream?.abort("lost");
    if (stream) return stream.receive(event.bytes);
    const { dialling } = this;
    if (
      dialling?.address === event.address &&
      dialling.earlyFrames.length < MOST_EARLY_FRAMES
    )
      dialling.earlyFrames.push(event.bytes);
  }

  private onPeripheral(event: PeripheralEvent): void {
    const hosted = this.hosted.get(event.central);
    if (event.type === "frame") return hosted?.stream.receive(event.bytes);
    if (event.type === "frameSize") {
      if (hosted) hosted.wire.frameBytes = event.frameBytes;
      return;
    }
    // The central has gone or begun afresh, so there is nobody to hang up on.
    this.hosted.delete(event.central);
    hosted?.stream.abort("lost");
    if (event.type === "subscribed") this.host(event.central, event.frameBytes);
  }

  private host(central: string, frameBytes: number): void {
    const { peripheral } = this.radios;
    const wire: Wire = {
      frameBytes,
      // Later than the dialler, so that one probe serves both.
      probeAfterMs: PROBE_AFTER_MS * 1.1,
      send: (frame) => peripheral.notify(central, frame),
      drop: () => {
        if (this.hosted.delete(central))
          this.around.log.watch("hanging up", peripheral.disconnect(central));
      },
    };
    const how = { transport: "ble", role: "responder" } as const;
    this.hosted.set(central, { wire, stream: this.openLink(wire, how).stream });
  }
}
