import { fromUtf8, toUtf8 } from "../../../bytes";
import { canonicalJson } from "../../../records";
import type { Phone } from "../../../phone";
import type { PostBody } from "../../../records";

/**
 * Makes a phone a stand-in for a dishonest neighbour: every post that it passes
 * on has its text changed and keeps its signature. Returns the undoing.
 */
export function alterPostsInTransit(
  phone: Phone,
  alter = (text: string) => `${text} (altered)`,
): () => void {
  const { posts } = phone.store;
  const honest = posts.record;
  posts.record = (id) => {
    const record = honest.call(posts, id);
    if (!record) return undefined;
    const body = JSON.parse(fromUtf8(record.signed)) as PostBody;
    const signed = toUtf8(canonicalJson({ ...body, text: alter(body.text) }));
    return { signed, signature: record.signature };
  };
  return () => void (posts.record = honest);
}
