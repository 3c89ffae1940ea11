import { recordToJson, roomIdOf } from "@osf/core/records";
import { Author, idOf } from "@osf/core/testing";
import { idOfJson } from "../testing/client";
import { manyPosts, Servers } from "../testing/servers";

const servers = new Servers();
afterEach(servers.tearDown);

const author = new Author();
const minutesAgo = (minutes) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

test("each post is answered in order, and a refused copy blocks no good one", async () => {
  const server = await servers.start();
  const [first, second] = manyPosts(2);
  const forged = { ...second, signature: first.signature };
  const name = author.name("Amira");
  const posts = [
    ...[first, forged, first, name].map(recordToJson),
    { signed: 7 },
  ];

  expect((await server.call("POST /posts", { posts })).json).toEqual({
    results: [
      { id: idOf(first), status: "accepted" },
      {
        id: idOf(second),
        status: "rejected",
        reason: "the signature does not match",
      },
      { id: idOf(first), status: "known" },
      { id: idOf(name), status: "rejected", reason: "not a post record" },
      {
        id: null,
        status: "rejected",
        reason: expect.stringContaining("base64"),
      },
    ],
  });
  expect(
    (await server.upload([second, first])).map(({ status }) => status),
  ).toEqual(["accepted", "known"]);
  expect(await server.feedIds()).toHaveLength(2);
});

test("a page holds the posts as signed, with their newest names and their rooms", async () => {
  const server = await servers.start();
  const room = author.room();
  const roomId = roomIdOf(idOf(room));
  const [older, newer] = [
    author.name("Old", minutesAgo(9)),
    author.name("New\u0000", minutesAgo(1)),
  ];
  const forgedName = { ...author.name("Forged"), signature: newer.signature };
  const inRoom = author.post({ roomId, text: "'; drop table posts; --\u0000" });
  await server.upload([inRoom, ...manyPosts(1)], [older, newer, room]);
  await server.upload([], [older, forgedName, room]);

  const records = [newer, room].map(recordToJson);
  expect(await server.page(null, roomId)).toEqual({
    posts: [recordToJson(inRoom)],
    records,
    nextCursor: null,
  });
  expect((await server.call(`GET /posts/${idOf(inRoom)}`)).json).toEqual({
    ...recordToJson(inRoom),
    records,
  });
  expect(await server.feedIds()).toHaveLength(2);
});

test("neither a fast clock pins a post on top, nor an unset one buries it", async () => {
  const server = await servers.start();
  const dated = (createdAt) => author.post({ createdAt });
  const [fast, lateArrival, unset] = [
    dated("2099-01-01T00:00:00.000Z"),
    dated(minutesAgo(60)),
    dated("1970-01-01T00:00:00.000Z"),
  ];
  const recent = dated(minutesAgo(-25));
  for (const post of [fast, lateArrival, unset, recent]) {
    await server.upload([post]);
    server.skip(600_000);
  }
  expect(await server.feedIds()).toEqual(
    [recent, unset, fast, lateArrival].map(idOf),
  );
});

test("posts from a wrong clock keep their order when sent newest first", async () => {
  const server = await servers.start();
  const posts = [3, 2, 1].map((day) =>
    author.post({ createdAt: `1970-01-0${day}T00:00:00.000Z` }),
  );
  await server.upload(posts);
  expect(await server.feedIds()).toEqual(posts.map(idOf));
});

test("pages run newest first, in whatever order their posts arrived", async () => {
  const server = await servers.start();
  const posts = Array.from({ length: 120 }, (_, i) =>
    new Author().post({ createdAt: minutesAgo(i + 1) }),
  );
  for (const turn of [1, 0, 2])
    await server.upload(posts.filter((_, i) => i % 3 === turn));
  expect(await server.feedIds()).toEqual(posts.map(idOf));
});

test("paging while posts arrive repeats none and skips none that was there", async () => {
  const server = await servers.start();
  const times = [minutesAgo(1), minutesAgo(2), minutesAgo(3)];
  const batch = (label, count) =>
    Array.from({ length: count }, (_, i) =>
      author.post({ text: `${label} ${i}`, createdAt: times[i % 3] }),
    );
  const there = [batch("a", 100), batch("b", 100), batch("c", 30)];
  for (const posts of there) await server.upload(posts);

  const seen = [];
  let cursor = null;
  do {
    const page = await server.page(cursor);
    seen.push(...page.posts.map(idOfJson));
    cursor = page.nextCursor;
    if (cursor) expect(page.posts).toHaveLength(50);
    await server.upload([...batch(`new ${cursor}`, 15), ...manyPosts(5)]);
  } while (cursor);
  expect(new Set(seen).size).toBe(seen.length);
  expect(seen).toEqual(expect.arrayContaining(there.flat().map(idOf)));
});

test("rooms with no posts are listed, latest first, in pages", async () => {
  const server = await servers.start();
  const rooms = Array.from({ length: 101 }, (_, i) =>
    author.room({ name: `Room ${i}` }),
  );
  await server.upload([], rooms);
  const first = (await server.call("GET /rooms")).json;
  const second = (await server.call(`GET /rooms?cursor=${first.nextCursor}`))
    .json;
  expect([...first.rooms, ...second.rooms]).toEqual(
    rooms.reverse().map(recordToJson),
  );
  expect(second.nextCursor).toBeNull();
});

test("a full batch of the largest posts fits", async () => {
  const server = await servers.start();
  const link = `https://example.org/${"𐐀".repeat(1_980)}`;
  const posts = Array.from({ length: 100 }, (_, i) =>
    author.post({
      text: String(i).padEnd(2_000, "\u0001"),
      links: [link, link, link],
    }),
  );
  expect(
    new Set((await server.upload(posts)).map(({ status }) => status)),
  ).toEqual(new Set(["accepted"]));
});

test("bad requests get JSON that names the cause", async () => {
  const server = await servers.start();
  const cases = [
    ["POST /posts", "{", 400, /not valid JSON/],
    ["POST /posts", undefined, 400, /expected/],
    ["POST /posts", { posts: "none" }, 400, /^posts: /],
    ["POST /posts", { posts: Array(101).fill({}) }, 400, /at most 100/],
    ["POST /reports", " ".repeat(100_001), 413, /100000 bytes/],
    ["GET /feed?cursor=1%20or%201", undefined, 400, /^cursor: /],
    ["GET /feed?cursor=1_1&cursor=2_2", undefined, 400, /^cursor: /],
    ["GET /feed?room=lobby", undefined, 400, /^room: /],
    ["GET /posts/%ff", undefined, 400, /path/],
    ["GET /media/..%2Fserver.db", undefined, 400, /^sha256: /],
    [`GET /posts/${"0".repeat(64)}`, undefined, 404, /No such post/],
    ["GET /nowhere", undefined, 404, /no such route/],
  ];
  for (const [route, body, status, cause] of cases) {
    expect({ route, ...(await server.call(route, body)) }).toMatchObject({
      route,
      status,
      json: {
        error: expect.any(String),
        message: expect.stringMatching(cause),
      },
    });
  }
  expect(server.log).toEqual([]);
});
