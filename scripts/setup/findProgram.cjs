// CommonJS, so that both the npm scripts and Playwright's config can load it.
const fs = require("node:fs");
const path = require("node:path");

const CHROMIUM_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];

/** @param {string[]} names */
function findOnPath(names) {
  const folders = (process.env.PATH ?? "").split(path.delimiter);
  return names
    .flatMap((name) =>
      folders.flatMap((folder) => [
        path.join(folder, name),
        path.join(folder, `${name}.exe`),
      ]),
    )
    .find(fs.existsSync);
}

function findChromium() {
  return process.env.CHROMIUM_PATH || findOnPath(CHROMIUM_NAMES);
}

module.exports = { findChromium, findOnPath };
