import { remotePort } from "./browser/demoLink";
import type { RadioEvents } from "@osf/core/nearby/links";
import type { Cancel } from "@osf/core/ports";
import type { Network } from "@osf/core/sync";

const network = remotePort<
  RadioEvents<Network> & { announce(): Promise<void> }
>("network");

/** Follows this phone's Internet switch on the demo page. */
export function watchNetwork(listener: (state: Network) => void): Cancel {
  const unsubscribe = network.subscribe(listener);
  void network.announce();
  return unsubscribe;
}
