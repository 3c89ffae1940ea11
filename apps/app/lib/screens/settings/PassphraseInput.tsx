import { Input } from "../../components";
import type { InputProps } from "../../components";

export function PassphraseInput(props: InputProps) {
  return (
    <Input
      secureTextEntry
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
