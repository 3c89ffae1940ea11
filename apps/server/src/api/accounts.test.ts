import { until } from "@osf/core/sync/testing";
import { Author, idOf } from "@osf/core/testing";
import { Servers } from "../testing/servers";

const servers = new Servers();
afterEach(servers.tearDown);

const author = new Author();

test("a key keeps one profile, and only hashes of its tokens are stored", async () => {
  const server = await servers.start();
  const [first, second] = [
    await server.link(author),
    await server.link(author),
  ];
  expect(second.accountId).toBe(first.accountId);
  const stored = await server.query("select * from tokens");
  expect(stored).toHaveLength(2);
  expect(JSON.stringify(stored)).not.toContain(first.token);
  await expect(servers.socket(server.url, stored[0].hash)).rejects.toThrow(
    "unauthorized",
  );
});

test("a proof counts once, while fresh, for its own key and this server", async () => {
  const server = await servers.start();
  const link = (proof) => server.status("POST /auth/link", proof);
  const proof = await server.proof(author);
  const { signature } = await server.proof(author);
  expect(await link({ ...proof, publicKey: new Author().publicKey })).toBe(401);
  expect(await link({ ...proof, signature })).toBe(401);
  expect(
    await link(await server.proof(author, { challenge: "made up\u0000" })),
  ).toBe(401);
  expect(
    await link(
      await server.proof(author, { origin: "https://other.example.org" }),
    ),
  ).toBe(401);
  expect((await Promise.all([link(proof), link(proof)])).sort()).toEqual([
    200, 401,
  ]);

  const stale = await server.proof(author);
  server.skip(121_000);
  expect(await link(stale)).toBe(401);
});

test("a proof signed for another server is refused, whatever host the request claims", async () => {
  const server = await servers.start({ trustProxy: 1 });
  const proof = await server.proof(author, {
    origin: "http://other.example.org",
  });
  const { status, json } = await server.call("POST /auth/link", proof, {
    "X-Forwarded-Host": "other.example.org",
  });
  expect([status, json.message]).toEqual([
    401,
    expect.stringContaining("--public-url"),
  ]);
});

test("behind a proxy, proofs name the public address", async () => {
  const server = await servers.start({
    publicUrl: "https://Feed.example.org/osf/",
  });
  const link = async (origin) =>
    server.status("POST /auth/link", await server.proof(author, { origin }));
  expect([
    await link("https://feed.example.org"),
    await link(server.url),
  ]).toEqual([200, 401]);
});

test("deleting an account removes its profile, tokens, sockets and queue, and leaves its posts", async () => {
  const server = await servers.start();
  const post = author.post();
  await server.upload([post]);
  const friend = await servers.member(server);
  const before = await server.query("select stored_bytes from server_state");
  const [phone, tablet] = [
    await servers.member(server, author),
    await servers.member(server, author),
  ];
  await friend.send(phone.key, "in");
  await phone.send(friend.key, "out");

  expect(await server.status("DELETE /account")).toBe(401);
  expect(
    (await server.call("DELETE /account", undefined, phone.headers)).status,
  ).toBe(200);

  await until(() => !phone.socket.connected && !tablet.socket.connected);
  expect(
    (await server.call("DELETE /account", undefined, tablet.headers)).status,
  ).toBe(401);
  expect(
    await server.query(
      "select public_key from accounts union all select public_key from tokens",
    ),
  ).toEqual(Array(2).fill({ public_key: friend.key }));
  expect(await server.query("select * from envelopes")).toEqual([]);
  expect(await server.query("select stored_bytes from server_state")).toEqual(
    before,
  );
  expect(await friend.send(phone.key, "again")).toBe("no_profile");
  expect(await server.feedIds()).toEqual([idOf(post)]);
});

test("unlinking ends one token, and a sixth link ends the oldest", async () => {
  const server = await servers.start();
  const [oldest, unlinked, kept] = [
    await servers.member(server, author),
    await servers.member(server, author),
    await servers.member(server, author),
  ];
  await server.call("DELETE /auth/link", undefined, unlinked.headers);
  await until(() => !unlinked.socket.connected);
  expect(oldest.socket.connected).toBe(true);
  for (let i = 0; i < 4; i++) await server.link(author);
  await until(() => !oldest.socket.connected);
  expect(kept.socket.connected).toBe(true);
});
