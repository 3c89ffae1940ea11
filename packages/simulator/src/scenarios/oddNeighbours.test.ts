import { alterPostsInTransit } from "@osf/core/nearby/exchange/testing";
import { MINUTE, Scene } from "../testing";

const TOKEN = new Uint8Array(8).fill(0xff);
const hello = (version) => Uint8Array.of(0x80, version, 24, ...TOKEN);

/** A bare radio beside two phones. It answers each subscription with `frames`. */
async function besideStandIn(frames) {
  const scene = new Scene({ seed: 1, reliable: true });
  const [a, b] = await scene.addPhones([{}, { at: { x: 25, y: 0 } }]);
  const radio = scene.air.addRadio();
  radio.moveTo({ x: -25, y: 0 });
  const { peripheral } = radio.boot();
  const visits = [];
  peripheral.subscribe(async ({ type, central }) => {
    if (type !== "subscribed") return;
    visits.push(central);
    for (const frame of frames)
      await peripheral.notify(central, frame).catch(() => {});
  });
  await peripheral.advertise(TOKEN);
  await scene.discover(a, b);
  await scene.clock.run(4 * MINUTE);
  return { scene, a, b, visits };
}

test("a neighbour whose version cannot be spoken is shown as such, and left alone", async () => {
  const { a, visits } = await besideStandIn([hello(2), Uint8Array.of(0x83, 3)]);
  expect(visits).toHaveLength(1);
  expect(a.nearby.state().peers).toContainEqual(
    expect.objectContaining({ label: "ffff", status: "incompatible" }),
  );
});

test.each([
  ["says nothing", []],
  ["sends rubbish for a hello", [Uint8Array.of(0xee, 1, 2)]],
  ["greets and then stalls", [hello(1)]],
  ["greets and then sends rubbish", [hello(1), new Uint8Array(200)]],
  ["greets and leaves at once", [hello(1), Uint8Array.of(0x83, 0)]],
  ["calls every link a duplicate", [hello(1), Uint8Array.of(0x83, 2)]],
])(
  "a neighbour that %s is tried ever less, and disturbs no other link",
  async (_, frames) => {
    const { scene, a, b, visits } = await besideStandIn(frames);
    expect(visits.length).toBeGreaterThan(0);
    expect(visits.length).toBeLessThan(10);
    expect(await scene.untilHeld(await scene.publish(a), [b])).toBeLessThan(
      1000,
    );
  },
);

test.each([1, 2, 3])(
  "a lone iPhone in a pocket that is turned away keeps trying, seed %d",
  async (seed) => {
    const scene = new Scene({ seed });
    const [iphone] = await scene.addPhones([
      { platform: "ios", conditions: { foreground: false } },
    ]);
    const { peripheral } = scene.air.addRadio().boot();
    let visits = 0;
    peripheral.subscribe(async ({ type, central }) => {
      if (type !== "subscribed") return;
      visits++;
      for (const frame of [hello(1), Uint8Array.of(0x83, 1)])
        await peripheral.notify(central, frame).catch(() => {});
    });
    await peripheral.advertise(TOKEN);
    await scene.discover(iphone);
    await scene.clock.run(5 * MINUTE);
    const before = visits;
    await scene.clock.run(8 * MINUTE);
    expect(visits - before).toBeGreaterThan(0);
    expect(visits - before).toBeLessThan(6);
  },
);

test("acceptance check 3: a post altered in transit is counted as rejected and not stored", async () => {
  const scene = new Scene({ seed: 1 });
  const [forger, reader] = await scene.addPhones([{}, {}]);
  alterPostsInTransit(forger.phone);
  await scene.publish(forger);
  await scene.link(forger, reader);
  expect(reader.nearby.state().counts).toMatchObject({
    received: 0,
    rejected: 1,
  });
  expect(reader.phone.store.posts.entries().size).toBe(0);
});

test("an advert that keeps failing is named, and the phone dials for itself", async () => {
  const scene = new Scene({ seed: 1, reliable: true });
  const [android, iphone] = await scene.addPhones([{}, { platform: "ios" }]);
  android.radio.peripheral.refusesAdverts = true;
  await scene.link(android, iphone);
  expect(android.nearby.state().silences).toMatchObject([
    { cause: "cannot_advertise" },
  ]);
  android.radio.peripheral.refusesAdverts = false;
  await scene.clock.run(4 * MINUTE);
  expect(android.nearby.state().silences).toEqual([]);
});
