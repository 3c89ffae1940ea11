import { countCharacters } from "../records";
import { cleanArea } from "./area";
import { attempt } from "./inputFailure";
import { cleanLink, cleanSource, sourceAsSigned } from "./links";
import { cleanText } from "./postInput";
import type { PreparedPhoto } from "../photos";
import type { InputFailure } from "./inputFailure";
import type { PostInput } from "./postInput";

/** A post being written. Null is a part that has not been added. */
export interface Draft {
  text: string;
  links: readonly string[];
  source: string | null;
  area: string | null;
  roomId: string | null;
  photo: PreparedPhoto | null;
}

export const EMPTY_DRAFT: Draft = {
  text: "",
  links: [],
  source: null,
  area: null,
  roomId: null,
  photo: null,
};

/** Each fault beside its field. */
export interface DraftProblems {
  text?: InputFailure;
  links: (InputFailure | undefined)[];
  source?: InputFailure;
  area?: InputFailure;
}

/** Holds nothing that its author would miss. */
export function isBlank({ text, links, source, photo }: Draft): boolean {
  return !photo && ![text, source ?? "", ...links].join("").trim();
}

/** A browser's text box does this to a paste; a phone's does not. */
function textOf(draft: Draft): string {
  return draft.text.replace(/\r\n/g, "\n");
}

export function inputOf(draft: Draft): PostInput {
  return {
    text: textOf(draft),
    links: draft.links,
    source: draft.source ?? "",
    area: draft.area ?? "",
    roomId: draft.roomId,
    photo: draft.photo?.jpeg,
  };
}

/** The characters that would be signed, which is what the limits count. */
export function lengthsOf(draft: Draft): { text: number; source: number } {
  return {
    text: countCharacters(textOf(draft).trim()),
    source: countCharacters(sourceAsSigned(draft.source ?? "")),
  };
}

export function problemsOf(draft: Draft): DraftProblems {
  return {
    text: attempt(() => cleanText(textOf(draft))).problem,
    links: draft.links.map((link) => attempt(() => cleanLink(link)).problem),
    source: attempt(() => cleanSource(draft.source ?? "")).problem,
    area: attempt(() => cleanArea(draft.area ?? "")).problem,
  };
}

/** What a typed area would be signed as, if it can be. */
export function areaLabelOf({ area }: Pick<Draft, "area">): string | null {
  return attempt(() => cleanArea(area ?? "")).value ?? null;
}
