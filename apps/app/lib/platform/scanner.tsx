import { Camera, CameraView } from "expo-camera";
import { Linking } from "react-native";

export const canScan: boolean = true;

export async function allowCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export function openCameraSettings(): Promise<void> {
  return Linking.openSettings();
}

export interface ScannerProps {
  label: string;
  /** Called many times a second for as long as a code is in view. */
  onScan(text: string): void;
  onError(): void;
}

export function Scanner({ label, onScan, onError }: ScannerProps) {
  return (
    <CameraView
      accessible
      aria-label={label}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={{ width: "100%", aspectRatio: 1 }}
    />
  );
}
