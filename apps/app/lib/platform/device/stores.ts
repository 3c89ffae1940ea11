import { toBase64 } from "@osf/core/bytes";
import { Failure } from "@osf/core/failure";
import { withKeystore } from "@osf/core/store";
import { createMMKV, deleteMMKV, existsMMKV } from "react-native-mmkv";
import { crypto } from "../crypto";
import { keystore } from "./keystore";
import type { KeyValueStore, StoreName, StoresPort } from "@osf/core/ports";
import type { StoreFailure } from "@osf/core/store";
import type { MMKV } from "react-native-mmkv";

const ENCRYPTION = "AES-256";
const instances = new Map<StoreName, MMKV>();

const keyNameOf = (store: StoreName) => `mmkv-${store}-key`;

async function saveNewKey(store: StoreName): Promise<string> {
  // MMKV takes its key as text and drops whatever follows 32 bytes.
  const key = toBase64(crypto.randomBytes(24));
  await withKeystore(() => keystore.set(keyNameOf(store), key));
  return key;
}

async function keyOf(store: StoreName): Promise<string> {
  if (!existsMMKV(store)) return saveNewKey(store);
  const key = await withKeystore(() => keystore.get(keyNameOf(store)));
  if (key) return key;
  // Opened under another key, the file would read as damaged and be emptied.
  throw new Failure<StoreFailure>(
    "store_key_lost",
    "The key to this data is missing from the keystore; nothing was changed.",
  );
}

function storeOver(mmkv: MMKV): KeyValueStore {
  // MMKV lists only all its keys at once, which is slow with 20,000 posts.
  const keys = new Set(mmkv.getAllKeys());
  return {
    get(key) {
      const buffer = mmkv.getBuffer(key);
      return buffer && new Uint8Array(buffer);
    },
    keys(prefix) {
      const matching: string[] = [];
      keys.forEach((key) => key.startsWith(prefix) && matching.push(key));
      return matching;
    },
    async write(writes) {
      for (const [key, value] of writes) {
        if (value) {
          // MMKV saves the whole buffer, so a view is copied out of its own.
          mmkv.set(key, new Uint8Array(value).buffer);
          keys.add(key);
        } else {
          mmkv.remove(key);
          keys.delete(key);
        }
      }
    },
  };
}

export const stores: StoresPort = {
  async open(name) {
    const mmkv =
      instances.get(name) ??
      createMMKV({
        id: name,
        encryptionKey: await keyOf(name),
        encryptionType: ENCRYPTION,
        recoveryStrategy: "recover-on-error",
      });
    instances.set(name, mmkv);
    return storeOver(mmkv);
  },

  async erase(name) {
    const mmkv = instances.get(name);
    if (mmkv) {
      // The library keeps calling an open instance when the app comes to the
      // front, and deleting would free it. So it is emptied and given a new key.
      mmkv.clearAll();
      mmkv.encrypt(await saveNewKey(name), ENCRYPTION);
    } else {
      deleteMMKV(name);
      await withKeystore(() => keystore.remove(keyNameOf(name)));
    }
  },
};

export function isFreshInstall(): boolean {
  return !existsMMKV("main");
}
