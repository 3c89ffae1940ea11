import { LIMITS } from "../records";
import { refuse, within } from "./inputFailure";
import { linkTarget } from "./linkTarget";

// Copying from right-to-left text or a chat brings these along unseen.
const UNSEEN = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const WRAPPED = /^[<("'“‘«](.*)[>)"'”’»]$/;
// Also as mistyped: `https//`, `https:/` and `https:\\`.
const WEB_SCHEME = /^(https?)(?::[/\\]*|\/\/)/i;
// A whole link, pasted after a scheme that was already typed.
const SPARE_SCHEME = /^https?:\/\/(?=https?:\/\/)/i;
// Browsers parse `example,org` and `example..org`, but no site is there.
const REACHABLE_HOST = /^(?:\[|[\w-]+(?:\.[\w-]+)*\.?(?::\d+)?$)/;
// Unlike `example.org:8080`, which is a host and its port.
const OTHER_SCHEME = /^(?:[a-z][a-z0-9+-]*:|[a-z][a-z0-9+.-]*:\/\/)/i;
const BARE_ADDRESS = /^www\.|^[^/@:]+\.[^/@:.\d]{2,}(:\d+)?\//i;
const BARE_HOST = /^([a-z0-9-]+\.)+[a-z]{2,}$/;
const FILE_NAME = /\.(pdf|docx?|xlsx?|txt|csv|jpe?g|png|mp[34])$/;

function tidy(typed: string): string {
  return typed.replace(UNSEEN, "").trim().replace(WRAPPED, "$1").trim();
}

function withScheme(link: string): string {
  const scheme = WEB_SCHEME.exec(link);
  return scheme
    ? `${scheme[1]!.toLowerCase()}://${link.slice(scheme[0].length)}`
    : `https://${link.replace(/^\/\//, "")}`;
}

/** The link as it will be signed, or null for a blank. Throws a `Failure`. */
export function cleanLink(typed: string): string | null {
  const tidied = tidy(typed).replace(SPARE_SCHEME, "");
  if (!tidied) return null;
  const hasScheme = WEB_SCHEME.test(tidied);
  if (!hasScheme && OTHER_SCHEME.test(tidied)) refuse("link_not_web");
  const link = within(withScheme(tidied), LIMITS.link, "link_too_long");
  if (/\s/.test(link)) refuse("link_has_space");
  const target = linkTarget(link) ?? refuse("link_invalid");
  if (target.hadLogin) refuse("link_has_login");
  if (!REACHABLE_HOST.test(target.host)) refuse("link_invalid");
  // A lone word or number would pass as a host, and is far likelier a slip.
  if (!hasScheme && !/^[^/?#]+[.。．][^/?#.]/.test(link.slice(8)))
    refuse("link_invalid");
  return link;
}

function looksLikeLink(text: string): boolean {
  if (/\s/.test(text)) return false;
  return (
    WEB_SCHEME.test(text) ||
    BARE_ADDRESS.test(text) ||
    (BARE_HOST.test(text) && !FILE_NAME.test(text))
  );
}

/** A link if it reads as one, otherwise a citation, kept as typed. */
export function cleanSource(typed: string): string | null {
  const source = looksLikeLink(tidy(typed)) ? cleanLink(typed) : typed.trim();
  return source ? within(source, LIMITS.source, "source_too_long") : null;
}
