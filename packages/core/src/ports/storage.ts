/** A null value deletes the key. */
export type Write = readonly [key: string, value: Uint8Array | null];

export interface KeyValueStore {
  get(key: string): Uint8Array | undefined;
  keys(prefix: string): string[];
  /**
   * Resolves once the writes would survive the process being killed. They are
   * applied in order, and a crash or a full disk may cut the list short.
   */
  write(writes: readonly Write[]): Promise<void>;
}

export type StoreName = "main" | "archive";

export interface StoresPort {
  open(name: StoreName): Promise<KeyValueStore>;
  /** Removes the store and its key. Whatever had it open must not go on. */
  erase(name: StoreName): Promise<void>;
}

/** One flat, private folder. Names are letters, digits and hyphens. */
export interface FilesPort {
  read(name: string): Promise<Uint8Array | undefined>;
  /** Replaces the file whole or not at all. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** A missing file is no error. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}

export const SECRET_NAMES = [
  "identity-seed",
  "store-key",
  "archive-key",
  "session-token",
] as const;

export type SecretName = (typeof SECRET_NAMES)[number];

/** The device keystore. A failure rejects; it never reads as "not set". */
export interface SecretsPort {
  get(name: SecretName): Promise<string | undefined>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

export interface StoragePorts {
  stores: StoresPort;
  files: FilesPort;
  secrets: SecretsPort;
  /**
   * A native UTF-8 decoder for the store's own values, where `TextDecoder` is
   * slow script. They are authenticated, so it need not be strict.
   */
  decodeText?(bytes: Uint8Array): string;
}
