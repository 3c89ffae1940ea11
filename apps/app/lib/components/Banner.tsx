import { StyleSheet, View } from "react-native";
import { radius, space, useColors } from "../theme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import type { Tone } from "./Chip";
import type { IconName } from "./Icon";

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: "information-circle",
  valid: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

interface Action {
  label: string;
  onPress(): void;
}

export function Banner({
  title,
  message,
  tone = "warning",
  icon = TONE_ICONS[tone],
  action,
  otherAction,
}: {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  otherAction?: Action;
}) {
  const colors = useColors();
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Fill`] }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.words}>
        {title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small" color={tone}>
          {message}
        </Text>
        {action && (
          <Row wrap style={styles.actions}>
            <Button {...action} style={{ backgroundColor: colors[tone] }} />
            {otherAction && (
              <Button {...otherAction} variant="quiet" color={tone} />
            )}
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, gap: 2 },
  actions: { marginTop: space.sm },
});
