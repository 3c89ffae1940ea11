import { useEffect } from "react";
import { Banner, Loading, Screen } from "../../components";
import { openComposer, useCompose } from "../../state/compose";
import { usePhone } from "../../state/phone";
import { failureText, text } from "../../text";
import { Editor } from "./Editor";

const words = text.compose;

export function ComposeScreen({
  roomId,
  onDone,
}: {
  /** The room that it was opened from. */
  roomId?: string;
  onDone(): void;
}) {
  const phone = usePhone();
  const composer = useCompose((state) => state.composer);
  const openError = useCompose((state) => state.openError);
  useEffect(() => composer?.enter(roomId), [composer, roomId]);
  if (composer) return <Editor composer={composer} onDone={onDone} />;
  return (
    <Screen closes title={words.title} onBack={onDone}>
      {openError ? (
        <Banner
          tone="danger"
          title={words.draftUnreadable}
          message={failureText(openError)}
          action={{
            label: text.common.retry,
            onPress: () => void openComposer(phone),
          }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
