import { useState } from "react";
import { Banner, Button, ConfirmDialog, Input } from "../../components";
import { loadSettings } from "../../platform/settings";
import { useOnline } from "../../state/online";
import { failureText, text } from "../../text";

const words = text.online.server;

export function ServerDialog({ onClose }: { onClose(): void }) {
  const online = useOnline();
  const { serverUrl } = loadSettings();
  const [typed, setTyped] = useState(online.status().address ?? "");
  const [error, setError] = useState<string>();

  function type(address: string) {
    setTyped(address);
    setError(undefined);
  }

  async function save() {
    try {
      // Restoring follows the build, also when a later one moves its server.
      await (typed === serverUrl
        ? online.restoreAddress()
        : online.setAddress(typed));
      return true;
    } catch (failure) {
      setError(failureText(failure));
      return false;
    }
  }

  return (
    <ConfirmDialog
      title={words.title}
      message={words.message}
      confirmLabel={text.common.save}
      onConfirm={save}
      onClose={onClose}
    >
      <Input
        label={words.address}
        hint={words.addressHint}
        placeholder={words.placeholder}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={error}
        onChangeText={type}
      />
      {online.account.linked && <Banner message={words.willUnlink} />}
      {serverUrl !== null && typed !== serverUrl && (
        <Button
          variant="quiet"
          label={words.restore}
          onPress={() => type(serverUrl)}
        />
      )}
    </ConfirmDialog>
  );
}
