import { randomUUID } from "node:crypto";
import { recordToJson } from "@osf/core/records";
import { Author, idOf } from "@osf/core/testing";
import { openReportDesk } from "../reportDesk";
import { manyPosts, Servers } from "../testing/servers";

const servers = new Servers();
const { moderator } = servers;
afterEach(servers.tearDown);

const onDay = (day) => `2027-01-0${day}T00:00:00.000Z`;

test("only a trusted key takes a post down, and the newest update wins in any order", async () => {
  const server = await servers.start();
  const [post] = manyPosts(1);
  const targetPostId = idOf(post);
  const update = (action, day) =>
    moderator.safety({ action, targetPostId, issuedAt: onDay(day) });
  const served = async () => [
    await server.feedIds(),
    await server.status(`GET /posts/${targetPostId}`),
  ];
  await server.upload([post]);

  expect(
    await server.publish(new Author().safety({ targetPostId })),
  ).toMatchObject([
    { status: "rejected", reason: "not signed by a trusted safety key" },
  ]);
  // Often enough for the page to be cached.
  for (let i = 0; i < 3; i++)
    expect(await served()).toEqual([[targetPostId], 200]);
  expect(
    await server.publish(update("hide", 1), update("hide", 1)),
  ).toMatchObject([{ status: "accepted" }, { status: "known" }]);
  expect(await server.upload([post])).toMatchObject([{ status: "rejected" }]);
  expect(await served()).toEqual([[], 404]);
  await server.publish(update("warn", 3), update("hide", 2));
  expect(await served()).toEqual([[targetPostId], 200]);
});

test("a revoked key's posts stop being served, earlier and later, whatever is eased", async () => {
  const server = await servers.start();
  const author = new Author();
  const posts = manyPosts(601, author);
  const [later] = posts.splice(600);
  const [bystander] = manyPosts(1);
  for (let i = 0; i < 600; i += 100)
    await server.upload(posts.slice(i, i + 100));
  await server.publish(
    moderator.safety({ action: "revoke_key", targetKey: author.publicKey }),
  );
  await server.upload([later, bystander]);
  await server.publish(
    moderator.safety({ action: "warn", targetPostId: idOf(later) }),
  );
  expect(await server.feedIds()).toEqual([idOf(bystander)]);
});

test("updates are paged oldest first, and a cursor from before a restore starts again", async () => {
  const server = await servers.start();
  const updates = manyPosts(101).map((post) =>
    moderator.safety({ targetPostId: idOf(post) }),
  );
  await server.publish(...updates.slice(0, 100));
  await server.publish(updates[100]);
  const after = async (id) =>
    (await server.call(`GET /safety-updates?cursor=${id}`)).json;
  const first = await after("");
  expect(first).toEqual({
    updates: updates.slice(0, 100).map(recordToJson),
    nextCursor: idOf(updates[99]),
  });
  expect(await after(first.nextCursor)).toEqual({
    updates: [recordToJson(updates[100])],
    nextCursor: null,
  });
  expect(await after("0".repeat(64))).toEqual(first);
});

test("a report is kept once with its signed post, which it does not publish", async () => {
  const server = await servers.start();
  const [post, other] = manyPosts(2);
  const report = {
    id: randomUUID(),
    post: recordToJson(post),
    reason: "spam",
    note: "Nul \u0000 too",
  };
  const forged = recordToJson({ ...other, signature: post.signature });
  const statuses = [];
  for (const change of [
    {},
    {},
    { id: randomUUID(), post: forged },
    { reason: "boring" },
  ])
    statuses.push(
      await server.status("POST /reports", { ...report, ...change }),
    );
  expect(statuses).toEqual([200, 200, 400, 400]);
  expect(await server.feedIds()).toEqual([]);

  const desk = await openReportDesk(server.location);
  servers.later(desk.close);
  const list = async (includeHandled) => {
    const reports = [];
    for await (const each of desk.list(includeHandled)) reports.push(each);
    return reports;
  };
  expect(await list(false)).toMatchObject([
    {
      id: report.id,
      postId: idOf(post),
      note: report.note,
      post: { text: "Update 0" },
      handledAt: null,
    },
  ]);
  expect([
    await desk.markHandled("nothing"),
    await desk.markHandled(idOf(post)),
  ]).toEqual([0, 1]);
  expect(await list(false)).toEqual([]);
  expect(await list(true)).toMatchObject([{ handledAt: expect.any(String) }]);
});
