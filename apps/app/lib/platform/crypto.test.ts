import { crypto as openssl } from "@osf/core/testing";
import { crypto } from "./crypto";
import { probePrimitives, probeVerdicts } from "./testing/cryptoProbe";

jest.mock("react-native-nitro-modules", () =>
  require("./testing/quickCryptoNative"),
);
jest.mock("react-native-quick-base64", () => require("base64-js"));
jest.mock("expo-crypto", () => require("./testing/expoCrypto"));

test("the phone's adapter gives OpenSSL's results through quick-crypto", async () => {
  expect(await probePrimitives(crypto)).toEqual(await probePrimitives(openssl));
});

test("the phone's adapter gives OpenSSL's verdicts on edge-case signatures", async () => {
  const verdicts = await probeVerdicts(crypto);

  expect(verdicts).toEqual(await probeVerdicts(openssl));
  expect(verdicts.plain).toEqual([true]);
  expect(new Set(verdicts.mixedOrder)).toEqual(new Set([true, false]));
  expect(verdicts.forgeable).not.toContain(true);
});
