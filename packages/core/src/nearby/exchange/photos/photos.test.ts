import { Author, deliver, idOf, testJpeg } from "../../../testing";
import { BLUETOOTH, Crowd } from "../testing/crowd";

const SIZE = 200_000;
const WIFI = { bytesPerSecond: 2_000_000, roundTripMs: 10 };

let crowd, a, b, c, photo;
beforeEach(async () => {
  crowd = new Crowd();
  [a, b, c] = await crowd.members(3);
  photo = await a.publishPhoto(SIZE);
});

const has = (member, { hash } = photo) => !!member.store.photos.held(hash);
const fetched = (member, { hash } = photo) =>
  member.store.photos.progress(hash)?.received ?? 0;

describe("photos", () => {
  test("after a drop, a post says its photo is missing, and another neighbour completes it", async () => {
    await crowd.meet(a, c);
    const first = await crowd.meet(a, b, {
      ...BLUETOOTH,
      cutAfterBytes: SIZE / 2,
    });
    expect(b.phone.feed.post(photo.id).photo).toBe("missing");

    b = await crowd.restart(b);
    const second = await crowd.meet(c, b);
    expect(b.phone.feed.post(photo.id).photo).toBe("held");
    expect(first.pair.bytesCarried() + second.pair.bytesCarried()).toBeLessThan(
      SIZE * 1.02 + 6_000,
    );
  });

  test("new text overtakes a photo, even on a link that buffers everything", async () => {
    const { sessions } = crowd.link(a, b, {
      ...BLUETOOTH,
      bufferBytes: Infinity,
    });
    await crowd.runUntil(() => fetched(b) > 20_000);
    for (const session of sessions)
      expect(session.status().bytesWaiting).toBeGreaterThan(SIZE * 0.8);
    const id = await a.publish();
    await crowd.runUntil(() => b.holds(id));
    expect(fetched(b)).toBeLessThan(60_000);
  });

  test("keep a link full when its round trip is long", async () => {
    const meeting = crowd.link(a, b, {
      bytesPerSecond: 40_000,
      roundTripMs: 200,
    });
    await crowd.runUntil(() => fetched(b) > 50_000);
    const before = meeting.pair.bytesCarried();
    await crowd.run(3_000);
    expect(meeting.pair.bytesCarried() - before).toBeGreaterThan(
      0.9 * 3 * 40_000,
    );
  });

  test("on a fast link, a photo is saved in a few writes, and a pause saves what has come", async () => {
    const large = await a.publishPhoto(1_500_000);
    const saves = jest.spyOn(b.store.photos, "receiveChunk");
    await crowd.meet(a, b, WIFI);
    expect(has(b, large)).toBe(true);
    expect(saves.mock.calls.length).toBeLessThan(15);

    const { sessions, pair } = crowd.link(a, c, WIFI);
    await crowd.runUntil(() => pair.bytesCarried() > 50_000);
    pair.ends[0].write = () => new Promise(() => {});
    await crowd.run(500);
    expect(
      sessions[1].status().bytesIn - fetched(c) - fetched(c, large),
    ).toBeLessThan(10_000);
  });

  test("opening a post moves its photo to the front", async () => {
    await crowd.run(5_000);
    const newer = await a.publishPhoto(SIZE);
    const meeting = crowd.link(a, b);
    await crowd.runUntil(() => fetched(b, newer) > 20_000);
    await b.phone.feed.markOpened(photo.id);
    await crowd.runUntil(() => has(b));
    expect(has(b, newer)).toBe(false);
    await crowd.settle(meeting);
    expect(has(b, newer)).toBe(true);
  });

  test.each([
    ["wrong bytes", SIZE],
    ["the wrong size", SIZE * 2],
  ])(
    "a start with %s from an earlier neighbour is not held against the next",
    async (_, total) => {
      await deliver(b.phone, [a.store.posts.record(photo.id)], { ageMs: 0 });
      const bytes = new Uint8Array(30_000);
      await b.store.photos.receiveChunk(
        { hash: photo.hash, total, offset: 0, bytes },
        1,
      );
      await crowd.meet(a, b);
      expect(has(b)).toBe(true);
    },
  );

  test("a forged photo is discarded and fetched from another neighbour", async () => {
    await crowd.meet(a, c);
    c.store.photos.read = async () => testJpeg(SIZE).bytes;
    const forger = crowd.link(c, b);
    await crowd.runUntil(() => fetched(b) > 0);
    await crowd.settle(forger, crowd.link(a, b));
    expect(has(b)).toBe(true);
    expect(forger.pair.bytesCarried()).toBeLessThan(SIZE * 1.1);
  });

  test("a neighbour that sends a photo slowly gives way to another", async () => {
    await crowd.meet(a, c);
    const slow = crowd.link(c, b, { bytesPerSecond: 500 });
    await crowd.runUntil(() => b.holds(photo.id));
    await crowd.run(2_000);
    crowd.link(a, b);
    await crowd.runUntil(() => has(b));
    expect(slow.pair.bytesCarried()).toBeLessThan(SIZE / 10);
  });

  test("a fast link takes over from a slow one", async () => {
    await crowd.meet(a, c);
    const slow = crowd.link(a, b);
    await crowd.runUntil(() => fetched(b) > 20_000);
    const fast = crowd.link(c, b, { ...WIFI, fast: true });
    await crowd.settle(slow, fast);
    expect(fast.sessions[1].status().photosReceived).toBe(1);
    expect(slow.pair.bytesCarried()).toBeLessThan(SIZE / 4);
  });

  test("a link that waits for photos is not done while its photo is coming over another", async () => {
    await crowd.meet(a, c);
    const first = crowd.link(a, b);
    await crowd.runUntil(() => fetched(b) > 20_000);
    const { sessions } = crowd.link(c, b, {
      ...BLUETOOTH,
      waitsForPhotos: true,
    });
    crowd.clock.after(3_000, first.pair.cut);
    expect(await crowd.finish(sessions[0].settled())).toBe(true);
    expect(has(b)).toBe(true);
  });

  test.each([2_000, 20_000])(
    "links of %d B/s that wait for one photo all end as done, and fetch it about once",
    async (bytesPerSecond) => {
      const holders = [a, c, ...(await crowd.members(3))];
      for (const holder of holders.slice(1)) await crowd.meet(a, holder, WIFI);
      const meetings = holders.map((holder) =>
        crowd.link(holder, b, { bytesPerSecond, waitsForPhotos: true }),
      );
      const done = meetings.map(({ sessions }) =>
        sessions[0].settled().then((settled) => settled && has(b)),
      );
      expect(await crowd.finish(Promise.all(done))).not.toContain(false);
      expect(
        meetings.reduce((sum, { pair }) => sum + pair.bytesCarried(), 0),
      ).toBeLessThan(SIZE * 2);
      await crowd.settle(...meetings);
      expect(crowd.pendingTimers).toBe(0);
    },
  );

  test("turned off on one link, a photo carries on over the other", async () => {
    const first = crowd.link(a, b);
    await crowd.runUntil(() => fetched(b) > 50_000);
    const second = crowd.link(a, b, WIFI);
    first.sessions[0].setPhotos(false);
    await crowd.settle(first, second);
    expect(has(b)).toBe(true);
    expect(second.pair.bytesCarried()).toBeLessThan(SIZE - 40_000);
  });

  test.each(["sender", "receiver"])(
    "wait while the %s is text only",
    async (who) => {
      const { exchange } = who === "sender" ? a : b;
      exchange.setPhotos(false);
      const meeting = crowd.link(a, b);
      await crowd.settle(meeting);
      expect([b.holds(photo.id), fetched(b), has(b)]).toEqual([true, 0, false]);
      exchange.setPhotos(true);
      await crowd.settle(meeting);
      expect(has(b)).toBe(true);
    },
  );

  test("an evicted photo is not fetched back until its post is opened", async () => {
    const small = await crowd.member({ caps: { photoBytes: SIZE * 1.5 } });
    const other = await a.publishPhoto(SIZE);
    await crowd.meet(a, small, WIFI);
    const evicted = [photo, other].find((each) => !has(small, each));
    const meeting = crowd.link(a, small);
    await crowd.settle(meeting);
    expect(meeting.pair.bytesCarried()).toBeLessThan(300);

    await small.phone.feed.markOpened(evicted.id);
    await crowd.settle(meeting);
    expect(has(small, evicted)).toBe(true);
  });

  test.each(["sender", "receiver"])(
    "stay put when the %s has reported the post",
    async (who) => {
      await deliver(b.phone, [a.store.posts.record(photo.id)], { ageMs: 0 });
      await (who === "sender" ? a : b).store.posts.mark([photo.id], {
        reported: true,
      });
      const { pair } = await crowd.meet(a, b);
      expect(pair.bytesCarried()).toBeLessThan(500);
    },
  );

  test("stop at once when the post is deleted on the way", async () => {
    const meeting = crowd.link(a, b);
    await crowd.runUntil(() => fetched(b) > 20_000);
    await a.store.posts.delete(photo.id);
    await crowd.settle(meeting);
    expect(meeting.sessions[1].status().phase).toBe("idle");
    expect(fetched(b)).toBeLessThan(50_000);
  });

  test("a post that names a look-alike hash does not displace the real photo", async () => {
    const decoy = new Author().post({
      photoHash: photo.hash.slice(0, 60) + "0000",
    });
    await deliver(b.phone, [decoy], { ageMs: 0 });
    await crowd.meet(a, b);
    expect([has(b), a.holds(idOf(decoy))]).toEqual([true, true]);
  });
});
