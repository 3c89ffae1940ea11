import { create } from "zustand";
import type { Store, Topic } from "@osf/core/store";

// An exchange stores many batches a second; screens need not redraw for each.
const REDRAW_EVERY_MS = 100;

const useRevisions = create<Partial<Record<Topic, number>>>(() => ({}));

/** Draws the component again when any of these topics changes in the store. */
export function useStoreChanges(...topics: Topic[]): number {
  return useRevisions((revisions) =>
    topics.reduce((sum, topic) => sum + (revisions[topic] ?? 0), 0),
  );
}

/**
 * Passes a topic's first change on at the next turn, and those that follow it
 * in batches. Each topic has its own pause, so a photo never delays its post.
 */
export function watchStore({ events }: Store): () => void {
  const waiting = new Set<Topic>();
  const pauses = new Map<Topic, ReturnType<typeof setTimeout>>();

  function flush(topic: Topic) {
    pauses.delete(topic);
    if (!waiting.delete(topic)) return;
    pauses.set(topic, setTimeout(flush, REDRAW_EVERY_MS, topic));
    useRevisions.setState((revisions) => ({
      [topic]: (revisions[topic] ?? 0) + 1,
    }));
  }

  function onChanged(topic: Topic) {
    waiting.add(topic);
    if (!pauses.has(topic)) pauses.set(topic, setTimeout(flush, 0, topic));
  }

  events.on("changed", onChanged);
  return () => {
    events.off("changed", onChanged);
    pauses.forEach((pause) => clearTimeout(pause));
  };
}
