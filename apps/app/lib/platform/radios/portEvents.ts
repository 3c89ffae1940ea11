import type { RadioEvents } from "@osf/core/nearby/links";

export interface Subscription {
  remove(): void;
}

/**
 * A port's listeners. `watch` subscribes to the native side when the first one
 * comes, and what it returns is removed when the last one goes.
 */
export function portEvents<Event>(
  watch: () => Subscription[] = () => [],
): RadioEvents<Event> & { emit(event: Event): void } {
  const listeners = new Set<(event: Event) => void>();
  let watching: Subscription[] | undefined;
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      watching ??= watch();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        watching?.forEach((subscription) => subscription.remove());
        watching = undefined;
      };
    },
  };
}
