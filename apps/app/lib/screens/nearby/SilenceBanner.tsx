import { Banner, showFailure } from "../../components";
import { radios } from "../../platform/radios";
import { useNearby } from "../../state/nearby";
import { text } from "../../text";
import type { SettingsPage } from "../../platform/radios/types";
import type { Silence } from "@osf/core/nearby/links";

const words = text.nearby;

const CURES = {
  bluetooth_off: "bluetooth",
  bluetooth_unsupported: undefined,
  cannot_advertise: "bluetooth",
  location_off: "location",
  wifi_off: "wifi",
} as const;

function settingsButton(page: SettingsPage) {
  return {
    label: page === "app" ? words.openSettings : words.settingsPages[page],
    onPress: () => radios.openSettings(page).catch(showFailure),
  };
}

/** One cause of silence and its cure. Amber only where it stops Bluetooth. */
export function SilenceBanner({ silence }: { silence: Silence }) {
  const { nearby, state } = useNearby();
  const tone = silence.silences.includes("ble") ? "warning" : "accent";
  const isAndroid = state.conditions?.platform === "android";

  if (!("permission" in silence)) {
    // iOS opens only the app's own page, which has no switch for a radio.
    const page = isAndroid ? CURES[silence.cause] : undefined;
    const { title, message } = words.silences[silence.cause];
    const needsDirections = !isAndroid && silence.cause === "bluetooth_off";
    return (
      <Banner
        tone={tone}
        title={title}
        message={needsDirections ? `${message} ${words.iosSwitch}` : message}
        action={page && settingsButton(page)}
      />
    );
  }

  const { name, reason } = words.permissions[silence.permission];
  const isRenamed = isAndroid && silence.permission !== "location";
  const message = isRenamed ? `${reason} ${words.androidName}` : reason;
  if (silence.cause === "permission_blocked")
    return (
      <Banner
        tone={tone}
        title={words.blocked(name)}
        message={message}
        action={settingsButton("app")}
      />
    );
  return (
    <Banner
      tone={tone}
      title={words.denied(name)}
      message={message}
      action={{
        label: words.allow,
        onPress: () => nearby.requestPermissions().catch(showFailure),
      }}
      otherAction={settingsButton("app")}
    />
  );
}
