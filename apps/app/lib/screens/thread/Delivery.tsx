import { useState } from "react";
import { View } from "react-native";
import { Banner, Button, ConfirmDialog, Text } from "../../components";
import { useConnections } from "../../state/connections";
import { text } from "../../text";
import { space } from "../../theme";
import type { Peer } from "@osf/core/connections";

const words = text.connections.thread;

function Full({ threadId }: Peer) {
  const connections = useConnections();
  const [asking, setAsking] = useState(false);
  const { clear } = words;
  return (
    <>
      <Banner
        message={words.full}
        action={{ label: clear.action, onPress: () => setAsking(true) }}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={clear.title}
          message={clear.message}
          confirmLabel={clear.confirm}
          onConfirm={() => connections.clear(threadId)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Waiting({ route, threadId, undelivered }: Peer) {
  const connections = useConnections();
  return (
    <>
      <Text center role="status" variant="caption" color="muted">
        {route ? words.waiting(undelivered) : words.nearbyOnly}
      </Text>
      <Button
        variant="quiet"
        label={words.resend}
        onPress={() => connections.resend(threadId)}
      />
    </>
  );
}

/** Why messages are held up. It scrolls with them, or large text would bury them. */
export function Delivery({ peer }: { peer: Peer }) {
  const waiting = peer.undelivered > 0 && peer.route !== "nearby";
  if (!peer.full && !waiting) return null;
  return (
    <View style={{ paddingHorizontal: space.lg, paddingTop: space.sm }}>
      {peer.full ? <Full {...peer} /> : <Waiting {...peer} />}
    </View>
  );
}
