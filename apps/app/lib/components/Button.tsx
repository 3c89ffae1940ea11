import { ActivityIndicator } from "react-native";
import { radius, size, space, themedStyles, useColors } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import type { Ink } from "../theme";
import type { IconName } from "./Icon";
import type { TouchableProps } from "./Touchable";

const INKS = {
  primary: "onAccent",
  secondary: "accent",
  quiet: "accent",
  danger: "danger",
} as const;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  onPress(): void;
  variant?: keyof typeof INKS;
  color?: Ink;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  color,
  icon,
  busy,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const ink = color ?? INKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      {...rest}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant="label" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.target,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentFill },
  quiet: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.dangerFill },
}));
