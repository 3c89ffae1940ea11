import { RELAY_WINDOW } from "@osf/core/sync/wire";
import { storedSize } from "../writer";
import type { Db, Tables } from "../schema";
import type { Write } from "../writer";
import type { EnvelopeJson, Receipt } from "@osf/core/sync/wire";
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from "kysely";

const KEPT_MS = 7 * 24 * 3_600_000;
/** One sender can fill only a small share of a recipient's queue. */
const QUEUE_BYTES = { fromOneSender: 500_000, forOneRecipient: 10_000_000 };

/** Resolves to false when the queue is full. A repeated id is held once. */
export async function enqueue(
  { tx, charge }: Write,
  senderKey: string,
  { id, peerKey, nonce, ciphertext }: EnvelopeJson,
  now: number,
): Promise<boolean> {
  const queue = tx.selectFrom("envelopes").where("recipient_key", "=", peerKey);
  const repeated = await queue
    .select("seq")
    .where("sender_key", "=", senderKey)
    .where("id", "=", id)
    .executeTakeFirst();
  if (repeated) return true;

  const bytes = storedSize(ciphertext);
  const shares = await queue
    .select((eb) => ["sender_key", eb.fn.sum<number>("bytes").as("bytes")])
    .groupBy("sender_key")
    .execute();
  const own = shares.find((share) => share.sender_key === senderKey);
  const total = shares.reduce((sum, share) => sum + share.bytes, bytes);
  if (
    (own?.bytes ?? 0) + bytes > QUEUE_BYTES.fromOneSender ||
    total > QUEUE_BYTES.forOneRecipient
  )
    return false;

  charge(bytes);
  await tx
    .insertInto("envelopes")
    .values({
      recipient_key: peerKey,
      sender_key: senderKey,
      id,
      nonce,
      ciphertext,
      bytes,
      expires_at: now + KEPT_MS,
    })
    .execute();
  return true;
}

/** The front of a recipient's queue, each with its sender as `peerKey`. */
export function queuedFor(
  db: Db,
  recipientKey: string,
  now: number,
): Promise<EnvelopeJson[]> {
  return db
    .selectFrom("envelopes")
    .select(["id", "sender_key as peerKey", "nonce", "ciphertext"])
    .where("recipient_key", "=", recipientKey)
    .where("expires_at", ">", now)
    .orderBy("seq")
    .limit(RELAY_WINDOW)
    .execute();
}

async function remove(
  { tx, refund }: Write,
  matching: (
    eb: ExpressionBuilder<Tables, "envelopes">,
  ) => ExpressionWrapper<Tables, "envelopes", SqlBool>,
): Promise<void> {
  const removed = await tx
    .deleteFrom("envelopes")
    .where(matching)
    .returning("bytes")
    .execute();
  for (const { bytes } of removed) refund(bytes);
}

export function removeDelivered(
  write: Write,
  recipientKey: string,
  { id, peerKey }: Receipt,
) {
  return remove(write, (eb) =>
    eb.and({ recipient_key: recipientKey, sender_key: peerKey, id }),
  );
}

export function removeEnvelopesOf(write: Write, publicKey: string) {
  return remove(write, (eb) =>
    eb.or({ recipient_key: publicKey, sender_key: publicKey }),
  );
}

export function removeExpiredEnvelopes(write: Write, now: number) {
  return remove(write, (eb) => eb("expires_at", "<=", now));
}
