import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { BUNDLE_LIMITS } from "@osf/core/evidence";
import { describeError, Failure } from "@osf/core/failure";
import yauzl from "yauzl";
import type { BundleFiles } from "@osf/core/evidence";

// Seven files a post, and what zipping a folder again may add.
const MAX_ENTRIES = BUNDLE_LIMITS.posts * 16;
const MAX_UNPACKED_BYTES = BUNDLE_LIMITS.photoBytes * 3;

const openZip = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

function listEntries(zip: yauzl.ZipFile): Promise<Map<string, yauzl.Entry>> {
  const entries = new Map<string, yauzl.Entry>();
  let unpackedBytes = 0;
  return new Promise((resolve, reject) => {
    if (zip.entryCount > MAX_ENTRIES)
      return reject(new Error(`it has more than ${MAX_ENTRIES} entries`));
    zip.on("error", reject).on("end", () => resolve(entries));
    zip.on("entry", (entry: yauzl.Entry) => {
      const name = entry.fileName;
      unpackedBytes += entry.uncompressedSize;
      // Another tool might unpack the copy that was not checked.
      if (entries.has(name)) return reject(new Error(`it holds ${name} twice`));
      if (unpackedBytes > MAX_UNPACKED_BYTES)
        return reject(
          new Error(`it unpacks to more than ${MAX_UNPACKED_BYTES / 1e6} MB`),
        );
      if (!name.endsWith("/")) entries.set(name, entry);
      zip.readEntry();
    });
    zip.readEntry();
  });
}

/** Nothing is written to disk, and yauzl stops a file that outgrows its stated size. */
export async function withZip<T>(
  path: string,
  use: (files: BundleFiles) => Promise<T>,
): Promise<T> {
  const unreadable = (cause: unknown): never => {
    throw new Failure(
      "not_a_bundle",
      `Cannot read ${path} as a zip: ${describeError(cause)}`,
      { cause },
    );
  };
  const zip = await openZip(path, {
    lazyEntries: true,
    autoClose: false,
  }).catch(unreadable);
  try {
    const entries = await listEntries(zip).catch(unreadable);
    const openEntry = promisify<yauzl.Entry, NodeJS.ReadableStream>(
      zip.openReadStream.bind(zip),
    );
    return await use({
      names: new Set(entries.keys()),
      async read(name, maxBytes) {
        const entry = entries.get(name)!;
        if (
          Math.max(entry.uncompressedSize, entry.compressedSize / 2) > maxBytes
        ) {
          throw new Error(`${name} is larger than ${maxBytes} bytes`);
        }
        return buffer(await openEntry(entry)).catch((cause) => {
          throw new Error(
            `${name} cannot be unpacked: ${describeError(cause)}`,
          );
        });
      },
    });
  } finally {
    zip.close();
  }
}
