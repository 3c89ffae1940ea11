import { placeRows } from "./placeRows";

const rowsAt = (...times) =>
  times.map((shownAt) => ({ id: `p${shownAt}`, shownAt }));
const reader = (rows) => (limit) => rows.slice(0, limit);

test("at the top of a list the newest rows are shown", () => {
  expect(placeRows(reader(rowsAt(9, 8, 7)), 2)).toEqual({
    shown: rowsAt(9, 8),
    waiting: [],
  });
});

test("arrivals above and among the rows being read wait, however many", () => {
  const flood = rowsAt(...Array.from({ length: 500 }, (_, i) => 1_000 - i));
  const all = [...flood, ...rowsAt(30, 25, 20, 10)];
  expect(placeRows(reader(all), 3, rowsAt(30, 20, 10))).toEqual({
    shown: rowsAt(30, 20, 10),
    waiting: [...flood, ...rowsAt(25)],
  });
});

test("older rows join at the end, even one of the same moment", () => {
  const all = [...rowsAt(30, 20), { id: "twin", shownAt: 20 }, ...rowsAt(5)];
  expect(placeRows(reader(all), 10, rowsAt(30, 20))).toEqual({
    shown: all,
    waiting: [],
  });
});

test("a row that is removed goes at once", () => {
  expect(placeRows(reader(rowsAt(30, 5)), 10, rowsAt(30, 20)).shown).toEqual(
    rowsAt(30, 5),
  );
});

test("when all that was being read is gone, nothing is held back", () => {
  expect(placeRows(reader(rowsAt(50, 40)), 10, rowsAt(30))).toEqual({
    shown: rowsAt(50, 40),
    waiting: [],
  });
});
