import { fingerprintOf } from "@osf/core/records";
import { useEffect, useMemo } from "react";
import { View } from "react-native";
import {
  Banner,
  Button,
  ComposeButton,
  EmptyState,
  Fingerprint,
  presentableName,
  Screen,
  Text,
  useAction,
} from "../../components";
import { useOnline } from "../../state/online";
import { usePhone } from "../../state/phone";
import { useStoreChanges } from "../../state/storeChanges";
import { text } from "../../text";
import { space } from "../../theme";
import { ScopedPostList } from "../feed";
import { RoomFacts } from "./RoomFacts";
import type { RoomBody } from "@osf/core/records";

const words = text.rooms;

function About({ room }: { room: RoomBody }) {
  const { crypto } = usePhone().ports;
  return (
    <>
      <RoomFacts room={room} />
      <View>
        <Text variant="caption" color="muted">
          {words.createdBy}
        </Text>
        <Fingerprint value={fingerprintOf(crypto, room.creatorKey)} />
      </View>
    </>
  );
}

export function RoomScreen({
  roomId,
  onBack,
  onWrite,
}: {
  roomId: string;
  onBack(): void;
  onWrite(): void;
}) {
  useStoreChanges("rooms");
  const room = usePhone().store.rooms.get(roomId)?.body;
  const scope = useMemo(() => ({ kind: "room", roomId }) as const, [roomId]);
  const online = useOnline();
  const remote = online.roomFeed(roomId);
  const isOnline = online.status().state === "online";
  const fetching = useAction((older?: boolean) =>
    older ? remote.loadMore() : remote.refresh({ keepOlder: true }),
  );
  useEffect(() => {
    // Nobody asked, so a failure only leaves the posts that are held.
    if (isOnline) remote.refresh({ keepOlder: true }).catch(() => {});
  }, [isOnline, remote]);
  const hasOlder = isOnline && remote.hasMore;

  return (
    <Screen
      title={presentableName(room?.name ?? "") || text.post.unknownRoom}
      onBack={onBack}
      scroll={false}
    >
      <ScopedPostList
        scope={scope}
        header={
          <View style={{ gap: space.sm }}>
            {room ? (
              <About room={room} />
            ) : (
              <Text color="muted">{words.unknownHint}</Text>
            )}
            {fetching.error && <Banner message={fetching.error} />}
          </View>
        }
        footer={
          hasOlder ? (
            <Button
              variant="quiet"
              label={words.older}
              busy={fetching.busy}
              onPress={() => fetching.run(true)}
            />
          ) : null
        }
        empty={
          <EmptyState
            icon="newspaper-outline"
            title={words.noPosts}
            hint={words.noPostsHint}
          />
        }
        onRefresh={isOnline ? () => fetching.run() : undefined}
      />
      {room && <ComposeButton label={words.write} onPress={onWrite} />}
    </Screen>
  );
}
