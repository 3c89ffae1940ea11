import { COST } from "../workMeter";
import type { PostEntry } from "../../../store";
import type { Link } from "../link";

const MOST_UNSAVED = 2_048;
const SAVED_TOGETHER = 12;

/**
 * Records that posts have been passed on. A backlog is sent in order of age, so
 * saving each batch's would rewrite most of the store's index again and again.
 */
export class PassTally {
  private readonly unsaved: Readonly<PostEntry>[] = [];

  constructor(private readonly link: Link) {}

  add(ids: readonly string[]): void {
    const { counts, phone } = this.link;
    const { posts } = phone.store;
    const entries = ids.flatMap((id) => posts.held(id) ?? []);
    counts.sent += ids.length;
    this.unsaved.push(...entries);
    // An author is watching for this.
    const anyOwn = entries.some((entry) => posts.isOwn(entry));
    if (anyOwn || this.unsaved.length >= MOST_UNSAVED) this.save();
  }

  save(): void {
    if (this.unsaved.length > 0)
      this.link.track(this.write(this.unsaved.splice(0)));
  }

  private async write(entries: Readonly<PostEntry>[]): Promise<void> {
    const { meter, phone } = this.link;
    const ids = entries.sort((a, b) => a.slot - b.slot).map(({ id }) => id);
    while (ids.length > 0) {
      const some = ids.splice(0, SAVED_TOGETHER);
      await phone.store.posts.mark(some, ({ passedTo }) => ({
        passedTo: passedTo + 1,
      }));
      await meter.spent(some.length * COST.markPost);
    }
  }
}
