import { Failure } from "@osf/core/failure";
import { openDB } from "idb";
import { pagedStore } from "./pagedStore";
import type { Page } from "./pagedStore";
import type { StoragePorts } from "@osf/core/ports";
import type { StoreFailure } from "@osf/core/store";
import type { DBSchema } from "idb";

const VERSION = 1;

interface Schema extends DBSchema {
  main: { key: number; value: Page };
  archive: { key: number; value: Page };
  files: { key: string; value: Uint8Array };
  secrets: { key: string; value: string };
}

function openDatabase(phoneName: string) {
  return openDB<Schema>(`osf-phone-${phoneName}`, VERSION, {
    upgrade(database) {
      for (const name of ["main", "archive", "files", "secrets"] as const)
        database.createObjectStore(name);
    },
  }).catch((cause: DOMException) => {
    if (cause.name !== "VersionError") throw cause;
    throw new Failure<StoreFailure>(
      "store_too_new",
      "This data was saved by a newer version. Update to open it; nothing was changed.",
      { cause },
    );
  });
}

/** A browser has no keystore, so its secrets are as safe as its profile. */
export async function openBrowserStorage(
  phoneName: string,
): Promise<StoragePorts> {
  const database = await openDatabase(phoneName);
  return {
    stores: {
      async open(name) {
        const { store } = database.transaction(name);
        const [numbers, pages] = await Promise.all([
          store.getAllKeys(),
          store.getAll(),
        ]);
        return pagedStore(
          new Map(numbers.map((number, i) => [number, pages[i]!])),
          async (changed) => {
            const { store, done } = database.transaction(name, "readwrite");
            const requests = [...changed].map(async ([number, page]) =>
              page.size > 0 ? store.put(page, number) : store.delete(number),
            );
            await Promise.all([done, ...requests]);
          },
        );
      },
      erase: (name) => database.clear(name),
    },
    files: {
      read: (name) => database.get("files", name),
      write: async (name, bytes) =>
        void (await database.put("files", bytes, name)),
      remove: (name) => database.delete("files", name),
      list: () => database.getAllKeys("files"),
    },
    secrets: {
      get: (name) => database.get("secrets", name),
      set: async (name, value) =>
        void (await database.put("secrets", value, name)),
      remove: (name) => database.delete("secrets", name),
    },
  };
}
