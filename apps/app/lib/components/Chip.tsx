import { StyleSheet, View } from "react-native";
import { radius, space, useColors } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { IconName } from "./Icon";

export type Tone = "accent" | "valid" | "warning" | "danger";

export function Chip({
  label,
  icon,
  tone = "accent",
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}) {
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="tag" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
    overflow: "hidden",
  },
  label: { flexShrink: 1 },
});
