import { storedSize } from "../writer";
import type { Db } from "../schema";
import type { Write } from "../writer";

/**
 * The first post to name a photo decides whether it stands. So reposting it
 * cannot undo a takedown, and a takedown of a repost leaves the original whole.
 */
function standingPhotos(db: Db, hashes: readonly string[]) {
  return db
    .selectFrom("posts")
    .select("photo_hash")
    .where("taken_down", "=", 0)
    .where(
      "seq",
      "in",
      db
        .selectFrom("posts")
        .select((eb) => eb.fn.min("seq").as("first"))
        .where("photo_hash", "in", hashes)
        .groupBy("photo_hash"),
    );
}

export async function photoStands(db: Db, hash: string): Promise<boolean> {
  return (await standingPhotos(db, [hash]).executeTakeFirst()) !== undefined;
}

/** Those that the server would take and does not hold. */
export async function missingPhotos(
  db: Db,
  hashes: readonly string[],
): Promise<Set<string | null>> {
  if (hashes.length === 0) return new Set();
  const rows = await standingPhotos(db, hashes)
    .leftJoin("media", "media.hash", "photo_hash")
    .where("media.hash", "is", null)
    .execute();
  return new Set(rows.map((row) => row.photo_hash));
}

export async function addPhoto(
  { tx, charge }: Write,
  hash: string,
  jpeg: Buffer,
): Promise<void> {
  const inserted = await tx
    .insertInto("media")
    .values({ hash, jpeg })
    .onConflict((conflict) => conflict.column("hash").doNothing())
    .returning("hash")
    .executeTakeFirst();
  if (inserted) charge(storedSize(jpeg));
}

export async function findPhoto(
  db: Db,
  hash: string,
): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom("media")
    .select("jpeg")
    .where("hash", "=", hash)
    .where("hash", "in", standingPhotos(db, [hash]))
    .executeTakeFirst();
  return row?.jpeg;
}
