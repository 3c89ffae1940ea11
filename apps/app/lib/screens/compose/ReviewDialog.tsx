import { useEffect, useState } from "react";
import { Banner, Card, ConfirmDialog, Text } from "../../components";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { PostContent, PostPhoto } from "../post";
import type { Draft, PostContent as Content } from "@osf/core/compose";

const words = text.compose.review;
/** The second half of a double tap must not land on Publish, unread. */
const DOUBLE_TAP_MS = 350;

export interface Review {
  content: Content;
  draft: Draft;
}

/** The warning, over exactly what will be signed. */
export function ReviewDialog({
  content,
  draft,
  onPublish,
  onClose,
}: Review & { onPublish(draft: Draft): Promise<void>; onClose(): void }) {
  const { identity, ports } = usePhone();
  const { displayName, fingerprint } = identity.profile()!;
  const { photo } = draft;
  const [armed, setArmed] = useState(false);
  useEffect(
    () => ports.clock.after(DOUBLE_TAP_MS, () => setArmed(true)),
    [ports],
  );
  return (
    <ConfirmDialog
      title={words.title}
      cancelLabel={words.back}
      confirmLabel={words.confirm}
      disabled={!armed}
      onConfirm={() => onPublish(draft)}
      onClose={onClose}
    >
      <Banner message={words.warning} />
      <Text variant="label" color="muted">
        {words.preview}
      </Text>
      <Card>
        <PostContent
          post={{ ...content, displayName, fingerprint }}
          time={text.dates.dateAndTime(ports.clock.now())}
          photo={
            photo && (
              <PostPhoto
                bytes={photo.jpeg}
                width={photo.width}
                height={photo.height}
              />
            )
          }
        />
      </Card>
    </ConfirmDialog>
  );
}
