import { concatBytes } from "../../../bytes";
import { demand, violation } from "../violation";

// Five bytes of LEB128 hold 35 bits.
const VARINT_LIMIT = 128 ** 5;

export class FieldWriter {
  private readonly parts: Uint8Array[] = [];
  private small: number[] = [];

  uint(value: number): void {
    for (; value >= 128; value = Math.floor(value / 128))
      this.small.push((value % 128) + 128);
    this.small.push(value);
  }

  raw(bytes: Uint8Array): void {
    if (this.small.length > 0) this.parts.push(new Uint8Array(this.small));
    this.small = [];
    this.parts.push(bytes);
  }

  bytes(bytes: Uint8Array): void {
    this.uint(bytes.length);
    this.raw(bytes);
  }

  finish(): Uint8Array {
    return concatBytes(...this.parts, new Uint8Array(this.small));
  }
}

/** Reads a neighbour's bytes: running past their end is a violation. */
export class FieldReader {
  private at = 0;

  constructor(private readonly source: Uint8Array) {}

  get left(): number {
    return this.source.length - this.at;
  }

  uint(): number {
    let value = 0;
    for (let scale = 1; scale < VARINT_LIMIT; scale *= 128) {
      const byte = this.source[this.at++];
      demand(byte !== undefined, "a message that is cut short");
      value += (byte & 127) * scale;
      if (byte < 128) return value;
    }
    throw violation("a number that is too long");
  }

  raw(length: number): Uint8Array {
    demand(length <= this.left, "a message that is cut short");
    return this.source.subarray(this.at, (this.at += length));
  }

  bytes(): Uint8Array {
    return this.raw(this.uint());
  }
}
