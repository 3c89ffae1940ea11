import { Connections } from "@osf/core/connections";
import { create } from "zustand";
import { usePhone } from "./phone";
import { useStoreChanges } from "./storeChanges";
import type { Phone } from "@osf/core/phone";

const useRevision = create(() => 0);
const instances = new WeakMap<Phone, Connections>();

export function connectionsOf(phone: Phone): Connections {
  let connections = instances.get(phone);
  if (!connections) {
    connections = new Connections(phone);
    connections.events.on("changed", () =>
      useRevision.setState((revision) => revision + 1),
    );
    instances.set(phone, connections);
  }
  return connections;
}

/** Draws the component again when a connection or a thread changes. */
export function useConnections(): Connections {
  useRevision();
  useStoreChanges("names");
  return connectionsOf(usePhone());
}
