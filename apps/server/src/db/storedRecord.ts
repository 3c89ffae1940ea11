import { recordFromJson } from "@osf/core/records";
import type { RecordJson, SignedRecord } from "@osf/core/records";

function base64(bytes: Uint8Array): string {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(
    "base64",
  );
}

/** Stored as the JSON that is served, so that reading a page encodes nothing. */
export function toStored({ signed, signature }: SignedRecord): string {
  return `{"signed":"${base64(signed)}","signature":"${base64(signature)}"}`;
}

export function fromStored(stored: string): SignedRecord {
  return recordFromJson(JSON.parse(stored) as RecordJson);
}

export interface Page {
  records: string[];
  nextCursor: string | null;
}

/** Takes one row more than a page, which shows whether there is another. */
export function toPage<Row extends { record: string }>(
  rows: Row[],
  size: number,
  cursorOf: (last: Row) => string,
): Page {
  return {
    records: rows.slice(0, size).map(({ record }) => record),
    nextCursor: rows.length > size ? cursorOf(rows[size - 1]!) : null,
  };
}
