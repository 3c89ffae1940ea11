import { countCharacters } from "../records";
import { cleanArea } from "./area";
import { attempt } from "./inputFailure";
import { cleanLink, cleanSource } from "./links";
import { cleanPost, cleanText } from "./postInput";
import type { PreparedPhoto } from "../photos";
import type { PostContent, PostInput } from "./postInput";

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

/** The characters that would be signed, which is what the limit counts. */
export function textLength(draft: Draft): number {
  return countCharacters(textOf(draft).trim());
}

/** Why each field, as typed, could not be signed. */
export const problemIn = {
  text: (draft: Draft) => attempt(() => cleanText(textOf(draft))).problem,
  link: (typed: string) => attempt(() => cleanLink(typed)).problem,
  source: (typed: string) => attempt(() => cleanSource(typed)).problem,
  area: (typed: string) => attempt(() => cleanArea(typed)).problem,
};

/** What would be signed, unless a field has a problem. */
export function contentOf(draft: Draft): PostContent | undefined {
  return attempt(() => cleanPost(inputOf(draft))).value;
}

/** What a typed area would be signed as, if it can be. */
export function areaLabelOf({ area }: Pick<Draft, "area">): string | null {
  return attempt(() => cleanArea(area ?? "")).value ?? null;
}
