import { Stack } from "expo-router";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Loading, ToastHost } from "../../components";
import { PhoneContext, useBoot } from "../../state/phone";
import { useColors, useIsWide } from "../../theme";
import { useFontsLoaded } from "../../theme/loadFonts";
import { useReducedMotion } from "../../theme/motion";
import { Onboarding } from "../onboarding/Onboarding";
import { Appearance } from "./Appearance";
import { BootFailure } from "./BootFailure";
import { Scene } from "./Scene";
import { Sidebar } from "./Sidebar";
import type { Phone } from "@osf/core/phone";

// In a browser a card takes the screen below out of layout, and its list's place with it.
const PRESENTATION = Platform.OS === "web" ? "transparentModal" : "card";

function Routes() {
  const backgroundColor = useColors().page;
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <View style={styles.columns}>
      {useIsWide() && <Sidebar />}
      <View style={styles.fill}>
        <Stack
          screenLayout={({ children }) => <Scene>{children}</Scene>}
          screenOptions={{
            headerShown: false,
            animation,
            presentation: PRESENTATION,
            contentStyle: { backgroundColor },
          }}
        />
      </View>
    </View>
  );
}

/** Onboarding is no route, so a link that opened the app is followed after it. */
function OpenPhone({ phone }: { phone: Phone }) {
  const [onboarded, setOnboarded] = useState(!!phone.identity.publicKey);
  return (
    <PhoneContext value={phone}>
      {onboarded ? (
        <Routes />
      ) : (
        <Appearance palette="black">
          <Onboarding onDone={() => setOnboarded(true)} />
        </Appearance>
      )}
    </PhoneContext>
  );
}

export function Shell() {
  const boot = useBoot();
  const fontsLoaded = useFontsLoaded();
  return (
    <Appearance>
      {boot.status === "opening" || !fontsLoaded ? (
        <Loading />
      ) : boot.status === "open" ? (
        <OpenPhone phone={boot.phone} />
      ) : (
        <BootFailure error={boot.error} />
      )}
      <ToastHost />
    </Appearance>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
});
