import { spawnSync } from "node:child_process";
import { delimiter, dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = join(dirname(fileURLToPath(import.meta.url)), "../..");

// Nothing here reports home, and nothing needs the network once installed.
Object.assign(process.env, {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  TURBO_TELEMETRY_DISABLED: "1",
  TURBO_NO_UPDATE_NOTIFIER: "1",
  PATH: join(ROOT, "node_modules/.bin") + delimiter + process.env.PATH,
});

/** Runs a command to its end, and exits with it when it fails. */
export function run(command, args, options = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: "inherit",
    // Windows starts npm's .cmd shims through a shell only.
    shell: process.platform === "win32",
    ...options,
  });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/** Keeps standard output for results, such as `npm pack`'s file name. */
export const TO_STANDARD_ERROR = { stdio: ["ignore", 2, 2] };
