import { format } from "date-fns/format";

export const dates = {
  time: (at: number | string) => format(at, "HH:mm"),
  weekday: (at: number | string) => format(at, "EEEE d MMMM"),
  date: (at: number | string) => format(at, "d MMMM yyyy"),
  dateAndTime: (at: number | string) => format(at, "d MMM yyyy, HH:mm"),
};
