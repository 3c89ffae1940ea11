const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
// Tibetan, Burmese and Khmer stack their marks well past a Latin line.
const TALL = /[\u0f00-\u109f\u1780-\u17ff]/;
const LETTER = /\p{L}/u;

/** The first letter decides, as in Unicode's bidirectional algorithm. */
export function isRightToLeft(words: string): boolean {
  // Most text never needs the table of every letter, which is slow to compile.
  return (
    RIGHT_TO_LEFT.test(words) &&
    RIGHT_TO_LEFT.test(LETTER.exec(words)?.[0] ?? "")
  );
}

export function needsTallLines(words: string): boolean {
  return TALL.test(words);
}

/** Keeps someone's words from reordering the sentence around them. */
export function isolate(words: string): string {
  return `\u2068${words.replace(/[\u202a-\u202e\u2066-\u2069]/g, "")}\u2069`;
}

// Ticks, shields, locks and keys, and the private glyphs of the icon font.
const BADGE_LIKE = /[\ue000-\uf8ff√▸►▶☑⛉⛊⛨✅✓✔⚿🔏🔐🔑🔒🗝🗸🗹🛡]\ufe0f?/gu;
const FINGERPRINT_LIKE = /[0-9a-f]{4}[\W_]*[0-9a-f]{4}[\W_]*[0-9a-f]{4}/i;

/** A name on one line, with nothing that could pass for the app's own marks. */
export function presentableName(name: string): string {
  const plain = name
    .replace(BADGE_LIKE, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  if (!plain) return "";
  const isolated = isolate(plain);
  return FINGERPRINT_LIKE.test(plain.normalize("NFKC"))
    ? `“${isolated}”`
    : isolated;
}
