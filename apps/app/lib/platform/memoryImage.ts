import { fromByteArray } from "react-native-quick-base64";

/** An address for a JPEG that touches no disk. Encoded natively, for speed. */
export function memoryImageUri(jpeg: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
}
