import { toHex } from "../bytes";
import { MAX_HOPS } from "../store";
import type { Phone } from "../phone";
import type { SharedPost } from "./envelopes";

/** Null once the post may no longer leave this phone; its id still goes. */
export function packSharedPost(
  { store }: Phone,
  id: string,
): SharedPost | null {
  const entry = store.posts.held(id);
  const post = store.posts.record(id);
  if (!entry || !post || !store.isShareable(entry)) return null;
  const records = [
    store.names.record(entry.authorKey),
    entry.roomId ? store.rooms.record(entry.roomId) : undefined,
    post,
  ].filter((record) => record !== undefined);
  return { records, hops: entry.hops, ageMs: store.posts.ageOf(entry) };
}

/** A connection is trusted no further than a neighbour: the gate decides. */
export async function admitSharedPost(
  { intake, ports }: Phone,
  id: string,
  { records, hops, ageMs }: SharedPost,
): Promise<void> {
  const post = records.at(-1);
  if (!post || toHex(await ports.crypto.contentHash(post.signed)) !== id)
    return;
  await intake.admit(
    records.map((record) => ({
      record,
      hops: Math.min(hops + 1, MAX_HOPS),
      ageMs,
    })),
    { origin: "nearby", contact: intake.newContact() },
  );
}
