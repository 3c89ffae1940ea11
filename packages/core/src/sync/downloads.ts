import { hashSchema, parseRecordJson } from "../records";
import type { Phone } from "../phone";
import type { Verdict } from "../store";
import type { Api } from "./api";
import type { Ledger } from "./ledger";

// Bounds on what one sync takes from a server that never says "no more".
const MOST_SAFETY_PAGES = 100;
const MOST_ROOM_PAGES = 5;

export interface FetchedPage {
  /** The posts that passed the gate, in the server's order. */
  ids: string[];
  /** How many of them were new here. */
  fetched: number;
  nextCursor: string | null;
}

/** Whatever the server sends goes through the gate, as a neighbour's would. */
export class Downloads {
  private readonly photosUnderWay = new Map<string, Promise<boolean>>();

  constructor(
    private readonly phone: Phone,
    private readonly api: Api,
    private readonly ledger: Ledger,
  ) {}

  async page(
    cursor: string | null,
    roomId: string | null,
  ): Promise<FetchedPage> {
    const { posts, records, nextCursor } = await this.api.feed(cursor, roomId);
    const passed = (await this.admit([...records, ...posts])).filter(
      (verdict) => verdict.status !== "rejected" && verdict.kind === "post",
    );
    return {
      ids: passed.map(({ id }) => id),
      fetched: passed.filter(({ status }) => status === "accepted").length,
      nextCursor,
    };
  }

  /** Resolves to whether the phone now holds it. */
  async post(id: string): Promise<boolean> {
    const found = hashSchema.safeParse(id).success && (await this.api.post(id));
    if (found) await this.admit([...found.records, found]);
    return this.phone.store.posts.held(id) !== undefined;
  }

  async safetyUpdates(): Promise<void> {
    let cursor = this.ledger.safetyCursor;
    let allTrusted = true;
    for (let page = 0; page < MOST_SAFETY_PAGES; page++) {
      const { updates, nextCursor } = await this.api.safetyUpdates(cursor);
      const verdicts = await this.admit(updates);
      // A later version of the app may trust a key that this one does not.
      allTrusted &&= verdicts.every(({ status }) => status !== "rejected");
      const last = verdicts.at(-1);
      if (last && allTrusted) await this.ledger.setSafetyCursor(last.id);
      if (!nextCursor) return;
      cursor = nextCursor;
    }
  }

  /** The newest rooms, down to the first page that holds nothing new. */
  async rooms(): Promise<void> {
    let cursor: string | null = null;
    for (let page = 0; page < MOST_ROOM_PAGES; page++) {
      const { rooms, nextCursor } = await this.api.rooms(cursor);
      const verdicts = await this.admit(rooms);
      if (!nextCursor || !verdicts.some(({ status }) => status === "accepted"))
        return;
      cursor = nextCursor;
    }
  }

  /** The missing photos of these posts. Resolves to how many were stored. */
  async photosOf(postIds: readonly string[]): Promise<number> {
    const { store } = this.phone;
    let stored = 0;
    for (const id of postIds) {
      const entry = store.posts.held(id);
      if (entry?.photoHash && !store.isHidden(entry))
        stored += Number(await this.photo(entry.photoHash));
    }
    return stored;
  }

  photo(hash: string): Promise<boolean> {
    const fetching =
      this.photosUnderWay.get(hash) ??
      this.fetchPhoto(hash).finally(() => this.photosUnderWay.delete(hash));
    this.photosUnderWay.set(hash, fetching);
    return fetching;
  }

  private async fetchPhoto(hash: string): Promise<boolean> {
    const { intake, store } = this.phone;
    const jpeg = store.photos.isWanted(hash) && (await this.api.photo(hash));
    if (!jpeg) return false;
    const outcome = await store.photos.receive(hash, jpeg, intake.newContact());
    if (outcome !== "stored") return false;
    await store.photos.setRemoteKeys([[hash, hash]]);
    return true;
  }

  private async admit(entries: readonly unknown[]): Promise<Verdict[]> {
    const { intake } = this.phone;
    const verdicts = await intake.admit(
      entries.flatMap((entry) => {
        const record = parseRecordJson(entry);
        return record ? [{ record }] : [];
      }),
      { origin: "global", contact: intake.newContact() },
    );
    await this.ledger.add(
      verdicts.flatMap((verdict) =>
        verdict.status === "rejected" || verdict.kind === "post"
          ? []
          : verdict.id,
      ),
    );
    return verdicts;
  }
}
