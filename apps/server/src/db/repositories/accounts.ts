import { createHash, randomBytes, randomUUID } from "node:crypto";
import { storedSize } from "../writer";
import { removeEnvelopesOf } from "./envelopes";
import type { Db } from "../schema";
import type { Write } from "../writer";

const CHALLENGE_LIFE_MS = 120_000;
const TOKENS_PER_ACCOUNT = 5;

export interface Session {
  publicKey: string;
  tokenHash: string;
}

const randomText = () => randomBytes(32).toString("base64url");
const hashOf = (token: string) =>
  createHash("sha256").update(token).digest("hex");
const accountSize = (publicKey: string) =>
  storedSize(publicKey) * (1 + TOKENS_PER_ACCOUNT);

export async function issueChallenge(db: Db, now: number) {
  const row = { challenge: randomText(), expires_at: now + CHALLENGE_LIFE_MS };
  await db.insertInto("challenges").values(row).execute();
  return {
    challenge: row.challenge,
    expiresAt: new Date(row.expires_at).toISOString(),
  };
}

/** True once for each challenge, and only while it is fresh. */
export async function spendChallenge(
  db: Db,
  challenge: string,
  now: number,
): Promise<boolean> {
  if (!/^[\w-]+$/.test(challenge)) return false;
  const row = await db
    .deleteFrom("challenges")
    .where("challenge", "=", challenge)
    .returning("expires_at")
    .executeTakeFirst();
  return row !== undefined && row.expires_at > now;
}

export async function removeExpiredChallenges(db: Db, now: number) {
  await db.deleteFrom("challenges").where("expires_at", "<=", now).execute();
}

/** Makes the profile if there is none. Only the token's hash is stored. */
export async function openSession({ tx, charge }: Write, publicKey: string) {
  const held = await tx
    .selectFrom("accounts")
    .select("id")
    .where("public_key", "=", publicKey)
    .executeTakeFirst();
  const accountId = held?.id ?? randomUUID();
  if (!held) {
    charge(accountSize(publicKey));
    await tx
      .insertInto("accounts")
      .values({ id: accountId, public_key: publicKey })
      .execute();
  }
  const token = randomText();
  await tx
    .insertInto("tokens")
    .values({ hash: hashOf(token), public_key: publicKey })
    .execute();
  const newest = tx
    .selectFrom("tokens")
    .select("seq")
    .where("public_key", "=", publicKey)
    .orderBy("seq", "desc")
    .limit(TOKENS_PER_ACCOUNT);
  const retired = await tx
    .deleteFrom("tokens")
    .where("public_key", "=", publicKey)
    .where("seq", "not in", newest)
    .returning("hash")
    .execute();
  return { accountId, token, retiredHashes: retired.map(({ hash }) => hash) };
}

export function findSession(
  db: Db,
  token: string,
): Promise<Session | undefined> {
  return db
    .selectFrom("tokens")
    .select(["public_key as publicKey", "hash as tokenHash"])
    .where("hash", "=", hashOf(token))
    .executeTakeFirst();
}

/** Some phone is linked to this key's profile. */
export async function isLinked(db: Db, publicKey: string): Promise<boolean> {
  const row = await db
    .selectFrom("tokens")
    .select("seq")
    .where("public_key", "=", publicKey)
    .executeTakeFirst();
  return row !== undefined;
}

export async function closeSession(db: Db, { tokenHash }: Session) {
  await db.deleteFrom("tokens").where("hash", "=", tokenHash).execute();
}

/** Resolves to the hashes of its tokens. Public posts and names stay. */
export async function deleteAccount(
  write: Write,
  publicKey: string,
): Promise<string[]> {
  const { tx, refund } = write;
  const account = await tx
    .deleteFrom("accounts")
    .where("public_key", "=", publicKey)
    .returning("id")
    .executeTakeFirst();
  if (account) refund(accountSize(publicKey));
  await removeEnvelopesOf(write, publicKey);
  const tokens = await tx
    .deleteFrom("tokens")
    .where("public_key", "=", publicKey)
    .returning("hash")
    .execute();
  return tokens.map(({ hash }) => hash);
}
