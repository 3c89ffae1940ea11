import { createPrivateKey, generateKeyPairSync } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { Failure } from "@osf/core/failure";
import type { KeyObject } from "node:crypto";

interface SafetyKey {
  /** Raw, in base64: what apps and servers are given. */
  publicKey: string;
  seed: Uint8Array;
}

function rawParts(privateKey: KeyObject): SafetyKey {
  const { d, x } = privateKey.export({ format: "jwk" });
  return {
    publicKey: Buffer.from(x!, "base64url").toString("base64"),
    seed: Buffer.from(d!, "base64url"),
  };
}

/** Writes a PKCS #8 PEM file that only its owner can read. */
export function createSafetyKey(path: string): SafetyKey {
  const { privateKey } = generateKeyPairSync("ed25519");
  const pem = privateKey.export({ format: "pem", type: "pkcs8" });
  try {
    writeFileSync(path, pem, { flag: "wx", mode: 0o600, flush: true });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EEXIST") throw error;
    throw new Failure(
      "key_exists",
      `${path} already exists, and a key is never overwritten.`,
    );
  }
  return rawParts(privateKey);
}

function parsePem(pem: Buffer): KeyObject | undefined {
  try {
    return createPrivateKey({ key: pem, passphrase: "" });
  } catch {
    return undefined;
  }
}

export function readSafetyKey(path: string): SafetyKey {
  const privateKey = parsePem(readFileSync(path));
  if (privateKey?.asymmetricKeyType === "ed25519") return rawParts(privateKey);
  throw new Failure(
    "key_invalid",
    `${path} is not an unencrypted Ed25519 private key in PEM.`,
  );
}
