import JSZip from "jszip";
import { toBase64, toHex, toUtf8 } from "../bytes";
import { Failure } from "../failure";
import { fingerprintOf, recordToJson } from "../records";
import { gatherEvidence } from "./gather";
import { BUNDLE_LIMITS, FILES } from "./layout";
import { indexReadme, postReadme } from "./readme";
import type { Phone } from "../phone";
import type { Evidence, EvidenceFailure } from "./gather";
import type { BundledPost } from "./readme";

export interface BundleOptions {
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: { readonly aborted: boolean };
}

export interface Bundle {
  bytes: Uint8Array;
  /** The ids of the posts whose photos it lacks. */
  missingPhotos: string[];
}

// A fixed date, so that a bundle does not tell when it was exported.
const ENTRY_OPTIONS = {
  date: new Date(Date.UTC(2026, 0, 1)),
  createFolders: false,
};
const GATHERING_SHARE = 0.3;

function tooLarge(): Failure<EvidenceFailure> {
  const { posts, photoBytes } = BUNDLE_LIMITS;
  return new Failure(
    "export_too_large",
    `One bundle holds up to ${posts} posts and ${photoBytes / 1e6} MB of photos. Export fewer at once.`,
  );
}

const cancelled = () =>
  new Failure<EvidenceFailure>("export_cancelled", "The export was cancelled.");

async function filesOf(
  { gate, ports: { crypto } }: Phone,
  { record, related, photo }: Evidence,
) {
  const [post, ...others] = await gate.check([record, ...related]);
  if (!post?.ok || post.kind !== "post") {
    throw new Failure<EvidenceFailure>(
      "post_damaged",
      `The stored copy of post ${post?.id} fails its check.`,
    );
  }
  const summary: BundledPost = {
    id: post.id,
    fingerprint: fingerprintOf(crypto, post.signer),
    missingPhoto: photo ? null : post.body.photoHash,
  };
  const lines = others.flatMap((other) =>
    other.ok
      ? `${JSON.stringify({ ...recordToJson(other.record), key: other.signer })}\n`
      : [],
  );
  const files = new Map<string, Uint8Array>([
    [FILES.post, toUtf8(`${toBase64(record.signed)}\n`)],
    [FILES.signature, toUtf8(`${toBase64(record.signature)}\n`)],
    [FILES.publicKey, toUtf8(`${post.signer}\n`)],
    [FILES.records, toUtf8(lines.join(""))],
    [FILES.readme, toUtf8(postReadme(summary))],
  ]);
  if (photo) files.set(FILES.photo, photo);
  const sums = await Promise.all(
    [...files].map(
      async ([name, bytes]) =>
        `${toHex(await crypto.contentHash(bytes))}  ${name}\n`,
    ),
  );
  files.set(FILES.sums, toUtf8(sums.join("")));
  return { summary, files };
}

function generate(
  zip: JSZip,
  { onProgress, signal }: BundleOptions,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = zip.generateInternalStream({ type: "uint8array" });
    stream
      .accumulate(({ percent }) => {
        if (signal?.aborted) {
          stream.pause();
          reject(cancelled());
        } else {
          onProgress?.(
            GATHERING_SHARE + ((1 - GATHERING_SHARE) * percent) / 100,
          );
        }
      })
      .then(resolve, reject);
  });
}

/** For posts that are held somewhere else than the store, as in the archive. */
export async function buildBundleFrom(
  phone: Phone,
  sources: readonly (() => Promise<Evidence>)[],
  options: BundleOptions = {},
): Promise<Bundle> {
  if (sources.length > BUNDLE_LIMITS.posts) throw tooLarge();
  const zip = new JSZip();
  const posts: BundledPost[] = [];
  let photoBytes = 0;
  for (const load of sources) {
    const evidence = await load();
    if (options.signal?.aborted) throw cancelled();
    photoBytes += evidence.photo?.length ?? 0;
    if (photoBytes > BUNDLE_LIMITS.photoBytes) throw tooLarge();
    const { summary, files } = await filesOf(phone, evidence);
    const folder = sources.length > 1 ? `${summary.id}/` : "";
    for (const [name, bytes] of files)
      zip.file(folder + name, bytes, ENTRY_OPTIONS);
    posts.push(summary);
    options.onProgress?.((GATHERING_SHARE * posts.length) / sources.length);
  }
  if (sources.length > 1)
    zip.file(FILES.readme, indexReadme(posts), ENTRY_OPTIONS);
  return {
    bytes: await generate(zip, options),
    missingPhotos: posts
      .filter((post) => post.missingPhoto)
      .map(({ id }) => id),
  };
}

/** One post sits at the zip's root; several get a folder each. */
export function buildBundle(
  phone: Phone,
  ids: readonly string[],
  options?: BundleOptions,
): Promise<Bundle> {
  const sources = [...new Set(ids)].map(
    (id) => () => gatherEvidence(phone, id),
  );
  return buildBundleFrom(phone, sources, options);
}
