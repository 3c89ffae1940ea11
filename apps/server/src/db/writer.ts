import { Failure } from "@osf/core/failure";
import type { Db } from "./schema";

/** Roughly what a row's other columns and its indexes add to its content. */
const ROW_OVERHEAD_BYTES = 300;

export function storedSize(content: { length: number }): number {
  return content.length + ROW_OVERHEAD_BYTES;
}

export interface Write {
  tx: Db;
  /** Throws `storage_full`, undoing the write, if the total would pass the cap. */
  charge(bytes: number): void;
  refund(bytes: number): void;
}

/**
 * Runs writes one at a time across all instances. A takedown then cannot slip
 * past its post, and `seq` columns count in the order of commits.
 */
export class Writer {
  constructor(
    private readonly db: Db,
    private readonly maxBytes: number,
  ) {}

  /** `headroom` multiplies the cap, for what moderation needs on a full server. */
  run<T>(work: (write: Write) => Promise<T>, headroom = 1): Promise<T> {
    return this.db.transaction().execute(async (tx) => {
      const { stored_bytes: before } = await tx
        .updateTable("server_state")
        .set((eb) => ({ revision: eb("revision", "+", 1) }))
        .returning("stored_bytes")
        .executeTakeFirstOrThrow();
      let total = before;
      const result = await work({
        tx,
        charge: (bytes) => {
          total += bytes;
          if (bytes > 0 && total > this.maxBytes * headroom)
            throw new Failure("storage_full", "The server's storage is full.");
        },
        refund: (bytes) => void (total -= bytes),
      });
      if (total !== before)
        await tx
          .updateTable("server_state")
          .set({ stored_bytes: total })
          .execute();
      return result;
    });
  }
}
