import type {
  FilesPort,
  KeyValueStore,
  StoreName,
  StoresPort,
  Write,
} from "@osf/core/ports";
import type { Database } from "better-sqlite3";

const SCHEMA = `
  CREATE TABLE IF NOT EXISTS entries (
    store TEXT NOT NULL, key TEXT NOT NULL, value BLOB NOT NULL,
    UNIQUE (store, key)
  );
  CREATE TABLE IF NOT EXISTS files (name TEXT PRIMARY KEY, bytes BLOB NOT NULL);
`;

function plain(blob: Buffer | undefined): Uint8Array | undefined {
  return blob && new Uint8Array(blob.buffer, blob.byteOffset, blob.length);
}

function keyValueStore(db: Database, store: StoreName): KeyValueStore {
  const select = db
    .prepare<[string, string], Buffer>(
      "SELECT value FROM entries WHERE store = ? AND key = ?",
    )
    .pluck();
  const range = db
    .prepare<[string, string, string], string>(
      "SELECT key FROM entries WHERE store = ? AND key >= ? AND key < ?",
    )
    .pluck();
  const upsert = db.prepare(
    "INSERT INTO entries VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET value = excluded.value",
  );
  const remove = db.prepare("DELETE FROM entries WHERE store = ? AND key = ?");
  const writeAll = db.transaction((writes: readonly Write[]) => {
    for (const [key, value] of writes) {
      if (value) upsert.run(store, key, value);
      else remove.run(store, key);
    }
  });
  return {
    get: (key) => plain(select.get(store, key)),
    keys: (prefix) => range.all(store, prefix, `${prefix}\u{10ffff}`),
    write: async (writes) => writeAll(writes),
  };
}

/** Core has sealed every value before it gets here. */
export function sqliteStorage(db: Database): {
  stores: StoresPort;
  files: FilesPort;
} {
  db.exec(SCHEMA);
  const read = db
    .prepare<[string], Buffer>("SELECT bytes FROM files WHERE name = ?")
    .pluck();
  const write = db.prepare("INSERT OR REPLACE INTO files VALUES (?, ?)");
  const remove = db.prepare("DELETE FROM files WHERE name = ?");
  const list = db.prepare<[], string>("SELECT name FROM files").pluck();
  return {
    stores: {
      open: async (name) => keyValueStore(db, name),
      erase: async (name) =>
        void db.prepare("DELETE FROM entries WHERE store = ?").run(name),
    },
    files: {
      read: async (name) => plain(read.get(name)),
      write: async (name, bytes) => void write.run(name, bytes),
      remove: async (name) => void remove.run(name),
      list: async () => list.all(),
    },
  };
}
