import { device } from "./device";

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export async function getItemAsync(name: string): Promise<string | null> {
  const item = device.keychain.get(name);
  if (
    item &&
    device.locked &&
    item.accessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  )
    throw new Error("User interaction is not allowed.");
  return item?.value ?? null;
}

export async function setItemAsync(
  name: string,
  value: string,
  options?: { keychainAccessible?: number },
) {
  if (!/^[\w.-]+$/.test(name))
    throw new Error("Invalid key provided to SecureStore.");
  device.keychain.set(name, { value, accessible: options?.keychainAccessible });
}

export async function deleteItemAsync(name: string) {
  device.keychain.delete(name);
}
