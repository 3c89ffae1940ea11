import { FAR_AWAY, MINUTE, Scene } from "../testing";

const PHOTO_BYTES = 1_500_000;
const NO_BLUETOOTH = { conditions: { bluetooth: "off" } };

async function linkedPair(plans = [{}, {}]) {
  const scene = new Scene({ seed: 1, reliable: true });
  const [a, b] = await scene.addPhones(plans);
  await scene.link(a, b);
  return { scene, clock: scene.clock, a, b };
}

const bytesOf = ({ radio }) =>
  radio.usage.bluetoothBytes + radio.usage.wifiBytes;

describe("as an upgrade", () => {
  test("a large photo moves to Wi-Fi Direct, and the group goes when idle", async () => {
    const { scene, clock, a, b } = await linkedPair();
    const id = await scene.publish(a, PHOTO_BYTES);
    expect(await scene.untilHeld(id, [b])).toBeLessThan(15_000);
    await clock.run(500);
    expect(b.nearby.state().peers).toMatchObject([
      { transport: "wifi_direct", counts: { received: 1 } },
    ]);
    expect(bytesOf(b)).toBeLessThan(PHOTO_BYTES * 1.05);

    await clock.run(10_000);
    expect([a.radio.wifi.group, b.radio.wifi.group]).toEqual([
      undefined,
      undefined,
    ]);
    expect(b.nearby.state().peers).toMatchObject([{ transport: "ble" }]);
    expect(scene.air.violations).toEqual([]);
  });

  test("a large backlog of text moves too", async () => {
    const scene = new Scene({ seed: 1, reliable: true });
    const [a, b] = await scene.addPhones([{ mtu: 23 }, {}]);
    await scene.fill(a, 2500);
    await scene.discover(a, b);
    const tookMs = await scene.clock.runUntil(
      () => b.phone.store.posts.entries().size === 2500,
      10 * MINUTE,
    );
    expect(tookMs).toBeLessThan(MINUTE);
    expect(b.radio.usage.wifiBytes).toBeGreaterThan(
      b.radio.usage.bluetoothBytes,
    );
  });

  test.each([
    ["a small photo", {}, 200_000],
    ["an iPhone", { platform: "ios" }, 400_000],
    ["Android 9", { apiLevel: 28 }, 400_000],
    ["Wi-Fi switched off", { conditions: { wifi: "off" } }, 400_000],
  ])("with %s, no group is made", async (_, plan, photoBytes) => {
    const { scene, a, b } = await linkedPair([{}, plan]);
    const id = await scene.publish(a, photoBytes);
    expect(await scene.untilHeld(id, [b], 3 * MINUTE)).toBeLessThan(Infinity);
    expect(a.nearby.radioLog()).not.toContain("group formed");
    expect(scene.air.violations).toEqual([]);
  });

  test.each([
    ["the sender", 0],
    ["the receiver", 1],
  ])(
    "when %s loses Wi-Fi mid-photo, Bluetooth carries on from there",
    async (_, who) => {
      const { scene, clock, a, b } = await linkedPair();
      const id = await scene.publish(a, PHOTO_BYTES);
      await clock.runUntil(() => b.radio.usage.wifiBytes > 900_000, MINUTE);
      [a, b][who].radio.setConditions({ wifi: "off" });
      const { photoHash } = b.phone.store.posts.held(id);
      const { received } = b.phone.store.photos.progress(photoHash);
      const before = b.radio.usage.bluetoothBytes;

      expect(await scene.untilHeld(id, [b], 3 * MINUTE)).toBeLessThan(Infinity);
      expect(received).toBeGreaterThan(300_000);
      expect(b.radio.usage.bluetoothBytes - before).toBeLessThan(
        (PHOTO_BYTES - received) * 1.05,
      );
    },
  );

  test("BUSY is retried", async () => {
    const { scene, a, b } = await linkedPair();
    a.radio.wifi.busyAnswers = b.radio.wifi.busyAnswers = 5;
    const id = await scene.publish(a, PHOTO_BYTES);
    expect(await scene.untilHeld(id, [b])).toBeLessThan(25_000);
    expect(a.nearby.radioLog() + b.nearby.radioLog()).not.toContain("busy\n");
  });

  test("a stack that stays BUSY leaves the photo to Bluetooth", async () => {
    const { scene, a, b } = await linkedPair();
    a.radio.wifi.busyAnswers = b.radio.wifi.busyAnswers = Infinity;
    const id = await scene.publish(a, 600_000);
    expect(await scene.untilHeld(id, [b], 2 * MINUTE)).toBeLessThan(Infinity);
    expect(b.radio.usage.wifiBytes).toBe(0);
  });

  test("three neighbours take the one group in turn", async () => {
    const scene = new Scene({ seed: 1, reliable: true });
    const [author, ...readers] = await scene.addPhones([{}, {}, {}, {}]);
    await scene.discover(author, ...readers);
    await scene.clock.run(MINUTE);
    const id = await scene.publish(author, PHOTO_BYTES);
    expect(await scene.untilHeld(id, readers)).toBeLessThan(MINUTE);
  });

  test("walking off while a group forms leaves none behind", async () => {
    const { scene, clock, a, b } = await linkedPair();
    await scene.publish(a, PHOTO_BYTES);
    const inGroup = () => [a, b].some(({ radio }) => radio.wifi.group);
    expect(await clock.runUntil(inGroup, MINUTE)).toBeLessThan(MINUTE);
    b.radio.moveTo(FAR_AWAY);
    await clock.run(15_000);
    expect(inGroup()).toBe(false);
  });
});

describe("on its own", () => {
  async function searching(plans) {
    const scene = new Scene({ seed: 1, reliable: true });
    const [a, b] = await scene.addPhones(plans);
    await scene.discover(a, b);
    await scene.clock.run(20_000);
    // A search shows the phone's name, so it never starts by itself.
    expect(a.nearby.state()).toMatchObject({
      wifiSearch: "off",
      wifiNeighbours: [],
    });
    a.nearby.setWifiSearch(true);
    b.nearby.setWifiSearch(true);
    await scene.clock.run(5 * MINUTE);
    return { scene, clock: scene.clock, a, b };
  }
  const listed = ({ nearby }) => nearby.state().wifiNeighbours;

  test.each([
    ["Bluetooth off", NO_BLUETOOTH],
    ["Bluetooth off on Android 8", { ...NO_BLUETOOTH, apiLevel: 26 }],
  ])("with %s, a tap links two phones and posts cross", async (_, plan) => {
    const { scene, clock, a, b } = await searching([
      plan,
      { ...plan, name: "Kitchen tablet" },
    ]);
    const before = await scene.publish(a, 400_000);
    expect(listed(a)).toMatchObject([{ name: "Kitchen tablet" }]);
    a.nearby.inviteWifi(listed(a)[0].address);
    expect(listed(a)[0].status).toBe("inviting");
    expect(await scene.untilHeld(before, [b])).toBeLessThan(MINUTE);

    await clock.run(3 * MINUTE);
    expect(await scene.untilHeld(await scene.publish(b), [a])).toBeLessThan(
      500,
    );
    expect(a.nearby.state().peers).toMatchObject([
      { transport: "wifi_direct" },
    ]);
    expect(a.radio.usage.bluetoothBytes).toBe(0);

    b.radio.moveTo(FAR_AWAY);
    await clock.run(MINUTE + 5000);
    for (const phone of [a, b]) {
      expect(phone.nearby.state().peers).toEqual([]);
      expect(phone.radio.wifi.group).toBeUndefined();
    }
  });

  test("an invitation that is ignored shows as failed, and can be made again", async () => {
    const { scene, clock, a, b } = await searching([
      NO_BLUETOOTH,
      NO_BLUETOOTH,
    ]);
    const id = await scene.publish(a);
    b.radio.wifi.acceptsInvitations = false;
    a.nearby.inviteWifi(listed(a)[0].address);
    await clock.run(2 * MINUTE);
    expect(listed(a)[0].status).toBe("failed");

    b.radio.wifi.acceptsInvitations = true;
    a.nearby.inviteWifi(listed(a)[0].address);
    expect(await scene.untilHeld(id, [b])).toBeLessThan(MINUTE);
  });

  test("an iPhone has no search", async () => {
    const scene = new Scene({ seed: 1 });
    const iphone = await scene.addPhone({ platform: "ios" });
    await scene.discover(iphone);
    iphone.nearby.setWifiSearch(true);
    expect(iphone.nearby.state()).toMatchObject({
      wifiSearch: "unavailable",
      silences: [],
    });
  });
});
