import {
  assertPrepared,
  inspectPhoto,
  PHOTO_KINDS,
  photoWithGps,
  REFUSED_FILES,
} from "@osf/core/photos/testing";
import { roomIdOf } from "@osf/core/records";
import { Author, idOf } from "@osf/core/testing";
import JSZip from "jszip";
import {
  expect,
  expectAccessible,
  pickPhoto,
  postSaying,
  publish,
  signAndPublish,
  startPost,
  test,
  turnOnNearby,
} from "./support";
import { button } from "./support/privateSteps";
import type { BrowserPhone } from "./support";
import type { Page } from "@playwright/test";

const LONDON = "51.51,-0.13 ±1 km";
const RAW_COORDINATES = /51[.,]507|0[.,]127/;
const IN_LONDON = {
  geolocation: { latitude: 51.50731, longitude: -0.12765 },
  permissions: ["geolocation"],
};

const field = (page: Page, name: string) => page.getByRole("textbox", { name });
const areaSwitch = (page: Page) =>
  page.getByRole("switch", { name: "Share an area" });

/** The signed fields of every stored post. */
async function signedPosts(phone: BrowserPhone) {
  return [...(await phone.stored())]
    .filter(([key]) => key.startsWith("main/post/"))
    .map(([, record]) => JSON.parse(record.subarray(64).toString()));
}

async function draftPhoto(phone: BrowserPhone) {
  const files = [...(await phone.stored())].filter(([key]) =>
    key.startsWith("files/draft"),
  );
  return files[0]?.[1];
}

/** Makes the browser's storage fail until the returned function is called. */
async function breakStorage(page: Page, part: "disk" | "keystore") {
  const mend = await page.evaluateHandle((part) => {
    const { prototype } = IDBObjectStore;
    const { get, put } = prototype;
    if (part === "disk")
      prototype.put = () => {
        throw new DOMException("No space left", "QuotaExceededError");
      };
    else
      prototype.get = function (key) {
        if (this.name === "secrets") throw new Error("The phone is locked");
        return get.call(this, key);
      };
    return () => void Object.assign(prototype, { get, put });
  }, part);
  return () => mend.evaluate((mend) => mend());
}

test("acceptance check 4: an exported photo has no EXIF or GPS tags", async ({
  phone,
}) => {
  const { page } = phone;
  const photo = await photoWithGps(2_000, 1_500);
  expect((await inspectPhoto(photo)).leaks).toEqual(["exif", "xmp", "secret"]);
  await publish(page, "Water at the school gate", { photo });
  await postSaying(page, "Water at the school gate").click();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /Export/ }).click();
  const chunks = await (await (await download).createReadStream()).toArray();
  const bundle = await JSZip.loadAsync(Buffer.concat(chunks));
  expect(
    await inspectPhoto(await bundle.file("photo.jpg")!.async("nodebuffer")),
  ).toMatchObject({ width: 1_600, height: 1_200, leaks: [] });
  expect(await phone.storedText()).not.toContain("SECRET");
});

test("acceptance check 5: the area is rounded, and no raw coordinate is stored", async ({
  town,
}) => {
  const phone = await town.addPhone({ name: "Ana", browser: IN_LONDON });
  const { page } = phone;
  await startPost(page, "Crowds at the station");
  await expect(areaSwitch(page)).not.toBeChecked();
  await areaSwitch(page).click();
  await expect(field(page, "Area")).toHaveValue(LONDON);
  await expect.poll(() => phone.storedText()).toContain(LONDON);
  expect(await phone.storedText()).not.toMatch(RAW_COORDINATES);
  await signAndPublish(page);

  await expect(postSaying(page, "Crowds at the station")).toContainText(LONDON);
  expect(await signedPosts(phone)).toMatchObject([{ areaLabel: LONDON }]);
  expect(await phone.storedText()).not.toMatch(RAW_COORDINATES);
  await startPost(page, "The next post");
  await expect(areaSwitch(page)).not.toBeChecked();
});

test("with no location provider an area can be typed, and typed coordinates are rounded", async ({
  town,
}) => {
  const phone = await town.addPhone({
    name: "Ana",
    browser: { permissions: ["geolocation"] },
  });
  const { page } = phone;
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (_, fail) =>
      fail!({ code: 2 } as GeolocationPositionError);
  });
  await startPost(page, "Shelter open");
  await areaSwitch(page).click();
  await expect(
    page.getByText("could not find your position. Type an area name instead."),
  ).toBeVisible();
  await field(page, "Area").fill("51.50731, -0.12765");
  await expect(page.getByText(`Shared as ${LONDON}`)).toBeVisible();
  await expect.poll(() => phone.storedText()).toContain(LONDON);
  expect(await phone.storedText()).not.toMatch(RAW_COORDINATES);
  await field(page, "Area").fill(" East bank ");
  await signAndPublish(page);
  expect(await signedPosts(phone)).toMatchObject([{ areaLabel: "East bank" }]);
});

test("2,000 characters of Burmese, or Persian with joiners, arrive unchanged by radio", async ({
  town,
  phone,
}) => {
  const neighbour = await town.addPhone({ name: "Ben" });
  const texts = ["မြစ်ရေကြီးနေသည်။", "می\u200cخواهم\u200d🌊بروم"].map((phrase) =>
    [...phrase.repeat(200)].slice(0, 2_000).join(""),
  );
  for (const { page } of [phone, neighbour]) await turnOnNearby(page);
  for (const text of texts) {
    await startPost(phone.page, `${text}!`);
    await expect(phone.page.getByRole("alert")).toContainText(
      "2,000 characters",
    );
    await field(phone.page, "Post text").press("Backspace");
    await expect(phone.page.getByText("2,000 / 2,000")).toBeVisible();
    await signAndPublish(phone.page);
  }
  await expect(neighbour.page.getByRole("article")).toHaveCount(2, {
    timeout: 60_000,
  });
  const received = await signedPosts(neighbour);
  expect(received.map(({ text }) => text).sort()).toEqual(texts.sort());
});

test("a draft survives a kill, and a kill just after publishing loses and repeats nothing", async ({
  phone,
}) => {
  const { page } = phone;
  await startPost(page, "Half-written");
  await button(page, "Add a link").click();
  await field(page, "Link 1 of 3").fill("example.org/map");
  await pickPhoto(page, await photoWithGps(), "Take a photo");
  await expect.poll(() => phone.storedText()).toContain('"file":"draft-');

  await phone.open("/compose");
  await expect(field(page, "Post text")).toHaveValue("Half-written");
  await expect(field(page, "Link 1 of 3")).toHaveValue("example.org/map");
  await expect(page.getByText(/^300 × 200 · \d\sKB$/)).toBeVisible();
  await signAndPublish(page);

  await phone.open();
  await expect(
    postSaying(page, "Half-written").getByRole("img", { name: /photo/i }),
  ).toBeVisible();
  await button(page, "Write a post").click();
  await expect(field(page, "Post text")).toHaveValue("");
  expect(await draftPhoto(phone)).toBeUndefined();
});

test("the warning previews exactly what is signed, and a double tap publishes once", async ({
  town,
}) => {
  const room = new Author().room({ name: "North bridge" });
  const phone = await town.addPhone({ name: "Ana", open: false });
  const { page } = phone;
  await phone.seed([room]);
  await phone.open();
  await button(page, "Write a post").click();
  await expectAccessible(page);
  await button(page, "Sign & Publish").click();
  await expect(page.getByRole("alert")).toHaveText("Write something first.");

  await field(page, "Post text").fill("  <b>Closed</b> until noon\n");
  for (const [i, link] of [
    " HTTPS://example.org/a ",
    "пример.рф",
    "javascript:alert(1)",
  ].entries()) {
    await button(page, "Add a link").click();
    await field(page, `Link ${i + 1} of 3`).fill(link);
  }
  await expect(button(page, "Add a link")).toBeDisabled();
  await button(page, "Add a source").click();
  await field(page, "Source").fill("City radio, 06:00");
  await button(page, "Choose a room").click();
  await expectAccessible(page);
  await page.getByRole("button", { name: /North bridge/ }).click();
  await button(page, "Sign & Publish").click();
  await expect(page.getByRole("alert")).toContainText([
    "Only web links",
    "Check link 3",
  ]);
  await expect(field(page, "Link 3 of 3")).toBeFocused();
  await expectAccessible(page);
  await button(page, "Remove link 3").click();

  await button(page, "Sign & Publish").click();
  const signed = {
    text: "<b>Closed</b> until noon",
    links: ["https://example.org/a", "https://пример.рф"],
    source: "City radio, 06:00",
  };
  const warnings = [
    "cannot be recalled",
    "may upload it",
    "can tell that you wrote it",
  ];
  for (const shown of [
    ...Object.values(signed).flat(),
    "North bridge",
    "Ana",
    ...warnings,
  ])
    await expect(page.getByRole("dialog")).toContainText(shown);
  await expect(button(page, "Publish")).toBeEnabled();
  await expectAccessible(page);
  expect(await signedPosts(phone)).toEqual([]);
  await button(page, "Publish").evaluate((publish: HTMLElement) => {
    publish.click();
    publish.click();
  });
  await expect(postSaying(page, "Closed")).toHaveCount(1);
  expect(await signedPosts(phone)).toMatchObject([
    { ...signed, roomId: roomIdOf(idOf(room)), areaLabel: null },
  ]);

  await phone.open(`/compose?room=${roomIdOf(idOf(room))}`);
  await expect(
    page.getByText("North bridge").filter({ visible: true }),
  ).toBeVisible();
});

for (const [part, reason] of [
  ["disk", "storage may be full"],
  ["keystore", "keystore did not answer"],
] as const) {
  test(`a failing ${part} keeps the draft and says why`, async ({ phone }) => {
    const { page } = phone;
    await startPost(page, "Do not lose this");
    const mend = await breakStorage(page, part);
    await button(page, "Sign & Publish").click();
    await button(page, "Publish").click();
    await expect(page.getByRole("alert")).toContainText(reason);
    await button(page, "Keep editing").click();
    await expect(field(page, "Post text")).toHaveValue("Do not lose this");
    await mend();
    await signAndPublish(page);
    expect(await signedPosts(phone)).toMatchObject([
      { text: "Do not lose this" },
    ]);
  });
}

test("closing keeps the draft, and discarding asks and then erases it", async ({
  phone,
}) => {
  const { page } = phone;
  await startPost(page, "Second thoughts");
  await button(page, "Close").click();
  await expect(page.getByText("Saved as a draft")).toBeVisible();
  await button(page, "Write a post").click();
  await expect(field(page, "Post text")).toHaveValue("Second thoughts");
  await button(page, "Discard the draft").click();
  await button(page, "Discard").click();
  await expect(field(page, "Post text")).toHaveValue("");
  await expect.poll(() => phone.storedText()).not.toContain("Second thoughts");
});

test("a clock set before the build gets a warning, and still publishes", async ({
  phone,
}) => {
  const { page } = phone;
  await page.clock.setSystemTime(new Date("2001-02-03T12:00:00Z"));
  await phone.open("/compose");
  await expect(page.getByText(/It says \d Feb 2001/)).toBeVisible();
  await field(page, "Post text").fill("From the past");
  await signAndPublish(page);
  await expect(postSaying(page, "From the past")).toBeVisible();
});

test("every kind of photo comes out upright and clean in the browser", async ({
  phone,
}) => {
  test.slow();
  const { page } = phone;
  await startPost(page, "Photos");
  for (const kind of PHOTO_KINDS) {
    await pickPhoto(page, await kind.make());
    await expect.poll(() => draftPhoto(phone), kind.name).toBeDefined();
    await assertPrepared(kind, (await draftPhoto(phone))!);
    await button(page, "Remove the photo").click();
    await expect.poll(() => draftPhoto(phone)).toBeUndefined();
  }
});

test("a refused file is told by its cause, and the photo before it stays", async ({
  phone,
}) => {
  const { page } = phone;
  await startPost(page, "Photos");
  await pickPhoto(page, await photoWithGps());
  await button(page, "Remove the photo").waitFor();
  for (const file of REFUSED_FILES) {
    await pickPhoto(page, await file.make());
    await expect(page.getByRole("alert"), file.name).toContainText(file.cause);
  }
  await expect(page.getByText(/^300 × 200/)).toBeVisible();
  await expectAccessible(page);
});
