import { Chip, Row } from "../../components";
import { text } from "../../text";
import type { Post } from "@osf/core/feed";

export function SignatureBadge({ valid }: { valid: boolean }) {
  return valid ? (
    <Chip tone="valid" icon="shield-checkmark" label={text.post.valid} />
  ) : (
    <Chip tone="danger" icon="close-circle" label={text.post.invalid} />
  );
}

/** What the app, and not the author, says about a post. */
export function PostMarks({ post, valid }: { post: Post; valid?: boolean }) {
  return (
    <Row wrap>
      {valid !== undefined && <SignatureBadge valid={valid} />}
      <Chip label={text.post.hops(post.hops)} />
      {post.fromGlobal && (
        <Chip icon="globe-outline" label={text.post.fromGlobal} />
      )}
      {post.standing === "warned" && (
        <Chip tone="warning" icon="warning" label={text.post.warned} />
      )}
      {post.dateDoubtful && (
        <Chip
          tone="warning"
          icon="time-outline"
          label={text.post.dateDoubtful}
        />
      )}
    </Row>
  );
}
