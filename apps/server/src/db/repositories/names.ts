import { isNewerName } from "@osf/core/store";
import { toStored } from "../storedRecord";
import { storedSize } from "../writer";
import type { Tables } from "../schema";
import type { Write } from "../writer";
import type { Verified } from "@osf/core/records";

/** Keeps the newest name of each author. */
export async function addNames(
  { tx, charge, refund }: Write,
  names: readonly Verified<"name">[],
): Promise<void> {
  if (names.length === 0) return;
  const held = await tx
    .selectFrom("names")
    .selectAll()
    .where(
      "author_key",
      "in",
      names.map(({ body }) => body.authorKey),
    )
    .execute();
  const newest = new Map(held.map((row) => [row.author_key, row]));
  const changed = new Map<string, Tables["names"]>();
  for (const { id, body, record } of names) {
    const { authorKey, updatedAt } = body;
    const before = newest.get(authorKey);
    const beaten = before && { id: before.id, updatedAt: before.updated_at };
    if (!isNewerName({ id, updatedAt }, beaten)) continue;
    const row = {
      author_key: authorKey,
      id,
      updated_at: updatedAt,
      record: toStored(record),
    };
    if (before) refund(storedSize(before.record));
    charge(storedSize(row.record));
    newest.set(authorKey, row);
    changed.set(authorKey, row);
  }
  if (changed.size === 0) return;
  await tx
    .insertInto("names")
    .values([...changed.values()])
    .onConflict((conflict) =>
      conflict.column("author_key").doUpdateSet((eb) => ({
        id: eb.ref("excluded.id"),
        updated_at: eb.ref("excluded.updated_at"),
        record: eb.ref("excluded.record"),
      })),
    )
    .execute();
}
