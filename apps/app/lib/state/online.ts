import { Online } from "@osf/core/sync";
import { AppState } from "react-native";
import { create } from "zustand";
import { watchNetwork } from "../platform/network";
import { loadSettings } from "../platform/settings";
import { usePhone } from "./phone";
import type { Service } from "./phone";
import type { Phone } from "@osf/core/phone";

const useRevision = create(() => 0);
const instances = new WeakMap<Phone, Online>();

export function onlineOf(phone: Phone): Online {
  let online = instances.get(phone);
  if (!online) {
    const { serverUrl, httpsOnly } = loadSettings();
    online = new Online(phone, {
      address: serverUrl,
      httpsOnly,
      // Until the platform has said otherwise.
      network: { connected: false, metered: true },
    });
    online.events.on("changed", () =>
      useRevision.setState((revision) => revision + 1),
    );
    instances.set(phone, online);
  }
  return online;
}

export const startOnline: Service = (phone) => {
  const online = onlineOf(phone);
  online.start();
  const unwatch = watchNetwork((network) => online.setNetwork(network));
  const returning = AppState.addEventListener("change", (state) => {
    if (state === "active") online.syncUnasked();
  });
  return () => {
    unwatch();
    returning.remove();
    return online.stop();
  };
};

/** Draws the component again when the status, Global or the account changes. */
export function useOnline(): Online {
  useRevision();
  return onlineOf(usePhone());
}

/** True while our own server answers. A captive portal is offline. */
export function useIsOnline(): boolean {
  const online = onlineOf(usePhone());
  return useRevision(() => online.status().state === "online");
}
