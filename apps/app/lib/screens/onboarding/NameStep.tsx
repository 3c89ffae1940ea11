import { LIMITS } from "@osf/core/records";
import { useState } from "react";
import { Banner, Input, useAction } from "../../components";
import { usePhone } from "../../state/phone";
import { text } from "../../text";
import { Step } from "./Step";

export function NameStep({
  onBack,
  onCreated,
}: {
  onBack(): void;
  onCreated(): void;
}) {
  const { identity } = usePhone();
  const [name, setName] = useState("");
  const words = text.onboarding;
  const create = useAction(async () => {
    await identity.create(name);
    onCreated();
  });
  return (
    <Step
      title={words.title}
      onBack={onBack}
      next={{ label: words.create, busy: create.busy, onPress: create.run }}
    >
      <Input
        label={words.nameLabel}
        hint={words.nameHint}
        error={create.error}
        limit={LIMITS.displayName}
        value={name}
        onChangeText={(typed) => {
          setName(typed);
          create.clearError();
        }}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Banner title={words.recallTitle} message={words.recallBody} />
      <Banner
        tone="accent"
        icon="key"
        title={words.keyTitle}
        message={words.keyBody}
      />
    </Step>
  );
}
