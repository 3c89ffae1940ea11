import pLimit from "p-limit";
import { Downloads } from "./downloads";
import { failedWith, wentUnanswered } from "./failures";
import { PostUploads } from "./postUploads";
import { RecordUploads } from "./recordUploads";
import { WIRE_LIMITS } from "./wire";
import type { Phone } from "../phone";
import type { Account } from "./account";
import type { Api } from "./api";
import type { Ledger } from "./ledger";
import type { Whose } from "./postUploads";
import type { RemoteFeed } from "./remoteFeed";
import type { Reports } from "./reports";

export interface SyncSummary {
  /** Posts that the server now holds. */
  uploaded: number;
  rejected: number;
  /** Posts that are new on this phone. */
  fetched: number;
  photosUploaded: number;
  photosFetched: number;
}

interface Parts {
  global: RemoteFeed;
  account: Account;
  reports: Reports;
  mayCarryPhotos(): boolean;
}

/** One pass of steps. A refusal spoils one step; no answer ends them all. */
class Pass {
  readonly summary: SyncSummary = {
    uploaded: 0,
    rejected: 0,
    fetched: 0,
    photosUploaded: 0,
    photosFetched: 0,
  };
  private failure?: unknown;

  async step(run: () => Promise<Partial<SyncSummary> | void>): Promise<void> {
    try {
      for (const [name, count] of Object.entries((await run()) ?? {}))
        this.summary[name as keyof SyncSummary] += count;
    } catch (error) {
      if (wentUnanswered(error) || failedWith(error, "rate_limited"))
        throw error;
      this.failure ??= error;
    }
  }

  result(): SyncSummary {
    if (this.failure) throw this.failure;
    return this.summary;
  }
}

/** The order in which things go to and come from one server. */
export class Syncer {
  readonly downloads: Downloads;
  readonly posts: PostUploads;
  private readonly records: RecordUploads;
  private adopted?: Promise<void>;
  // Apart, so that a new post never waits for a photo or a carried backlog.
  private readonly lanes = {
    own: { posts: pLimit(1), photos: pLimit(1) },
    carried: { posts: pLimit(1), photos: pLimit(1) },
    records: pLimit(1),
  };

  constructor(
    private readonly phone: Phone,
    readonly api: Api,
    private readonly ledger: Ledger,
    private readonly parts: Parts,
  ) {
    this.downloads = new Downloads(phone, api, ledger);
    this.records = new RecordUploads(phone, api, ledger);
    this.posts = new PostUploads(
      phone.store,
      api,
      ledger,
      this.records,
      parts.mayCarryPhotos,
    );
  }

  /** Resolves once no token or mark of another server is left. */
  ready(): Promise<void> {
    const { address } = this.api.http;
    this.adopted ??= this.parts.account
      .keepOnlyFor(address)
      .then(() => this.ledger.adopt(address))
      .catch((error: unknown) => {
        this.adopted = undefined;
        throw error;
      });
    return this.adopted;
  }

  /**
   * Everything, both ways. `onNews` is called once own posts are up and the
   * newest page is down, with the first failure so far.
   */
  async full(asked: boolean, onNews?: (result: () => void) => void) {
    const pass = new Pass();
    this.posts.retryAll();
    await this.sendPosts(pass, "own", true);
    // Before anything carried leaves, so that what was taken down does not.
    await pass.step(() => this.downloads.safetyUpdates());
    await this.fetchNewest(pass, !asked);
    onNews?.(() => void pass.result());

    await this.parts.reports.flush();
    const before = pass.summary.uploaded;
    await this.sendRest(pass, true, async () => {
      if (pass.summary.uploaded > before) await this.fetchNewest(pass, true);
      await pass.step(() => this.downloads.rooms());
      if (asked || this.parts.mayCarryPhotos()) await this.fetchPhotos(pass);
    });
    return pass.result();
  }

  /** Only what is new here. With nothing new, it makes no request. */
  async push(): Promise<SyncSummary> {
    const pass = new Pass();
    await this.sendPosts(pass, "own", false);
    await this.sendRest(pass, false, async () => {
      if (pass.summary.uploaded > 0) await this.fetchNewest(pass, true);
    });
    return pass.result();
  }

  private async sendRest(
    pass: Pass,
    retryFailed: boolean,
    beforeCarriedPhotos: () => Promise<void>,
  ): Promise<void> {
    const { lanes, records } = this;
    await pass.step(() => lanes.records(() => records.sendSafetyUpdates()));
    await this.sendPhotos(pass, "own");
    await this.sendPosts(pass, "carried", retryFailed);
    await pass.step(() => lanes.records(() => records.sendNamesAndRooms()));
    await beforeCarriedPhotos();
    await this.sendPhotos(pass, "carried");
  }

  private sendPosts(pass: Pass, whose: Whose, retryFailed: boolean) {
    return pass.step(() =>
      this.lanes[whose].posts(() => this.posts.sendPosts(whose, retryFailed)),
    );
  }

  private sendPhotos(pass: Pass, whose: Whose) {
    return pass.step(() =>
      this.lanes[whose].photos(async () => ({
        photosUploaded: await this.posts.sendPhotos(whose),
      })),
    );
  }

  private fetchNewest(pass: Pass, keepOlder: boolean) {
    return pass.step(async () => {
      const { fetched } = await this.parts.global.refresh({ keepOlder });
      return { fetched };
    });
  }

  private fetchPhotos(pass: Pass) {
    const rows = [
      ...this.parts.global.rows().slice(0, WIRE_LIMITS.feedPage),
      ...this.phone.feed.rows({ kind: "local" }, WIRE_LIMITS.feedPage),
    ];
    return pass.step(async () => ({
      photosFetched: await this.downloads.photosOf(rows.map(({ id }) => id)),
    }));
  }
}
