import { concatBytes, toUtf8 } from "../../../bytes";
import { Failure } from "../../../failure";
import { TAG_BYTES } from "../../../ports";
import { demand, violation } from "../violation";
import { ByteQueue } from "./byteQueue";
import { Handshake, HANDSHAKE_BYTES } from "./noise";
import type { CryptoPort } from "../../../ports";
import type { ByteStream, Role } from "../../stream";
import type { LinkFailure } from "../api";
import type { LinkKeys } from "./noise";

const PROTOCOL_VERSION = 1;
const MAGIC = toUtf8("OSF");
const PREAMBLE = Uint8Array.of(...MAGIC, PROTOCOL_VERSION);

// Above all that the protocol's windows let an honest neighbour have in flight.
const MAX_UNREAD_BYTES = 4_000_000;

/** Turns a byte stream into sealed frames. */
export class Channel {
  bytesIn = 0;
  bytesOut = 0;
  lastWriteBytes = 0;
  private readonly unread = new ByteQueue();
  private keys?: LinkKeys;

  constructor(
    private readonly stream: ByteStream,
    private readonly crypto: CryptoPort,
    private readonly onFailure: (failure: Failure<LinkFailure>) => void,
  ) {}

  /** Runs the handshake, and resolves to its hash. */
  async open(role: Role): Promise<Uint8Array> {
    this.stream.listen({
      onData: (bytes) => this.take(bytes),
      onClose: () => this.unread.finish(),
    });
    const handshake = new Handshake(this.crypto, PREAMBLE);
    if (role === "initiator") {
      await this.put(concatBytes(PREAMBLE, handshake.greet()));
      await this.readPreamble(role);
      const reply = await this.unread.read(HANDSHAKE_BYTES.responder);
      this.keys = handshake.finish(reply);
    } else {
      await this.readPreamble(role);
      const greeting = await this.unread.read(HANDSHAKE_BYTES.initiator);
      const { reply, keys } = handshake.answer(greeting);
      this.keys = keys;
      await this.put(concatBytes(PREAMBLE, reply));
    }
    return this.keys.handshakeHash;
  }

  /** Rejects with `EndOfBytes` after the last whole frame of a closed stream. */
  async read(): Promise<Uint8Array> {
    const header = await this.unread.read(2);
    const length = (header[0]! << 8) | header[1]!;
    demand(length > TAG_BYTES, "an empty frame");
    return this.keys!.inbound.open(await this.unread.read(length));
  }

  write(plaintext: Uint8Array): Promise<void> {
    const sealed = this.keys!.outbound.seal(plaintext);
    const header = Uint8Array.of(sealed.length >> 8, sealed.length & 0xff);
    return this.put(concatBytes(header, sealed));
  }

  close(): void {
    this.unread.finish();
    this.stream.close();
  }

  private take(bytes: Uint8Array): void {
    this.bytesIn += bytes.length;
    if (this.unread.length + bytes.length <= MAX_UNREAD_BYTES)
      this.unread.push(bytes);
    else this.onFailure(violation("more than it was asked for"));
  }

  private put(bytes: Uint8Array): Promise<void> {
    this.bytesOut += bytes.length;
    this.lastWriteBytes = bytes.length;
    return this.stream.write(bytes);
  }

  private async readPreamble(role: Role): Promise<void> {
    const preamble = await this.unread.read(PREAMBLE.length);
    const version = preamble[MAGIC.length]!;
    demand(
      version > 0 && MAGIC.every((byte, i) => byte === preamble[i]),
      "something other than the nearby protocol",
    );
    if (version === PROTOCOL_VERSION) return;
    // Tells a newer phone which version to dial again with.
    if (role === "responder") await this.put(PREAMBLE);
    throw new Failure<LinkFailure>(
      "peer_too_new",
      `The neighbour speaks version ${version} of the nearby protocol, and this is version ${PROTOCOL_VERSION}. Update to exchange with it.`,
    );
  }
}
