import { createReadStream } from "node:fs";
import {
  LIMITS,
  MALFORMED_RECORD_JSON,
  parseRecordJson,
} from "@osf/core/records";
import { MAX_HOPS } from "@osf/core/store";
import type { Phone } from "@osf/core/phone";
import type { Arrival } from "@osf/core/store";

export interface ImportCounts {
  accepted: number;
  known: number;
  rejected: number;
}

// Base64 of the largest record, with room for the other keys of a feed line.
const MAX_LINE = LIMITS.recordBytes * 2;
const BATCH = 256;
const BATCHES_IN_FLIGHT = 4;

/** A line past the limit is cut just over it, so that memory stays bounded. */
async function* linesOf(path: string): AsyncGenerator<string[]> {
  const decoder = new TextDecoder();
  let rest = "";
  for await (const chunk of createReadStream(path)) {
    const text = rest + decoder.decode(chunk, { stream: true });
    // A final carriage return may be the first half of a Windows line end.
    const lines = text.split(/\r\n|\n|\r(?!$)/);
    rest = lines.pop()!.slice(0, MAX_LINE + 1);
    yield lines;
  }
  yield [rest + decoder.decode()];
}

function readLine(line: string): Arrival | string {
  if (line.length > MAX_LINE) return `longer than ${MAX_LINE} characters`;
  let json: { hops?: unknown };
  try {
    json = JSON.parse(line.trim());
  } catch {
    return "not JSON; expected one record a line, in UTF-8";
  }
  const record = parseRecordJson(json);
  if (!record) return MALFORMED_RECORD_JSON;
  const hops = json.hops ?? 0;
  const isCount =
    typeof hops === "number" && Number.isInteger(hops) && hops >= 0;
  return isCount && hops <= MAX_HOPS
    ? { record, hops }
    : `hops must be a whole number from 0 to ${MAX_HOPS}`;
}

/** Passes a JSON Lines file through the gate, as one neighbour's delivery. */
export async function importRecords(
  phone: Phone,
  path: string,
  onRejected: (lineNumber: number, reason: string) => void,
): Promise<ImportCounts> {
  const counts = { accepted: 0, known: 0, rejected: 0 };
  const route = {
    origin: "nearby",
    contact: phone.intake.newContact(),
  } as const;
  const inFlight: Promise<void>[] = [];
  let batch: (Arrival & { lineNumber: number })[] = [];

  function reject(lineNumber: number, reason: string) {
    counts.rejected++;
    onRejected(lineNumber, reason);
  }

  async function admit(arrivals: typeof batch) {
    (await phone.intake.admit(arrivals, route)).forEach((verdict, i) => {
      if (verdict.status === "rejected")
        reject(arrivals[i]!.lineNumber, verdict.reason);
      else counts[verdict.status]++;
    });
  }

  let lineNumber = 0;
  for await (const lines of linesOf(path)) {
    for (const line of lines) {
      lineNumber++;
      if (line.trim() === "") continue;
      const arrival = readLine(line);
      if (typeof arrival === "string") reject(lineNumber, arrival);
      else if (batch.push({ ...arrival, lineNumber }) === BATCH) {
        const admitted = admit(batch);
        // A failure surfaces when its turn to be awaited comes.
        admitted.catch(() => {});
        batch = [];
        if (inFlight.push(admitted) === BATCHES_IN_FLIGHT)
          await inFlight.shift();
      }
    }
  }
  await Promise.all([...inFlight, admit(batch)]);
  return counts;
}
