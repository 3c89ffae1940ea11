import { useEffect, useReducer, useState } from "react";
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Loading,
  Text,
  useAction,
} from "../../components";
import { authenticate } from "../../platform/deviceAuth";
import { needsPasscode } from "../../state/archive";
import { text } from "../../text";
import { NewPasscode, NO_PASSCODE, PasscodeInput } from "./PasscodeFields";
import type { Archive, ArchiveLock } from "@osf/core/archive";

const words = text.archive;

function useSecondsToWait(lock: ArchiveLock): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const seconds = Math.ceil(lock.waitMs() / 1_000);
  const waiting = seconds > 0;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(redraw, 1_000);
    return () => clearInterval(timer);
  }, [waiting]);
  return seconds;
}

function ByPasscode({ lock }: { lock: ArchiveLock }) {
  const [typed, setTyped] = useState("");
  const seconds = useSecondsToWait(lock);
  const unlock = useAction(() =>
    lock.openByPasscode(typed).finally(() => setTyped("")),
  );
  return (
    <Card badge="lock-closed">
      <Text heading={2} variant="subheading">
        {words.locked}
      </Text>
      <PasscodeInput
        label={words.passcode.field}
        error={unlock.error}
        value={typed}
        onChangeText={(next) => {
          setTyped(next);
          unlock.clearError();
        }}
        onSubmitEditing={() => unlock.run()}
      />
      {/* Not a banner, which a screen reader would announce each second. */}
      {seconds > 0 && (
        <Text variant="small" color="warning">
          {words.wait(seconds)}
        </Text>
      )}
      <Button
        label={words.unlock}
        busy={unlock.busy}
        disabled={seconds > 0}
        onPress={unlock.run}
      />
    </Card>
  );
}

function ChoosePasscode({ lock }: { lock: ArchiveLock }) {
  const [passcode, setPasscode] = useState(NO_PASSCODE);
  const choose = useAction(async () => {
    await lock.setPasscode(passcode.typed, passcode.repeated);
    await lock.openByPasscode(passcode.typed);
  });
  return (
    <Card badge="lock-closed">
      <Text heading={2} variant="subheading">
        {words.passcode.title}
      </Text>
      <NewPasscode
        value={passcode}
        onChange={setPasscode}
        error={choose.error}
      />
      <Button
        label={words.passcode.set}
        busy={choose.busy}
        onPress={choose.run}
      />
    </Card>
  );
}

function ByDevice({ archive }: { archive: Archive }) {
  const [unguarded, setUnguarded] = useState<boolean>();
  useEffect(() => {
    needsPasscode(archive).then(setUnguarded, () => setUnguarded(false));
  }, [archive]);
  const unlock = useAction(async () => {
    // The screen lock may have been turned off since this screen was drawn.
    if (await needsPasscode(archive)) setUnguarded(true);
    else await archive.lock.openByDevice(() => authenticate(words.prompt));
  });
  if (unguarded === undefined) return <Loading />;
  if (unguarded) return <ChoosePasscode lock={archive.lock} />;
  return (
    <>
      {unlock.error && <Banner tone="danger" message={unlock.error} />}
      <EmptyState
        icon="lock-closed-outline"
        title={words.locked}
        hint={words.lockedHint}
      >
        <Button label={words.unlock} busy={unlock.busy} onPress={unlock.run} />
      </EmptyState>
    </>
  );
}

export function Unlock({ archive }: { archive: Archive }) {
  const { lock } = archive;
  return lock.hasPasscode ? (
    <ByPasscode lock={lock} />
  ) : (
    <ByDevice archive={archive} />
  );
}
