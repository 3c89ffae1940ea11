// What the npm scripts call. It needs Node and npm alone, and installs the rest.
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { install } from "./setup/install.mjs";
import { ROOT, run, TO_STANDARD_ERROR } from "./setup/shell.mjs";
import { ensureChromium, ensureOpenssl } from "./setup/testPrograms.mjs";

const BENCH_PACKAGES = [
  "packages/core",
  "packages/simulator",
  "apps/cli",
  "apps/server",
  "e2e",
];

const build = () =>
  run("turbo", ["run", "build", "--output-logs=new-only"], TO_STANDARD_ERROR);

function bench(filters) {
  ensureChromium();
  build();
  for (const folder of BENCH_PACKAGES.map((name) => join(ROOT, name))) {
    const names = readdirSync(join(folder, "bench")).filter(
      (name) =>
        name.endsWith(".bench.ts") &&
        (filters.length === 0 || filters.some((word) => name.includes(word))),
    );
    for (const name of names)
      run("tsx", [join("bench", name)], { cwd: folder });
  }
}

const TASKS = {
  build,
  bench,
  start(args) {
    build();
    run("node", ["apps/cli/dist/osf.mjs", "demo", ...args]);
  },
  test() {
    ensureOpenssl();
    ensureChromium();
    // One package at a time: each runner already uses every core.
    run("turbo", [
      "run",
      "test",
      "--concurrency=1",
      "--continue",
      "--log-prefix=none",
    ]);
  },
  lint() {
    run("eslint", ["--max-warnings=0", "."]);
    run("prettier", ["--check", "."]);
    run("knip", []);
  },
  typecheck() {
    run("tsc", []);
    run("turbo", ["run", "typecheck"]);
  },
  // npm runs this when it packs the project or installs it from a git URL.
  prepare: build,
};

const [task, ...args] = process.argv.slice(2);
if (
  task === "prepare" &&
  process.env.npm_config_user_agent?.startsWith("pnpm")
) {
  if (existsSync(join(ROOT, ".git")) && !process.env.CI)
    run("husky", [], TO_STANDARD_ERROR);
} else {
  install();
  TASKS[task](args);
}
