import { Archive } from "@osf/core/archive";
import { fromUtf8, toBase64 } from "@osf/core/bytes";
import {
  connectedPair,
  Meeting,
  threadOf,
} from "@osf/core/connections/testing";
import { deliver, idOf, testPhone } from "@osf/core/testing";
import { expect } from "@playwright/test";
import { openTab } from "./steps";
import type { BrowserPhone } from "./browserPhone";
import type { SignedRecord } from "@osf/core/records";
import type { Page } from "@playwright/test";

export const PASSCODE = "246810";

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function dialogButton(page: Page, name: string | RegExp) {
  return page.getByRole("dialog").getByRole("button", { name, exact: true });
}

/** Tabs and screens further back stay in the page, so only visible text counts. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function ownCode(page: Page): Promise<string> {
  await openTab(page, "Connections");
  await button(page, "My code").click();
  const code = await shown(page, /^OSF1 /).innerText();
  await dialogButton(page, "Close").click();
  return code;
}

export async function addCode(page: Page, code: string): Promise<void> {
  await openTab(page, "Connections");
  await button(page, "Add by code").click();
  await page.getByLabel("Their connection code").fill(code);
  await button(page, "Send request").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function linkProfile(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await button(page, "Link online profile").click();
  await expect(shown(page, "Your profile is linked")).toBeVisible();
}

export async function openThread(page: Page): Promise<void> {
  await page.getByRole("button", { name: /Key fingerprint/ }).click();
  await expect(page.getByLabel("Message", { exact: true })).toBeVisible();
}

export async function say(page: Page, text: string): Promise<void> {
  const field = page.getByLabel("Message", { exact: true });
  await field.fill(text);
  await button(page, "Send").click();
  await expect(field).toHaveValue("");
}

export async function unlockArchive(page: Page, passcode = PASSCODE) {
  await page.getByLabel("Passcode", { exact: true }).fill(passcode);
  await button(page, "Unlock").click();
}

/** Gives a phone that was never opened an archive, built by core on Node. */
export async function seedArchive(
  target: BrowserPhone,
  posts: SignedRecord[],
  {
    names = [] as SignedRecord[],
    photos = [] as { hash: string; bytes: Uint8Array }[],
  } = {},
): Promise<void> {
  const source = await testPhone();
  await deliver(source, [...names, ...posts]);
  for (const { hash, bytes } of photos)
    await source.store.photos.receive(hash, bytes, 1);
  const archive = await Archive.open(source);
  await archive.lock.setPasscode(PASSCODE, PASSCODE);
  for (const post of posts) await archive.save(idOf(post), "A private note");

  const { files, secrets, stores } = source.ports;
  const store = await stores.open("archive");
  const fileNames = await source.store.vault.listFiles("archived-");
  const disk = {
    key: (await secrets.get("archive-key"))!,
    values: store
      .keys("")
      .map((key) => [key, toBase64(store.get(key)!)] as const),
    files: await Promise.all(
      fileNames.map(
        async (name) => [name, toBase64((await files.read(name))!)] as const,
      ),
    ),
  };
  await target.withCore(async ({ ports }, { key, values, files }) => {
    await ports.secrets.set("archive-key", key);
    const writes = [...values, ...files].map(([name, base64]) => {
      const text = atob(base64);
      const bytes = new Uint8Array(text.length);
      for (let i = 0; i < text.length; i++) bytes[i] = text.charCodeAt(i);
      return [name, bytes] as const;
    });
    await (
      await ports.stores.open("archive")
    ).write(writes.slice(0, values.length));
    for (const [name, bytes] of writes.slice(values.length))
      await ports.files.write(name, bytes);
  }, disk);
}

/** Gives a closed phone one thread, from two phones talking on Node. */
export async function seedThread(
  target: BrowserPhone,
  texts: string[],
): Promise<void> {
  const people = await connectedPair();
  const meeting = new Meeting(...people);
  for (const [i, text] of texts.entries()) {
    const sender = people[i % 3 === 0 ? 0 : 1];
    await sender.connections.send(threadOf(sender), text);
    await meeting.settled();
  }
  const { vault } = people[0].phone.store;
  const values = ["connection/", "message/", "received/"]
    .flatMap((prefix) => vault.keys(prefix))
    .map((key) => [key, fromUtf8(vault.get(key)!)] as const);
  await target.withCore(
    ({ store }, values) =>
      store.vault.write(
        values.map(([key, json]) => [key, new TextEncoder().encode(json)]),
      ),
    values,
  );
}
