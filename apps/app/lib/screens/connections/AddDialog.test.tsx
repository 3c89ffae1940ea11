import { Connections } from "@osf/core/connections";
import { testPhone } from "@osf/core/testing";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { Linking } from "react-native";
import { connectionsOf } from "../../state/connections";
import { PhoneContext } from "../../state/phone";
import { AddDialog } from "./AddDialog";

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: "CameraView",
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("../../platform/phonePorts", () => ({}));
jest.mock("@expo/vector-icons/Ionicons", () => () => null);

async function startScanning({ granted }: { granted: boolean }) {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted } as never);
  const phone = await testPhone();
  const onClose = jest.fn();
  render(
    <PhoneContext value={phone}>
      <AddDialog onClose={onClose} />
    </PhoneContext>,
  );
  await act(async () =>
    fireEvent.press(screen.getByRole("button", { name: "Scan a QR code" })),
  );
  return { connections: connectionsOf(phone), onClose };
}

test("a code that the camera reports 30 times makes one request", async () => {
  const { connections, onClose } = await startScanning({ granted: true });
  const data = new Connections(await testPhone("Ben")).ownCode();
  const { onBarcodeScanned } = screen.getByLabelText(/Camera view/).props;
  await act(async () => {
    for (let i = 0; i < 30; i++) onBarcodeScanned({ data });
    await new Promise((closed) => onClose.mockImplementation(closed));
  });
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(connections.peers()).toMatchObject([{ state: "pending_out" }]);
});

test("a refused camera offers the settings, and pasting", async () => {
  await startScanning({ granted: false });
  fireEvent.press(screen.getByRole("button", { name: "Open settings" }));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText("Their connection code")).toBeTruthy();
});
