import { readBody, Takedowns } from "@osf/core/records";
import { WIRE_LIMITS } from "@osf/core/sync/wire";
import { fromStored, toPage, toStored } from "../storedRecord";
import { storedSize } from "../writer";
import type { Db } from "../schema";
import type { Page } from "../storedRecord";
import type { Write } from "../writer";
import type { SafetyBody, Verified } from "@osf/core/records";

const POSTS_PER_STATEMENT = 500;

function targetOf({ action, targetKey, targetPostId }: SafetyBody): string {
  return action === "revoke_key" ? targetKey! : (targetPostId ?? targetKey!);
}

/** The rules as they stand for these post ids and author keys. */
export async function takedownsFor(
  db: Db,
  targets: readonly string[],
): Promise<Takedowns> {
  const rows = await db
    .selectFrom("safety_updates")
    .select("record")
    .where("target", "in", targets)
    .execute();
  const takedowns = new Takedowns();
  for (const { record } of rows)
    takedowns.add(readBody<"safety">(fromStored(record)));
  return takedowns;
}

/** Resolves to whether it was new. */
export async function addSafetyUpdate(
  { tx, charge }: Write,
  { id, body, record }: Verified<"safety">,
): Promise<boolean> {
  const row = { id, target: targetOf(body), record: toStored(record) };
  const inserted = await tx
    .insertInto("safety_updates")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (!inserted) return false;
  charge(storedSize(row.record));
  await reviewPosts(tx, row.target);
  return true;
}

async function reviewPosts(tx: Db, target: string): Promise<void> {
  const posts = await tx
    .selectFrom("posts")
    .select(["id", "author_key"])
    .where((eb) => eb("id", "=", target).or("author_key", "=", target))
    .execute();
  while (posts.length > 0) {
    const batch = posts.splice(-POSTS_PER_STATEMENT);
    const takedowns = await takedownsFor(
      tx,
      batch.flatMap((post) => [post.id, post.author_key]),
    );
    const ids: [string[], string[]] = [[], []];
    for (const { id, author_key } of batch)
      ids[takedowns.standingOf(id, author_key) === "takenDown" ? 1 : 0].push(
        id,
      );
    for (const flag of [0, 1] as const) {
      if (ids[flag].length === 0) continue;
      await tx
        .updateTable("posts")
        .set({ taken_down: flag })
        .where("id", "in", ids[flag])
        .execute();
    }
  }
}

/** Oldest first. An id that is not known, as after a restore, starts again. */
export async function safetyPage(db: Db, afterId = ""): Promise<Page> {
  const after = await db
    .selectFrom("safety_updates")
    .select("seq")
    .where("id", "=", afterId)
    .executeTakeFirst();
  const rows = await db
    .selectFrom("safety_updates")
    .select(["id", "record"])
    .where("seq", ">", after?.seq ?? 0)
    .orderBy("seq")
    .limit(WIRE_LIMITS.listPage + 1)
    .execute();
  return toPage(rows, WIRE_LIMITS.listPage, ({ id }) => id);
}
