import { StyleSheet, View } from "react-native";
import { Icon, UserText } from "../../components";
import { space } from "../../theme";
import type { IconName } from "../../components";
import type { Ink } from "../../theme";

/** One small fact about a post, after its icon. */
export function Detail({
  icon,
  color = "muted",
  lines,
  children,
}: {
  icon: IconName;
  color?: Ink;
  lines?: number;
  children: string;
}) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <UserText
        variant="small"
        color={color}
        numberOfLines={lines}
        style={styles.words}
      >
        {children}
      </UserText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm, maxWidth: "100%" },
  icon: { paddingTop: 2 },
  words: { flexShrink: 1 },
});
