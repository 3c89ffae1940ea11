import { device } from "./device";
import type { Configuration } from "react-native-mmkv";

const opened = new Set<string>();

/** AES-128 by default, and a key is cut to size without a word. */
function cipherOf(key = "", type = "AES-128"): string {
  return `${type} ${key.slice(0, type === "AES-256" ? 32 : 16)}`;
}

export function createMMKV({
  id,
  encryptionKey,
  encryptionType,
  recoveryStrategy,
}: Configuration) {
  const cipher = cipherOf(encryptionKey, encryptionType);
  const file = device.mmkvFiles.get(id) ?? {
    cipher,
    damaged: false,
    values: new Map<string, ArrayBuffer>(),
  };
  const { values } = file;
  if (
    file.cipher !== cipher ||
    (file.damaged && recoveryStrategy !== "recover-on-error")
  )
    values.clear();
  device.mmkvFiles.set(id, Object.assign(file, { cipher, damaged: false }));
  opened.add(id);
  return {
    getBuffer: (key: string) => values.get(key)?.slice(0),
    set(key: string, value: ArrayBuffer) {
      if (ArrayBuffer.isView(value))
        throw new TypeError("Expected an ArrayBuffer.");
      if (value.byteLength > device.freeBytes)
        throw new Error(`Failed to set value for key "${key}"!`);
      values.set(key, value.slice(0));
    },
    remove: (key: string) => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
    encrypt: (key: string, type?: string) =>
      void (file.cipher = cipherOf(key, type)),
  };
}

export const existsMMKV = (id: string) => device.mmkvFiles.has(id);

export function deleteMMKV(id: string): boolean {
  if (opened.has(id))
    throw new Error("The library would go on using a freed instance.");
  return device.mmkvFiles.delete(id);
}
