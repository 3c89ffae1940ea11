import { LIMITS } from "../records";
import { findPairs, inAscii, labelOf } from "./coordinates";
import { refuse, within } from "./inputFailure";
import type { Angle, TypedPair } from "./coordinates";

/** Longer than any map link, and short enough to search on each keystroke. */
const LONGEST_SEARCHED = 600;
// What may surround a pair that stands alone, our own label's ending included.
const ONLY_PADDING = /^(?:[ ()[\]@"'.,;]|geo:|± *1 *km)*$/i;
const MAP_LINK = /^ *(?:https?:\/\/|geo:)\S+ *$/i;
// Finer than a kilometre: decimals, minutes of arc, or a plus code.
const EXACT_POSITION =
  /\d\.\d{3}|\d,\d{4}|\b\d\d?,\d{3}\D{1,4}\d{1,3},\d{3}|\d *° *\d|\d[ :]\d\d?[ :.]\d\d? *[NS]\b|\b[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2}/i;

function angleOf(degrees: number): Angle {
  if (!Number.isFinite(degrees)) refuse("area_out_of_range");
  // The shortest decimal is the one meant: 1.005 is stored as 1.00499….
  const size = Math.abs(degrees);
  return {
    negative: degrees < 0,
    parts: [size < 0.001 ? "0" : String(Math.min(size, 999))],
  };
}

/** The label for a position, like `51.51,-0.13 ±1 km`. */
export function areaFromFix(latitude: number, longitude: number): string {
  return labelOf(angleOf(latitude), angleOf(longitude));
}

function pairAlone(text: string): TypedPair | undefined {
  return findPairs(text).find(({ start, end }) =>
    ONLY_PADDING.test(text.slice(0, start) + text.slice(end)),
  );
}

/** The label for a typed `LAT,LON`. Throws a `Failure` for anything else. */
export function areaFromCoordinates(typed: string): string {
  const text = inAscii(within(typed, LONGEST_SEARCHED, "area_too_long"));
  const pair = pairAlone(text) ?? refuse("area_not_a_pair");
  return labelOf(pair.latitude, pair.longitude);
}

function hasFraction({ parts }: Angle): boolean {
  return parts[1] !== undefined || /[.,]/.test(parts[0]);
}

function roundPositionIn(name: string): string {
  const text = inAscii(name);
  const alone = pairAlone(text);
  if (alone) return labelOf(alone.latitude, alone.longitude);
  // Among words, `Blocks 4, 12` is a name; only an exact pair is a position.
  const pair = findPairs(text).find(
    ({ latitude, longitude, start, end }) =>
      hasFraction(latitude) &&
      hasFraction(longitude) &&
      EXACT_POSITION.test(text.slice(start, end)),
  );
  if (!pair) return name;
  const label = labelOf(pair.latitude, pair.longitude);
  if (MAP_LINK.test(text)) return label;
  return name.slice(0, pair.start) + label + name.slice(pair.end);
}

/**
 * A typed area as it will be signed, or null for a blank. Coordinates in it are
 * rounded, and an exact position that cannot be rounded is refused.
 */
export function cleanArea(typed: string): string | null {
  const name = within(typed.trim(), LONGEST_SEARCHED, "area_too_long");
  if (!name) return null;
  const label = roundPositionIn(name);
  if (EXACT_POSITION.test(inAscii(label))) refuse("area_not_a_pair");
  return within(label, LIMITS.areaLabel, "area_too_long");
}
