import { testPorts } from "@osf/core/testing";
import { shareFile } from "../platform/share";
import { device, newDevice } from "../platform/testing/device";
import { finishErasing } from "./reset";

jest.mock("expo-file-system", () => require("../platform/testing/fileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("../platform/photos", () => ({}));

test("the last export is gone after the next launch", async () => {
  newDevice();
  await shareFile("evidence.zip", Uint8Array.of(1), "application/zip");
  expect(device.files.size).toBe(1);

  await finishErasing(testPorts());

  expect(device.files.size).toBe(0);
});
