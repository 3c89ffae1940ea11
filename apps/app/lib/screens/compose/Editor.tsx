import { contentOf, isBlank } from "@osf/core/compose";
import { useState } from "react";
import { Keyboard } from "react-native";
import { ConfirmDialog, IconButton, Screen, showToast } from "../../components";
import { useCompose } from "../../state/compose";
import { text } from "../../text";
import { AreaField } from "./AreaField";
import { Footer } from "./Footer";
import { Notices } from "./Notices";
import { PhotoAttachment, PhotoStatus } from "./PhotoAttachment";
import { PostText } from "./PostText";
import { LinkFields, SourceField } from "./ReferenceFields";
import { ReviewDialog } from "./ReviewDialog";
import { ChosenRoom, RoomPicker } from "./RoomPicker";
import { Toolbar } from "./Toolbar";
import { useLocating } from "./useLocating";
import { usePhotoPicking } from "./usePhotoPicking";
import type { Review } from "./ReviewDialog";
import type { Composer, Draft } from "@osf/core/compose";

const words = text.compose;

export function Editor({
  composer,
  onDone,
}: {
  composer: Composer;
  onDone(): void;
}) {
  const photo = usePhotoPicking(composer);
  const locating = useLocating(composer);
  const [dialog, setDialog] = useState<"room" | "discard" | Review>();
  /** Counts refused attempts. Until one, a half-typed field is not a fault. */
  const [attempts, setAttempts] = useState(0);
  const [refused, setRefused] = useState<Draft>();
  const blank = useCompose(({ draft }) => isBlank(draft));
  const closeDialog = () => setDialog(undefined);

  function review() {
    const { draft } = composer.state;
    const content = contentOf(draft);
    photo.dismiss();
    if (!content || locating.busy) {
      setRefused(draft);
      return setAttempts(attempts + 1);
    }
    Keyboard.dismiss();
    setDialog({ content, draft });
  }

  async function publish(reviewed: Draft) {
    await composer.publish(reviewed);
    onDone();
    showToast(words.published);
  }

  function discard() {
    locating.setArea(null);
    composer.discard();
  }

  async function close() {
    onDone();
    await composer.flush();
    if (blank) return;
    if (composer.state.saveError) showToast(words.draftNotSaved, "danger");
    else showToast(words.draftKept);
  }

  const field = { composer, attempts };
  return (
    <Screen
      closes
      title={words.title}
      onBack={close}
      actions={
        !blank && (
          <IconButton
            icon="trash-outline"
            label={words.discard.action}
            disabled={!!photo.step}
            onPress={() => setDialog("discard")}
          />
        )
      }
      footer={
        <Footer refused={refused} busy={!!photo.step} onPublish={review}>
          <PhotoStatus {...photo} />
          <Toolbar
            {...{ composer, photo, locating }}
            onRoom={() => setDialog("room")}
          />
        </Footer>
      }
    >
      <Notices />
      <ChosenRoom composer={composer} />
      <PostText composer={composer} />
      <PhotoAttachment composer={composer} />
      <LinkFields {...field} />
      <SourceField {...field} />
      <AreaField attempts={attempts} locating={locating} />
      {dialog === "room" && (
        <RoomPicker composer={composer} onClose={closeDialog} />
      )}
      {dialog === "discard" && (
        <ConfirmDialog
          danger
          title={words.discard.title}
          message={words.discard.message}
          confirmLabel={words.discard.confirm}
          onConfirm={discard}
          onClose={closeDialog}
        />
      )}
      {typeof dialog === "object" && (
        <ReviewDialog {...dialog} onPublish={publish} onClose={closeDialog} />
      )}
    </Screen>
  );
}
