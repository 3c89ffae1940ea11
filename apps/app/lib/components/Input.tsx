import { countCharacters } from "@osf/core/records";
import { TextInput, View } from "react-native";
import { text } from "../text";
import {
  radius,
  size,
  space,
  themedStyles,
  typography,
  useColors,
} from "../theme";
import { Text } from "./Text";
import type { Ref } from "react";
import type { TextInputProps } from "react-native";

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** Shows a counter. Typing past it is allowed, so that no text is cut off. */
  limit?: number;
  mono?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hint,
  error,
  limit,
  mono,
  style,
  ...rest
}: InputProps) {
  const styles = useStyles();
  const colors = useColors();
  const count = countCharacters(rest.value.trim());
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {limit !== undefined && (
          <Text variant="caption" color={count > limit ? "danger" : "muted"}>
            {text.common.counter(count, limit)}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...rest}
        style={[
          styles.input,
          rest.multiline && styles.multiline,
          mono && typography.mono,
          !!error && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  labels: { flexDirection: "row", alignItems: "baseline", gap: space.sm },
  label: { flex: 1 },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: size.target + space.xs,
    padding: space.md,
    color: colors.ink,
    backgroundColor: colors.input,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.accent,
  },
  multiline: { minHeight: size.target * 2, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger },
}));
