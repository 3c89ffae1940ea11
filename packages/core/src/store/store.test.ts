import fc from "fast-check";
import { toUtf8 } from "../bytes";
import { publishPost } from "../compose";
import { openPhone } from "../phone";
import { roomIdOf } from "../records";
import {
  Author,
  deliver,
  handClock,
  idOf,
  testJpeg,
  testPhone,
  testPorts,
} from "../testing";
import { HOUR_MS, WINDOW_MS } from ".";

const author = new Author();
const moderator = new Author();
const safetyKeys = [moderator.publicKey];
const ALL = { kind: "all" };
const visible = (phone) => phone.feed.rows(ALL).map(({ id }) => id);
const statuses = (verdicts) => verdicts.map(({ status }) => status);
let serial = 0;
const posts = (count, by = author) =>
  Array.from({ length: count }, () => by.post({ text: `update ${serial++}` }));
const iso = (time) => new Date(time).toISOString();

describe("taking records in", () => {
  test("a refused copy never blocks a good one, and a post is stored once", async () => {
    const phone = await testPhone();
    const [post] = posts(1);
    const forged = { ...post, signature: author.post().signature };
    expect(
      statuses(await deliver(phone, [forged, post, post, forged])),
    ).toEqual(["rejected", "accepted", "known", "rejected"]);
    const raced = posts(1);
    expect(
      statuses(
        (
          await Promise.all([deliver(phone, raced), deliver(phone, raced)])
        ).flat(),
      ),
    ).toEqual(["accepted", "known"]);
    expect(visible(phone)).toHaveLength(2);
  });

  test("the feed holds a post by the time its change is announced", async () => {
    const phone = await testPhone();
    const seen = [visible(phone)];
    phone.store.events.on("changed", () => seen.push(visible(phone)));
    const [post] = posts(1);
    await deliver(phone, [post]);
    expect(seen).toEqual([[], [idOf(post)]]);
  });

  test("a deleted post stays gone after a restart, and takes its photo with it", async () => {
    const phone = await testPhone();
    const { bytes, hash } = testJpeg();
    const post = author.post({ photoHash: hash });
    await deliver(phone, [post]);
    expect(await phone.store.photos.receive(hash, bytes, 1)).toBe("stored");
    await phone.store.posts.delete(idOf(post));
    const restarted = await openPhone(phone.ports);
    expect(statuses(await deliver(restarted, [post]))).toEqual(["known"]);
    expect(visible(restarted)).toEqual([]);
    expect(await phone.ports.files.list()).toEqual([]);
  });

  test("the newest name wins in any order, and a rename follows a clock set back", async () => {
    const clock = handClock();
    const phone = await testPhone("First", { ports: { clock } });
    await deliver(phone, [
      author.name("New", iso(2e12)),
      author.name("Old", iso(1e12)),
    ]);
    expect(phone.store.names.get(author.publicKey).displayName).toBe("New");
    clock.setDate(0);
    await phone.identity.rename("  Second ");
    expect(phone.identity.profile().displayName).toBe("Second");
  });

  test("onboarding twice at once makes one identity, whose key signs", async () => {
    const phone = await openPhone(testPorts());
    const outcomes = await Promise.allSettled(
      ["One", "Two"].map((name) => phone.identity.create(name)),
    );
    expect(outcomes[1].reason).toMatchObject({ code: "identity_exists" });
    await phone.identity.rename("Three");
    expect(phone.identity.profile().displayName).toBe("Three");
  });

  test("unmuting cannot undo a takedown, which can be eased but not a revocation", async () => {
    const phone = await testPhone("Reader", { safetyKeys });
    const [kept, target] = posts(2);
    const targetPostId = idOf(target);
    await deliver(phone, [
      moderator.safety({ targetPostId, issuedAt: iso(1e12) }),
      kept,
      target,
    ]);
    await phone.feed.mute(author.publicKey);
    expect(visible(phone)).toEqual([]);
    expect(phone.store.isForwardable(phone.store.posts.held(idOf(kept)))).toBe(
      true,
    );
    await phone.feed.unmute(author.publicKey);
    expect(visible(phone)).toEqual([idOf(kept)]);
    expect(phone.store.isShareable(phone.store.posts.held(targetPostId))).toBe(
      false,
    );

    await deliver(phone, [
      moderator.safety({ targetPostId, action: "warn", issuedAt: iso(2e12) }),
    ]);
    expect(phone.feed.post(targetPostId)).toMatchObject({
      standing: "warned",
      hidden: false,
    });
    await deliver(phone, [
      moderator.safety({
        targetKey: author.publicKey,
        action: "revoke_key",
        issuedAt: iso(0),
      }),
    ]);
    expect(visible(await openPhone(phone.ports, { safetyKeys }))).toEqual([]);
  });
});

describe("on disk", () => {
  test("nothing is in the clear", async () => {
    const phone = await testPhone("Secret Name");
    const { bytes, hash } = testJpeg();
    await deliver(phone, [
      author.post({ text: "water is rising", photoHash: hash }),
    ]);
    await phone.store.photos.receive(hash, bytes, 1);
    const store = await phone.ports.stores.open("main");
    const files = await Promise.all(
      (await phone.ports.files.list()).map((name) =>
        phone.ports.files.read(name),
      ),
    );
    const disk = Buffer.concat([
      ...store.keys("").map((key) => store.get(key)),
      ...files,
    ]);
    for (const secret of [
      "water is rising",
      "Secret Name",
      author.publicKey,
      bytes.slice(20, 60),
    ]) {
      expect(disk.includes(secret)).toBe(false);
    }
  });

  test("a newer format or a lost key is named, and nothing is overwritten", async () => {
    const { ports } = await testPhone();
    const store = await ports.stores.open("main");
    const write = jest.spyOn(store, "write");
    await ports.secrets.remove("store-key");
    await expect(openPhone(ports)).rejects.toMatchObject({
      code: "store_key_lost",
    });
    await store.write([["format", Uint8Array.of(2)]]);
    await expect(openPhone(ports)).rejects.toMatchObject({
      code: "store_too_new",
    });
    expect(write).toHaveBeenCalledTimes(1);
    expect(await ports.secrets.get("store-key")).toBeUndefined();
  });

  test.each([toUtf8("damaged"), null])(
    "posts survive a damaged or lost index page",
    async (value) => {
      const phone = await testPhone();
      await deliver(phone, posts(150));
      const store = await phone.ports.stores.open("main");
      await store.write([
        ["index/1", value],
        ["index/2", toUtf8("damaged")],
        ["post/70", value],
      ]);
      expect(visible(await openPhone(phone.ports))).toHaveLength(149);
      expect(visible(await openPhone(phone.ports))).toHaveLength(149);
    },
  );

  test("a write cut short at any point loses nothing that was acknowledged", async () => {
    const batches = Array.from({ length: 4 }, () => posts(30));
    await fc.assert(
      fc.asyncProperty(fc.nat(130), async (writesLeft) => {
        const phone = await testPhone();
        const store = await phone.ports.stores.open("main");
        const write = store.write;
        store.write = async (writes) => {
          await write(writes.slice(0, Math.max(0, writesLeft)));
          if ((writesLeft -= writes.length) < 0) throw new Error("disk full");
        };
        const acknowledged = [];
        for (const batch of batches) {
          await deliver(phone, batch).then(
            () => acknowledged.push(...batch.map(idOf)),
            (error) => expect(error.code).toBe("storage_failed"),
          );
        }
        expect(visible(phone).sort()).toEqual(acknowledged.sort());
        store.write = write;
        const restarted = await openPhone(phone.ports);
        expect(visible(restarted)).toEqual(
          expect.arrayContaining(acknowledged),
        );
        await deliver(restarted, batches.flat());
        const stored = visible(restarted).map(
          (id) => idOf(restarted.feed.post(id).record) === id,
        );
        expect(stored).toEqual(Array(120).fill(true));
      }),
      { seed: 3, numRuns: 25 },
    );
  });

  test("a second failed write leaves no post with another's bytes", async () => {
    const phone = await testPhone();
    const store = await phone.ports.stores.open("main");
    const write = store.write;
    store.write = async (writes) => {
      const cut = writes.findLastIndex(([key]) => key.startsWith("index/"));
      await write(writes.slice(0, cut));
      throw new Error("disk full");
    };
    for (const batch of [posts(70), posts(5)])
      await expect(deliver(phone, batch)).rejects.toThrow("disk full");
    store.write = write;
    const restarted = await openPhone(phone.ports);
    const ids = visible(restarted);
    expect(ids.map((id) => idOf(restarted.feed.post(id).record))).toEqual(ids);
  });
});

describe("clocks", () => {
  test.each([
    ["1970", 0, true],
    ["8 days slow", Date.now() - 8 * 24 * HOUR_MS, false],
    ["a year fast", Date.now() + 365 * 24 * HOUR_MS, true],
  ])(
    "a phone whose date was %s passes on what it holds once it is right",
    async (_, wrong, reboots) => {
      const clock = handClock(wrong);
      const phone = await testPhone("Carrier", { ports: { clock } });
      const [post] = posts(1);
      await deliver(phone, [post], { ageMs: HOUR_MS });
      if (reboots) clock.reboot();
      clock.setDate(Date.now());
      const { store } = await openPhone(phone.ports);
      const entry = store.posts.held(idOf(post));
      expect(store.posts.ageOf(entry)).toBe(HOUR_MS);
      clock.pass(WINDOW_MS - HOUR_MS);
      expect(store.isForwardable(entry)).toBe(true);
      clock.pass(1);
      expect(store.isForwardable(entry)).toBe(false);
    },
  );

  test("a date corrected while the app was closed is not time passed at the next reboot", async () => {
    const clock = handClock(Date.now() - 8 * 24 * HOUR_MS);
    const phone = await testPhone("Carrier", { ports: { clock } });
    const [post] = posts(1);
    await deliver(phone, [post], { ageMs: HOUR_MS });
    clock.setDate(Date.now());
    await (await openPhone(phone.ports)).close();
    clock.reboot();
    const { posts: held } = (await openPhone(phone.ports)).store;
    expect(held.ageOf(held.held(idOf(post)))).toBe(HOUR_MS);
  });

  test("posts signed moments apart keep their order when ages are a little off", async () => {
    const clock = handClock();
    const phone = await testPhone("Reader", { ports: { clock } });
    const [newer, older] = [0, 3].map((ms) =>
      author.post({ createdAt: iso(clock.now() - ms) }),
    );
    await deliver(phone, [newer], { ageMs: 10 });
    await deliver(phone, [older], { ageMs: 0 });
    expect(visible(phone)).toEqual([newer, older].map(idOf));
  });

  test("time spent switched off counts", async () => {
    const clock = handClock();
    const phone = await testPhone("Carrier", { ports: { clock } });
    const [post] = posts(1);
    await deliver(phone, [post], { ageMs: 0 });
    clock.pass(5 * HOUR_MS);
    clock.reboot();
    const { posts: held } = (await openPhone(phone.ports)).store;
    expect(held.ageOf(held.held(idOf(post)))).toBe(5 * HOUR_MS);
  });

  test("a wrong date neither pins a post on top nor buries it, and is flagged", async () => {
    const clock = handClock();
    const phone = await testPhone("Reader", { ports: { clock } });
    const arrivals = [];
    for (const date of [4e12, 0, null]) {
      clock.pass(60_000);
      arrivals.unshift(author.post({ createdAt: iso(date ?? clock.now()) }));
      await deliver(phone, [arrivals[0]], { ageMs: 0 });
      expect(visible(phone)).toEqual(arrivals.map(idOf));
    }
    expect(
      visible(phone).map((id) => phone.feed.post(id).dateDoubtful),
    ).toEqual([false, true, true]);
  });
});

describe("caps", () => {
  test("old posts go first, then the flood; own, archived and opened posts stay", async () => {
    const clock = handClock();
    const phone = await testPhone("Reader", {
      caps: { posts: 50 },
      ports: { clock },
    });
    const own = await phone.identity.publish({
      ...JSON.parse(Buffer.from(author.post().signed)),
      authorKey: phone.identity.publicKey,
    });
    const [expired, earlier] = [posts(10), posts(20)];
    await deliver(phone, expired, { ageMs: WINDOW_MS + 1 });
    await deliver(phone, earlier);
    await phone.feed.markOpened(idOf(expired[0]));
    await phone.store.posts.mark([idOf(expired[1])], { archived: true });

    clock.pass(2 * HOUR_MS);
    const flood = [];
    const honest = posts(2);
    for (let round = 0; round < 12; round++) {
      flood.push(...posts(5, new Author()));
      await deliver(phone, flood.slice(-5));
      if (round === 8) await deliver(phone, honest);
    }
    const held = visible(phone);
    expect(held).toHaveLength(52);
    expect(held).toEqual(
      expect.arrayContaining([
        own,
        ...[...earlier, ...expired.slice(0, 2)].map(idOf),
      ]),
    );
    expect(held).not.toContain(idOf(expired[2]));
    expect(honest.some((post) => held.includes(idOf(post)))).toBe(true);
    expect(
      new Set(statuses(await deliver(await openPhone(phone.ports), flood))),
    ).toEqual(new Set(["known"]));
  });

  test("a file of expired posts pushes no current post out of a full store", async () => {
    const phone = await testPhone("Reader", { caps: { posts: 200 } });
    await deliver(phone, posts(200));
    await deliver(phone, posts(1));
    const current = visible(phone);
    await deliver(phone, posts(30), { ageMs: WINDOW_MS + 1 });
    expect(visible(phone)).toEqual(current);
    expect(visible(await openPhone(phone.ports))).toHaveLength(200);
  });

  test("a post that has expired since the last eviction goes first", async () => {
    const clock = handClock();
    const phone = await testPhone("Reader", {
      caps: { posts: 200 },
      ports: { clock },
    });
    const [ageing] = posts(1);
    await deliver(phone, [ageing], { ageMs: WINDOW_MS - HOUR_MS });
    await deliver(phone, posts(199));
    await deliver(phone, posts(1));
    expect(visible(phone)).toContain(idOf(ageing));
    clock.pass(2 * HOUR_MS);
    await deliver(phone, posts(1));
    expect(visible(phone)).not.toContain(idOf(ageing));
  });

  test("the cap holds exactly, and the index stays bounded under an endless flood", async () => {
    const phone = await testPhone("Reader", { caps: { posts: 20 } });
    for (const size of [7, 20, 1, 1, 15, 19, 3, 20, 20, 20, 20]) {
      await deliver(phone, posts(size));
      expect(visible(phone).length).toBeLessThanOrEqual(20);
    }
    expect(visible(phone)).toHaveLength(20);
    expect(phone.store.posts.entries().size).toBeLessThan(100);
  });

  test("photos and rooms evict their own kind", async () => {
    const phone = await testPhone("Reader", {
      caps: { photoBytes: 2_500, rooms: 2 },
    });
    const { photos, rooms } = phone.store;
    const jpegs = [testJpeg(), testJpeg(), testJpeg()];
    const named = jpegs.map(({ hash }) => author.post({ photoHash: hash }));
    await deliver(phone, named);
    await phone.feed.markOpened(idOf(named[1]));
    for (const { hash, bytes } of jpegs) await photos.receive(hash, bytes, 1);
    expect(named.map((post) => phone.feed.post(idOf(post)).photo)).toEqual([
      "missing",
      "held",
      "held",
    ]);
    expect(photos.isWanted(jpegs[0].hash)).toBe(false);
    await phone.feed.markOpened(idOf(named[0]));
    expect(photos.isWanted(jpegs[0].hash)).toBe(true);

    const used = author.room();
    await deliver(phone, [used, author.post({ roomId: roomIdOf(idOf(used)) })]);
    for (const name of ["One", "Two", "Three"])
      await deliver(phone, [author.room({ name })]);
    expect(rooms.all().map(({ body }) => body.name)).toEqual([
      "North bridge",
      "Three",
    ]);
  });
});

describe("photos", () => {
  test("progress survives a restart, and a wrong hash discards it", async () => {
    const phone = await testPhone();
    const { bytes, hash } = testJpeg(3_000);
    const chunk = (offset, from = bytes) => ({
      hash,
      total: bytes.length,
      offset,
      bytes: from.slice(offset, offset + 1_500),
    });
    expect(await phone.store.photos.receiveChunk(chunk(0), 1)).toBe("unwanted");
    await deliver(phone, [author.post({ photoHash: hash })]);
    await phone.store.photos.receiveChunk(chunk(0, testJpeg(3_000).bytes), 1);
    expect(await phone.store.photos.receiveChunk(chunk(1_500), 2)).toBe(
      "corrupt",
    );
    expect(await phone.store.photos.receiveChunk(chunk(0), 2)).toBe("partial");

    const { photos } = (await openPhone(phone.ports)).store;
    expect(photos.progress(hash)).toEqual({ received: 1_500, total: 3_000 });
    expect(await photos.receiveChunk(chunk(1_500), 3)).toBe("stored");
    expect(await photos.read(hash)).toEqual(bytes);
    expect(await phone.ports.files.list()).toHaveLength(1);
  });

  test("an own photo evicts nobody's, and outlives the deletion of a post that shares it", async () => {
    const phone = await testPhone("Writer", { caps: { photoBytes: 1_500 } });
    const { photos } = phone.store;
    const [theirs, own] = [testJpeg(), testJpeg()];
    await deliver(phone, [author.post({ photoHash: theirs.hash })]);
    await photos.receive(theirs.hash, theirs.bytes, 1);
    const publish = (text) => publishPost(phone, { text, photo: own.bytes });
    const first = await publish("With a typo");
    expect(photos.held(theirs.hash)).toBeDefined();

    const [second] = await Promise.all([
      publish("Corrected"),
      phone.store.posts.delete(first),
    ]);
    expect(phone.feed.post(second).photo).toBe("held");
  });

  test("a failed publish leaves no photo behind", async () => {
    const phone = await testPhone();
    await expect(
      phone.store.photos.attach(testJpeg().bytes, () =>
        Promise.reject(new Error("no key")),
      ),
    ).rejects.toThrow("no key");
    expect(await phone.ports.files.list()).toEqual([]);
  });
});
