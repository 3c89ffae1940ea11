import { createHash } from "node:crypto";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT, run, TO_STANDARD_ERROR } from "./shell.mjs";

const STAMP = join(ROOT, "node_modules/.osf-installed");

/** A repeated `pnpm install` stalls offline, so it runs only after a change. */
export function install() {
  const state = createHash("sha256")
    .update(readFileSync(join(ROOT, "pnpm-lock.yaml")))
    .update(process.versions.modules)
    .digest("hex");
  // `npm install` writes this file, and removes the packages it does not know.
  const npmWasHere = existsSync(join(ROOT, "node_modules/.package-lock.json"));
  if (!npmWasHere && existsSync(STAMP) && readFileSync(STAMP, "utf8") === state)
    return;
  if (npmWasHere) rmSync(join(ROOT, "node_modules"), { recursive: true });

  const { packageManager } = JSON.parse(
    readFileSync(join(ROOT, "package.json"), "utf8"),
  );
  // An outer `npm install --global` or `npm pack --dry-run` must not reach pnpm.
  const env = {
    ...process.env,
    npm_config_global: "false",
    npm_config_dry_run: "false",
  };
  run(
    "npx",
    [
      "--yes",
      "--prefer-offline",
      packageManager,
      "install",
      "--frozen-lockfile",
      "--prod=false",
      "--config.confirmModulesPurge=false",
      "--config.updateNotifier=false",
    ],
    { ...TO_STANDARD_ERROR, env },
  );
  writeFileSync(STAMP, state);
}
