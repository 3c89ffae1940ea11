import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import logo from "../../../assets/splash-icon.png";
import { Button, Screen, Text } from "../../components";
import { text } from "../../text";
import { size, space } from "../../theme";
import { RestoreButton } from "../settings";

export function Welcome({
  onStart,
  onRestored,
}: {
  onStart(): void;
  onRestored(): void;
}) {
  const words = text.onboarding;
  return (
    <Screen maxWidth={size.form}>
      <View style={styles.hero}>
        <Image
          source={logo}
          accessibilityLabel={text.common.appName}
          style={styles.logo}
        />
        <Text heading={1} variant="display" center maxFontSizeMultiplier={1.3}>
          {words.headline}
        </Text>
        <Text variant="small" color="muted" center>
          {words.promises}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button label={words.start} onPress={onStart} />
        <RestoreButton onRestored={onRestored} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
  },
  logo: { width: 160, height: 160 },
  actions: { gap: space.sm },
});
