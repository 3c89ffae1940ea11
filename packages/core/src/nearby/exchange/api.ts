import type { Failure } from "../../failure";
import type { Cancel } from "../../ports";
import type { EnvelopeCarrier, Role } from "../stream";

export const MAX_NOTE_BYTES = 512;

export interface ExchangeOptions {
  envelopes?: EnvelopeCarrier;
  /**
   * Awaited after each slice of computing, with the time that the slice would
   * take on a phone. By default it only lets other work run; a simulator lets
   * that much virtual time pass.
   */
  pause?(phoneMs: number): Promise<void>;
}

export interface SessionOptions {
  role: Role;
  /** Whether photos may use this link. True unless given. */
  photos?: boolean;
  /** A fast link takes over a photo that a slow one is fetching. */
  fast?: boolean;
  /**
   * Not done while a photo offered here is coming over another link. For a
   * neighbour that leaves once it is done, and cannot be dialled again.
   */
  waitsForPhotos?: boolean;
}

/** `idle`: both sides have all that they can get from each other. */
export type SessionPhase =
  "handshake" | "comparing" | "transferring" | "idle" | "closed";

export interface SessionCounts {
  /** Posts that the neighbour has confirmed storing. */
  sent: number;
  /** Posts from the neighbour that were new here and are now stored. */
  received: number;
  /** Posts from the neighbour that failed verification. */
  rejected: number;
  photosSent: number;
  photosReceived: number;
}

export interface SessionStatus extends SessionCounts {
  phase: SessionPhase;
  /** Records known to be waiting, in both directions. */
  recordsWaiting: number;
  /** An estimate of what is still to cross, in both directions. */
  bytesWaiting: number;
  bytesIn: number;
  bytesOut: number;
}

export type LinkFailure =
  | "peer_too_new"
  | "peer_stalled"
  /** It sent rubbish, or more than the protocol allows. */
  | "peer_misbehaved"
  /** This phone could not go on, as when its disk is full. */
  | "exchange_failed";

export interface SessionEnd {
  /** `closed`: by this side. `lost`: the neighbour closed, or the link broke. */
  reason: "closed" | "lost" | LinkFailure;
  /** Set for each `LinkFailure`. */
  failure?: Failure<LinkFailure>;
  /** Hashes of photos offered here that another link was still fetching. */
  awaitedPhotos?: string[];
}

/** The exchange with one neighbour over one link. */
export interface Session {
  status(): SessionStatus;
  /** Called, often, whenever `status` may have changed. */
  onChange(listener: () => void): Cancel;
  /** True once both sides are done; false if the link ends first. */
  settled(): Promise<boolean>;
  /** Encrypted, ahead of all else, for the neighbour's link layer. */
  sendNote(note: Uint8Array): void;
  onNote(listener: (note: Uint8Array) => void): Cancel;
  /** Off stops photos in both directions. They resume on any other link. */
  setPhotos(allowed: boolean): void;
  close(): void;
  /** Resolves, and never rejects, once what had arrived is stored. */
  readonly closed: Promise<SessionEnd>;
}
