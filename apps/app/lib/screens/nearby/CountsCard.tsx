import { StyleSheet, View } from "react-native";
import { Row, SettingsCard, Text } from "../../components";
import { text } from "../../text";
import type { PostCounts } from "@osf/core/nearby/links";

const words = text.nearby.counts;

export function CountsCard({ counts }: { counts: PostCounts }) {
  return (
    <SettingsCard title={words.title}>
      <Row wrap>
        {(["sent", "received", "rejected"] as const).map((kind) => (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={words.spoken(words[kind], counts[kind])}
            style={styles.count}
          >
            <Text
              variant="heading"
              color={kind === "rejected" && counts[kind] > 0 ? "danger" : "ink"}
            >
              {counts[kind].toLocaleString("en")}
            </Text>
            <Text variant="small" color="muted">
              {words[kind]}
            </Text>
          </View>
        ))}
      </Row>
      {counts.rejected > 0 && (
        <Text variant="caption" color="muted">
          {words.rejectedHint}
        </Text>
      )}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1, minWidth: "28%" } });
