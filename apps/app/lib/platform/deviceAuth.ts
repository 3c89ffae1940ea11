import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";

/** A face, a finger, or the PIN or pattern of the phone's own lock screen. */
export async function hasDeviceAuth(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export async function authenticate(promptMessage: string): Promise<boolean> {
  return (await authenticateAsync({ promptMessage })).success;
}
