import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { recordToJson } from "@osf/core/records";
import { until } from "@osf/core/sync/testing";
import { Author, idOf } from "@osf/core/testing";
import { Client } from "./testing/client";
import { manyPosts, Servers } from "./testing/servers";

const servers = new Servers();
afterEach(servers.tearDown);

test("SIGKILL during uploads loses no accepted post", async () => {
  const location = await servers.location();
  const doomed = fork(
    require.resolve("./testing/serve"),
    [JSON.stringify({ ...location, port: 0 })],
    { execArgv: ["--import", "tsx"] },
  );
  servers.later(() => doomed.kill());
  const [url] = await once(doomed, "message");
  const accepted = [];
  const uploadUntilKilled = async () => {
    for (const client = new Client(url); ;)
      accepted.push(
        ...(await client.upload(manyPosts(20))).map(({ id }) => id),
      );
  };
  const uploads = Promise.allSettled([1, 2, 3, 4].map(uploadUntilKilled));
  await until(() => accepted.length >= 400);
  doomed.kill("SIGKILL");
  await Promise.all([uploads, once(doomed, "exit")]);

  const served = new Set(await (await servers.start(location)).feedIds());
  expect(accepted.filter((id) => !served.has(id))).toEqual([]);
});

test("closing finishes a request under way, and hangs up the sockets", async () => {
  const server = await servers.start();
  const { socket } = await servers.member(server);
  const [post] = manyPosts(1);
  const upload = request(`${server.url}/posts`, {
    method: "POST",
    headers: { Expect: "100-continue" },
  });
  await once(upload, "continue");
  const closed = server.close();
  await until(() => !socket.connected);
  upload.end(JSON.stringify({ posts: [recordToJson(post)] }));
  const [response] = await once(upload, "response");
  expect(await json(response)).toMatchObject({
    results: [{ status: "accepted" }],
  });
  await closed;
  expect(server.log).toEqual([]);
  expect(await (await servers.start(server.location)).feedIds()).toEqual([
    idOf(post),
  ]);
});

test("a full server refuses new posts whole, but serves, hears reports and obeys takedowns", async () => {
  const server = await servers.start({ maxStorageBytes: 50_000 });
  const posts = manyPosts(100);
  expect(
    (await server.call("POST /posts", { posts: posts.map(recordToJson) })).json
      .error,
  ).toBe("storage_full");
  expect(await server.feedIds()).toEqual([]);
  let held = 0;
  while (await server.upload([posts[held]])) held++;

  expect(await server.upload([posts[0]])).toMatchObject([{ status: "known" }]);
  expect(
    await server.status("POST /reports", {
      id: randomUUID(),
      post: recordToJson(posts[0]),
      reason: "spam",
    }),
  ).toBe(200);
  await server.publish(
    ...posts
      .slice(0, 10)
      .map((post) => servers.moderator.safety({ targetPostId: idOf(post) })),
  );
  expect(await server.feedIds()).toHaveLength(held - 10);
});

describe("the rate limit", () => {
  const from = (server, address) =>
    server.call("GET /health", undefined, { "X-Forwarded-For": address });

  test("answers 429 until the next minute, whatever address a request claims", async () => {
    let now = Date.UTC(2027, 0, 6, 12, 0, 45);
    const server = await servers.start({ rateLimit: 2, now: () => now });
    for (const address of ["192.0.2.1", "192.0.2.2"])
      expect((await from(server, address)).status).toBe(200);
    const { status, headers, json } = await from(server, "192.0.2.3");
    expect([
      status,
      json.error,
      headers.get("retry-after"),
      headers.get("access-control-allow-origin"),
    ]).toEqual([429, "rate_limited", "15", "*"]);
    now += 15_000;
    expect(await server.status("GET /health")).toBe(200);
  });

  test("counts each phone behind a trusted proxy", async () => {
    const server = await servers.start({
      rateLimit: 1,
      trustProxy: 1,
      now: () => 0,
    });
    const statuses = [];
    for (const address of ["192.0.2.1", "192.0.2.2", "192.0.2.9, 192.0.2.1"])
      statuses.push((await from(server, address)).status);
    expect(statuses).toEqual([200, 200, 429]);
  });

  test("counts a socket's handshake with its address's requests", async () => {
    let now = 0;
    const server = await servers.start({ rateLimit: 4, now: () => now });
    const { token, socket } = await servers.member(server);
    await servers.socket(server.url, token);
    await expect(servers.socket(server.url, token)).rejects.toThrow(
      "websocket error",
    );
    expect(await server.status("GET /socket.io/?EIO=4&transport=polling")).toBe(
      403,
    );
    expect(await server.status("GET /health")).toBe(429);
    expect(socket.connected).toBe(true);
    now += 60_000;
    await servers.socket(server.url, token);
  });

  test("is off at 0", async () => {
    const server = await servers.start({ rateLimit: 0 });
    expect((await server.call("GET /health")).json).toEqual({ status: "ok" });
  });
});

test("a fault is a plain 500, logged with no address, token or content", async () => {
  const server = await servers.start();
  const author = new Author();
  const { token, headers } = await server.link(author);
  const post = recordToJson(author.post());
  await server.query("drop table posts");
  const { status, json } = await server.call(
    "POST /posts",
    { posts: [post] },
    headers,
  );
  expect([status, json]).toEqual([
    500,
    { error: "internal", message: "The server failed. Try again later." },
  ]);
  expect(server.log.map((line) => JSON.parse(line).during)).toEqual([
    "POST /posts",
  ]);
  for (const secret of ["127.0.0.1", token, author.publicKey, post.signed])
    expect(server.log[0]).not.toContain(secret);
});

test("a newer database, a port in use and a bad setting each get a clear message", async () => {
  const server = await servers.start();
  await expect(servers.start({ port: server.port })).rejects.toThrow(
    /Could not listen.*EADDRINUSE/,
  );
  await expect(servers.start({ safetyKeys: ["short"] })).rejects.toThrow(
    /32 bytes/,
  );
  await expect(
    servers.start({ publicUrl: "feed.example.org" }),
  ).rejects.toThrow(/https:/);
  await expect(
    servers.start({ databaseUrl: "mysql://127.0.0.1" }),
  ).rejects.toThrow(/postgres:/);
  await server.query(
    "insert into kysely_migration values ('2099_later', '2099-01-01')",
  );
  await server.close();
  await expect(servers.start(server.location)).rejects.toThrow(
    /newer version \(2099_later\)/,
  );
});
