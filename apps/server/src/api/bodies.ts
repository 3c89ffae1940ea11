import { MALFORMED_RECORD_JSON, parseRecordJson } from "@osf/core/records";
import express from "express";
import type { Gate, RecordKind, Verified } from "@osf/core/records";
import type { UploadResult } from "@osf/core/sync/wire";
import type { Response } from "express";

/** Holds one record of the largest size, in base64, with a report around it. */
export const ONE_RECORD_BYTES = 100_000;

/** Whatever its declared type: no route is authorised by cookies. */
export function jsonBody(limit: number) {
  return express.json({ limit, type: () => true, inflate: false });
}

type Fields = Record<string, string[] | string | null>;

/** Lists hold stored records, which are JSON already, and all of it is ASCII. */
export function renderRecords(fields: Fields): string {
  const members = Object.entries(fields).map(
    ([key, value]) =>
      `"${key}":${Array.isArray(value) ? `[${value.join()}]` : JSON.stringify(value)}`,
  );
  return `{${members.join()}}`;
}

export function sendRecords(response: Response, body: Fields | string): void {
  response.setHeader("Content-Type", "application/json; charset=utf-8");
  response.end(typeof body === "string" ? body : renderRecords(body), "latin1");
}

type Checked<Kind extends RecordKind> =
  Verified<Kind> | { ok: false; id: string | null; reason: string };

/** Passes each entry through the gate, expecting one of these kinds. */
export async function checkEntries<Kind extends RecordKind>(
  gate: Gate,
  entries: readonly unknown[],
  ...kinds: Kind[]
): Promise<Checked<Kind>[]> {
  const records = entries.map(parseRecordJson);
  const results = (
    await gate.check(records.filter((it) => it !== null))
  ).values();
  return records.map((record): Checked<Kind> => {
    if (!record) return { ok: false, id: null, reason: MALFORMED_RECORD_JSON };
    const result = results.next().value!;
    if (!result.ok || kinds.some((kind) => kind === result.kind))
      return result as Checked<Kind>;
    return {
      ok: false,
      id: result.id,
      reason: `not a ${kinds.join(" or ")} record`,
    };
  });
}

/** Puts the results for those that passed back among the refusals. */
export function inOrder(
  checked: readonly Checked<RecordKind>[],
  stored: readonly UploadResult[],
): UploadResult[] {
  const results = stored.values();
  return checked.map((entry) =>
    entry.ok
      ? results.next().value!
      : { id: entry.id, status: "rejected", reason: entry.reason },
  );
}
