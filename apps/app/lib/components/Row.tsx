import { View } from "react-native";
import { space } from "../theme";
import type { ViewProps } from "react-native";

/** Lays its children side by side. */
export function Row({
  gap = "sm",
  wrap,
  style,
  ...rest
}: ViewProps & { gap?: keyof typeof space; wrap?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        { flexDirection: "row", alignItems: "center", gap: space[gap] },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
    />
  );
}
