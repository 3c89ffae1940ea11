// The browser forgives what a phone does not, such as text outside a Text.
import { openPhone } from "@osf/core/phone";
import { Author, deliver, testJpeg, testPorts } from "@osf/core/testing";
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
} from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import requireContext from "expo-router/build/testing-library/require-context-ponyfill";
import { restartPhone } from "../../state/phone";

const mockPorts = testPorts();
const mockFrame = () => ({ x: 0, y: 0, width: 390, height: 844 });

jest.mock("../../platform/phonePorts", () => ({
  createPhonePorts: async () => mockPorts,
}));
jest.mock("../../platform/build", () => ({
  build: { safetyKeys: [], buildDate: new Date(0).toISOString() },
}));
jest.mock("../../platform/network", () => ({ watchNetwork: () => () => {} }));
jest.mock("../../platform/radios", () => {
  const { Air } = require("@osf/simulator");
  const ports = new Air(mockPorts.clock, { seed: 1 })
    .addRadio({ platform: "ios" })
    .boot();
  return {
    radios: {
      ports,
      background: { start: async () => {}, stop: async () => {} },
    },
  };
});
jest.mock("react-native-quick-base64", () => require("base64-js"));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `osf://${path}`,
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => mockFrame(),
  measureFirstChildLayout: () => mockFrame(),
  measureItemLayout: () => ({ ...mockFrame(), height: 200 }),
}));

const PATIENT = { timeout: 10_000 };
const see = (words) => screen.findByText(words, {}, PATIENT);
const press = async (name, role = "button") =>
  fireEventAsync.press(await screen.findByRole(role, { name }, PATIENT));

afterEach(() =>
  act(() => restartPhone(() => Promise.reject(new Error("Stay closed")))),
);

test("on React Native's own components, the app onboards, reads a post, mutes and opens every screen", async () => {
  const author = new Author();
  const photo = testJpeg();
  const before = await openPhone(mockPorts);
  await deliver(before, [
    author.name("Marta"),
    author.post({
      text: "Deck under water",
      photoHash: photo.hash,
      links: ["https://example.org/"],
    }),
  ]);
  await before.store.photos.receive(photo.hash, photo.bytes, 1);
  await before.close();

  render(
    <ExpoRoot
      context={requireContext(`${__dirname}/../../../app`)}
      location="/"
    />,
  );
  await press("Get started");
  fireEvent.changeText(screen.getByLabelText("Display name"), "Ana");
  fireEvent.press(screen.getByRole("button", { name: "Create identity" }));
  await fireEventAsync.press(await see("Deck under water"));
  await see(/^Content unchanged since signed by key/);
  await screen.findByLabelText("Photo attached to the post");
  await press("Mute author");
  await press("Mute");
  await see(/^No posts yet/);

  await press("Write a post");
  await see("Sign & Publish");
  await press("Close");
  for (const [tab, words] of [
    ["Nearby", "Discovery"],
    ["Connections", "No connections yet"],
    ["Archive", /passcode|locked/],
    ["Settings", "Edit name"],
  ]) {
    await press(tab, "tab");
    await screen.findAllByText(words, {}, PATIENT);
  }
  await press("Muted authors");
  await press(/Unmute/);
  await see("Nobody is muted");
});
