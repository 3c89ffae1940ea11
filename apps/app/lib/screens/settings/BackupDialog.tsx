import { exportBackup } from "@osf/core/backup";
import { useState } from "react";
import { ConfirmDialog } from "../../components";
import { shareFile } from "../../platform/share";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { PassphraseInput } from "./PassphraseInput";

const words = text.settings.backup;

export function BackupDialog({ onClose }: { onClose(): void }) {
  const phone = usePhone();
  const [typed, setTyped] = useState("");
  const [repeated, setRepeated] = useState("");

  async function backUp() {
    const file = await exportBackup(phone, typed, repeated);
    await shareFile("identity-backup.txt", file, "text/plain");
  }

  return (
    <ConfirmDialog
      title={words.action}
      message={words.message}
      confirmLabel={words.confirm}
      onConfirm={backUp}
      onClose={onClose}
    >
      <PassphraseInput
        label={words.passphrase}
        hint={words.passphraseHint}
        value={typed}
        onChangeText={setTyped}
      />
      <PassphraseInput
        label={words.repeat}
        value={repeated}
        onChangeText={setRepeated}
      />
    </ConfirmDialog>
  );
}
