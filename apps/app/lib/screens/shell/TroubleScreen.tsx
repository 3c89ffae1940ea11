import { Button, EmptyState, Screen } from "../../components";
import { failureText, text } from "../../text";
import type { ReactNode } from "react";

export function TroubleScreen({
  title,
  error,
  onRetry,
  children,
}: {
  title: string;
  error: unknown;
  onRetry(): void;
  /** Other ways out. */
  children?: ReactNode;
}) {
  return (
    <Screen title={text.common.appName}>
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        hint={failureText(error)}
      >
        <Button label={text.common.retry} onPress={onRetry} />
        {children}
      </EmptyState>
    </Screen>
  );
}
