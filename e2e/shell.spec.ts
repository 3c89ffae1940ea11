import { Author, idOf } from "@osf/core/testing";
import { expect, expectAccessible, openTab, postSaying, test } from "./support";
import { button, dialogButton, shown } from "./support/privateSteps";

test("onboarding warns, refuses a bad name, and then follows the link that opened the app", async ({
  town,
}) => {
  const phone = await town.addPhone({ open: false });
  const { page } = phone;
  const post = new Author().post({ text: "Linked news" });
  await phone.seed([post]);
  await phone.open(`/post/${idOf(post)}`);
  await button(page, "Get started").waitFor();
  await expectAccessible(page);
  await button(page, "Get started").click();
  await expect(shown(page, "Public posts cannot be recalled")).toBeVisible();
  for (const name of ["   ", "x".repeat(41)]) {
    await page.getByLabel("Display name").fill(name);
    await button(page, "Create identity").click();
    await expect(page.getByRole("alert")).toHaveText(
      "A name is 1 to 40 characters.",
    );
  }
  await expectAccessible(page);
  await page.getByLabel("Display name").fill("🌊".repeat(40));
  await button(page, "Create identity").dblclick();
  await expect(shown(page, "You are ready")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Skip for now").click();
  await expect(shown(page, "Content unchanged")).toBeVisible();
  await button(page, "Back").click();
  await expect(postSaying(page, "Linked news")).toBeVisible();
});

test("a store that will not open names the cause, and can be tried again or reset", async ({
  phone,
}) => {
  const { page } = phone;
  await phone.withCore(({ ports }) => ports.secrets.remove("store-key"));
  await phone.open();
  await button(page, "Try again").click();
  await expect(shown(page, "missing from the phone's keystore")).toBeVisible();
  await expectAccessible(page);
  await button(page, /Reset/).click();
  await dialogButton(page, /Erase|Reset/).click();
  await expect(button(page, "Get started")).toBeVisible();
});

test("an unknown address leads back to the feed", async ({ phone }) => {
  await phone.open("/nowhere/at/all");
  await expect(shown(phone.page, "There is nothing here")).toBeVisible();
  await expectAccessible(phone.page);
  await button(phone.page, "Go to the feed").click();
  await expect(shown(phone.page, "No posts yet")).toBeVisible();
});

test("on a wide screen a sidebar stays beside every screen", async ({
  town,
}) => {
  const { page } = await town.addPhone({
    name: "Ana",
    browser: { viewport: { width: 1024, height: 768 } },
  });
  await button(page, "Write a post").click();
  await page.getByLabel("Post text").waitFor();
  for (const name of ["Nearby", "Connections", "Archive", "Settings", "Feed"]) {
    await openTab(page, name);
    await expect(page.getByRole("heading", { level: 1 })).toHaveText(name);
    await expect(page.getByRole("tab", { selected: true })).toContainText(name);
  }
  await expectAccessible(page);
});

test("a pressed button shrinks, unless motion is reduced", async ({
  phone: { page },
}) => {
  const write = button(page, "Write a post");
  const look = () =>
    write.evaluate((element) => {
      const { opacity, transform } = getComputedStyle(element);
      return {
        dimmed: Number(opacity) < 1,
        shrunk: new DOMMatrix(transform).a < 1,
      };
    });
  for (const reducedMotion of ["no-preference", "reduce"]) {
    await page.emulateMedia({ reducedMotion });
    await write.hover();
    await page.mouse.down();
    await expect
      .poll(look)
      .toEqual({ dimmed: true, shrunk: reducedMotion !== "reduce" });
    await page.mouse.move(0, 0);
    await page.mouse.up();
    await expect.poll(look).toEqual({ dimmed: false, shrunk: false });
  }
});
