import { View } from "react-native";
import { Button, Screen } from "../../components";
import { size, space } from "../../theme";
import type { ButtonProps, ScreenProps } from "../../components";

/** A page of onboarding, with its one button under the thumb. */
export function Step({ next, ...screen }: ScreenProps & { next: ButtonProps }) {
  return (
    <Screen
      {...screen}
      maxWidth={size.form}
      footer={
        <View style={{ padding: space.lg, paddingTop: space.sm }}>
          <Button {...next} />
        </View>
      }
    />
  );
}
