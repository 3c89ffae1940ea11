import { Random } from "../time/random";
import { VirtualClock } from "../time/virtualClock";
import { Air } from "./air";
import { CONNECT, drawAttempt, GROUP } from "./figures";

const ADVERT = new Uint8Array(8);
const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];

async function facing(seed, [first, second] = [{}, {}], reliable = true) {
  const clock = new VirtualClock();
  const air = new Air(clock, { seed, reliable });
  const [scanner, host] = [air.addRadio(first), air.addRadio(second)];
  const [{ central }, { peripheral }] = [scanner.boot(), host.boot()];
  const seen = [];
  central.subscribe((event) => seen.push(event));
  await peripheral.advertise(ADVERT);
  const address = host.peripheral.seenBy(host).address;
  return { clock, air, host, central, peripheral, seen, address };
}

test.each([
  [CONNECT, 2500, 1000, 8000],
  [GROUP, 8000, 4000, 30_000],
])(
  "attempts take and fail as the figures say",
  (figures, typical, least, most) => {
    const random = new Random(1);
    const attempts = Array.from({ length: 20_000 }, () =>
      drawAttempt(figures, random, false),
    );
    const those = (outcome) => attempts.filter((a) => a.outcome === outcome);
    const times = those("works").map(({ afterMs }) => afterMs);
    expect(those("fails").length / attempts.length).toBeCloseTo(0.1, 1.7);
    expect(those("hangs").length / attempts.length).toBeCloseTo(0.05, 1.7);
    expect(median(times) / typical).toBeCloseTo(1, 1);
    expect([times[0], times.at(-1)]).toEqual([least, most]);
  },
);

test("a neighbour is sighted in three of ten seconds of scanning", async () => {
  const { clock, central, seen } = await facing(1);
  await central.startScan();
  await clock.run(1500_000);
  expect(seen.length / 1500).toBeCloseTo(0.3, 1);
  expect(new Set(seen.map(({ address }) => address)).size).toBe(2);
});

test("an Android cannot see a pocketed iPhone, and reads no token from one on screen", async () => {
  const { clock, host, central, seen } = await facing(1, [
    {},
    { platform: "ios", conditions: { foreground: false } },
  ]);
  await central.startScan();
  await clock.run(60_000);
  expect(seen).toEqual([]);
  host.setConditions({ foreground: true });
  await clock.run(60_000);
  expect(seen[0]).toMatchObject({ type: "sighted", advert: null });
});

test.each([
  [23, 2.5],
  [185, 9],
  [247, 14],
  [517, 20],
])("at MTU %i both directions share about %d kB/s", async (mtu, rate) => {
  const rates = [];
  for (let seed = 0; seed < 61; seed++) {
    const link = await facing(seed, [{ mtu }, {}]);
    const { clock, central, peripheral, address, host } = link;
    const { frameBytes } = await clock.settle(central.connect(address));
    const [connection] = host.connections;
    const flood = async (send) => {
      for (let i = 0; i < 40; i++) await send(new Uint8Array(frameBytes));
    };
    const start = clock.uptime();
    await clock.settle(
      Promise.all([
        flood((frame) => central.write(address, frame)),
        flood((frame) => peripheral.notify(connection.central, frame)),
      ]),
    );
    rates.push((80 * frameBytes) / (clock.uptime() - start));
  }
  expect(Math.abs(median(rates) / rate - 1)).toBeLessThan(0.15);
  expect(rates[0]).toBeGreaterThanOrEqual(rate / 2);
  expect(rates.at(-1)).toBeLessThan(rate * 2.05);
});

test("what a real stack would refuse is refused, and recorded", async () => {
  const { clock, air, central, address } = await facing(1);
  await clock.settle(central.connect(address));
  await expect(central.write(address, new Uint8Array(513))).rejects.toThrow();
  const writes = [1, 2, 3].map(() => central.write(address, ADVERT));
  await clock.settle(Promise.allSettled(writes));
  for (let i = 0; i < 6; i++) await central.startScan();
  expect(air.violations).toEqual([
    "A frame was too large.",
    "Two writes at once.",
    "Scans were started too often.",
  ]);
});
