import { createHmac } from "node:crypto";
import type { Database } from "./db/database";

export const MINUTE_MS = 60_000;

/** Counts hits on a key in the current minute of the clock. */
export interface HitCounter {
  hit(key: string): Promise<number>;
  forgetPastMinutes(): Promise<void>;
}

function inMemory(minute: () => number): HitCounter {
  let current = { minute: minute(), hits: new Map<string, number>() };
  const turnOver = () => {
    if (current.minute !== minute())
      current = { minute: minute(), hits: new Map() };
  };
  return {
    async hit(key) {
      turnOver();
      const hits = (current.hits.get(key) ?? 0) + 1;
      current.hits.set(key, hits);
      return hits;
    },
    forgetPastMinutes: async () => turnOver(),
  };
}

async function shared(
  { db }: Database,
  minute: () => number,
): Promise<HitCounter> {
  const { salt } = await db
    .selectFrom("server_state")
    .select("salt")
    .executeTakeFirstOrThrow();
  return {
    async hit(key) {
      const { hits } = await db
        .insertInto("rate_limits")
        .values({
          key: createHmac("sha256", salt).update(key).digest("base64"),
          minute: minute(),
          hits: 1,
        })
        .onConflict((conflict) =>
          conflict
            .columns(["key", "minute"])
            .doUpdateSet((eb) => ({ hits: eb("rate_limits.hits", "+", 1) })),
        )
        .returning("hits")
        .executeTakeFirstOrThrow();
      return hits;
    },
    async forgetPastMinutes() {
      await db
        .deleteFrom("rate_limits")
        .where("minute", "<", minute())
        .execute();
    },
  };
}

/** Instances that share a database share their counts too. */
export async function openHitCounter(
  database: Database,
  now: () => number,
): Promise<HitCounter> {
  const minute = () => Math.floor(now() / MINUTE_MS);
  return database.pool ? shared(database, minute) : inMemory(minute);
}
