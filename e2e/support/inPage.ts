// Bundled apart and run in the browser, so that the app needs no test hooks.
import { fromBase64, toBase64, toHex, toUtf8 } from "@osf/core/bytes";
import { openPhone } from "@osf/core/phone";
import { SECRET_NAMES } from "@osf/core/ports";
import { recordFromJson } from "@osf/core/records";
import { Vault } from "@osf/core/store";
import { openBrowserStorage } from "../../apps/app/lib/platform/browser/database";
import { clock } from "../../apps/app/lib/platform/clock.web";
import { crypto } from "../../apps/app/lib/platform/crypto.web";
import {
  probePrimitives,
  probeVerdicts,
} from "../../apps/app/lib/platform/testing/cryptoProbe";
import type { Phone } from "@osf/core/phone";
import type { RecordJson } from "@osf/core/records";
import type { Arrival, Origin } from "@osf/core/store";

export type SeedFacts = Omit<Arrival, "record"> & { origin?: Origin };

const BATCH = 500;

export async function open(name: string, safetyKeys: string[]): Promise<Phone> {
  const storage = await openBrowserStorage(name);
  return openPhone({ clock, crypto, ...storage }, { safetyKeys });
}

/** Resolves to how many the gate accepted. */
export async function admit(
  phone: Phone,
  recordsJson: string,
  photos: string[],
  { origin = "nearby", ...facts }: SeedFacts,
): Promise<number> {
  const arrivals = (JSON.parse(recordsJson) as RecordJson[]).map((json) => ({
    record: recordFromJson(json),
    hops: 1,
    ...facts,
  }));
  const route = { origin, contact: phone.intake.newContact() };
  let accepted = 0;
  for (let start = 0; start < arrivals.length; start += BATCH) {
    const verdicts = await phone.intake.admit(
      arrivals.slice(start, start + BATCH),
      route,
    );
    accepted += verdicts.filter(({ status }) => status === "accepted").length;
  }
  for (const bytes of photos.map(fromBase64))
    await phone.store.photos.receive(
      toHex(crypto.sha256(bytes)),
      bytes,
      route.contact,
    );
  return accepted;
}

/** Every stored value and file, decrypted, in base64. Writes nothing. */
export async function readEverything(
  name: string,
): Promise<Record<string, string>> {
  const storage = await openBrowserStorage(name);
  const found: Record<string, string> = {};
  const keep = (key: string, bytes: Uint8Array | undefined) => {
    if (bytes) found[key] = toBase64(bytes);
  };

  for (const file of await storage.files.list())
    keep(`files/${file}`, await storage.files.read(file));
  for (const storeName of ["main", "archive"] as const) {
    const raw = await storage.stores.open(storeName);
    if (raw.keys("").length === 0) continue;
    const vault = await Vault.open({ crypto, ...storage }, storeName);
    for (const key of raw.keys(""))
      keep(`${storeName}/${key}`, vault.get(key) ?? raw.get(key));
    for (const file of await storage.files.list())
      keep(`files/${file}`, await vault.readFile(file));
  }

  const texts = [
    ...Object.entries(localStorage).map(([key, value]) => [
      `localStorage/${key}`,
      value,
    ]),
    ...Object.entries(sessionStorage).map(([key, value]) => [
      `sessionStorage/${key}`,
      value,
    ]),
  ];
  for (const secret of SECRET_NAMES)
    texts.push([`secrets/${secret}`, await storage.secrets.get(secret)]);
  for (const [key, text] of texts) if (text) keep(key, toUtf8(text));
  return found;
}

export const probeCrypto = () =>
  Promise.all([probePrimitives(crypto), probeVerdicts(crypto)]);
