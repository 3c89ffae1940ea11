import type { File } from "expo-file-system";

export function writeWhole(file: File, bytes: Uint8Array): void {
  file.create({ overwrite: true });
  file.write(bytes);
  // On Android, a write that fills the disk stops short and reports nothing.
  if (file.size !== bytes.length) throw new Error("The disk is full.");
}
