import { fingerprintOf, readBody, recordFromJson } from "../records";
import type { Phone } from "../phone";
import type { Body, PostBody, RecordJson, Standing } from "../records";

/** An archive entry as it is stored. */
export interface Copy {
  postId: string;
  savedAt: string;
  note: string | null;
  record: RecordJson;
  /** The author's name, the room and safety updates, as they were then. */
  related: RecordJson[];
  hasPhoto: boolean;
}

export interface ArchivedPost extends PostBody {
  id: string;
  savedAt: string;
  note: string | null;
  displayName: string | null;
  fingerprint: string;
  roomName: string | null;
  photo: "none" | "missing" | "held";
  standing: Standing;
}

export function describeCopy(
  { ports, store }: Phone,
  copy: Copy,
): ArchivedPost {
  const { postId: id, savedAt, note, hasPhoto } = copy;
  const post = readBody<"post">(recordFromJson(copy.record));
  const related = copy.related.map((json): Body<"name" | "room" | "safety"> =>
    readBody(recordFromJson(json)),
  );
  const { authorKey, photoHash } = post;
  return {
    ...post,
    id,
    savedAt,
    note,
    displayName:
      related.find((body) => body.type === "name")?.displayName ?? null,
    fingerprint: fingerprintOf(ports.crypto, authorKey),
    roomName: related.find((body) => body.type === "room")?.name ?? null,
    photo: !photoHash ? "none" : hasPhoto ? "held" : "missing",
    standing: store.safety.standingOf({ id, authorKey }),
  };
}
