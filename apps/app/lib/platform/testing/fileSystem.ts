import { posix } from "node:path";
import { device } from "./device";

export const Paths = { document: "/documents", cache: "/cache" };

export const FileMode = { ReadOnly: "r" };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = posix.join(
      ...parts.map((part) => (typeof part === "string" ? part : part.uri)),
    );
  }

  get name(): string {
    return posix.basename(this.uri);
  }
}

export class File extends Entry {
  static async pickFileAsync() {
    return { result: device.picked ? new File(device.picked) : null };
  }

  get exists(): boolean {
    return device.files.has(this.uri);
  }

  get size(): number {
    return device.files.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}): void {
    if (!device.folders.has(posix.dirname(this.uri)))
      throw new Error("No such folder.");
    if (this.exists && !overwrite) throw new Error("The file already exists.");
    device.files.set(this.uri, new Uint8Array());
  }

  /** As on Android, a full disk cuts it short and reports nothing. */
  write(bytes: Uint8Array): void {
    device.files.set(this.uri, bytes.slice(0, device.freeBytes));
  }

  open() {
    const bytes = device.files.get(this.uri)!;
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, (this.offset += length));
      },
      close() {},
    };
  }

  async bytes(): Promise<Uint8Array> {
    return device.files.get(this.uri)!.slice();
  }

  moveSync(destination: File, options?: { overwrite?: boolean }): void {
    destination.create(options);
    device.files.set(destination.uri, device.files.get(this.uri)!);
    this.delete();
    this.uri = destination.uri;
  }

  delete(): void {
    if (!device.files.delete(this.uri)) throw new Error("No such file.");
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return device.folders.has(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent)
      throw new Error("The folder already exists.");
    device.folders.add(this.uri);
  }

  list(): File[] {
    return [...device.files.keys()]
      .filter((path) => posix.dirname(path) === this.uri)
      .map((path) => new File(path));
  }

  delete(): void {
    if (!device.folders.delete(this.uri)) throw new Error("No such folder.");
    for (const file of this.list()) file.delete();
  }
}
