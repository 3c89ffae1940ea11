import { Archive } from "@osf/core/archive";
import { AppState } from "react-native";
import { create } from "zustand";
import { hasDeviceAuth } from "../platform/deviceAuth";
import { hideInAppSwitcher } from "../platform/privacyScreen";
import type { Service } from "./phone";

/** Neither is set while the archive's store is being opened. */
export const useArchive = create<{ archive?: Archive; error?: unknown }>(
  () => ({}),
);

/** Nothing guards the archive until its owner chooses a passcode. */
export async function needsPasscode({ lock }: Archive): Promise<boolean> {
  return !lock.hasPasscode && !(await hasDeviceAuth());
}

function guard({ events, lock }: Archive): () => void {
  let hidden = false;
  const hide = (next: boolean) => {
    if (next === hidden) return;
    hidden = next;
    // It fails only with no window to hide, and is tried again on returning.
    hideInAppSwitcher(next).catch(() => (hidden = !next));
  };
  const update = () => {
    // The system takes its picture as the app leaves, so the cover stays on.
    if (lock.isOpen || AppState.currentState === "active") hide(lock.isOpen);
  };
  events.on("changed", update);
  const watching = AppState.addEventListener("change", (state) =>
    state === "background" ? lock.close() : update(),
  );
  return () => watching.remove();
}

export const startArchive: Service = (phone) => {
  let unguard: (() => void) | undefined;
  const opening = Archive.open(phone).then(
    (archive) => {
      const show = () => useArchive.setState({ archive }, true);
      archive.events.on("changed", show);
      unguard = guard(archive);
      show();
      return archive;
    },
    (error) => void useArchive.setState({ error }, true),
  );
  return async () => {
    const archive = await opening;
    unguard?.();
    await archive?.close();
    useArchive.setState({}, true);
  };
};
