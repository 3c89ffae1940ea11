import NativePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";
import { Button } from "../components";
import { text } from "../text";

export interface DatePickerProps {
  label: string;
  /** Like 2027-01-06. */
  value: string;
  onChange(value: string): void;
}

export function DatePicker({ label, value, onChange }: DatePickerProps) {
  const picker = {
    mode: "date",
    value: parseISO(value),
    onValueChange: (_: unknown, day: Date) =>
      onChange(format(day, "yyyy-MM-dd")),
  } as const;
  if (Platform.OS !== "android")
    return <NativePicker {...picker} aria-label={label} display="compact" />;
  return (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label={text.dates.date(picker.value.getTime())}
      accessibilityHint={label}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
