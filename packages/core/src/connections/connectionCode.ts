import { bech32m } from "@scure/base";
import { fromBase64, toBase64 } from "../bytes";
import { Failure } from "../failure";
import { KEY_BYTES } from "../ports";

const PREFIX = "osf";
const CODE_VERSION = 1;
const MAX_TYPED_LENGTH = 1_000;

export type CodeFailure = "code_missing" | "code_damaged" | "code_too_new";

/** In capitals, which make a smaller QR code and are easier to read out. */
export function connectionCodeOf(publicKey: string): string {
  const words = [CODE_VERSION, ...bech32m.toWords(fromBase64(publicKey))];
  return bech32m.encode(PREFIX, words).toUpperCase();
}

export function groupedCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, "$1 ");
}

export function damagedCode(): Failure<CodeFailure> {
  return new Failure(
    "code_damaged",
    "This code is damaged: a character is wrong or missing.",
  );
}

/** The public key in a code, however it was spaced, wrapped or capitalised. */
export function readConnectionCode(typed: string): string {
  const compact = typed
    .slice(0, MAX_TYPED_LENGTH)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
  const start = compact.indexOf(`${PREFIX}1`);
  if (start < 0)
    throw new Failure<CodeFailure>(
      "code_missing",
      "This is not a connection code. A code starts with OSF1.",
    );
  const decoded = bech32m.decodeUnsafe(compact.slice(start), false);
  if (!decoded || decoded.prefix !== PREFIX) throw damagedCode();
  const [version = 0, ...words] = decoded.words;
  if (version > CODE_VERSION)
    throw new Failure<CodeFailure>(
      "code_too_new",
      "This code comes from a newer version. Update to use it.",
    );
  const key = bech32m.fromWordsUnsafe(words);
  if (version !== CODE_VERSION || !key || key.length !== KEY_BYTES)
    throw damagedCode();
  return toBase64(key);
}
