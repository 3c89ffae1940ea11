import { Failure } from "@osf/core/failure";
import { Migrator } from "kysely";
import { initialSchema } from "./2027_01_06_initial_schema";
import type { Db, Engine } from "../schema";
import type { Migration } from "kysely";

/** A released migration is never changed: add another below it. */
const MIGRATIONS: Record<string, (engine: Engine) => Migration> = {
  "2027_01_06_initial_schema": initialSchema,
};

export async function migrate(db: Db, engine: Engine): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, make]) => [name, make(engine)]),
  );
  const run = async (on: Db) => {
    const { error } = await new Migrator({
      db: on,
      provider: { getMigrations: async () => migrations },
    }).migrateToLatest();
    if (error) throw error;
  };
  try {
    // Kysely opens a transaction for PostgreSQL, but not for SQLite.
    await (engine === "sqlite" ? db.transaction().execute(run) : run(db));
  } catch (error) {
    await refuseIfNewer(db);
    throw error;
  }
}

async function refuseIfNewer(db: Db): Promise<void> {
  const unknown = await db
    .withTables<{ kysely_migration: { name: string } }>()
    .selectFrom("kysely_migration")
    .select("name")
    .where("name", "not in", Object.keys(MIGRATIONS))
    .executeTakeFirst()
    .catch(() => undefined);
  if (!unknown) return;
  throw new Failure(
    "database_too_new",
    `This database was written by a newer version (${unknown.name}). Update to open it; nothing was changed.`,
  );
}
