import { Chip, Icon, Touchable } from "../../components";
import { text } from "../../text";
import { size, space } from "../../theme";
import { PeerName } from "./PeerName";
import type { Peer } from "@osf/core/connections";

export function PeerRow({ peer, onPress }: { peer: Peer; onPress(): void }) {
  return (
    <Touchable
      wide
      onPress={onPress}
      style={{
        minHeight: size.target,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
      }}
    >
      <PeerName peer={peer}>
        {peer.unread > 0 && (
          <Chip
            icon="mail-unread"
            label={text.connections.unread(peer.unread)}
          />
        )}
      </PeerName>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}
