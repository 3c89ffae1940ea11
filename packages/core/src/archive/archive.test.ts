import { readFileSync } from "node:fs";
import { join } from "node:path";
import JSZip from "jszip";
import { fromBase64 } from "../bytes";
import { verifyBundle } from "../evidence";
import { openPhone } from "../phone";
import { roomIdOf } from "../records";
import {
  Author,
  crypto,
  deliver,
  idOf,
  testJpeg,
  testPhone,
  testPorts,
} from "../testing";
import { Archive } from "./archive";
import type { Phone } from "../phone";

const author = new Author();

async function unlocked(phone: Phone) {
  const archive = await Archive.open(phone);
  await archive.lock.openByDevice(async () => true);
  return archive;
}

async function relaunched(phone: Phone, archive: Archive) {
  await Promise.all([archive.close(), phone.close()]);
  return unlocked(await openPhone(phone.ports));
}

async function receivePost(phone: Phone, { withPhoto = true } = {}) {
  const photo = testJpeg();
  const room = author.room({ name: "North bridge" });
  const post = author.post({
    text: "The water is at the door",
    photoHash: photo.hash,
    roomId: roomIdOf(idOf(room)),
  });
  await deliver(phone, [author.name("Cleo"), room, post]);
  if (withPhoto) await phone.store.photos.receive(photo.hash, photo.bytes, 1);
  return { id: idOf(post), photo };
}

test("a copy outlives deletion and a relaunch, with its name, room, photo and note", async () => {
  const phone = await testPhone();
  const { id, photo } = await receivePost(phone);
  const before = await Archive.open(phone);
  await before.save(id, " For the inquiry ");
  await phone.store.posts.delete(id);

  const archive = await relaunched(phone, before);
  const [key] = archive.keys();
  expect(archive.post(key!)).toMatchObject({
    id,
    text: "The water is at the door",
    displayName: "Cleo",
    roomName: "North bridge",
    note: "For the inquiry",
    photo: "held",
  });
  expect(await archive.photo(key!)).toEqual(photo.bytes);
});

test("an archived post is not evicted until it is removed from the archive", async () => {
  const phone = await testPhone("Ana", { caps: { posts: 2 } });
  const { id } = await receivePost(phone);
  const archive = await unlocked(phone);
  await archive.save(id);
  await deliver(
    phone,
    ["a", "b", "c"].map((text) => author.post({ text })),
  );
  expect(phone.store.posts.held(id)?.archived).toBe(true);

  await archive.remove(archive.keys()[0]!);
  expect(phone.store.posts.held(id)?.archived).toBe(false);
  expect([archive.keys(), archive.shows(id)]).toEqual([[], false]);
  expect(await phone.store.vault.listFiles("archived-")).toEqual([]);
});

test("a photo that arrives after its post was saved joins the copy", async () => {
  const phone = await testPhone();
  const { id, photo } = await receivePost(phone, { withPhoto: false });
  const archive = await unlocked(phone);
  await archive.save(id, "Kept");
  const [key] = archive.keys();
  expect(archive.post(key!)?.photo).toBe("missing");

  const completed = new Promise((done) => archive.events.on("changed", done));
  await phone.store.photos.receive(photo.hash, photo.bytes, 1);
  await completed;
  expect(archive.post(key!)).toMatchObject({ photo: "held", note: "Kept" });
  expect(await archive.photo(key!)).toEqual(photo.bytes);
});

test("the newest is first, and saving again keeps one copy and both notes", async () => {
  const phone = await testPhone();
  const posts = Array.from({ length: 11 }, (_, i) =>
    author.post({ text: `${i}` }),
  );
  await deliver(phone, posts);
  const archive = await unlocked(phone);
  for (const post of posts) await archive.save(idOf(post), "First");
  for (const note of ["First", "", "Second"])
    await archive.save(idOf(posts[0]!), note);
  const listed = archive.keys().map((key) => archive.post(key)!);
  expect(listed.map(({ id }) => id)).toEqual(posts.map(idOf).reverse());
  expect(listed.at(-1)!.note).toBe("First\n\nSecond");
});

test("a locked archive takes a post, and gives nothing out", async () => {
  const phone = await testPhone();
  const { id } = await receivePost(phone);
  const archive = await unlocked(phone);
  await archive.save(id);
  const [key] = archive.keys();
  expect(archive.shows(id)).toBe(true);
  archive.lock.close();

  expect(archive.shows(id)).toBe(false);
  const locked = expect.objectContaining({ code: "archive_locked" });
  expect(() => archive.keys()).toThrow(locked);
  expect(() => archive.post(key!)).toThrow(locked);
  await expect(archive.photo(key!)).rejects.toEqual(locked);
  await expect(archive.export([key!])).rejects.toEqual(locked);
  await expect(archive.remove(key!)).rejects.toEqual(locked);
});

test("the archive's store and files show no post, note or photo", async () => {
  const phone = await testPhone();
  const { id, photo } = await receivePost(phone);
  await (await Archive.open(phone)).save(id, "For the inquiry");
  const { files, stores } = phone.ports;
  const store = await stores.open("archive");
  const names = [...store.keys(""), ...(await files.list())];
  const values = await Promise.all(
    names.map(async (name) => store.get(name) ?? (await files.read(name))!),
  );
  const disk = Buffer.concat([Buffer.from(names.join()), ...values]);
  for (const secret of [id, "inquiry", photo.hash, photo.bytes.slice(10, 40)])
    expect(disk.includes(secret)).toBe(false);
});

test("an export verifies, names a missing photo and leaves the notes behind", async () => {
  const phone = await testPhone();
  const whole = await receivePost(phone);
  const partial = await receivePost(phone, { withPhoto: false });
  const archive = await unlocked(phone);
  for (const { id } of [whole, partial]) {
    await archive.save(id, "My source is Dara");
    await phone.store.posts.delete(id);
  }
  const { bytes, missingPhotos } = await archive.export(archive.keys());
  expect(missingPhotos).toEqual([partial.id]);

  const zip = await JSZip.loadAsync(bytes);
  const { results } = await verifyBundle(crypto, {
    names: new Set(Object.keys(zip.files)),
    read: (name) => zip.file(name)!.async("uint8array"),
  });
  expect(results.map((one) => "photo" in one && one.photo).sort()).toEqual([
    "matches",
    "missing",
  ]);
  for (const file of Object.values(zip.files))
    expect(await file.async("string")).not.toContain("My source");
});

test("an archive as release 0.1 wrote it still opens", async () => {
  const path = join(__dirname, "../../fixtures/archive-v1.json");
  const fixture = JSON.parse(readFileSync(path, "utf8"));
  const decoded = (entries: Record<string, string>) =>
    Object.entries(entries).map(
      ([name, value]) => [name, fromBase64(value)] as const,
    );
  const ports = testPorts();
  await ports.secrets.set("archive-key", fixture.archiveKey);
  await (await ports.stores.open("archive")).write(decoded(fixture.store));
  for (const [name, bytes] of decoded(fixture.files))
    await ports.files.write(name, bytes);

  const archive = await Archive.open(await openPhone(ports));
  await archive.lock.openByPasscode("246810");
  const keys = archive.keys();
  expect(keys.map((key) => archive.post(key))).toMatchObject([
    { displayName: "Cleo", note: "For the inquiry", roomName: "North bridge" },
  ]);
  expect((await archive.export(keys)).missingPhotos).toEqual([]);
});
