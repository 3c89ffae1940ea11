import { useState } from "react";
import { View } from "react-native";
import {
  AuthorName,
  Fingerprint,
  Screen,
  SettingsCard,
  SettingsRow,
  Text,
} from "../../components";
import { usePhone } from "../../state/phone";
import { useStoreChanges } from "../../state/storeChanges";
import { text } from "../../text";
import { space } from "../../theme";
import { OnlineProfileCard } from "../online";
import { RenameDialog } from "./RenameDialog";

const words = text.settings;

export function SettingsScreen({
  onOpenMutes,
  onOpenAdvanced,
}: {
  onOpenMutes(): void;
  onOpenAdvanced(): void;
}) {
  useStoreChanges("identity");
  const { displayName, fingerprint } = usePhone().identity.profile()!;
  const [renaming, setRenaming] = useState(false);
  return (
    <Screen title={words.title}>
      <SettingsCard title={words.profile}>
        <View style={{ gap: space.xs }}>
          <AuthorName name={displayName} variant="heading" numberOfLines={3} />
          <Fingerprint large value={fingerprint} />
          <Text variant="caption" color="muted">
            {words.fingerprintHint}
          </Text>
        </View>
        <SettingsRow
          icon="create-outline"
          title={words.rename}
          onPress={() => setRenaming(true)}
        />
      </SettingsCard>
      <OnlineProfileCard />
      <SettingsCard>
        <SettingsRow
          icon="volume-mute-outline"
          title={words.mutes}
          onPress={onOpenMutes}
        />
        <SettingsRow
          icon="construct-outline"
          title={words.advanced}
          hint={words.advancedHint}
          onPress={onOpenAdvanced}
        />
      </SettingsCard>
      {renaming && (
        <RenameDialog
          current={displayName}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
