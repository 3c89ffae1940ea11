import pLimit from "p-limit";
import { shownAtOf } from "../feed/feedOrder";
import type { FeedRow } from "../feed";
import type { Store } from "../store";
import type { FetchedPage } from "./downloads";

/** Global, or one room, as far down as the server has been asked. */
export class RemoteFeed {
  private ids = new Set<string>();
  /** Undefined until the first page is in; null at the end. */
  private cursor?: string | null;
  private loadingMore?: Promise<void>;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly store: Store,
    private readonly fetchPage: (cursor: string | null) => Promise<FetchedPage>,
    private readonly onChange: () => void,
  ) {}

  get loaded(): boolean {
    return this.cursor !== undefined;
  }

  get hasMore(): boolean {
    return typeof this.cursor === "string";
  }

  /** In the server's order, without what is hidden or deleted here. */
  rows(): FeedRow[] {
    const { store } = this;
    const dateOffset = store.timeline.dateOffset();
    return [...this.ids].flatMap((id) => {
      const entry = store.posts.held(id);
      return entry && !store.isHidden(entry)
        ? { id, shownAt: shownAtOf(entry, dateOffset) }
        : [];
    });
  }

  /**
   * Starts again from the newest page. With `keepOlder`, pages that someone may
   * be reading stay, unless a gap has opened above them.
   */
  refresh({ keepOlder = false } = {}): Promise<FetchedPage> {
    return this.inTurn(async () => {
      const page = await this.fetchPage(null);
      const older = [...this.ids];
      const join = keepOlder ? older.indexOf(page.ids.at(-1) ?? "") : -1;
      if (join >= 0 && page.nextCursor && join < older.length - 1) {
        this.ids = new Set([...page.ids, ...older.slice(join)]);
      } else {
        this.ids = new Set(page.ids);
        this.cursor = page.nextCursor;
      }
      this.onChange();
      return page;
    });
  }

  /** Calls that overlap fetch one page between them. */
  loadMore(): Promise<void> {
    this.loadingMore ??= this.inTurn(async () => {
      if (this.cursor === null) return;
      const page = await this.fetchPage(this.cursor ?? null);
      for (const id of page.ids) this.ids.add(id);
      this.cursor = page.nextCursor;
      this.onChange();
    }).finally(() => (this.loadingMore = undefined));
    return this.loadingMore;
  }

  clear(): void {
    this.ids = new Set();
    this.cursor = undefined;
  }
}
