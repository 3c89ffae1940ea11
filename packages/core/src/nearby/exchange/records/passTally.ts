import { COST } from "../workMeter";
import type { PostEntry } from "../../../store";
import type { Link } from "../link";

/** A crash forgets at most this much of the count of others' posts. */
const LONGEST_UNSAVED_MS = 30_000;
const SAVED_TOGETHER = 12;
/** Posts in slots this close cost about as much to save as one does. */
const NEAR_SLOTS = 128;

/**
 * Records that posts have been passed on. A backlog is sent in order of age, so
 * saving each batch's would rewrite most of the store's index again and again.
 */
export class PassTally {
  private readonly unsaved: Readonly<PostEntry>[] = [];
  private dueAt = 0;

  constructor(private readonly link: Link) {}

  add(ids: readonly string[]): void {
    const { counts, phone } = this.link;
    const { posts } = phone.store;
    const entries = ids.flatMap((id) => posts.held(id) ?? []);
    const now = phone.ports.clock.uptime();
    counts.sent += ids.length;
    if (this.unsaved.length === 0) this.dueAt = now + LONGEST_UNSAVED_MS;
    this.unsaved.push(...entries);
    // An author is watching for this.
    const anyOwn = entries.some((entry) => posts.isOwn(entry));
    if (anyOwn || now >= this.dueAt) this.save();
  }

  save(): void {
    if (this.unsaved.length > 0)
      this.link.track(this.write(this.unsaved.splice(0)));
  }

  private async write(entries: Readonly<PostEntry>[]): Promise<void> {
    const { meter, phone } = this.link;
    const runs: string[][] = [];
    await meter.each(entries, COST.visit, ({ id, slot }) =>
      (runs[Math.floor(slot / NEAR_SLOTS)] ??= []).push(id),
    );
    const waiting = runs.filter(Boolean);
    while (waiting.length > 0) {
      const some: string[] = [];
      while (waiting.length > 0 && some.length < SAVED_TOGETHER)
        some.push(...waiting.pop()!);
      await phone.store.posts.mark(some, ({ passedTo }) => ({
        passedTo: passedTo + 1,
      }));
      await meter.spent(Math.min(some.length, SAVED_TOGETHER) * COST.markPost);
    }
  }
}
