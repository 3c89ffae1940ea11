import { Author, deliver } from "@osf/core/testing";
import {
  expect,
  expectAccessible,
  onboard,
  openTab,
  postSaying,
  test,
  turnOnNearby,
} from "./support";
import {
  button,
  dialogButton,
  linkProfile,
  seedArchive,
  seedThread,
  shown,
} from "./support/privateSteps";
import type { Page } from "@playwright/test";

const PASSPHRASE = "correct horse battery";

async function ownFingerprint(page: Page) {
  await openTab(page, "Settings");
  await expect(button(page, "Edit name")).toBeVisible();
  return page
    .getByRole("img", { name: /Key fingerprint/ })
    .getAttribute("aria-label");
}

async function askToReset(page: Page) {
  await openTab(page, "Settings");
  await button(page, /^Advanced/).click();
  await button(page, /^Reset device identity/).click();
}

test("a backup restores the same fingerprint and name on a new phone, and a wrong passphrase changes nothing", async ({
  town,
  phone: { page },
}) => {
  const fingerprint = await ownFingerprint(page);
  await expectAccessible(page);
  await button(page, "Edit name").click();
  await page.getByLabel("Display name").fill(" ");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("1 to 40 characters");
  await page.getByLabel("Display name").fill("Ana Lima");
  await button(page, "Save").click();

  await button(page, /^Advanced/).click();
  await expectAccessible(page);
  await button(page, /^Export identity backup/).click();
  await page.getByLabel("Passphrase", { exact: true }).fill(PASSPHRASE);
  await page.getByLabel("Repeat the passphrase").fill(PASSPHRASE);
  await expectAccessible(page);
  const downloading = page.waitForEvent("download");
  await dialogButton(page, "Export").click();
  const file = await (await downloading).path();

  const fresh = await town.addPhone();
  const choosing = fresh.page.waitForEvent("filechooser");
  await button(fresh.page, "Restore a backup").click();
  await (await choosing).setFiles(file);
  const before = await fresh.storedText();
  await fresh.page.getByLabel("Passphrase").fill("incorrect horse");
  await button(fresh.page, "Restore").click();
  await expect(shown(fresh.page, "Wrong passphrase")).toBeVisible();
  expect(await fresh.storedText()).toBe(before);

  await fresh.page.getByLabel("Passphrase").fill(PASSPHRASE);
  await button(fresh.page, "Restore").click();
  await button(fresh.page, "Skip for now").click();
  expect(await ownFingerprint(fresh.page)).toBe(fingerprint);
  await expect(shown(fresh.page, "Ana Lima")).toBeVisible();
});

test("after a reset in the middle of an exchange and a relaunch, nothing old remains", async ({
  town,
}) => {
  const author = new Author();
  const phone = await town.addPhone({
    name: "Ana Lima",
    open: false,
    radio: { platform: "ios" },
  });
  const { page } = phone;
  await seedArchive(phone, [author.post()]);
  await seedThread(phone, ["The key is under the mat"]);
  const posts = Array.from({ length: 3_000 }, (_, i) =>
    author.post({ text: `Old news ${i}` }),
  );
  const peer = await town.addPeer("Cleo", (cleo) => deliver(cleo, posts));
  await phone.open();
  const oldSecrets = [...(await phone.stored())].filter(([key]) =>
    key.startsWith("secrets/"),
  );
  await turnOnNearby(page);
  await expect(postSaying(page, "Old news").first()).toBeVisible({
    timeout: 60_000,
  });
  await askToReset(page);
  await expectAccessible(page);
  await dialogButton(page, "Erase everything").click();
  await expect(button(page, "Get started")).toBeVisible();
  const passed = [...peer.phone.store.posts.entries().values()].filter(
    (post) => post.passedTo > 0,
  );
  expect(passed.length).toBeLessThan(posts.length);

  await page.reload();
  await expect(button(page, "Get started")).toBeVisible();
  const left = await phone.stored();
  expect([...left.keys()].sort()).toEqual(["main/format", "secrets/store-key"]);
  for (const [key, value] of oldSecrets)
    expect(left.get(key)).not.toEqual(value);
  await onboard(page, "Someone new");
  await expect(shown(page, "No posts yet")).toBeVisible();
});

test("reset deletes a linked account first, and warns when it cannot", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", internet: true });
  const { page } = phone;
  await linkProfile(page);
  phone.setInternet(false);
  await askToReset(page);
  await dialogButton(page, "Erase everything").click();
  await expect(
    shown(page, "Your online account could not be deleted"),
  ).toBeVisible();
  await expect(dialogButton(page, "Erase anyway")).toBeVisible();

  phone.setInternet(true);
  await phone.open();
  await askToReset(page);
  const deleting = page.waitForResponse(
    (response) => response.request().method() === "DELETE",
  );
  await dialogButton(page, "Erase everything").click();
  expect((await deleting).ok()).toBe(true);
  await onboard(page, "Someone new");
});
