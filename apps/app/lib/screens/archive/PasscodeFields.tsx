import { Input } from "../../components";
import { text } from "../../text";
import type { InputProps } from "../../components";

export function PasscodeInput(props: InputProps) {
  return (
    <Input
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export const NO_PASSCODE = { typed: "", repeated: "" };

export function NewPasscode({
  value,
  onChange,
  error,
}: {
  value: typeof NO_PASSCODE;
  onChange(value: typeof NO_PASSCODE): void;
  error?: string;
}) {
  const words = text.archive.passcode;
  return (
    <>
      <PasscodeInput
        label={words.choose}
        hint={words.why}
        value={value.typed}
        onChangeText={(typed) => onChange({ ...value, typed })}
      />
      <PasscodeInput
        label={words.repeat}
        error={error}
        value={value.repeated}
        onChangeText={(repeated) => onChange({ ...value, repeated })}
      />
    </>
  );
}
