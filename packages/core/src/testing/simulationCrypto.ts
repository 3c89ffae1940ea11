import {
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  sign,
  verify,
} from "node:crypto";
import { crypto } from "./phones";
import type { CryptoPort, SignatureCheck } from "../ports";

type Curve = "Ed25519" | "X25519";

const base64url = (bytes: Uint8Array) =>
  Buffer.from(bytes).toString("base64url");

// Node reads a JWK many times faster than DER, and derives `x` itself.
function secretKey(crv: Curve, secret: Uint8Array) {
  const key = { kty: "OKP", crv, d: base64url(secret), x: "" };
  return createPrivateKey({ key, format: "jwk" });
}

function publicKey(crv: Curve, bytes: Uint8Array) {
  const key = { kty: "OKP", crv, x: base64url(bytes) };
  return createPublicKey({ key, format: "jwk" });
}

/** Real crypto for many phones in one process, with nothing on another thread. */
export function simulationCrypto(): CryptoPort {
  // Many phones check the same signatures, and the verdict cannot differ.
  const verdicts = new Map<string, boolean>();
  const verdictOn = ({
    publicKey: key,
    message,
    signature,
  }: SignatureCheck) => {
    const name = Buffer.concat([key, signature, message]).toString("latin1");
    const verdict =
      verdicts.get(name) ??
      verify(null, message, publicKey("Ed25519", key), signature);
    verdicts.set(name, verdict);
    return verdict;
  };
  return {
    ...crypto,
    ed25519Sign: async (secret, message) =>
      new Uint8Array(sign(null, message, secretKey("Ed25519", secret))),
    ed25519Verify: async (checks) => checks.map(verdictOn),
    x25519PublicKey(secret) {
      const { x } = secretKey("X25519", secret).export({ format: "jwk" });
      return new Uint8Array(Buffer.from(x!, "base64url"));
    },
    x25519: (secret, theirs) =>
      new Uint8Array(
        diffieHellman({
          privateKey: secretKey("X25519", secret),
          publicKey: publicKey("X25519", theirs),
        }),
      ),
  };
}
