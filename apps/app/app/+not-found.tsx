import { router } from "expo-router";
import { Button, EmptyState, Screen } from "../lib/components";
import { text } from "../lib/text";

export default function NotFoundRoute() {
  const words = text.shell;
  return (
    <Screen title={text.common.appName}>
      <EmptyState
        icon="help-circle-outline"
        title={words.notFound}
        hint={words.notFoundHint}
      >
        <Button label={words.toFeed} onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  );
}
