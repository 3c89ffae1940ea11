import { Button, EmptyState, Screen } from "../../components";
import { failureText, text } from "../../text";

export function TroubleScreen({
  title,
  error,
  onRetry,
}: {
  title: string;
  error: unknown;
  onRetry(): void;
}) {
  return (
    <Screen title={text.common.appName}>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        hint={failureText(error)}
      >
        <Button label={text.common.retry} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
