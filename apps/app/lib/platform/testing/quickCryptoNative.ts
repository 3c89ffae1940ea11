import * as openssl from "node:crypto";

// Node's buffers belong to another realm than a test's, so they are copied.
const toJs = (bytes: Uint8Array) => new Uint8Array(bytes).buffer;
const CIPHER = "chacha20-poly1305";
const KEY_TYPES = { public: 1, private: 2 };

/** The bridge takes whole ArrayBuffers only. */
function toNative(buffer: ArrayBuffer): Buffer {
  if (ArrayBuffer.isView(buffer))
    throw new TypeError("Expected an ArrayBuffer.");
  return Buffer.from(buffer);
}

class KeyObjectHandle {
  key!: openssl.KeyObject;

  init(type: number, der: ArrayBuffer) {
    const input = { key: toNative(der), format: "der" } as const;
    this.key =
      type === KEY_TYPES.private
        ? openssl.createPrivateKey({ ...input, type: "pkcs8" })
        : openssl.createPublicKey({ ...input, type: "spki" });
    return true;
  }

  initJwk(key: openssl.JsonWebKey) {
    this.key = openssl.createPublicKey({ key, format: "jwk" });
    return KEY_TYPES.public;
  }

  getAsymmetricKeyType = () => this.key.asymmetricKeyType;

  /** The raw key when no format is named, and otherwise the public half in DER. */
  exportKey(format?: number) {
    const { d, x } = this.key.export({ format: "jwk" });
    if (format === undefined) return toJs(Buffer.from((d ?? x)!, "base64url"));
    const publicKey = d ? openssl.createPublicKey(this.key) : this.key;
    return toJs(publicKey.export({ format: "der", type: "spki" }));
  }
}

class Digest {
  private state!: openssl.Hash | openssl.Hmac;
  createHash = (name: string) => (this.state = openssl.createHash(name));
  createHmac = (name: string, key: ArrayBuffer) =>
    (this.state = openssl.createHmac(name, toNative(key)));
  update = (data: ArrayBuffer) => this.state.update(toNative(data));
  digest = () => toJs(this.state.digest());
}

function createCipher(args: {
  isCipher: boolean;
  cipherKey: ArrayBuffer;
  iv: ArrayBuffer;
  authTagLen: number;
}) {
  const create = args.isCipher
    ? openssl.createCipheriv
    : openssl.createDecipheriv;
  const cipher = (create as typeof openssl.createCipheriv)(
    CIPHER,
    toNative(args.cipherKey),
    toNative(args.iv),
    {
      authTagLength: args.authTagLen,
    },
  ) as openssl.CipherChaCha20Poly1305 & openssl.DecipherChaCha20Poly1305;
  return {
    setAAD: (data: ArrayBuffer, plaintextLength: number) =>
      cipher.setAAD(toNative(data), { plaintextLength }),
    setAuthTag: (tag: ArrayBuffer) => cipher.setAuthTag(toNative(tag)),
    update: (data: ArrayBuffer) => toJs(cipher.update(toNative(data))),
    final: () => toJs(cipher.final()),
    getAuthTag: () => toJs(cipher.getAuthTag()),
  };
}

function diffieHellman(secret: ArrayBuffer, publicKey: ArrayBuffer) {
  const jwk = {
    kty: "OKP",
    crv: "X25519",
    x: toNative(publicKey).toString("base64url"),
  };
  const d = toNative(secret).toString("base64url");
  return toJs(
    openssl.diffieHellman({
      privateKey: openssl.createPrivateKey({
        key: { ...jwk, d },
        format: "jwk",
      }),
      publicKey: openssl.createPublicKey({ key: jwk, format: "jwk" }),
    }),
  );
}

const OBJECTS: Record<string, () => object> = {
  KeyObjectHandle: () => new KeyObjectHandle(),
  Utils: () => ({
    bufferToString: (
      data: ArrayBuffer,
      encoding: BufferEncoding,
      start: number,
      end: number,
    ) => toNative(data).toString(encoding, start, end),
  }),
  Hash: () => new Digest(),
  Hmac: () => new Digest(),
  Cipher: () => ({
    getCipherInfo: (name: string) => openssl.getCipherInfo(name),
  }),
  CipherFactory: () => ({ createCipher }),
  EdKeyPair: () => ({ setCurve() {}, diffieHellman }),
  SignHandle: () => ({
    signOneShot: async (
      _: string,
      data: ArrayBuffer,
      { key }: KeyObjectHandle,
    ) => toJs(openssl.sign(null, toNative(data), key)),
  }),
  VerifyHandle: () => ({
    verifyOneShot: async (
      _: string,
      data: ArrayBuffer,
      { key }: KeyObjectHandle,
      signature: ArrayBuffer,
    ) => openssl.verify(null, toNative(data), key, toNative(signature)),
  }),
  Scrypt: () => ({
    deriveKey: async (
      password: ArrayBuffer,
      salt: ArrayBuffer,
      ...[N, r, p, maxmem, length]: number[]
    ) =>
      toJs(
        openssl.scryptSync(toNative(password), toNative(salt), length!, {
          N,
          r,
          p,
          maxmem,
        }),
      ),
  }),
};

/**
 * Stands in for the C++ under react-native-quick-crypto, with Node's OpenSSL,
 * so that the library's own JavaScript runs. Any other native call throws.
 */
export const NitroModules = {
  createHybridObject: (name: string) => OBJECTS[name]?.() ?? {},
};
