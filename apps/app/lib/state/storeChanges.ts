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

/** Passes a change on at the next turn, and those that follow it in batches. */
export function watchStore({ events }: Store): () => void {
  const waiting = new Set<Topic>();
  let pause: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    pause = undefined;
    if (waiting.size === 0) return;
    pause = setTimeout(flush, REDRAW_EVERY_MS);
    const revisions = { ...useRevisions.getState() };
    for (const topic of waiting) revisions[topic] = (revisions[topic] ?? 0) + 1;
    waiting.clear();
    useRevisions.setState(revisions);
  }

  function onChanged(topic: Topic) {
    waiting.add(topic);
    pause ??= setTimeout(flush, 0);
  }

  events.on("changed", onChanged);
  return () => {
    events.off("changed", onChanged);
    clearTimeout(pause);
  };
}
