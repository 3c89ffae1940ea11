import { FAR_AWAY, MINUTE } from "@osf/simulator/testing";
import { Street } from "./testing/street";

const ANDROID = {};
const IPHONE = { platform: "ios" };
const NO_WIFI = { conditions: { wifi: "off" } };

let street;

async function pair(first, second) {
  return [await street.addDevice(first), await street.addDevice(second)];
}

async function discovering(options) {
  const device = await street.addDevice(options);
  await street.discover(device);
  await street.clock.run(1000);
  return device;
}

async function passes(author, reader, photoBytes = 0, limitMs = MINUTE) {
  const id = await street.publish(author, photoBytes);
  expect(await street.untilHeld(id, [reader], limitMs)).toBeLessThan(limitMs);
  return id;
}

beforeEach(() => {
  street = new Street({ seed: 1, reliable: true });
});

afterEach(async () => {
  await street.close();
  expect(street.air.violations).toEqual([]);
});

describe("over Bluetooth", () => {
  test.each([
    ["Android with Android", NO_WIFI, NO_WIFI],
    ["Android with iPhone", ANDROID, IPHONE],
    ["iPhone with iPhone", IPHONE, IPHONE],
    ["Android 7 at the smallest MTU", { apiLevel: 24, mtu: 23 }, ANDROID],
  ])("%s: posts and photos pass both ways", async (_, first, second) => {
    const [a, b] = await pair(first, second);
    await street.discover(a, b);

    const id = await passes(a, b, 20_000);
    await passes(b, a, 20_000);

    expect(b.phone.store.posts.held(id).hops).toBe(1);
    expect(a.nearby.state().peers).toMatchObject([{ transport: "ble" }]);
    expect(a.radio.usage.wifiBytes).toBe(0);
  });

  test("error 133 is retried, and logged without the address", async () => {
    const [a, b] = await pair(ANDROID, ANDROID);
    a.ble.faults.dialsToFail = b.ble.faults.dialsToFail = 2;
    await street.discover(a, b);

    await passes(a, b);

    const log = a.nearby.radioLog() + b.nearby.radioLog();
    expect(log).toContain("status 133");
    expect(log).not.toContain("address-");
  });

  test("a phone that walks off is linked again under its new address", async () => {
    const [a, b] = await pair(ANDROID, ANDROID);
    await street.link(a, b);

    b.radio.moveTo(FAR_AWAY);
    await street.clock.run(20 * MINUTE);
    expect(a.nearby.state().peers).toEqual([]);

    b.radio.moveTo(a.radio.position);
    await passes(a, b);
  });

  test.each([
    ["Android", ANDROID],
    ["iPhone", IPHONE],
  ])("an %s recovers when Bluetooth goes off and on", async (_, platform) => {
    const [a, b] = await pair(platform, ANDROID);
    await street.link(a, b);

    a.radio.setConditions({ bluetooth: "off" });
    await street.clock.run(1000);
    expect(a.nearby.state().silences).toMatchObject([
      { cause: "bluetooth_off" },
    ]);

    a.radio.setConditions({ bluetooth: "on" });
    await passes(b, a);
  });

  test("a phone advertises again when Bluetooth went off and on while the app slept", async () => {
    const { radio } = await discovering(IPHONE);

    radio.setConditions({ bluetooth: "off" });
    radio.setConditions({ bluetooth: "on" });
    await street.clock.run(5000);

    expect(radio.peripheral.isHosting).toBe(true);
  });

  test("a dial that is cancelled at once leaves no connection", async () => {
    const host = await street.addDevice();
    await street.clock.settle(
      host.radios.ports.peripheral.advertise(new Uint8Array(8)),
    );
    const { radio, radios } = await street.addDevice();
    const { central } = radios.ports;
    let address;
    central.subscribe((event) => (address ??= event.address));
    await street.clock.settle(central.startScan());
    await street.clock.runUntil(() => !!address, MINUTE);

    const outcome = central.connect(address).catch(({ message }) => message);
    await street.clock.settle(central.disconnect(address));
    await street.clock.run(15_000);

    expect(await outcome).toContain("cancelled");
    expect(radio.connections.size).toBe(0);
  });

  test("flicking discovery keeps within the scan limit and ends silent", async () => {
    const [a, b] = await pair(ANDROID, ANDROID);
    await street.discover(b);
    for (let flicks = 0; flicks < 20; flicks++) {
      await street.clock.settle(a.nearby.setDiscovery(flicks % 2 === 0));
      await street.clock.run(flicks * 100);
    }
    await street.clock.run(MINUTE);
    const { scanMs } = a.radio.usage;
    await street.clock.run(MINUTE);

    expect(a.radio.peripheral.isHosting).toBe(false);
    expect(a.radio.connections.size).toBe(0);
    expect(a.radio.usage.scanMs).toBe(scanMs);
  });

  test("an advert that is still starting does not outlast stop", async () => {
    const { radio, radios } = await street.addDevice();
    const starting = radios.ports.peripheral.advertise(new Uint8Array(8));
    await radios.ports.peripheral.stop();

    await expect(starting).rejects.toThrow("closed");
    expect(radio.peripheral.isHosting).toBe(false);
  });
});

describe("over Wi-Fi Direct", () => {
  test("a large photo moves to a group, through BUSY, which then ends", async () => {
    const [a, b] = await pair(ANDROID, ANDROID);
    await street.link(a, b);
    a.radio.wifi.busyAnswers = b.radio.wifi.busyAnswers = 2;

    await passes(a, b, 1_400_000);
    expect(a.radio.usage.wifiBytes).toBeGreaterThan(700_000);

    await street.clock.run(5 * MINUTE);
    expect([a.radio.wifi.group, b.radio.wifi.group]).toEqual([
      undefined,
      undefined,
    ]);
    expect(
      a.radio.wifi.listeningOn ?? b.radio.wifi.listeningOn,
    ).toBeUndefined();
  });

  test("a photo finishes over Bluetooth when Wi-Fi goes off midway", async () => {
    const [a, b] = await pair(ANDROID, ANDROID);
    await street.link(a, b);
    const id = await street.publish(a, 1_400_000);
    await street.clock.runUntil(
      () => a.radio.usage.wifiBytes > 200_000,
      MINUTE,
    );

    b.radio.setConditions({ wifi: "off" });

    expect(await street.untilHeld(id, [b], 5 * MINUTE)).toBeLessThan(Infinity);
    expect(a.radio.usage.bluetoothBytes).toBeGreaterThan(500_000);
  });

  test("a phone whose Wi-Fi Direct will not start passes photos over Bluetooth", async () => {
    const [a, b] = await pair(ANDROID, ANDROID);
    a.p2p.faults.hasNoChannel = true;
    await street.link(a, b);

    await passes(a, b, 400_000, 5 * MINUTE);

    expect(a.radio.usage.wifiBytes).toBe(0);
  });

  test("with Bluetooth off, a tap on a listed phone passes posts", async () => {
    const conditions = { bluetooth: "off" };
    const [a, b] = await pair(
      { conditions, apiLevel: 28 },
      { conditions, name: "Ben's phone" },
    );
    await street.discover(a, b);
    a.nearby.setWifiSearch(true);
    b.nearby.setWifiSearch(true);
    const listed = () => a.nearby.state().wifiNeighbours[0];
    await street.clock.runUntil(() => !!listed(), MINUTE);
    expect(listed().name).toBe("Ben's phone");

    a.nearby.inviteWifi(listed().address);

    await passes(a, b, 200_000);
    await passes(b, a);
    expect(a.nearby.state().peers).toMatchObject([
      { transport: "wifi_direct" },
    ]);
    expect(a.radio.usage.bluetoothBytes).toBe(0);
  });
});
