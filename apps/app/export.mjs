// usage: node export.mjs web|native [OUTPUT_FOLDER]
import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";

const TARGETS = {
  // The demo page has the root, and serves each phone under this path.
  web: { args: ["-p", "web"], env: { OSF_WEB_BASE_URL: "/phone" } },
  // The bytecode compiler has no build for Arm Linux.
  native: { args: ["-p", "android", "-p", "ios", "--no-bytecode"], env: {} },
};

const [target, output = `dist/${target}`] = process.argv.slice(2);
const { args, env } = TARGETS[target];
const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
const { status } = spawnSync(
  process.execPath,
  [expo, "export", ...args, "--output-dir", output],
  {
    cwd: import.meta.dirname,
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  },
);
process.exitCode = status ?? 1;
