import { FileMode } from "expo-file-system";
import type { ImageFile } from "@osf/core/photos";
import type { File } from "expo-file-system";

/** Lets touches and drawing through, between pieces of a long job. */
export function pause(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

export function imageFile(file: File): ImageFile {
  return {
    size: file.size,
    async read(offset, length) {
      await pause();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}
