import { LIMITS } from "../records";
import { cleanArea } from "./area";
import { refuse, within } from "./inputFailure";
import { cleanLink, cleanSource } from "./links";
import type { PostBody } from "../records";

/** A post as someone typed it. Blank links, source and area are left out. */
export interface PostInput {
  text: string;
  links?: readonly string[];
  source?: string;
  /** A name, a coordinate pair, or a label from `areaFromFix`. */
  area?: string;
  roomId?: string | null;
  /** The `jpeg` from `preparePhoto`. */
  photo?: Uint8Array;
}

/** The part of a post that its author writes. */
export type PostContent = Pick<
  PostBody,
  "text" | "links" | "source" | "areaLabel" | "roomId"
>;

const VISIBLE = /[^\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/;

/** Trims the ends, and changes nothing else. */
export function cleanText(typed: string): string {
  if (!VISIBLE.test(typed)) refuse("text_empty");
  return within(typed.trim(), LIMITS.text, "text_too_long");
}

/** What would be signed. Throws a `Failure` that names the first fault. */
export function cleanPost(input: PostInput): PostContent {
  const text = cleanText(input.text);
  const links = [
    ...new Set((input.links ?? []).flatMap((link) => cleanLink(link) ?? [])),
  ];
  if (links.length > LIMITS.links) refuse("too_many_links");
  return {
    text,
    links,
    source: cleanSource(input.source ?? ""),
    areaLabel: cleanArea(input.area ?? ""),
    roomId: input.roomId ?? null,
  };
}
