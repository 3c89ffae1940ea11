import { View } from "react-native";
import Bar from "react-native-progress/Bar";
import { useColors } from "../theme";
import { useReducedMotion } from "../theme/motion";

export function ProgressBar({
  label,
  fraction,
}: {
  /** Read aloud, not shown. */
  label: string;
  /** From 0 to 1. Left out, the bar only shows that work goes on. */
  fraction?: number;
}) {
  const colors = useColors();
  const still = useReducedMotion();
  const known = fraction !== undefined;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={known ? Math.round(fraction * 100) : undefined}
      style={{ alignSelf: "stretch" }}
    >
      <Bar
        progress={fraction ?? 0}
        indeterminate={!known && !still}
        animated={!still}
        width={null}
        height={6}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.accentFill}
      />
    </View>
  );
}
