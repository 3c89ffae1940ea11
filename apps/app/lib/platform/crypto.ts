import { nodeStyleCrypto } from "@osf/core/ports";
import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import QuickCrypto from "react-native-quick-crypto";
import type { CryptoPort, NodeStyleLibrary } from "@osf/core/ports";

export const crypto: CryptoPort = {
  // Its types describe the same calls with a Buffer class of its own.
  ...nodeStyleCrypto(QuickCrypto as unknown as NodeStyleLibrary),
  // `getRandomBytes` can fall back to Math.random in a development build.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  contentHash: async (bytes) =>
    new Uint8Array(
      await digest(
        CryptoDigestAlgorithm.SHA256,
        bytes as Uint8Array<ArrayBuffer>,
      ),
    ),
};
