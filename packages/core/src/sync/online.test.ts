import { cleanAddress } from "./address";
import { AIRPLANE_MODE, until } from "./testing";
import { StandInSuite } from "./testing/suite";

const suite = new StandInSuite();
afterEach(suite.tearDown);

test.each([
  ["Feed.Example.org", "https://feed.example.org"],
  ["  HTTPS://feed.example.org:443/\n", "https://feed.example.org"],
  ["feed.example.org:8443/osf/?x#y", "https://feed.example.org:8443/osf"],
])("the address %j is read as %s", (typed, address) => {
  expect(cleanAddress(typed, true)).toBe(address);
});

test("a port on this machine means http, where http is allowed", () => {
  expect(cleanAddress("127.0.0.1:7300", false)).toBe("http://127.0.0.1:7300");
  expect(cleanAddress("localhost:7300", true)).toBe("https://localhost:7300");
  expect(cleanAddress("example.org:7300", false)).toMatch(/^https:/);
});

test.each([
  ["http://feed.example.org", "address_not_https"],
  ["ftp://feed.example.org", "address_invalid"],
  ["https://feed.example.org@other.example.org", "address_invalid"],
  ["two words", "address_invalid"],
  ["two%20words", "address_invalid"],
])("a release build refuses %j", async (typed, code) => {
  const { online } = await suite.phones.add(null, "Amira", { httpsOnly: true });
  await expect(online.setAddress(typed)).rejects.toMatchObject({ code });
  expect(online.status().state).toBe("no_server");
});

test("with no server the app is simply offline", async () => {
  const { online, post, stateOf, time } = await suite.phones.add(null);
  online.start();
  expect(stateOf(await post())).toBe("pending");
  expect([online.status().state, time.countTimers()]).toEqual(["no_server", 0]);
  await expect(online.account.link()).rejects.toMatchObject({
    code: "no_server",
  });
});

test("online and idle, the phone sets no timer and asks nothing", async () => {
  const { server, online, post, time, aMomentLater } = await suite.setUp();
  online.start();
  await post();
  await aMomentLater();
  await aMomentLater();
  const calls = server.calls().length;
  expect([online.status().state, time.countTimers()]).toEqual(["online", 0]);
  time.tick("24:00:00");
  await aMomentLater();
  expect(server.calls()).toHaveLength(calls);
});

test("behind a captive portal it looks again ever more rarely, and syncs once through", async () => {
  const { server, online, post, stateOf, time, idle } = await suite.setUp();
  const id = await post();
  server.behave("portal");
  online.start();
  const waits = [];
  for (let i = 0; i < 8; i++) {
    await idle();
    const before = time.now;
    waits.push((time.next() - before) / 1_000);
  }
  await idle();
  expect(waits).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
  expect([online.status().state, stateOf(id)]).toEqual(["offline", "pending"]);
  server.behave("normal");
  time.next();
  await idle();
  expect([online.status().state, stateOf(id)]).toEqual(["online", "uploaded"]);
});

test("a sync that meets the rate limit carries on later", async () => {
  const { server, online, post, stateOf, time, idle } = await suite.setUp();
  const id = await post();
  server.behave(429);
  online.start();
  await idle();
  expect(server.calls()).toHaveLength(1);
  server.behave("normal");
  time.next();
  await idle();
  expect(stateOf(id)).toBe("uploaded");
});

test.each([
  ["losing the network", (online) => online.setNetwork(AIRPLANE_MODE)],
  ["stopping", (online) => online.stop()],
])("%s ends a request under way and leaves no timer", async (_, act) => {
  const { server, online, post, stateOf, time, idle } = await suite.setUp();
  const id = await post();
  server.behave("timeout");
  online.start();
  await until(() => server.calls().length > 0);
  await act(online);
  await idle();
  expect([stateOf(id), time.countTimers()]).toEqual(["pending", 0]);
});

describe.each([401, 500, "portal"])("when the server answers %s", (fault) => {
  test("linking fails and the identity stays device-only", async () => {
    const { server, phone, online } = await suite.setUp();
    const profile = phone.identity.profile();
    server.behave(fault, "POST /auth/link");
    await expect(online.account.link()).rejects.toThrow();
    expect(phone.identity.profile()).toEqual(profile);
  });

  test("deleting the account fails and the link stays", async () => {
    const { server, online } = await suite.setUp();
    await online.account.link();
    server.behave(fault);
    await expect(online.account.delete()).rejects.toThrow();
    expect(online.account.linked).toBe(true);
  });
});

test("a token that the server has forgotten does not stop the account being deleted", async () => {
  const { server, online } = await suite.setUp();
  await online.account.link();
  server.routes.tokens.clear();
  await online.account.delete();
  expect([
    online.account.linked,
    server.calls("DELETE /account").length,
  ]).toEqual([false, 2]);
});

test("unlinking works offline", async () => {
  const { phone, online } = await suite.setUp();
  await online.account.link();
  online.setNetwork(AIRPLANE_MODE);
  await online.account.unlink();
  expect(online.account.linked).toBe(false);
  expect(await phone.ports.secrets.get("session-token")).toBeUndefined();
});
