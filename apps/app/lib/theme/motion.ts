import { AccessibilityInfo, Animated, Platform } from "react-native";
import { create } from "zustand";

export const useReducedMotion = create(() => false);

void AccessibilityInfo.isReduceMotionEnabled().then(useReducedMotion.setState);
AccessibilityInfo.addEventListener(
  "reduceMotionChanged",
  useReducedMotion.setState,
);

/** Springs there, or jumps when the user has asked for less motion. */
export function springTo(value: Animated.Value, toValue: number): void {
  if (useReducedMotion.getState()) return value.setValue(toValue);
  Animated.spring(value, {
    toValue,
    tension: 300,
    friction: 25,
    useNativeDriver: Platform.OS !== "web",
  }).start();
}
