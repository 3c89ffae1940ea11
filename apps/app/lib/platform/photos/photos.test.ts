/** @jest-environment node */
import {
  assertPrepared,
  PHOTO_KINDS,
  photoWithGps,
  REFUSED_FILES,
  undecodableHeic,
} from "@osf/core/photos/testing";
import { device, newDevice } from "../testing/device";
import { imaging, picker } from "./testing/imaging";
import { erasePhotoCaches, pickPhoto } from ".";

jest.mock("expo-file-system", () => require("../testing/fileSystem"));
jest.mock("expo-image", () => require("./testing/imaging").expoImage);
jest.mock("expo-image-picker", () => require("./testing/imaging").picker);
jest.mock(
  "expo-image-manipulator",
  () => require("./testing/imaging").manipulator,
);

function pick(choice, origin = "library") {
  imaging.choice = choice;
  return pickPhoto(origin, () => {});
}

beforeEach(() => {
  newDevice();
  Object.assign(imaging, {
    cameraAllowed: true,
    heicAs: undefined,
    largestEdgeDecoded: 0,
    unreleased: new Set(),
    saved: [],
  });
});

afterEach(() => {
  expect([...device.files.keys()]).toEqual([]);
  expect(imaging.unreleased.size).toBe(0);
  expect(imaging.largestEdgeDecoded).toBeLessThanOrEqual(1_600);
});

describe.each(["android", "ios"])(
  "on %s, leaving no copy behind",
  (platform) => {
    beforeEach(() => void (imaging.platform = platform));

    test.each(PHOTO_KINDS)(
      "$name comes out upright and clean",
      async (kind) => {
        await assertPrepared(kind, (await pick(await kind.make())).jpeg);
      },
    );
  },
);

test.each(REFUSED_FILES)("$name is refused, leaving no copy", async (file) => {
  await expect(pick(await file.make())).rejects.toMatchObject({
    code: file.code,
  });
});

test("a HEIC is taken where the phone decodes it", async () => {
  imaging.heicAs = await photoWithGps();
  const { jpeg } = await pick(await undecodableHeic(), "camera");
  await assertPrepared({ name: "HEIC", size: [300, 200] }, jpeg);
});

test("a screenshot is not flattened in JavaScript", async () => {
  await pick(
    await PHOTO_KINDS.find(({ name }) => name === "a screenshot").make(),
  );
  expect(imaging.saved).toEqual(["webp", "jpeg"]);
});

test("backing out of the picker gives no photo", async () => {
  expect(await pick(undefined)).toBeNull();
});

test("a refused camera is named, and the library still works", async () => {
  imaging.cameraAllowed = false;
  const photo = await photoWithGps();
  await expect(pick(photo, "camera")).rejects.toMatchObject({
    code: "camera_denied",
  });
  expect(await pick(photo)).toMatchObject({ width: 300 });
});

test.each(["a JPEG with GPS tags", "a PNG with transparency"])(
  "a full disk is not blamed on %s",
  async (name) => {
    device.freeBytes = 10;
    const kind = PHOTO_KINDS.find((each) => each.name === name);
    await expect(pick(await kind.make())).rejects.toMatchObject({
      code: "storage_failed",
    });
  },
);

test("the original that a kill left behind is erased at the next launch", async () => {
  imaging.choice = await photoWithGps();
  await picker.launchImageLibraryAsync({ quality: 1 });
  expect(device.files.size).toBe(1);
  await erasePhotoCaches();
  expect(device.files.size).toBe(0);
});
