import { BleManager, State } from "react-native-ble-plx";
import type { BleError } from "react-native-ble-plx";

let manager: BleManager | undefined;

/** Made on first use, since on iOS that raises the permission prompt. */
export function bleManager(): BleManager {
  manager ??= new BleManager({
    restoreStateIdentifier: "nearby-central",
    // A link's keys died with the last process, so a restored one is no use.
    restoreStateFunction: (restored) =>
      restored?.connectedPeripherals.forEach(({ id }) =>
        bleManager()
          .cancelDeviceConnection(id)
          .catch(() => {}),
      ),
  });
  return manager;
}

/** A new manager on iOS refuses all work until it has learnt the state. */
export function bleStateKnown(): Promise<void> {
  return new Promise((resolve) => {
    const watching = bleManager().onStateChange((state) => {
      if (state === State.Unknown) return;
      watching.remove();
      resolve();
    }, true);
  });
}

/** Codes only: the library's messages name the neighbour's address. */
export function describeBleError(error: unknown): string {
  const { errorCode, attErrorCode, androidErrorCode, iosErrorCode } =
    error as Partial<BleError>;
  const status = androidErrorCode ?? attErrorCode ?? iosErrorCode ?? "none";
  return `Bluetooth error ${errorCode ?? "unknown"}, status ${status}`;
}

export function rethrowBleError(error: unknown): never {
  throw new Error(describeBleError(error));
}
