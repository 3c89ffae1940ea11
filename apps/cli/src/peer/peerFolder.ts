import {
  chmodSync,
  existsSync,
  mkdirSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { Failure } from "@osf/core/failure";
import { cleanDisplayName } from "@osf/core/identity";
import { openPhone } from "@osf/core/phone";
import { crypto } from "@osf/node-crypto";
import Database from "better-sqlite3";
import { clock } from "./nodeClock";
import { PeerFile } from "./peerFile";
import { sqliteStorage } from "./sqliteStorage";
import type { Profile } from "@osf/core/identity";
import type { Phone } from "@osf/core/phone";

const STICKY_BIT = 0o1000;
// Long enough for another short command to finish first.
const LOCK_WAIT_MS = 1_000;

const databaseIn = (folder: string) => join(folder, "peer.db");

/** SQLite's own lock guards the folder, and the system frees it after a kill. */
function openLocked(folder: string): Database.Database {
  const db = new Database(databaseIn(folder), {
    fileMustExist: true,
    timeout: LOCK_WAIT_MS,
  });
  try {
    db.pragma("locking_mode = EXCLUSIVE");
    db.pragma("journal_mode = WAL");
    db.pragma("synchronous = NORMAL");
    db.pragma("secure_delete = ON");
    db.exec("BEGIN EXCLUSIVE; COMMIT");
    return db;
  } catch (error) {
    db.close();
    if (!(error instanceof Database.SqliteError)) throw error;
    if (error.code.startsWith("SQLITE_BUSY")) {
      throw new Failure(
        "folder_in_use",
        `${folder} is in use by another osf process. Stop that one first.`,
      );
    }
    throw new Failure(
      "folder_damaged",
      `Cannot open ${databaseIn(folder)}: ${error.message}`,
      { cause: error },
    );
  }
}

async function withFolder<T>(
  folder: string,
  use: (phone: Phone, file: PeerFile) => Promise<T>,
): Promise<T> {
  const db = openLocked(folder);
  try {
    const file = new PeerFile(folder);
    const ports = {
      clock,
      crypto,
      secrets: file.secrets,
      ...sqliteStorage(db),
    };
    const phone = await openPhone(ports, { safetyKeys: file.safetyKeys });
    return await use(phone, file).finally(() => phone.close());
  } finally {
    db.close();
  }
}

export async function createPeer(
  folder: string,
  name: string,
  safetyKeys: string[],
): Promise<Profile> {
  const displayName = cleanDisplayName(name);
  mkdirSync(folder, { recursive: true });
  if (statSync(folder).mode & STICKY_BIT) {
    throw new Failure(
      "folder_shared",
      `${folder} is a shared folder. Give the peer one of its own.`,
    );
  }
  chmodSync(folder, 0o700);
  // SQLite gives its journal the permissions of this file.
  writeFileSync(databaseIn(folder), "", { flag: "a", mode: 0o600 });
  return withFolder(folder, (phone, file) => {
    if (phone.identity.publicKey)
      throw new Failure(
        "peer_exists",
        `${folder} already holds a peer; nothing was changed.`,
      );
    file.setSafetyKeys(safetyKeys);
    return phone.identity.create(displayName);
  });
}

/** Runs `use` on the peer in a folder, which no other process can open meanwhile. */
export async function withPeer<T>(
  folder: string,
  use: (phone: Phone) => Promise<T>,
): Promise<T> {
  const noPeer = new Failure(
    "no_peer",
    `${folder} holds no peer. Make one with: osf peer init`,
  );
  if (!existsSync(databaseIn(folder))) throw noPeer;
  return withFolder(folder, (phone) =>
    phone.identity.publicKey ? use(phone) : Promise.reject(noPeer),
  );
}
