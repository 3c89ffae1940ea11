import { useState } from "react";
import {
  Banner,
  Button,
  ConfirmDialog,
  Input,
  useAction,
} from "../../components";
import { loadSettings } from "../../platform/settings";
import { useOnline } from "../../state/online";
import { text } from "../../text";

const words = text.online.server;

export function ServerDialog({ onClose }: { onClose(): void }) {
  const online = useOnline();
  const { serverUrl } = loadSettings();
  const [typed, setTyped] = useState(online.status().address ?? "");
  const save = useAction(async () => {
    // Restoring follows the build, also when a later one moves its server.
    if (typed === serverUrl) await online.restoreAddress();
    else await online.setAddress(typed);
    onClose();
  });

  function type(address: string) {
    setTyped(address);
    save.clearError();
  }

  return (
    <ConfirmDialog
      title={words.title}
      message={words.message}
      confirmLabel={text.common.save}
      onConfirm={() => save.run().then(() => false)}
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
        error={save.error}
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
