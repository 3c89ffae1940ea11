import { openPhone } from "../phone";
import { recordToJson } from "../records";
import { Author, deliver, idOf } from "../testing";
import { AIRPLANE_MODE, until, WIFI } from "./testing";
import { StandInSuite } from "./testing/suite";

const suite = new StandInSuite();
afterEach(suite.tearDown);

const record = new Author().post();
const postId = idOf(record);

test("a report made offline outlives its post, and names no reporter", async () => {
  const { server, phone, online } = await suite.setUp();
  await online.account.link();
  online.setNetwork(AIRPLANE_MODE);
  await deliver(phone, [record]);
  await online.reports.submit(postId, "violence", " Names a street. ");
  await phone.store.posts.delete(postId);
  expect(online.reports.of(postId).sent).toBe(false);

  online.setNetwork(WIFI);
  await online.sync();
  await online.sync();
  expect(server.routes.reports).toEqual([
    {
      id: expect.any(String),
      post: recordToJson(record),
      reason: "violence",
      note: "Names a street.",
    },
  ]);
  expect(server.calls("POST /reports")[0].authorization).toBeUndefined();
  expect(online.reports.of(postId).sent).toBe(true);
});

test("a report is retried five times with backoff, then in the next session", async () => {
  const { server, phone, online, time, aMomentLater } = await suite.setUp();
  await deliver(phone, [record]);
  online.start();
  await aMomentLater();
  await aMomentLater();
  server.behave(500, "POST /reports");
  await online.reports.submit(postId, "spam");
  const waits = [];
  for (;;) {
    await online.reports.flush();
    if (time.countTimers() === 0) break;
    const before = time.now;
    waits.push((time.next() - before) / 1_000);
  }
  await online.sync();
  expect(waits).toEqual([2, 4, 8, 16, 32]);
  expect(server.calls("POST /reports")).toHaveLength(6);

  server.behave("normal");
  const relaunched = suite.phones.attach(await openPhone(phone.ports), {
    address: server.url,
  });
  relaunched.start();
  await until(() => relaunched.reports.of(postId).sent);
});

test("a captive portal's answer does not count as sent", async () => {
  const { server, phone, online } = await suite.setUp();
  await deliver(phone, [record]);
  await online.sync();
  server.behave("portal");
  await online.reports.submit(postId, "spam");
  await online.reports.flush();
  expect([
    server.calls("POST /reports").length,
    online.reports.of(postId).sent,
  ]).toEqual([1, false]);
});

test("a note is counted in characters, and one too long changes nothing", async () => {
  const { phone, online } = await suite.setUp();
  await deliver(phone, [record]);
  await expect(
    online.reports.submit(postId, "other", "a".repeat(501)),
  ).rejects.toMatchObject({ code: "report_invalid" });
  expect(phone.feed.post(postId).reported).toBe(false);
  await online.reports.submit(postId, "other", "🔥".repeat(500));
  expect(phone.feed.post(postId).reported).toBe(true);
});
