import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { startOfDay } from "date-fns/startOfDay";
import { text } from "../../text";
import type { FeedRow } from "@osf/core/feed";

export type ListItem =
  { kind: "day"; id: string; day: number } | { kind: "post"; id: string };

/** Puts a heading before each day's posts. Rows come newest first. */
export function groupByDay(rows: readonly FeedRow[]): ListItem[] {
  const items: ListItem[] = [];
  let day = Infinity;
  for (const { id, shownAt } of rows) {
    if (shownAt < day) {
      day = startOfDay(shownAt).getTime();
      items.push({ kind: "day", id: `day-${day}`, day });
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
