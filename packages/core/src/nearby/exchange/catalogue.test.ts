import { toHex } from "../../bytes";
import { crypto } from "../../testing";
import { Catalogue, keyOf } from "./catalogue";
import { Crowd } from "./testing/crowd";
import { WorkMeter } from "./workMeter";

test("the catalogue forgets what the store no longer has, and keeps the rest", async () => {
  const member = await new Crowd().member();
  const { id, hash } = await member.publishPhoto(1_000);
  const catalogue = new Catalogue(member.phone, new WorkMeter(async () => {}));
  await catalogue.load();
  const gone = Array.from({ length: 5_000 }, () =>
    toHex(crypto.randomBytes(32)),
  );
  for (const each of gone) catalogue.add({ kind: "post", id: each });

  const pruning = catalogue.prune();
  const meanwhile = await member.publish({ text: "Stored meanwhile." });
  catalogue.add({ kind: "post", id: meanwhile });
  await pruning;

  expect(gone.filter((each) => catalogue.record(keyOf(each)))).toEqual([]);
  const set = await catalogue.currentSet();
  expect(set.map((item) => item.id)).toEqual([id, hash, meanwhile]);
});
