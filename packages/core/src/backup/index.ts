import * as z from "zod";
import { fromBase64, fromUtf8, isBase64, toBase64, toUtf8 } from "../bytes";
import { Failure } from "../failure";
import { KEY_BYTES, openBox, sealBox } from "../ports";
import {
  canonicalJson,
  countCharacters,
  readBody,
  recordFromJson,
  recordJsonSchema,
  recordToJson,
} from "../records";
import type { Profile } from "../identity";
import type { Phone } from "../phone";
import type { CryptoPort } from "../ports";

const FORMAT = "osf-identity-backup";
const VERSION = 1;
/** 64 MB, which an old phone can spare, worked through twice. */
const COST = { N: 2 ** 16, r: 8, p: 2 } as const;
export const MIN_PASSPHRASE_CHARACTERS = 10;

export type BackupFailure =
  | "passphrase_short"
  | "passphrase_mismatch"
  | "passphrase_wrong"
  | "backup_unreadable"
  | "backup_too_new";

const base64 = z.string().refine(isBase64);
const labelSchema = z.object({ format: z.literal(FORMAT), version: z.int() });
const backupSchema = labelSchema.extend({
  version: z.literal(VERSION),
  // Bounded, so that a file cannot ask for gigabytes or for hours.
  scrypt: z.object({
    N: z.literal([2 ** 14, 2 ** 15, 2 ** 16, 2 ** 17]),
    r: z.literal(8),
    p: z.int().min(1).max(4),
  }),
  salt: base64,
  sealed: base64,
});
const contentSchema = z.object({
  seed: base64.refine((seed) => fromBase64(seed).length === KEY_BYTES),
  name: recordJsonSchema,
});

export type Backup = z.infer<typeof backupSchema>;
type Header = Omit<Backup, "sealed">;

/** Keyboards differ in how they compose accents, and add a trailing space. */
function cleanPassphrase(typed: string): string {
  return typed.normalize("NFKC").trim();
}

function keyFor(crypto: CryptoPort, passphrase: string, header: Header) {
  const { salt, scrypt } = header;
  return crypto.scrypt(toUtf8(passphrase), fromBase64(salt), scrypt);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // Trimming also takes off a byte-order mark.
    return JSON.parse(fromUtf8(bytes).trim());
  } catch {
    return undefined;
  }
}

function unreadable(): Failure<BackupFailure> {
  return new Failure(
    "backup_unreadable",
    "This file is not an identity backup, or it is damaged.",
  );
}

/** The signing key and the name. Posts, connections and the archive stay. */
export async function exportBackup(
  { identity, ports: { crypto }, store }: Phone,
  typed: string,
  repeated: string,
): Promise<Uint8Array> {
  const passphrase = cleanPassphrase(typed);
  if (countCharacters(passphrase) < MIN_PASSPHRASE_CHARACTERS)
    throw new Failure<BackupFailure>(
      "passphrase_short",
      `A passphrase is at least ${MIN_PASSPHRASE_CHARACTERS} characters.`,
    );
  if (passphrase !== cleanPassphrase(repeated))
    throw new Failure<BackupFailure>(
      "passphrase_mismatch",
      "The two passphrases differ.",
    );
  const content: z.infer<typeof contentSchema> = {
    seed: toBase64(await identity.seed()),
    name: recordToJson(store.names.record(identity.required().publicKey)!),
  };
  const header: Header = {
    format: FORMAT,
    version: VERSION,
    scrypt: COST,
    salt: toBase64(crypto.randomBytes(16)),
  };
  const box = sealBox(
    crypto,
    await keyFor(crypto, passphrase, header),
    toUtf8(JSON.stringify(content)),
    toUtf8(canonicalJson(header)),
  );
  const backup: Backup = { ...header, sealed: toBase64(box) };
  return toUtf8(`${JSON.stringify(backup, null, 2)}\n`);
}

/** Checks a file before anyone is asked for its passphrase. */
export function readBackup(file: Uint8Array): Backup {
  const value = parseJson(file);
  if ((labelSchema.safeParse(value).data?.version ?? 0) > VERSION)
    throw new Failure<BackupFailure>(
      "backup_too_new",
      "This backup was made by a newer version. Update to restore it.",
    );
  const { data } = backupSchema.safeParse(value);
  if (!data) throw unreadable();
  return data;
}

/** For a phone that has no identity. Nothing is written until the seal opens. */
export async function restoreBackup(
  { identity, intake, ports: { crypto } }: Phone,
  { sealed, ...header }: Backup,
  typed: string,
): Promise<Profile> {
  const opened = openBox(
    crypto,
    await keyFor(crypto, cleanPassphrase(typed), header),
    fromBase64(sealed),
    toUtf8(canonicalJson(header)),
  );
  if (!opened)
    throw new Failure<BackupFailure>(
      "passphrase_wrong",
      "Wrong passphrase, or the file was changed. Nothing was restored.",
    );
  const { data } = contentSchema.safeParse(parseJson(opened));
  if (!data) throw unreadable();
  // With the old name held, later ones are dated after it whatever the clock says.
  const record = recordFromJson(data.name);
  const [verdict] = await intake.admit([{ record }], {
    origin: "local",
    contact: 0,
  });
  if (verdict?.status === "rejected" || verdict?.kind !== "name")
    throw unreadable();
  const { displayName } = readBody<"name">(record);
  return identity.create(displayName, fromBase64(data.seed));
}
