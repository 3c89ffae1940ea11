import { remotePort } from "../browser/demoLink";
import { phoneName } from "../browser/phoneName";
import type { Radios } from "./types";

const system = remotePort<Pick<Radios, "openSettings">>("system");

export const radios: Radios = {
  ports: {
    conditions: remotePort("conditions"),
    central: remotePort("central"),
    peripheral: remotePort("peripheral"),
    wifi: remotePort("wifi"),
  },
  // A page keeps running for as long as it is open.
  background: { start: async () => {}, stop: async () => {} },
  openSettings(page) {
    // The demo page's switches are this phone's system settings.
    parent.postMessage({ phone: phoneName, settings: page }, location.origin);
    return system.openSettings(page);
  },
};
