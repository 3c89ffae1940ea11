import { toBase64 } from "@osf/core/bytes";

export function memoryImageUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${toBase64(jpeg)}`;
}
