export interface StreamListener {
  /** Chunks may be cut anywhere. The listener may keep them. */
  onData(bytes: Uint8Array): void;
  /** Called once, whichever side closed or however the link was lost. */
  onClose(): void;
}

/** A reliable, ordered stream of bytes: what a link gives the exchange. */
export interface ByteStream {
  /** Called once. Bytes that came earlier are delivered first. */
  listen(listener: StreamListener): void;
  /**
   * Resolves when the link has little left to send, so a writer that waits can
   * still put urgent bytes near the front. Resolves on a closed stream too.
   */
  write(bytes: Uint8Array): Promise<void>;
  /** Sends what was written if it can do so soon, then closes. */
  close(): void;
}

/** The side that dialled is the initiator. */
export type Role = "initiator" | "responder";

/** What private messages need from one encrypted link. */
export interface EnvelopeLink {
  role: Role;
  /** The same on both sides, and different for each link. */
  handshakeHash: Uint8Array;
  /** Up to `MAX_ENVELOPE_BYTES`. Goes after safety updates and before posts. */
  send(envelope: Uint8Array): void;
}

export const MAX_ENVELOPE_BYTES = 64_000;

/** The exchange carries envelopes and cannot read them. */
export interface EnvelopeCarrier {
  /** Called after each handshake. */
  joined(link: EnvelopeLink): {
    /** The next envelope is handed over once this settles. */
    received(envelope: Uint8Array): Promise<void>;
    left(): void;
  };
}
