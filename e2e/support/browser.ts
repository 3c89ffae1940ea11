import { findChromium } from "../../scripts/setup/findProgram.cjs";
import type { LaunchOptions } from "@playwright/test";

/** With no Chromium named or on PATH, Playwright uses the one it installed. */
export function browserLaunch(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-gpu",
      "--disable-quic",
      "--disable-sync",
      "--no-first-run",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    ],
  };
}
