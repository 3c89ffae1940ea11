import type { RadioPorts } from "@osf/core/nearby/links";

/** The app's own page, or the system's switch for a radio or for location. */
export type SettingsPage = "app" | "bluetooth" | "wifi" | "location";

export interface BackgroundNotice {
  title: string;
  body: string;
  stopLabel: string;
  onStop(): void;
}

/** Keeps the radios going with the screen off. Both calls may be repeated. */
export interface BackgroundWork {
  /** Android refuses this unless the app is on screen. */
  start(notice: BackgroundNotice): Promise<void>;
  stop(): Promise<void>;
}

export interface Radios {
  ports: RadioPorts;
  background: BackgroundWork;
  openSettings(page: SettingsPage): Promise<void>;
}
