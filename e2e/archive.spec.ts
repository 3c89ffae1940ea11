import { readFileSync } from "node:fs";
import { Author, idOf, testJpeg } from "@osf/core/testing";
import JSZip from "jszip";
import { expect, expectAccessible, openTab, postSaying, test } from "./support";
import {
  button,
  dialogButton,
  PASSCODE,
  seedArchive,
  shown,
  unlockArchive,
} from "./support/privateSteps";

const author = new Author();

test("acceptance check 7: after a relaunch the archive asks to be unlocked, then lists the post", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  const photo = testJpeg();
  const post = author.post({
    text: "Water at the door",
    photoHash: photo.hash,
  });
  await phone.seed([author.name("Cleo"), post], { photos: [photo.bytes] });
  await phone.open(`/post/${idOf(post)}`);
  await button(page, "Archive").click();
  await page.getByLabel("New passcode").fill("۲۴۶۸۱۰");
  await page.getByLabel("Repeat the passcode").fill(PASSCODE);
  await page.getByLabel("Note (optional)").fill("For the inquiry");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(shown(page, "Saved to the archive")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  // While it is locked, a saved post looks like any other.
  await expect(button(page, "Archive")).toBeVisible();
  await phone.withCore(({ store }, id) => store.posts.delete(id), idOf(post));

  await phone.open();
  await openTab(page, "Archive");
  await expect(shown(page, "The archive is locked")).toBeVisible();
  await expect(page.getByText("Water at the door")).toHaveCount(0);
  await expectAccessible(page);
  await unlockArchive(page);
  const saved = postSaying(page, "Water at the door");
  await expect(saved).toContainText("Cleo");
  await expect(saved).toContainText("For the inquiry");
  await expect(saved.locator("img")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Lock the archive").click();
  await expect(page.getByText("Water at the door")).toHaveCount(0);
  await unlockArchive(page);
  await button(page, "Remove").click();
  await dialogButton(page, "Remove").click();
  await expect(shown(page, "Nothing saved yet")).toBeVisible();
  expect(await phone.storedText()).not.toMatch(/inquiry|archived-/);
});

test("the archive locks in the background, and wrong passcodes bring a wait that outlasts a relaunch", async ({
  phone,
}) => {
  const { page } = phone;
  await openTab(page, "Archive");
  await page.getByLabel("New passcode").fill(PASSCODE);
  await page.getByLabel("Repeat the passcode").fill(PASSCODE);
  await button(page, "Set passcode").click();
  await expect(shown(page, "Nothing saved yet")).toBeVisible();

  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" });
    document.dispatchEvent(new Event("visibilitychange"));
  });
  for (let tries = 0; tries < 3; tries++) {
    await unlockArchive(page, "000000");
    await expect(page.getByRole("alert")).toHaveText("Wrong passcode.");
  }
  await phone.open("/archive");
  await expect(shown(page, "Too many wrong passcodes")).toBeVisible();
  await expect(button(page, "Unlock")).toBeDisabled();
});

test("exporting 100 posts with photos shows progress, can be cancelled, and leaves notes out", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  const photos = Array.from({ length: 100 }, () => testJpeg(40_000));
  const posts = photos.map(({ hash }) => author.post({ photoHash: hash }));
  await seedArchive(phone, posts, { photos: photos.slice(1) });
  await phone.open("/archive");
  await unlockArchive(page);
  const downloads: unknown[] = [];
  page.on("download", (download) => downloads.push(download));

  // Watched from inside the page, so that the export cannot finish first.
  const watcher = await page.evaluateHandle(() => ({
    cancelledAt: new Promise<number>((resolve) => {
      const observer = new MutationObserver(() => {
        const bar = document.querySelector("[role=progressbar]");
        const percent = Number(bar?.getAttribute("aria-valuenow"));
        if (!percent) return;
        observer.disconnect();
        (bar!.nextElementSibling as HTMLElement).click();
        resolve(percent);
      });
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
    }),
  }));
  await button(page, "Export 100 posts").click();
  expect(await watcher.evaluate(({ cancelledAt }) => cancelledAt)).toBeLessThan(
    100,
  );

  const downloading = page.waitForEvent("download");
  await button(page, "Export 100 posts").click();
  const zip = await JSZip.loadAsync(
    readFileSync(await (await downloading).path()),
  );
  expect([
    zip.file(/post\.json$/).length,
    zip.file(/photo\.jpg$/).length,
  ]).toEqual([100, 99]);
  expect(await zip.file("README.txt")!.async("string")).toContain(
    idOf(posts[0]!),
  );
  for (const file of zip.file(/\.(txt|jsonl?)$/))
    expect(await file.async("string")).not.toContain("private note");
  expect(downloads).toHaveLength(1);

  await page.getByRole("checkbox", { name: "Select" }).first().click();
  await expect(button(page, "Export 1 selected")).toBeVisible();
});
