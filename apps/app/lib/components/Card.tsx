import { View } from "react-native";
import { radius, space, themedStyles } from "../theme";
import { Icon } from "./Icon";
import type { IconName } from "./Icon";
import type { ViewProps } from "react-native";

export function Card({
  badge,
  style,
  children,
  ...rest
}: ViewProps & { /** Overhangs the top-left corner. */ badge?: IconName }) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, badge && styles.badged, style]}>
      {children}
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge} size={16} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: colors.glow,
  },
  badged: { paddingTop: space.xl },
  badge: {
    position: "absolute",
    top: -6,
    left: -6,
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
}));
