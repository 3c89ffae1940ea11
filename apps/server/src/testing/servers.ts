import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { OnlinePhones } from "@osf/core/sync/testing";
import { Author } from "@osf/core/testing";
import { sql } from "kysely";
import pg from "pg";
import { io } from "socket.io-client";
import { openDatabase } from "../db/database";
import { startServer } from "../server";
import { Client } from "./client";
import type { DatabaseLocation } from "../db/database";
import type { ServerOptions } from "../server";
import type { EnvelopeJson, SendAnswer } from "@osf/core/sync/wire";

async function freshPostgres(adminUrl: string): Promise<string> {
  const name = `osf_${randomUUID().replaceAll("-", "")}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return Object.assign(new URL(adminUrl), { pathname: name }).href;
}

/** Real servers, on PostgreSQL when the environment names one. */
export class Servers {
  readonly moderator = new Author();
  readonly phones = new OnlinePhones();
  private readonly cleanUps: (() => unknown)[] = [];

  async location(): Promise<DatabaseLocation> {
    const dataDir = mkdtempSync(join(tmpdir(), "osf-server-"));
    this.later(() => rmSync(dataDir, { recursive: true }));
    const adminUrl = process.env.OSF_TEST_DATABASE_URL;
    return {
      dataDir,
      databaseUrl: adminUrl && (await freshPostgres(adminUrl)),
    };
  }

  /** On a fresh database, unless the options name one. */
  async start(options: Partial<ServerOptions> = {}) {
    const { dataDir, databaseUrl } = options.dataDir
      ? (options as DatabaseLocation)
      : await this.location();
    const location = { dataDir, databaseUrl };
    const log: string[] = [];
    let skippedMs = 0;
    const server = await startServer({
      port: 0,
      safetyKeys: [this.moderator.publicKey],
      log: { write: (line) => log.push(line) },
      now: () => Date.now() + skippedMs,
      ...location,
      ...options,
    });
    this.later(server.close);
    return Object.assign(new Client(server.url), server, {
      location,
      log,
      skip: (ms: number) => void (skippedMs += ms),
      query: (text: string) => query(location, text),
    });
  }

  phone(url: string, name?: string) {
    return this.phones.add(url, name, {
      safetyKeys: [this.moderator.publicKey],
    });
  }

  /** A linked profile with a bare socket, which sends no receipts by itself. */
  async member(client: Client, author = new Author()) {
    const session = await client.link(author);
    return {
      author,
      key: author.publicKey,
      ...session,
      ...(await this.socket(client.url, session.token)),
    };
  }

  async socket(url: string, token: unknown) {
    const socket = io(url, {
      auth: { token },
      transports: ["websocket"],
      reconnection: false,
      forceNew: true,
    });
    this.later(() => socket.close());
    const received: EnvelopeJson[] = [];
    socket.on("msg:recv", (envelope: EnvelopeJson) => received.push(envelope));
    await new Promise<void>((resolve, reject) =>
      socket.on("connect", resolve).on("connect_error", reject),
    );
    const send = (peerKey: string, id: string, ciphertext = "c2VhbGVk") =>
      new Promise<SendAnswer["status"]>((resolve) => {
        socket.once("msg:ack", ({ status }: SendAnswer) => resolve(status));
        socket.emit("msg:send", { id, peerKey, nonce: "bm9uY2U=", ciphertext });
      });
    return { socket, received, send };
  }

  later(cleanUp: () => unknown): void {
    this.cleanUps.unshift(cleanUp);
  }

  readonly tearDown = async () => {
    await this.phones.stopAll();
    for (const cleanUp of this.cleanUps.splice(0)) await cleanUp();
  };
}

async function query(location: DatabaseLocation, text: string) {
  const { db } = await openDatabase(location);
  try {
    return (await sql.raw(text).execute(db)).rows;
  } finally {
    await db.destroy();
  }
}

export function manyPosts(count: number, author = new Author()) {
  return Array.from({ length: count }, (_, i) =>
    author.post({ text: `Update ${i}` }),
  );
}
