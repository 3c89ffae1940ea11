import { View } from "react-native";
import { Icon, Text, Touchable } from "../../components";
import { text } from "../../text";
import { radius, space, themedStyles } from "../../theme";
import { TABS } from "./tabs";
import type { BottomTabBarProps } from "expo-router/js-tabs";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;

  function open(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // A list scrolls to its top when its own tab is pressed again.
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" aria-label={text.shell.navigation}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: insets.bottom }]}
      >
        {TABS.map(({ route, label, icon }) => {
          const selected = route === current;
          const color = selected ? "accent" : "muted";
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              onPress={() => open(route)}
              style={styles.tab}
            >
              <Icon
                name={selected ? icon : `${icon}-outline`}
                size={22}
                color={color}
              />
              <Text
                variant="tag"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {label}
              </Text>
              <View style={[styles.underline, !selected && styles.unlit]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.page,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: 1,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  label: { fontSize: 11 },
  underline: {
    width: 40,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  unlit: { opacity: 0 },
}));
