import { View } from "react-native";
import { radius, size, space, themedStyles } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** One choice among a few: a feed's segments, or a form's options. */
export function FilterPills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text variant="label" color={chosen ? "onAccent" : "ink"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  target: {
    minHeight: size.target,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: space.xs,
  },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
