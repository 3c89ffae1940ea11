// Bundles `osf` into dist/, with all that it needs but its native packages.
import { cpSync, readFileSync, rmSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const here = (path) => fileURLToPath(new URL(path, import.meta.url));
const { dependencies: nativePackages } = JSON.parse(
  readFileSync(here("../../package.json"), "utf8"),
);

const COMMONJS_GLOBALS = `
import { createRequire as makeRequire } from "node:module";
const require = makeRequire(import.meta.url);
const __dirname = require("node:path").dirname(require("node:url").fileURLToPath(import.meta.url));`;

rmSync(here("dist"), { recursive: true, force: true });
await build({
  entryPoints: { osf: here("src/main.ts") },
  outdir: here("dist"),
  outExtension: { ".js": ".mjs" },
  banner: { js: COMMONJS_GLOBALS },
  // Each command loads only its own code, so that it starts quickly.
  format: "esm",
  splitting: true,
  bundle: true,
  platform: "node",
  target: "node20",
  external: Object.keys(nativePackages),
  logLevel: "warning",
});

for (const [from, to] of [
  [import.meta.resolve("@osf/node-crypto/worker"), "dist/verifyWorker.mjs"],
  ["src/demo/page", "dist/page"],
  ["../app/dist/web", "dist/web"],
]) {
  cpSync(here(from), here(to), { recursive: true, dereference: true });
}
