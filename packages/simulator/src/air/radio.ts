import { abilitiesUnder, REQUESTED_MTU } from "@osf/core/nearby/links";
import { Central } from "./central";
import { Outlet } from "./outlet";
import { Peripheral } from "./peripheral";
import { WifiChip } from "./wifiChip";
import type { Air } from "./air";
import type { Connection } from "./connection";
import type {
  ConditionsPort,
  PermissionState,
  RadioConditions,
  RadioPorts,
} from "@osf/core/nearby/links";

export interface Point {
  x: number;
  y: number;
}

export interface RadioOptions {
  platform?: RadioConditions["platform"];
  apiLevel?: number;
  mtu?: number;
  /** What Wi-Fi Direct shows to others. */
  name?: string;
  conditions?: Partial<RadioConditions>;
}

const IPHONE_MTU = 185;
const RECENT_ANDROID = 34;

/** One phone's hardware: where it is, its switches and its two radios. */
export class Radio {
  position: Point = { x: 0, y: 0 };
  conditions: RadioConditions;
  /** What the user says to a permission prompt. */
  promptAnswer: Exclude<PermissionState, "unasked"> = "granted";
  readonly mtu: number;
  readonly usage = {
    bluetoothBytes: 0,
    wifiBytes: 0,
    dials: 0,
    scanMs: 0,
    /** Sending or receiving Bluetooth frames. */
    airMs: 0,
  };
  readonly connections = new Set<Connection>();
  /** All of a phone's Bluetooth links take turns on one aerial. */
  aerialFreeAt = 0;
  readonly central: Central;
  readonly peripheral: Peripheral;
  readonly wifi: WifiChip;
  private readonly changes = new Outlet<RadioConditions>();
  private boots = 0;

  constructor(
    readonly air: Air,
    { platform = "android", apiLevel, mtu, name, conditions }: RadioOptions,
  ) {
    const isIphone = platform === "ios";
    this.mtu = mtu ?? (isIphone ? IPHONE_MTU : REQUESTED_MTU);
    this.conditions = {
      platform,
      apiLevel: isIphone ? 0 : (apiLevel ?? RECENT_ANDROID),
      permissions: {
        bluetooth: "granted",
        location: "granted",
        nearbyWifi: "granted",
      },
      bluetooth: "on",
      canAdvertise: true,
      wifi: isIphone ? "unsupported" : "on",
      locationOn: true,
      foreground: true,
      batteryLevel: 1,
      charging: false,
      ...conditions,
    };
    this.central = new Central(this);
    this.peripheral = new Peripheral(this);
    this.wifi = new WifiChip(this, name ?? `Phone ${air.radios.length + 1}`);
  }

  get isIphone(): boolean {
    return this.conditions.platform === "ios";
  }

  moveTo(position: Point): void {
    this.position = position;
  }

  setConditions(changes: Partial<RadioConditions>): void {
    this.conditions = { ...this.conditions, ...changes };
    const { bluetooth, wifiDirect } = abilitiesUnder(this.conditions);
    if (!bluetooth) this.resetBluetooth();
    if (!wifiDirect) this.wifi.reset();
    this.changes.emit(this.conditions);
  }

  /** The app starts. Whatever an earlier run held goes dead. */
  boot(): RadioPorts {
    this.kill();
    const boot = this.boots;
    const whileAlive = <Port extends object>(port: Port): Port =>
      Object.fromEntries(
        Object.entries(port).map(([name, method]) => [
          name,
          (...args: unknown[]) =>
            boot === this.boots ? method(...args) : new Promise(() => {}),
        ]),
      ) as Port;
    return {
      conditions: whileAlive(this.conditionsPort()),
      central: whileAlive(this.central.port()),
      peripheral: whileAlive(this.peripheral.port()),
      wifi: whileAlive(this.wifi.port()),
    };
  }

  /** The app dies, and the system clears up after it. */
  kill(): void {
    this.boots++;
    this.changes.clear();
    for (const { events } of [this.central, this.peripheral, this.wifi])
      events.clear();
    this.resetBluetooth();
    this.wifi.reset();
  }

  /** Interference ends every link, with no goodbye. */
  cutLinks(): void {
    for (const connection of this.connections) connection.end();
    this.wifi.leave();
  }

  requireBluetooth(): void {
    if (!abilitiesUnder(this.conditions).bluetooth)
      throw new Error("Bluetooth is not available.");
  }

  private resetBluetooth(): void {
    this.central.reset();
    this.peripheral.reset();
    for (const connection of this.connections) connection.end();
  }

  private conditionsPort(): ConditionsPort {
    return {
      subscribe: this.changes.subscribe,
      read: async () => this.conditions,
      request: async (asked) => {
        const permissions = { ...this.conditions.permissions };
        for (const permission of asked)
          if (["unasked", "denied"].includes(permissions[permission]))
            permissions[permission] = this.promptAnswer;
        this.setConditions({ permissions });
      },
    };
  }
}
