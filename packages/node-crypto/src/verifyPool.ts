import { availableParallelism } from "node:os";
import { join } from "node:path";
import { Worker } from "node:worker_threads";
import { KEY_BYTES, SIGNATURE_BYTES } from "@osf/core/ports";
import type { SignatureCheck } from "@osf/core/ports";

/** Key, signature and message of each check, end to end in one buffer. */
export interface PackedChecks {
  bytes: Uint8Array<ArrayBuffer>;
  ends: number[];
}

const HEADER_BYTES = KEY_BYTES + SIGNATURE_BYTES;
// The main thread, which parses and stores, keeps no more than three busy.
const WORKERS = Math.min(3, availableParallelism());
// A smaller share costs the main thread more in messages than it saves in time.
const SMALLEST_SHARE = 64;

function pack(checks: readonly SignatureCheck[]): PackedChecks {
  const bytes = new Uint8Array(
    checks.reduce(
      (size, { message }) => size + HEADER_BYTES + message.length,
      0,
    ),
  );
  let end = 0;
  const ends = checks.map(({ publicKey, signature, message }) => {
    bytes.set(publicKey, end);
    bytes.set(signature, end + KEY_BYTES);
    bytes.set(message, end + HEADER_BYTES);
    return (end += HEADER_BYTES + message.length);
  });
  return { bytes, ends };
}

class Verifier {
  readonly waiting: {
    resolve(verdicts: boolean[]): void;
    reject(error: Error): void;
  }[] = [];
  private readonly worker = new Worker(join(__dirname, "verifyWorker.mjs"), {
    execArgv: [],
  });

  constructor(onDeath: () => void) {
    this.worker.on("message", (verdicts: boolean[]) => {
      this.waiting.shift()!.resolve(verdicts);
      // An idle worker must not keep the process alive.
      if (this.waiting.length === 0) this.worker.unref();
    });
    this.worker.on("error", (error) => {
      onDeath();
      for (const { reject } of this.waiting.splice(0)) reject(error);
    });
  }

  verify(checks: readonly SignatureCheck[]): Promise<boolean[]> {
    const job = pack(checks);
    this.worker.ref();
    this.worker.postMessage(job, [job.bytes.buffer]);
    return new Promise((resolve, reject) =>
      this.waiting.push({ resolve, reject }),
    );
  }
}

const pool = new Set<Verifier>();

function leastBusy(): Verifier {
  const [best] = [...pool].sort((a, b) => a.waiting.length - b.waiting.length);
  if (best && (best.waiting.length === 0 || pool.size >= WORKERS)) return best;
  const verifier: Verifier = new Verifier(() => pool.delete(verifier));
  pool.add(verifier);
  return verifier;
}

/** Shares a batch out among worker threads, which start when first needed. */
export async function verifyInPool(
  checks: readonly SignatureCheck[],
): Promise<boolean[]> {
  const share = Math.max(SMALLEST_SHARE, Math.ceil(checks.length / WORKERS));
  const parts: Promise<boolean[]>[] = [];
  for (let start = 0; start < checks.length; start += share) {
    parts.push(leastBusy().verify(checks.slice(start, start + share)));
  }
  return (await Promise.all(parts)).flat();
}
