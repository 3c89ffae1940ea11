import { Failure } from "../failure";
import { recordFromJson } from "../records";
import type { Phone } from "../phone";
import type { SignedRecord } from "../records";

export type EvidenceFailure =
  "post_not_held" | "post_damaged" | "export_cancelled" | "export_too_large";

/** A post with all that bears on it. */
export interface Evidence {
  record: SignedRecord;
  /** The author's name, the room and safety updates. */
  related: SignedRecord[];
  photo?: Uint8Array;
}

export async function gatherEvidence(
  { store }: Phone,
  id: string,
): Promise<Evidence> {
  const entry = store.posts.held(id);
  const record = store.posts.record(id);
  if (!entry || !record)
    throw new Failure<EvidenceFailure>(
      "post_not_held",
      `No post ${id} is held here.`,
    );
  const { authorKey, photoHash, roomId } = entry;
  const updates = store.safety
    .all()
    .filter(
      ({ body }) => body.targetPostId === id || body.targetKey === authorKey,
    )
    .map(({ json }) => recordFromJson(json));
  const related = [
    store.names.record(authorKey),
    roomId ? store.rooms.record(roomId) : undefined,
    ...updates,
  ];
  return {
    record,
    related: related.filter((other) => other !== undefined),
    photo: photoHash ? await store.photos.read(photoHash) : undefined,
  };
}
