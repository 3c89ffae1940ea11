import type { Connections, Notice } from "@osf/core/connections";

export interface PushGateway {
  register(): Promise<void>;
  /** Returns the way to stop listening. */
  onMessage(listener: (notice: Notice) => void): () => void;
}

/**
 * Needs no vendor, and so works only while the app runs: a notice follows each
 * event on the relay's socket, or on a nearby link, that brought something new.
 */
export function localPushGateway({ events }: Connections): PushGateway {
  return {
    register: async () => {},
    onMessage(listener) {
      events.on("notice", listener);
      return () => events.off("notice", listener);
    },
  };
}
