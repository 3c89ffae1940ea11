import { StyleSheet, View } from "react-native";
import {
  Button,
  presentableName,
  Row,
  SettingsCard,
  Text,
  Toggle,
  UserText,
} from "../../components";
import { useNearby } from "../../state/nearby";
import { text } from "../../text";
import type { WifiNeighbour } from "@osf/core/nearby/links";

const words = text.nearby.wifi;

function Neighbour({
  neighbour: { name, status },
  onConnect,
}: {
  neighbour: WifiNeighbour;
  onConnect(): void;
}) {
  const shownName = presentableName(name) || words.unnamed;
  return (
    <Row wrap>
      <View style={styles.words}>
        <UserText variant="strong" numberOfLines={2}>
          {shownName}
        </UserText>
        <Text
          variant="caption"
          color={status === "failed" ? "danger" : "muted"}
        >
          {words.statuses[status]}
        </Text>
      </View>
      <Button
        variant="secondary"
        label={words.connect}
        aria-label={words.connectTo(shownName)}
        busy={status === "inviting"}
        onPress={onConnect}
      />
    </Row>
  );
}

export function WifiSearchCard() {
  const { nearby, state } = useNearby();
  const searching = state.wifiSearch === "on";
  const isAlone = state.wifiNeighbours.length + state.peers.length === 0;
  return (
    <SettingsCard title={words.title}>
      <Toggle
        label={words.search}
        hint={words.searchHint}
        value={searching}
        onChange={(on) => nearby.setWifiSearch(on)}
      />
      {searching && isAlone && <Text variant="small">{words.none}</Text>}
      {state.wifiNeighbours.map((neighbour) => (
        <Neighbour
          key={neighbour.address}
          neighbour={neighbour}
          onConnect={() => nearby.inviteWifi(neighbour.address)}
        />
      ))}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, minWidth: "50%" } });
