import { problemIn, textLength } from "@osf/core/compose";
import { LIMITS } from "@osf/core/records";
import { StyleSheet, View } from "react-native";
import { Button, Row, Text } from "../../components";
import { useCompose } from "../../state/compose";
import { text } from "../../text";
import { space } from "../../theme";
import type { Draft } from "@osf/core/compose";
import type { ReactNode } from "react";

const words = text.compose;

/** A field's own message may be behind the keyboard, so this points to it. */
function faultIn(draft: Draft, wasRefused: boolean): string | undefined {
  const problem = problemIn.text(draft);
  if (problem && (wasRefused || problem !== "text_empty"))
    return words.failures[problem];
  if (!wasRefused) return undefined;
  const link = draft.links.findIndex(problemIn.link);
  if (link >= 0) return words.link.check(link + 1);
  return problemIn.source(draft.source ?? "")
    ? words.source.check
    : words.area.check;
}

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
  refused,
  busy,
  onPublish,
  children,
}: {
  /** The draft that publishing was last refused for. */
  refused?: Draft;
  busy: boolean;
  onPublish(): void;
  children: ReactNode;
}) {
  const fault = useCompose(({ draft }) => faultIn(draft, draft === refused));
  return (
    <View style={styles.footer}>
      {fault && (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {fault}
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
