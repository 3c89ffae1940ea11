import { writeFile } from "node:fs/promises";
import { areaFromCoordinates, publishPost } from "@osf/core/compose";
import { Failure } from "@osf/core/failure";
import { preparePhoto } from "@osf/core/photos";
import { print, say } from "../terminal";
import { postAsJson, postAsText } from "./feedLines";
import { importRecords } from "./importRecords";
import { createPeer, withPeer } from "./peerFolder";
import type { Address } from "./address";

interface InFolder {
  data: string;
}

interface PostOptions extends InFolder {
  text: string;
  link?: string[];
  source?: string;
  photo?: string;
  at?: string;
}

const MAX_REASONS_SHOWN = 20;
const POSTS_PER_WRITE = 64;

const printJson = (value: object) => print(JSON.stringify(value));

async function photoFrom(path: string): Promise<Uint8Array> {
  const { sharpImage } = await import("./sharpCodec");
  return (await preparePhoto(await sharpImage(path))).jpeg;
}

export async function init(
  options: InFolder & { name: string; safetyKey?: string[] },
) {
  const profile = await createPeer(
    options.data,
    options.name,
    options.safetyKey ?? [],
  );
  say(`Made ${profile.displayName} ▸${profile.fingerprint} in ${options.data}`);
  await print(profile.publicKey);
}

export function post({ data, text, link, source, photo, at }: PostOptions) {
  return withPeer(data, async (phone) => {
    const area = at === undefined ? undefined : areaFromCoordinates(at);
    const jpeg = photo === undefined ? undefined : await photoFrom(photo);
    await print(
      await publishPost(phone, {
        text,
        links: link,
        source,
        area,
        photo: jpeg,
      }),
    );
  });
}

export function feed({ data, json }: InFolder & { json?: boolean }) {
  return withPeer(data, async (phone) => {
    const rows = phone.feed.rows({ kind: "all" });
    if (rows.length === 0 && !json) say("No posts yet.");
    for (let start = 0; start < rows.length; start += POSTS_PER_WRITE) {
      const lines = rows
        .slice(start, start + POSTS_PER_WRITE)
        .flatMap(({ id }) => {
          const held = phone.feed.post(id);
          if (held) return json ? postAsJson(held) : postAsText(held);
          say(`The stored copy of post ${id} is damaged.`);
          return [];
        });
      if (lines.length > 0) await print(lines.join("\n"));
    }
  });
}

export function importFile(file: string, { data }: InFolder) {
  return withPeer(data, async (phone) => {
    let reasons = 0;
    const counts = await importRecords(phone, file, (line, reason) => {
      if (reasons++ < MAX_REASONS_SHOWN)
        say(`line ${line} rejected: ${reason}`);
    });
    if (reasons > MAX_REASONS_SHOWN)
      say(`and ${reasons - MAX_REASONS_SHOWN} more rejected`);
    await printJson(counts);
  });
}

export function deletePost(id: string, { data }: InFolder) {
  return withPeer(data, async ({ store }) => {
    if (!(await store.posts.delete(id)))
      throw new Failure("post_not_held", `No post ${id} is held here.`);
    say("Deleted here. Copies on other phones and servers remain.");
  });
}

export async function listen({ data, host, port }: InFolder & Address) {
  const { listenUntilStopped } = await import("./overTcp");
  await withPeer(data, (phone) => listenUntilStopped(phone, { host, port }));
}

export async function connect(address: Address, { data }: InFolder) {
  const { exchangeWith } = await import("./overTcp");
  await printJson(
    await withPeer(data, (phone) => exchangeWith(phone, address)),
  );
}

export async function exportBundle(
  ids: string[],
  { data, out }: InFolder & { out: string },
) {
  const { buildBundle } = await import("@osf/core/evidence");
  const { bytes, missingPhotos } = await withPeer(data, (phone) =>
    buildBundle(phone, ids),
  );
  await writeFile(out, bytes);
  for (const id of missingPhotos)
    say(`The photo of post ${id} has not arrived; the bundle says so.`);
  say(`Wrote ${out}`);
}

export async function sync(address: string, { data }: InFolder) {
  const { Online } = await import("@osf/core/sync");
  const network = { connected: true, metered: false };
  await printJson(
    await withPeer(data, (phone) =>
      new Online(phone, { address, httpsOnly: false, network }).sync(),
    ),
  );
}
