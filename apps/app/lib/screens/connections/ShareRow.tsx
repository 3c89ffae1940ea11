import { useState } from "react";
import {
  Banner,
  Dialog,
  SettingsRow,
  showToast,
  useAction,
} from "../../components";
import { useConnections } from "../../state/connections";
import { text } from "../../text";
import { PeerRow } from "./PeerRow";

const words = text.connections.share;

function ShareDialog({ postId, onClose }: { postId: string; onClose(): void }) {
  const connections = useConnections();
  const peers = connections.peers().filter(({ state }) => state === "accepted");
  const share = useAction(async (threadId: string) => {
    await connections.send(threadId, "", postId);
    onClose();
    showToast(words.done);
  });
  return (
    <Dialog
      title={words.action}
      message={peers.length === 0 ? words.none : words.choose}
      onClose={onClose}
    >
      {share.error && <Banner tone="danger" message={share.error} />}
      {peers.map((peer) => (
        <PeerRow
          key={peer.threadId}
          peer={peer}
          onPress={() => share.run(peer.threadId)}
        />
      ))}
    </Dialog>
  );
}

export function ShareRow({ postId }: { postId: string }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <SettingsRow
        icon="paper-plane-outline"
        title={words.action}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ShareDialog postId={postId} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
