import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** On Android this also blocks screenshots: one flag does both. */
export function hideInAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === "android")
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  return hidden
    ? enableAppSwitcherProtectionAsync(FULL_BLUR)
    : disableAppSwitcherProtectionAsync();
}
