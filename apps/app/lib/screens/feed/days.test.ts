import { dayTitle, groupByDay } from "./days";

const at = (local) => new Date(local).getTime();

test("posts are grouped by the phone's own midnight, under readable titles", () => {
  const now = at("2027-01-06T00:10");
  const rows = [
    "2027-01-06T00:05",
    "2027-01-06T00:00",
    "2027-01-05T23:59",
    "2027-01-02T12:00",
    "2026-12-31T12:00",
  ].map((local, i) => ({ id: `${i}`, shownAt: at(local) }));
  expect(
    groupByDay(rows).map((item) =>
      item.kind === "day" ? dayTitle(item.day, now) : item.id,
    ),
  ).toEqual([
    "Today",
    "0",
    "1",
    "Yesterday",
    "2",
    "Saturday 2 January",
    "3",
    "31 December 2026",
    "4",
  ]);
});

test("a post out of date order does not put later ones under its day", () => {
  const rows = ["2027-01-06T09:00", "2027-01-02T09:00", "2027-01-06T08:00"].map(
    (local) => ({ id: local, shownAt: at(local) }),
  );
  const items = groupByDay(rows);
  expect(items.filter(({ kind }) => kind === "day")).toHaveLength(3);
  expect(new Set(items.map(({ id }) => id)).size).toBe(6);
});
