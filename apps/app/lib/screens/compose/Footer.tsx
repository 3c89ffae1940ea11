import { problemIn, textLength } from "@osf/core/compose";
import { LIMITS } from "@osf/core/records";
import { StyleSheet, View } from "react-native";
import { Button, Row, Text } from "../../components";
import { useCompose } from "../../state/compose";
import { text } from "../../text";
import { space } from "../../theme";
import type { ReactNode } from "react";

const words = text.compose;

function Counter() {
  const used = useCompose(({ draft }) => textLength(draft));
  return (
    <Text
      variant="caption"
      color={used > LIMITS.text ? "danger" : "muted"}
      style={styles.counter}
    >
      {text.common.counter(used, LIMITS.text)}
    </Text>
  );
}

/** Stays above the keyboard, under the thumb. */
export function Footer({
  attempts,
  busy,
  onPublish,
  children,
}: {
  attempts: number;
  busy: boolean;
  onPublish(): void;
  children: ReactNode;
}) {
  const problem = useCompose(({ draft }) => problemIn.text(draft));
  return (
    <View style={styles.footer}>
      {problem && (attempts > 0 || problem !== "text_empty") && (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {words.failures[problem]}
        </Text>
      )}
      {children}
      <Row wrap style={styles.actions}>
        <Counter />
        <Button
          icon="create-outline"
          label={words.publish}
          disabled={busy}
          onPress={onPublish}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  actions: { justifyContent: "flex-end" },
  counter: {
    flexGrow: 1,
    paddingLeft: space.xs,
    fontVariant: ["tabular-nums"],
  },
});
