import { jsonWrite, Table } from "../store";
import type { Store } from "../store";

const KEY = "sync/server";
const RESET_BATCH = 500;

interface ServerMarks {
  address: string;
  /** The id of the last safety update fetched. */
  safetyCursor: string | null;
}

/** What one server is known to hold. None of it carries over to another. */
export class Ledger {
  /** The ids of names, rooms and safety updates. Posts have `syncState`. */
  private readonly records: Table<true>;

  constructor(private readonly store: Store) {
    this.records = new Table(store.vault, "sync/held");
  }

  /** Forgets all that was true of another server. */
  async adopt(address: string): Promise<void> {
    const before = this.marks();
    if (before?.address === address) return;
    if (before) {
      // Disowned first, so that a crash leaves neither server trusted.
      await this.save({ address: "", safetyCursor: null });
      await this.forgetUploads();
    }
    await this.save({ address, safetyCursor: null });
  }

  get safetyCursor(): string | null {
    return this.marks()?.safetyCursor ?? null;
  }

  setSafetyCursor(safetyCursor: string): Promise<void> {
    return this.save({ ...this.marks()!, safetyCursor });
  }

  has(recordId: string): boolean {
    return this.records.keys().has(recordId);
  }

  add(recordIds: readonly string[]): Promise<void> {
    const fresh = recordIds.filter((id) => !this.has(id));
    return this.records.change(fresh.map((id) => [id, true]));
  }

  get size(): number {
    return this.records.keys().size;
  }

  keepOnly(recordIds: ReadonlySet<string>): Promise<void> {
    const stale = [...this.records.keys()].filter((id) => !recordIds.has(id));
    return this.records.change(stale.map((id) => [id, undefined]));
  }

  private async forgetUploads(): Promise<void> {
    const { photos, posts } = this.store;
    const ids = [...posts.entries().values()]
      .filter((entry) => entry.syncState !== "pending")
      .map((entry) => entry.id);
    while (ids.length > 0)
      await posts.mark(ids.splice(0, RESET_BATCH), { syncState: "pending" });
    await photos.setRemoteKeys(
      [...posts.namedPhotos()].map((hash) => [hash, null]),
    );
    await this.keepOnly(new Set());
  }

  private marks(): ServerMarks | undefined {
    return this.store.vault.getJson(KEY);
  }

  private save(marks: ServerMarks): Promise<void> {
    return this.store.vault.write([jsonWrite(KEY, marks)]);
  }
}
