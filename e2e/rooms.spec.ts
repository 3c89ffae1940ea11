import {
  expect,
  expectAccessible,
  postSaying,
  test,
  turnOnNearby,
} from "./support";
import { button, shown } from "./support/privateSteps";
import type { Page } from "@playwright/test";

const NEWS = "Sandbags are at the school";

const openRooms = (page: Page) =>
  page.getByRole("radio", { name: "Rooms" }).click();

async function expectRoomWithPost(page: Page) {
  await openRooms(page);
  const room = button(page, /Flood relief/);
  await expect(room).toContainText("51.51,-0.13 ±1 km", { timeout: 60_000 });
  await expect(room).toContainText("9 January 2027");
  await room.click();
  await expect(postSaying(page, NEWS)).toBeVisible();
}

test("a room and its post travel nearby, and on through the server", async ({
  town,
}) => {
  const { page } = await town.addPhone({ name: "Ana" });
  const ben = await town.addPhone({
    name: "Ben",
    browser: { timezoneId: "America/Los_Angeles" },
  });
  await Promise.all([turnOnNearby(page), turnOnNearby(ben.page)]);
  await openRooms(page);
  await expectAccessible(page);
  await button(page, "Create a room").click();
  await page.getByLabel("Room name").fill("ab");
  await button(page, "Create room").click();
  await expect(page.getByRole("alert")).toContainText("3 to 60 characters");
  await page.getByLabel("Room name").fill("Flood relief");
  await page.getByRole("radio", { name: "Event" }).click();
  await page.getByRole("switch", { name: "Set a date" }).click();
  await page.getByLabel("Event date").fill("2027-01-09");
  await page.getByLabel("Area (optional)").fill("51.50731, -0.12765");
  await expectAccessible(page);
  await button(page, "Create room").click();
  await expect(shown(page, "No posts in this room yet")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Write in this room").click();
  await page.getByLabel("Post text").fill(NEWS);
  await button(page, "Sign & Publish").click();
  await button(page, "Publish").click();
  await expect(postSaying(page, NEWS)).toBeVisible();
  await expectRoomWithPost(ben.page);

  ben.setInternet(true);
  const feed = `${town.demo.backend.url}/feed`;
  await expect
    .poll(async () => (await (await fetch(feed)).json()).posts)
    .toHaveLength(1);
  await expectRoomWithPost(
    (await town.addPhone({ name: "Cleo", internet: true })).page,
  );
});
