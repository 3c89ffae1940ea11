import type { Cancel } from "../../ports";

export const SERVICE_UUID = "7b1e0f50-5c3a-4d8e-9a41-0f5feed00001";
/** The central writes frames here, without response. */
export const WRITE_UUID = "7b1e0f50-5c3a-4d8e-9a41-0f5feed00002";
/** The peripheral notifies frames here. */
export const NOTIFY_UUID = "7b1e0f50-5c3a-4d8e-9a41-0f5feed00003";

export const REQUESTED_MTU = 517;

/** The most bytes in one write or notification. 514 fails on Android 13. */
export function frameBytesAt(mtu: number): number {
  return Math.min(mtu - 3, 512);
}

/**
 * Every port is `subscribe` plus methods that take and resolve plain data, so
 * any of them can cross a message channel. A rejection's message is only
 * logged. Ports hold no policy: no retries, no timeouts and no queues.
 */
export interface RadioEvents<Event> {
  subscribe(listener: (event: Event) => void): Cancel;
}

export type RadioPermission = "bluetooth" | "location" | "nearbyWifi";

/** `denied` can be asked for again; `blocked` only changes in settings. */
export type PermissionState = "unasked" | "granted" | "denied" | "blocked";

export interface RadioConditions {
  platform: "android" | "ios";
  /** Android's API level; 0 on an iPhone. */
  apiLevel: number;
  /** Those that this platform does not need are ignored. */
  permissions: Record<RadioPermission, PermissionState>;
  bluetooth: "on" | "off" | "unsupported";
  canAdvertise: boolean;
  /** `unsupported` without Wi-Fi Direct, as on every iPhone. */
  wifi: "on" | "off" | "unsupported";
  locationOn: boolean;
  /** The app is on screen. */
  foreground: boolean;
  /** From 0 to 1; 1 when it cannot be read. */
  batteryLevel: number;
  charging: boolean;
}

/** Emits all the conditions whenever one may have changed. */
export interface ConditionsPort extends RadioEvents<RadioConditions> {
  /** Never shows a prompt. */
  read(): Promise<RadioConditions>;
  /** Shows the system's prompts, and resolves once they are answered. */
  request(permissions: RadioPermission[]): Promise<void>;
}

export type CentralEvent =
  /** `advert` is the service data. An iPhone has none. */
  | { type: "sighted"; address: string; advert: Uint8Array | null }
  | { type: "scanFailed"; message: string }
  /** May come before `connect` has resolved. */
  | { type: "frame"; address: string; bytes: Uint8Array }
  | { type: "disconnected"; address: string };

export interface CentralPort extends RadioEvents<CentralEvent> {
  /** Filtered by the service, at low latency, with repeats where allowed. */
  startScan(): Promise<void>;
  stopScan(): Promise<void>;
  /** Connects, asks for the MTU, finds the service and subscribes. */
  connect(address: string): Promise<{ frameBytes: number }>;
  /** Resolves when the stack has taken the frame. One at a time per address. */
  write(address: string, frame: Uint8Array): Promise<void>;
  /** Also cancels a `connect`. Emits nothing; no connection is no error. */
  disconnect(address: string): Promise<void>;
}

export type PeripheralEvent =
  | { type: "subscribed"; central: string; frameBytes: number }
  | { type: "frameSize"; central: string; frameBytes: number }
  | { type: "frame"; central: string; bytes: Uint8Array }
  /** Unsubscribing counts too. */
  | { type: "disconnected"; central: string };

export interface PeripheralPort extends RadioEvents<PeripheralEvent> {
  /**
   * Hosts the service and advertises it, with `advert` as service data in the
   * scan response (an iPhone leaves it out). Calling it again restarts the
   * advert alone, and keeps the centrals.
   */
  advertise(advert: Uint8Array): Promise<void>;
  /** Ends the advert and the service. */
  stop(): Promise<void>;
  /** Resolves when the stack has taken the frame. One at a time per central. */
  notify(central: string, frame: Uint8Array): Promise<void>;
  /** Does nothing on an iPhone, which cannot drop a central. */
  disconnect(central: string): Promise<void>;
}

export interface GroupCredentials {
  /** Starts with `DIRECT-` and two more characters. */
  name: string;
  passphrase: string;
}

export interface WifiGroup {
  isOwner: boolean;
  /** The owner's IP address in the group. */
  ownerHost: string;
}

export interface WifiDevice {
  address: string;
  name: string;
}

/** `started` is Android taking the request; a `group` event tells of success. */
export type WifiAnswer = "started" | "busy";

export type WifiEvent =
  /** The whole list, each time. */
  | { type: "devices"; devices: WifiDevice[] }
  /** A group formed, however it came about, or ended. May repeat. */
  | { type: "group"; group: WifiGroup | null }
  /** The adapter numbers sockets. Comes before any of the socket's data. */
  | { type: "opened"; socket: number; dialled: boolean }
  | { type: "data"; socket: number; bytes: Uint8Array }
  | { type: "closed"; socket: number };

export interface WifiDirectPort extends RadioEvents<WifiEvent> {
  /** Android 10 and later; 2.4 GHz. */
  createGroup(credentials: GroupCredentials): Promise<WifiAnswer>;
  /** Android 10 and later. */
  joinGroup(credentials: GroupCredentials): Promise<WifiAnswer>;
  /** Cancels a join or an invitation, and removes the group if there is one. */
  leaveGroup(): Promise<void>;

  /** Looks for devices, and shows this phone's name to them. */
  startSearch(): Promise<WifiAnswer>;
  stopSearch(): Promise<void>;
  /** The other phone shows the system's invitation. */
  invite(address: string): Promise<WifiAnswer>;

  /** TCP, on that address alone. */
  listen(host: string, port: number): Promise<void>;
  stopListening(): Promise<void>;
  /** Resolves after `opened`, or rejects within `timeoutMs`. */
  dial(host: string, port: number, timeoutMs: number): Promise<void>;
  /** Resolves when the socket can take more, or has closed. */
  send(socket: number, bytes: Uint8Array): Promise<void>;
  /** An unknown socket is no error. */
  closeSocket(socket: number): Promise<void>;
}

/** Only `conditions` is called, beyond `subscribe`, until a radio is usable. */
export interface RadioPorts {
  conditions: ConditionsPort;
  central: CentralPort;
  peripheral: PeripheralPort;
  wifi: WifiDirectPort;
}
