import { plural } from "./plural";

export const feed = {
  title: "Feed",
  segments: "Which posts",
  nearby: "Nearby",
  global: "Global",
  rooms: "Rooms",
  write: "Write a post",
  writeFirst: "Write one",
  openNearby: "Open Nearby",
  refresh: "Refresh",
  empty: "No posts yet — write one or open Nearby.",
  today: "Today",
  yesterday: "Yesterday",
  newPosts: (count: number) => plural(count, "new post"),
};
