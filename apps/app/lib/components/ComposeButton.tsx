import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, useColors } from "../theme";
import { IconButton } from "./IconButton";

const DIAMETER = 56;
/** What a list leaves free below its last row. */
export const COMPOSE_BUTTON_CLEARANCE = DIAMETER + space.lg * 2;

/** Floats at the bottom right of its parent. */
export function ComposeButton(props: { label: string; onPress(): void }) {
  const { right } = useSafeAreaInsets();
  return (
    <IconButton
      {...props}
      icon="create-outline"
      iconSize={26}
      variant="primary"
      style={{
        position: "absolute",
        right: space.lg + right,
        bottom: space.lg,
        width: DIAMETER,
        height: DIAMETER,
        boxShadow: useColors().lift,
      }}
    />
  );
}
