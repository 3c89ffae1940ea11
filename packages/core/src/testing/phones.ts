import * as nodeCrypto from "node:crypto";
import { openPhone } from "../phone";
import { memoryStorage, nodeStyleCrypto, systemClock } from "../ports";
import type { Phone, PhoneOptions, PhonePorts } from "../phone";
import type { SignedRecord } from "../records";
import type { Arrival, Verdict } from "../store";

export const crypto = nodeStyleCrypto(nodeCrypto);

export function testPorts(overrides: Partial<PhonePorts> = {}): PhonePorts {
  const clock = systemClock({
    uptime: () => performance.now(),
    uptimeOrigin: "test",
  });
  return { crypto, clock, ...memoryStorage(), ...overrides };
}

/** An onboarded phone in memory. `openPhone(phone.ports)` restarts it. */
export async function testPhone(
  name = "Tester",
  options: PhoneOptions & { ports?: Partial<PhonePorts> } = {},
): Promise<Phone> {
  const phone = await openPhone(testPorts(options.ports), options);
  await phone.identity.create(name);
  return phone;
}

/** Hands records to a phone as one neighbour would. */
export async function deliver(
  phone: Phone,
  records: readonly SignedRecord[],
  facts: Omit<Arrival, "record"> = {},
): Promise<Verdict[]> {
  const route = {
    origin: "nearby",
    contact: phone.intake.newContact(),
  } as const;
  const batches: Promise<Verdict[]>[] = [];
  for (let start = 0; start < records.length; start += 256) {
    const batch = records
      .slice(start, start + 256)
      .map((record) => ({ record, hops: 1, ...facts }));
    batches.push(phone.intake.admit(batch, route));
  }
  return (await Promise.all(batches)).flat();
}
