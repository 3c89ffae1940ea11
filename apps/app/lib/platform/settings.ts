import { build } from "./build";
import type { Settings } from "./build";

export async function loadSettings(): Promise<Settings> {
  return {
    serverUrl: build.serverUrl ?? null,
    httpsOnly: !__DEV__,
    safetyKeys: build.safetyKeys,
  };
}
