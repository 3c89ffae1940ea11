import { Directory, File, Paths } from "expo-file-system";
import { writeWhole } from "./writeWhole";
import type { FilesPort } from "@osf/core/ports";

function removeIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export function openFiles(): FilesPort {
  const folder = new Directory(Paths.document, "files");
  folder.create({ idempotent: true, intermediates: true });
  const staging = new Directory(Paths.document, "staging");
  // A kill in the middle of a write leaves its file here.
  if (staging.exists) staging.delete();
  staging.create();

  return {
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : undefined;
    },
    async write(name, bytes) {
      // A File follows its move, so each use names the staged path afresh.
      const staged = () => new File(staging, name);
      try {
        writeWhole(staged(), bytes);
        staged().moveSync(new File(folder, name), { overwrite: true });
      } finally {
        removeIfPresent(staged());
      }
    },
    remove: async (name) => removeIfPresent(new File(folder, name)),
    list: async () => folder.list().map((entry) => entry.name),
  };
}
