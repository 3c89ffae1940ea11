import { concatBytes, fromHex, toBase64 } from "../bytes";
import { KEY_BYTES, TAG_BYTES } from "./crypto";
import type { CryptoPort, SignatureCheck } from "./crypto";
import type * as NodeCrypto from "node:crypto"; // eslint-disable-line no-restricted-imports -- types alone

export type NodeStyleLibrary = Pick<
  typeof NodeCrypto,
  | "createCipheriv"
  | "createDecipheriv"
  | "createHash"
  | "createHmac"
  | "createPrivateKey"
  | "createPublicKey"
  | "diffieHellman"
  | "randomFillSync"
  | "scrypt"
  | "sign"
  | "verify"
>;

type Curve = "Ed25519" | "X25519";

const CIPHER = "chacha20-poly1305";
const CIPHER_OPTIONS = { authTagLength: TAG_BYTES };
const PKCS8_PREFIX: Record<Curve, Uint8Array> = {
  Ed25519: fromHex("302e020100300506032b657004220420"),
  X25519: fromHex("302e020100300506032b656e04220420"),
};

/** A Buffer's `slice` shares memory, so only plain arrays leave this file. */
function plain(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Serves `node:crypto` and react-native-quick-crypto, which follows it. */
export function nodeStyleCrypto(library: NodeStyleLibrary): CryptoPort {
  const importSecret = (curve: Curve, secret: Uint8Array) =>
    library.createPrivateKey({
      key: concatBytes(PKCS8_PREFIX[curve], secret) as never,
      format: "der",
      type: "pkcs8",
    });

  // OpenSSL 3 reads a JWK many times faster than DER.
  const importPublic = (crv: Curve, key: Uint8Array) =>
    library.createPublicKey({
      key: {
        kty: "OKP",
        crv,
        x: toBase64(key).slice(0, -1).replace(/\+/g, "-").replace(/\//g, "_"),
      },
      format: "jwk",
    });

  const derivePublic = (curve: Curve, secret: Uint8Array) =>
    plain(
      library
        .createPublicKey(importSecret(curve, secret))
        .export({ format: "der", type: "spki" }),
    ).slice(-KEY_BYTES);

  const verify = ({ publicKey, message, signature }: SignatureCheck) =>
    new Promise<boolean>((resolve) => {
      const key = importPublic("Ed25519", publicKey);
      library.verify(null, message, key, signature, (error, valid) =>
        resolve(!error && valid),
      );
    });

  const sha256 = (bytes: Uint8Array) =>
    plain(library.createHash("sha256").update(bytes).digest());

  return {
    randomBytes: (length) => library.randomFillSync(new Uint8Array(length)),
    sha256,
    contentHash: async (bytes) => sha256(bytes),
    hmacSha256: (key, bytes) =>
      plain(library.createHmac("sha256", key).update(bytes).digest()),

    ed25519PublicKey: (seed) => derivePublic("Ed25519", seed),
    ed25519Sign: (seed, message) =>
      new Promise((resolve, reject) =>
        library.sign(
          null,
          message,
          importSecret("Ed25519", seed),
          (error, signature) =>
            error ? reject(error) : resolve(plain(signature)),
        ),
      ),
    ed25519Verify: (checks) => Promise.all(checks.map(verify)),

    x25519PublicKey: (secret) => derivePublic("X25519", secret),
    x25519: (secret, publicKey) =>
      plain(
        library.diffieHellman({
          privateKey: importSecret("X25519", secret),
          publicKey: importPublic("X25519", publicKey),
        }),
      ),

    seal(key, nonce, plaintext, associated) {
      const cipher = library.createCipheriv(CIPHER, key, nonce, CIPHER_OPTIONS);
      cipher.setAAD(associated, { plaintextLength: plaintext.length });
      const sealed = new Uint8Array(plaintext.length + TAG_BYTES);
      sealed.set(cipher.update(plaintext));
      cipher.final();
      sealed.set(cipher.getAuthTag(), plaintext.length);
      return sealed;
    },

    open(key, nonce, sealed, associated) {
      const plaintextLength = sealed.length - TAG_BYTES;
      if (plaintextLength < 0) return null;
      const decipher = library.createDecipheriv(
        CIPHER,
        key,
        nonce,
        CIPHER_OPTIONS,
      );
      decipher.setAAD(associated, { plaintextLength });
      decipher.setAuthTag(sealed.slice(plaintextLength));
      const plaintext = decipher.update(sealed.subarray(0, plaintextLength));
      try {
        decipher.final();
      } catch {
        return null;
      }
      return plain(plaintext);
    },

    scrypt: (password, salt, cost) =>
      new Promise((resolve, reject) =>
        library.scrypt(
          password,
          salt,
          KEY_BYTES,
          { ...cost, maxmem: 256 * cost.N * cost.r },
          (error, key) => (error ? reject(error) : resolve(plain(key))),
        ),
      ),
  };
}
