import { isHttpLink } from "@osf/core/records";

export interface LinkTarget {
  /** Normalised, so that the browser reads the same host as we show. */
  href: string;
  host: string;
  /** The host has letters that could be drawn like another site's. */
  mayImitate: boolean;
}

/** Null for anything that is not an http(s) address. */
export function linkTarget(link: string): LinkTarget | null {
  if (!isHttpLink(link)) return null;
  try {
    const { href, hostname: host } = new URL(link);
    return { href, host, mayImitate: /(^|\.)xn--|[^\w.:[\]-]/.test(host) };
  } catch {
    return null;
  }
}
