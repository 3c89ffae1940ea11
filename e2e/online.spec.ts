import { photoWithGps } from "@osf/core/photos/testing";
import { recordFromJson, recordToJson } from "@osf/core/records";
import { Author, idOf } from "@osf/core/testing";
import { openReportDesk } from "@osf/server";
import {
  buttonStarting,
  expect,
  expectAccessible,
  globalSegment,
  openTab,
  photoIn,
  postSaying,
  publish,
  test,
  turnOnNearby,
} from "./support";
import {
  ANY_ORIGIN,
  publishSafety,
  signSafety,
  upload,
} from "./support/operator";
import type { Page } from "@playwright/test";

const refresh = (page: Page) => buttonStarting(page, "Refresh").click();

async function serverPosts(town) {
  const { posts } = await (await fetch(`${town.demo.backend.url}/feed`)).json();
  return posts.map((json) =>
    JSON.parse(Buffer.from(recordFromJson(json).signed).toString()),
  );
}

test("Global appears only online, and pages back to the oldest post", async ({
  town,
  phone,
}) => {
  const { page } = phone;
  const author = new Author();
  const numbered = (i) =>
    author.post({
      text: `Update ${i}.`,
      createdAt: new Date(Date.now() - i * 60_000).toISOString(),
    });
  const posts = Array.from({ length: 130 }, (_, i) => numbered(i));
  await upload(town, posts.slice(0, 100));
  await upload(town, posts.slice(100));
  await expect(page.getByText("No posts yet")).toBeVisible();
  await expect(globalSegment(page)).toBeHidden();

  phone.setInternet(true);
  await globalSegment(page).click();
  await expect(postSaying(page, "Update 0.")).toContainText("Valid signature");
  await expectAccessible(page);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await postSaying(page, "Update 129.").count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 30_000 });

  phone.setInternet(false);
  await expect(globalSegment(page)).toBeHidden();
  await expect(page.getByText("No posts yet")).toBeVisible();
});

test("acceptance check 9: a signed hide removes a post, and a badly signed one does not", async ({
  town,
}) => {
  const post = new Author().post({ text: "A rumour about the dam." });
  const hide = await signSafety(town, { targetPostId: idOf(post) });
  const forged = {
    ...hide,
    signature: new Author().signText("other").signature,
  };
  const phone = await town.addPhone({
    name: "Ana",
    open: false,
    internet: true,
  });
  const { page } = phone;
  await phone.seed([post]);

  // The real server refuses a bad signature, so its answer is changed on the way.
  await page.route("**/safety-updates*", (route) =>
    route.fulfill({
      headers: ANY_ORIGIN,
      json: { updates: [recordToJson(forged)], nextCursor: null },
    }),
  );
  // A sync asks for Global once it has dealt with the safety updates.
  await Promise.all([page.waitForRequest("**/feed*"), phone.open()]);
  await expect(globalSegment(page)).toBeVisible();
  await expect(postSaying(page, "A rumour")).toBeVisible();

  await page.unrouteAll();
  await publishSafety(town, hide);
  await refresh(page);
  await expect(postSaying(page, "A rumour")).toBeHidden();
  await expect(page.getByText("No posts yet")).toBeVisible();
});

test("a warning covers a post until it is asked for, and a revoked key hides all of its posts", async ({
  town,
}) => {
  const [warned, revoked] = [new Author(), new Author()];
  const post = warned.post({ text: "The levee has burst." });
  const phone = await town.addPhone({
    name: "Ana",
    open: false,
    internet: true,
  });
  const { page } = phone;
  await phone.seed([
    post,
    revoked.post({ text: "Spam one." }),
    revoked.post({ text: "Spam two." }),
  ]);
  await publishSafety(
    town,
    await signSafety(town, { action: "warn", targetPostId: idOf(post) }),
  );
  await publishSafety(
    town,
    await signSafety(town, {
      action: "revoke_key",
      targetKey: revoked.publicKey,
    }),
  );

  await phone.open();

  await expect(buttonStarting(page, "Show anyway")).toBeVisible();
  await expect(
    page.getByText(/Spam|levee/).filter({ visible: true }),
  ).toHaveCount(0);
  await buttonStarting(page, "Show anyway").click();
  await expect(postSaying(page, "The levee has burst.")).toBeVisible();
});

test("acceptance check 10: deleting the account leaves a device-only profile and its posts", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", internet: true });
  const { page } = phone;
  await publish(page, "The clinic is open.");
  await openTab(page, "Settings");
  await buttonStarting(page, "Link online profile").click();
  await expect(page.getByText("Your profile is linked")).toBeVisible();
  await expectAccessible(page);
  const { token } = JSON.parse(
    String((await phone.stored()).get("secrets/session-token")),
  );
  await buttonStarting(page, "Advanced").click();

  phone.setInternet(false);
  await expect(buttonStarting(page, "Delete online account")).toBeDisabled();
  await expect(buttonStarting(page, "Delete online account")).toContainText(
    "Requires connection.",
  );
  await expectAccessible(page);

  phone.setInternet(true);
  await buttonStarting(page, "Delete online account").click();
  await page.getByLabel("Type DELETE to confirm").fill("DELET");
  await expect(buttonStarting(page, "Delete account")).toBeDisabled();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE ");
  await expectAccessible(page);
  await buttonStarting(page, "Delete account").click();
  await expect(page.getByText("Online account deleted.")).toBeVisible();

  await buttonStarting(page, "Back").click();
  await expect(page.getByText("Your profile is device-only")).toBeVisible();
  await openTab(page, "Feed");
  await expect(postSaying(page, "The clinic is open.")).toBeVisible();
  expect(await phone.storedText()).not.toContain(token);
  const headers = { Authorization: `Bearer ${token}` };
  const again = await fetch(`${town.demo.backend.url}/account`, {
    method: "DELETE",
    headers,
  });
  expect(again.status).toBe(401);
});

test("a post by a phone that is never online reaches Global through a carrier, with its photo", async ({
  town,
}) => {
  const author = await town.addPhone({ name: "Ana" });
  const carrier = await town.addPhone({ name: "Ben" });
  const asked = [];
  author.page.on("request", (request) => asked.push(request.url()));
  await publish(author.page, "The footbridge is gone.", {
    photo: await photoWithGps(),
  });
  await turnOnNearby(author.page);
  await turnOnNearby(carrier.page);
  await expect(photoIn(postSaying(carrier.page, "The footbridge"))).toBeVisible(
    { timeout: 60_000 },
  );

  carrier.setInRange(author, false);
  carrier.setInternet(true);
  await expect.poll(() => serverPosts(town)).toHaveLength(1);
  const [{ photoHash }] = await serverPosts(town);
  await expect
    .poll(
      async () =>
        (await fetch(`${town.demo.backend.url}/media/${photoHash}`)).status,
    )
    .toBe(200);

  const { page } = await town.addPhone({ name: "Far away", internet: true });
  await globalSegment(page).click();
  await expect(postSaying(page, "The footbridge")).toContainText("Ana");
  await expect(photoIn(postSaying(page, "The footbridge"))).toBeVisible();
  expect(asked.filter((url) => url.startsWith(town.demo.backend.url))).toEqual(
    [],
  );
});

test("online and idle for an hour, the app asks the server nothing", async ({
  town,
}) => {
  const phone = await town.addPhone({
    name: "Ana",
    internet: true,
    open: false,
  });
  const { page } = phone;
  await page.clock.install();
  await phone.open();
  await publish(page, "All quiet.");
  await expect(postSaying(page, "All quiet.")).toContainText("Uploaded");
  await page.waitForTimeout(2_000);
  const asked = [];
  page.on("request", (request) => asked.push(request.url()));

  await page.clock.runFor("01:00:00");
  await expect(globalSegment(page)).toBeVisible();
  expect(asked).toEqual([]);

  // A linked profile adds one socket. Its heartbeat comes on the real clock.
  await openTab(page, "Settings");
  await Promise.all([
    page.waitForEvent("websocket"),
    buttonStarting(page, "Link online profile").click(),
  ]);
  await page.waitForTimeout(1_000);
  asked.length = 0;
  page.on("websocket", (socket) => asked.push(socket.url()));
  await page.clock.runFor("00:30");
  await expect(page.getByText("Your profile is linked")).toBeVisible();
  expect(asked).toEqual([]);
});

test("with every permission denied, 2,000 characters of Burmese and Persian cross the server unchanged", async ({
  town,
}) => {
  const denied = {
    internet: true,
    radio: {
      conditions: {
        permissions: {
          bluetooth: "blocked",
          location: "blocked",
          nearbyWifi: "blocked",
        },
      },
    },
    browser: { permissions: [] },
  };
  const texts = ["မြန်မာစာ".repeat(250), "می\u200cخواهم".repeat(250)];
  const author = await town.addPhone({ name: "Ana", ...denied });
  for (const text of texts) await publish(author.page, text);
  await expect
    .poll(async () =>
      (await serverPosts(town)).map(({ text }) => text).reverse(),
    )
    .toEqual(texts);

  const reader = await town.addPhone({ name: "Ben", ...denied });
  await globalSegment(reader.page).click();
  await expect(
    reader.page.getByText("Valid signature").filter({ visible: true }),
  ).toHaveCount(2);
  for (const text of texts)
    expect(await reader.storedText()).toContain(`"text":"${text}"`);
});

test("a report made offline waits through a relaunch, and is sent once online", async ({
  town,
  phone,
}) => {
  const { page } = phone;
  const post = new Author().post();
  await phone.seed([post]);
  await phone.open(`/post/${idOf(post)}`);
  await buttonStarting(page, "Report").click();
  await expect(buttonStarting(page, "Send report")).toBeDisabled();
  await page.getByRole("radio", { name: "Harassment" }).click();
  await page.getByLabel("Note (optional)").fill("Names a neighbour.");
  await expectAccessible(page);
  await buttonStarting(page, "Send report").click();
  await expect(page.getByText("Report queued")).toBeVisible();

  await phone.open(`/post/${idOf(post)}`);
  phone.setInternet(true);

  await expect(page.getByText("Reported", { exact: true })).toBeVisible();
  const desk = await openReportDesk({ dataDir: town.dataDir });
  const reports = [];
  for await (const report of desk.list(true)) reports.push(report);
  expect(reports).toMatchObject([
    { reason: "harassment", note: "Names a neighbour." },
  ]);
  await desk.close();
});

test("a link to a post that is not held fetches it once there is a connection", async ({
  town,
  phone,
}) => {
  const post = new Author().post({ text: "Buses run from noon." });
  await upload(town, [post]);
  // Pushes it off Global's first page, which a sync would fetch anyway.
  const other = new Author();
  await upload(
    town,
    Array.from({ length: 50 }, (_, i) => other.post({ text: `Later ${i}` })),
  );
  await phone.open(`/post/${idOf(post)}`);
  await expect(phone.page.getByText("once you are online")).toBeVisible();
  await expectAccessible(phone.page);

  phone.setInternet(true);

  await expect(postSaying(phone.page, "Buses run from noon.")).toContainText(
    "Valid signature",
  );
});
