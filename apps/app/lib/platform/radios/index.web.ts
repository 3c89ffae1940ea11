import { remotePort } from "../browser/demoLink";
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
  openSettings: (page) => system.openSettings(page),
};
