import { FlashList } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { Button, COMPOSE_BUTTON_CLEARANCE, useAction } from "../../components";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { space, useColors } from "../../theme";
import { DrawingGuard } from "../post/DrawingGuard";
import { PostCard } from "../post/PostCard";
import { DayHeading } from "./DayHeading";
import { groupByDay } from "./days";
import { useReadingPlace } from "./useReadingPlace";
import type { ListItem } from "./days";
import type { ReadRows } from "./placeRows";
import type { FeedRow, FeedScope } from "@osf/core/feed";
import type { FlashListRef } from "@shopify/flash-list";
import type { ReactElement } from "react";

// Past this many points from the top, someone is reading.
const READING_OFFSET = 24;

interface ListProps {
  empty: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Pull to refresh. The spinner shows until it settles. */
  onRefresh?(): unknown;
  onEndReached?(): void;
}

function renderItem({ item }: { item: ListItem }) {
  if (item.kind === "day") {
    return (
      <DrawingGuard subject={item.id} fallback={null}>
        <DayHeading day={item.day} />
      </DrawingGuard>
    );
  }
  return (
    <View style={styles.post}>
      <PostCard id={item.id} />
    </View>
  );
}

function List({ read, ...props }: ListProps & { read: ReadRows }) {
  const { posts } = usePhone().store;
  const colors = useColors();
  const list = useRef<FlashListRef<ListItem>>(null);
  const { shown, waiting, setScrolled, showMore } = useReadingPlace(read);
  const items = useMemo(() => groupByDay(shown), [shown]);
  const refresh = useAction(() => props.onRefresh?.());
  useScrollToTop(list);

  const showNewest = useCallback(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setScrolled(false);
  }, [setScrolled]);

  const justWrote = waiting.some(
    ({ id }) => posts.held(id)?.origin === "local",
  );
  useEffect(() => {
    if (justWrote) showNewest();
  }, [justWrote, showNewest]);

  const refreshControl = props.onRefresh && (
    <RefreshControl
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      tintColor={colors.accent}
    />
  );
  const header = props.header && (
    <View style={styles.edge}>{props.header}</View>
  );

  if (items.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.empty]}
      >
        {header}
        {props.empty}
      </ScrollView>
    );
  }
  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) =>
          setScrolled(nativeEvent.contentOffset.y > READING_OFFSET)
        }
        onEndReached={() => showMore() || props.onEndReached?.()}
        onEndReachedThreshold={2}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListFooterComponent={props.footer}
        ListFooterComponentStyle={styles.edge}
        contentContainerStyle={styles.content}
      />
      <View aria-live="polite" style={styles.offer}>
        {waiting.length > 0 && (
          <Button
            icon="arrow-up"
            label={text.feed.newPosts(waiting.length)}
            onPress={showNewest}
            style={{ boxShadow: colors.lift }}
          />
        )}
      </View>
    </View>
  );
}

/** The given posts, newest first, grouped by day. */
export function PostList({
  rows,
  ...props
}: ListProps & { rows: readonly FeedRow[] }) {
  const read = useCallback((limit: number) => rows.slice(0, limit), [rows]);
  return <List read={read} {...props} />;
}

/** This phone's posts in a scope, read a page at a time. */
export function ScopedPostList({
  scope,
  ...props
}: ListProps & { scope: FeedScope }) {
  const { feed } = usePhone();
  const read = useCallback(
    (limit: number) => feed.rows(scope, limit),
    [feed, scope],
  );
  return <List read={read} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: COMPOSE_BUTTON_CLEARANCE },
  empty: { flexGrow: 1 },
  edge: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  post: { paddingHorizontal: space.lg, paddingVertical: 10 },
  offer: {
    position: "absolute",
    top: space.sm,
    alignSelf: "center",
    pointerEvents: "box-none",
  },
});
