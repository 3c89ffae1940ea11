import NetInfo from "@react-native-community/netinfo";
import type { Cancel } from "@osf/core/ports";
import type { Network } from "@osf/core/sync";

// Left on, NetInfo polls Google. Only our own server says what is online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the present state soon, and then each change. */
export function watchNetwork(listener: (state: Network) => void): Cancel {
  return NetInfo.addEventListener(({ isConnected, details }) =>
    listener({
      connected: isConnected === true,
      metered: details?.isConnectionExpensive ?? true,
    }),
  );
}
