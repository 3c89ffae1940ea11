import { memo } from "react";
import { Card, Text, Touchable } from "../../components";
import { openPost } from "../../state/navigation";
import { text } from "../../text";
import { space } from "../../theme";
import { DrawingGuard } from "./DrawingGuard";
import { PostContent } from "./PostContent";
import { PostMarks, SignatureBadge } from "./PostMarks";
import { HeldPhoto } from "./PostPhoto";
import { PostReach } from "./PostReach";
import { SafetyCover, useIsCovered } from "./SafetyCover";
import { usePost } from "./usePost";
import type { Post } from "@osf/core/feed";

export const ORIGIN_ICONS = {
  local: "person",
  nearby: "radio",
  global: "globe",
} as const;

const Readable = memo(function Readable({ post }: { post: Post }) {
  if (useIsCovered(post)) return <SafetyCover id={post.id} />;
  return (
    <Card role="article" badge={ORIGIN_ICONS[post.origin]}>
      <Touchable
        wide
        hitSlop={space.md}
        onPress={() => openPost(post.id)}
        style={BODY}
      >
        <PostContent
          mode="card"
          post={post}
          time={text.dates.time(post.shownAt)}
          photo={post.photoHash && <HeldPhoto hash={post.photoHash} cropped />}
        />
        {/* The gate checked it, and the vault proves it unchanged since. */}
        <PostMarks post={post} valid />
      </Touchable>
      {post.isOwn && <PostReach post={post} />}
    </Card>
  );
});

const BODY = { gap: space.md };

function Unreadable({ id, damaged }: { id: string; damaged?: boolean }) {
  return (
    <Card role="article">
      <Touchable wide onPress={() => openPost(id)} style={BODY}>
        <Text color="muted">{text.post.unreadable}</Text>
        {damaged && <SignatureBadge valid={false} />}
      </Touchable>
    </Card>
  );
}

function Loaded({ id }: { id: string }) {
  const post = usePost(id);
  return post ? <Readable post={post} /> : <Unreadable id={id} damaged />;
}

export function PostCard({ id }: { id: string }) {
  return (
    <DrawingGuard subject={id} fallback={<Unreadable id={id} />}>
      <Loaded id={id} />
    </DrawingGuard>
  );
}
