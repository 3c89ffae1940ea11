import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { toBase64 } from "@osf/core/bytes";
import { roomIdOf } from "@osf/core/records";
import { Author, idOf, testJpeg } from "@osf/core/testing";
import JSZip from "jszip";
import { osf, runProgram, Workbench } from "../testing/osf";

const bench = new Workbench();
afterAll(() => bench.dispose());

const author = new Author();
const moderator = new Author();
const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");
let peer, photoPostId, withPhoto;

async function exported(...ids) {
  const path = bench.path("bundle.zip");
  await peer.run("export", "--out", path, ...ids);
  const entries = Object.values(
    (await JSZip.loadAsync(readFileSync(path))).files,
  );
  return Object.fromEntries(
    await Promise.all(
      entries.map(async (entry) => [
        entry.name,
        await entry.async("nodebuffer"),
      ]),
    ),
  );
}

async function zipped(files) {
  const zip = new JSZip();
  for (const [name, bytes] of Object.entries(files)) zip.file(name, bytes);
  return zip.generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
}

const verify = async (files, ...options) =>
  osf("verify", bench.file("bundle.zip", await zipped(files)), ...options);

/** What a careful forger would do: change files, then mend the checksums. */
function tampered(files, changes) {
  const { "sha256sums.txt": _, ...changed } = { ...files, ...changes };
  const sums = Object.entries(changed).map(
    ([name, bytes]) => `${sha256(bytes)}  ${name}\n`,
  );
  return { ...changed, "sha256sums.txt": sums.join("") };
}

function runReadme(files) {
  const folder = bench.path("unpacked");
  mkdirSync(folder);
  for (const [name, bytes] of Object.entries(files))
    writeFileSync(join(folder, name), bytes);
  const howTo = files["README.txt"]
    .toString()
    .split("HOW TO CHECK IT")[1]
    .split("FILES")[0];
  return runProgram("sh", ["-c", howTo.match(/^ {4}.*$/gm).join("\n")], folder);
}

const signedBytes = () =>
  Buffer.from(withPhoto["post.json"].toString(), "base64");

beforeAll(async () => {
  peer = await bench.peer(
    "Ana $(touch x)",
    "--safety-key",
    moderator.publicKey,
  );
  const text = `Bridge closed ","authorKey":"${author.publicKey}", \\ ပြည် * $(false)`;
  photoPostId = await peer.run(
    "post",
    "--text",
    text,
    "--photo",
    bench.file("photo.jpg", testJpeg().bytes),
  );
  withPhoto = await exported(photoPostId);
});

test("the README's commands and osf verify both pass an untouched bundle", async () => {
  expect(Object.keys(withPhoto).sort()).toEqual([
    "README.txt",
    "photo.jpg",
    "post.json",
    "pubkey.txt",
    "records.jsonl",
    "sha256sums.txt",
    "signature.txt",
  ]);
  const fingerprint = sha256(
    Buffer.from(withPhoto["pubkey.txt"].toString(), "base64"),
  ).slice(0, 20);
  const wording = `Content unchanged since signed by key ▸${fingerprint.match(/.{4}/g).join(" ")}. This does not confirm the claim or the person's identity.`;
  expect(withPhoto["README.txt"].toString()).toContain(wording);

  const shell = await runReadme(withPhoto);
  expect(shell.code).toBe(0);
  expect(shell.stdout).toMatch(
    new RegExp(
      `is the signed photo[^]*Post id: ${photoPostId}\nKey fingerprint: ${fingerprint}\nALL CHECKS PASSED\n$`,
    ),
  );
  expect(await verify(withPhoto)).toEqual({
    code: 0,
    stdout: expect.stringContaining(wording),
    stderr: "",
  });
});

test.each([
  [
    "text",
    () => ({
      "post.json": Buffer.from(
        signedBytes().toString().replace("closed", "opened"),
      ).toString("base64"),
    }),
    /post.json: the signature does not match/,
  ],
  [
    "key",
    () => ({ "pubkey.txt": author.publicKey }),
    /pubkey.txt is not the signed authorKey/,
  ],
  [
    "key, with a signature to match",
    () => ({
      "pubkey.txt": author.publicKey,
      "signature.txt": toBase64(
        author.signText(signedBytes().toString()).signature,
      ),
    }),
    /signature does not match/,
  ],
  [
    "photo",
    () => ({ "photo.jpg": testJpeg().bytes }),
    /photo.jpg does not match the signed photoHash/,
  ],
])(
  "both fail on a changed %s, with the checksums rewritten",
  async (_, changes, cause) => {
    const files = tampered(withPhoto, changes());
    const shell = await runReadme(files);
    expect(shell.code).not.toBe(0);
    expect(shell.stdout).not.toContain("ALL CHECKS PASSED");
    expect(await verify(files)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(cause),
    });
  },
);

test("both fail on a photo added to a post that signed none", async () => {
  const files = tampered(
    await exported(await peer.run("post", "--text", "No photo")),
    { "photo.jpg": testJpeg().bytes },
  );
  expect((await runReadme(files)).code).not.toBe(0);
  expect((await verify(files)).stderr).toMatch(/the post signed no photo/);
});

test("both fail when the photo is taken out, with the checksums rewritten", async () => {
  const { "photo.jpg": _, ...rest } = withPhoto;
  const files = tampered(rest, {});
  expect(await runReadme(files)).toMatchObject({
    code: 1,
    stdout: expect.stringContaining("FAILED: photo.jpg is missing"),
  });
  expect((await verify(files)).stderr).toMatch(/photo.jpg is missing/);
});

test("both pass a post with no photo, and one whose photo had not arrived", async () => {
  const posts = [author.post(), author.post({ photoHash: testJpeg().hash })];
  await peer.import(posts);
  for (const post of posts) {
    const files = await exported(idOf(post));
    expect((await runReadme(files)).stdout).toMatch(/ALL CHECKS PASSED\n$/);
    expect((await verify(files)).code).toBe(0);
  }
});

test("a folder cannot hold another post than the one it is named for", async () => {
  const files = Object.entries(withPhoto).map(([name, bytes]) => [
    `${"a".repeat(64)}/${name}`,
    bytes,
  ]);
  expect((await verify(Object.fromEntries(files))).stderr).toMatch(
    /not the post that its folder names/,
  );
});

test("the chain holds the name, room and safety records, and each is checked", async () => {
  const room = author.room();
  const post = author.post({ roomId: roomIdOf(idOf(room)) });
  await peer.import([
    post,
    room,
    author.name("Cora"),
    moderator.safety({ action: "warn", targetPostId: idOf(post) }),
  ]);
  const files = await exported(idOf(post));
  expect((await verify(files)).stdout).toMatch(
    /key: Cora\n {2}Room: North bridge\n {2}Safety update: warn/,
  );
  expect(
    (await verify(files, "--safety-key", author.publicKey)).stderr,
  ).toMatch(/line 3: not signed by a trusted safety key/);
  const strangersName = tampered(files, {
    "records.jsonl": withPhoto["records.jsonl"],
  });
  expect((await verify(strangersName)).stderr).toMatch(
    /line 1: this name record is not about the post/,
  );
});

test("100 posts make one bundle, which names the one missing photo", async () => {
  const { hash } = testJpeg();
  const posts = Array.from({ length: 99 }, (_, i) =>
    author.post({ text: `update ${i}`, photoHash: i === 7 ? hash : null }),
  );
  await peer.import(posts);
  const files = await exported(photoPostId, ...posts.map(idOf));
  expect(files["README.txt"].toString()).toContain(
    `${idOf(posts[7])}/ lacks photo ${hash}`,
  );
  expect(files[`${idOf(posts[7])}/README.txt`].toString()).toContain(
    "PHOTO MISSING",
  );
  const { code, stdout } = await verify(files);
  expect([
    code,
    stdout.match(/^OK /gm).length,
    stdout.match(/not in this bundle/g).length,
  ]).toEqual([0, 100, 1]);
  const broken = await verify({
    ...files,
    [`${idOf(posts[50])}/signature.txt`]: withPhoto["signature.txt"],
  });
  expect(broken).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(idOf(posts[50])),
  });
});

test("a bundle still verifies after being unpacked, checked and zipped again", async () => {
  const files = Object.entries({
    ...withPhoto,
    "signed.json": signedBytes(),
  }).map(([name, bytes]) => [`evidence/${name}`, bytes]);
  expect(await verify(Object.fromEntries(files))).toMatchObject({
    code: 0,
    stderr: expect.stringContaining("not checked: evidence/signed.json"),
  });
});

test("refuses what is no bundle, or would unpack too far", async () => {
  const bomb = await zipped({ ...withPhoto, "photo.jpg": Buffer.alloc(20e6) });
  const lying = Buffer.from(bomb);
  lying.writeUInt32LE(1_000, lying.lastIndexOf("photo.jpg") - 22);
  const twice = Buffer.from(
    (await zipped({ ...withPhoto, "photo.jpX": "other" }))
      .toString("latin1")
      .replaceAll("photo.jpX", "photo.jpg"),
    "latin1",
  );
  for (const [bytes, cause] of [
    ["plain text", /as a zip/],
    [await zipped({ "notes.txt": "hello" }), /no evidence bundle/],
    [
      await zipped({ ...withPhoto, "extra/photo.jpg": "unsigned" }),
      /extra\/: post.json is missing/,
    ],
    [
      await zipped({ ...withPhoto, "README.txt": "evidence bundle, format 2" }),
      /newer version/,
    ],
    [bomb, /photo.jpg is larger than/],
    [lying, /photo.jpg cannot be unpacked/],
    [twice, /holds photo.jpg twice/],
  ]) {
    expect(await osf("verify", bench.file("bad.zip", bytes))).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(cause),
    });
  }
});
