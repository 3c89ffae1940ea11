import type {
  KeyValueStore,
  SecretName,
  StoragePorts,
  StoreName,
} from "./storage";

export function memoryStore(
  values = new Map<string, Uint8Array>(),
): KeyValueStore {
  return {
    get: (key) => values.get(key),
    keys: (prefix) =>
      [...values.keys()].filter((key) => key.startsWith(prefix)),
    async write(writes) {
      for (const [key, value] of writes) {
        if (value) values.set(key, value);
        else values.delete(key);
      }
    },
  };
}

/** A simulated phone's disk. Opening a phone on it again is a restart. */
export function memoryStorage(): StoragePorts {
  const stores = new Map<StoreName, KeyValueStore>();
  const files = new Map<string, Uint8Array>();
  const secrets = new Map<SecretName, string>();
  return {
    stores: {
      async open(name) {
        const store = stores.get(name) ?? memoryStore();
        stores.set(name, store);
        return store;
      },
      erase: async (name) => void stores.delete(name),
    },
    files: {
      read: async (name) => files.get(name),
      write: async (name, bytes) => void files.set(name, bytes),
      remove: async (name) => void files.delete(name),
      list: async () => [...files.keys()],
    },
    secrets: {
      get: async (name) => secrets.get(name),
      set: async (name, value) => void secrets.set(name, value),
      remove: async (name) => void secrets.delete(name),
    },
  };
}
