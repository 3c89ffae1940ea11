import { linkSchema } from "@osf/core/sync/wire";
import {
  closeSession,
  deleteAccount,
  findSession,
  issueChallenge,
  openSession,
  spendChallenge,
} from "../db/repositories/accounts";
import { checkEntries, jsonBody, ONE_RECORD_BYTES } from "./bodies";
import { parse, refusal } from "./errors";
import type { Context } from "../context";
import type { Request, Router } from "express";

const LOOPBACK_NAMES = ["localhost", "127.0.0.1", "[::1]"];

/**
 * The Host header alone proves nothing: another server could pass on a
 * challenge from here, and then send the signed answer under its own name.
 */
function isOwnOrigin(
  origin: string,
  request: Request,
  publicOrigin?: string,
): boolean {
  if (publicOrigin) return origin === publicOrigin;
  const local = request.socket.localAddress?.replace(/^::ffff:/, "");
  return (
    origin === `http://${request.host}` &&
    [...LOOPBACK_NAMES, local, `[${local}]`].includes(request.hostname)
  );
}

export function addAccountRoutes(
  router: Router,
  { db, gate, now, publicOrigin, writer }: Context,
  hangUp: (tokenHashes: string[]) => void,
): void {
  async function sessionOf(request: Request) {
    const token = request.get("authorization")?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await findSession(db, token));
    if (session) return session;
    throw refusal("unauthorized", "This needs a linked profile's token.");
  }

  router.post("/auth/challenge", async (_request, response) => {
    response.json(await issueChallenge(db, now()));
  });

  router.post(
    "/auth/link",
    jsonBody(ONE_RECORD_BYTES),
    async (request, response) => {
      const { publicKey, ...record } = parse(linkSchema, request.body);
      const proof = (await checkEntries(gate, [record], "auth"))[0]!;
      if (!proof.ok)
        throw refusal(
          "unauthorized",
          `The proof was refused: ${proof.reason}.`,
        );
      const { authorKey, challenge, origin } = proof.body;
      if (authorKey !== publicKey)
        throw refusal("unauthorized", "The proof was signed by another key.");
      if (!isOwnOrigin(origin, request, publicOrigin)) {
        throw refusal(
          "unauthorized",
          "The proof names another server. If that address is this server's, its operator must give it as --public-url.",
        );
      }
      if (!(await spendChallenge(db, challenge, now())))
        throw refusal(
          "unauthorized",
          "The challenge is unknown, used or expired.",
        );
      const { retiredHashes, ...session } = await writer.run((write) =>
        openSession(write, publicKey),
      );
      hangUp(retiredHashes);
      response.json(session);
    },
  );

  router.delete("/auth/link", async (request, response) => {
    const session = await sessionOf(request);
    await closeSession(db, session);
    hangUp([session.tokenHash]);
    response.json({ done: true });
  });

  router.delete("/account", async (request, response) => {
    const { publicKey } = await sessionOf(request);
    hangUp(await writer.run((write) => deleteAccount(write, publicKey)));
    response.json({ done: true });
  });
}
