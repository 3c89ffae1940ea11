import { useState } from "react";
import { Screen, SettingsCard, SettingsRow } from "../../components";
import { useOnline } from "../../state/online";
import { text } from "../../text";
import { AdvancedOnlineCard } from "../online";
import { BackupDialog } from "./BackupDialog";
import { ResetDialog } from "./ResetDialog";

const words = text.settings;

export function AdvancedScreen({
  onBack,
  onErasing,
}: {
  onBack(): void;
  onErasing(): void;
}) {
  const { account } = useOnline();
  const [dialog, setDialog] = useState<"backup" | "reset">();
  const close = () => setDialog(undefined);
  return (
    <Screen title={words.advanced} onBack={onBack}>
      <AdvancedOnlineCard />
      <SettingsCard title={words.identity}>
        <SettingsRow
          icon="key-outline"
          title={words.backup.action}
          hint={words.backup.hint}
          onPress={() => setDialog("backup")}
        />
        <SettingsRow
          danger
          icon="trash-outline"
          title={words.reset.action}
          hint={words.reset.hint}
          onPress={() => setDialog("reset")}
        />
      </SettingsCard>
      {dialog === "backup" && <BackupDialog onClose={close} />}
      {dialog === "reset" && (
        <ResetDialog account={account} onErasing={onErasing} onClose={close} />
      )}
    </Screen>
  );
}
