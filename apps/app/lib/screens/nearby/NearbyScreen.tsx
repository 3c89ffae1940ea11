import { Banner, Card, Screen, showFailure, Toggle } from "../../components";
import { dismissWarning, setDiscovery, useNearby } from "../../state/nearby";
import { text } from "../../text";
import { BatteryCard } from "./BatteryCard";
import { CountsCard } from "./CountsCard";
import { HelpCard } from "./HelpCard";
import { PeersCard } from "./PeersCard";
import { PermissionsDialog } from "./PermissionsDialog";
import { SilenceBanner } from "./SilenceBanner";
import { WifiSearchCard } from "./WifiSearchCard";
import type { NearbyState } from "@osf/core/nearby/links";

const words = text.nearby;

function lacksBluetooth({ silences }: NearbyState): boolean {
  return silences.some((silence) => silence.silences.includes("ble"));
}

function summary(state: NearbyState): string {
  if (!state.discovery) return words.off;
  if (state.peers.length > 0) return words.found(state.peers.length);
  if (!lacksBluetooth(state)) return words.looking;
  return state.active ? words.bluetoothSilent : words.silent;
}

export function NearbyScreen() {
  const { state, warned, explaining, backgroundFailed } = useNearby();
  const isListening = state.active && !lacksBluetooth(state);
  return (
    <Screen title={words.title}>
      <Card badge={state.discovery ? "radio" : "radio-outline"}>
        <Toggle
          label={words.discovery}
          hint={summary(state)}
          value={state.discovery}
          onChange={setDiscovery}
        />
      </Card>
      {state.silences.map((silence, index) => (
        <SilenceBanner key={index} silence={silence} />
      ))}
      {backgroundFailed && <Banner {...words.backgroundFailed} />}
      {!warned && (
        <Banner
          icon="eye"
          title={words.detectable.title}
          message={words.detectable.message}
          action={{
            label: words.detectable.dismiss,
            onPress: () => dismissWarning().catch(showFailure),
          }}
        />
      )}
      {state.discovery && state.batteryLow && <BatteryCard />}
      {(isListening || state.peers.length > 0) && (
        <PeersCard peers={state.peers} />
      )}
      <CountsCard counts={state.counts} />
      {state.wifiSearch !== "unavailable" && <WifiSearchCard />}
      <HelpCard />
      {explaining && <PermissionsDialog />}
    </Screen>
  );
}
