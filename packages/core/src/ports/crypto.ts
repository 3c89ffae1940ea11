export const KEY_BYTES = 32;
export const SIGNATURE_BYTES = 64;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export interface SignatureCheck {
  publicKey: Uint8Array;
  message: Uint8Array;
  signature: Uint8Array;
}

export interface ScryptCost {
  N: number;
  r: number;
  p: number;
}

/** Keys are raw 32-byte values. An Ed25519 secret is its seed. */
export interface CryptoPort {
  randomBytes(length: number): Uint8Array;
  sha256(bytes: Uint8Array): Uint8Array;
  /** SHA-256 of a record or a photo, which a platform may compute elsewhere. */
  contentHash(bytes: Uint8Array): Promise<Uint8Array>;
  hmacSha256(key: Uint8Array, bytes: Uint8Array): Uint8Array;

  ed25519PublicKey(seed: Uint8Array): Uint8Array;
  ed25519Sign(seed: Uint8Array, message: Uint8Array): Promise<Uint8Array>;
  /** One cofactorless verdict for each check, off the JavaScript thread. */
  ed25519Verify(checks: readonly SignatureCheck[]): Promise<boolean[]>;

  x25519PublicKey(secret: Uint8Array): Uint8Array;
  /** Throws when the public key has small order. */
  x25519(secret: Uint8Array, publicKey: Uint8Array): Uint8Array;

  /** ChaCha20-Poly1305: the ciphertext, then the tag. */
  seal(
    key: Uint8Array,
    nonce: Uint8Array,
    plaintext: Uint8Array,
    associated: Uint8Array,
  ): Uint8Array;
  /** Null when the bytes were not sealed with these inputs. */
  open(
    key: Uint8Array,
    nonce: Uint8Array,
    sealed: Uint8Array,
    associated: Uint8Array,
  ): Uint8Array | null;

  /** A 32-byte key. */
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    cost: ScryptCost,
  ): Promise<Uint8Array>;
}
