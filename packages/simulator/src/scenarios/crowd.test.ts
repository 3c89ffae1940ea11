import { FAR_AWAY, MINUTE, Scene } from "../testing";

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

test("whoever else offered a photo is dialled again when the link that was bringing it is lost", async () => {
  const scene = new Scene({ seed: 1, reliable: true });
  const { clock } = scene;
  const [east, west] = [25, -25].map((x) => ({ at: { x, y: 0 } }));
  const [reader, author, holder, ...others] = await scene.addPhones([
    { platform: "ios", mtu: 185 },
    ...[east, east, west, west, west],
  ]);
  const isLinked = ({ radio }) =>
    [...reader.radio.connections].some(({ host }) => host === radio);
  const id = await scene.publish(author, 1_400_000);
  await scene.discover(author, holder);
  await scene.untilHeld(id, [holder], 5 * MINUTE);
  await scene.discover(reader);
  await clock.run(20_000);
  const pair = [author, holder];
  expect(pair.map(isLinked)).toEqual([true, true]);

  // The newcomers take the place of the one whose link is idle.
  await scene.discover(...others);
  await clock.run(20_000);
  const [source, spare] = isLinked(author) ? pair : pair.reverse();
  expect([source, spare].map(isLinked)).toEqual([true, false]);
  source.radio.moveTo(FAR_AWAY);
  expect(await clock.runUntil(() => isLinked(spare), MINUTE)).toBeLessThan(
    30_000,
  );
});
