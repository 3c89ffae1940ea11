import { cleanArea } from "../compose";
import { Failure } from "../failure";
import { LIMITS, roomIdOf, roomSchema } from "../records";
import type { Phone } from "../phone";
import type { RoomBody } from "../records";

export type RoomFailure = "room_name_invalid" | "room_date_invalid";

export interface RoomInput {
  name: string;
  kind: RoomBody["kind"];
  area?: string;
  /** Like 2027-01-06. A location has none. */
  eventDate?: string | null;
}

export interface ListedRoom extends RoomBody {
  id: string;
  /** How many visible posts this phone holds in it. */
  posts: number;
}

function cleanRoomName(typed: string): string {
  const { data } = roomSchema.shape.name.safeParse(typed.trim());
  if (data) return data;
  throw new Failure<RoomFailure>(
    "room_name_invalid",
    `A room's name is ${LIMITS.roomNameMin} to ${LIMITS.roomName} characters.`,
  );
}

/** Signs and stores a room. Resolves to the id that its posts will name. */
export async function createRoom(
  { identity, ports }: Phone,
  { name, kind, area = "", eventDate: typedDate }: RoomInput,
): Promise<string> {
  const eventDate = (kind === "event" && typedDate) || null;
  if (!roomSchema.shape.eventDate.safeParse(eventDate).success)
    throw new Failure<RoomFailure>(
      "room_date_invalid",
      "The event's date is not a day in the calendar.",
    );
  const recordId = await identity.publish({
    areaLabel: cleanArea(area),
    createdAt: new Date(ports.clock.now()).toISOString(),
    creatorKey: identity.required().publicKey,
    eventDate,
    kind,
    name: cleanRoomName(name),
    type: "room",
  });
  return roomIdOf(recordId);
}

/**
 * The most recently active first, by steady time, so that no date can pin one on
 * top. A room goes with its creator's posts when that key is muted or revoked.
 */
export function listRooms({ store }: Phone): ListedRoom[] {
  const listed = new Map<string, ListedRoom & { activeAt: number }>();
  for (const { id, recordId, body, bornAt } of store.rooms.all()) {
    const authorKey = body.creatorKey;
    const hidden =
      store.mutes.keys().has(authorKey) ||
      store.safety.standingOf({ id: recordId, authorKey }) === "takenDown";
    if (!hidden) listed.set(id, { ...body, id, posts: 0, activeAt: bornAt });
  }
  store.posts.entries().forEach((entry) => {
    const room = entry.roomId && listed.get(entry.roomId);
    if (!room || store.isHidden(entry)) return;
    room.posts++;
    room.activeAt = Math.max(room.activeAt, entry.bornAt);
  });
  return [...listed.values()].sort((a, b) => b.activeAt - a.activeAt);
}
