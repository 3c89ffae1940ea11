import { photoWithGps } from "@osf/core/photos/testing";
import {
  expect,
  expectAccessible,
  onboard,
  openTab,
  photoIn,
  postSaying,
  publish,
  test,
  turnOnNearby,
} from "./support";

async function openDemo(town, options = {}) {
  const context = await town.newContext({
    viewport: { width: 1400, height: 1000 },
    ...options,
  });
  const page = await context.newPage();
  await page.goto(town.demo.url);
  return page;
}

async function phoneOn(page, letter) {
  return (
    await page.getByTitle(`Phone ${letter}`).elementHandle()
  ).contentFrame();
}

test("with no internet, one phone signs a post with a photo and a source, and the other shows it at 1 hop", async ({
  town,
}) => {
  const page = await openDemo(town);
  await expect(page.getByText("Simulated radio")).toBeVisible();
  await expect(
    page.getByRole("switch", { name: "Internet", checked: false }),
  ).toHaveCount(2);
  const [a, b] = [await phoneOn(page, "A"), await phoneOn(page, "B")];
  await onboard(a, "Ana");
  await onboard(b, "Ben");
  await turnOnNearby(a);
  await turnOnNearby(b);

  await publish(a, "The north bridge is closed.", {
    source: "Ward office notice",
    photo: await photoWithGps(),
  });

  const post = postSaying(b, "The north bridge is closed.");
  await expect(photoIn(post)).toBeVisible({ timeout: 60_000 });
  for (const words of ["Ana", "Ward office notice", "Valid signature", "1 hop"])
    await expect(post).toContainText(words);
  await expect(postSaying(a, "The north bridge")).toContainText(
    "Passed to 1 phone",
  );

  await page
    .getByRole("group", { name: "Phone B's switches" })
    .getByRole("switch", { name: "Internet" })
    .check();
  await b.getByRole("radio", { name: "Global" }).click();
  await expect(postSaying(b, "The north bridge")).toBeVisible();
  await expect(a.getByRole("radio", { name: "Global" })).toBeHidden();
});

test("a post reaches a phone out of range through the one between, at 2 hops", async ({
  town,
}) => {
  const page = await openDemo(town);
  await page.getByRole("button", { name: "Add a phone" }).click();
  await page.getByRole("switch", { name: "A and C in range" }).uncheck();
  for (const letter of "ABC") {
    await onboard(await phoneOn(page, letter), `Owner of ${letter}`);
    await turnOnNearby(await phoneOn(page, letter));
  }

  await publish(await phoneOn(page, "A"), "Water at the school.");

  await expect(
    postSaying(await phoneOn(page, "C"), "Water at the school."),
  ).toContainText("2 hops", { timeout: 60_000 });
});

test("each phone keeps its own storage and its own way back", async ({
  town,
}) => {
  const page = await openDemo(town);
  await onboard(await phoneOn(page, "A"), "Ana");
  await publish(await phoneOn(page, "A"), "Only on A.");
  await page.reload();
  const [a, b] = [await phoneOn(page, "A"), await phoneOn(page, "B")];
  await onboard(b, "Ben");
  await expect(b.getByText("No posts yet")).toBeVisible();

  await a.getByRole("button", { name: "Write a post" }).click();
  await openTab(b, "Nearby");
  await a.getByRole("button", { name: "Close" }).click();

  await expect(postSaying(a, "Only on A.")).toBeVisible();
  await expect.poll(() => new URL(a.url()).pathname).toMatch(/^\/phone\/?$/);
  await expect(b.getByRole("switch", { name: "Discovery" })).toBeVisible();
});

test("a phone with Bluetooth off points to its switch", async ({ town }) => {
  const page = await openDemo(town);
  const bluetooth = page.getByRole("switch", { name: "Bluetooth" }).first();
  await bluetooth.uncheck();
  const a = await phoneOn(page, "A");
  await onboard(a, "Ana");
  await turnOnNearby(a);
  await openTab(a, "Nearby");

  await a.getByRole("button", { name: "Bluetooth settings" }).click();
  await expect(bluetooth).toBeFocused();
  await page.keyboard.press("Space");

  await expect(a.getByText("Bluetooth is off")).toBeHidden();
});

test("the page is accessible in light and dark, and says when the demo has stopped", async ({
  town,
}) => {
  const page = await openDemo(town);
  await expect(
    page.getByRole("switch", { name: "A and B in range" }),
  ).toBeChecked();
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page, { without: "iframe" });
  }

  await page.route("**/demo/switches", (route) => route.abort());
  await page.getByRole("button", { name: "Add a phone" }).click();
  await expect(page.getByRole("alert")).toContainText("The demo has stopped");
});

test("another site cannot work the switches, and an unknown switch or broken JSON is refused", async ({
  town,
  request,
}) => {
  const url = `${town.demo.url}/demo/switches`;

  const foreign = await request.patch(url, {
    data: { add: "C" },
    headers: { Origin: "http://127.0.0.1:1" },
  });
  const unknown = await request.patch(url, { data: { add: "Z" } });
  const broken = await request.patch(url, {
    data: Buffer.from('{"add":'),
    headers: { "Content-Type": "application/json" },
  });

  expect([foreign.status(), unknown.status()]).toEqual([403, 400]);
  expect([broken.status(), await broken.json()]).toEqual([
    400,
    { error: "The body is not readable JSON." },
  ]);
  expect(town.demo.neighbourhood.phones.size).toBe(0);
});
