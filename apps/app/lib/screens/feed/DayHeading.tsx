import { endOfDay } from "date-fns/endOfDay";
import { useEffect, useReducer } from "react";
import { AppState } from "react-native";
import { Text } from "../../components";
import { usePhone } from "../../state/phone";
import { space } from "../../theme";
import { dayTitle } from "./days";

/** The time, read again at midnight and on coming back to the app. */
function useNow(): number {
  const { clock } = usePhone().ports;
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const now = clock.now();
  const midnight = endOfDay(now).getTime() + 1;
  useEffect(() => {
    const cancel = clock.after(midnight - clock.now(), redraw);
    const returning = AppState.addEventListener("change", redraw);
    return () => {
      cancel();
      returning.remove();
    };
  }, [clock, midnight]);
  return now;
}

export function DayHeading({ day }: { day: number }) {
  return (
    <Text heading={2} variant="subheading" style={STYLE}>
      {dayTitle(day, useNow())}
    </Text>
  );
}

const STYLE = {
  paddingHorizontal: space.lg,
  paddingTop: space.sm,
  paddingBottom: space.xs,
};
