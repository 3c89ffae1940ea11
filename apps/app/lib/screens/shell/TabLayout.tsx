import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { Platform, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useColors, useIsWide } from "../../theme";
import { TabBar } from "./TabBar";
import type { ReactNode } from "react";

function TabScene({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  // The sidebar or the tab bar already keeps clear of that edge.
  const taken = useIsWide() ? { left: 0 } : { bottom: 0 };
  // A browser would let the keyboard reach a tab that is behind another.
  const behind = !useIsFocused() && Platform.OS === "web";
  return (
    <SafeAreaInsetsContext value={{ ...insets, ...taken }}>
      <View style={[{ flex: 1 }, behind && HIDDEN]}>{children}</View>
    </SafeAreaInsetsContext>
  );
}

// Unlike `display: none`, this keeps a list's size and scroll position.
const HIDDEN: object = { visibility: "hidden" };

export function TabLayout() {
  const wide = useIsWide();
  const backgroundColor = useColors().page;
  return (
    <Tabs
      tabBar={(props) => (wide ? null : <TabBar {...props} />)}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
    />
  );
}
