import { StyleSheet, View } from "react-native";
import { radius, space, useColors } from "../theme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { Tone } from "./Chip";
import type { IconName } from "./Icon";

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: "information-circle",
  valid: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

export function Banner({
  title,
  message,
  tone = "warning",
  icon = TONE_ICONS[tone],
  action,
}: {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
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
          <Button
            {...action}
            style={[styles.action, { backgroundColor: colors[tone] }]}
          />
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
  action: { alignSelf: "flex-start", marginTop: space.sm },
});
