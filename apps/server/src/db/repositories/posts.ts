import { ageFromDate } from "@osf/core/store";
import { toStored } from "../storedRecord";
import { storedSize } from "../writer";
import { missingPhotos } from "./media";
import { addNames } from "./names";
import { addRooms } from "./rooms";
import { takedownsFor } from "./safetyUpdates";
import type { Write } from "../writer";
import type { Verified } from "@osf/core/records";
import type { UploadResult } from "@osf/core/sync/wire";

type Post = Verified<"post">;

const dateOf = ({ body }: Post) => Date.parse(body.createdAt);

/** Stores a batch whole or not at all, and says what became of each post. */
export async function addPosts(
  write: Write,
  posts: readonly Post[],
  records: readonly Verified[],
  now: number,
): Promise<UploadResult[]> {
  await addNames(
    write,
    records.filter((record) => record.kind === "name"),
  );
  await addRooms(
    write,
    records.filter((record) => record.kind === "room"),
  );
  if (posts.length === 0) return [];

  const { tx } = write;
  const takedowns = await takedownsFor(
    tx,
    posts.flatMap(({ id, body }) => [id, body.authorKey]),
  );
  const isTakenDown = ({ id, body }: Post) =>
    takedowns.standingOf(id, body.authorKey) === "takenDown";

  // Phones send newest first. `seq` breaks ties in the feed, as between posts
  // from a wrong clock, and tells a photo's first post from its reposts.
  const oldestFirst = [...posts].sort((a, b) => dateOf(a) - dateOf(b));
  // One that is taken down is kept too: its photo must not return under another.
  const rows = oldestFirst.map((post) => ({
    id: post.id,
    author_key: post.body.authorKey,
    room_id: post.body.roomId,
    photo_hash: post.body.photoHash,
    sort_at: now - ageFromDate(dateOf(post), now),
    taken_down: isTakenDown(post) ? (1 as const) : (0 as const),
    record: toStored(post.record),
  }));
  const inserted = await tx
    .insertInto("posts")
    .values(rows)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .execute();
  const fresh = new Set(inserted.map(({ id }) => id));
  const stored = new Map(rows.map(({ id, record }) => [id, record]));
  for (const id of fresh) write.charge(storedSize(stored.get(id)!));
  const missing = await missingPhotos(
    tx,
    posts.flatMap(({ body }) => body.photoHash ?? []),
  );

  return posts.map((post): UploadResult => {
    const { id, body } = post;
    const isNew = fresh.delete(id);
    if (isTakenDown(post))
      return {
        id,
        status: "rejected",
        reason: "taken down by a safety update",
      };
    const status = isNew ? "accepted" : "known";
    return body.photoHash && missing.has(body.photoHash)
      ? { id, status, needsPhoto: true }
      : { id, status };
  });
}
