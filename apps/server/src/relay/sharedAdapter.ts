import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";

interface Hooks {
  /** Notices from other instances may have been missed until now. */
  onListening(): void;
  onError(error: Error): void;
}

/** Socket.IO's PostgreSQL adapter, made to outlive a dropped connection. */
export function sharedAdapter(pool: Pool, { onError, onListening }: Hooks) {
  async function connect(): Promise<PoolClient> {
    // The adapter retries after any failure, even once it has been closed.
    const never = new Promise<never>(() => {});
    const client = await pool.connect().catch((error: unknown) => {
      if (!pool.ending) throw error;
    });
    if (!client || pool.ending) {
      client?.release();
      return never;
    }
    // The adapter would keep a dead connection's place in the pool for ever.
    client.once("end", () => client.release(true));
    client.once("drain", onListening);
    return client;
  }
  const borrowed = { connect, query: pool.query.bind(pool) };
  return createAdapter(borrowed as Pool, { errorHandler: onError });
}
