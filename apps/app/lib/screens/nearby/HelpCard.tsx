import { useState } from "react";
import {
  ConfirmDialog,
  SettingsCard,
  SettingsRow,
  Text,
} from "../../components";
import { shareRadioLog, useNearby } from "../../state/nearby";
import { text } from "../../text";

const words = text.nearby;

/** What this platform does with the screen off, and the log for a tester. */
export function HelpCard() {
  const nearby = useNearby((service) => service.nearby);
  const platform = useNearby(({ state }) => state.conditions?.platform);
  const [log, setLog] = useState<string>();
  return (
    <>
      {platform && (
        <SettingsCard title={words.screenOff.title}>
          <Text variant="small">{words.screenOff[platform]}</Text>
          {platform === "ios" && (
            <Text variant="small">{words.screenOff.iosBluetoothOnly}</Text>
          )}
        </SettingsCard>
      )}
      <SettingsCard>
        <SettingsRow
          icon="document-text-outline"
          title={words.log.title}
          hint={words.log.hint}
          onPress={() => setLog(nearby.radioLog())}
        />
      </SettingsCard>
      {log !== undefined && (
        <ConfirmDialog
          title={words.log.title}
          confirmLabel={words.log.share}
          cancelLabel={text.common.close}
          disabled={log === ""}
          onConfirm={() => shareRadioLog(log)}
          onClose={() => setLog(undefined)}
        >
          <Text variant={log ? "mono" : "small"} selectable>
            {log || words.log.empty}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
