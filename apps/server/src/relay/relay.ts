import { RELAY_UNAUTHORIZED, tokenSchema } from "@osf/core/sync/wire";
import { Server } from "socket.io";
import { findSession } from "../db/repositories/accounts";
import { limitHandshakes } from "../rateLimit";
import { Connection } from "./connection";
import { sharedAdapter } from "./sharedAdapter";
import type { Context } from "../context";
import type { Session } from "../db/repositories/accounts";
import type { Pool } from "pg";
import type { DefaultEventsMap, Socket } from "socket.io";

/** Holds the largest envelope, in base64. */
const MAX_PACKET_BYTES = 100_000;
const SOCKETS_PER_ACCOUNT = 5;

interface BetweenInstances {
  wake(recipientKey: string): void;
}

/** Carries sealed envelopes between linked profiles, on any instance. */
export class Relay {
  readonly io: Server<
    DefaultEventsMap,
    DefaultEventsMap,
    BetweenInstances,
    Session
  >;
  private readonly byAccount = new Map<string, Map<Socket, Connection>>();

  constructor(
    private readonly context: Context,
    private readonly pool: Pool | undefined,
  ) {
    this.io = new Server({
      serveClient: false,
      maxHttpBufferSize: MAX_PACKET_BYTES,
      connectTimeout: 10_000,
      cors: { origin: "*" },
      allowRequest: limitHandshakes(context),
    });
    if (pool) {
      this.io.adapter(
        sharedAdapter(pool, {
          onListening: () =>
            this.byAccount.forEach((_, key) => this.deliverHere(key)),
          onError: (error) => context.logFault("adapter", error),
        }),
      );
    }
    this.io.use((socket, next) => {
      this.sessionOf(socket.handshake.auth.token).then(
        (session) => {
          if (!session) return next(new Error(RELAY_UNAUTHORIZED));
          socket.data = session;
          next();
        },
        (error: unknown) => {
          context.logFault("relay", error);
          next(new Error("internal"));
        },
      );
    });
    this.io.on("connection", (socket) => this.admit(socket, socket.data));
    this.io.on("wake", (recipientKey) => this.deliverHere(recipientKey));
  }

  /** Closes the sockets that these tokens opened, on every instance. */
  hangUp(tokenHashes: string[]): void {
    if (tokenHashes.length > 0) this.io.in(tokenHashes).disconnectSockets(true);
  }

  /** Closes the sockets, and the HTTP server that they are attached to. */
  async close(): Promise<void> {
    const connections = [...this.byAccount.values()].flatMap((sockets) => [
      ...sockets.values(),
    ]);
    await this.io.close();
    await Promise.all(connections.map((connection) => connection.settled()));
  }

  private async sessionOf(token: unknown): Promise<Session | undefined> {
    const { data } = tokenSchema.safeParse(token);
    return data ? findSession(this.context.db, data) : undefined;
  }

  private admit(socket: Socket, { publicKey, tokenHash }: Session): void {
    void socket.join(tokenHash);
    const sockets =
      this.byAccount.get(publicKey) ?? new Map<Socket, Connection>();
    sockets.set(
      socket,
      new Connection(this.context, socket, publicKey, (key) => this.wake(key)),
    );
    this.byAccount.set(publicKey, sockets);
    socket.on("disconnect", () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.byAccount.delete(publicKey);
    });
    if (sockets.size > SOCKETS_PER_ACCOUNT)
      sockets.keys().next().value!.disconnect(true);
  }

  private wake(recipientKey: string): void {
    this.deliverHere(recipientKey);
    if (this.pool) this.io.serverSideEmit("wake", recipientKey);
  }

  private deliverHere(recipientKey: string): void {
    this.byAccount
      .get(recipientKey)
      ?.forEach((connection) => connection.deliver());
  }
}
