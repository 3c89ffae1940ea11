import { Failure } from "@osf/core/failure";
import { useState } from "react";
import { Button } from "../../components";
import { restartPhone } from "../../state/phone";
import { text } from "../../text";
import { ResetDialog } from "../settings";
import { TroubleScreen } from "./TroubleScreen";

// Erasing must not be offered for data that is whole and will open later.
const PASSING_CAUSES = ["phone_in_use", "store_too_new"];

export function BootFailure({ error }: { error: unknown }) {
  const [resetting, setResetting] = useState(false);
  const passes =
    error instanceof Failure && PASSING_CAUSES.includes(error.code);
  return (
    <TroubleScreen
      title={text.shell.bootFailed}
      error={error}
      onRetry={() => restartPhone()}
    >
      {!passes && (
        <Button
          variant="danger"
          label={text.settings.reset.action}
          onPress={() => setResetting(true)}
        />
      )}
      {resetting && <ResetDialog onClose={() => setResetting(false)} />}
    </TroubleScreen>
  );
}
