import { useColorScheme } from "react-native";
import { radius, size, space, typography, useColors } from "../theme";
import type { DatePickerProps } from "./datePicker";

export function DatePicker({ label, value, onChange }: DatePickerProps) {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={{
        boxSizing: "border-box",
        minHeight: size.target + space.xs,
        padding: space.md,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        color: colors.ink,
        colorScheme: useColorScheme() === "dark" ? "dark" : "light",
        backgroundColor: colors.input,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
      }}
    />
  );
}
