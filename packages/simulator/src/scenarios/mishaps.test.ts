import { toHex } from "@osf/core/bytes";
import { crypto } from "@osf/core/testing";
import fc from "fast-check";
import { FAR_AWAY, holdsWhole, MINUTE, Scene } from "../testing";

const PHONES = 4;
const RUNS = Number(process.env.MISHAP_RUNS ?? 10);

const plan = fc.record({
  platform: fc.constantFrom("android", "android", "ios"),
  mtu: fc.integer({ min: 23, max: 517 }),
});
const step = fc.record({
  who: fc.nat(PHONES - 1),
  does: fc.constantFrom(
    ...["post", "post", "photo", "largePhoto", "crash", "cut", "walk"],
    ...["bluetooth", "wifi", "screen", "discovery"],
  ),
  waitMs: fc.oneof(fc.nat(20), fc.nat(1000), fc.nat(15_000)),
});
const story = fc.record({
  seed: fc.nat(),
  plans: fc.array(plan, { minLength: PHONES, maxLength: PHONES }),
  steps: fc.array(step, { minLength: 20, maxLength: 40 }),
});

const flip = (state) => ({ on: "off", off: "on" })[state] ?? state;

async function play({ seed, plans, steps }) {
  const scene = new Scene({ seed });
  const { clock } = scene;
  const phones = await scene.addPhones(plans);
  const heard = [];
  scene.air.listener = (frame) => heard.push(clock.uptime(), toHex(frame));
  const acknowledged = phones.map(() => []);
  const record = (who) =>
    phones[who].phone.store.events.on("stored", ({ items }) => {
      for (const { kind, id } of items)
        if (kind === "post") acknowledged[who].push(id);
    });
  phones.forEach((_, who) => record(who));
  await scene.discover(...phones);

  for (const { who, does, waitMs } of steps) {
    const actor = phones[who];
    const { radio, nearby } = actor;
    const { bluetooth, wifi, foreground } = radio.conditions;
    await {
      // Not awaited, so that the next mishap may strike in the middle.
      post: () => void scene.startPublishing(actor),
      photo: () => void scene.startPublishing(actor, 15_000),
      largePhoto: () => void scene.startPublishing(actor, 310_000),
      cut: () => radio.cutLinks(),
      walk: () => radio.moveTo(radio.position.x ? { x: 0, y: 0 } : FAR_AWAY),
      bluetooth: () => radio.setConditions({ bluetooth: flip(bluetooth) }),
      wifi: () => radio.setConditions({ wifi: flip(wifi) }),
      screen: () => radio.setConditions({ foreground: !foreground }),
      discovery: () =>
        clock.settle(nearby.setDiscovery(!nearby.state().discovery)),
      async crash() {
        actor.crash();
        // A new run cannot know of the last one's scans, which Android counts.
        await clock.run(15_000);
        await clock.settle(actor.launch());
        for (const id of acknowledged[who])
          expect(actor.phone.store.posts.record(id)).toBeDefined();
        record(who);
      },
    }[does]();
    await clock.run(waitMs);
  }

  for (const { radio } of phones) {
    radio.moveTo({ x: 0, y: 0 });
    radio.setConditions({ bluetooth: "on", foreground: true });
  }
  await scene.discover(...phones);
  await clock.run(1000);
  const ids = [...new Set(acknowledged.flat())];
  const converged = () =>
    phones.every((phone) => ids.every((id) => holdsWhole(phone, id)));
  for (let minutes = 0; minutes < 60 && !converged(); minutes++)
    await clock.run(MINUTE);
  return { scene, phones, acknowledged, heard, converged: converged() };
}

test(
  "whatever is cut, killed or switched off, phones converge with nothing acknowledged lost or stored twice",
  async () => {
    await fc.assert(
      fc.asyncProperty(story, async (told) => {
        const { scene, acknowledged, converged } = await play(told);
        expect(converged).toBe(true);
        for (const ids of acknowledged)
          expect(new Set(ids).size).toBe(ids.length);
        expect(scene.air.violations).toEqual([]);
      }),
      { seed: 1, numRuns: RUNS, endOnFailure: true },
    );
  },
  60_000 + RUNS * 5000,
);

test("a run repeats from its seed, frame for frame", async () => {
  const [told] = fc.sample(story, { seed: 7, numRuns: 1 });
  const trace = async (seed) => {
    const { heard } = await play({ ...told, seed });
    expect(heard.length).toBeGreaterThan(100);
    return toHex(crypto.sha256(Buffer.from(heard.join())));
  };
  const first = await trace(1);
  expect(await trace(1)).toBe(first);
  expect(await trace(2)).not.toBe(first);
});
