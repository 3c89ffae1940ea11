import { Button, ComposeButton, EmptyState, Screen } from "../../components";
import { text } from "../../text";
import { ScopedPostList } from "./PostList";

const LOCAL = { kind: "local" } as const;

export function FeedScreen({
  onWrite,
  onOpenNearby,
}: {
  onWrite(): void;
  onOpenNearby(): void;
}) {
  const words = text.feed;
  return (
    <Screen title={words.title} scroll={false}>
      <ScopedPostList
        scope={LOCAL}
        empty={
          <EmptyState icon="newspaper-outline" title={words.empty}>
            <Button label={words.writeFirst} onPress={onWrite} />
            <Button
              variant="secondary"
              label={words.openNearby}
              onPress={onOpenNearby}
            />
          </EmptyState>
        }
      />
      <ComposeButton label={words.write} onPress={onWrite} />
    </Screen>
  );
}
