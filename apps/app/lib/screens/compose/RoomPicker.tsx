import { fingerprintOf } from "@osf/core/records";
import { listRooms } from "@osf/core/rooms";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Card,
  Dialog,
  Fingerprint,
  Icon,
  Input,
  presentableName,
  Row,
  Text,
  Touchable,
  UserText,
} from "../../components";
import { useCompose } from "../../state/compose";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { space } from "../../theme";
import { RemoveButton } from "./RemoveButton";
import type { Composer } from "@osf/core/compose";

const words = text.compose.room;
/** A phone may hold thousands; past this many, a search finds the rest. */
const MOST_SHOWN = 8;

export function ChosenRoom({ composer }: { composer: Composer }) {
  const { rooms } = usePhone().store;
  const roomId = useCompose(({ draft }) => draft.roomId);
  if (!roomId) return null;
  const name = presentableName(rooms.get(roomId)?.body.name ?? "");
  return (
    <Card style={styles.chosen}>
      <Row gap="md">
        <Icon name="people" color="accent" />
        <View style={styles.fill}>
          <Text variant="caption" color="muted">
            {words.chosen}
          </Text>
          <UserText variant="label">{name || text.post.unknownRoom}</UserText>
        </View>
        <RemoveButton
          label={words.remove}
          onPress={() => composer.edit({ roomId: null })}
        />
      </Row>
    </Card>
  );
}

export function RoomPicker({
  composer,
  onClose,
}: {
  composer: Composer;
  onClose(): void;
}) {
  const phone = usePhone();
  const [rooms] = useState(() => listRooms(phone));
  const [search, setSearch] = useState("");
  const sought = search.trim().toLowerCase();
  const found = rooms.filter(({ name }) => name.toLowerCase().includes(sought));

  function choose(roomId: string) {
    composer.edit({ roomId });
    onClose();
  }

  return (
    <Dialog
      title={words.title}
      message={rooms.length === 0 ? words.none : undefined}
      onClose={onClose}
    >
      {rooms.length > MOST_SHOWN && (
        <Input
          label={words.search}
          hint={found.length === 0 ? words.noMatch : words.more}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.slice(0, MOST_SHOWN).map(({ id, name, creatorKey }) => (
        <Touchable key={id} wide onPress={() => choose(id)}>
          <Card style={styles.choice}>
            <UserText variant="strong">{presentableName(name)}</UserText>
            <Fingerprint
              value={fingerprintOf(phone.ports.crypto, creatorKey)}
            />
          </Card>
        </Touchable>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chosen: { paddingVertical: space.xs, paddingRight: 0 },
  choice: { gap: 0, padding: space.md },
});
