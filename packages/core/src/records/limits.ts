/** Lengths of text are in Unicode code points. */
export const LIMITS = {
  displayName: 40,
  text: 2_000,
  links: 3,
  link: 2_000,
  source: 300,
  areaLabel: 60,
  roomNameMin: 3,
  roomName: 60,
  /** Holds the longest post even when every character needs an escape. */
  recordBytes: 48_000,
} as const;

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const ANY_SURROGATE = /[\ud800-\udfff]/;

export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

export function hasLoneSurrogate(text: string): boolean {
  return (
    ANY_SURROGATE.test(text) &&
    ANY_SURROGATE.test(text.replace(SURROGATE_PAIRS, ""))
  );
}
