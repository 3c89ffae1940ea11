import { ActivityIndicator, View } from "react-native";
import { text } from "../text";
import { radius, space, themedStyles, useColors } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import type { IconName } from "./Icon";
import type { ReactNode } from "react";

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: {
  icon?: IconName;
  title: string;
  hint?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.centred}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={32} color="accent" />
        </View>
      )}
      <Text heading={2} variant="heading" center style={styles.words}>
        {title}
      </Text>
      {hint && (
        <Text color="muted" center style={styles.words}>
          {hint}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export function Loading({ label = text.common.loading }: { label?: string }) {
  const { accent } = useColors();
  return (
    <View style={useStyles().centred}>
      <ActivityIndicator aria-label={label} size="large" color={accent} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  disc: {
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
  words: { maxWidth: 360 },
  actions: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.sm,
    marginTop: space.sm,
  },
}));
