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

  // One that is taken down is kept too: its photo must not return under another.
  const rows = posts.map((post) => ({
    id: post.id,
    author_key: post.body.authorKey,
    room_id: post.body.roomId,
    photo_hash: post.body.photoHash,
    sort_at: now - ageFromDate(Date.parse(post.body.createdAt), now),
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
  const missing = await missingPhotos(
    tx,
    posts.flatMap(({ body }) => body.photoHash ?? []),
  );

  return posts.map((post, i): UploadResult => {
    const { id, body } = post;
    const isNew = fresh.delete(id);
    if (isNew) write.charge(storedSize(rows[i]!.record));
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
