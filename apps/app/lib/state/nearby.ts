import { toUtf8 } from "@osf/core/bytes";
import { Nearby } from "@osf/core/nearby/links";
import { Table } from "@osf/core/store";
import { create } from "zustand";
import { showFailure } from "../components/toasts";
import { radios } from "../platform/radios";
import { shareFile } from "../platform/share";
import { text } from "../text";
import { connectionsOf } from "./connections";
import { openTab } from "./navigation";
import { followDiscovery } from "./nearbyBackground";
import type { NearbyState } from "@osf/core/nearby/links";
import type { Phone } from "@osf/core/phone";

interface NearbyService {
  nearby: Nearby;
  state: NearbyState;
  notices: Table<true>;
  /** The user has been told that radio use can be detected. */
  warned: boolean;
  /** The permissions are being explained, ahead of the system's prompts. */
  explaining: boolean;
  backgroundFailed: boolean;
}

const DETECTABLE = "radioDetectable";

/** Filled by `startNearby`, which runs before any screen is drawn. */
export const useNearby = create<NearbyService>(() => ({}) as NearbyService);

export function useDiscoveryOn(): boolean {
  return useNearby(({ state }) => state.discovery);
}

export function startNearby(phone: Phone): () => Promise<void> {
  const { carrier, events: mail } = connectionsOf(phone);
  const nearby = new Nearby(phone, radios.ports, { envelopes: carrier });
  const seekRecipient = () => nearby.seekEveryone();
  mail.on("stranded", seekRecipient);
  const notices = new Table<true>(phone.store.vault, "notices");
  useNearby.setState({
    nearby,
    notices,
    state: nearby.state(),
    warned: notices.get(DETECTABLE) === true,
    explaining: false,
    backgroundFailed: false,
  });
  const keepRunning = followDiscovery(
    radios.background,
    { ...text.nearby.notification, onStop: () => setDiscovery(false) },
    (backgroundFailed) => useNearby.setState({ backgroundFailed }),
  );
  const unsubscribe = nearby.subscribe(() => {
    const state = nearby.state();
    useNearby.setState({ state });
    keepRunning(state);
  });
  return async () => {
    unsubscribe();
    mail.off("stranded", seekRecipient);
    await nearby.close();
    await radios.background.stop();
  };
}

/** A permission that was never asked for is explained first. */
export async function setDiscovery(on: boolean): Promise<void> {
  const { nearby } = useNearby.getState();
  const { permissionsToAsk, conditions } = nearby.state();
  const hasNewPrompt = permissionsToAsk.some(
    (permission) => conditions?.permissions[permission] === "unasked",
  );
  if (on && hasNewPrompt) useNearby.setState({ explaining: true });
  else await nearby.setDiscovery(on).catch(showFailure);
}

/** For other screens. Goes to Nearby if there is anything to read or mend. */
export async function turnOnDiscovery(): Promise<void> {
  await setDiscovery(true);
  const { nearby, warned } = useNearby.getState();
  const { active, silences } = nearby.state();
  if (!warned || !active || silences.length > 0) openTab("/nearby");
}

export async function acceptExplanation(): Promise<void> {
  const { nearby } = useNearby.getState();
  await nearby.requestPermissions();
  await nearby.setDiscovery(true);
  await dismissWarning();
}

export function closeExplanation(): void {
  useNearby.setState({ explaining: false });
}

export async function dismissWarning(): Promise<void> {
  await useNearby.getState().notices.set(DETECTABLE, true);
  useNearby.setState({ warned: true });
}

export function shareRadioLog(log: string): Promise<void> {
  return shareFile("radio-log.txt", toUtf8(log), "text/plain");
}
