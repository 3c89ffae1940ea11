import { useEffect, useState } from "react";
import {
  Banner,
  Card,
  EmptyState,
  Screen,
  SettingsCard,
} from "../../components";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { ArchiveRow } from "../archive";
import { ShareRow } from "../connections";
import { UnmuteButton } from "../mutes/UnmuteButton";
import { MissingPost, ReportRow } from "../online";
import { DrawingGuard } from "./DrawingGuard";
import { DeleteRow, ExportButton, MuteRow } from "./PostActions";
import { ORIGIN_ICONS } from "./PostCard";
import { PostContent } from "./PostContent";
import { PostMarks } from "./PostMarks";
import { HeldPhoto } from "./PostPhoto";
import { PostReach } from "./PostReach";
import { SafetyCover, useIsCovered } from "./SafetyCover";
import { SignatureCard, Verification } from "./SignatureCard";
import { usePost } from "./usePost";
import type { Post } from "@osf/core/feed";

interface Props {
  id: string;
  onBack(): void;
}

/** Checks the signature afresh on each visit. Undefined until it is known. */
function useVerification({ id }: Post): boolean | undefined {
  const { feed, store } = usePhone();
  const [valid, setValid] = useState<boolean>();
  useEffect(() => {
    const record = store.posts.record(id);
    if (record)
      feed.verify({ id, record }).then(setValid, () => setValid(false));
    // Only a hint for eviction and photo order, so a full disk may lose it.
    feed.markOpened(id).catch(() => {});
  }, [feed, store, id]);
  return valid;
}

function Reading({ post, onBack }: { post: Post; onBack(): void }) {
  const valid = useVerification(post);
  if (useIsCovered(post)) return <SafetyCover id={post.id} />;
  return (
    <>
      <Card role="article" badge={ORIGIN_ICONS[post.origin]}>
        <PostContent
          mode="detail"
          post={post}
          time={text.dates.dateAndTime(post.shownAt)}
          photo={post.photoHash && <HeldPhoto hash={post.photoHash} />}
        />
        <PostMarks post={post} valid={valid} />
        {post.isOwn && <PostReach post={post} />}
      </Card>
      <Verification post={post} valid={valid} />
      {post.dateDoubtful && (
        <Banner icon="time-outline" message={text.post.dateDoubtfulDetail} />
      )}
      <ExportButton id={post.id} />
      <SettingsCard>
        <ArchiveRow postId={post.id} />
        <ShareRow postId={post.id} />
        {!post.isOwn && <MuteRow post={post} onDone={onBack} />}
        {!post.isOwn && <ReportRow postId={post.id} />}
        <DeleteRow id={post.id} onDone={onBack} />
      </SettingsCard>
      <SignatureCard post={post} />
    </>
  );
}

function Unreadable({ id, onBack, hint }: Props & { hint?: string }) {
  return (
    <>
      <EmptyState
        icon="alert-circle-outline"
        title={text.post.unreadable}
        hint={hint}
      />
      <SettingsCard>
        <DeleteRow id={id} onDone={onBack} />
      </SettingsCard>
    </>
  );
}

function Content({ id, onBack }: Props) {
  const { posts } = usePhone().store;
  const post = usePost(id);
  const words = text.post;
  if (!post && posts.held(id))
    return <Unreadable id={id} onBack={onBack} hint={words.damaged} />;
  if (posts.entries().get(id)?.state === "deleted")
    return <EmptyState icon="trash-outline" title={words.delete.gone} />;
  if (!post) return <MissingPost id={id} />;
  if (post.standing === "takenDown") {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={words.takenDown}
        hint={words.takenDownHint}
      />
    );
  }
  if (post.hidden) {
    return (
      <EmptyState icon="volume-mute-outline" title={text.mutes.hiddenPost}>
        <UnmuteButton authorKey={post.authorKey} />
      </EmptyState>
    );
  }
  return <Reading key={id} post={post} onBack={onBack} />;
}

export function PostScreen(props: Props) {
  return (
    <Screen title={text.post.title} onBack={props.onBack}>
      <DrawingGuard subject={props.id} fallback={<Unreadable {...props} />}>
        <Content {...props} />
      </DrawingGuard>
    </Screen>
  );
}
