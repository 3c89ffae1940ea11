import { useState } from "react";
import { ConfirmDialog, Input, showToast } from "../../components";
import { useOnline } from "../../state/online";
import { text } from "../../text";

const words = text.online.account;

export function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const { account } = useOnline();
  const [typed, setTyped] = useState("");

  async function deleteAccount() {
    await account.delete();
    showToast(words.deleted);
  }

  return (
    <ConfirmDialog
      danger
      title={words.deleteTitle}
      message={words.deleteMessage}
      confirmLabel={words.confirm}
      disabled={typed.trim() !== words.word}
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      <Input
        label={words.typeWord}
        hint={words.typeWordHint}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmDialog>
  );
}
