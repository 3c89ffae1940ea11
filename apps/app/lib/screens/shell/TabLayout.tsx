import { Tabs } from "expo-router/js-tabs";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useColors, useIsWide } from "../../theme";
import { Scene } from "./Scene";
import { TabBar } from "./TabBar";
import type { ReactNode } from "react";

function TabScene({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  // The sidebar or the tab bar already keeps clear of that edge.
  const taken = useIsWide() ? { left: 0 } : { bottom: 0 };
  return (
    <SafeAreaInsetsContext value={{ ...insets, ...taken }}>
      <Scene>{children}</Scene>
    </SafeAreaInsetsContext>
  );
}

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
