import { fromBase64, fromUtf8, toBase64, toUtf8 } from "../bytes";
import { describeError, Failure } from "../failure";
import { KEY_BYTES, NONCE_BYTES, openBox, sealBox } from "../ports";
import type {
  CryptoPort,
  KeyValueStore,
  SecretName,
  StoragePorts,
  StoreName,
  Write,
} from "../ports";

export const STORE_FORMAT = 1;
const FORMAT_KEY = "format";
const KEY_NAMES: Record<StoreName, SecretName> = {
  main: "store-key",
  archive: "archive-key",
};

export type StoreFailure =
  | "store_too_new"
  | "store_key_lost"
  | "store_closed"
  | "storage_failed"
  | "keystore_failed";

/** Runs a keystore call, and gives its failure a name that a screen can show. */
export async function withKeystore<T>(use: () => Promise<T>): Promise<T> {
  try {
    return await use();
  } catch (cause) {
    throw new Failure<StoreFailure>(
      "keystore_failed",
      `The keystore failed: ${describeError(cause)}`,
      { cause },
    );
  }
}

/**
 * A store and its files, sealed under one key from the keystore. Each value is
 * bound to its name, and one that is damaged reads as absent.
 */
export class Vault implements KeyValueStore {
  private closed = false;
  private readonly writing = new Set<Promise<void>>();

  private constructor(
    private readonly ports: StoragePorts & { crypto: CryptoPort },
    private readonly store: KeyValueStore,
    private readonly key: Uint8Array,
  ) {}

  static async open(
    ports: StoragePorts & { crypto: CryptoPort },
    name: StoreName,
  ): Promise<Vault> {
    const { crypto, secrets, stores } = ports;
    const [store, savedKey] = await Promise.all([
      stores.open(name),
      withKeystore(() => secrets.get(KEY_NAMES[name])),
    ]);
    const format = store.get(FORMAT_KEY)?.[0];
    if (format !== undefined && format > STORE_FORMAT) {
      throw new Failure<StoreFailure>(
        "store_too_new",
        `This data was saved by a newer version (format ${format}). Update to open it; nothing was changed.`,
      );
    }
    if (format !== undefined && !savedKey) {
      throw new Failure<StoreFailure>(
        "store_key_lost",
        "The key to this data is missing from the keystore; nothing was changed.",
      );
    }
    const key = savedKey ? fromBase64(savedKey) : crypto.randomBytes(KEY_BYTES);
    if (!savedKey)
      await withKeystore(() => secrets.set(KEY_NAMES[name], toBase64(key)));
    const vault = new Vault(ports, store, key);
    if (format === undefined) {
      await vault.guard(() =>
        store.write([[FORMAT_KEY, Uint8Array.of(STORE_FORMAT)]]),
      );
    }
    return vault;
  }

  get(key: string): Uint8Array | undefined {
    return this.unseal(key, this.store.get(key));
  }

  getJson<T>(key: string): T | undefined {
    const bytes = this.get(key);
    const decode = this.ports.decodeText ?? fromUtf8;
    return bytes && (JSON.parse(decode(bytes)) as T);
  }

  keys(prefix: string): string[] {
    return this.store.keys(prefix);
  }

  write(writes: readonly Write[]): Promise<void> {
    const { crypto } = this.ports;
    const nonces = crypto.randomBytes(NONCE_BYTES * writes.length);
    const sealed = writes.map(([key, value], i): Write => {
      const nonce = nonces.slice(i * NONCE_BYTES, (i + 1) * NONCE_BYTES);
      return [
        key,
        value && sealBox(crypto, this.key, value, toUtf8(key), nonce),
      ];
    });
    return this.guard(() => this.store.write(sealed));
  }

  async readFile(name: string): Promise<Uint8Array | undefined> {
    return this.unseal(name, await this.ports.files.read(name));
  }

  writeFile(name: string, bytes: Uint8Array): Promise<void> {
    const { crypto, files } = this.ports;
    return this.guard(() =>
      files.write(name, sealBox(crypto, this.key, bytes, toUtf8(name))),
    );
  }

  removeFile(name: string): Promise<void> {
    return this.guard(() => this.ports.files.remove(name));
  }

  async listFiles(prefix: string): Promise<string[]> {
    return (await this.ports.files.list()).filter((name) =>
      name.startsWith(prefix),
    );
  }

  /** Once this resolves, nothing more reaches the disk. */
  async close(): Promise<void> {
    this.closed = true;
    await Promise.allSettled(this.writing);
  }

  private unseal(
    name: string,
    box: Uint8Array | undefined,
  ): Uint8Array | undefined {
    return (
      box &&
      (openBox(this.ports.crypto, this.key, box, toUtf8(name)) ?? undefined)
    );
  }

  private async guard(write: () => Promise<void>): Promise<void> {
    if (this.closed)
      throw new Failure<StoreFailure>("store_closed", "The store is closed.");
    const done = write();
    this.writing.add(done);
    try {
      await done;
    } catch (cause) {
      throw new Failure<StoreFailure>(
        "storage_failed",
        `Could not save: ${describeError(cause)}`,
        { cause },
      );
    } finally {
      this.writing.delete(done);
    }
  }
}

export function jsonWrite(key: string, value: unknown): Write {
  return [key, value === undefined ? null : toUtf8(JSON.stringify(value))];
}
