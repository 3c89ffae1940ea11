import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { MAX_THREAD_BYTES } from "@osf/core/connections";
import { Author, idOf } from "@osf/core/testing";
import {
  expect,
  expectAccessible,
  openTab,
  test,
  turnOnNearby,
} from "./support";
import {
  addCode,
  button,
  dialogButton,
  linkProfile,
  openThread,
  ownCode,
  say,
  seedThread,
  shown,
} from "./support/privateSteps";
import type { Page } from "@playwright/test";

const SECRET = "The key is under the mat";

async function connectAndWrite(ana: Page, ben: Page) {
  await addCode(ana, await ownCode(ben));
  await openThread(ana);
  await ana.getByLabel("Message", { exact: true }).fill(SECRET);
  await expect(button(ana, "Send")).toBeDisabled();

  await expect(button(ben, "Accept")).toBeVisible();
  await expectAccessible(ben);
  await button(ben, "Accept").click();
  await button(ana, "Send").click();
  await expect(shown(ben, "New private message")).toBeVisible();
  await expect(shown(ben, "1 new")).toBeVisible();
  await openThread(ben);
  await expect(shown(ben, SECRET)).toBeVisible();
  await expect(shown(ana, "· Delivered")).toBeVisible();
}

test("acceptance check 8: a private message follows acceptance, nearby with no accounts", async ({
  town,
}) => {
  const ana = await town.addPhone({ name: "Ana" });
  const ben = await town.addPhone({ name: "Ben" });
  await Promise.all([turnOnNearby(ana.page), turnOnNearby(ben.page)]);
  await connectAndWrite(ana.page, ben.page);
  await expectAccessible(ana.page);
});

test("acceptance check 8: a private message follows acceptance, by relay alone", async ({
  town,
}) => {
  const ana = await town.addPhone({ name: "Ana", internet: true });
  const ben = await town.addPhone({ name: "Ben", internet: true });
  for (const { page } of [ana, ben]) await linkProfile(page);
  await connectAndWrite(ana.page, ben.page);

  // The server holds this one until Ben is back.
  ben.setInternet(false);
  await ben.open("/connections");
  await say(ana.page, "Bring the spare lamp");
  await expect(shown(ana.page, "1 message waiting")).toBeVisible();
  await ana.open("/connections");
  const serverDisk = readdirSync(town.dataDir, {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) =>
      readFileSync(join(parentPath, name), "latin1"),
    )
    .join();
  expect(serverDisk).toContain("letter:");
  expect(serverDisk).not.toMatch(/under the mat|spare lamp/);

  ben.setInternet(true);
  await openThread(ben.page);
  await expect(shown(ben.page, "Bring the spare lamp")).toHaveCount(1);
});

test("a request and then a message, each made while apart, arrive once over Bluetooth after a restart", async ({
  town,
}) => {
  const post = new Author().post({ text: "The pharmacy has insulin" });
  const ana = await town.addPhone({ name: "Ana", radio: { platform: "ios" } });
  const ben = await town.addPhone({ name: "Ben" });
  ana.setInRange(ben, false);
  await Promise.all([turnOnNearby(ana.page), turnOnNearby(ben.page)]);
  await addCode(ana.page, await ownCode(ben.page));
  await ana.open("/connections");
  await expect(shown(ana.page, "Waiting for an answer")).toBeVisible();
  ana.setInRange(ben, true);
  await button(ben.page, "Accept").click();
  await expect(shown(ana.page, /^Accepted$/)).toBeVisible();

  ana.setInRange(ben, false);
  // Too old to travel by itself, so only the private thread can bring it.
  await ana.seed([post], { ageMs: 8 * 86_400_000 });
  await ana.open(`/post/${idOf(post)}`);
  await button(ana.page, "Share to connection").click();
  await dialogButton(ana.page, /Ben/).click();
  await expect(shown(ana.page, "Added to your private thread")).toBeVisible();
  await ana.open("/connections");
  await openThread(ana.page);
  await say(ana.page, SECRET);
  await expect(shown(ana.page, "Delivers when nearby")).toBeVisible();
  await ana.page.reload();
  await expect(shown(ana.page, "Not delivered yet")).toHaveCount(2);

  ana.setInRange(ben, true);
  await expect(shown(ana.page, "· Delivered")).toHaveCount(2, {
    timeout: 60_000,
  });
  await openThread(ben.page);
  await expect(shown(ben.page, SECRET)).toHaveCount(1);
  await button(ben.page, /The pharmacy has insulin/).click();
  await expect(shown(ben.page, "Content unchanged since signed")).toBeVisible();
});

test("one's own code, a damaged code and a repeated code each get their own message", async ({
  town,
  phone: { page },
}) => {
  const theirs = await ownCode((await town.addPhone({ name: "Ben" })).page);
  const mine = await ownCode(page);
  await expectAccessible(page);
  await button(page, "My code").click();
  await expectAccessible(page);
  await dialogButton(page, "Close").click();

  await button(page, "Add by code").click();
  for (const [typed, message] of [
    [mine, "That is your own code"],
    [theirs.slice(0, -1), "That code is damaged"],
    ["hello", "That is not a connection code"],
  ] as const) {
    await page.getByLabel("Their connection code").fill(typed);
    await button(page, "Send request").click();
    await expect(page.getByRole("alert")).toContainText(message);
  }
  await expectAccessible(page);
  await dialogButton(page, "Cancel").click();

  await addCode(page, theirs.toLowerCase().replaceAll(" ", "\n"));
  await addCode(page, theirs);
  await expect(shown(page, "You have already asked this person")).toBeVisible();
  await expect(
    page.getByRole("button", { name: /Key fingerprint/ }),
  ).toHaveCount(1);
});

test("a long thread opens at its end, pages back, and keeps unsent text", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  await seedThread(
    phone,
    Array.from({ length: 120 }, (_, i) => `Message ${i}.`),
  );
  await phone.open("/connections");
  await openThread(page);
  await expect(shown(page, "Message 119.")).toBeInViewport();

  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -2_000);
    await expect(shown(page, "Message 0.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await page.getByLabel("Message", { exact: true }).fill("Half a thought");
  await button(page, "Back").click();
  await openThread(page);
  await button(page, "Send").click();
  await expect(shown(page, "Not delivered yet")).toBeInViewport();
  await expect(shown(page, "Half a thought")).toBeInViewport();
  await expect(button(page, "Send again")).toBeInViewport();
});

test("a full thread says so, and takes messages again once it is cleared", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  await seedThread(
    phone,
    Array.from({ length: 60 }, (_, i) => `Message ${i}.`),
  );
  await phone.withCore(({ store: { vault } }, bytes) => {
    const key = vault.keys("connection/")[0]!;
    const full = JSON.stringify({ ...vault.getJson<object>(key), bytes });
    return vault.write([[key, new TextEncoder().encode(full)]]);
  }, MAX_THREAD_BYTES);
  await phone.open("/connections");
  await openThread(page);
  await expect(button(page, "Clear thread")).toBeInViewport({ ratio: 1 });
  await page.getByLabel("Message", { exact: true }).fill("One more");
  await button(page, "Send").click();
  await expect(shown(page, "Clear it to write more")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Clear thread").click();
  await dialogButton(page, "Clear").click();
  await expect(shown(page, "No messages yet")).toBeVisible();
  await button(page, "Send").click();
  await expect(shown(page, "Not delivered yet")).toHaveCount(1);
  expect(await phone.storedText()).not.toContain("Message 59.");
});

test("a request by relay arrives when its recipient links a profile later", async ({
  town,
}) => {
  const ana = await town.addPhone({ name: "Ana", internet: true });
  const ben = await town.addPhone({ name: "Ben", internet: true });
  await linkProfile(ana.page);
  await addCode(ana.page, await ownCode(ben.page));
  await linkProfile(ben.page);
  await openTab(ben.page, "Connections");
  await expect(button(ben.page, "Accept")).toBeVisible({ timeout: 60_000 });
});
