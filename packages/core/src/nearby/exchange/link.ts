import type { SessionCounts } from "./api";
import type { Catalogue } from "./catalogue";
import type { Phone } from "../../phone";
import type { PhotoSources } from "./photos/photoSources";
import type { Claims } from "./records/claims";
import type { Message } from "./wire/messages";
import type { WorkMeter } from "./workMeter";

/** What all of a phone's links have in common. */
export interface Shared {
  phone: Phone;
  meter: WorkMeter;
  catalogue: Catalogue;
  claims: Claims;
  photoSources: PhotoSources;
}

/** What a session gives each of its parts. */
export interface Link extends Shared {
  contact: number;
  fast: boolean;
  waitsForPhotos: boolean;
  counts: SessionCounts;
  /** Queues a small message, ahead of all bulk. */
  send(message: Message): void;
  /** There may be something new to write, or a new status. */
  wake(): void;
  /** Keeps the session busy, and open, until it settles. A failure ends the link. */
  track(work: Promise<unknown>): void;
}
