import { testPhone } from "@osf/core/testing";
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import {
  authenticateAsync,
  getEnrolledLevelAsync,
} from "expo-local-authentication";
import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
} from "expo-screen-capture";
import { AppState } from "react-native";
import { startArchive, useArchive } from "../../state/archive";
import { Unlock } from "./Unlock";
import type { AppStateStatus } from "react-native";

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));
jest.mock("@expo/vector-icons/Ionicons", () => () => null);

let stop: () => unknown;
afterEach(async () => {
  await stop();
  jest.clearAllMocks();
});

async function showUnlock({ screenLock = true }) {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(screenLock ? 1 : 0);
  AppState.currentState = "active";
  stop = startArchive(await testPhone());
  await waitFor(() => expect(useArchive.getState().archive).toBeDefined());
  const archive = useArchive.getState().archive!;
  render(<Unlock archive={archive} />);
  return archive.lock;
}

async function pressUnlock(success: boolean) {
  jest
    .mocked(authenticateAsync)
    .mockResolvedValue(
      success ? { success } : { success, error: "user_cancel" },
    );
  const button = await screen.findByRole("button", { name: "Unlock" });
  await act(async () => fireEvent.press(button));
}

function moveApp(state: AppStateStatus) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
}

test("the phone's own lock opens the archive, and cancelling its prompt does not", async () => {
  const lock = await showUnlock({});
  await pressUnlock(false);
  expect(lock.isOpen).toBe(false);
  await pressUnlock(true);
  expect(lock.isOpen).toBe(true);
});

test("a phone with no screen lock must choose a passcode", async () => {
  await showUnlock({ screenLock: false });
  expect(await screen.findByText("Choose a passcode")).toBeTruthy();
  expect(screen.queryByRole("button", { name: "Unlock" })).toBeNull();
});

test("the archive locks in the background, and stays hidden in the app switcher until the app is back", async () => {
  const lock = await showUnlock({});
  await pressUnlock(true);
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);

  moveApp("inactive");
  moveApp("background");
  expect(lock.isOpen).toBe(false);
  expect(disableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
  moveApp("active");
  expect(disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
});
