import type { Silence, Transport } from "./abilities";
import type { RadioConditions, RadioPermission } from "./radioPorts";

export interface PostCounts {
  sent: number;
  received: number;
  rejected: number;
}

export interface NearbyPeer {
  /** Four hex digits of the neighbour's rotating token. Not an identity. */
  label: string;
  /** Unique in the list. */
  deviceId: string;
  transport: Transport;
  /** By this phone's date, in milliseconds since 1970. */
  lastSeen: number;
  /** `upToDate` may be linked or not; `incompatible` runs another version. */
  status: "found" | "connecting" | "exchanging" | "upToDate" | "incompatible";
  /** From 0 to 1 while exchanging, once the amount is known. */
  progress: number | null;
  counts: PostCounts;
}

/** A phone listed by Wi-Fi Direct on its own. The name is its owner's choice. */
export interface WifiNeighbour {
  address: string;
  name: string;
  status: "available" | "inviting" | "failed";
}

export interface NearbyState {
  /** The discovery toggle: off by default, and remembered. */
  discovery: boolean;
  /** Undefined until they have first been read. */
  conditions: RadioConditions | undefined;
  /** To explain before calling `requestPermissions`. */
  permissionsToAsk: RadioPermission[];
  /** Empty while discovery is off. */
  silences: Silence[];
  /** Discovery is on, and at least one radio can work. */
  active: boolean;
  peers: NearbyPeer[];
  /** Since the app started. */
  counts: PostCounts;
  batteryLow: boolean;
  /** The override: remembered. */
  photosOnLowBattery: boolean;
  /** Low battery is holding photos back. */
  textOnly: boolean;
  /** Searching shows the phone's name, so it is off until the user asks. */
  wifiSearch: "unavailable" | "off" | "on";
  wifiNeighbours: WifiNeighbour[];
}
