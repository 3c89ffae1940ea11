import { openPhone } from "../phone";
import { roomIdOf } from "../records";
import { Author, deliver, idOf, testJpeg } from "../testing";
import { AIRPLANE_MODE, MOBILE_DATA, until, WIFI } from "./testing";
import { StandInSuite } from "./testing/suite";

const suite = new StandInSuite();
afterEach(suite.tearDown);

const postIds = (server) => server.routes.ofKind("post").map(({ id }) => id);
const names = (server) =>
  server.routes.ofKind("name").map(({ body }) => body.displayName);
const manyPosts = (count, author = new Author()) =>
  Array.from({ length: count }, (_, i) => author.post({ text: `Update ${i}` }));

async function carryPhoto(phone, author = new Author()) {
  const photo = testJpeg();
  const record = author.post({ photoHash: photo.hash });
  await deliver(phone, [record]);
  await phone.store.photos.receive(photo.hash, photo.bytes, 1);
  return { ...photo, id: idOf(record) };
}

test("own posts go first, then carried ones in batches, never with the token", async () => {
  const { server, phone, online, post, stateOf } = await suite.setUp();
  await online.account.link();
  const carried = manyPosts(250);
  await deliver(phone, carried);
  const own = await post();

  expect(await online.sync()).toMatchObject({ uploaded: 251, rejected: 0 });

  expect(postIds(server)[0]).toBe(own);
  expect(server.calls("POST /posts")).toHaveLength(4);
  expect(new Set([own, ...carried.map(idOf)].map(stateOf))).toEqual(
    new Set(["uploaded"]),
  );
  expect(server.calls().filter((call) => call.authorization)).toEqual([]);
  await online.sync();
  expect(server.calls("POST /posts")).toHaveLength(4);
});

describe.each([
  ["answers 401", 401, "unauthorized", "failed", "online"],
  ["answers 500", 500, "server_error", "failed", "online"],
  ["is full", 507, "server_full", "failed", "online"],
  ["times out", "timeout", "timed_out", "failed", "offline"],
  [
    "is behind a captive portal",
    "portal",
    "not_our_server",
    "pending",
    "offline",
  ],
  [
    "redirects",
    (response) => response.writeHead(302, { Location: "/login" }).end(),
    "not_our_server",
    "pending",
    "offline",
  ],
  [
    "has a proxy with nothing behind it",
    (response) => response.writeHead(502).end("Bad gateway"),
    "server_unavailable",
    "failed",
    "offline",
  ],
  [
    "hangs up",
    (response) => response.destroy(),
    "offline",
    "pending",
    "offline",
  ],
  [
    "answers for another post",
    (response) =>
      response.end(
        JSON.stringify({
          results: [{ id: "0".repeat(64), status: "accepted" }],
        }),
      ),
    "not_our_server",
    "pending",
    "offline",
  ],
])("when the server %s", (_, behaviour, code, syncState, state) => {
  test(`the post is ${syncState}, and goes up after a relaunch`, async () => {
    const { server, phone, online, post, stateOf, time } = await suite.setUp();
    const id = await post();
    server.behave(behaviour);
    const failure = online.sync().catch((error) => error);
    await until(() => server.calls().length > 0);
    if (behaviour === "timeout") time.tick(20_000);

    expect(await failure).toMatchObject({ code });
    expect(stateOf(id)).toBe(syncState);
    expect(online.status()).toMatchObject({ state, failure: { code } });

    server.behave("normal");
    const relaunched = await openPhone(phone.ports);
    suite.phones.attach(relaunched, { address: server.url }).start();
    await until(() => relaunched.feed.post(id).syncState === "uploaded");
    expect(postIds(server)).toEqual([id]);
    expect(names(server)).toEqual(["Amira"]);
  });
});

test("a failed post waits for a refresh, while a new one goes up at once", async () => {
  const { server, online, post, stateOf, idle, aMomentLater } =
    await suite.setUp();
  online.start();
  await idle();
  server.behave(500);
  const first = await post();
  await aMomentLater();
  server.behave("normal");
  const second = await post();
  await aMomentLater();
  expect([first, second].map(stateOf)).toEqual(["failed", "uploaded"]);
  await online.refresh();
  expect(stateOf(first)).toBe("uploaded");
});

test("a post that the server rejects is failed, and Global is still read", async () => {
  const { server, online, post, stateOf } = await suite.setUp();
  const id = await post();
  server.behave(
    (response) =>
      response.end(JSON.stringify({ results: [{ id, status: "rejected" }] })),
    "POST /posts",
  );
  expect(await online.sync()).toMatchObject({ uploaded: 0, rejected: 1 });
  expect(stateOf(id)).toBe("failed");
  expect(online.global.loaded).toBe(true);
});

test("in airplane mode a post stays pending, and goes up on reconnecting", async () => {
  const { server, online, post, stateOf, idle, aMomentLater } =
    await suite.setUp({ network: AIRPLANE_MODE });
  online.start();
  const id = await post();
  await aMomentLater();
  await expect(online.refresh()).rejects.toMatchObject({ code: "offline" });
  expect([stateOf(id), server.calls()]).toEqual(["pending", []]);
  online.setNetwork(WIFI);
  await idle();
  expect(stateOf(id)).toBe("uploaded");
});

test("an own post stays pending until its photo is stored", async () => {
  const { server, phone, online, postPhoto, stateOf } = await suite.setUp({
    network: MOBILE_DATA,
  });
  const { bytes, hash } = testJpeg();
  const id = await postPhoto(bytes);
  for (const behaviour of [500, "portal"]) {
    server.behave(behaviour, "PUT /media");
    await expect(online.sync()).rejects.toThrow();
    expect([stateOf(id), phone.store.photos.held(hash).remoteKey]).toEqual([
      "pending",
      null,
    ]);
  }
  server.behave("normal");
  await online.sync();
  expect([stateOf(id), phone.store.photos.held(hash).remoteKey]).toEqual([
    "uploaded",
    hash,
  ]);
  expect(server.routes.media.get(hash)).toEqual(Buffer.from(bytes));
});

test.each([
  ["an unmetered network", (online) => online.setNetwork(WIFI)],
  ["the user's leave", (online) => online.setCarriedPhotosOnMetered(true)],
])(
  "a carried photo waits for %s, and a muted author's never goes",
  async (_, allow) => {
    const { server, phone, online, stateOf, idle } = await suite.setUp({
      network: MOBILE_DATA,
    });
    const loud = new Author();
    const [wanted, muted] = [
      await carryPhoto(phone),
      await carryPhoto(phone, loud),
    ];
    await phone.feed.mute(loud.publicKey);
    online.start();
    await idle();
    expect([stateOf(wanted.id), stateOf(muted.id)]).toEqual([
      "uploaded",
      "uploaded",
    ]);
    expect(server.routes.media.size).toBe(0);
    await allow(online);
    await idle();
    expect([...server.routes.media.keys()]).toEqual([wanted.hash]);
  },
);

test("a photo that arrives after its post went up follows it, unless the server has it", async () => {
  const { server, phone, online, idle, aMomentLater } = await suite.setUp();
  const [lacking, there] = [testJpeg(), testJpeg()];
  await deliver(
    phone,
    [lacking, there].map(({ hash }) => new Author().post({ photoHash: hash })),
  );
  online.start();
  await idle();
  server.routes.media.set(there.hash, there.bytes);
  for (const { hash, bytes } of [lacking, there])
    await phone.store.photos.receive(hash, bytes, 1);
  await aMomentLater();
  expect(server.calls("PUT").map(({ url }) => url.pathname)).toEqual([
    `/media/${lacking.hash}`,
  ]);
});

test("posts at ten hops upload; deleted, reported and taken-down ones do not", async () => {
  const { server, phone, online } = await suite.setUp({
    network: AIRPLANE_MODE,
  });
  const records = manyPosts(4);
  const [far, deleted, reported, hidden] = records.map(idOf);
  await deliver(phone, records, { hops: 10 });
  await phone.store.posts.delete(deleted);
  await online.reports.submit(reported, "spam");
  const takedown = suite.moderator.safety({ targetPostId: hidden });
  const neighbour = await suite.phone(server);
  await deliver(neighbour.phone, [takedown]);
  await neighbour.online.sync();

  online.setNetwork(WIFI);
  await online.sync();
  expect(postIds(server)).toEqual([far]);
});

test("deleting a post during a long upload cancels its part", async () => {
  const { server, phone, online } = await suite.setUp();
  const [oldest] = manyPosts(1);
  await deliver(phone, [oldest], { ageMs: 3_600_000 });
  await deliver(phone, manyPosts(100), { ageMs: 0 });
  server.behave(async (response, call) => {
    await phone.store.posts.delete(idOf(oldest));
    response.end(JSON.stringify(await server.routes.answer(call)));
  }, "POST /posts");
  await online.sync();
  expect(postIds(server)).toHaveLength(100);
  expect(postIds(server)).not.toContain(idOf(oldest));
});

test("a reader's name stays on the phone; an author's rename and an empty room go up", async () => {
  const { server, phone, online, post, idle, aMomentLater } =
    await suite.setUp();
  online.start();
  await idle();
  expect(names(server)).toEqual([]);
  await post();
  await aMomentLater();
  const room = new Author().room();
  await deliver(phone, [room]);
  await phone.identity.rename("Amira K.");
  await aMomentLater();
  expect(names(server)).toEqual(["Amira", "Amira K."]);

  const reader = await suite.phone(server);
  await reader.online.sync();
  expect(reader.phone.store.rooms.get(roomIdOf(idOf(room))).body.name).toBe(
    "North bridge",
  );
  expect(server.calls("POST /posts")).toHaveLength(2);
});

test("another server is sent everything again, and never the first one's token", async () => {
  const { server, phone, online, postPhoto, stateOf } = await suite.setUp();
  const { bytes, hash } = testJpeg();
  const id = await postPhoto(bytes);
  await online.account.link();
  await online.sync();

  const other = await suite.server();
  await online.setAddress(` ${other.url}/ `);
  expect([stateOf(id), online.account.linked]).toEqual(["pending", false]);
  expect(await phone.ports.secrets.get("session-token")).toBeUndefined();
  await online.sync();
  expect([postIds(other), names(other), other.routes.media.has(hash)]).toEqual([
    [id],
    ["Amira"],
    true,
  ]);
  expect(other.calls().filter((call) => call.authorization)).toEqual([]);

  const relaunched = suite.phones.attach(await openPhone(phone.ports), {
    address: server.url,
  });
  expect(relaunched.status().address).toBe(other.url);
  await relaunched.restoreAddress();
  expect(relaunched.status().address).toBe(server.url);
});
