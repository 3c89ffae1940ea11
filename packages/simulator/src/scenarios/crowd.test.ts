import { MINUTE, Scene } from "../testing";

async function room(size, seed = 1, iphones = 3) {
  const scene = new Scene({ seed });
  const crowd = await scene.addPhones(
    Array.from({ length: size }, (_, i) => ({
      platform: i < iphones ? "ios" : "android",
    })),
  );
  await scene.discover(...crowd);
  const dials = () =>
    crowd.reduce((sum, { radio }) => sum + radio.usage.dials, 0);
  return { scene, clock: scene.clock, crowd, dials };
}

test("every neighbour gets a turn, on at most four links", async () => {
  const { scene, clock, crowd } = await room(8, 1, 0);
  let mostLinks = 0;
  const everyoneMet = () =>
    crowd.every(({ nearby }) => {
      const { peers } = nearby.state();
      const log = nearby.radioLog();
      const linksNow =
        log.split(" up: ").length - log.split(" while busy").length;
      mostLinks = Math.max(mostLinks, linksNow);
      return peers.filter(({ status }) => status === "upToDate").length === 7;
    });
  let seconds = 0;
  for (; !everyoneMet() && seconds < 300; seconds++) await clock.run(1000);
  expect(seconds).toBeLessThan(300);
  expect(mostLinks).toBe(4);
  expect(scene.air.violations).toEqual([]);
});

test("a settled crowd is seldom redialled while nothing is new, and barely for one post", async () => {
  const { scene, clock, crowd, dials } = await room(12);
  await clock.run(20 * MINUTE);
  const settled = dials();
  await clock.run(30 * MINUTE);
  // Rotated tokens make strangers of everyone, so a few dials are unavoidable.
  expect((dials() - settled) / crowd.length).toBeLessThan(20);

  const before = dials();
  const id = await scene.publish(crowd[0]);
  expect(await scene.untilHeld(id, crowd)).toBeLessThan(MINUTE);
  await clock.run(2 * MINUTE);
  expect((dials() - before) / crowd.length).toBeLessThan(8);
});

test("a phone with private mail visits every neighbour, and then stops", async () => {
  const { clock, crowd } = await room(10, 1, 0);
  await clock.run(5 * MINUTE);
  const [{ nearby, radio }] = crowd;
  const met = new Set();
  const metAll = () => {
    for (const { dialler, host } of radio.connections)
      met.add(dialler).add(host);
    return met.size === crowd.length;
  };
  nearby.seekEveryone();
  expect(await clock.runUntil(metAll, MINUTE)).toBeLessThan(MINUTE);
  await clock.run(20_000);
  const { dials } = radio.usage;
  await clock.run(2 * MINUTE);
  expect(radio.usage.dials - dials).toBeLessThan(3);
});

test("a latecomer finds room in a full crowd, and its post reaches everyone", async () => {
  const { scene, clock, crowd } = await room(10, 2);
  await clock.run(3 * MINUTE);
  const latecomer = await scene.addPhone();
  const id = await scene.publish(latecomer);
  await scene.discover(latecomer);
  expect(await scene.untilHeld(id, crowd)).toBeLessThan(MINUTE);
});
