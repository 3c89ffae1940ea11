import { MAX_NOTE_CHARACTERS } from "@osf/core/archive";
import { useState } from "react";
import {
  ConfirmDialog,
  Input,
  SettingsRow,
  showFailure,
  showToast,
} from "../../components";
import { needsPasscode, useArchive } from "../../state/archive";
import { failureText, text } from "../../text";
import { NewPasscode, NO_PASSCODE } from "./PasscodeFields";
import type { Archive } from "@osf/core/archive";

const words = text.archive.save;

function SaveDialog({
  archive,
  postId,
  unguarded,
  onClose,
}: {
  archive: Archive;
  postId: string;
  unguarded: boolean;
  onClose(): void;
}) {
  const [note, setNote] = useState("");
  const [passcode, setPasscode] = useState(NO_PASSCODE);
  const choosing = unguarded && !archive.lock.hasPasscode;

  async function save() {
    // First, so that no copy waits for whoever next opens the tab to pick one.
    if (choosing)
      await archive.lock.setPasscode(passcode.typed, passcode.repeated);
    await archive.save(postId, note);
    showToast(words.done);
  }

  return (
    <ConfirmDialog
      title={words.title}
      message={words.message}
      confirmLabel={text.common.save}
      onConfirm={save}
      onClose={onClose}
    >
      {choosing && <NewPasscode value={passcode} onChange={setPasscode} />}
      <Input
        multiline
        label={words.note}
        hint={words.noteHint}
        limit={MAX_NOTE_CHARACTERS}
        value={note}
        onChangeText={setNote}
      />
    </ConfirmDialog>
  );
}

export function ArchiveRow({ postId }: { postId: string }) {
  const { archive, error } = useArchive();
  const [asking, setAsking] = useState<{ unguarded: boolean }>();
  if (!archive) {
    const hint = error ? failureText(error) : undefined;
    return (
      <SettingsRow icon="archive-outline" title={words.action} hint={hint} />
    );
  }
  const ask = () =>
    needsPasscode(archive).then(
      (unguarded) => setAsking({ unguarded }),
      showFailure,
    );
  return (
    <>
      {archive.shows(postId) ? (
        <SettingsRow icon="archive" title={words.saved} />
      ) : (
        <SettingsRow
          icon="archive-outline"
          title={words.action}
          onPress={ask}
        />
      )}
      {asking && (
        <SaveDialog
          archive={archive}
          postId={postId}
          {...asking}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
