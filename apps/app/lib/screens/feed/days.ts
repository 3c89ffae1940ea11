import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfDay } from "date-fns/endOfDay";
import { isSameYear } from "date-fns/isSameYear";
import { startOfDay } from "date-fns/startOfDay";
import { text } from "../../text";
import type { FeedRow } from "@osf/core/feed";

export type ListItem =
  { kind: "day"; id: string; day: number } | { kind: "post"; id: string };

/** Puts a heading wherever the day changes. A server's order may repeat one. */
export function groupByDay(rows: readonly FeedRow[]): ListItem[] {
  const items: ListItem[] = [];
  let day = Infinity;
  let dayEnd = Infinity;
  for (const { id, shownAt } of rows) {
    if (shownAt < day || shownAt > dayEnd) {
      day = startOfDay(shownAt).getTime();
      dayEnd = endOfDay(shownAt).getTime();
      items.push({ kind: "day", id: `day-${id}`, day });
    }
    items.push({ kind: "post", id });
  }
  return items;
}

export function dayTitle(day: number, now: number): string {
  const daysAgo = differenceInCalendarDays(now, day);
  if (daysAgo === 0) return text.feed.today;
  if (daysAgo === 1) return text.feed.yesterday;
  return isSameYear(day, now) ? text.dates.weekday(day) : text.dates.date(day);
}
