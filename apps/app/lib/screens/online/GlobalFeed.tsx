import {
  Banner,
  Button,
  EmptyState,
  Loading,
  useAction,
} from "../../components";
import { useOnline } from "../../state/online";
import { useStoreChanges } from "../../state/storeChanges";
import { failureText, text } from "../../text";
import { PostList } from "../feed/PostList";
import { useRefresh } from "./useRefresh";

const words = text.online.global;

export function GlobalFeed() {
  const online = useOnline();
  const { global: feed } = online;
  const { failure } = online.status();
  useStoreChanges("posts", "mutes", "safety");
  const refresh = useRefresh();
  const more = useAction(() => feed.loadMore());

  const header = failure && (
    <Banner
      title={words.syncFailed}
      message={failureText(failure)}
      action={{ label: text.common.retry, onPress: refresh }}
    />
  );
  // A page may hold nothing but muted posts, so there is a button as well.
  const footer = feed.hasMore ? (
    <>
      {more.error && <Banner message={more.error} />}
      <Button
        variant="quiet"
        label={words.older}
        busy={more.busy}
        onPress={more.run}
      />
    </>
  ) : null;
  const empty = feed.loaded ? (
    <EmptyState icon="globe-outline" title={words.empty} hint={words.emptyHint}>
      {footer}
    </EmptyState>
  ) : failure ? (
    <></>
  ) : (
    <Loading />
  );
  return (
    <PostList
      rows={feed.rows()}
      header={header}
      footer={footer}
      empty={empty}
      onRefresh={refresh}
      onEndReached={feed.hasMore && !more.error ? more.run : undefined}
    />
  );
}
