import { WIRE_LIMITS } from "@osf/core/sync/wire";
import { CompiledQuery, sql } from "kysely";
import type { Db } from "../schema";

/** Just after one post, wherever later arrivals fall. */
interface FeedPosition {
  sortAt: number;
  seq: number;
}

const TOP = { sortAt: Number.MAX_SAFE_INTEGER, seq: 0 };

/** Each list is stored records in one string, or null when it is empty. */
interface JoinedPage {
  posts: string | null;
  names: string | null;
  rooms: string | null;
  last: string | null;
  beyond: number | null;
}

/**
 * The database joins a page into one row, since making 50 rows costs more than
 * finding them. Both engines join a limited subquery's rows in its order, and
 * sorting them again would add half to the cost. Parameters are named, to be
 * filled in for each request.
 */
function compilePage(db: Db, inRoom: boolean): CompiledQuery {
  const size = WIRE_LIMITS.feedPage;
  const below = sql`
    where taken_down = 0 and (sort_at, posts.seq) < (${"sortAt"}, ${"seq"})
    ${inRoom ? sql`and room_id = ${"roomId"}` : sql``}
    order by sort_at desc, posts.seq desc`;
  return sql`
    select
      string_agg(post, ',') as posts,
      string_agg(name, ' ') as names,
      string_agg(room, ' ') as rooms,
      (select sort_at || '_' || seq from posts
        ${below} limit 1 offset ${sql.lit(size - 1)}) as last,
      (select seq from posts ${below} limit 1 offset ${sql.lit(size)}) as beyond
    from (
      select posts.record as post, names.record as name, rooms.record as room
      from posts
      left join names on names.author_key = posts.author_key
      left join rooms on rooms.id = posts.room_id
      ${below} limit ${sql.lit(size)}) as page
  `.compile(db);
}

export function feedReader(db: Db) {
  const [global, room] = [compilePage(db, false), compilePage(db, true)];
  return async (after: FeedPosition = TOP, roomId?: string) => {
    const query = roomId ? room : global;
    const values: Record<string, unknown> = { ...after, roomId };
    const { rows } = await db.executeQuery<JoinedPage>(
      CompiledQuery.raw(
        query.sql,
        query.parameters.map((name) => values[name as string]),
      ),
    );
    const { posts, names, rooms, last, beyond } = rows[0]!;
    return {
      posts: present(posts),
      records: [
        ...new Set(present(names, rooms).flatMap((list) => list.split(" "))),
      ],
      nextCursor: beyond === null ? null : last,
    };
  };
}

export async function findPost(db: Db, id: string) {
  const row = await db
    .selectFrom("posts")
    .leftJoin("names", "names.author_key", "posts.author_key")
    .leftJoin("rooms", "rooms.id", "posts.room_id")
    .select(["posts.record", "names.record as name", "rooms.record as room"])
    .where("taken_down", "=", 0)
    .where("posts.id", "=", id)
    .executeTakeFirst();
  return row && { post: row.record, records: present(row.name, row.room) };
}

function present(...records: (string | null)[]): string[] {
  return records.filter((record) => record !== null);
}
