import fixture from "../../fixtures/store-v1.json";
import { fromBase64 } from "../bytes";
import { publishPost } from "../compose";
import { DraftStore } from "../compose/draftStore";
import { Connections } from "../connections";
import { Online } from "../sync";
import { testPorts } from "../testing";
import { openPhone } from ".";

async function releasedPhone() {
  const ports = testPorts();
  const store = await ports.stores.open("main");
  await store.write(
    Object.entries(fixture.store).map(([key, value]) => [
      key,
      fromBase64(value),
    ]),
  );
  for (const [name, bytes] of Object.entries(fixture.files))
    await ports.files.write(name, fromBase64(bytes));
  for (const [name, value] of Object.entries(fixture.secrets))
    await ports.secrets.set(name, value);
  return openPhone(ports, { safetyKeys: fixture.safetyKeys });
}

test("a phone's store as release 0.1 wrote it opens whole", async () => {
  const phone = await releasedPhone();
  const { feed, store } = phone;
  const posts = [...store.posts.entries().keys()].map((id) => feed.post(id));
  expect(posts).toMatchObject([
    {
      text: "Carried",
      displayName: "Cleo",
      hops: 3,
      origin: "nearby",
      photo: "missing",
      hidden: false,
    },
    undefined,
    { text: "Taken down", standing: "takenDown" },
    { text: "Muted", hidden: true, reported: true },
    {
      text: "Own",
      displayName: "Ana",
      isOwn: true,
      areaLabel: "51.51,-0.13 ±1 km",
    },
  ]);
  const [carried, , , muted, own] = posts;
  expect(store.rooms.get(carried.roomId).body.name).toBe("North bridge");
  expect(store.photos.progress(carried.photoHash)).toEqual({
    received: 1_200,
    total: 2_000,
  });
  expect(await store.photos.read(own.photoHash)).toHaveLength(300);
  expect((await new DraftStore(phone).load()).text).toBe("Unfinished");

  const { reports } = new Online(phone, {
    address: null,
    httpsOnly: true,
    network: { connected: false, metered: false },
  });
  expect(reports.of(muted.id)).toMatchObject({ reason: "spam", sent: false });

  const connections = new Connections(phone);
  const [ben] = connections.peers();
  expect(ben).toMatchObject({ displayName: "Ben", state: "accepted" });
  expect(connections.messages(ben.threadId, 10)).toMatchObject([
    { text: "Are you safe?" },
    { text: "Yes", delivered: false },
  ]);

  expect(
    feed.post(await publishPost(phone, { text: "Still mine" })).authorKey,
  ).toBe(own.authorKey);
});
