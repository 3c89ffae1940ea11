import { describeError, Failure } from "@osf/core/failure";
import { Kysely, PostgresDialect } from "kysely";
import { migrate } from "./migrations";
import { postgresPool } from "./postgres";
import { sqliteDialect } from "./sqlite";
import type { Db } from "./schema";
import type { Pool } from "pg";

export interface DatabaseLocation {
  dataDir: string;
  /** With it, everything is in PostgreSQL and the folder is not used. */
  databaseUrl?: string;
}

export interface Database {
  db: Db;
  /** Present when other instances may share the database. */
  pool?: Pool;
}

export async function openDatabase({
  dataDir,
  databaseUrl,
}: DatabaseLocation): Promise<Database> {
  let db: Db | undefined;
  try {
    const pool = databaseUrl ? postgresPool(databaseUrl) : undefined;
    db = new Kysely({
      dialect: pool ? new PostgresDialect({ pool }) : sqliteDialect(dataDir),
    });
    await migrate(db, pool ? "postgres" : "sqlite");
    return { db, pool };
  } catch (cause) {
    await db?.destroy();
    if (cause instanceof Failure) throw cause;
    throw new Failure(
      "database_unavailable",
      `Could not open the database${databaseUrl ? "" : ` in ${dataDir}`}: ${describeError(cause) || "no connection"}`,
      { cause },
    );
  }
}
