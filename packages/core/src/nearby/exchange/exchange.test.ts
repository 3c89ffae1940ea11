import { toBase64, toUtf8 } from "../../bytes";
import { roomIdOf } from "../../records";
import { HOUR_MS, WINDOW_MS } from "../../store";
import { Author, deliver, idOf, prose } from "../../testing";
import { alterPostsInTransit } from "./testing";
import { BLUETOOTH, Crowd } from "./testing/crowd";

const DAY_MS = 24 * HOUR_MS;
const postsBy = (count, author?) =>
  Array.from({ length: count }, (_, i) =>
    (author ?? new Author()).post({ text: prose(i) }),
  );

let crowd, a, b, c;
beforeEach(async () => {
  crowd = new Crowd();
  a = await crowd.member({ name: "Amara" });
  [b, c] = await crowd.members(2);
});

describe("a meeting", () => {
  test("gives each side the other's posts, one hop on, with names", async () => {
    const fromA = await a.publish({ text: "The clinic is open." });
    const fromB = await b.publish();
    const { sessions } = await crowd.meet(a, b);

    expect(b.phone.feed.post(fromA)).toMatchObject({
      text: "The clinic is open.",
      displayName: "Amara",
      hops: 1,
      origin: "nearby",
    });
    expect(a.holds(fromB)).toBe(true);
    expect(a.store.posts.held(fromA).passedTo).toBe(1);
    for (const session of sessions)
      expect(session.status()).toMatchObject({
        sent: 1,
        received: 1,
        rejected: 0,
      });
  });

  test("sends nothing twice, and little when nothing differs", async () => {
    await deliver(a.phone, postsBy(300), { ageMs: 0 });
    const first = await crowd.meet(a, b);
    const second = await crowd.meet(a, b);
    const passes = [...a.store.posts.entries().values()].map(
      (each) => each.passedTo,
    );
    expect(passes).toEqual(Array(300).fill(1));
    expect(first.sessions[1].status().received).toBe(300);
    expect(second.pair.bytesCarried()).toBeLessThan(300);
  });

  test("tells both sides when they are done, so that either may close", async () => {
    await a.publishPhoto(30_000);
    await b.publish();
    const { sessions } = crowd.link(a, b);
    const dialler = sessions[0].settled().then(() => sessions[0].close());
    expect(await crowd.finish(sessions[1].settled())).toBe(true);
    await crowd.finish(dialler);
    expect(await crowd.finish(sessions[1].closed)).toEqual({ reason: "lost" });
    expect(sessions[0].status()).toMatchObject({
      sent: 1,
      received: 1,
      photosSent: 1,
    });
  });

  test("is not settled when the link drops first", async () => {
    await deliver(a.phone, postsBy(50), { ageMs: 0 });
    const { sessions } = crowd.link(a, b, {
      ...BLUETOOTH,
      cutAfterBytes: 2_000,
    });
    expect(await crowd.finish(sessions[0].settled())).toBe(false);
  });

  test("carries the longest posts unchanged", async () => {
    const wide = (count, from) =>
      Array.from({ length: count }, (_, i) =>
        String.fromCodePoint(0x20000 + (((i + from) * 7919) % 40_000)),
      ).join("");
    const ids = [await a.publish({ text: "می\u200cخواهم ".repeat(222) })];
    for (let i = 0; i < 20; i++) {
      const links = [1, 2, 3].map((n) => `https://${wide(1_990, n * 2_000)}`);
      ids.push(await a.publish({ text: wide(2_000, i), links }));
    }
    await crowd.meet(a, b);
    // An id is the hash of the bytes that arrived.
    expect(ids.filter((id) => b.holds(id))).toEqual(ids);
  });

  test("passes notes for the link layer, even ones written before the handshake", async () => {
    const { sessions } = crowd.link(a, b);
    const notes = [];
    sessions[1].onNote((note) => notes.push(note));
    sessions[0].sendNote(toUtf8("DIRECT-xy"));
    await crowd.run(1_000);
    expect(notes).toEqual([toUtf8("DIRECT-xy")]);
    expect(() => sessions[0].sendNote(new Uint8Array(513))).toThrow(
      "512 bytes",
    );
  });

  test("shows no post text, name, key or id on the wire", async () => {
    const text = "Meet at the old mill at dusk.";
    const id = await a.publish({ text });
    const photo = await a.publishPhoto(5_000);
    const pieces = [[], []];
    await crowd.meet(a, b, {
      onPiece: (bytes, side) => pieces[side].push(bytes),
    });
    const wire = Buffer.concat(pieces.flat());
    const key = a.phone.identity.publicKey;
    const { signature } = a.store.posts.record(id);

    expect(b.store.photos.held(photo.hash)).toBeDefined();
    const secrets = [text, "Amara", key, id, toBase64(signature), "authorKey"];
    const raw = [Buffer.from(key, "base64"), Buffer.from(id, "hex"), signature];
    for (const secret of [
      ...secrets.map(toUtf8),
      ...raw,
      photo.bytes.subarray(500),
    ])
      expect(wire.includes(Buffer.from(secret.subarray(0, 8)))).toBe(false);
  });

  test("acceptance check 3: a post altered in transit is counted and never shown", async () => {
    const id = await a.publish();
    const restore = alterPostsInTransit(a.phone);
    const { sessions } = await crowd.meet(a, b);
    expect(sessions[1].status()).toMatchObject({ received: 0, rejected: 1 });
    expect(sessions[0].status().sent).toBe(0);
    expect(b.phone.feed.rows({ kind: "all" })).toEqual([]);

    restore();
    await crowd.meet(a, b);
    expect(b.holds(id)).toBe(true);
  });
});

describe("staying linked", () => {
  test("an idle link sends nothing and keeps no timer", async () => {
    await a.publish();
    const meeting = crowd.link(a, b);
    await crowd.settle(meeting);
    const before = meeting.pair.bytesCarried();
    await crowd.run(HOUR_MS);
    expect(meeting.pair.bytesCarried()).toBe(before);
    expect(crowd.pendingTimers).toBe(0);
    expect(meeting.sessions[0].status().phase).toBe("idle");
  });

  test("in a chain of 12 phones a post reaches hop 10 and goes no further", async () => {
    const chain = await crowd.members(12);
    const links = chain.slice(1).map((next, i) => crowd.link(chain[i], next));
    await crowd.settle(...links);
    const { id, hash } = await chain[0].publishPhoto(3_000);
    await crowd.settle(...links);
    await crowd.meet(chain[10], chain[11]);

    expect(chain.map(({ store }) => store.posts.held(id)?.hops)).toEqual([
      ...Array(11).keys(),
      undefined,
    ]);
    expect(chain[10].store.photos.held(hash)).toBeDefined();
  });

  test("a new post overtakes a backlog", async () => {
    await deliver(a.phone, postsBy(600), { ageMs: HOUR_MS });
    const { sessions } = crowd.link(a, b);
    await crowd.runUntil(() => sessions[1].status().received > 50);
    const id = await a.publish();
    await crowd.runUntil(() => b.holds(id));
    expect(sessions[1].status().received).toBeLessThan(200);
    expect(sessions[1].status().recordsWaiting).toBeGreaterThan(300);
  });

  test("a rename reaches a linked neighbour and the one beyond", async () => {
    const id = await a.publish();
    const links = [crowd.link(a, b), crowd.link(b, c), crowd.link(c, a)];
    await crowd.settle(...links);
    links[2].pair.cut();
    await a.phone.identity.rename("Amara Obi");
    await crowd.settle(...links);
    expect(c.phone.feed.post(id).displayName).toBe("Amara Obi");
  });

  test("a rename made while apart arrives at the next meeting", async () => {
    const id = await a.publish();
    await crowd.meet(a, b);
    await a.phone.identity.rename("Amara Obi");
    await crowd.meet(a, b);
    expect(b.phone.feed.post(id).displayName).toBe("Amara Obi");
  });

  test("someone who has posted nothing never gives away their name", async () => {
    const meeting = crowd.link(a, b);
    await crowd.settle(meeting);
    await a.phone.identity.rename("Amara Obi");
    await crowd.settle(meeting);
    await crowd.meet(a, b);
    expect(b.store.names.get(a.phone.identity.publicKey)).toBeUndefined();
  });

  test("what several neighbours offer at once is fetched once", async () => {
    const holders = await crowd.members(3);
    await deliver(holders[0].phone, postsBy(200), { ageMs: 0 });
    const photo = await holders[0].publishPhoto(60_000);
    for (const other of holders.slice(1)) await crowd.meet(holders[0], other);
    const alone = (await crowd.meet(holders[0], a)).pair.bytesCarried();

    const admit = jest.spyOn(b.phone.intake, "admit");
    const links = holders.map((holder) => crowd.link(holder, b));
    await crowd.settle(...links);
    const posts = admit.mock.calls
      .flatMap(([arrivals]) => arrivals)
      .filter(({ record }) => Buffer.from(record.signed).includes('"text"'));
    const carried = links.reduce(
      (sum, { pair }) => sum + pair.bytesCarried(),
      0,
    );
    expect(posts).toHaveLength(201);
    expect(b.store.photos.held(photo.hash)).toBeDefined();
    expect(carried).toBeLessThan(alone * 1.15);
  });

  test("what one neighbour fails to bring is fetched from another", async () => {
    const posts = postsBy(60);
    for (const holder of [a, c])
      await deliver(holder.phone, posts, { ageMs: 0 });
    const links = [
      crowd.link(a, b, { bytesPerSecond: 4_000, cutAfterBytes: 3_000 }),
      crowd.link(c, b, { ...BLUETOOTH, roundTripMs: 200 }),
    ];
    await crowd.settle(...links);
    expect(b.store.posts.entries().size).toBe(60);
  });
});

describe("what travels", () => {
  test("deleted, reported and taken-down posts stay put, and muted ones go on", async () => {
    const signer = new Author();
    const [from, to] = await crowd.members(2, {
      safetyKeys: [signer.publicKey],
    });
    const author = new Author();
    const records = [...postsBy(4), author.post()];
    const [deleted, reported, hidden, deletedThere, muted] = records.map(idOf);
    await deliver(
      from.phone,
      [...records, signer.safety({ targetPostId: hidden })],
      { ageMs: 0 },
    );
    await deliver(to.phone, [records[3]], { ageMs: 0 });
    await to.store.posts.delete(deletedThere);
    await from.store.posts.delete(deleted);
    await from.store.posts.mark([reported], { reported: true });
    await from.phone.feed.mute(author.publicKey);

    const { sessions } = await crowd.meet(from, to);
    expect(to.phone.feed.rows({ kind: "all" }).map(({ id }) => id)).toEqual([
      muted,
    ]);
    expect(to.store.safety.all()).toHaveLength(1);
    expect(sessions[0].status().sent).toBe(1);
  });

  test("a post whose stored bytes are damaged holds nothing else up", async () => {
    const ids = postsBy(5);
    await deliver(a.phone, ids, { ageMs: 0 });
    const disk = await a.phone.ports.stores.open("main");
    await disk.write([["post/2", Uint8Array.of(1, 2, 3)]]);
    const meeting = crowd.link(a, b);
    expect(await crowd.finish(meeting.sessions[1].settled())).toBe(true);
    expect(meeting.sessions[1].status().received).toBe(4);
  });

  test("each holder adds to a post's age, and past 7 days it stops", async () => {
    const id = await a.publish();
    await crowd.run(4 * DAY_MS);
    await crowd.meet(a, b);
    expect(b.store.posts.ageOf(b.store.posts.held(id)) / DAY_MS).toBeCloseTo(4);
    await crowd.run(3 * DAY_MS + 5_000);
    await crowd.meet(b, c);
    expect(c.holds(id)).toBe(false);
  });

  test("a post that the receiver holds just outside the window is not sent again", async () => {
    const posts = postsBy(20);
    await deliver(a.phone, posts, { ageMs: WINDOW_MS - HOUR_MS });
    await deliver(b.phone, posts, { ageMs: WINDOW_MS + HOUR_MS });
    const admit = jest.spyOn(b.phone.intake, "admit");
    await crowd.meet(a, b);
    expect(admit).not.toHaveBeenCalled();
  });

  test("a post fetched from Global keeps its mark", async () => {
    const record = new Author().post();
    await a.phone.intake.admit([{ record, ageMs: 0 }], {
      origin: "global",
      contact: 1,
    });
    await crowd.meet(a, b);
    await crowd.meet(b, c);
    expect(c.store.posts.held(idOf(record))).toMatchObject({
      fromGlobal: true,
      origin: "nearby",
      hops: 2,
    });
  });

  test("a room older than the window still comes with its post", async () => {
    const room = new Author().room();
    const roomId = roomIdOf(idOf(room));
    await deliver(a.phone, [room], { ageMs: 30 * DAY_MS });
    await crowd.meet(a, c);
    await a.publish({ roomId });
    await crowd.meet(a, b);
    expect(c.store.rooms.get(roomId)).toBeUndefined();
    expect(b.store.posts.ageOf(b.store.rooms.get(roomId)) / DAY_MS).toBeCloseTo(
      30,
    );
  });
});
