import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { refusal } from "./api/errors";
import { MINUTE_MS } from "./hitCounter";
import type { Context } from "./context";
import type { IncomingMessage } from "node:http";
import type { ServerOptions } from "socket.io";

/** Handshakes never reach Express, so its `request.ip` cannot serve both. */
function addressKey(request: IncomingMessage, trustProxy: number): string {
  const forwarded = request.headers["x-forwarded-for"] as string | undefined;
  const hops = [
    ...(forwarded?.match(/[^,\s]+/g) ?? []),
    request.socket.remoteAddress ?? "",
  ];
  return ipKeyGenerator(hops.at(-1 - trustProxy) ?? hops[0]!);
}

export function limitByAddress(context: Context) {
  const { hits, now, rateLimit: limit, trustProxy } = context;
  const untilNextMinute = () => MINUTE_MS - (now() % MINUTE_MS);
  return rateLimit({
    limit,
    legacyHeaders: false,
    // Its warnings would put addresses in the log.
    validate: false,
    keyGenerator: (request) => addressKey(request, trustProxy),
    store: {
      increment: async (key) => ({
        totalHits: await hits.hit(key),
        resetTime: undefined,
      }),
      decrement() {},
      resetKey() {},
    },
    handler(_request, response, next) {
      const seconds = Math.ceil(untilNextMinute() / 1_000);
      response.set("Retry-After", String(seconds));
      next(
        refusal(
          "rate_limited",
          `More than ${limit} requests in a minute. Try again in ${seconds} s.`,
        ),
      );
    },
  });
}

/** A socket's handshake counts as one request from its address. */
export function limitHandshakes(
  context: Context,
): ServerOptions["allowRequest"] | undefined {
  const { hits, logFault, rateLimit: limit, trustProxy } = context;
  if (limit === 0) return undefined;
  return (request, decide) => {
    // Until it is decided, nothing else hears an upgrade's connection drop.
    if (request.headers.upgrade) request.socket.on("error", () => {});
    hits.hit(addressKey(request, trustProxy)).then(
      (count) => decide("rate_limited", count <= limit),
      (error: unknown) => {
        logFault("handshake", error);
        decide("internal", false);
      },
    );
  };
}
