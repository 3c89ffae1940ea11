import { toASCII, toUnicode } from "tr46";
import { URL } from "whatwg-url-minimum";
import { isHttpLink } from "../records";

/** Where a link really leads. */
export interface LinkTarget {
  /** What to open: ASCII only and with no login, so every browser agrees. */
  href: string;
  /** In ASCII, which no look-alike letter survives, with any unusual port. */
  host: string;
  /** The host in its own script, when it has one. It may imitate another. */
  unicodeHost: string | null;
  /** Something stood before an `@`, as in `https://bank.example@evil.example`. */
  hadLogin: boolean;
}

// Browsers end the host at a backslash too, and the login at the last `@`.
const PARTS = /^(https?:\/\/)([^/\\?#]*@)?(\[[^\]]*\]|[^/\\?#:]*)(.*)$/i;
const IDNA = { checkBidi: true, checkJoiners: true };
const ENDS_A_HOST = /[/\\?#@:%\s]/;

/** Null for anything but an http(s) link that a browser could open. */
export function linkTarget(link: string): LinkTarget | null {
  const parts = isHttpLink(link) && PARTS.exec(link);
  if (!parts) return null;
  const [, scheme, login, typedHost = "", rest = ""] = parts;
  try {
    const asciiHost = hostInAscii(typedHost);
    if (!asciiHost || !/^(:\d*)?([/\\?#]|$)/.test(rest)) return null;
    const { href, host } = new URL(`${scheme}${asciiHost}${rest}`);
    const isInternational = /(^|\.)xn--/.test(asciiHost);
    return {
      href,
      host,
      unicodeHost: isInternational ? toUnicode(asciiHost, IDNA).domain : null,
      hadLogin: login !== undefined,
    };
  } catch {
    return null;
  }
}

function hostInAscii(host: string): string | null {
  if (host.startsWith("[")) return host;
  const ascii = toASCII(decodeURIComponent(host), IDNA);
  return ascii && !ENDS_A_HOST.test(ascii) ? ascii : null;
}
