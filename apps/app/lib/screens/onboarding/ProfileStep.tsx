import { AuthorName, Card, Fingerprint, Text } from "../../components";
import { useOnline } from "../../state/online";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { OnlineProfileCard } from "../online";
import { Step } from "./Step";

export function ProfileStep({ onDone }: { onDone(): void }) {
  const { displayName, fingerprint } = usePhone().identity.profile()!;
  const { linked } = useOnline().account;
  const words = text.onboarding;
  return (
    <Step
      title={words.ready}
      next={{
        label: linked ? text.common.continue : words.skip,
        onPress: onDone,
      }}
    >
      <Card badge="person">
        <AuthorName name={displayName} variant="subheading" />
        <Fingerprint value={fingerprint} large />
        <Text variant="small" color="muted">
          {words.fingerprintHint}
        </Text>
      </Card>
      <OnlineProfileCard />
    </Step>
  );
}
