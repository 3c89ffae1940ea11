import { Image } from "expo-image";
import { usePathname } from "expo-router";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import logo from "../../../assets/favicon.png";
import { Icon, Row, Text, Touchable } from "../../components";
import { openTab } from "../../state/navigation";
import { text } from "../../text";
import { radius, size, space, themedStyles } from "../../theme";
import { TABS } from "./tabs";

/** Stays beside every screen, marking the tab that it was reached from. */
export function Sidebar() {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const pathname = usePathname();
  const [current, setCurrent] = useState("/");
  if (pathname !== current && TABS.some(({ path }) => path === pathname))
    setCurrent(pathname);

  return (
    <View
      role="navigation"
      aria-label={text.shell.navigation}
      style={[
        styles.sidebar,
        { width: size.sidebar + left, paddingTop: top, paddingLeft: left },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row style={styles.brand}>
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
          <Text variant="strong" style={styles.label}>
            {text.common.appName}
          </Text>
        </Row>
        <View role="tablist" style={styles.tabs}>
          {TABS.map(({ path, label, icon }) => {
            const selected = path === current;
            const color = selected ? "accent" : "ink";
            return (
              <Touchable
                key={path}
                wide
                role="tab"
                aria-selected={selected}
                onPress={() => openTab(path)}
                style={[styles.tab, selected && styles.selected]}
              >
                <Icon
                  name={selected ? icon : `${icon}-outline`}
                  color={color}
                />
                <Text
                  variant={selected ? "strong" : "body"}
                  color={color}
                  style={styles.label}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sidebar: { backgroundColor: colors.card },
  content: { gap: space.md, padding: space.md },
  brand: { minHeight: size.target, paddingHorizontal: space.sm },
  logo: { width: 28, height: 28 },
  label: { flexShrink: 1 },
  tabs: { gap: space.xs },
  tab: {
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accentFill },
}));
