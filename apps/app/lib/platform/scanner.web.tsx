import type { ScannerProps } from "./scanner";

// expo-camera's web scanner loads from a CDN, so here a code is pasted.
export const canScan: boolean = false;
export const allowCamera = async (): Promise<boolean> => false;
export const openCameraSettings = async (): Promise<void> => {};
export const Scanner = (_props: ScannerProps) => null;
