import { View } from "react-native";
import { text } from "../text";
import { space } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Fingerprint({
  value,
  large,
}: {
  value: string;
  large?: boolean;
}) {
  return (
    <View
      accessible
      role="img"
      aria-label={text.common.fingerprint(value)}
      style={{ flexDirection: "row", alignItems: "center", gap: space.xs }}
    >
      <Icon name="key-outline" size={large ? 16 : 12} color="accent" />
      <Text
        variant="mono"
        color="accent"
        style={{ flexShrink: 1, fontSize: large ? 15 : 12 }}
      >
        {value}
      </Text>
    </View>
  );
}
