import pLimit from "p-limit";
import { concatBytes, toHex } from "../bytes";
import { attachablePhotoSize, PHOTO_LIMITS } from "../photos/attachable";
import { evictionOrder } from "./eviction";
import {
  newPhotoFileName,
  PartialPhotos,
  PHOTO_FILE_PREFIX,
} from "./partialPhotos";
import { Table } from "./table";
import { WINDOW_MS } from "./timeline";
import type { CryptoPort } from "../ports";
import type { Receipt } from "./eviction";
import type { PhotoProgress } from "./partialPhotos";
import type { Posts } from "./posts";
import type { Timeline } from "./timeline";
import type { Vault } from "./vault";

export interface Photo extends Receipt {
  hash: string;
  width: number;
  height: number;
  bytes: number;
  /** Set once the server holds it. */
  remoteKey: string | null;
  /** Null once evicted; the entry stays so that it is not fetched again. */
  file: string | null;
}

export interface PhotoChunk {
  hash: string;
  total: number;
  offset: number;
  bytes: Uint8Array;
}

/**
 * `unwanted`: no held post is waiting for it, or a chunk does not continue what
 * is held. `corrupt`: not the JPEG that was signed; all of it was discarded.
 */
export type PhotoOutcome = "stored" | "partial" | "unwanted" | "corrupt";

interface PhotosOptions {
  /** The most bytes of other people's photos to hold. */
  capBytes: number;
  onChange(): void;
  onStored(hash: string, contact: number): void;
}

export class Photos {
  private readonly table: Table<Photo>;
  private readonly partials: PartialPhotos;
  private readonly inTurn = pLimit(1);
  /** Photos of posts that are being published, which no post names yet. */
  private readonly attaching = new Set<string>();
  private swept = false;

  constructor(
    private readonly vault: Vault,
    private readonly crypto: CryptoPort,
    private readonly timeline: Timeline,
    private readonly posts: Posts,
    private readonly options: PhotosOptions,
  ) {
    this.table = new Table(vault, "photo", options.onChange);
    this.partials = new PartialPhotos(vault, crypto, options.onChange);
  }

  held(hash: string): Readonly<Photo> | undefined {
    const photo = this.table.get(hash);
    return photo?.file ? photo : undefined;
  }

  /** A held post names it, and it has neither arrived nor been evicted. */
  isWanted(hash: string): boolean {
    return !this.table.get(hash) && this.posts.namingPhoto(hash).length > 0;
  }

  progress(hash: string): PhotoProgress | undefined {
    return this.partials.progress(hash);
  }

  /** A photo found damaged on disk is forgotten, so that it is fetched again. */
  async read(hash: string): Promise<Uint8Array | undefined> {
    const photo = this.held(hash);
    if (!photo) return undefined;
    const bytes = await this.vault.readFile(photo.file!);
    if (!bytes)
      await this.forgetIf([hash], () => this.held(hash)?.file === photo.file);
    return bytes;
  }

  /** Takes a whole photo, as from the server. */
  receive(
    hash: string,
    bytes: Uint8Array,
    contact: number,
  ): Promise<PhotoOutcome> {
    return this.inTurn(async () =>
      this.isWanted(hash)
        ? this.storeIfSigned(hash, bytes, contact)
        : "unwanted",
    );
  }

  /** A chunk at offset 0 starts the photo again. */
  receiveChunk(
    { hash, total, offset, bytes }: PhotoChunk,
    contact: number,
  ): Promise<PhotoOutcome> {
    return this.inTurn(async () => {
      if (!this.isWanted(hash)) return "unwanted";
      if (offset === 0) await this.partials.discard(hash);
      const held = this.progress(hash) ?? { received: 0, total };
      if (offset !== held.received) return "unwanted";
      const end = offset + bytes.length;
      if (total !== held.total || total > PHOTO_LIMITS.bytes || end > total) {
        await this.partials.discard(hash);
        return "corrupt";
      }
      if (end < total) {
        await this.partials.append(hash, total, bytes, this.timeline.now());
        return "partial";
      }
      const outcome = await this.storeIfSigned(
        hash,
        concatBytes(await this.partials.read(hash), bytes),
        contact,
      );
      await this.partials.discard(hash);
      return outcome;
    });
  }

  /**
   * Stores an author's photo and then runs `publish`, so that no own post is
   * ever without its photo. If that fails, the photo is removed again.
   */
  async attach<T>(
    bytes: Uint8Array,
    publish: (hash: string) => Promise<T>,
  ): Promise<T | undefined> {
    const hash = toHex(await this.crypto.contentHash(bytes));
    this.attaching.add(hash);
    try {
      const outcome = await this.inTurn(() =>
        this.held(hash) ? "stored" : this.store(hash, bytes, 0),
      );
      return outcome === "stored" ? await publish(hash) : undefined;
    } finally {
      this.attaching.delete(hash);
      await this.removeUnnamed([hash]);
    }
  }

  /** Lets an evicted photo be fetched again, for someone who wants to see it. */
  wantAgain(hash: string): Promise<void> {
    return this.inTurn(async () => {
      if (this.table.get(hash)?.file === null) await this.table.remove(hash);
    });
  }

  setRemoteKeys(
    keys: readonly (readonly [hash: string, remoteKey: string | null])[],
  ): Promise<void> {
    return this.inTurn(() =>
      this.table.change(
        keys.flatMap(([hash, remoteKey]) => {
          const photo = this.table.get(hash);
          return photo ? [[hash, { ...photo, remoteKey }] as const] : [];
        }),
      ),
    );
  }

  /** Spares a photo that a new post has named by the time its turn comes. */
  removeUnnamed(hashes: readonly string[]): Promise<void> {
    return this.forgetIf(hashes, (hash) => !this.isNamed(hash));
  }

  /** Never rejects: what a failure leaves behind is swept up on a later run. */
  private async forgetIf(
    hashes: readonly string[],
    isDue: (hash: string) => boolean,
  ): Promise<void> {
    await this.inTurn(() => this.forget(hashes.filter(isDue))).catch(() => {});
  }

  private isNamed(hash: string): boolean {
    return this.attaching.has(hash) || this.posts.namingPhoto(hash).length > 0;
  }

  private async forget(hashes: readonly string[]): Promise<void> {
    for (const hash of hashes) {
      const photo = this.table.get(hash);
      if (photo) await this.table.remove(hash);
      if (photo?.file) await this.vault.removeFile(photo.file);
      await this.partials.discard(hash);
    }
  }

  private async storeIfSigned(
    hash: string,
    bytes: Uint8Array,
    contact: number,
  ): Promise<PhotoOutcome> {
    const isSigned = toHex(await this.crypto.contentHash(bytes)) === hash;
    return isSigned ? this.store(hash, bytes, contact) : "corrupt";
  }

  private async store(
    hash: string,
    bytes: Uint8Array,
    contact: number,
  ): Promise<PhotoOutcome> {
    const size = attachablePhotoSize(bytes);
    if (!size) return "corrupt";
    await this.sweepOnce();
    if (this.countsAgainstCap(hash)) await this.makeRoom(bytes.length);
    const file = newPhotoFileName(this.crypto);
    await this.vault.writeFile(file, bytes);
    const storedAt = this.timeline.now();
    await this.table.set(hash, {
      hash,
      ...size,
      bytes: bytes.length,
      remoteKey: null,
      file,
      storedAt,
      contact,
    });
    await this.partials.discard(hash);
    this.options.onStored(hash, contact);
    return "stored";
  }

  /** Removes what a crash left between writing a file and recording it. */
  private async sweepOnce(): Promise<void> {
    if (this.swept) return;
    this.swept = true;
    await this.forget(
      [...this.table.keys(), ...this.partials.hashes()].filter(
        (hash) => !this.isNamed(hash),
      ),
    );
    const inUse = new Set([
      ...this.table.values().map((photo) => photo.file),
      ...this.partials.files(),
    ]);
    for (const file of await this.vault.listFiles(PHOTO_FILE_PREFIX)) {
      if (!inUse.has(file)) await this.vault.removeFile(file);
    }
  }

  private countsAgainstCap(hash: string): boolean {
    const { posts } = this;
    return (
      !this.attaching.has(hash) &&
      !posts
        .namingPhoto(hash)
        .some((post) => post.archived || posts.isOwn(post))
    );
  }

  private async makeRoom(incomingBytes: number): Promise<void> {
    const { posts } = this;
    const postsOf = (photo: Photo) => posts.namingPhoto(photo.hash);
    const others = this.table
      .values()
      .filter((photo) => photo.file && this.countsAgainstCap(photo.hash));
    let excess = others.reduce(
      (sum, photo) => sum + photo.bytes,
      incomingBytes - this.options.capBytes,
    );
    if (excess <= 0) return;
    const order = evictionOrder(others, {
      isExpired: (photo) =>
        postsOf(photo).every((post) => posts.ageOf(post) > WINDOW_MS),
      wasOpened: (photo) => postsOf(photo).some((post) => post.opened),
      weightOf: (photo) => photo.bytes,
    });
    for (const photo of order) {
      await this.table.set(photo.hash, { ...photo, file: null });
      await this.vault.removeFile(photo.file!);
      excess -= photo.bytes;
      if (excess <= 0) return;
    }
  }
}
