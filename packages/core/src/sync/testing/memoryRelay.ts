import pLimit from "p-limit";
import type { Relay, RelayEnvelope, RelayListener } from "../relay";

export interface SwitchedRelay extends Relay {
  setConnected(connected: boolean): void;
}

/** The relay in one process. A key has a profile once it has a `relayFor`. */
export class MemoryRelay {
  /** Every envelope that was queued, as its recipient sees it. */
  readonly carried: RelayEnvelope[] = [];
  private readonly mailboxes = new Map<
    string,
    { queue: Map<string, RelayEnvelope>; deliver(): void }
  >();

  /** Connected from the start. A second call for a key keeps its queue. */
  relayFor(publicKey: string): SwitchedRelay {
    const queue =
      this.mailboxes.get(publicKey)?.queue ?? new Map<string, RelayEnvelope>();
    const inTurn = pLimit(1);
    let connected = true;
    let listener: RelayListener | undefined;
    const deliver = () =>
      void inTurn(async () => {
        for (const [key, envelope] of queue) {
          if (!connected || !listener) return;
          await listener.received(envelope).then(
            () => queue.delete(key),
            () => {},
          );
        }
      });
    const announce = () => {
      if (connected) listener?.connected();
      deliver();
    };
    this.mailboxes.set(publicKey, { queue, deliver });

    return {
      get connected() {
        return connected;
      },
      setConnected(next) {
        if (next === connected) return;
        connected = next;
        if (!connected) listener?.disconnected?.();
        announce();
      },
      listen(next) {
        listener = next;
        announce();
        return () => void (listener = undefined);
      },
      send: async (envelope) => {
        if (!connected) return "offline";
        const mailbox = this.mailboxes.get(envelope.peerKey);
        if (!mailbox) return "no_profile";
        const key = publicKey + envelope.id;
        if (!mailbox.queue.has(key)) {
          const received = { ...envelope, peerKey: publicKey };
          mailbox.queue.set(key, received);
          this.carried.push(received);
        }
        mailbox.deliver();
        return "queued";
      },
    };
  }
}
