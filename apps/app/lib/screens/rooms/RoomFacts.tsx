import { parseISO } from "date-fns/parseISO";
import { Chip, Row } from "../../components";
import { text } from "../../text";
import { Detail } from "../post/Detail";
import type { RoomBody } from "@osf/core/records";

export const KIND_ICONS = { location: "location", event: "calendar" } as const;

export function RoomFacts({ room, posts }: { room: RoomBody; posts?: number }) {
  const { areaLabel, eventDate, kind } = room;
  return (
    <>
      <Row wrap>
        <Chip label={text.rooms.kinds[kind]} />
        {posts !== undefined && <Chip label={text.rooms.posts(posts)} />}
      </Row>
      {areaLabel && <Detail icon="location-outline">{areaLabel}</Detail>}
      {eventDate && (
        <Detail icon="calendar-outline">
          {text.dates.date(parseISO(eventDate).getTime())}
        </Detail>
      )}
    </>
  );
}
