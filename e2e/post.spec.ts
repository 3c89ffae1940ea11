import { readFileSync } from "node:fs";
import { fingerprintOf } from "@osf/core/records";
import { Author, crypto, deliver, idOf, testJpeg } from "@osf/core/testing";
import JSZip from "jszip";
import { expect, postSaying, test, turnOnNearby } from "./support";
import { button, dialogButton, shown } from "./support/privateSteps";
import type { Town } from "./support";
import type { SignedRecord } from "@osf/core/records";

const author = new Author();

async function openOn(town: Town, post: SignedRecord) {
  const phone = await town.addPhone({ name: "Ana", open: false });
  await phone.seed([post]);
  await phone.open(`/post/${idOf(post)}`);
  return phone;
}

test("detail gives the key, algorithm and hash, and checks the stored bytes afresh", async ({
  town,
}) => {
  const post = author.post({ text: "The bridge is closed." });
  const phone = await openOn(town, post);
  const { page } = phone;
  const wording = `Content unchanged since signed by key ▸${fingerprintOf(crypto, author.publicKey)}. This does not confirm the claim or the person's identity.`;
  for (const words of [wording, author.publicKey, "Ed25519", idOf(post)])
    await expect(page.getByText(words, { exact: true })).toBeVisible();

  await phone.withCore(({ store }, id) => {
    const key = `post/${store.posts.held(id)!.slot}`;
    const bytes = store.vault.get(key)!;
    bytes[bytes.length - 3] = "?".charCodeAt(0);
    return store.vault.write([[key, bytes]]);
  }, idOf(post));
  await phone.open(`/post/${idOf(post)}`);
  await expect(shown(page, "Invalid signature")).toBeVisible();
  await expect(shown(page, "Content unchanged")).toHaveCount(0);
});

test("a link opens only after its real host is shown", async ({ town }) => {
  const links = ["https://bank.example@аpple.example/login"];
  const { page } = await openOn(
    town,
    author.post({ links, source: "javascript:alert(1)" }),
  );
  await page.context().route(/\.example\//, (route) => route.abort());
  const opened = await page.evaluateHandle(() => {
    const urls: string[] = [];
    window.open = (url) => (urls.push(String(url)), null);
    return urls;
  });
  await expect(page.getByRole("button", { name: /Open link/ })).toHaveCount(1);
  await button(page, "Open link to xn--pple-43d.example").click();
  await expect(page.getByRole("dialog")).toContainText(
    "can imitate another site",
  );
  expect(await opened.jsonValue()).toEqual([]);
  await dialogButton(page, "Open").click();
  await expect
    .poll(() => opened.jsonValue())
    .toEqual(["https://xn--pple-43d.example/login"]);
});

test("a post is exported before its photo arrives, and the bundle names the photo", async ({
  town,
}) => {
  const { hash } = testJpeg();
  const { page } = await openOn(town, author.post({ photoHash: hash }));
  const download = page.waitForEvent("download");
  await button(page, "Export evidence").click();
  await expect(shown(page, "Exported without 1 photo")).toBeVisible();
  const zip = await JSZip.loadAsync(
    readFileSync(await (await download).path()),
  );
  expect(zip.file("photo.jpg")).toBeNull();
  expect(await zip.file("README.txt")!.async("string")).toContain(hash);
});

test("deleting says that copies remain, and a neighbour does not bring the post back", async ({
  town,
}) => {
  const post = author.post({ text: "Regretted" });
  const phone = await openOn(town, post);
  const { page } = phone;
  await button(page, "Delete from this phone").click();
  await expect(page.getByRole("dialog")).toContainText(
    "Copies elsewhere remain",
  );
  await dialogButton(page, "Cancel").click();
  await expect(shown(page, "Content unchanged")).toBeVisible();
  await button(page, "Delete from this phone").click();
  await dialogButton(page, "Delete").click();
  await expect(shown(page, "No posts yet")).toBeVisible();

  await town.addPeer("Ben", (ben) =>
    deliver(ben, [post, author.post({ text: "Welcome" })]),
  );
  await turnOnNearby(page);
  await expect(postSaying(page, "Welcome")).toBeVisible({ timeout: 60_000 });
  expect(await phone.storedText()).not.toContain("Regretted");
  await phone.open(`/post/${idOf(post)}`);
  await expect(shown(page, "You deleted this post")).toBeVisible();
});
