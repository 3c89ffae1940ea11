import { once } from "node:events";
import { describeError, Failure } from "@osf/core/failure";
import { createGate, publicKeySchema } from "@osf/core/records";
import { crypto } from "@osf/node-crypto";
import { createApp } from "./api/app";
import { httpServerFor } from "./api/httpServer";
import { openDatabase } from "./db/database";
import { removeExpiredChallenges } from "./db/repositories/accounts";
import { removeExpiredEnvelopes } from "./db/repositories/envelopes";
import { Writer } from "./db/writer";
import { SERVER_DEFAULTS } from "./defaults";
import { MINUTE_MS, openHitCounter } from "./hitCounter";
import { faultLogger } from "./log";
import { Relay } from "./relay/relay";
import type { Context } from "./context";
import type { DatabaseLocation } from "./db/database";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

/** How long requests under way get to finish when the server stops. */
const GRACE_MS = 5_000;

export interface ServerOptions
  extends DatabaseLocation, Partial<typeof SERVER_DEFAULTS> {
  /** 0 takes any free port. */
  port: number;
  /** The keys whose safety updates this server obeys. */
  safetyKeys?: readonly string[];
  /** The address that phones use, when it is not the one listened on. */
  publicUrl?: string;
  /** Takes a line of JSON for each fault. Standard error by default. */
  log?: { write(line: string): void };
  now?: () => number;
}

export interface RunningServer {
  url: string;
  port: number;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

function checkOptions({ safetyKeys = [], publicUrl }: ServerOptions): void {
  if (safetyKeys.some((key) => !publicKeySchema.safeParse(key).success))
    throw new Failure(
      "safety_key_invalid",
      "A safety key must be 32 bytes in base64.",
    );
  if (
    publicUrl &&
    !(/^https?:\/\//i.test(publicUrl) && URL.canParse(publicUrl))
  ) {
    throw new Failure(
      "public_url_invalid",
      "The public URL must look like https://feed.example.org.",
    );
  }
}

async function listen(http: Server, host: string, port: number) {
  try {
    await once(http.listen(port, host), "listening");
  } catch (cause) {
    throw new Failure(
      "cannot_listen",
      `Could not listen on ${host}:${port}: ${describeError(cause)}`,
      { cause },
    );
  }
  const bound = (http.address() as AddressInfo).port;
  return {
    port: bound,
    url: `http://${host.includes(":") ? `[${host}]` : host}:${bound}`,
  };
}

async function sweep({ db, hits, logFault, now, writer }: Context) {
  try {
    await removeExpiredChallenges(db, now());
    await writer.run((write) => removeExpiredEnvelopes(write, now()));
    await hits.forgetPastMinutes();
  } catch (error) {
    logFault("sweep", error);
  }
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  checkOptions(options);
  const {
    host = SERVER_DEFAULTS.host,
    rateLimit = SERVER_DEFAULTS.rateLimit,
    maxStorageBytes = SERVER_DEFAULTS.maxStorageBytes,
    trustProxy = SERVER_DEFAULTS.trustProxy,
    now = Date.now,
  } = options;
  const database = await openDatabase(options);
  const { db, pool } = database;
  const context: Context = {
    db,
    writer: new Writer(db, maxStorageBytes),
    gate: createGate(crypto, options.safetyKeys ?? []),
    hits: await openHitCounter(database, now),
    rateLimit,
    trustProxy,
    publicOrigin: options.publicUrl && new URL(options.publicUrl).origin,
    now,
    logFault: faultLogger(options.log ?? process.stderr),
  };

  const relay = new Relay(context, pool);
  const http = httpServerFor(
    createApp(context, (tokenHashes) => relay.hangUp(tokenHashes)),
  );
  relay.io.attach(http);
  let sweeping = sweep(context);
  const sweeper = setInterval(() => (sweeping = sweep(context)), MINUTE_MS);
  await sweeping;

  let closing: Promise<void> | undefined;
  const close = async () => {
    clearInterval(sweeper);
    // A connection that was busy falls idle once its request is answered.
    const idle = setInterval(() => http.closeIdleConnections(), 50);
    const cutOff = setTimeout(() => http.closeAllConnections(), GRACE_MS);
    await Promise.all([relay.close(), sweeping]);
    clearInterval(idle);
    clearTimeout(cutOff);
    await db.destroy();
  };
  try {
    const address = await listen(http, host, options.port);
    return { ...address, close: () => (closing ??= close()) };
  } catch (error) {
    await close();
    throw error;
  }
}
