import { View } from "react-native";
import { AuthorName, Fingerprint } from "../../components";
import type { Peer } from "@osf/core/connections";
import type { ReactNode } from "react";

/** A name is only a claim, so it never appears without the fingerprint. */
export function PeerName({
  peer,
  children,
}: {
  peer: Peer;
  children?: ReactNode;
}) {
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, gap: 2 }}>
      <AuthorName name={peer.displayName} />
      <Fingerprint value={peer.fingerprint} />
      {children}
    </View>
  );
}
