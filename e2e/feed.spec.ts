import { roomIdOf } from "@osf/core/records";
import { Author, deliver, idOf, testJpeg } from "@osf/core/testing";
import {
  expect,
  expectAccessible,
  onboard,
  openTab,
  postSaying,
  publish,
  test,
  turnOnNearby,
} from "./support";
import { button, dialogButton, shown } from "./support/privateSteps";

const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

function numbered(label: string, count: number, firstMinute = 0) {
  const author = new Author();
  return Array.from({ length: count }, (_, i) =>
    author.post({
      text: `${label} ${i}.`,
      createdAt: minutesAgo(firstMinute + i),
    }),
  );
}

test("acceptance check 1: offline from a fresh install, a post is published, valid and pending", async ({
  town,
}) => {
  const phone = await town.addPhone();
  const { page } = phone;
  await onboard(page, "  Ana ");
  await expect(
    shown(page, "No posts yet — write one or open Nearby."),
  ).toBeVisible();
  await expect(page.getByRole("radio")).toHaveText(["Nearby", "Rooms"]);
  await publish(page, "Clean water at the clinic.");

  const post = postSaying(page, "Clean water at the clinic.");
  for (const words of [
    "Ana",
    "Valid signature",
    "0 hops",
    "Upload pending",
    "Not passed on yet",
  ])
    await expect(post).toContainText(words);
  const stored = await phone.withCore(({ feed }) =>
    feed.rows({ kind: "local" }).map(({ id }) => feed.post(id)!.syncState),
  );
  expect(stored).toEqual(["pending"]);
});

test("a post that was not passed on offers to turn Nearby on, then counts phones", async ({
  town,
  phone: { page },
}) => {
  await town.addPeer("Ben");
  await publish(page, "Boats leave at noon.");
  await button(page, "Turn on Nearby").click();
  await expect(page.getByRole("switch", { name: "Discovery" })).toBeChecked();
  await openTab(page, "Feed");
  await expect(postSaying(page, "Boats leave")).toContainText(
    "Passed to 1 phone",
    { timeout: 60_000 },
  );
  await expect(button(page, "Turn on Nearby")).toHaveCount(0);
});

test("acceptance check 6: muting hides all of an author's posts, and unmuting restores them", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  const x = new Author();
  await phone.seed([
    x.name("Xavier"),
    x.post({ text: "Noise one" }),
    x.post({ text: "Noise two" }),
    ...numbered("News", 1),
  ]);
  await phone.open();
  await postSaying(page, "Noise one").click();
  await button(page, "Mute author").click();
  await dialogButton(page, "Mute").click();
  await expect(postSaying(page, "News 0.")).toBeVisible();
  await expect(postSaying(page, "Noise")).toHaveCount(0);

  await phone.seed([x.post({ text: "Noise three" })]);
  await phone.open();
  await expect(page.getByRole("article")).toHaveText([/News 0/]);
  await openTab(page, "Settings");
  await page.getByRole("button", { name: /Muted authors|Mute list/ }).click();
  await expectAccessible(page);
  await page.getByRole("button", { name: /Unmute.*Xavier/ }).click();
  await expect(shown(page, "Nobody is muted")).toBeVisible();
  await button(page, "Back").click();
  await openTab(page, "Feed");
  await expect(postSaying(page, "Noise")).toHaveCount(3);
});

test("when 200 posts arrive while the feed is being read, it holds its place and offers them", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  await phone.seed(numbered("Earlier", 60, 300));
  await phone.open();
  await turnOnNearby(page);
  await postSaying(page, "Earlier 0.").hover();
  await page.mouse.wheel(0, 1_500);
  const reading = postSaying(page, "Earlier 11.");
  await expect(reading).toBeInViewport();
  await reading.hover();
  const place = await reading.boundingBox();

  await town.addPeer("Ben", (peer) => deliver(peer, numbered("Fresh", 200)));
  await expect(button(page, "200 new posts")).toBeVisible({ timeout: 60_000 });
  expect(await reading.boundingBox()).toEqual(place);
  await reading.click();
  await button(page, "Back").click();
  await expect.poll(() => reading.boundingBox()).toEqual(place);
  await button(page, "200 new posts").click();
  await expect(postSaying(page, "Fresh 0.")).toBeInViewport();
  await expect(button(page, /new posts/)).toHaveCount(0);
});

test("a long feed draws few rows, scrolls to its oldest post, and jumps up to one's own", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  await phone.seed(numbered("Report", 350));
  await phone.open();
  await postSaying(page, "Report 0.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(postSaying(page, "Report 349.")).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
  expect(await page.getByRole("article").count()).toBeLessThan(40);
  await publish(page, "My own report.");
  await expect(postSaying(page, "My own report.")).toBeInViewport();
});

test("Today becomes Yesterday at midnight", async ({ town }) => {
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  await page.clock.install();
  await phone.seed(numbered("News", 1));
  await phone.open();
  await expect(page.getByRole("heading", { level: 2 })).toHaveText("Today");
  await page.clock.fastForward("24:00:00");
  await expect(page.getByRole("heading", { level: 2 })).toHaveText("Yesterday");
});

test("with stored posts that cannot be rendered, the feed and the exchange carry on", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  const posts = numbered("Post", 4, 5);
  await phone.seed(posts);
  await phone.withCore(({ store }, ids) => {
    const [lost, garbled] = ids.map(
      (id) => `post/${store.posts.held(id)!.slot}`,
    );
    return store.vault.write([
      [lost!, null],
      [garbled!, new Uint8Array(200).fill(65)],
    ]);
  }, posts.slice(1, 3).map(idOf));
  await phone.open();
  await expect(postSaying(page, "This post cannot be shown")).toHaveCount(2);
  await expect(page.getByText("Valid signature", { exact: true })).toHaveCount(
    2,
  );

  const peer = await town.addPeer("Ben", (ben) =>
    deliver(ben, numbered("Fresh", 1)),
  );
  await turnOnNearby(page);
  await expect(postSaying(page, "Fresh 0.")).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(() => posts.map((post) => !!peer.phone.feed.post(idOf(post))))
    .toEqual([true, false, false, true]);

  await postSaying(page, "This post cannot be shown").first().click();
  await button(page, "Delete from this phone").click();
  await dialogButton(page, "Delete").click();
  await expect(postSaying(page, "This post cannot be shown")).toHaveCount(1);
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`cards say all that is known of a post, accessibly, at 320 wide in ${colorScheme}`, async ({
    town,
  }) => {
    const browser = { colorScheme, viewport: { width: 320, height: 2_000 } };
    const phone = await town.addPhone({ name: "Ana", open: false, browser });
    const { page } = phone;
    const [marta, stranger] = [new Author(), new Author()];
    const [held, partial] = [testJpeg(), testJpeg(40_000)];
    const room = marta.room({ name: "North bridge" });
    const persian = "پل شمالی بسته است. از جاده‌ی مدرسه بروید.";
    await phone.seed(
      [
        marta.name("Marta"),
        room,
        marta.post({
          text: "Deck under water",
          areaLabel: "51.51,-0.13 ±1 km",
          roomId: roomIdOf(idOf(room)),
          links: ["https://bank.example@evil.example/"],
          source: "District office",
          photoHash: held.hash,
        }),
        stranger.post({
          text: persian,
          photoHash: partial.hash,
          roomId: roomIdOf("b".repeat(64)),
        }),
      ],
      { photos: [held.bytes] },
    );
    await phone.seed(
      [
        stranger.post({
          text: "W".repeat(2_000),
          createdAt: new Date(0).toISOString(),
        }),
      ],
      { hops: 4, fromGlobal: true, ageMs: 30 * 3_600_000 },
    );
    await phone.withCore(
      ({ store }, hash) =>
        store.photos.receiveChunk(
          { hash, total: 40_000, offset: 0, bytes: new Uint8Array(10_000) },
          1,
        ),
      partial.hash,
    );
    await phone.open();

    const expected = {
      "Deck under water": [
        "Marta",
        /([0-9a-f]{4} ){4}[0-9a-f]{4}/,
        /\d\d:\d\d/,
        "51.51,-0.13 ±1 km",
        "North bridge",
        "evil.example",
        "District office",
        "Valid signature",
        "1 hop",
      ],
      [persian]: ["Photo not received yet · 25% received", "Unknown room"],
      WWWW: ["Read more", "4 hops", "From Global", "Date doubtful"],
    };
    for (const [text, facts] of Object.entries(expected))
      for (const fact of facts)
        await expect(postSaying(page, text)).toContainText(fact);
    await expect(postSaying(page, "bank.example")).toHaveCount(0);
    await expect(
      page.getByRole("img", { name: "Photo attached" }),
    ).toHaveAttribute("src", /^data:/);
    await expect(page.getByText(persian)).toHaveCSS("direction", "rtl");
    await expect(page.getByRole("heading", { level: 2 })).toHaveCount(2);
    const spilling = await page
      .getByRole("article")
      .evaluateAll((cards) =>
        cards.filter((card) => card.scrollWidth > card.clientWidth),
      );
    expect(spilling).toEqual([]);
    await expectAccessible(page);

    await page.getByText("Deck under water").click();
    await expect(shown(page, "Content unchanged")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Delete from this phone").click();
    await expectAccessible(page);
  });
}
