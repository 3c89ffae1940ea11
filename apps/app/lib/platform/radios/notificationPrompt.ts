const ANDROID_13 = 33;

/** Whether the foreground service's notification needs the user's consent. */
export function hasNotificationPrompt(apiLevel: number): boolean {
  return apiLevel >= ANDROID_13;
}
