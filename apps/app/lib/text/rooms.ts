import { LIMITS } from "@osf/core/records";
import { plural } from "./plural";

export const rooms = {
  create: "Create a room",
  empty: "No rooms yet",
  emptyHint: "A room gathers the posts about one place or event.",
  kinds: { location: "Location", event: "Event" },
  posts: (count: number) => plural(count, "post"),
  createdBy: "Created by",
  unknownHint: "The room's details have not reached this phone yet.",
  noPosts: "No posts in this room yet",
  noPostsHint: "Posts in it gather here as they reach this phone.",
  write: "Write in this room",
  older: "Load older posts",
  form: {
    title: "New room",
    name: "Room name",
    kind: "Type of room",
    area: "Area (optional)",
    areaHint: "A place name, or coordinates, which are rounded to about 1 km.",
    dated: "Set a date",
    date: "Event date",
    warning: "Public, signed with your key, and cannot be recalled.",
    confirm: "Create room",
  },
  failures: {
    room_name_invalid: `A room's name is ${LIMITS.roomNameMin} to ${LIMITS.roomName} characters.`,
    room_date_invalid: "Choose a day from the calendar.",
  },
};
