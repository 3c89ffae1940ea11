import { useState } from "react";
import {
  SettingsCard,
  SettingsRow,
  showFailure,
  Toggle,
} from "../../components";
import { useOnline } from "../../state/online";
import { text } from "../../text";
import { DeleteAccountDialog } from "./DeleteAccountDialog";
import { ServerDialog } from "./ServerDialog";

const { account, requiresConnection, server } = text.online;

export function AdvancedOnlineCard() {
  const online = useOnline();
  const { address, carriedPhotosOnMetered, state } = online.status();
  const [dialog, setDialog] = useState<"server" | "delete">();
  const close = () => setDialog(undefined);
  const obstacle =
    (state !== "online" && requiresConnection) ||
    (!online.account.linked && account.notLinked);
  return (
    <SettingsCard title={text.online.title}>
      <Toggle
        label={server.meteredPhotos}
        hint={server.meteredPhotosHint}
        value={carriedPhotosOnMetered}
        onChange={(allowed) =>
          online.setCarriedPhotosOnMetered(allowed).catch(showFailure)
        }
      />
      <SettingsRow
        icon="server-outline"
        title={server.title}
        hint={address ?? server.none}
        onPress={() => setDialog("server")}
      />
      <SettingsRow
        danger
        icon="trash-outline"
        title={account.delete}
        hint={obstacle || account.deleteHint}
        disabled={Boolean(obstacle)}
        onPress={() => setDialog("delete")}
      />
      {dialog === "server" && <ServerDialog onClose={close} />}
      {dialog === "delete" && <DeleteAccountDialog onClose={close} />}
    </SettingsCard>
  );
}
