import { clock } from "./clock";
import { crypto } from "./crypto";
import { openStorage } from "./storage";
import type { PhonePorts } from "@osf/core/phone";

export async function createPhonePorts(): Promise<PhonePorts> {
  return { clock, crypto, ...(await openStorage()) };
}
