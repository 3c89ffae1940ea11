import { appendFileSync, existsSync, mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { SqliteAdapter, SqliteDialect } from "kysely";
import type { Dialect } from "kysely";

const MOST_STATEMENTS = 200;

/** Kysely would migrate outside a transaction, which a crash could cut short. */
class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return new (class extends SqliteAdapter {
      override get supportsTransactionalDdl() {
        return true;
      }
    })();
  }
}

export function sqlitePath(dataDir: string): string {
  return join(dataDir, "server.db");
}

export function sqliteDialect(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const path = sqlitePath(dataDir);
  // It holds reports and queues, and a folder made by hand is open to all.
  if (!existsSync(path)) appendFileSync(path, "", { mode: 0o600 });
  const file = new Sqlite(path);
  file.pragma("journal_mode = WAL");
  // A phone stops offering what was accepted, so it must outlast a power cut.
  file.pragma("synchronous = FULL");
  // A deleted profile or envelope leaves no trace in free pages.
  file.pragma("secure_delete = ON");
  file.pragma("cache_size = -32000");
  // A batch dirties hundreds of index pages, most of them again and again.
  file.pragma("wal_autocheckpoint = 16000");
  file.pragma("temp_store = MEMORY");

  // Kysely would prepare every statement afresh.
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (text: string) => {
    if (statements.size >= MOST_STATEMENTS) statements.clear();
    const statement = statements.get(text) ?? file.prepare(text);
    statements.set(text, statement);
    return statement;
  };
  return new AtomicSqliteDialect({
    database: { prepare, close: () => file.close() },
  });
}
