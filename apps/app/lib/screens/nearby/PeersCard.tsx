import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  Chip,
  Icon,
  ProgressBar,
  Row,
  SettingsCard,
  Text,
} from "../../components";
import { text } from "../../text";
import { space } from "../../theme";
import type { Tone } from "../../components";
import type { NearbyPeer } from "@osf/core/nearby/links";

const words = text.nearby.peers;

const JUST_NOW_MS = 10_000;

const TONES: Record<NearbyPeer["status"], Tone> = {
  found: "accent",
  connecting: "accent",
  exchanging: "accent",
  upToDate: "valid",
  incompatible: "warning",
};

function LastSeen({ time }: { time: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), JUST_NOW_MS / 2);
    return () => clearInterval(timer);
  }, []);
  return now - time < JUST_NOW_MS
    ? words.seenNow
    : words.seen(formatDistanceStrict(time, now));
}

function Peer({ peer }: { peer: NearbyPeer }) {
  const name = words.name(peer.label);
  const { sent, received } = peer.counts;
  return (
    <View role="listitem" style={styles.peer}>
      <Row gap="md" style={styles.top}>
        <Icon
          name={peer.transport === "ble" ? "bluetooth" : "wifi"}
          size={24}
          color="accent"
        />
        <View style={styles.words}>
          <Row wrap style={styles.heading}>
            <Text variant="strong">{name}</Text>
            <Chip
              label={words.statuses[peer.status]}
              tone={TONES[peer.status]}
            />
          </Row>
          <Text variant="caption" color="muted">
            {words.transports[peer.transport]} ·{" "}
            <LastSeen time={peer.lastSeen} />
          </Text>
          {sent + received > 0 && (
            <Text variant="caption" color="muted">
              {words.counts(sent, received)}
            </Text>
          )}
        </View>
      </Row>
      {peer.status === "exchanging" && (
        <ProgressBar
          label={words.progress(name)}
          fraction={peer.progress ?? undefined}
        />
      )}
    </View>
  );
}

export function PeersCard({ peers }: { peers: NearbyPeer[] }) {
  return (
    <SettingsCard title={words.title}>
      {peers.length === 0 ? (
        <Text variant="small">{words.none}</Text>
      ) : (
        <>
          <View role="list" aria-label={words.title} style={styles.list}>
            {peers.map((peer) => (
              <Peer key={peer.deviceId} peer={peer} />
            ))}
          </View>
          <Text variant="caption" color="muted">
            {words.hint}
          </Text>
        </>
      )}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  peer: { gap: space.sm },
  top: { alignItems: "flex-start" },
  words: { flex: 1 },
  heading: { justifyContent: "space-between", rowGap: 0 },
});
