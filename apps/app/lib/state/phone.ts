import { openPhone } from "@osf/core/phone";
import { createContext, useContext } from "react";
import { create } from "zustand";
import { createPhonePorts } from "../platform/phonePorts";
import { loadSettings } from "../platform/settings";
import { watchStore } from "./storeChanges";
import type { Phone, PhonePorts } from "@osf/core/phone";

/** Starts work in the background, and returns the way to stop it. */
export type Service = (phone: Phone) => () => unknown;

type Boot =
  | { status: "opening" }
  | { status: "open"; phone: Phone }
  | { status: "failed"; error: unknown };

export const useBoot = create<Boot>(() => ({ status: "opening" }));

export const PhoneContext = createContext<Phone | undefined>(undefined);

/** Screens are only ever drawn over an open phone. */
export function usePhone(): Phone {
  return useContext(PhoneContext)!;
}

interface Lifecycle {
  /** Runs before each opening of the store. */
  prepare(ports: PhonePorts): Promise<void>;
  startServices: Service;
}

let lifecycle: Lifecycle;
let close: (() => Promise<void>) | undefined;

async function open(before?: (ports: PhonePorts) => Promise<void>) {
  const ports = await createPhonePorts();
  const { safetyKeys } = loadSettings();
  await before?.(ports);
  await lifecycle.prepare(ports);
  const phone = await openPhone(ports, { safetyKeys });
  let stopServices: (() => unknown) | undefined;
  const startOnceOnboarded = () => {
    if (phone.identity.publicKey)
      stopServices ??= lifecycle.startServices(phone);
  };
  phone.store.events.on("changed", startOnceOnboarded);
  const unwatch = watchStore(phone.store);
  close = async () => {
    phone.store.events.off("changed", startOnceOnboarded);
    unwatch();
    await stopServices?.();
    await phone.close();
  };
  startOnceOnboarded();
  return phone;
}

/**
 * Takes down every screen and service, closes the store, runs `whileClosed`
 * and opens the phone afresh. A failure on the way shows the boot screen.
 */
export async function restartPhone(
  whileClosed?: (ports: PhonePorts) => Promise<void>,
): Promise<void> {
  useBoot.setState({ status: "opening" }, true);
  try {
    const closing = close?.();
    close = undefined;
    await closing;
    useBoot.setState({ status: "open", phone: await open(whileClosed) }, true);
  } catch (error) {
    useBoot.setState({ status: "failed", error }, true);
  }
}

export function bootPhone(steps: Lifecycle): Promise<void> {
  lifecycle = steps;
  return restartPhone();
}
