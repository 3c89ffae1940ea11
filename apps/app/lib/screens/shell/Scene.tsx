import { useIsFocused } from "expo-router";
import { Platform, View } from "react-native";
import type { ReactNode } from "react";

// Unlike `display: none`, this keeps a list's size and scroll position.
const HIDDEN: object = { visibility: "hidden" };

/** In a browser, keeps the keyboard out of a screen that is behind another. */
export function Scene({ children }: { children: ReactNode }) {
  const behind = !useIsFocused() && Platform.OS === "web";
  return <View style={[{ flex: 1 }, behind && HIDDEN]}>{children}</View>;
}
