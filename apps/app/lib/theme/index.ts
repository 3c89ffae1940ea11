import { createContext, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { palettes, size } from "./tokens";
import type { Colors } from "./tokens";

export * from "./tokens";

export const ColorsContext = createContext<Colors>(palettes.light);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Makes a hook that gives styles for the current colours, built once each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    if (!built.has(colors)) built.set(colors, StyleSheet.create(build(colors)));
    return built.get(colors)!;
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}
