import { fromBase64 } from "@osf/core/bytes";
import { hashSchema, isWeakPoint, publicKeySchema } from "@osf/core/records";
import { InvalidArgumentError, Option } from "commander";

export const LOOPBACK = "127.0.0.1";

export function wholeNumber(most = Number.MAX_SAFE_INTEGER) {
  return (text: string): number => {
    if (/^\d+$/.test(text.trim()) && Number(text) <= most) return Number(text);
    throw new InvalidArgumentError(`Expected a whole number up to ${most}.`);
  };
}

/** 0 asks the system for a free port. */
export const parsePort = wholeNumber(65_535);

export function parsePublicKey(text: string): string {
  const { data } = publicKeySchema.safeParse(text.trim());
  if (data && !isWeakPoint(fromBase64(data))) return data;
  throw new InvalidArgumentError(
    "Expected an Ed25519 public key: 32 bytes in base64.",
  );
}

export function parsePostId(text: string): string {
  const { data } = hashSchema.safeParse(text.trim().toLowerCase());
  if (data) return data;
  throw new InvalidArgumentError("Expected a post id: 64 hex digits.");
}

/** Lets an option or an argument be given several times. */
export function repeated<T>(parse: (text: string) => T) {
  return (text: string, earlier: T[] = []): T[] => [...earlier, parse(text)];
}

/** Refuses a second value, which would otherwise silently replace the first. */
export function single(text: string, earlier?: string): string {
  if (earlier === undefined) return text;
  throw new InvalidArgumentError("It can be given only once.");
}

export function dataOption(description: string): Option {
  return new Option("--data <dir>", description).makeOptionMandatory();
}

export function hostOption(): Option {
  return new Option("--host <address>", "the address to listen on").default(
    LOOPBACK,
  );
}

export function portOption(): Option {
  return new Option(
    "--port <number>",
    "the port to listen on (0 for any free one)",
  ).argParser(parsePort);
}

export function safetyKeyOption(): Option {
  return new Option(
    "--safety-key <key>",
    "a public key whose safety updates count (repeatable)",
  ).argParser(repeated(parsePublicKey));
}
