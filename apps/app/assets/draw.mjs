// Draws the app's pictures. Run `node apps/app/assets/draw.mjs` after a change.
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const DEEP = "#08252A";
const BRIGHT = "#7AD3DC";

/** A message on the air, on a 100-unit square. */
function mark(scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M29 13h42a14 14 0 0 1 14 14v32a14 14 0 0 1-14 14H47L30 88a2 2 0 0 1-3.3-1.5V72.8A14 14 0 0 1 15 59V27a14 14 0 0 1 14-14z" fill="${BRIGHT}"/>
    <path d="M40 34.5a13 13 0 0 0 0 17M60 34.5a13 13 0 0 1 0 17M32.5 28a23 23 0 0 0 0 30M67.5 28a23 23 0 0 1 0 30" fill="none" stroke="${DEEP}" stroke-width="4.5" stroke-linecap="round"/>
    <circle cx="50" cy="43" r="5.5" fill="${DEEP}"/>
  </g>`;
}

const ground = (radius) =>
  `<rect width="100" height="100" rx="${radius}" fill="${DEEP}"/>`;

const PICTURES = {
  icon: [1024, ground(0) + mark(0.8)],
  // Android may crop all but the middle 61%.
  "adaptive-icon": [1024, mark(0.6)],
  "splash-icon": [512, mark(1)],
  favicon: [96, ground(22) + mark(0.9)],
};

for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
