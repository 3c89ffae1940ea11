import { Failure } from "../failure";
import { displayNameSchema, LIMITS } from "../records";

/** Trims a typed name. Throws unless what is left can be signed. */
export function cleanDisplayName(typed: string): string {
  const { data } = displayNameSchema.safeParse(typed.trim());
  if (data) return data;
  throw new Failure(
    "name_invalid",
    `A name is 1 to ${LIMITS.displayName} characters.`,
  );
}
