import { Text as NativeText } from "react-native";
import { typography, useColors } from "../theme";
import type { Ink } from "../theme";
import type { TextProps as NativeTextProps } from "react-native";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: Ink;
  center?: boolean;
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = "body",
  color = "ink",
  center,
  heading,
  style,
  ...rest
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      {...rest}
      style={[
        typography[variant],
        { color: colors[color] },
        center && { textAlign: "center" },
        style,
      ]}
    />
  );
}
