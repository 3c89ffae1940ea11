import { useEffect, useState } from "react";
import { Animated, View } from "react-native";
import { radius, size, space, themedStyles } from "../theme";
import { springTo } from "../theme/motion";
import { RowWords } from "./Settings";
import { Touchable } from "./Touchable";

const KNOB = 20;
const TRACK = 44;

/** A whole row that flips a switch. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
  disabled,
}: {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}) {
  const styles = useStyles();
  const offset = value ? TRACK - KNOB - 4 : 0;
  const [translateX] = useState(() => new Animated.Value(offset));
  useEffect(() => springTo(translateX, offset), [translateX, offset]);
  return (
    <Touchable
      wide
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWords title={label} hint={hint} />
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  track: {
    width: TRACK,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.accent },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
  },
}));
