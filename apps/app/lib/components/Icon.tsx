import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "../theme";
import type { Ink } from "../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  name,
  size = 20,
  color = "ink",
}: {
  name: IconName;
  size?: number;
  color?: Ink;
}) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
  );
}
