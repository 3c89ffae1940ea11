import { presentableName } from "./scripts";
import { UserText } from "./UserText";
import type { TextProps } from "./Text";

/** Draws nothing for an unknown name: show a `Fingerprint` beside it always. */
export function AuthorName({
  name,
  variant = "strong",
  ...rest
}: Omit<TextProps, "children"> & { name: string | null }) {
  const shown = presentableName(name ?? "");
  if (!shown) return null;
  return (
    <UserText
      numberOfLines={1}
      {...rest}
      variant={variant}
      style={[
        { flexShrink: 1, textAlign: "left", writingDirection: "ltr" },
        rest.style,
      ]}
    >
      {shown}
    </UserText>
  );
}
