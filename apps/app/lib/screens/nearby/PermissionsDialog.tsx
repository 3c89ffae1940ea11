import { useState } from "react";
import { View } from "react-native";
import { Banner, ConfirmDialog, Text } from "../../components";
import { hasNotificationPrompt } from "../../platform/radios/notificationPrompt";
import {
  acceptExplanation,
  closeExplanation,
  useNearby,
} from "../../state/nearby";
import { text } from "../../text";

const words = text.nearby;

export function PermissionsDialog() {
  // Read once, so that the list holds still while the prompts are answered.
  const [{ state, warned }] = useState(useNearby.getState);
  const prompts = state.permissionsToAsk.map(
    (permission) => words.permissions[permission],
  );
  if (hasNotificationPrompt(state.conditions?.apiLevel ?? 0))
    prompts.push(words.ask.notifications);
  return (
    <ConfirmDialog
      title={words.ask.title}
      confirmLabel={text.common.continue}
      cancelLabel={words.ask.notNow}
      onConfirm={acceptExplanation}
      onClose={closeExplanation}
    >
      {!warned && (
        <Banner
          icon="eye"
          title={words.detectable.title}
          message={words.detectable.message}
        />
      )}
      <Text color="muted">{words.ask.message}</Text>
      {prompts.map(({ name, reason }) => (
        <View key={name}>
          <Text heading={3} variant="strong">
            {name}
          </Text>
          <Text variant="small" color="muted">
            {reason}
          </Text>
        </View>
      ))}
    </ConfirmDialog>
  );
}
