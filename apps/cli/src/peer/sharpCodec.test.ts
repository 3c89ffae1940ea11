import { mkdtemp, rm, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { preparePhoto } from "@osf/core/photos";
import {
  assertPrepared,
  PHOTO_KINDS,
  photoWithGps,
  REFUSED_FILES,
} from "@osf/core/photos/testing";
import { sharpImage } from "./sharpCodec";

let folder;
let files = 0;
beforeAll(async () => (folder = await mkdtemp(join(tmpdir(), "osf-photo-"))));
afterAll(() => rm(folder, { recursive: true }));

async function prepare(bytes, paddedTo = bytes.length) {
  // The name says nothing of the format.
  const path = join(folder, `${files++}.jpg`);
  await writeFile(path, bytes);
  await truncate(path, paddedTo);
  return preparePhoto(await sharpImage(path));
}

test.each(PHOTO_KINDS)("$name comes out upright and clean", async (kind) => {
  await assertPrepared(kind, (await prepare(await kind.make())).jpeg);
});

test.each(REFUSED_FILES)("$name is refused by name", async (file) => {
  await expect(prepare(await file.make())).rejects.toMatchObject({
    code: file.code,
    message: expect.stringMatching(file.cause),
  });
});

test("a file of 100 MB is taken, and one byte more is refused", async () => {
  const photo = await photoWithGps();
  expect(await prepare(photo, 100_000_000)).toMatchObject({ width: 300 });
  await expect(prepare(photo, 100_000_001)).rejects.toThrow("100 MB");
});
