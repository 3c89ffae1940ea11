import { useState } from "react";
import {
  Banner,
  Button,
  ConfirmDialog,
  SettingsCard,
  SettingsRow,
  Text,
  useAction,
} from "../../components";
import { useOnline } from "../../state/online";
import { text } from "../../text";

const words = text.online.profile;

function LinkButton() {
  const online = useOnline();
  const { state } = online.status();
  const link = useAction(() => online.account.link());
  return (
    <>
      {link.error && <Banner tone="danger" message={link.error} />}
      <Button
        variant="secondary"
        label={words.link}
        disabled={state !== "online"}
        busy={link.busy}
        onPress={link.run}
      />
      {state !== "online" && (
        <Text variant="caption" color="muted" center>
          {state === "no_server"
            ? words.noServer
            : text.online.requiresConnection}
        </Text>
      )}
    </>
  );
}

/** Links or unlinks the profile. It needs an identity. */
export function OnlineProfileCard() {
  const { account } = useOnline();
  const [unlinking, setUnlinking] = useState(false);
  return (
    <SettingsCard title={words.title}>
      {account.linked ? (
        <>
          <SettingsRow
            icon="cloud-done-outline"
            title={words.linked}
            hint={words.linkedHint}
          />
          <Button
            variant="secondary"
            label={words.unlink}
            onPress={() => setUnlinking(true)}
          />
        </>
      ) : (
        <>
          <SettingsRow
            icon="phone-portrait-outline"
            title={words.deviceOnly}
            hint={words.deviceOnlyHint}
          />
          <LinkButton />
        </>
      )}
      {unlinking && (
        <ConfirmDialog
          title={words.unlinkTitle}
          message={words.unlinkMessage}
          confirmLabel={words.unlink}
          onConfirm={() => account.unlink()}
          onClose={() => setUnlinking(false)}
        />
      )}
    </SettingsCard>
  );
}
