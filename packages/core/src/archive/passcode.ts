import { Failure } from "../failure";

export const PASSCODE_DIGITS = 6;

const DIGIT = /^\p{Nd}$/u;
/** Spaces, and the direction marks that come with right-to-left keyboards. */
const INVISIBLE = /[\s\p{Cf}]/gu;

/** Unicode lays out each script's digits from zero to nine, in runs of ten. */
function valueOf(digit: string): number {
  const point = digit.codePointAt(0)!;
  let first = point;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return (point - first) % 10;
}

/** In ASCII digits, so that it opens from any keyboard. */
export function cleanPasscode(typed: string): string {
  const digits = [...typed.replace(INVISIBLE, "")];
  if (digits.length !== PASSCODE_DIGITS || !digits.every((d) => DIGIT.test(d)))
    throw new Failure(
      "passcode_invalid",
      `A passcode is ${PASSCODE_DIGITS} digits.`,
    );
  return digits.map(valueOf).join("");
}
