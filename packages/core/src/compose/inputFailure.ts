import { Failure } from "../failure";
import { countCharacters, hasLoneSurrogate, LIMITS } from "../records";

const MESSAGES = {
  text_empty: "A post needs some text.",
  text_too_long: `The text is over ${LIMITS.text} characters.`,
  broken_character: "A character is damaged: half of an emoji, perhaps.",
  too_many_links: `A post holds at most ${LIMITS.links} links.`,
  link_too_long: `A link is over ${LIMITS.link} characters.`,
  link_not_web: "Only http and https links can be attached.",
  link_has_space: "A link cannot hold a space.",
  link_has_login: "A link cannot hold a login: remove the part up to the @.",
  link_invalid: "A link is not a web address like example.org/page.",
  source_too_long: `The source is over ${LIMITS.source} characters.`,
  area_too_long: `The area name is over ${LIMITS.areaLabel} characters.`,
  area_out_of_range:
    "Latitude runs from -90 to 90, and longitude from -180 to 180.",
  area_not_a_pair:
    "A position must be a pair like 51.5073,-0.1276, so that it can be rounded.",
} as const;

export type InputFailure = keyof typeof MESSAGES;

export function refuse(code: InputFailure): never {
  throw new Failure(code, MESSAGES[code]);
}

/** Returns the text if it can be signed at that length. */
export function within(
  text: string,
  limit: number,
  tooLong: InputFailure,
): string {
  if (hasLoneSurrogate(text)) refuse("broken_character");
  if (countCharacters(text) > limit) refuse(tooLong);
  return text;
}

/** Runs a rule, and hands back its refusal instead of throwing it. */
export function attempt<T>(
  rule: () => T,
): { value: T; problem?: never } | { value?: never; problem: InputFailure } {
  try {
    return { value: rule() };
  } catch (error) {
    if (error instanceof Failure && error.code in MESSAGES)
      return { problem: error.code as InputFailure };
    throw error;
  }
}
