import { useState } from "react";
import {
  Button,
  EmptyState,
  Row,
  Screen,
  SettingsCard,
  Text,
} from "../../components";
import { useConnections } from "../../state/connections";
import { text } from "../../text";
import { AddDialog } from "./AddDialog";
import { CodeDialog } from "./CodeDialog";
import { PeerRow } from "./PeerRow";
import { Request } from "./Request";

const words = text.connections;
const GROUPS = ["pending_in", "accepted", "pending_out"] as const;
const HINTS = {
  pending_in: words.checkFingerprint,
  accepted: undefined,
  pending_out: words.howRequestsTravel,
};
const HALF = { flexGrow: 1 };

export function ConnectionsScreen({
  onOpenThread,
}: {
  onOpenThread(threadId: string): void;
}) {
  const peers = useConnections().peers();
  const [dialog, setDialog] = useState<"add" | "code">();
  const close = () => setDialog(undefined);
  return (
    <Screen title={words.title}>
      <Row wrap>
        <Button
          icon="person-add-outline"
          label={words.add}
          onPress={() => setDialog("add")}
          style={HALF}
        />
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label={words.myCode}
          onPress={() => setDialog("code")}
          style={HALF}
        />
      </Row>
      {peers.length === 0 && (
        <EmptyState
          icon="chatbubbles-outline"
          title={words.empty}
          hint={words.emptyHint}
        />
      )}
      {GROUPS.map((state) => {
        const group = peers.filter((peer) => peer.state === state);
        if (group.length === 0) return null;
        const asking = state === "pending_in";
        return (
          <SettingsCard key={state} title={words.groups[state]}>
            {HINTS[state] && (
              <Text variant="small" color="muted">
                {HINTS[state]}
              </Text>
            )}
            {group.map((peer) =>
              asking ? (
                <Request key={peer.threadId} peer={peer} />
              ) : (
                <PeerRow
                  key={peer.threadId}
                  peer={peer}
                  onPress={() => onOpenThread(peer.threadId)}
                />
              ),
            )}
          </SettingsCard>
        );
      })}
      {dialog === "add" && <AddDialog onClose={close} />}
      {dialog === "code" && <CodeDialog onClose={close} />}
    </Screen>
  );
}
