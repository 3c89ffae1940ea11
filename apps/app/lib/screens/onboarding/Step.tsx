import { useEffect } from "react";
import { BackHandler, Platform, View } from "react-native";
import { Button, Screen } from "../../components";
import { size, space } from "../../theme";
import type { ButtonProps, ScreenProps } from "../../components";

/** A page of onboarding, with its one button under the thumb. */
export function Step({ next, ...screen }: ScreenProps & { next: ButtonProps }) {
  const { onBack } = screen;
  // These pages are no routes, so Android's Back would close the app.
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);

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
