import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  ComposeButton,
  EmptyState,
  FilterPills,
  IconButton,
  Screen,
  useAction,
} from "../../components";
import { useIsOnline } from "../../state/online";
import { text } from "../../text";
import { space } from "../../theme";
import { GlobalFeed, useRefresh } from "../online";
import { RoomsSegment } from "../rooms";
import { ScopedPostList } from "./PostList";

const LOCAL = { kind: "local" } as const;
const SEGMENTS = ["nearby", "global", "rooms"] as const;
const words = text.feed;

interface Props {
  onWrite(): void;
  onOpenNearby(): void;
  onOpenRoom(id: string): void;
}

function LocalFeed({ onWrite, onOpenNearby }: Props) {
  return (
    <ScopedPostList
      scope={LOCAL}
      onRefresh={useRefresh()}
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
  );
}

/** For those who cannot pull a list down: a mouse, or a screen reader. */
function RefreshButton() {
  const refresh = useAction(useRefresh());
  return (
    <IconButton
      icon="refresh"
      label={words.refresh}
      disabled={refresh.busy}
      onPress={() => refresh.run()}
    />
  );
}

export function FeedScreen(props: Props) {
  const isOnline = useIsOnline();
  const [chosen, setChosen] = useState<(typeof SEGMENTS)[number]>("nearby");
  // Forgotten, so that a connection coming back does not swap the list.
  if (chosen === "global" && !isOnline) setChosen("nearby");
  const options = SEGMENTS.filter(
    (value) => isOnline || value !== "global",
  ).map((value) => ({ value, label: words[value] }));

  return (
    <Screen
      title={words.title}
      actions={isOnline && <RefreshButton />}
      scroll={false}
    >
      <View style={styles.segments}>
        <FilterPills
          label={words.segments}
          options={options}
          value={chosen}
          onChange={setChosen}
        />
      </View>
      {chosen === "nearby" && <LocalFeed {...props} />}
      {chosen === "global" && <GlobalFeed />}
      {chosen === "rooms" ? (
        <RoomsSegment onOpenRoom={props.onOpenRoom} />
      ) : (
        <ComposeButton label={words.write} onPress={props.onWrite} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
