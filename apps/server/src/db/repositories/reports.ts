import { readBody, recordToJson } from "@osf/core/records";
import { fromStored, toStored } from "../storedRecord";
import { storedSize } from "../writer";
import type { Db } from "../schema";
import type { Write } from "../writer";
import type { PostBody, RecordJson, Verified } from "@osf/core/records";
import type { ReportBody, ReportReason } from "@osf/core/sync/wire";

export interface StoredReport {
  id: string;
  postId: string;
  reason: ReportReason;
  note: string | null;
  receivedAt: string;
  handledAt: string | null;
  post: PostBody;
  record: RecordJson;
}

/** Sending the same report again changes nothing. */
export async function addReport(
  { tx, charge }: Write,
  { id, reason, note }: ReportBody,
  post: Verified<"post">,
  now: number,
): Promise<void> {
  const row = {
    id,
    post_id: post.id,
    reason,
    note: JSON.stringify(note),
    record: toStored(post.record),
    received_at: now,
  };
  const inserted = await tx
    .insertInto("reports")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  if (inserted) charge(storedSize(row.record + row.note));
}

/** Oldest first, read a few at a time. */
export async function* listReports(
  db: Db,
  includeHandled: boolean,
): AsyncGenerator<StoredReport> {
  let query = db.selectFrom("reports").selectAll().orderBy("seq").limit(200);
  if (!includeHandled) query = query.where("handled_at", "is", null);
  for (let after = 0; ;) {
    const rows = await query.where("seq", ">", after).execute();
    if (rows.length === 0) return;
    for (const row of rows) {
      const record = fromStored(row.record);
      after = row.seq;
      yield {
        id: row.id,
        postId: row.post_id,
        reason: row.reason,
        note: JSON.parse(row.note) as string | null,
        receivedAt: new Date(row.received_at).toISOString(),
        handledAt:
          row.handled_at === null
            ? null
            : new Date(row.handled_at).toISOString(),
        post: readBody<"post">(record),
        record: recordToJson(record),
      };
    }
  }
}

/** Takes a report's id, or a post's for all of its reports. Counts the matches. */
export async function markHandled(
  db: Db,
  id: string,
  now: number,
): Promise<number> {
  const { numUpdatedRows } = await db
    .updateTable("reports")
    .set((eb) => ({ handled_at: eb.fn.coalesce("handled_at", eb.val(now)) }))
    .where((eb) => eb("id", "=", id).or("post_id", "=", id))
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
