import { viewOf } from "./jpeg";
import { PhotoFailure } from "./photoFailure";
import type { ImageFile, ImageFormat } from "./codec";

export const WINDOW_BYTES = 256 * 1024;
/** More than a 100 MB file needs; a file of empty chunks would take minutes. */
const MOST_READS = 100_000;

/** Bytes as Latin-1, for the tags that formats spell in ASCII. */
export function textAt(bytes: Uint8Array, at: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(at, at + length));
}

/** Reads a file's structure. Reaching past its end means it was cut short. */
export class FileReader {
  private window: Uint8Array = new Uint8Array(0);
  private windowStart = 0;
  private reads = 0;

  constructor(
    private readonly file: ImageFile,
    private readonly format: ImageFormat,
  ) {}

  get size(): number {
    return this.file.size;
  }

  async bytes(at: number, length: number): Promise<Uint8Array> {
    this.requireUpTo(at + length);
    if (++this.reads > MOST_READS) throw this.damaged();
    const { windowStart } = this;
    if (at < windowStart || at + length > windowStart + this.window.length) {
      const wanted = Math.min(Math.max(length, WINDOW_BYTES), this.size - at);
      this.window = await this.file.read(at, wanted);
      this.windowStart = at;
    }
    const start = at - this.windowStart;
    return this.window.subarray(start, start + length);
  }

  async view(at: number, length: number): Promise<DataView> {
    return viewOf(await this.bytes(at, length));
  }

  async text(at: number, length: number): Promise<string> {
    return textAt(await this.bytes(at, length), 0, length);
  }

  requireUpTo(end: number): void {
    if (end > this.size) throw this.cutShort();
  }

  cutShort(): PhotoFailure {
    return new PhotoFailure("photo_cut_short", this.format);
  }

  damaged(): PhotoFailure {
    return new PhotoFailure("photo_damaged", this.format);
  }
}
