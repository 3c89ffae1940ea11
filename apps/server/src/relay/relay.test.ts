import { until } from "@osf/core/sync/testing";
import { Author } from "@osf/core/testing";
import { Servers } from "../testing/servers";

const servers = new Servers();
afterEach(servers.tearDown);

const ids = (received) => received.map(({ id }) => id);

test("a socket needs a live token", async () => {
  const server = await servers.start();
  for (const token of [undefined, { a: 1 }, "x".repeat(43)])
    await expect(servers.socket(server.url, token)).rejects.toThrow(
      "unauthorized",
    );
});

test("an envelope reaches its recipient alone, named with its true sender", async () => {
  const server = await servers.start();
  const [amira, bo, other] = [
    await servers.member(server),
    await servers.member(server),
    await servers.member(server),
  ];
  amira.socket.emit("msg:send", {
    peerKey: bo.key,
    nonce: "bm9uY2U=",
    ciphertext: "c2VhbGVk",
    from: other.key,
  });
  await until(() => bo.received.length > 0);
  expect(bo.received).toEqual([
    {
      id: "bm9uY2U=",
      peerKey: amira.key,
      nonce: "bm9uY2U=",
      ciphertext: "c2VhbGVk",
    },
  ]);
  expect(other.received).toEqual([]);
});

test("what waits is sent in order, once each, and again until its recipient confirms it", async () => {
  const server = await servers.start();
  const amira = await servers.member(server);
  const bo = new Author();
  const { token } = await server.link(bo);
  const sent = Array.from({ length: 70 }, (_, i) => `message ${i}`);
  for (const id of [...sent, sent[0]])
    expect(await amira.send(bo.publicKey, id)).toBe("queued");
  amira.socket.emit("msg:ack", { id: sent[0], peerKey: amira.key });

  const silent = await servers.socket(server.url, token);
  await until(() => silent.received.length === 32);
  silent.socket.close();

  const { socket, received } = await servers.socket(server.url, token);
  const confirm = ({ id, peerKey }) => socket.emit("msg:ack", { id, peerKey });
  received.forEach(confirm);
  socket.on("msg:recv", confirm);
  await until(
    async () => (await server.query("select id from envelopes")).length === 0,
  );
  expect(ids(received)).toEqual(sent);
});

test("one sender fills only their share of a queue, and bad envelopes are refused", async () => {
  const server = await servers.start();
  const [flooder, friend, bo] = [
    await servers.member(server),
    await servers.member(server),
    await servers.member(server),
  ];
  const largest = Buffer.alloc(64_000).toString("base64");
  const outcomes = [];
  for (let i = 0; i < 6; i++)
    outcomes.push(await flooder.send(bo.key, `flood ${i}`, largest));
  expect(outcomes).toEqual([...Array(5).fill("queued"), "queue_full"]);
  expect(await friend.send(bo.key, "hello", largest)).toBe("queued");
  expect(await friend.send(bo.key, "text", "not base64")).toBe("refused");
  expect(await friend.send("nobody", "key")).toBe("refused");
  expect(
    await friend.send(bo.key, "large", Buffer.alloc(65_000).toString("base64")),
  ).toBe("refused");
  expect(await friend.send(new Author().publicKey, "stranger")).toBe(
    "no_profile",
  );
});

test("an envelope is kept for 7 days", async () => {
  const server = await servers.start();
  const [amira, bo] = [
    await servers.member(server),
    await servers.member(server),
  ];
  const DAY_MS = 86_400_000;
  await amira.send(bo.key, "old");
  server.skip(DAY_MS);
  await amira.send(bo.key, "new");
  server.skip(6.5 * DAY_MS);
  const { received } = await servers.socket(server.url, bo.token);
  await until(() => received.length > 0);
  expect(ids(received)).toEqual(["new"]);

  await server.close();
  const later = await servers.start({
    ...server.location,
    now: () => Date.now() + 7.5 * DAY_MS,
  });
  expect(await later.query("select id from envelopes")).toEqual([
    { id: "new" },
  ]);
});
