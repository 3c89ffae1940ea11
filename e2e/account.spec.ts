import { startStandIn } from "@osf/core/sync/testing";
import {
  buttonStarting,
  expect,
  expectAccessible,
  globalSegment,
  openTab,
  postSaying,
  publish,
  test,
} from "./support";
import { ANY_ORIGIN } from "./support/operator";

test("a refused deletion says why, and the profile stays linked", async ({
  town,
}) => {
  const { page } = await town.addPhone({ name: "Ana", internet: true });
  await openTab(page, "Settings");
  await buttonStarting(page, "Link online profile").click();
  await buttonStarting(page, "Advanced").click();
  await page.route("**/account", (route) =>
    route.fulfill({
      status: 500,
      headers: ANY_ORIGIN,
      json: { error: "fault", message: "No." },
    }),
  );

  await buttonStarting(page, "Delete online account").click();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await buttonStarting(page, "Delete account").click();

  await expect(page.getByRole("alert")).toContainText("The server had a fault");
  await buttonStarting(page, "Cancel").click();
  await buttonStarting(page, "Back").click();
  await expect(page.getByText("Your profile is linked")).toBeVisible();
});

test("a profile linked in onboarding can be unlinked offline", async ({
  town,
}) => {
  const phone = await town.addPhone({ internet: true });
  const { page } = phone;
  await buttonStarting(page, "Get started").click();
  await page.getByLabel("Display name").fill("Ana");
  await buttonStarting(page, "Create identity").click();
  await buttonStarting(page, "Link online profile").click();
  await expect(page.getByText("Your profile is linked")).toBeVisible();

  phone.setInternet(false);
  await phone.open("/settings");
  await buttonStarting(page, "Unlink").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Unlink" })
    .click();

  await expect(page.getByText("Your profile is device-only")).toBeVisible();
  await expect(buttonStarting(page, "Link online profile")).toBeDisabled();
});

test("another server can be typed in, and a captive portal there counts as offline", async ({
  town,
}) => {
  const standIn = await startStandIn();
  standIn.behave("portal");
  const { page } = await town.addPhone({ name: "Ana", internet: true });
  await openTab(page, "Settings");
  await buttonStarting(page, "Advanced").click();
  await buttonStarting(page, "Server").click();
  await page.getByLabel("Server address").fill("ftp://127.0.0.1");
  await buttonStarting(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Enter an address like");
  await expectAccessible(page);
  await page.getByLabel("Server address").fill(` ${standIn.url}/ `);
  await buttonStarting(page, "Save").click();
  await expect(buttonStarting(page, "Server")).toContainText(standIn.url);
  await buttonStarting(page, "Back").click();
  await openTab(page, "Feed");

  await publish(page, "Behind a portal.");
  await expect.poll(() => standIn.calls().length).toBeGreaterThan(0);
  await expect(globalSegment(page)).toBeHidden();
  await expect(postSaying(page, "Behind a portal.")).not.toContainText(
    "Uploaded",
  );

  standIn.behave("normal");
  await expect(postSaying(page, "Behind a portal.")).toContainText("Uploaded", {
    timeout: 45_000,
  });
  await standIn.close();
});
