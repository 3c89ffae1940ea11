import { readFileSync } from "node:fs";
import { toHex } from "@osf/core/bytes";
import { Failure } from "@osf/core/failure";
import { MALFORMED_RECORD_JSON, parseRecordJson } from "@osf/core/records";
import { crypto } from "@osf/node-crypto";
import type { SignedRecord } from "@osf/core/records";

function parseLine(line: string): SignedRecord | null {
  try {
    return parseRecordJson(JSON.parse(line.trim()));
  } catch {
    return null;
  }
}

/** JSON Lines, a record to a line. None has been through the gate. */
export function readRecordFile(path: string) {
  return readFileSync(path, "utf8")
    .split("\n")
    .flatMap((line, index) => {
      if (line.trim() === "") return [];
      const record = parseLine(line);
      if (record) return { id: toHex(crypto.sha256(record.signed)), record };
      throw new Failure(
        "file_invalid",
        `${path}, line ${index + 1}: ${MALFORMED_RECORD_JSON}.`,
      );
    });
}
