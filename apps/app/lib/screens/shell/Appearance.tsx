import { StatusBar } from "expo-status-bar";
import { useColorScheme, View } from "react-native";
import { ColorsContext, palettes } from "../../theme";
import type { ReactNode } from "react";

/** Colours what it holds, and the status bar, as the system's theme asks. */
export function Appearance({
  palette,
  children,
}: {
  /** Overrides the system's theme. */
  palette?: keyof typeof palettes;
  children: ReactNode;
}) {
  const scheme = useColorScheme();
  const name = palette ?? (scheme === "dark" ? "dark" : "light");
  return (
    <ColorsContext value={palettes[name]}>
      <StatusBar style={name === "light" ? "dark" : "light"} />
      <View style={{ flex: 1, backgroundColor: palettes[name].page }}>
        {children}
      </View>
    </ColorsContext>
  );
}
