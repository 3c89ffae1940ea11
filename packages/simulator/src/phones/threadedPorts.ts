import { COST } from "./costs";
import type { Thread } from "./thread";
import type { Random } from "../time/random";
import type { VirtualClock } from "../time/virtualClock";
import type { RadioEvents, RadioPorts } from "@osf/core/nearby/links";
import type { CryptoPort } from "@osf/core/ports";

/** Real results, from seeded randomness, at times that depend on the seed alone. */
export function threadedCrypto(
  real: CryptoPort,
  thread: Thread,
  clock: VirtualClock,
  random: Random,
): CryptoPort {
  const elsewhere = <T>(work: Promise<T>, costMs: number) => {
    clock.standStillFor(work);
    return thread.wait(costMs).then(() => work);
  };
  return {
    ...real,
    randomBytes: (length) => random.bytes(length),
    contentHash: (bytes) =>
      bytes.length * COST.hashByte < COST.radioCall
        ? Promise.resolve(real.sha256(bytes))
        : elsewhere(real.contentHash(bytes), bytes.length * COST.hashByte),
    ed25519Sign: (seed, message) =>
      elsewhere(real.ed25519Sign(seed, message), COST.signature),
    ed25519Verify: (checks) =>
      elsewhere(real.ed25519Verify(checks), checks.length * COST.signature),
    scrypt: (...args) => elsewhere(real.scrypt(...args), COST.signature),
    x25519(secret, publicKey) {
      thread.charge(COST.keyAgreement);
      return real.x25519(secret, publicKey);
    },
  };
}

function costOf(values: readonly unknown[]): number {
  const bytes = values.find((value) => value instanceof Uint8Array);
  return COST.radioCall + (bytes?.length ?? 0) * COST.radioByte;
}

/** Calls and events wait for the thread, and are charged to it. */
export function threadedRadios(radios: RadioPorts, thread: Thread): RadioPorts {
  const threaded = <Port extends RadioEvents<object>>(port: Port): Port => {
    const calls = Object.entries(port).map(([name, method]) => [
      name,
      (...args: unknown[]) =>
        new Promise((resolve) =>
          thread.run(() => {
            thread.charge(costOf(args));
            resolve(method(...args));
          }),
        ),
    ]);
    const listeners = new Set<(event: object) => void>();
    port.subscribe((event) => {
      thread.wake();
      thread.run(() => {
        thread.charge(costOf(Object.values(event)));
        for (const listener of [...listeners]) listener(event);
      });
    });
    return {
      ...Object.fromEntries(calls),
      subscribe(listener: (event: object) => void) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  };
  return {
    conditions: threaded(radios.conditions),
    central: threaded(radios.central),
    peripheral: threaded(radios.peripheral),
    wifi: threaded(radios.wifi),
  };
}
