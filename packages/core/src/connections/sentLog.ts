import type { Outgoing } from "./mailroom";

/** What one link or one relay connection has carried, so that it goes once. */
export class SentLog {
  private readonly byPeer = new Map<string, Set<string>>();

  /** The items that have not gone yet. They now count as sent. */
  claim(peerKey: string, waiting: readonly Outgoing[]): Outgoing[] {
    const sent = this.byPeer.get(peerKey);
    this.byPeer.set(peerKey, new Set(waiting.map(({ id }) => id)));
    return waiting.filter(({ id }) => !sent?.has(id));
  }

  forget(peerKey: string): void {
    this.byPeer.delete(peerKey);
  }
}
