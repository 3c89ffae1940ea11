import { once } from "node:events";

// Escape sequences, and the marks that reorder the text around them.
const UNSAFE = /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu;

/** Someone else's text, as one line that cannot drive the terminal. */
export function inert(text: string): string {
  return text.replace(UNSAFE, (char) =>
    char === "\t" || char === "\n" ? " " : "\ufffd",
  );
}

/** A result, on standard output. Waits when the reader falls behind. */
export async function print(line: string): Promise<void> {
  if (!process.stdout.write(`${line}\n`)) await once(process.stdout, "drain");
}

/** A message or progress, on standard error. */
export function say(line: string): void {
  process.stderr.write(`${inert(line)}\n`);
}
