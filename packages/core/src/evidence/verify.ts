import * as z from "zod";
import { fromBase64, fromUtf8, isBase64, toHex } from "../bytes";
import { describeError, Failure } from "../failure";
import { PHOTO_LIMITS } from "../photos/attachable";
import {
  createGate,
  fingerprintOf,
  publicKeySchema,
  recordFromJson,
  recordJsonSchema,
  roomIdOf,
} from "../records";
import { BUNDLE_FORMAT, BUNDLE_LIMITS, FILES, formatOf } from "./layout";
import type { CryptoPort } from "../ports";
import type { Verified } from "../records";

/** An opened zip. `read` refuses a file that unpacks past `maxBytes`. */
export interface BundleFiles {
  names: ReadonlySet<string>;
  read(name: string, maxBytes: number): Promise<Uint8Array>;
}

export interface CheckedPost {
  post: Verified<"post">;
  fingerprint: string;
  photo: "none" | "missing" | "matches";
  related: Verified[];
}

export interface BundleReport {
  results: ({ folder: string } & (CheckedPost | { problem: string }))[];
  /** Files that no signature or checksum covers. */
  unchecked: string[];
}

const MAX_TEXT_BYTES = 1_000_000;
const KNOWN_FILES: readonly string[] = Object.values(FILES);
const relatedLineSchema = recordJsonSchema.extend({
  key: publicKeySchema.optional(),
});

function splitPath(path: string): [folder: string, name: string] {
  const cut = path.lastIndexOf("/") + 1;
  return [path.slice(0, cut), path.slice(cut)];
}

function bearsOn(post: Verified<"post">, other: Verified): boolean {
  const { authorKey, roomId } = post.body;
  if (other.kind === "name") return other.signer === authorKey;
  if (other.kind === "room") return roomIdOf(other.id) === roomId;
  return (
    other.kind === "safety" &&
    (other.body.targetPostId === post.id || other.body.targetKey === authorKey)
  );
}

/** Checks one post's folder. Each step throws what failed. */
class FolderCheck {
  private readonly contents = new Map<string, Uint8Array>();

  constructor(
    private readonly crypto: CryptoPort,
    private readonly safetyKeys: readonly string[] | undefined,
  ) {}

  async run(files: BundleFiles, folder: string): Promise<CheckedPost> {
    for (const name of KNOWN_FILES) {
      if (!files.names.has(folder + name)) continue;
      const limit = name === FILES.photo ? PHOTO_LIMITS.bytes : MAX_TEXT_BYTES;
      this.contents.set(name, await files.read(folder + name, limit));
    }
    const format = this.contents.has(FILES.readme)
      ? formatOf(this.text(FILES.readme))
      : BUNDLE_FORMAT;
    if (format > BUNDLE_FORMAT)
      throw new Error(
        `this bundle has format ${format}, which needs a newer version`,
      );
    const post = await this.post();
    const namedId = /(?:^|\/)([0-9a-f]{64})\/$/.exec(folder)?.[1];
    if (namedId && namedId !== post.id)
      throw new Error(`${FILES.post} is not the post that its folder names`);
    const checked = {
      post,
      fingerprint: fingerprintOf(this.crypto, post.signer),
      photo: this.photo(post.body.photoHash),
      related: await this.related(post),
    };
    this.checkSums();
    return checked;
  }

  private text(name: string): string {
    const bytes = this.contents.get(name);
    if (!bytes) throw new Error(`${name} is missing`);
    try {
      return fromUtf8(bytes).trim();
    } catch {
      throw new Error(`${name} is not UTF-8 text`);
    }
  }

  private lines(name: string): string[] {
    return this.text(name)
      .split(/[\r\n]+/)
      .filter(Boolean);
  }

  private base64(name: string): Uint8Array {
    const text = this.text(name);
    if (!isBase64(text)) throw new Error(`${name} is not one line of base64`);
    return fromBase64(text);
  }

  private hashOf(name: string): string | undefined {
    const bytes = this.contents.get(name);
    return bytes && toHex(this.crypto.sha256(bytes));
  }

  private async post(): Promise<Verified<"post">> {
    const record = {
      signed: this.base64(FILES.post),
      signature: this.base64(FILES.signature),
    };
    const post = (await createGate(this.crypto, []).check([record]))[0]!;
    if (!post.ok) throw new Error(`${FILES.post}: ${post.reason}`);
    if (post.kind !== "post")
      throw new Error(`${FILES.post} holds a ${post.kind} record, not a post`);
    if (this.text(FILES.publicKey) !== post.signer)
      throw new Error(`${FILES.publicKey} is not the signed authorKey`);
    return post;
  }

  private photo(signedHash: string | null): CheckedPost["photo"] {
    const hash = this.hashOf(FILES.photo);
    if (!hash) return signedHash ? this.missingPhoto(signedHash) : "none";
    if (hash === signedHash) return "matches";
    throw new Error(
      `${FILES.photo} ${signedHash ? "does not match the signed photoHash" : "is here, but the post signed no photo"}`,
    );
  }

  /** An export names a photo that it lacks; any other has been taken out. */
  private missingPhoto(signedHash: string): "missing" {
    const isNamed =
      this.contents.has(FILES.readme) &&
      this.text(FILES.readme).includes(signedHash);
    if (isNamed) return "missing";
    throw new Error(
      `${FILES.photo} is missing, though the post signed a photo`,
    );
  }

  private async related(post: Verified<"post">): Promise<Verified[]> {
    const lines = this.contents.has(FILES.records)
      ? this.lines(FILES.records)
      : [];
    const related: Verified[] = [];
    for (const [index, line] of lines.entries()) {
      const fail = (why: string) =>
        new Error(`${FILES.records} line ${index + 1}: ${why}`);
      const json = parseLine(line);
      if (!json) throw fail("not a signed record");
      const gate = createGate(
        this.crypto,
        this.safetyKeys ?? (json.key ? [json.key] : []),
      );
      const other = (await gate.check([recordFromJson(json)]))[0]!;
      if (!other.ok) throw fail(other.reason);
      if (json.key && json.key !== other.signer)
        throw fail("its key is not the one that signed it");
      if (!bearsOn(post, other))
        throw fail(`this ${other.kind} record is not about the post`);
      related.push(other);
    }
    return related;
  }

  private checkSums(): void {
    for (const line of this.lines(FILES.sums)) {
      const name = line.slice(66);
      if (!KNOWN_FILES.includes(name) || name === FILES.sums) continue;
      const hash = this.hashOf(name);
      if (!hash)
        throw new Error(`${name} is listed in ${FILES.sums} but is missing`);
      if (hash !== line.slice(0, 64))
        throw new Error(`${name} does not match ${FILES.sums}`);
    }
  }
}

function parseLine(
  line: string,
): z.infer<typeof relatedLineSchema> | undefined {
  try {
    return relatedLineSchema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}

/**
 * Without `safetyKeys`, a safety record is checked under the key that the
 * bundle names for it, which the reader must then recognise.
 */
export async function verifyBundle(
  crypto: CryptoPort,
  files: BundleFiles,
  safetyKeys?: readonly string[],
): Promise<BundleReport> {
  const folders = new Set<string>();
  const unchecked: string[] = [];
  for (const path of files.names) {
    const [folder, name] = splitPath(path);
    if (!KNOWN_FILES.includes(name)) unchecked.push(path);
    else if (name !== FILES.readme) folders.add(folder);
  }
  if (folders.size === 0)
    throw new Failure(
      "not_a_bundle",
      `This zip is no evidence bundle: it holds no ${FILES.post}.`,
    );
  if (folders.size > BUNDLE_LIMITS.posts)
    throw new Failure(
      "not_a_bundle",
      `A bundle holds at most ${BUNDLE_LIMITS.posts} posts.`,
    );

  const results: BundleReport["results"] = [];
  for (const folder of folders) {
    const outcome = await new FolderCheck(crypto, safetyKeys)
      .run(files, folder)
      .catch((error) => ({ problem: describeError(error) }));
    results.push({ folder, ...outcome });
  }
  return { results, unchecked };
}
