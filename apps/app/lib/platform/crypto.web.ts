import { chacha20poly1305 } from "@noble/ciphers/chacha.js";
import { ed25519, x25519 } from "@noble/curves/ed25519.js";
import { hmac } from "@noble/hashes/hmac.js";
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, fromHex } from "@osf/core/bytes";
import { KEY_BYTES } from "@osf/core/ports";
import type { CryptoPort, SignatureCheck } from "@osf/core/ports";

const ED25519 = "Ed25519";
const PKCS8_PREFIX = fromHex("302e020100300506032b657004220420");
/** The most that `getRandomValues` fills in one call. */
const RANDOM_QUOTA = 65_536;

const { subtle } = globalThis.crypto;
// Nothing here makes a SharedArrayBuffer, which is all that WebCrypto refuses.
const unshared = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>;

// Not noble's: its equation is cofactored, and accepts what OpenSSL refuses.
async function verify({ publicKey, message, signature }: SignatureCheck) {
  const key = await subtle
    .importKey("raw", unshared(publicKey), ED25519, false, ["verify"])
    .catch((error: DOMException) => {
      if (error.name !== "DataError") throw error;
    });
  if (!key) return false;
  return subtle.verify(ED25519, key, unshared(signature), unshared(message));
}

export const crypto: CryptoPort = {
  randomBytes(length) {
    const bytes = new Uint8Array(length);
    for (let at = 0; at < length; at += RANDOM_QUOTA)
      globalThis.crypto.getRandomValues(bytes.subarray(at, at + RANDOM_QUOTA));
    return bytes;
  },
  sha256,
  contentHash: async (bytes) =>
    new Uint8Array(await subtle.digest("SHA-256", unshared(bytes))),
  hmacSha256: (key, bytes) => hmac(sha256, key, bytes),

  ed25519PublicKey: (seed) => ed25519.getPublicKey(seed),
  async ed25519Sign(seed, message) {
    const pkcs8 = unshared(concatBytes(PKCS8_PREFIX, seed));
    const key = await subtle.importKey("pkcs8", pkcs8, ED25519, false, [
      "sign",
    ]);
    return new Uint8Array(await subtle.sign(ED25519, key, unshared(message)));
  },
  ed25519Verify: (checks) => Promise.all(checks.map(verify)),

  x25519PublicKey: (secret) => x25519.getPublicKey(secret),
  x25519: (secret, publicKey) => x25519.getSharedSecret(secret, publicKey),

  seal: (key, nonce, plaintext, associated) =>
    chacha20poly1305(key, nonce, associated).encrypt(plaintext),
  open(key, nonce, sealed, associated) {
    const cipher = chacha20poly1305(key, nonce, associated);
    try {
      return cipher.decrypt(sealed);
    } catch {
      return null;
    }
  },

  scrypt: (password, salt, cost) =>
    scryptAsync(password, salt, { ...cost, dkLen: KEY_BYTES }),
};
