import type { Cancel } from "../ports";
import type { SendAnswer } from "./wire";

/** Sealed before it gets here: the relay cannot read it. */
export interface RelayEnvelope {
  /** 1 to 80 ASCII characters. The same id to the same peer is queued once. */
  id: string;
  /** The recipient when sending, and the sender when receiving. */
  peerKey: string;
  nonce: Uint8Array;
  ciphertext: Uint8Array;
}

/** `queued` means that the server holds it, not that it was delivered. */
export type RelayOutcome = SendAnswer["status"] | "offline";

export interface RelayListener {
  /** On each connection, and at once if there is one: resend what waits. */
  connected(): void;
  disconnected?(): void;
  /** One at a time. The server keeps its copy unless this resolves. */
  received(envelope: RelayEnvelope): Promise<void>;
}

export interface Relay {
  readonly connected: boolean;
  /** Never rejects. */
  send(envelope: RelayEnvelope): Promise<RelayOutcome>;
  /** There is one listener; envelopes wait on the server until it is set. */
  listen(listener: RelayListener): Cancel;
}
