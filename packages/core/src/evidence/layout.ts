export const BUNDLE_FORMAT = 1;

export const FILES = {
  post: "post.json",
  signature: "signature.txt",
  publicKey: "pubkey.txt",
  photo: "photo.jpg",
  records: "records.jsonl",
  readme: "README.txt",
  sums: "sha256sums.txt",
} as const;

export const BUNDLE_LIMITS = {
  /** Keeps a zip under 65,535 entries, past which jszip cannot write one. */
  posts: 5_000,
  /** A bundle is built in memory. */
  photoBytes: 200_000_000,
} as const;

export const TITLE = `Offline Social Feed evidence bundle, format ${BUNDLE_FORMAT}`;

export function formatOf(readme: string): number {
  return Number(
    /evidence bundle, format (\d+)/.exec(readme)?.[1] ?? BUNDLE_FORMAT,
  );
}
