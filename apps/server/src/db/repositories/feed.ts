import { WIRE_LIMITS } from "@osf/core/sync/wire";
import { sql } from "kysely";
import { toPage } from "../storedRecord";
import type { Db } from "../schema";

/** Just after one post, wherever later arrivals fall. */
export interface FeedPosition {
  sortAt: number;
  seq: number;
}

function standingPosts(db: Db) {
  return db
    .selectFrom("posts")
    .leftJoin("names", "names.author_key", "posts.author_key")
    .leftJoin("rooms", "rooms.id", "posts.room_id")
    .select(["posts.record", "names.record as name", "rooms.record as room"])
    .where("taken_down", "=", 0);
}

function namesAndRooms(rows: { name: string | null; room: string | null }[]) {
  const records = new Set<string>();
  for (const { name, room } of rows) {
    if (name) records.add(name);
    if (room) records.add(room);
  }
  return [...records];
}

export async function feedPage(db: Db, after?: FeedPosition, roomId?: string) {
  const size = WIRE_LIMITS.feedPage;
  let query = standingPosts(db).select(["sort_at", "posts.seq"]);
  if (roomId) query = query.where("room_id", "=", roomId);
  if (after) {
    query = query.where(
      sql<boolean>`(sort_at, posts.seq) < (${after.sortAt}, ${after.seq})`,
    );
  }
  const rows = await query
    .orderBy("sort_at", "desc")
    .orderBy("posts.seq", "desc")
    .limit(sql.lit(size + 1))
    .execute();
  const page = toPage(rows, size, (last) => `${last.sort_at}_${last.seq}`);
  return {
    posts: page.records,
    records: namesAndRooms(rows.slice(0, size)),
    nextCursor: page.nextCursor,
  };
}

export async function findPost(db: Db, id: string) {
  const row = await standingPosts(db)
    .where("posts.id", "=", id)
    .executeTakeFirst();
  return row && { post: row.record, records: namesAndRooms([row]) };
}
