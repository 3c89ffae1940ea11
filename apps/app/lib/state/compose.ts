import { Composer, EMPTY_DRAFT } from "@osf/core/compose";
import { AppState } from "react-native";
import { create } from "zustand";
import { erasePhotoCaches } from "../platform/photos";
import type { Service } from "./phone";
import type { ComposerState } from "@osf/core/compose";
import type { Phone } from "@osf/core/phone";

interface Compose extends ComposerState {
  /** Undefined while the saved draft is read. */
  composer?: Composer;
  openError?: unknown;
}

const CLOSED: Compose = { draft: EMPTY_DRAFT };

export const useCompose = create<Compose>(() => CLOSED);

export async function openComposer(phone: Phone): Promise<void> {
  try {
    const composer = await Composer.open(phone);
    composer.events.on("changed", (state) => {
      if (useCompose.getState().composer === composer)
        useCompose.setState(state);
    });
    useCompose.setState({ composer, ...composer.state }, true);
  } catch (openError) {
    useCompose.setState({ openError });
  }
}

export const startCompose: Service = (phone) => {
  void erasePhotoCaches();
  const opening = openComposer(phone);
  const saveNow = () => useCompose.getState().composer?.flush();
  // Timers stop in the background, which is where an app gets killed.
  const leaving = AppState.addEventListener("change", saveNow);
  return async () => {
    leaving.remove();
    await opening;
    await Promise.all([saveNow(), erasePhotoCaches()]);
    useCompose.setState(CLOSED, true);
  };
};
