import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { ScrollView, View } from "react-native";
import {
  ConfirmDialog,
  EmptyState,
  Fingerprint,
  IconButton,
  presentableName,
  Screen,
  AuthorName,
} from "../../components";
import { useConnections } from "../../state/connections";
import { watchThread } from "../../state/privateMessages";
import { text } from "../../text";
import { size } from "../../theme";
import { MessageField } from "./MessageField";
import { Messages } from "./Messages";
import type { Peer } from "@osf/core/connections";

const words = text.connections.thread;

function Thread({ peer, onBack }: { peer: Peer; onBack(): void }) {
  const connections = useConnections();
  const [removing, setRemoving] = useState(false);
  const { threadId, unread } = peer;
  const accepted = peer.state === "accepted";
  const removal = accepted ? words.remove : words.withdraw;

  useFocusEffect(useCallback(() => watchThread(threadId), [threadId]));
  useFocusEffect(
    useCallback(() => {
      // On a full disk the count only stays up until the next visit.
      if (unread > 0) connections.markRead(threadId).catch(() => {});
    }, [connections, threadId, unread]),
  );

  async function remove() {
    await connections.reject(threadId);
    onBack();
  }

  return (
    <Screen
      scroll={false}
      maxWidth={size.wide}
      onBack={onBack}
      title={
        <View>
          <AuthorName
            heading={1}
            name={presentableName(peer.displayName ?? "") || words.title}
          />
          <Fingerprint value={peer.fingerprint} />
        </View>
      }
      actions={
        <IconButton
          icon="person-remove-outline"
          label={removal.action}
          onPress={() => setRemoving(true)}
        />
      }
      footer={<MessageField peer={peer} />}
    >
      {peer.messages > 0 ? (
        <Messages peer={peer} />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState
            icon={accepted ? "lock-closed-outline" : "hourglass-outline"}
            title={accepted ? words.empty : words.notAccepted}
            hint={accepted ? words.emptyHint : words.notAcceptedHint}
          />
        </ScrollView>
      )}
      {removing && (
        <ConfirmDialog
          danger
          title={removal.title}
          message={removal.message}
          confirmLabel={removal.confirm}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
}

export function ThreadScreen({
  threadId,
  onBack,
}: {
  threadId: string;
  onBack(): void;
}) {
  const peer = useConnections().peer(threadId);
  if (peer && peer.state !== "rejected")
    return <Thread key={threadId} peer={peer} onBack={onBack} />;
  return (
    <Screen title={words.title} onBack={onBack}>
      <EmptyState icon="help-circle-outline" title={words.missing} />
    </Screen>
  );
}
