import { Platform } from "react-native";

const light = {
  page: "#DDEDF0",
  card: "rgba(255, 255, 255, 0.6)",
  input: "rgba(255, 255, 255, 0.9)",
  /** Opaque, for what floats over content. */
  raised: "#FFFFFF",
  ink: "#10232A",
  muted: "#435A62",
  line: "rgba(16, 35, 42, 0.12)",
  outline: "#6B848C",
  accent: "#0A5A66",
  accentFill: "rgba(10, 90, 102, 0.15)",
  onAccent: "#FFFFFF",
  valid: "#17603A",
  validFill: "rgba(23, 96, 58, 0.12)",
  warning: "#5C3A00",
  warningFill: "#FBE3B0",
  danger: "#A3231B",
  dangerFill: "#FBE0DD",
  scrim: "rgba(0, 0, 0, 0.5)",
  glow: "0 12px 32px rgba(10, 90, 102, 0.1)",
  lift: "0 4px 16px rgba(16, 35, 42, 0.2)",
};

export type Colors = typeof light;

const dark: Colors = {
  page: "#111C21",
  card: "rgba(255, 255, 255, 0.06)",
  input: "rgba(255, 255, 255, 0.08)",
  raised: "#27343A",
  ink: "#EEF5F6",
  muted: "#9FB4BA",
  line: "rgba(255, 255, 255, 0.12)",
  outline: "#6B848C",
  accent: "#7AD3DC",
  accentFill: "rgba(122, 211, 220, 0.15)",
  onAccent: "#08252A",
  valid: "#83DCA8",
  validFill: "rgba(131, 220, 168, 0.12)",
  warning: "#FBD98F",
  warningFill: "#3A2E14",
  danger: "#FFA79E",
  dangerFill: "rgba(255, 167, 158, 0.12)",
  scrim: "rgba(0, 0, 0, 0.5)",
  glow: "0 12px 32px rgba(122, 211, 220, 0.04)",
  lift: "0 4px 16px rgba(0, 0, 0, 0.5)",
};

export const palettes = {
  light,
  dark,
  /** Onboarding, in both themes. */
  black: { ...dark, page: "#000000" },
};

/** Colours that text and icons may take. */
export type Ink =
  "ink" | "muted" | "accent" | "onAccent" | "valid" | "warning" | "danger";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { tag: 4, control: 8, card: 12, pill: 999 };

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  /** From this window width, tabs become a sidebar. */
  wide: 768,
  sidebar: 240,
  content: 640,
  form: 520,
};

const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: Platform.select({ ios: "Menlo", default: "monospace" }),
};

function face(fontFamily: string, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  display: { ...face(fonts.bold, 36, 44), letterSpacing: -0.5 },
  title: { ...face(fonts.bold, 30, 38), letterSpacing: -0.5 },
  heading: face(fonts.semibold, 24, 31),
  subheading: face(fonts.semibold, 20, 27),
  large: face(fonts.regular, 18, 27),
  body: face(fonts.regular, 16, 24),
  strong: face(fonts.semibold, 16, 24),
  small: face(fonts.regular, 14, 21),
  label: face(fonts.semibold, 14, 21),
  caption: face(fonts.regular, 12, 18),
  tag: face(fonts.semibold, 12, 18),
  mono: face(fonts.mono, 13, 20),
};
