import { useState } from "react";
import { View } from "react-native";
import {
  Banner,
  Button,
  ConfirmDialog,
  Row,
  useAction,
} from "../../components";
import { useConnections } from "../../state/connections";
import { text } from "../../text";
import { space } from "../../theme";
import { PeerName } from "./PeerName";
import type { Peer } from "@osf/core/connections";

const words = text.connections;
const HALF = { flexGrow: 1 };

export function Request({ peer }: { peer: Peer }) {
  const connections = useConnections();
  const [rejecting, setRejecting] = useState(false);
  const accept = useAction(() => connections.accept(peer.threadId));
  return (
    <View style={{ gap: space.sm }}>
      <PeerName peer={peer} />
      {accept.error && <Banner tone="danger" message={accept.error} />}
      <Row wrap>
        <Button
          variant="secondary"
          label={words.reject}
          onPress={() => setRejecting(true)}
          style={HALF}
        />
        <Button
          label={words.accept}
          busy={accept.busy}
          onPress={accept.run}
          style={HALF}
        />
      </Row>
      {rejecting && (
        <ConfirmDialog
          danger
          title={words.rejectTitle}
          message={words.rejectMessage}
          confirmLabel={words.reject}
          onConfirm={() => connections.reject(peer.threadId)}
          onClose={() => setRejecting(false)}
        >
          <PeerName peer={peer} />
        </ConfirmDialog>
      )}
    </View>
  );
}
