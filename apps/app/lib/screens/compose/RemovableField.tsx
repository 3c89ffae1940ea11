import { useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Input, Row } from "../../components";
import { space, typography } from "../../theme";
import { RemoveButton } from "./RemoveButton";
import type { InputProps } from "../../components";
import type { TextInput } from "react-native";

interface Props extends Omit<InputProps, "error"> {
  /** Shown once the field is left, or publishing is tried. */
  problem?: string;
  attempts: number;
  removeLabel: string;
  onRemove(): void;
}

export function RemovableField({
  problem,
  attempts,
  removeLabel,
  onRemove,
  ...input
}: Props) {
  const field = useRef<TextInput>(null);
  const labelHeight =
    typography.label.lineHeight * useWindowDimensions().fontScale;
  const [typing, setTyping] = useState(false);
  const answered = useRef(attempts);
  useEffect(() => {
    if (answered.current === attempts) return;
    answered.current = attempts;
    setTyping(false);
    // Focus scrolls the fault into view.
    if (problem) field.current?.focus();
  }, [attempts, problem]);
  return (
    <Row gap="xs" style={styles.row}>
      <View style={styles.input}>
        <Input
          autoFocus={input.value === ""}
          {...input}
          ref={field}
          error={typing ? undefined : problem}
          onChange={() => setTyping(true)}
          onBlur={() => setTyping(false)}
        />
      </View>
      <RemoveButton
        label={removeLabel}
        onPress={onRemove}
        style={{
          marginTop: labelHeight + space.xs + 2,
          marginRight: -space.sm,
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  input: { flex: 1 },
});
