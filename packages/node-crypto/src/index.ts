import * as library from "node:crypto";
import { nodeStyleCrypto, TAG_BYTES } from "@osf/core/ports";
import sodium from "sodium-native";
import { verifyInPool } from "./verifyPool";
import type { CryptoPort } from "@osf/core/ports";

// Documented by sodium-native, but missing from its published types.
declare module "sodium-native" {
  export function crypto_aead_chacha20poly1305_ietf_encrypt(
    sealed: Uint8Array,
    plaintext: Uint8Array,
    associated: Uint8Array,
    unused: null,
    nonce: Uint8Array,
    key: Uint8Array,
  ): number;
  export function crypto_aead_chacha20poly1305_ietf_decrypt(
    plaintext: Uint8Array,
    unused: null,
    sealed: Uint8Array,
    associated: Uint8Array,
    nonce: Uint8Array,
    key: Uint8Array,
  ): number;
}

// Below this, starting a worker costs more than it saves. A full batch from a
// neighbour, of 32 posts, must be above it.
const POOL_FROM = 24;

const openssl = nodeStyleCrypto(library);

/**
 * Node's crypto, with libsodium for the calls made for every post: it verifies
 * in half of OpenSSL's time, and seals and opens without a cipher object. The
 * gate refuses the edge cases on which the two libraries differ.
 */
export const crypto: CryptoPort = {
  ...openssl,
  ed25519Verify: (checks) =>
    checks.length < POOL_FROM
      ? openssl.ed25519Verify(checks)
      : verifyInPool(checks),
  seal(key, nonce, plaintext, associated) {
    const sealed = new Uint8Array(plaintext.length + TAG_BYTES);
    sodium.crypto_aead_chacha20poly1305_ietf_encrypt(
      sealed,
      plaintext,
      associated,
      null,
      nonce,
      key,
    );
    return sealed;
  },
  open(key, nonce, sealed, associated) {
    try {
      const plaintext = new Uint8Array(sealed.length - TAG_BYTES);
      sodium.crypto_aead_chacha20poly1305_ietf_decrypt(
        plaintext,
        null,
        sealed,
        associated,
        nonce,
        key,
      );
      return plaintext;
    } catch {
      return null;
    }
  },
};
