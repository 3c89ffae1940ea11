import pLimit from "p-limit";
import { randomUuid, recordToJson } from "../records";
import { Table } from "../store";
import { backoffMs } from "./backoff";
import { syncFailure } from "./failures";
import { REPORT_NOTE_LIMIT, reportSchema } from "./wire";
import type { Phone } from "../phone";
import type { Cancel } from "../ports";
import type { RecordJson } from "../records";
import type { Api } from "./api";
import type { ReportReason } from "./wire";

const RETRIES_PER_SESSION = 5;
const RETRY = { firstMs: 2_000, longestMs: 32_000 };

export interface Report {
  id: string;
  postId: string;
  reason: ReportReason;
  note: string | null;
  createdAt: string;
  sent: boolean;
  /** Kept until it is sent, so that deleting the post loses no report. */
  post: RecordJson | null;
}

/** One report for each post, queued until the server has it. */
export class Reports {
  private readonly table: Table<Report>;
  private readonly failures = new Map<string, number>();
  private readonly waiting = new Map<string, Cancel>();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly phone: Phone,
    private readonly server: {
      /** Undefined while the phone is offline. */
      reachable(): Api | undefined;
      /** Whether the network is worth trying again. */
      retryable(): Api | undefined;
    },
    onChange: () => void,
  ) {
    this.table = new Table(phone.store.vault, "report", onChange);
  }

  of(postId: string): Report | undefined {
    return this.table.get(postId);
  }

  /** Resolves once queued. The post then leaves this phone by no other way. */
  async submit(
    postId: string,
    reason: ReportReason,
    typedNote = "",
  ): Promise<void> {
    const { ports, store } = this.phone;
    const record = store.posts.record(postId);
    if (!record)
      throw syncFailure("not_found", "This phone does not hold that post.");
    const { data } = reportSchema.safeParse({
      id: randomUuid(ports.crypto),
      post: recordToJson(record),
      reason,
      note: typedNote.trim() || null,
    });
    if (!data) {
      throw syncFailure(
        "report_invalid",
        `A report needs a reason, and its note can hold ${REPORT_NOTE_LIMIT} characters.`,
      );
    }
    const createdAt = new Date(ports.clock.now()).toISOString();
    await store.posts.mark([postId], { reported: true });
    await this.table.set(postId, { ...data, postId, createdAt, sent: false });
    void this.flush();
  }

  /** Sends what is queued and not waiting for a retry. Never rejects. */
  flush(): Promise<void> {
    return this.inTurn(async () => {
      for (const { postId } of this.table.values()) {
        if (!this.waiting.has(postId))
          await this.send(postId, this.server.reachable());
      }
    });
  }

  cancelRetries(): void {
    this.waiting.forEach((cancel) => cancel());
    this.waiting.clear();
  }

  private async send(postId: string, api: Api | undefined): Promise<void> {
    const report = this.table.get(postId)!;
    const { id, post, reason, note } = report;
    const failures = this.failures.get(id) ?? 0;
    if (!api || !post || failures > RETRIES_PER_SESSION) return;
    try {
      await api.report({ id, post, reason, note });
      if (this.table.get(postId) === report)
        await this.table.set(postId, { ...report, post: null, sent: true });
    } catch {
      this.failures.set(id, failures + 1);
      if (failures < RETRIES_PER_SESSION && this.server.retryable())
        this.retryAfter(postId, backoffMs(RETRY, failures + 1));
    }
  }

  private retryAfter(postId: string, delayMs: number): void {
    const cancel = this.phone.ports.clock.after(delayMs, () => {
      void this.inTurn(() => {
        this.waiting.delete(postId);
        return this.send(postId, this.server.retryable());
      });
    });
    this.waiting.set(postId, cancel);
  }
}
