import { build } from "./build";
import type { Settings } from "./build";

export function loadSettings(): Settings {
  return {
    serverUrl: build.serverUrl ?? null,
    httpsOnly: !__DEV__,
    safetyKeys: build.safetyKeys,
  };
}
