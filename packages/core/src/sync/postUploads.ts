import { failedWith } from "./failures";
import { WIRE_LIMITS } from "./wire";
import type { PostEntry, Store, SyncState } from "../store";
import type { Api, Outgoing } from "./api";
import type { Ledger } from "./ledger";
import type { RecordUploads } from "./recordUploads";
import type { UploadResult } from "./wire";

/** Small enough that a weak link finishes a batch before it drops. */
const BATCH_BYTES = 100_000;

type Entry = Readonly<PostEntry>;
export type Whose = "own" | "carried";

/** Sends posts, and then the photos that the server says it lacks. */
export class PostUploads {
  /** Sent already, and not to be sent again before the next full sync. */
  private readonly tried = new Set<string>();
  /** Each photo that the server lacks, with the posts that it holds for it. */
  private readonly owedPhotos = new Map<string, Set<string>>();

  constructor(
    private readonly store: Store,
    private readonly api: Api,
    private readonly ledger: Ledger,
    private readonly records: RecordUploads,
    private readonly mayCarryPhotos: () => boolean,
  ) {}

  retryAll(): void {
    this.tried.clear();
  }

  /** Sending its posts again asks the server whether it needs the photo. */
  photoArrived(hash: string): void {
    for (const { id } of this.store.posts.namingPhoto(hash))
      this.tried.delete(id);
  }

  /** Newest first. Resolves to how many the server took and refused. */
  async sendPosts(whose: Whose, retryFailed: boolean) {
    const due: Entry[] = [];
    this.store.posts.entries().forEach((entry) => {
      const waits = entry.syncState === "failed" && !retryFailed;
      if (!waits && this.isDue(entry, whose)) due.push(entry);
    });
    due.sort((a, b) => a.bornAt - b.bornAt);

    const counts = { uploaded: 0, rejected: 0 };
    while (due.length > 0) {
      const batch = this.takeBatch(due, whose);
      if (batch.length === 0) break;
      for (const { status } of await this.sendBatch(batch))
        counts[status === "rejected" ? "rejected" : "uploaded"]++;
    }
    return counts;
  }

  /** Resolves to how many were stored. One refusal holds up no others. */
  async sendPhotos(whose: Whose): Promise<number> {
    const { photos, posts } = this.store;
    let stored = 0;
    let refusal: unknown;
    for (const [hash, postIds] of [...this.owedPhotos]) {
      const due = [...postIds].some((id) => {
        const entry = posts.held(id);
        return entry && this.belongs(entry, whose) && this.maySendPhoto(entry);
      });
      const jpeg = due && (await photos.read(hash));
      if (!jpeg) continue;
      try {
        const remoteKey = await this.api.uploadPhoto(hash, jpeg);
        await photos.setRemoteKeys([[hash, remoteKey]]);
        await posts.mark(postIds, { syncState: "uploaded" });
        stored++;
      } catch (error) {
        if (!failedWith(error, "server_refused", "not_found")) throw error;
        refusal ??= error;
      } finally {
        this.owedPhotos.delete(hash);
      }
    }
    if (refusal) throw refusal;
    return stored;
  }

  private belongs(entry: Entry, whose: Whose): boolean {
    return (
      this.store.posts.isOwn(entry) === (whose === "own") &&
      this.store.isShareable(entry)
    );
  }

  private isDue(entry: Entry, whose: Whose): boolean {
    if (this.tried.has(entry.id)) return false;
    if (entry.syncState !== "uploaded") return this.belongs(entry, whose);
    return (
      entry.photoHash !== null &&
      this.belongs(entry, whose) &&
      this.maySendPhoto(entry) &&
      this.store.photos.held(entry.photoHash)?.remoteKey === null
    );
  }

  private maySendPhoto(entry: Entry): boolean {
    const { mutes, posts } = this.store;
    return (
      posts.isOwn(entry) ||
      (this.mayCarryPhotos() && !mutes.keys().has(entry.authorKey))
    );
  }

  /** Looks at each post again: it may have been deleted or reported meanwhile. */
  private takeBatch(due: Entry[], whose: Whose): Outgoing[] {
    const batch: Outgoing[] = [];
    let bytes = 0;
    while (batch.length < WIRE_LIMITS.postsPerUpload && bytes < BATCH_BYTES) {
      const entry = due.pop();
      if (!entry) break;
      const record =
        this.isDue(entry, whose) && this.store.posts.record(entry.id);
      if (!record) continue;
      batch.push({ id: entry.id, record });
      bytes += record.signed.length;
    }
    return batch;
  }

  private async sendBatch(batch: Outgoing[]): Promise<UploadResult[]> {
    const { posts } = this.store;
    const ids = batch.map(({ id }) => id);
    const records = this.records.bearingOn(ids.map((id) => posts.held(id)!));
    for (const id of ids) this.tried.add(id);
    let results: UploadResult[];
    try {
      results = await this.api.upload(batch, records);
    } catch (error) {
      // With no connection, or behind a portal, no upload has been tried.
      if (!failedWith(error, "offline", "not_our_server")) {
        const unsent = ids.filter(
          (id) => posts.held(id)?.syncState === "pending",
        );
        await posts.mark(unsent, { syncState: "failed" });
      }
      throw error;
    }
    await this.noteResults(results);
    await this.ledger.add(records.map(({ id }) => id));
    return results;
  }

  private async noteResults(results: UploadResult[]): Promise<void> {
    const { photos, posts } = this.store;
    const states = new Map<string, SyncState>();
    const photosThere: [string, string][] = [];
    for (const { id, status, needsPhoto } of results) {
      const entry = posts.held(id!);
      if (!entry) continue;
      const hash = entry.photoHash;
      let state: SyncState = "uploaded";
      if (status === "rejected") {
        state = "failed";
      } else if (hash && needsPhoto) {
        const waiting = this.owedPhotos.get(hash) ?? new Set();
        this.owedPhotos.set(hash, waiting.add(entry.id));
        if (posts.isOwn(entry)) state = "pending";
      } else if (hash) {
        this.owedPhotos.delete(hash);
        photosThere.push([hash, hash]);
      }
      if (state !== entry.syncState) states.set(entry.id, state);
    }
    await posts.mark(states.keys(), ({ id }) => ({
      syncState: states.get(id)!,
    }));
    await photos.setRemoteKeys(photosThere);
  }
}
