import { Author, crypto as openssl, prose } from "@osf/core/testing";
import {
  probePrimitives,
  probeVerdicts,
} from "../apps/app/lib/platform/testing/cryptoProbe";
import { expect, postSaying, publish, test } from "./support";
import { toolsIn } from "./support/tools";

test("the browser's crypto gives OpenSSL's results and verdicts", async ({
  town,
}) => {
  const { page } = await town.addPhone({ name: "Ana", open: false });

  const results = await (
    await toolsIn(page)
  ).evaluate((tools) => tools.probeCrypto());

  expect(results).toEqual([
    await probePrimitives(openssl),
    await probeVerdicts(openssl),
  ]);
});

test("posts survive a relaunch, with nothing in web storage", async ({
  town,
}) => {
  const ana = await town.addPhone({ name: "Ana", open: false });
  const author = new Author();
  await ana.seed(
    Array.from({ length: 300 }, (_, i) => author.post({ text: prose(i) })),
  );

  expect(
    await ana.withCore(({ feed }) => feed.rows({ kind: "all" }).length),
  ).toBe(300);
  expect(await ana.storedText()).toContain(prose(299));
  expect(
    [...(await ana.stored()).keys()].filter((key) => key.includes("Storage/")),
  ).toEqual([]);
});

test("a second tab on the same phone is refused until the first is closed", async ({
  phone,
}) => {
  await expect(phone.page.getByText("No posts yet")).toBeVisible();
  const second = await phone.page.context().newPage();

  await second.goto(new URL("/phone/?phone=A", phone.page.url()).href);
  await expect(
    second.getByText("This phone is open in another tab"),
  ).toBeVisible();
  await publish(phone.page, "Written in the first tab.");
  await phone.page.close();
  await second.getByRole("button", { name: "Try again" }).click();

  await expect(postSaying(second, "Written in the first tab.")).toBeVisible();
});
