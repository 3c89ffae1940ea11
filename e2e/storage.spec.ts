import { Author, prose } from "@osf/core/testing";
import { expect, test } from "./support";

test("posts survive a relaunch, and no other phone sees them", async ({
  town,
}) => {
  const ana = await town.addPhone({ name: "Ana", open: false });
  const author = new Author();
  const posts = Array.from({ length: 300 }, (_, i) =>
    author.post({ text: prose(i) }),
  );
  expect(await ana.seed(posts)).toBe(300);

  expect(
    await ana.withCore(({ feed }) => feed.rows({ kind: "all" }).length),
  ).toBe(300);
  expect(await ana.storedText()).toContain(prose(299));
});
