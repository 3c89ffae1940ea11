// Plain JavaScript, since a worker thread starts from a file that Node can run.
import { parentPort } from "node:worker_threads";
import sodium from "sodium-native";

const KEY_END = sodium.crypto_sign_PUBLICKEYBYTES;
const SIGNATURE_END = KEY_END + sodium.crypto_sign_BYTES;

/** @param {import("./verifyPool").PackedChecks} job */
function verifyAll({ bytes, ends }) {
  let start = 0;
  const verdicts = ends.map((end) => {
    const check = Buffer.from(bytes.buffer, start, end - start);
    start = end;
    return sodium.crypto_sign_verify_detached(
      check.subarray(KEY_END, SIGNATURE_END),
      check.subarray(SIGNATURE_END),
      check.subarray(0, KEY_END),
    );
  });
  parentPort?.postMessage(verdicts);
}

parentPort?.on("message", verifyAll);
