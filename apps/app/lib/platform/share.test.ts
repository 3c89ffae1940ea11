import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { eraseSharedFiles, pickFile, shareFile } from "./share";
import { device, newDevice } from "./testing/device";

jest.mock("expo-file-system", () => require("./testing/fileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  newDevice();
  jest.clearAllMocks();
});

test("an export reaches the share sheet, and only the latest stays until it is erased", async () => {
  await shareFile("first.zip", Uint8Array.of(1), "application/zip");
  await shareFile("second.zip", Uint8Array.of(2), "application/zip");

  expect(shareAsync).toHaveBeenLastCalledWith("/cache/shared/second.zip", {
    mimeType: "application/zip",
  });
  expect([...device.files]).toEqual([
    ["/cache/shared/second.zip", Uint8Array.of(2)],
  ]);

  await eraseSharedFiles();
  expect(device.files.size).toBe(0);
});

test("an export that a full disk cut short is not shared", async () => {
  device.freeBytes = 1;

  await expect(
    shareFile("post.zip", Uint8Array.of(1, 2), "application/zip"),
  ).rejects.toThrow("full");

  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ["ios", "removes the picker's copy", false],
  ["android", "leaves the user's own file", true],
])("picking a file on %s %s", async (os, _, stays) => {
  jest.replaceProperty(Platform, "OS", os);
  device.files.set((device.picked = "/picked/backup.json"), Uint8Array.of(7));

  expect(await pickFile()).toEqual({
    name: "backup.json",
    bytes: Uint8Array.of(7),
  });
  expect(device.files.has("/picked/backup.json")).toBe(stays);
});

test("picking nothing is no error, and a huge file is refused", async () => {
  expect(await pickFile()).toBeNull();

  device.files.set(
    (device.picked = "/picked/film.mp4"),
    new Uint8Array(2_000_000),
  );
  await expect(pickFile()).rejects.toMatchObject({ code: "file_too_large" });
});
