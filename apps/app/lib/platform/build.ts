import Constants from "expo-constants";

export interface Settings {
  /** With none, the app is simply offline. */
  serverUrl: string | null;
  httpsOnly: boolean;
  safetyKeys: string[];
}

/** What app.config.ts fixed when the app was built. */
export const build = Constants.expoConfig!.extra as {
  serverUrl?: string;
  safetyKeys: string[];
  buildDate: string;
};
