import { until } from "@osf/core/sync/testing";
import { Author, idOf, testJpeg } from "@osf/core/testing";
import { manyPosts, Servers } from "./testing/servers";

if (!process.env.OSF_TEST_DATABASE_URL) {
  throw new Error(
    "Set OSF_TEST_DATABASE_URL, or run this through scripts/withPostgres.sh.",
  );
}

const servers = new Servers();
afterEach(servers.tearDown);

const OTHER_CONNECTIONS =
  "from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()";

async function twoInstances(options = {}) {
  const shared = { ...(await servers.location()), ...options };
  return Promise.all([servers.start(shared), servers.start(shared)]);
}

test("a message is relayed between two instances, and deleting the account reaches both", async () => {
  const [east, west] = await twoInstances();
  const [amira, bo] = [await servers.member(east), await servers.member(west)];
  const ciphertext = Buffer.alloc(64_000, 7).toString("base64");
  expect(await amira.send(bo.key, "hello", ciphertext)).toBe("queued");
  await until(() => bo.received.length > 0);
  expect(bo.received).toMatchObject([
    { id: "hello", peerKey: amira.key, ciphertext },
  ]);

  await east.call("DELETE /account", undefined, bo.headers);
  await until(() => !bo.socket.connected);
  expect([...east.log, ...west.log]).toEqual([]);
});

test("posts, photos and takedowns are shared", async () => {
  const [east, west] = await twoInstances();
  const { bytes, hash } = testJpeg();
  const post = new Author().post({ photoHash: hash });
  await east.upload([post]);
  await west.call(`PUT /media/${hash}`, bytes);
  expect((await east.call(`GET /media/${hash}`)).bytes.equals(bytes)).toBe(
    true,
  );
  // Often enough for the page to be cached.
  for (let i = 0; i < 3; i++)
    expect(await east.feedIds()).toEqual([idOf(post)]);
  await west.publish(servers.moderator.safety({ targetPostId: idOf(post) }));
  expect([
    await east.feedIds(),
    await east.status(`GET /media/${hash}`),
  ]).toEqual([[], 404]);
});

test("the same posts sent to both at once are accepted once, and racing takedowns hold", async () => {
  const [east, west] = await twoInstances();
  const posts = manyPosts(100);
  const results = await Promise.all([
    east.upload(posts),
    west.upload([...posts].reverse()),
  ]);
  expect(
    results.flat().filter(({ status }) => status === "accepted"),
  ).toHaveLength(100);
  await Promise.all(
    manyPosts(20).flatMap((post) => [
      east.upload([post]),
      west.publish(servers.moderator.safety({ targetPostId: idOf(post) })),
    ]),
  );
  expect(await east.feedIds()).toHaveLength(100);
});

test("the rate limit is counted across instances, and stores no address", async () => {
  const [east, west] = await twoInstances({ rateLimit: 2, now: () => 0 });
  const statuses = [];
  for (const server of [east, west, east])
    statuses.push(await server.status("GET /health"));
  expect(statuses).toEqual([200, 200, 429]);
  expect(
    JSON.stringify(await east.query("select * from rate_limits")),
  ).not.toContain("127.0.0.1");
});

test("both carry on after the database drops its connections", async () => {
  const [east, west] = await twoInstances();
  const [amira, bo] = [await servers.member(east), await servers.member(west)];
  await east.query(
    `select pg_terminate_backend(pid, 5000) ${OTHER_CONNECTIONS}`,
  );
  expect(await amira.send(bo.key, "meanwhile")).toBe("queued");
  await until(() => bo.received.length > 0);
  expect(await west.status("GET /health")).toBe(200);
});
