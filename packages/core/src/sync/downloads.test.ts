import { recordToJson } from "../records";
import { Author, deliver, idOf, testJpeg } from "../testing";
import { MOBILE_DATA, until } from "./testing";
import { StandInSuite } from "./testing/suite";

const suite = new StandInSuite();
afterEach(suite.tearDown);

const author = new Author();
const answer = (json) => (response) => response.end(JSON.stringify(json));
const globalIds = (online) => online.global.rows().map(({ id }) => id);

async function publishTo(server, count) {
  const writer = await suite.phone(server);
  const ids = [];
  for (let i = 0; i < count; i++)
    ids.push(await writer.post({ text: `Update ${i}` }));
  await writer.online.sync();
  return ids;
}

test("Global comes in pages of 50, starting at 0 hops and marked as from Global", async () => {
  const { server, phone, online } = await suite.setUp();
  const ids = await publishTo(server, 120);
  await online.refresh();
  expect([globalIds(online).length, online.global.hasMore]).toEqual([50, true]);
  await Promise.all([online.global.loadMore(), online.global.loadMore()]);
  expect(globalIds(online)).toHaveLength(100);
  await online.global.loadMore();
  expect([globalIds(online).sort(), online.global.hasMore]).toEqual([
    ids.sort(),
    false,
  ]);
  expect(phone.feed.post(ids[0])).toMatchObject({
    hops: 0,
    origin: "global",
    fromGlobal: true,
    syncState: "uploaded",
    displayName: "Amira",
  });
});

test("a sync that nobody asked for keeps the pages being read", async () => {
  const { server, online, post, idle, aMomentLater } = await suite.setUp();
  await publishTo(server, 120);
  online.start();
  await idle();
  await online.global.loadMore();
  const before = globalIds(online);
  const id = await post();
  await aMomentLater();
  expect(globalIds(online)).toEqual([id, ...before]);
  await online.global.loadMore();
  expect(globalIds(online)).toHaveLength(121);
});

test("what the server sends passes the gate, and a deleted post stays deleted", async () => {
  const { server, phone, online } = await suite.setUp();
  const [good, deleted] = [author.post(), author.post({ text: "Deleted" })];
  await deliver(phone, [deleted]);
  await phone.store.posts.delete(idOf(deleted));
  const forged = {
    ...author.post({ text: "Forged" }),
    signature: good.signature,
  };
  const untrusted = author.safety({ targetPostId: idOf(good) });
  const posts = [7, null, ...[forged, deleted, good].map(recordToJson)];
  server.behave(
    answer({ posts, records: [recordToJson(untrusted)], nextCursor: null }),
    "GET /feed",
  );
  await online.sync();
  expect(globalIds(online)).toEqual([idOf(good)]);
  expect(phone.feed.rows({ kind: "all" })).toHaveLength(1);
});

test("acceptance check 9: a signed update hides its post, and one with a bad signature does not", async () => {
  const { server, phone, online } = await suite.setUp();
  const record = author.post();
  await deliver(phone, [record]);
  const update = suite.moderator.safety({ targetPostId: idOf(record) });
  const serve = (it) =>
    server.behave(
      answer({ updates: [recordToJson(it)], nextCursor: null }),
      "GET /safety-updates",
    );

  serve({ ...update, signature: record.signature });
  await online.sync();
  expect(globalIds(online)).toEqual([idOf(record)]);
  serve(update);
  await online.sync();
  expect([globalIds(online), phone.feed.rows({ kind: "all" })]).toEqual([
    [],
    [],
  ]);

  await online.sync();
  expect(
    server
      .calls("GET /safety-updates")
      .map(({ url }) => url.searchParams.get("cursor")),
  ).toEqual([null, null, idOf(update)]);
  expect(server.calls("POST /safety-updates")).toEqual([]);
});

test("a photo with other bytes than were signed is not kept", async () => {
  const { server, phone, online } = await suite.setUp();
  const { bytes, hash } = testJpeg();
  const writer = await suite.phone(server);
  const id = await writer.postPhoto(bytes);
  await writer.online.sync();
  server.routes.media.set(hash, testJpeg().bytes);
  await online.sync();
  expect(phone.feed.post(id).photo).toBe("missing");
  server.routes.media.set(hash, bytes);
  expect(await online.sync()).toMatchObject({ photosFetched: 1 });
  expect(await phone.store.photos.read(hash)).toEqual(bytes);
});

test("on mobile data a photo is fetched when its post is opened, and not unasked", async () => {
  const { server, phone, online, idle } = await suite.setUp({
    network: MOBILE_DATA,
  });
  const writer = await suite.phone(server);
  const id = await writer.postPhoto(testJpeg().bytes);
  await writer.online.sync();
  online.start();
  await idle();
  expect(phone.feed.post(id).photo).toBe("missing");
  await phone.feed.markOpened(id);
  await until(() => phone.feed.post(id).photo === "held");
});

test("one post is fetched by its id, and a malformed id asks nothing", async () => {
  const { server, online } = await suite.setUp();
  const [id] = await publishTo(server, 1);
  expect(await online.fetchPost(id)).toBe(true);
  expect(await online.fetchPost("0".repeat(64))).toBe(false);
  expect(await online.fetchPost("../account")).toBe(false);
  expect(server.calls("GET /posts")).toHaveLength(2);
});

test("an answer with no end is cut off", async () => {
  const { server, online } = await suite.setUp();
  let written = 0;
  server.behave((response) => {
    const more = () => {
      while (response.write(Buffer.alloc(65_536, " "))) written += 65_536;
      written += 65_536;
    };
    response.on("drain", more);
    more();
  });
  await expect(online.sync()).rejects.toThrow();
  expect(written).toBeLessThan(50_000_000);
  expect(online.status().state).toBe("offline");
});

test("a server that always has another page is not followed for ever", async () => {
  const { server, online } = await suite.setUp();
  server.behave(
    answer({ updates: [], nextCursor: "more" }),
    "GET /safety-updates",
  );
  await online.sync();
  expect(server.calls("GET /safety-updates")).toHaveLength(100);
});
