import { remotePort } from "./browser/demoLink";
import type { NetworkState } from "./network";
import type { RadioEvents } from "@osf/core/nearby/links";
import type { Cancel } from "@osf/core/ports";

const network = remotePort<
  RadioEvents<NetworkState> & { announce(): Promise<void> }
>("network");

/** Follows this phone's Internet switch on the demo page. */
export function watchNetwork(listener: (state: NetworkState) => void): Cancel {
  const unsubscribe = network.subscribe(listener);
  void network.announce();
  return unsubscribe;
}
