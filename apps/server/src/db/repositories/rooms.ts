import { roomIdOf } from "@osf/core/records";
import { WIRE_LIMITS } from "@osf/core/sync/wire";
import { toPage, toStored } from "../storedRecord";
import { storedSize } from "../writer";
import type { Db } from "../schema";
import type { Page } from "../storedRecord";
import type { Write } from "../writer";
import type { Verified } from "@osf/core/records";

export async function addRooms(
  { tx, charge }: Write,
  rooms: readonly Verified<"room">[],
): Promise<void> {
  if (rooms.length === 0) return;
  const inserted = await tx
    .insertInto("rooms")
    .values(
      rooms.map(({ id, record }) => ({
        id: roomIdOf(id),
        record: toStored(record),
      })),
    )
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("record")
    .execute();
  for (const { record } of inserted) charge(storedSize(record));
}

/** Latest arrivals first. */
export async function roomsPage(db: Db, beforeSeq?: number): Promise<Page> {
  const rows = await db
    .selectFrom("rooms")
    .select(["seq", "record"])
    .where("seq", "<", beforeSeq ?? Number.MAX_SAFE_INTEGER)
    .orderBy("seq", "desc")
    .limit(WIRE_LIMITS.listPage + 1)
    .execute();
  return toPage(rows, WIRE_LIMITS.listPage, ({ seq }) => String(seq));
}
