import { useState } from "react";
import { Banner, ConfirmDialog, Text } from "../../components";
import { restartPhone } from "../../state/phone";
import { eraseEverything } from "../../state/reset";
import { failureText, text } from "../../text";
import type { Account } from "@osf/core/sync";

const words = text.settings.reset;

export function ResetDialog({
  account,
  onErasing,
  onClose,
}: {
  /** Left out where the phone would not open. */
  account?: Account;
  onErasing?(): void;
  onClose(): void;
}) {
  const [whyAccountStays, setWhyAccountStays] = useState<string>();

  async function reset() {
    if (account?.linked && !whyAccountStays) {
      try {
        await account.delete();
      } catch (error) {
        setWhyAccountStays(failureText(error));
        return false;
      }
    }
    onErasing?.();
    await restartPhone(eraseEverything);
  }

  return (
    <ConfirmDialog
      danger
      title={words.title}
      message={whyAccountStays ? undefined : words.message}
      confirmLabel={whyAccountStays ? words.anyway : words.confirm}
      onConfirm={reset}
      onClose={onClose}
    >
      {whyAccountStays ? (
        <Banner title={whyAccountStays} message={words.accountStays} />
      ) : (
        account?.linked && <Text color="muted">{words.accountFirst}</Text>
      )}
    </ConfirmDialog>
  );
}
