import fc from "fast-check";
import { memoryStorage, sleep } from "../../ports";
import { prose } from "../../testing";
import { Crowd } from "./testing/crowd";

const PHONES = 4;
const phone = fc.nat(PHONES - 1);
const link = fc.record({
  kind: fc.constant("link"),
  from: phone,
  to: phone,
  bytesPerSecond: fc.constantFrom(2_500, 20_000, 2_000_000),
  cutAfterBytes: fc.oneof(fc.nat(400), fc.nat(30_000), fc.constant(Infinity)),
});
const step = fc.oneof(
  { weight: 3, arbitrary: link },
  fc.record({
    kind: fc.constant("posts"),
    at: phone,
    count: fc.integer({ min: 1, max: 40 }),
  }),
  fc.record({
    kind: fc.constant("photo"),
    at: phone,
    size: fc.integer({ min: 500, max: 40_000 }),
  }),
  fc.record({ kind: fc.constant("kill"), at: phone }),
);
const steps = fc.array(fc.tuple(step, fc.nat(1_500)), {
  minLength: 10,
  maxLength: 25,
});

/** Each write takes a moment, and a kill can cut a list of them anywhere. */
function slowDisk(crowd) {
  const storage = memoryStorage();
  const disk = { ports: storage, lives: 0, slow: false };
  const { open } = storage.stores;
  storage.stores.open = async (name) => {
    const store = await open(name);
    const life = disk.lives;
    const write = async (writes) => {
      for (const each of writes) {
        if (disk.slow) await sleep(crowd.clock, 3);
        if (disk.lives !== life) throw new Error("killed");
        await store.write([each]);
      }
    };
    return { ...store, write };
  };
  return disk;
}

async function play(seed, script) {
  const crowd = new Crowd(seed);
  const disks = Array.from({ length: PHONES }, () => slowDisk(crowd));
  const members = [];
  // Anything that a phone has announced as stored, and how often.
  const acknowledged = disks.map(() => []);
  const watch = (i, member) => {
    members[i] = member;
    member.store.events.on("stored", ({ items }) =>
      acknowledged[i].push(...items),
    );
  };
  for (const [i, disk] of disks.entries()) {
    watch(i, await crowd.member({ ports: disk.ports }));
    disk.slow = true;
  }
  const posts = [];
  const photos = [];
  const meetings = [];

  for (const [action, waitMs] of script) {
    const member = members[action.at];
    if (action.kind === "link" && action.from !== action.to) {
      const meeting = crowd.link(members[action.from], members[action.to], {
        ...action,
        roundTripMs: 60,
      });
      meetings.push(meeting);
    } else if (action.kind === "posts") {
      const texts = Array.from({ length: action.count }, (_, i) =>
        prose(posts.length + i),
      );
      posts.push(
        ...(await crowd.finish(
          Promise.all(texts.map((text) => member.publish({ text }))),
        )),
      );
    } else if (action.kind === "photo") {
      const { id, hash } = await crowd.finish(member.publishPhoto(action.size));
      posts.push(id);
      photos.push(hash);
    } else if (action.kind === "kill") {
      disks[action.at].lives++;
      const restarted = await crowd.finish(crowd.restart(member));
      for (const { kind, id } of acknowledged[action.at]) {
        if (kind === "post")
          expect(restarted.store.posts.record(id)).toBeDefined();
        if (kind === "photo")
          expect(restarted.store.photos.held(id)).toBeDefined();
      }
      watch(action.at, restarted);
    }
    await crowd.run(waitMs);
  }

  for (let i = 1; i < PHONES; i++)
    meetings.push(crowd.link(members[i - 1], members[i]));
  // A link that was cut may still be saving, with the rest waiting on it.
  await crowd.runUntil(() => crowd.pendingTimers === 0);
  const ends = meetings.flatMap(({ sessions }) =>
    sessions.map((each) => each.end?.reason),
  );
  expect(ends.filter((reason) => reason?.startsWith("peer_"))).toEqual([]);
  members.forEach(({ store }, i) => {
    expect([...store.posts.entries().keys()].sort()).toEqual([...posts].sort());
    expect(photos.filter((hash) => !store.photos.held(hash))).toEqual([]);
    const ids = acknowledged[i].map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
  });
  // No phone is told of more receivers than there can have been.
  for (const id of posts) {
    const passes = members.map(({ store }) => store.posts.held(id).passedTo);
    expect(passes.reduce((sum, each) => sum + each)).toBeLessThan(PHONES);
  }
}

test("however links are cut and phones killed, all converge, with nothing acknowledged lost or stored twice", async () => {
  await fc.assert(fc.asyncProperty(fc.nat(), steps, play), {
    seed: Number(process.env.FUZZ_SEED ?? 1),
    numRuns: Math.ceil(Number(process.env.FUZZ_RUNS ?? 1_000) / 60),
    endOnFailure: true,
  });
}, 3_600_000);
