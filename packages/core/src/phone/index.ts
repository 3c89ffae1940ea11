import { Feed } from "../feed";
import { Identity } from "../identity";
import { createGate } from "../records";
import { DEFAULT_CAPS, Intake, Store, Vault } from "../store";
import type { ClockPort, CryptoPort, StoragePorts } from "../ports";
import type { Gate } from "../records";
import type { Caps } from "../store";

export interface PhonePorts extends StoragePorts {
  clock: ClockPort;
  crypto: CryptoPort;
}

export interface PhoneOptions {
  /** The keys whose safety updates this phone obeys. */
  safetyKeys?: readonly string[];
  caps?: Partial<Caps>;
}

/** One phone's data and rules. The app, `osf` and the simulator all run this. */
export interface Phone {
  ports: PhonePorts;
  gate: Gate;
  store: Store;
  intake: Intake;
  identity: Identity;
  feed: Feed;
  /** Waits for writes under way, and refuses any more. */
  close(): Promise<void>;
}

export async function openPhone(
  ports: PhonePorts,
  options: PhoneOptions = {},
): Promise<Phone> {
  const vault = await Vault.open(ports, "main");
  const gate = createGate(ports.crypto, options.safetyKeys ?? []);
  const store: Store = new Store(
    vault,
    ports,
    { ...DEFAULT_CAPS, ...options.caps },
    () => identity.publicKey,
  );
  const intake = new Intake(gate, store, ports.clock);
  const identity = new Identity(ports, store, intake);
  const feed = new Feed(ports, store, gate);

  const salvaged = store.posts.salvage().map((record) => ({ record }));
  if (salvaged.length > 0)
    await intake.admit(salvaged, {
      origin: "nearby",
      contact: intake.newContact(),
    });

  return {
    ports,
    gate,
    store,
    intake,
    identity,
    feed,
    close: () => vault.close(),
  };
}
