import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { useConnections } from "../../state/connections";
import { Bubble } from "./Bubble";
import { Delivery } from "./Delivery";
import type { Message, Peer } from "@osf/core/connections";
import type { FlashListRef } from "@shopify/flash-list";

const PAGE = 50;
const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

export function Messages({ peer }: { peer: Peer }) {
  const list = useRef<FlashListRef<Message>>(null);
  const [first, setFirst] = useState(Math.max(0, peer.messages - PAGE));
  const messages = useConnections().messages(
    peer.threadId,
    peer.messages - first,
  );

  const last = messages.at(-1);
  const justSent = last?.direction === "out" && last.id;
  useEffect(() => {
    if (justSent) list.current?.scrollToEnd({ animated: false });
  }, [justSent]);

  return (
    <FlashList
      ref={list}
      data={messages}
      renderItem={({ item }) => <Bubble {...item} />}
      keyExtractor={({ direction, id }) => direction + id}
      ListFooterComponent={<Delivery peer={peer} />}
      maintainVisibleContentPosition={FROM_THE_BOTTOM}
      onStartReached={() => setFirst((at) => Math.max(0, at - PAGE))}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}
