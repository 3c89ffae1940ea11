import { useEffect, useEffectEvent } from "react";
import { Button, EmptyState, Loading, useAction } from "../../components";
import { useIsOnline, useOnline } from "../../state/online";
import { text } from "../../text";

const words = text.online.linkedPost;

/** Stands in for a linked post that is not held, and asks the server for it. */
export function MissingPost({ id }: { id: string }) {
  const online = useOnline();
  const isOnline = useIsOnline();
  const fetching = useAction(async () => {
    await online.fetchPost(id);
  });
  const fetchNow = useEffectEvent(fetching.run);
  useEffect(() => {
    if (isOnline) void fetchNow();
  }, [id, isOnline]);

  if (fetching.busy) return <Loading label={words.looking} />;
  return (
    <EmptyState
      icon="help-circle-outline"
      title={text.post.notHeld}
      hint={fetching.error ?? (isOnline ? words.unavailable : words.offline)}
    >
      {isOnline && (
        <Button
          variant="secondary"
          label={text.common.retry}
          onPress={fetching.run}
        />
      )}
    </EmptyState>
  );
}
