import { useState } from "react";
import { Animated, Pressable } from "react-native";
import { springTo, useReducedMotion } from "../theme/motion";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Wide things shrink less, so that their edges move as far as a button's. */
  wide?: boolean;
}

/** Shrinks under the thumb, or only dims when motion is reduced. */
export function Touchable({ style, wide, ...rest }: TouchableProps) {
  const [press] = useState(() => new Animated.Value(0));
  const still = useReducedMotion();
  const towards = (pressed: number) =>
    press.interpolate({ inputRange: [0, 1], outputRange: [1, pressed] });
  return (
    <AnimatedPressable
      role="button"
      {...rest}
      onPressIn={() => springTo(press, 1)}
      onPressOut={() => springTo(press, 0)}
      style={[
        style,
        {
          opacity: rest.disabled ? 0.55 : towards(0.7),
          transform: [{ scale: towards(still ? 1 : wide ? 0.985 : 0.96) }],
        },
      ]}
    />
  );
}
