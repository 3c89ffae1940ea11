import { refuse } from "./inputFailure";

/** Degrees, minutes and seconds as decimal text, so that rounding is exact. */
export interface Angle {
  negative: boolean;
  parts: readonly [degrees: string, minutes?: string, seconds?: string];
}

export interface TypedPair {
  latitude: Angle;
  longitude: Angle;
  /** Where it stands in the text. */
  start: number;
  end: number;
}

// The zero of each script's digits: Arabic, Persian, the Indic scripts, Thai,
// Lao, Tibetan, Burmese, Khmer and full-width.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0xff10,
];
const SIGNS: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212－]/g, "-"],
  [/[٫．]/g, "."],
  [/[،，、၊]/g, ","],
  [/[؛；]/g, ";"],
  [/[º˚]/g, "°"],
  [/[′’‘´]/g, "'"],
  [/[″”“]/g, '"'],
  [/[\s\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, " "],
];

/** Digits and signs in ASCII. Every character keeps its position. */
export function inAscii(text: string): string {
  const digits = text.replace(/[\u0660-\u17e9\uff10-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero === undefined ? character : String(code - zero);
  });
  return SIGNS.reduce((all, [from, to]) => all.replace(from, to), digits);
}

function pairPattern(point: string, lettersFirst: boolean): RegExp {
  const number = `\\d{1,3}(?:${point}\\d+)?`;
  const value = `([+-]?)(${number})(?: *°(?: *(${number}) *'(?: *(${number}) *(?:"|''))?)?)?`;
  const angle =
    `(?:\\b(lat|lon|lng)[a-z]*[ .:=]*)?` +
    (lettersFirst
      ? `\\b([NSEW]) *${value}()`
      : `()${value}(?: *([NSEW])(?![a-z]))?`);
  const between = `(?: *[,;/&] *| +|(?<=[NSEW])|(?=-))`;
  return new RegExp(
    `(?<![\\d.])${angle}${between}${angle}(?!\\d|[.,]\\d{3})`,
    "gi",
  );
}

// Decimal points, then decimal commas; `N 51.5`, then `51.5 N`.
const PATTERNS = ["\\.", ","].flatMap((point) =>
  [true, false].map((lettersFirst) => pairPattern(point, lettersFirst)),
);

function readAngle(groups: (string | undefined)[]) {
  const [name = "", before, sign, degrees, minutes, seconds, after] = groups;
  const hemisphere = (before || after || "").toUpperCase();
  const angle: Angle = {
    negative: sign === "-" || hemisphere === "S" || hemisphere === "W",
    parts: [degrees!, minutes, seconds],
  };
  return {
    angle,
    isLongitude: /[EW]/.test(hemisphere) || /lon|lng/i.test(name),
  };
}

/** Every reading of two angles side by side, the longest first. */
export function findPairs(asciiText: string): TypedPair[] {
  const pairs: TypedPair[] = [];
  for (const pattern of PATTERNS) {
    pattern.lastIndex = 0;
    for (let match; (match = pattern.exec(asciiText));) {
      const first = readAngle(match.slice(1, 8));
      const second = readAngle(match.slice(8, 15));
      const swapped = first.isLongitude && !second.isLongitude;
      pairs.push({
        latitude: (swapped ? second : first).angle,
        longitude: (swapped ? first : second).angle,
        start: match.index,
        end: match.index + match[0].length,
      });
      // Readings may overlap, as in `Gate 4 51.507 -0.127`.
      pattern.lastIndex = match.index + 1;
    }
  }
  return pairs.sort((a, b) => b.end - b.start - (a.end - a.start));
}

const BILLION = 1e9;
const SECONDS_IN = [3600, 60, 1];

function billionths(decimal = "0"): number {
  const [whole, fraction = ""] = decimal.split(/[.,]/);
  return Number(whole + fraction.padEnd(9, "0").slice(0, 9));
}

function rounded({ negative, parts }: Angle, mostDegrees: number): string {
  const amounts = SECONDS_IN.map((_, i) => billionths(parts[i]));
  // Whole billionths of a second stay exact in a double.
  const total = amounts.reduce((sum, n, i) => sum + n * SECONDS_IN[i]!, 0);
  if (
    total > mostDegrees * 3600 * BILLION ||
    amounts.slice(1).some((amount) => amount >= 60 * BILLION)
  )
    refuse("area_out_of_range");
  const hundredths = Math.floor((total + 18 * BILLION) / (36 * BILLION));
  const sign = negative && hundredths > 0 ? "-" : "";
  return sign + (hundredths / 100).toFixed(2);
}

/** Two decimals, with halves going away from zero. */
export function labelOf(latitude: Angle, longitude: Angle): string {
  return `${rounded(latitude, 90)},${rounded(longitude, 180)} ±1 km`;
}
