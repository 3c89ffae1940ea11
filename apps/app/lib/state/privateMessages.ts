import { showToast } from "../components";
import { localPushGateway } from "../platform/push";
import { text } from "../text";
import { connectionsOf } from "./connections";
import { onlineOf } from "./online";
import type { Service } from "./phone";

let threadInView: string | undefined;

/** Keeps notices about a thread quiet until the returned function is called. */
export function watchThread(threadId: string): () => void {
  threadInView = threadId;
  return () => {
    if (threadInView === threadId) threadInView = undefined;
  };
}

export const startPrivateMessages: Service = (phone) => {
  const connections = connectionsOf(phone);
  const push = localPushGateway(connections);
  const stopNotices = push.onMessage(({ kind, threadId }) => {
    if (threadId !== threadInView)
      showToast(text.connections.notices[kind], "accent");
  });
  void push.register();
  const stopRelay = connections.relayThrough(onlineOf(phone).relay);
  return () => {
    stopRelay();
    stopNotices();
  };
};
