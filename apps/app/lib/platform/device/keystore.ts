import * as SecureStore from "expo-secure-store";

// Nearby runs with the screen locked, and no key may leave in a backup.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const keystore = {
  get: async (name: string) =>
    (await SecureStore.getItemAsync(name, OPTIONS)) ?? undefined,
  set: (name: string, value: string) =>
    SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name: string) => SecureStore.deleteItemAsync(name, OPTIONS),
};
