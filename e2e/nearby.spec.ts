import { publishPost } from "@osf/core/compose";
import { alterPostsInTransit } from "@osf/core/nearby/exchange/testing";
import { expect, expectAccessible, test } from "./support";
import { openTab, postSaying, publish, turnOnNearby } from "./support/steps";
import type { BrowserPhone } from "./support";
import type { PermissionState } from "@osf/core/nearby/links";

/** The spec allows a minute from discovery to delivery. */
const IN_TIME = { timeout: 60_000 };

const discovery = ({ page }: BrowserPhone) =>
  page.getByRole("switch", { name: "Discovery" });
const peers = ({ page }: BrowserPhone) =>
  page.getByRole("list", { name: "Phones nearby" }).getByRole("listitem");
const banner = ({ page }: BrowserPhone, title: string) =>
  page.getByRole("status").filter({ hasText: title });
const count = ({ page }: BrowserPhone, name: string) =>
  page.getByRole("group", { name, exact: true });

const allPermissions = (state: PermissionState) => ({
  permissions: { bluetooth: state, location: state, nearbyWifi: state },
});

async function tapDiscovery(phone: BrowserPhone) {
  await openTab(phone.page, "Nearby");
  await discovery(phone).click();
}

test.describe.configure({ timeout: 180_000 });

test("acceptance check 2: a post reaches an offline phone nearby, one hop away and valid", async ({
  town,
  phone: ana,
}) => {
  const ben = await town.addPhone({ name: "Ben" });
  await turnOnNearby(ana.page);
  await turnOnNearby(ben.page);

  await publish(ana.page, "The north bridge is closed.");

  const post = postSaying(ben.page, "The north bridge is closed.");
  await expect(post).toBeVisible(IN_TIME);
  await expect(post).toContainText("1 hop");
  await expect(post).toContainText(/\bvalid/i);

  await openTab(ana.page, "Nearby");
  await openTab(ben.page, "Nearby");
  await expect(count(ana, "Sent: 1")).toBeVisible();
  await expect(count(ben, "Received: 1")).toBeVisible();
  await expect(peers(ben)).toContainText(["Bluetooth · Seen just now"]);
  await expectAccessible(ben.page);

  await ben.page.getByRole("button", { name: "Radio log" }).click();
  const download = ben.page.waitForEvent("download");
  await ben.page.getByRole("button", { name: "Share log" }).click();
  const chunks = await (await (await download).createReadStream()).toArray();
  const log = Buffer.concat(chunks).toString();
  expect(log).toContain("conditions");
  expect(log).not.toMatch(/Ana|Ben|bridge/);
});

test("acceptance check 3: a post altered in transit is counted as rejected and not shown", async ({
  town,
  phone,
}) => {
  await town.addPeer("Mallory", async (peer) => {
    await publishPost(peer, { text: "The shelter is open." });
    alterPostsInTransit(peer);
  });
  await openTab(phone.page, "Nearby");
  await expect(count(phone, "Rejected: 0")).toBeVisible();

  await discovery(phone).click();

  await expect(count(phone, "Rejected: 1")).toBeVisible(IN_TIME);
  await expect(count(phone, "Received: 0")).toBeVisible();
  await openTab(phone.page, "Feed");
  await expect(phone.page.getByText("No posts yet")).toBeVisible();
});

for (const state of ["denied", "blocked"] as const)
  test(`acceptance check 11: with Bluetooth permission ${state}, a banner explains and opens settings`, async ({
    town,
  }) => {
    const phone = await town.addPhone({
      name: "Ana",
      radio: {
        conditions: {
          permissions: {
            ...allPermissions("granted").permissions,
            bluetooth: state,
          },
        },
      },
    });

    await tapDiscovery(phone);

    const need = banner(phone, "Bluetooth permission");
    await expect(need).toContainText("passes posts without the internet");
    await expect(need.getByRole("button", { name: "Allow" })).toHaveCount(
      state === "denied" ? 1 : 0,
    );
    await expectAccessible(phone.page);
    await need.getByRole("button", { name: "Open settings" }).click();
    await expect.poll(() => phone.hardware.settingsOpened).toEqual(["app"]);

    phone.radio.setConditions(allPermissions("granted"));
    await expect(need).toBeHidden();
  });

test("discovery is off at first, explains before it asks, warns once and is remembered", async ({
  town,
}) => {
  const phone = await town.addPhone({
    name: "Ana",
    radio: { conditions: allPermissions("unasked") },
  });
  const dialog = phone.page.getByRole("dialog");

  await tapDiscovery(phone);
  await expect(dialog).toContainText("Radio use can be detected");
  await expect(dialog.getByRole("heading", { level: 3 })).toHaveText([
    "Bluetooth",
    "Nearby Wi-Fi",
    "Notifications",
  ]);
  await expectAccessible(phone.page);
  await dialog.getByRole("button", { name: "Not now" }).click();
  await expect(discovery(phone)).not.toBeChecked();
  expect(phone.radio.conditions.permissions.bluetooth).toBe("unasked");

  await discovery(phone).click();
  await dialog.getByRole("button", { name: "Continue" }).click();
  await expect(dialog).toBeHidden();
  await expect.poll(() => phone.radio.peripheral.isHosting).toBe(true);

  await phone.open("/nearby");
  await expect(discovery(phone)).toBeChecked();
  await expect(banner(phone, "Radio use can be detected")).toBeHidden();

  await discovery(phone).click();
  await expect.poll(() => phone.radio.peripheral.isHosting).toBe(false);
});

test("peers appear when Bluetooth is switched on late, leave when they walk off, and link again on return", async ({
  town,
}) => {
  const phone = await town.addPhone({
    name: "Ana",
    radio: { conditions: { bluetooth: "off" } },
  });
  const ben = await town.addPeer("Ben");
  await tapDiscovery(phone);
  await expect(banner(phone, "Bluetooth is off")).toBeVisible();

  phone.radio.setConditions({ bluetooth: "on" });
  await expect(banner(phone, "Bluetooth is off")).toBeHidden();
  await expect(peers(phone)).toContainText(["Up to date"], IN_TIME);

  phone.setInRange(ben, false);
  await expect(peers(phone)).toHaveCount(0, { timeout: 90_000 });

  await publishPost(ben.phone, { text: "Back at the square." });
  phone.setInRange(ben, true);
  await expect(count(phone, "Received: 1")).toBeVisible(IN_TIME);
  await expect(peers(phone)).toHaveCount(1);
});

test("on Android 11 a banner names Location being off, as others do Wi-Fi and advertising", async ({
  town,
}) => {
  const phone = await town.addPhone({
    name: "Ana",
    radio: { apiLevel: 30, conditions: { locationOn: false } },
  });
  await tapDiscovery(phone);

  await banner(phone, "Location is off").getByRole("button").click();
  phone.radio.setConditions({
    locationOn: true,
    wifi: "off",
    canAdvertise: false,
  });
  await expect(banner(phone, "Location is off")).toBeHidden();
  await banner(phone, "Wi-Fi is off").getByRole("button").click();
  await banner(phone, "cannot find this one").getByRole("button").click();

  await expect
    .poll(() => phone.hardware.settingsOpened)
    .toEqual(["location", "wifi", "bluetooth"]);
});

test("an iPhone with Bluetooth off is told where the switch is, since no button can open it", async ({
  town,
}) => {
  const phone = await town.addPhone({
    name: "Ana",
    radio: { platform: "ios", conditions: { bluetooth: "off" } },
  });
  await tapDiscovery(phone);

  const off = banner(phone, "Bluetooth is off");
  await expect(off).toContainText("Control Centre");
  await expect(off.getByRole("button")).toHaveCount(0);
});

test("with every permission denied, writing, reading, Global and export still work", async ({
  town,
}) => {
  const phone = await town.addPhone({
    name: "Ana",
    internet: true,
    radio: { conditions: allPermissions("blocked") },
    browser: { permissions: [] },
  });
  const { page } = phone;
  await turnOnNearby(page);

  await publish(page, "Water at the school.");
  await page.getByRole("radio", { name: "Global" }).click();
  await postSaying(page, "Water at the school.").click();

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /Export/ }).click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
});

test("a low battery passes text only, until the user overrides it", async ({
  town,
}) => {
  const phone = await town.addPhone({
    name: "Ana",
    radio: { platform: "ios", conditions: { batteryLevel: 0.1 } },
  });
  const { page } = phone;
  await tapDiscovery(phone);
  await expect(page.getByText("iPhones have no Wi-Fi Direct")).toBeVisible();
  await expect(page.getByText("Only text is passed")).toBeVisible();

  await page.getByRole("switch", { name: "Pass photos anyway" }).click();

  await expect(page.getByText("Photos are still passed")).toBeVisible();
});

test("with Bluetooth off, a phone found by Wi-Fi Direct connects on a tap", async ({
  town,
}) => {
  const phone = await town.addPhone({
    name: "Ana",
    radio: { conditions: { bluetooth: "off" } },
  });
  const ben = await town.addPeer("Ben", (peer) =>
    publishPost(peer, { text: "Generator at the clinic." }),
  );
  ben.nearby.setWifiSearch(true);
  await tapDiscovery(phone);

  await phone.page.getByRole("switch", { name: "Search by Wi-Fi" }).click();
  await phone.page
    .getByRole("button", { name: /Connect to .?Ben/ })
    .click(IN_TIME);

  await expect(count(phone, "Received: 1")).toBeVisible(IN_TIME);
  await expect(peers(phone)).toContainText(["Wi-Fi Direct"]);
});
