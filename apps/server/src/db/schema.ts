import type { ReportReason } from "@osf/core/sync/wire";
import type { Generated, Kysely } from "kysely";

/** SQLite has no booleans. */
export type Flag = 0 | 1;

/** Times are milliseconds since 1970. A `record` is its JSON, ready to send. */
export interface Tables {
  server_state: {
    stored_bytes: number;
    /** Goes up with every write that could change what is served. */
    revision: number;
    /** Keys the hashes that stand for addresses in `rate_limits`. */
    salt: string;
  };
  posts: {
    seq: Generated<number>;
    id: string;
    author_key: string;
    room_id: string | null;
    photo_hash: string | null;
    sort_at: number;
    taken_down: Flag;
    record: string;
  };
  names: { author_key: string; id: string; updated_at: string; record: string };
  rooms: { seq: Generated<number>; id: string; record: string };
  media: { hash: string; jpeg: Buffer };
  safety_updates: {
    seq: Generated<number>;
    id: string;
    /** A post's id or an author's key. */
    target: string;
    record: string;
  };
  reports: {
    seq: Generated<number>;
    id: string;
    post_id: string;
    reason: ReportReason;
    /** As JSON, since PostgreSQL's text cannot hold every character. */
    note: string;
    record: string;
    received_at: number;
    handled_at: number | null;
  };
  accounts: { id: string; public_key: string };
  tokens: { seq: Generated<number>; hash: string; public_key: string };
  challenges: { challenge: string; expires_at: number };
  envelopes: {
    seq: Generated<number>;
    recipient_key: string;
    sender_key: string;
    id: string;
    nonce: string;
    ciphertext: string;
    bytes: number;
    expires_at: number;
  };
  rate_limits: { key: string; minute: number; hits: number };
}

export type Db = Kysely<Tables>;
export type Engine = "sqlite" | "postgres";
