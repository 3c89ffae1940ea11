import { readBackup, restoreBackup } from "@osf/core/backup";
import { useState } from "react";
import { Banner, Button, ConfirmDialog, useAction } from "../../components";
import { pickFile } from "../../platform/share";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { PassphraseInput } from "./PassphraseInput";
import type { Backup } from "@osf/core/backup";

const words = text.settings.restore;

/** Onboarding's other way in. */
export function RestoreButton({ onRestored }: { onRestored(): void }) {
  const phone = usePhone();
  const [backup, setBackup] = useState<Backup>();
  const [typed, setTyped] = useState("");
  const pick = useAction(async () => {
    const file = await pickFile();
    setTyped("");
    if (file) setBackup(readBackup(file.bytes));
  });
  return (
    <>
      <Button variant="quiet" label={words.action} onPress={pick.run} />
      {pick.error && <Banner tone="danger" message={pick.error} />}
      {backup && (
        <ConfirmDialog
          title={words.title}
          message={words.message}
          confirmLabel={words.confirm}
          onConfirm={() => restoreBackup(phone, backup, typed).then(onRestored)}
          onClose={() => setBackup(undefined)}
        >
          <PassphraseInput
            label={text.settings.backup.passphrase}
            value={typed}
            onChangeText={setTyped}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
