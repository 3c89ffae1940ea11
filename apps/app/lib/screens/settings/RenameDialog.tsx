import { LIMITS } from "@osf/core/records";
import { useState } from "react";
import { ConfirmDialog, Input, useAction } from "../../components";
import { usePhone } from "../../state/phone";
import { text } from "../../text";

export function RenameDialog({
  current,
  onClose,
}: {
  current: string;
  onClose(): void;
}) {
  const { identity } = usePhone();
  const [name, setName] = useState(current);
  const rename = useAction(() => identity.rename(name).then(onClose));
  return (
    <ConfirmDialog
      title={text.settings.rename}
      confirmLabel={text.common.save}
      onConfirm={() => rename.run().then(() => false)}
      onClose={onClose}
    >
      <Input
        label={text.onboarding.nameLabel}
        hint={text.settings.renameHint}
        limit={LIMITS.displayName}
        error={rename.error}
        value={name}
        onChangeText={setName}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
