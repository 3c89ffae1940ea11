import { concatBytes, toHex } from "../bytes";
import { Table } from "./table";
import type { CryptoPort } from "../ports";
import type { Vault } from "./vault";

// Bounds the disk that unfinished downloads can take, at 48 MB.
const MAX_PARTIALS = 32;

export interface PhotoProgress {
  received: number;
  total: number;
}

interface Partial extends PhotoProgress {
  files: string[];
  touchedAt: number;
}

export const PHOTO_FILE_PREFIX = "photo-";

/** Random, so that a list of files does not tell which photos are held. */
export function newPhotoFileName(crypto: CryptoPort): string {
  return PHOTO_FILE_PREFIX + toHex(crypto.randomBytes(12));
}

/** The starts of photos, a sealed file for each chunk. */
export class PartialPhotos {
  private readonly table: Table<Partial>;

  constructor(
    private readonly vault: Vault,
    private readonly crypto: CryptoPort,
    onChange: () => void,
  ) {
    this.table = new Table(vault, "partial", onChange);
  }

  progress(hash: string): PhotoProgress | undefined {
    const partial = this.table.get(hash);
    return partial && { received: partial.received, total: partial.total };
  }

  hashes(): string[] {
    return [...this.table.keys()];
  }

  files(): string[] {
    return this.table.values().flatMap((partial) => partial.files);
  }

  async append(
    hash: string,
    total: number,
    chunk: Uint8Array,
    now: number,
  ): Promise<void> {
    const { files = [], received = 0 } = this.table.get(hash) ?? {};
    if (received === 0) await this.makeRoom();
    const file = newPhotoFileName(this.crypto);
    await this.vault.writeFile(file, chunk);
    await this.table.set(hash, {
      total,
      received: received + chunk.length,
      files: [...files, file],
      touchedAt: now,
    });
  }

  /** A damaged chunk is left out, and the photo's hash then fails. */
  async read(hash: string): Promise<Uint8Array> {
    const files = this.table.get(hash)?.files ?? [];
    const chunks = await Promise.all(
      files.map((file) => this.vault.readFile(file)),
    );
    return concatBytes(...chunks.filter((chunk) => chunk !== undefined));
  }

  async discard(hash: string): Promise<void> {
    const partial = this.table.get(hash);
    if (!partial) return;
    await this.table.remove(hash);
    await Promise.all(partial.files.map((file) => this.vault.removeFile(file)));
  }

  private async makeRoom(): Promise<void> {
    const touchedAt = (hash: string) => this.table.get(hash)?.touchedAt ?? 0;
    const newestFirst = this.hashes().sort(
      (a, b) => touchedAt(b) - touchedAt(a),
    );
    for (const hash of newestFirst.slice(MAX_PARTIALS - 1))
      await this.discard(hash);
  }
}
