import { fingerprintOf } from "@osf/core/records";
import { listRooms } from "@osf/core/rooms";
import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Button,
  Card,
  EmptyState,
  Fingerprint,
  presentableName,
  Touchable,
  useAction,
  UserText,
} from "../../components";
import { usePhone } from "../../state/phone";
import { useStoreChanges } from "../../state/storeChanges";
import { text } from "../../text";
import { space } from "../../theme";
import { useRefresh } from "../online";
import { NewRoomDialog } from "./NewRoomDialog";
import { KIND_ICONS, RoomFacts } from "./RoomFacts";
import type { ListedRoom } from "@osf/core/rooms";

const words = text.rooms;

function RoomCard({ room, onPress }: { room: ListedRoom; onPress(): void }) {
  const { crypto } = usePhone().ports;
  return (
    <View style={styles.item}>
      <Card badge={KIND_ICONS[room.kind]}>
        <Touchable wide onPress={onPress} style={styles.facts}>
          <UserText variant="subheading">{presentableName(room.name)}</UserText>
          <RoomFacts room={room} posts={room.posts} />
          {/* Two rooms may have one name; their creators' keys tell them apart. */}
          <Fingerprint value={fingerprintOf(crypto, room.creatorKey)} />
        </Touchable>
      </Card>
    </View>
  );
}

export function RoomsSegment({
  onOpenRoom,
}: {
  onOpenRoom(roomId: string): void;
}) {
  const phone = usePhone();
  const [creating, setCreating] = useState(false);
  const refresh = useAction(useRefresh());
  const revision = useStoreChanges("rooms", "posts", "mutes", "safety");
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the store
  const rooms = useMemo(() => listRooms(phone), [phone, revision]);
  return (
    <>
      <FlashList
        data={rooms}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RoomCard room={item} onPress={() => onOpenRoom(item.id)} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.item}>
            <Button
              variant="secondary"
              icon="add"
              label={words.create}
              onPress={() => setCreating(true)}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title={words.empty}
            hint={words.emptyHint}
          />
        }
      />
      {creating && (
        <NewRoomDialog
          onCreated={onOpenRoom}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.lg },
  item: { paddingHorizontal: space.lg, paddingVertical: 10 },
  facts: { gap: space.sm },
});
