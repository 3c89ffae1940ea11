import { concatBytes, toUtf8 } from "../../../bytes";
import { KEY_BYTES, NONCE_BYTES, TAG_BYTES } from "../../../ports";
import { demand, violation } from "../violation";
import type { CryptoPort } from "../../../ports";
import type { Role } from "../../stream";

// Exactly 32 bytes, so Noise uses it unhashed.
const PROTOCOL_NAME = toUtf8("Noise_NN_25519_ChaChaPoly_SHA256");
const EMPTY = new Uint8Array(0);

/** Both handshake payloads are empty. */
export const HANDSHAKE_BYTES: Record<Role, number> = {
  initiator: KEY_BYTES,
  responder: KEY_BYTES + TAG_BYTES,
};

/** One direction of a link. */
export class Cipher {
  private count = 0;

  constructor(
    private readonly crypto: CryptoPort,
    private readonly key: Uint8Array,
  ) {}

  seal(plaintext: Uint8Array, associated: Uint8Array = EMPTY): Uint8Array {
    return this.crypto.seal(this.key, this.nextNonce(), plaintext, associated);
  }

  open(sealed: Uint8Array, associated: Uint8Array = EMPTY): Uint8Array {
    const nonce = this.nextNonce();
    const plaintext = this.crypto.open(this.key, nonce, sealed, associated);
    demand(plaintext, "bytes that do not decrypt");
    return plaintext;
  }

  private nextNonce(): Uint8Array {
    const nonce = new Uint8Array(NONCE_BYTES);
    const view = new DataView(nonce.buffer);
    view.setUint32(4, this.count, true);
    view.setUint32(8, this.count / 2 ** 32, true);
    this.count++;
    return nonce;
  }
}

export interface LinkKeys {
  outbound: Cipher;
  inbound: Cipher;
  handshakeHash: Uint8Array;
}

/** Noise NN: `-> e`, then `<- e, ee`. */
export class Handshake {
  private hash = PROTOCOL_NAME;
  private chainingKey = PROTOCOL_NAME;
  private readonly secret: Uint8Array;

  constructor(
    private readonly crypto: CryptoPort,
    prologue: Uint8Array,
  ) {
    this.secret = crypto.randomBytes(KEY_BYTES);
    this.mixHash(prologue);
  }

  /** The initiator's message. */
  greet(): Uint8Array {
    const greeting = this.crypto.x25519PublicKey(this.secret);
    this.mixGreeting(greeting);
    return greeting;
  }

  /** The responder's whole part. */
  answer(greeting: Uint8Array): { reply: Uint8Array; keys: LinkKeys } {
    const publicKey = this.crypto.x25519PublicKey(this.secret);
    this.mixGreeting(greeting);
    this.mixHash(publicKey);
    const tag = this.agree(greeting).seal(EMPTY, this.hash);
    return {
      reply: concatBytes(publicKey, tag),
      keys: this.split(tag, "responder"),
    };
  }

  /** The initiator's last step. */
  finish(reply: Uint8Array): LinkKeys {
    const theirKey = reply.slice(0, KEY_BYTES);
    const tag = reply.subarray(KEY_BYTES);
    this.mixHash(theirKey);
    this.agree(theirKey).open(tag, this.hash);
    return this.split(tag, "initiator");
  }

  private mixGreeting(publicKey: Uint8Array): void {
    this.mixHash(publicKey);
    this.mixHash(EMPTY);
  }

  private mixHash(bytes: Uint8Array): void {
    this.hash = this.crypto.sha256(concatBytes(this.hash, bytes));
  }

  private agree(theirKey: Uint8Array): Cipher {
    let shared: Uint8Array;
    try {
      shared = this.crypto.x25519(this.secret, theirKey);
    } catch {
      throw violation("a weak handshake key");
    }
    this.secret.fill(0);
    const [chainingKey, key] = this.deriveTwo(shared);
    this.chainingKey = chainingKey;
    return new Cipher(this.crypto, key);
  }

  private split(tag: Uint8Array, role: Role): LinkKeys {
    this.mixHash(tag);
    const [first, second] = this.deriveTwo(EMPTY);
    const dialled = role === "initiator";
    return {
      outbound: new Cipher(this.crypto, dialled ? first : second),
      inbound: new Cipher(this.crypto, dialled ? second : first),
      handshakeHash: this.hash,
    };
  }

  private deriveTwo(input: Uint8Array): [Uint8Array, Uint8Array] {
    const { crypto } = this;
    const key = crypto.hmacSha256(this.chainingKey, input);
    const first = crypto.hmacSha256(key, Uint8Array.of(1));
    return [first, crypto.hmacSha256(key, Uint8Array.of(...first, 2))];
  }
}
