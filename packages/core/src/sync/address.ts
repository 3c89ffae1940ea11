import { syncFailure } from "./failures";

// Browsers escape a space in a host where other platforms throw.
const HOST = /^([\w.-]+|\[[\da-f:]+\])$/;

// `osf server start` speaks plain http, and is reached so on its own machine.
const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\]):\d/i;

function parse(text: string, httpsOnly: boolean): URL | undefined {
  const scheme = !httpsOnly && LOOPBACK.test(text) ? "http" : "https";
  try {
    return new URL(text.includes("://") ? text : `${scheme}://${text}`);
  } catch {
    return undefined;
  }
}

/** One spelling for each server: `https://host[:port][/folder]`. */
export function cleanAddress(typed: string, httpsOnly: boolean): string {
  const url = parse(typed.trim(), httpsOnly);
  if (
    !url ||
    !/^https?:$/.test(url.protocol) ||
    !HOST.test(url.hostname) ||
    url.username ||
    url.password
  ) {
    throw syncFailure(
      "address_invalid",
      "That is not a server address like https://feed.example.org.",
    );
  }
  if (httpsOnly && url.protocol !== "https:") {
    throw syncFailure(
      "address_not_https",
      "The server's address must start with https://.",
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, "");
}

export function originOf(address: string): string {
  return new URL(address).origin;
}
