import { COST } from "./workMeter";
import type { Item } from "./catalogue";
import type { Shared } from "./link";
import type { PostEntry } from "../../store";

/**
 * A name normally travels with its author's next post. These are the names that
 * no post will carry. One is offered only while a post by its author travels, so
 * someone who only reads stays unknown to neighbours.
 */
export class Renames {
  constructor(private readonly shared: Shared) {}

  /** Of items that were stored together. Undefined when there is none to look at. */
  among(items: readonly Item[]): Promise<Item[]> | undefined {
    const { posts } = this.shared.phone.store;
    const alone = new Map<string | undefined, Item>();
    for (const item of items)
      if (item.kind === "name") alone.set(item.authorKey, item);
    for (const { id } of items) alone.delete(posts.held(id)?.authorKey);
    if (alone.size === 0) return undefined;
    return this.travellingPostsBy(alone).then((entries) => [
      ...new Set(entries.map(({ authorKey }) => alone.get(authorKey)!)),
    ]);
  }

  /** Our own name, if it has changed since our last post. */
  async ownUnsent(): Promise<Item[]> {
    const { catalogue, phone } = this.shared;
    const authorKey = phone.identity.publicKey;
    const name = authorKey && phone.store.names.get(authorKey);
    if (!name) return [];
    const renamedAt = Date.parse(name.updatedAt);
    // The first name is signed just before the identity is.
    if (renamedAt <= Date.parse(phone.identity.required().createdAt)) return [];
    const own = await this.travellingPostsBy(new Set([authorKey]));
    return own.length > 0 && own.every(({ createdAt }) => createdAt < renamedAt)
      ? [catalogue.add({ kind: "name", id: name.id, authorKey })]
      : [];
  }

  private async travellingPostsBy(authors: { has(key: string): boolean }) {
    const { meter, phone } = this.shared;
    const found: Readonly<PostEntry>[] = [];
    const entries = [...phone.store.posts.entries().values()];
    await meter.each(entries, COST.visit / 2, (entry) => {
      if (authors.has(entry.authorKey) && phone.store.isForwardable(entry))
        found.push(entry);
    });
    return found;
  }
}
