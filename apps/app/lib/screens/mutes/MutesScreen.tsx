import { fingerprintOf } from "@osf/core/records";
import { FlatList, StyleSheet, View } from "react-native";
import {
  AuthorName,
  Card,
  EmptyState,
  Fingerprint,
  presentableName,
  Row,
  Screen,
  Text,
} from "../../components";
import { usePhone } from "../../state/phone";
import { useStoreChanges } from "../../state/storeChanges";
import { text } from "../../text";
import { space } from "../../theme";
import { UnmuteButton } from "./UnmuteButton";
import type { Mute } from "@osf/core/store";

function MutedAuthor({ authorKey, mutedAt }: Mute) {
  const { ports, store } = usePhone();
  const name = store.names.get(authorKey)?.displayName ?? null;
  const fingerprint = fingerprintOf(ports.crypto, authorKey);
  return (
    <Card>
      <Row wrap>
        <View style={styles.author}>
          <AuthorName name={name} />
          <Fingerprint value={fingerprint} />
          <Text variant="caption" color="muted">
            {text.mutes.since(text.dates.date(mutedAt))}
          </Text>
        </View>
        <UnmuteButton
          authorKey={authorKey}
          author={presentableName(name ?? "") || fingerprint}
        />
      </Row>
    </Card>
  );
}

export function MutesScreen({ onBack }: { onBack(): void }) {
  const words = text.mutes;
  useStoreChanges("mutes", "names");
  const mutes = usePhone()
    .store.mutes.values()
    .sort((a, b) => b.mutedAt.localeCompare(a.mutedAt));
  return (
    <Screen title={words.title} onBack={onBack} scroll={false}>
      <FlatList
        data={mutes}
        keyExtractor={(mute) => mute.authorKey}
        renderItem={({ item }) => <MutedAuthor {...item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          mutes.length > 0 ? (
            <Text variant="small" color="muted">
              {words.explanation}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="volume-mute-outline"
            title={words.empty}
            hint={words.emptyHint}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.sm },
  author: { flexGrow: 1, flexBasis: 195 },
});
