import { typography } from "../theme";
import { isRightToLeft, needsTallLines } from "./scripts";
import { Text } from "./Text";
import type { TextProps } from "./Text";

/** Words that a person wrote, set in their own direction and line height. */
export function UserText({
  children,
  variant = "body",
  style,
  ...rest
}: TextProps & { children: string }) {
  return (
    <Text
      {...rest}
      variant={variant}
      style={[
        // Stacked accents must not spill over the badge or the next post.
        { overflow: "hidden" },
        isRightToLeft(children) && {
          writingDirection: "rtl",
          textAlign: "right",
        },
        needsTallLines(children) && {
          lineHeight: typography[variant].fontSize * 2,
        },
        style,
      ]}
    >
      {children}
    </Text>
  );
}
