import { openPhone } from "@osf/core/phone";
import { Author, deliver, testPorts } from "@osf/core/testing";
import * as mockDevice from "./testing/device";

const { device, newDevice, uninstall } = mockDevice;

jest.mock("expo-crypto", () => require("./testing/expoCrypto"));
jest.mock("react-native-nitro-modules", () =>
  require("./testing/quickCryptoNative"),
);
jest.mock("react-native-quick-base64", () => require("base64-js"));
jest.mock("expo-file-system", () => require("./testing/fileSystem"));
jest.mock("expo-secure-store", () => require("./testing/secureStore"));
jest.mock("react-native-mmkv", () => require("./testing/mmkv"));

/** A new process on the same device. */
function openStorage() {
  jest.resetModules();
  jest.doMock("./testing/device", () => mockDevice);
  return require("./storage").openStorage();
}

const launch = async () => openPhone(testPorts(await openStorage()));
const texts = ({ feed }) =>
  feed.rows({ kind: "all" }).map(({ id }) => feed.post(id).text);

async function phoneWithAPost() {
  const phone = await launch();
  await phone.identity.create("အနာ");
  await deliver(phone, [new Author().post({ text: "Water at the school." })]);
  return phone;
}

beforeEach(newDevice);

test("posts and the signing key survive a kill, and open with the screen locked", async () => {
  const seed = await (await phoneWithAPost()).identity.seed();
  device.locked = true;

  const phone = await launch();

  expect(texts(phone)).toEqual(["Water at the school."]);
  expect(phone.identity.profile().displayName).toBe("အနာ");
  expect(await phone.identity.seed()).toEqual(seed);
});

test("the store is under AES-256 with a key that is used whole", async () => {
  await phoneWithAPost();

  const { value: key } = device.keychain.get("mmkv-main-key");
  expect(key).toHaveLength(32);
  expect(device.mmkvFiles.get("main").cipher).toBe(`AES-256 ${key}`);
});

test("a checksum error does not discard the store", async () => {
  await phoneWithAPost();
  device.mmkvFiles.get("main").damaged = true;

  expect(texts(await launch())).toHaveLength(1);
});

test("a missing key is reported, and the data opens once it is back", async () => {
  await phoneWithAPost();
  const key = device.keychain.get("mmkv-main-key");
  device.keychain.delete("mmkv-main-key");

  await expect(launch()).rejects.toMatchObject({ code: "store_key_lost" });

  device.keychain.set("mmkv-main-key", key);
  expect(texts(await launch())).toHaveLength(1);
});

test("a store whose key is lost can be erased and started again", async () => {
  await phoneWithAPost();
  device.keychain.clear();

  await (await openStorage()).stores.erase("main");

  expect((await launch()).identity.profile()).toBeUndefined();
});

test("a reinstall keeps no secret of the install before", async () => {
  await (await phoneWithAPost()).ports.secrets.set("session-token", "old");
  const before = [...device.keychain.values()].map(({ value }) => value);
  uninstall();

  await launch();

  expect(
    [...device.keychain.values()].filter(({ value }) => before.includes(value)),
  ).toEqual([]);
});

test("erasing an open store removes its values and its key, and it can be used again", async () => {
  const { stores } = (await phoneWithAPost()).ports;
  const oldKey = device.keychain.get("mmkv-main-key");

  await stores.erase("main");
  await (await stores.open("main")).write([["next", Uint8Array.of(1)]]);

  expect(device.keychain.get("mmkv-main-key")).not.toEqual(oldKey);
  expect((await (await openStorage()).stores.open("main")).keys("")).toEqual([
    "next",
  ]);
});

test("a view is stored without the rest of its buffer, and a removed key is not listed", async () => {
  const store = await (await openStorage()).stores.open("archive");

  await store.write([
    ["a/kept", Uint8Array.of(1, 2, 3, 4).subarray(1, 3)],
    ["a/gone", Uint8Array.of(5)],
    ["a/gone", null],
  ]);

  expect(store.get("a/kept")).toEqual(Uint8Array.of(2, 3));
  expect(store.keys("a/")).toEqual(["a/kept"]);
});

test("a full disk refuses a post, and keeps the ones before", async () => {
  const phone = await phoneWithAPost();
  device.freeBytes = 200;

  await expect(deliver(phone, [new Author().post()])).rejects.toMatchObject({
    code: "storage_failed",
  });

  expect(texts(await launch())).toEqual(["Water at the school."]);
});

test("a file is replaced whole or not at all", async () => {
  const { files } = await openStorage();
  await files.write("photo-1", Uint8Array.of(1));
  await files.write("photo-1", Uint8Array.of(2, 2));
  device.freeBytes = 2;

  await expect(files.write("photo-1", Uint8Array.of(3, 3, 3))).rejects.toThrow(
    "full",
  );

  expect(await files.read("photo-1")).toEqual(Uint8Array.of(2, 2));
  expect(await files.list()).toEqual(["photo-1"]);
  expect(device.files.size).toBe(1);
});

test("a missing file reads as absent, and removing it is no error", async () => {
  const { files } = await openStorage();

  await files.remove("photo-1");

  expect(await files.read("photo-1")).toBeUndefined();
});

test("a launch clears what a kill left half written", async () => {
  await openStorage();
  device.files.set("/documents/staging/photo-1", Uint8Array.of(1));

  await openStorage();

  expect(device.files.size).toBe(0);
});
