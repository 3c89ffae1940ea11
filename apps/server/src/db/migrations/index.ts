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
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (!error) return;
  await refuseIfNewer(db);
  throw error;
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
