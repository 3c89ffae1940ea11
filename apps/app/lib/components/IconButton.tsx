import { radius, size, themedStyles } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import type { Ink } from "../theme";
import type { IconName } from "./Icon";
import type { TouchableProps } from "./Touchable";

export interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  variant?: "floating" | "plain" | "primary";
  color?: Ink;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = "floating",
  color = variant === "primary" ? "onAccent" : "ink",
  iconSize = 22,
  style,
  ...rest
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.circle, styles[variant], style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  floating: { backgroundColor: colors.input, boxShadow: colors.glow },
  plain: {},
  primary: { backgroundColor: colors.accent },
}));
