import { fromUtf8, toHex, toUtf8 } from "@osf/core/bytes";
import { FAR_AWAY, holdsWhole, MINUTE, Scene } from "../testing";

const ANDROID = {};
const IPHONE = { platform: "ios" };
const pocketed = (plan) => ({ ...plan, conditions: { foreground: false } });
const peersOf = ({ nearby }) => nearby.state().peers;
const causesOf = ({ nearby }) => nearby.state().silences.map((s) => s.cause);

async function pair(plans = [ANDROID, ANDROID], seed = 1) {
  const scene = new Scene({ seed });
  const [a, b] = await scene.addPhones(plans);
  return { scene, clock: scene.clock, a, b };
}

describe.each([
  ["two Androids", ANDROID, ANDROID],
  ["an Android and an iPhone", ANDROID, IPHONE],
  ["two iPhones", IPHONE, IPHONE],
  ["two pocketed Androids", pocketed(ANDROID), pocketed(ANDROID)],
  ["an Android and a pocketed iPhone", pocketed(ANDROID), pocketed(IPHONE)],
  ["two pocketed iPhones", pocketed(IPHONE), pocketed(IPHONE)],
  ["an Android at the smallest MTU and another", { mtu: 23 }, ANDROID],
  [
    "an Android that cannot advertise and another",
    { conditions: { canAdvertise: false } },
    ANDROID,
  ],
])("%s", (_, first, second) => {
  test.each([1, 2, 3, 4])(
    "acceptance check 2: posts cross both ways within a minute, on one link (seed %i)",
    async (seed) => {
      const { scene, clock, a, b } = await pair([first, second], seed);
      const fromA = await scene.publish(a);
      await scene.discover(a, b);
      expect(await scene.untilHeld(fromA, [b])).toBeLessThan(MINUTE);
      expect(b.phone.store.posts.held(fromA).hops).toBe(1);

      await clock.run(5 * MINUTE);
      const fromB = await scene.publish(b, 20_000);
      expect(await scene.untilHeld(fromB, [a])).toBeLessThan(MINUTE);
      await clock.run(2000);
      const counts = { sent: 1, received: 1, rejected: 0 };
      for (const phone of [a, b]) {
        expect(phone.radio.connections.size).toBe(1);
        expect(phone.nearby.state().counts).toEqual(counts);
        expect(peersOf(phone)).toMatchObject([
          { transport: "ble", status: "upToDate", counts },
        ]);
      }
      expect(scene.air.violations).toEqual([]);
    },
  );

  test("a peer that walks away without a goodbye leaves the list, and links again on return", async () => {
    const { scene, clock, a, b } = await pair([first, second]);
    await scene.link(a, b);
    b.radio.moveTo(FAR_AWAY);
    await clock.run(2 * MINUTE);
    const missed = await scene.publish(a);
    expect([...peersOf(a), ...peersOf(b)]).toEqual([]);

    await clock.run(MINUTE);
    b.radio.moveTo({ x: 5, y: 0 });
    expect(await scene.untilHeld(missed, [b])).toBeLessThan(MINUTE);
    await clock.run(1000);
    expect(peersOf(a)).toHaveLength(1);
  });
});

test("discovery is off by default, silent while off, and remembered", async () => {
  const { scene, clock, a, b } = await pair();
  await scene.discover(b);
  await clock.run(MINUTE);
  expect(a.nearby.state()).toMatchObject({ discovery: false, active: false });
  expect(a.radio.usage.scanMs).toBe(0);
  expect(peersOf(b)).toEqual([]);

  await scene.discover(a);
  a.crash();
  await clock.settle(a.launch());
  const id = await scene.publish(a);
  expect(await scene.untilHeld(id, [b])).toBeLessThan(MINUTE);

  await clock.settle(a.nearby.setDiscovery(false));
  await clock.run(1000);
  const usage = { ...a.radio.usage };
  await clock.run(5 * MINUTE);
  expect(a.radio.usage).toEqual(usage);
  expect([...peersOf(a), ...peersOf(b)]).toEqual([]);
});

test("peers appear with no restart when Bluetooth is switched on after discovery starts", async () => {
  const { scene, clock, a, b } = await pair([
    { conditions: { bluetooth: "off" } },
    ANDROID,
  ]);
  const id = await scene.publish(b);
  await scene.discover(a, b);
  await clock.run(MINUTE);
  expect(causesOf(a)).toEqual(["bluetooth_off"]);
  expect(peersOf(a)).toEqual([]);

  a.radio.setConditions({ bluetooth: "on" });
  expect(await scene.untilHeld(id, [a])).toBeLessThan(MINUTE);
  expect(causesOf(a)).toEqual([]);
  expect(peersOf(a)).toHaveLength(1);
});

test("flicking Bluetooth and the screen never trips Android's scan limit", async () => {
  const { scene, clock, a, b } = await pair();
  await scene.discover(a, b);
  for (let i = 0; i < 60; i++) {
    a.radio.setConditions({ bluetooth: i % 2 ? "on" : "off" });
    b.radio.setConditions({ foreground: i % 2 === 1 });
    await clock.run(700);
  }
  const id = await scene.publish(a);
  expect(await scene.untilHeld(id, [b])).toBeLessThan(MINUTE);
  expect(scene.air.violations).toEqual([]);
});

test("system location being off on Android 11 is named as the cause, and curing it is enough", async () => {
  const { scene, clock, a, b } = await pair([
    { apiLevel: 30, conditions: { locationOn: false } },
    ANDROID,
  ]);
  const id = await scene.publish(b);
  await scene.discover(a, b);
  await clock.run(MINUTE);
  expect(causesOf(a)).toEqual(["location_off"]);
  expect(a.nearby.state().active).toBe(false);

  a.radio.setConditions({ locationOn: true });
  expect(await scene.untilHeld(id, [a])).toBeLessThan(MINUTE);
});

test("a denied permission is named, and granting it starts the radio", async () => {
  const permissions = {
    bluetooth: "unasked",
    location: "unasked",
    nearbyWifi: "unasked",
  };
  const { scene, clock, a, b } = await pair([
    { conditions: { permissions } },
    ANDROID,
  ]);
  await scene.discover(a, b);
  a.radio.promptAnswer = "denied";
  await clock.settle(a.nearby.requestPermissions());
  expect(a.nearby.state().silences[0]).toMatchObject({
    cause: "permission_denied",
    permission: "bluetooth",
  });

  a.radio.promptAnswer = "granted";
  await clock.settle(a.nearby.requestPermissions());
  expect(a.radio.conditions.permissions.location).toBe("unasked");
  const id = await scene.publish(a);
  expect(await scene.untilHeld(id, [b])).toBeLessThan(MINUTE);
});

test("below a fifth of the battery only text passes, until the override", async () => {
  const { scene, clock, a, b } = await pair([
    ANDROID,
    { conditions: { batteryLevel: 0.19 } },
  ]);
  await scene.link(a, b);
  const id = await scene.publish(a, 500_000);
  await clock.run(2 * MINUTE);
  expect(b.phone.store.posts.held(id)).toBeDefined();
  expect(holdsWhole(b, id)).toBe(false);
  expect(b.nearby.state().textOnly).toBe(true);
  expect(b.radio.usage.bluetoothBytes).toBeLessThan(5000);
  expect(b.nearby.radioLog()).not.toContain("Wi-Fi Direct");

  await clock.settle(b.nearby.setPhotosOnLowBattery(true));
  expect(await scene.untilHeld(id, [b], 2 * MINUTE)).toBeLessThan(2 * MINUTE);
  expect(b.nearby.state()).toMatchObject({ batteryLow: true, textOnly: false });
});

test("tokens rotate without a new dial, and a listener cannot join old to new", async () => {
  const { scene, clock, a, b } = await pair();
  await scene.link(a, b);
  await clock.run(MINUTE);
  const dials = () => a.radio.usage.dials + b.radio.usage.dials;
  const dialsBefore = dials();
  const heard = [];
  scene.air.listener = (frame) => heard.push(toHex(frame));

  const tokens = new Set();
  for (let minute = 0; minute < 60; minute++) {
    tokens.add(toHex(a.radio.peripheral.seenBy(b.radio).advert));
    expect(peersOf(b)).toHaveLength(1);
    await clock.run(MINUTE);
  }
  expect(tokens.size).toBeGreaterThanOrEqual(4);
  expect(dials()).toBe(dialsBefore);
  for (const token of tokens) expect(heard.join()).not.toContain(token);
  expect(heard.join("").length / 2).toBeLessThan(1000);
});

test("neither the air nor the radio log holds a key, a name or content", async () => {
  const { scene, clock, a, b } = await pair();
  const heard = [];
  scene.air.listener = (frame) => heard.push(toHex(frame.subarray(1)));
  await scene.link(a, b);
  const id = await scene.publish(a, 1_000_000);
  await scene.untilHeld(id, [b], 2 * MINUTE);
  await clock.settle(a.nearby.setDiscovery(false));

  const { text } = JSON.parse(fromUtf8(a.phone.store.posts.record(id).signed));
  const { displayName, publicKey } = a.phone.identity.profile();
  const log = a.nearby.radioLog();
  for (const secret of [text.slice(0, 20), displayName, publicKey, id]) {
    expect(heard.join("")).not.toContain(toHex(toUtf8(secret)));
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(/[0-9a-f]{12}|DIRECT-|address-/);
  expect(log).toMatch(/up: ble, \w+, 512 B frames/);
  expect(log).toMatch(/kB\/s/);
});

test("progress rises while a photo crosses, and subscribers are told", async () => {
  const { scene, a, b } = await pair([IPHONE, ANDROID]);
  await scene.link(a, b);
  const seen = [];
  b.nearby.subscribe(() => seen.push(peersOf(b)[0].progress));
  await scene.untilHeld(await scene.publish(a, 100_000), [b]);
  const known = seen.filter((progress) => progress !== null).slice(2);
  expect(known.length).toBeGreaterThan(10);
  expect(known).toEqual([...known].sort((x, y) => x - y));
  expect(known.at(-1)).toBeGreaterThan(0.8);
});
