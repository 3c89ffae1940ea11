import { SECRET_NAMES } from "@osf/core/ports";
import { withKeystore } from "@osf/core/store";
import { bufferToString, toArrayBuffer } from "react-native-quick-crypto";
import { openFiles } from "./device/files";
import { keystore } from "./device/keystore";
import { isFreshInstall, stores } from "./device/stores";
import type { StoragePorts } from "@osf/core/ports";

export async function openStorage(): Promise<StoragePorts> {
  // The iOS keychain outlives an uninstall, with the old identity in it.
  if (isFreshInstall())
    await withKeystore(() => Promise.all(SECRET_NAMES.map(keystore.remove)));
  return {
    stores,
    files: openFiles(),
    secrets: keystore,
    // Expo's TextDecoder is script, and a launch reads megabytes of index.
    decodeText: (bytes) => bufferToString(toArrayBuffer(bytes), "utf8"),
  };
}
