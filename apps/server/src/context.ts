import type { Db } from "./db/schema";
import type { Writer } from "./db/writer";
import type { HitCounter } from "./hitCounter";
import type { Gate } from "@osf/core/records";

/** What the routes and the relay are handed. */
export interface Context {
  db: Db;
  writer: Writer;
  gate: Gate;
  hits: HitCounter;
  /** Requests a minute from one address; 0 is no limit. */
  rateLimit: number;
  /** The origin that phones know this server by. */
  publicOrigin?: string;
  trustProxy: number;
  now(): number;
  logFault(during: string, error: unknown): void;
}
