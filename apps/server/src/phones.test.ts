import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { roomIdOf } from "@osf/core/records";
import { AIRPLANE_MODE, until, WIFI } from "@osf/core/sync/testing";
import { Author, deliver, idOf, testJpeg } from "@osf/core/testing";
import { manyPosts, Servers } from "./testing/servers";

const servers = new Servers();
afterEach(servers.tearDown);

const envelope = (id, peerKey) => ({
  id,
  peerKey,
  nonce: Uint8Array.of(1),
  ciphertext: Uint8Array.of(2, 3),
});

async function linkedPhone(server) {
  const made = await servers.phone(server.url);
  const seen = { received: [], connections: 0, failing: false };
  made.online.relay.listen({
    connected: () => seen.connections++,
    async received(it) {
      if (seen.failing) throw new Error("The disk is full.");
      seen.received.push(it);
    },
  });
  made.online.start();
  await made.online.account.link();
  await until(() => made.online.relay.connected);
  await made.idle();
  return { ...made, seen };
}

test("a post by a phone that is never online reaches Global through a carrier, with its photo", async () => {
  const server = await servers.start();
  const author = await servers.phones.add(null, "Never online");
  const { bytes, hash } = testJpeg(200_000);
  const id = await author.postPhoto(bytes);
  const carrier = await servers.phone(server.url);
  const { names, posts } = author.phone.store;
  await deliver(carrier.phone, [names.record(author.key), posts.record(id)]);
  await carrier.phone.store.photos.receive(hash, bytes, 1);
  expect(await carrier.online.sync()).toMatchObject({
    uploaded: 1,
    photosUploaded: 1,
  });

  const reader = await servers.phone(server.url);
  await reader.online.sync();
  expect(reader.online.global.rows()).toMatchObject([{ id }]);
  expect(reader.phone.feed.post(id)).toMatchObject({
    displayName: "Never online",
    hops: 0,
    photo: "held",
  });
  expect(
    Buffer.compare(await reader.phone.store.photos.read(hash), bytes),
  ).toBe(0);
});

test.each([
  ["Burmese", "မြန်မာစာ"],
  ["Persian with joiners", "می\u200cخواهم\u200d"],
])("2,000 characters of %s arrive unchanged by server", async (_, word) => {
  const server = await servers.start();
  const [writer, reader] = [
    await servers.phone(server.url),
    await servers.phone(server.url),
  ];
  const text = "".padEnd(2_000, word);
  const id = await writer.post({ text });
  await writer.online.sync();
  await reader.online.sync();
  expect(reader.phone.feed.post(id).text).toBe(text);
});

test("a room's posts and a linked post are fetched from below the first page", async () => {
  const server = await servers.start();
  const author = new Author();
  const room = author.room();
  const roomId = roomIdOf(idOf(room));
  const createdAt = new Date(Date.now() - 60_000).toISOString();
  const [inRoom, linked] = [
    author.post({ roomId, createdAt }),
    author.post({ createdAt }),
  ];
  await server.upload(
    [inRoom, linked, ...manyPosts(60)],
    [room, author.name("Bo")],
  );
  const { phone, online } = await servers.phone(server.url);
  await online.sync();
  expect([
    phone.store.rooms.all().length,
    phone.feed.rows({ kind: "room", roomId }),
  ]).toEqual([1, []]);
  expect(await online.fetchPost(idOf(linked))).toBe(true);
  expect(phone.feed.post(idOf(linked)).displayName).toBe("Bo");
  await online.roomFeed(roomId).refresh();
  expect(phone.feed.rows({ kind: "room", roomId })).toMatchObject([
    { id: idOf(inRoom) },
  ]);
});

test("a safety update carried from a neighbour reaches the server and other phones", async () => {
  const server = await servers.start();
  const [post] = manyPosts(1);
  await server.upload([post]);
  const [carrier, reader] = [
    await servers.phone(server.url),
    await servers.phone(server.url),
  ];
  await reader.online.sync();
  await deliver(carrier.phone, [
    servers.moderator.safety({ targetPostId: idOf(post) }),
  ]);
  await carrier.online.sync();
  await reader.online.sync();
  expect([
    await server.feedIds(),
    reader.phone.feed.post(idOf(post)).hidden,
  ]).toEqual([[], true]);
});

test("acceptance check 10: deleting the account leaves a device-only profile and its posts", async () => {
  const server = await servers.start();
  const { phone, online, post } = await linkedPhone(server);
  const id = await post();
  await online.account.delete();
  expect([phone.identity.profile().accountId, online.relay.connected]).toEqual([
    null,
    false,
  ]);
  expect(phone.feed.post(id).isOwn).toBe(true);
  expect(await server.query("select * from accounts")).toEqual([]);
});

test("a phone whose account was deleted elsewhere becomes device-only", async () => {
  const server = await servers.start();
  const { phone, online, time } = await linkedPhone(server);
  const { token } = JSON.parse(await phone.ports.secrets.get("session-token"));
  await server.call("DELETE /account", undefined, {
    Authorization: `Bearer ${token}`,
  });
  await until(() => !online.relay.connected);
  time.tick(1_000);
  await until(() => !online.account.linked);
});

test("envelopes wait for a phone that is away, and for one that could not store them", async () => {
  const server = await servers.start();
  const [amira, bo] = [await linkedPhone(server), await linkedPhone(server)];
  bo.online.setNetwork(AIRPLANE_MODE);
  expect(await bo.online.relay.send(envelope("unsent", amira.key))).toBe(
    "offline",
  );
  const sent = Array.from({ length: 100 }, (_, i) => `message ${i}`);
  const outcomes = await Promise.all(
    sent.map((id) => amira.online.relay.send(envelope(id, bo.key))),
  );
  expect(new Set(outcomes)).toEqual(new Set(["queued"]));

  bo.seen.failing = true;
  bo.online.setNetwork(WIFI);
  await until(() => bo.online.relay.connected);
  expect(
    await bo.online.relay.send(envelope("stranger", new Author().publicKey)),
  ).toBe("no_profile");
  bo.online.setNetwork(AIRPLANE_MODE);
  bo.seen.failing = false;
  bo.online.setNetwork(WIFI);
  await until(() => bo.seen.received.length >= 100);
  expect(bo.seen.received).toEqual(sent.map((id) => envelope(id, amira.key)));
});

test("when the server comes back, the socket reconnects and what waited goes up", async () => {
  const server = await servers.start();
  const { online, post, stateOf, seen, time, aMomentLater } =
    await linkedPhone(server);
  await server.close();
  await until(() => !online.relay.connected);
  const id = await post();
  await aMomentLater();
  expect([stateOf(id), online.status().state, online.account.linked]).toEqual([
    "pending",
    "offline",
    true,
  ]);

  await servers.start({ ...server.location, port: server.port });
  await until(() => {
    if (!online.status().syncing) time.tick(100);
    return stateOf(id) === "uploaded" && online.relay.connected;
  });
  expect(seen.connections).toBe(2);
});

test("a linked phone that is online and idle does no polling beyond the socket's heartbeat", async () => {
  const server = await servers.start();
  const { online, time, aMomentLater } = await linkedPhone(server);
  await aMomentLater();
  let requests = 0;
  const count = () => requests++;
  subscribe("http.server.request.start", count);
  servers.later(() => unsubscribe("http.server.request.start", count));
  expect(time.countTimers()).toBe(0);
  time.tick("24:00:00");
  await server.call("GET /health");
  expect([requests, online.relay.connected]).toEqual([1, true]);
});
