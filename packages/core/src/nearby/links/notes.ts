import { concatBytes, fromHex, toHex } from "../../bytes";
import { tokenIn } from "./framing/frames";
import type { GroupCredentials } from "./radioPorts";

export const GROUP_SEED_BYTES = 20;
const GROUP_NAME_DIGITS = 8;

/** What the link layers tell each other inside the encrypted session. */
export type Note =
  | { type: "token"; token: string }
  | { type: "askForGroup" }
  | { type: "offerGroup"; seed: Uint8Array }
  | { type: "noGroup" };

// Positions in this list are sent: add at the end.
const TYPES = ["token", "askForGroup", "offerGroup", "noGroup"] as const;

export function encodeNote(note: Note): Uint8Array {
  const head = Uint8Array.of(TYPES.indexOf(note.type));
  if (note.type === "token") return concatBytes(head, fromHex(note.token));
  return note.type === "offerGroup" ? concatBytes(head, note.seed) : head;
}

/** Undefined for a note that is damaged, or from a later version. */
export function decodeNote(bytes: Uint8Array): Note | undefined {
  const type = TYPES[bytes[0] ?? -1];
  const body = bytes.subarray(1);
  if (type === "token") {
    const token = tokenIn(body);
    return token ? { type, token } : undefined;
  }
  if (type === "offerGroup")
    return body.length === GROUP_SEED_BYTES ? { type, seed: body } : undefined;
  return type && { type };
}

/** Sending the seed keeps a neighbour's own text away from the Wi-Fi stack. */
export function credentialsFrom(seed: Uint8Array): GroupCredentials {
  const digits = toHex(seed);
  return {
    name: `DIRECT-${digits.slice(0, GROUP_NAME_DIGITS)}`,
    passphrase: digits.slice(GROUP_NAME_DIGITS),
  };
}
