import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import type { Engine } from "../schema";
import type { Migration } from "kysely";

export function initialSchema(engine: Engine): Migration {
  const postgres = engine === "postgres";
  const seq = `seq ${postgres ? "bigserial" : "integer"} primary key`;
  const statements = [
    `create table server_state (
      stored_bytes bigint not null, revision bigint not null, salt text not null)`,

    `create table posts (
      ${seq}, id text not null unique, author_key text not null, room_id text,
      photo_hash text, sort_at bigint not null, taken_down integer not null,
      record text not null)`,
    `create index posts_feed on posts (taken_down, sort_at, seq)`,
    `create index posts_room on posts (room_id, taken_down, sort_at, seq)
      where room_id is not null`,
    `create index posts_author on posts (author_key)`,
    `create index posts_photo on posts (photo_hash, seq)
      where photo_hash is not null`,

    `create table names (
      author_key text primary key, id text not null, updated_at text not null,
      record text not null)`,
    `create table rooms (${seq}, id text not null unique, record text not null)`,
    `create table media (
      hash text primary key, jpeg ${postgres ? "bytea" : "blob"} not null)`,

    `create table safety_updates (
      ${seq}, id text not null unique, target text not null,
      record text not null)`,
    `create index safety_updates_target on safety_updates (target)`,
    `create table reports (
      ${seq}, id text not null unique, post_id text not null,
      reason text not null, note text not null, record text not null,
      received_at bigint not null, handled_at bigint)`,

    `create table accounts (
      id text primary key, public_key text not null unique)`,
    `create table tokens (
      ${seq}, hash text not null unique, public_key text not null)`,
    `create index tokens_account on tokens (public_key)`,
    `create table challenges (
      challenge text primary key, expires_at bigint not null)`,

    `create table envelopes (
      ${seq}, recipient_key text not null, sender_key text not null,
      id text not null, bytes integer not null, expires_at bigint not null,
      nonce text not null, ciphertext text not null,
      unique (recipient_key, sender_key, id))`,
    `create index envelopes_queue on envelopes (recipient_key, seq)`,
    `create index envelopes_sender on envelopes (sender_key)`,
    `create index envelopes_expiry on envelopes (expires_at)`,
  ];
  const betweenInstances = [
    `create unlogged table rate_limits (
      key text not null, minute bigint not null, hits integer not null,
      primary key (key, minute))`,
    `create table socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea)`,
  ];

  return {
    async up(db) {
      for (const text of [...statements, ...(postgres ? betweenInstances : [])])
        await sql.raw(text).execute(db);
      await db
        .insertInto("server_state")
        .values({
          stored_bytes: 0,
          revision: 0,
          salt: randomBytes(32).toString("hex"),
        })
        .execute();
    },
  };
}
