import { deflateSync } from "fflate";
import { concatBytes, toUtf8 } from "../../bytes";
import { WINDOW_MS } from "../../store";
import { Author, idOf } from "../../testing";
import { alterPostsInTransit, streamPair } from "./testing";
import { Crowd } from "./testing/crowd";
import { RawPeer } from "./testing/rawPeer";
import { FieldWriter } from "./wire/fields";

const anyId = (i) => i.toString(16).padEnd(63, "f") + "0";
const asPost = (record, hops = 0, ageSeconds = 0) => ({
  record,
  ageSeconds,
  post: { hops, fromGlobal: false },
});

function bomb(statedLength, trueLength = 1_000_000) {
  const writer = new FieldWriter();
  writer.uint(0);
  writer.uint(statedLength);
  writer.raw(deflateSync(new Uint8Array(trueLength)));
  return writer.finish();
}

let crowd, phone, friend, goodLink;
beforeEach(async () => {
  crowd = new Crowd();
  [phone, friend] = await crowd.members(2);
  goodLink = crowd.link(friend, phone);
  await crowd.settle(goodLink);
});

async function expectEndsAlone(session, reason, message) {
  const end = await crowd.finish(session.closed);
  expect(end.reason).toBe(reason);
  if (message) expect(end.failure.message).toMatch(message);
  const id = await friend.publish();
  await crowd.settle(goodLink);
  expect(phone.holds(id)).toBe(true);
  expect(crowd.pendingTimers).toBe(0);
}

function dialWith(bytes) {
  const { ends } = streamPair(crowd.clock);
  const answer = [];
  ends[0].listen({ onData: (data) => answer.push(...data), onClose() {} });
  void ends[0].write(bytes);
  return {
    stream: ends[0],
    answer,
    session: phone.exchange.attach(ends[1], { role: "responder" }),
  };
}

const GREETING = concatBytes(toUtf8("OSF\x01"), new Uint8Array(32).fill(9));

describe("before any message, only that link ends", () => {
  test.each([
    [
      "another protocol",
      toUtf8("GET / HTTP/1.1\r\n"),
      "peer_misbehaved",
      /other than/,
    ],
    ["silence", new Uint8Array(0), "peer_stalled", /stopped answering/],
    ["half a handshake", GREETING.subarray(0, 20), "peer_stalled", /stopped/],
    [
      "half a frame",
      concatBytes(GREETING, Uint8Array.of(255, 255, 1)),
      "peer_stalled",
      /stopped/,
    ],
    [
      "an empty frame",
      concatBytes(GREETING, new Uint8Array(2)),
      "peer_misbehaved",
      /empty/,
    ],
    [
      "noise",
      concatBytes(GREETING, new Uint8Array(999).fill(1)),
      "peer_misbehaved",
      /decrypt/,
    ],
  ])("on %s", async (_, bytes, reason, message) => {
    await expectEndsAlone(dialWith(bytes).session, reason, message);
  });

  test("on a newer version, which is told ours", async () => {
    const { session, answer } = dialWith(toUtf8("OSF\x02"));
    await expectEndsAlone(session, "peer_too_new", /version 2 .* Update/);
    expect(answer).toEqual([...toUtf8("OSF\x01")]);
  });

  test("on a frame that trickles in for ever", async () => {
    const { session, stream } = dialWith(
      concatBytes(GREETING, Uint8Array.of(255, 255)),
    );
    for (let second = 0; second < 40; second++) {
      await stream.write(Uint8Array.of(0));
      await crowd.run(1_000);
    }
    expect(session.status().phase).toBe("closed");
    await expectEndsAlone(session, "peer_stalled");
  });

  test("on more bytes than the phone can read", async () => {
    let listener;
    const stream = {
      listen: (each) => (listener = each),
      write: async () => {},
      close() {},
    };
    const session = phone.exchange.attach(stream, { role: "responder" });
    listener.onData(GREETING);
    for (let i = 0; i < 10; i++) listener.onData(new Uint8Array(1_000_000));
    await expectEndsAlone(
      session,
      "peer_misbehaved",
      /more than it was asked for/,
    );
  });
});

describe("after the handshake, only that link ends", () => {
  const post = new Author().post();
  const repeat = async (count, act) => {
    for (let i = 0; i < count; i++) await act(i);
  };

  test.each([
    [
      "an unknown message",
      (peer) => peer.channel.write(Uint8Array.of(99)),
      /unknown kind/,
    ],
    [
      "a truncated message",
      (peer) => peer.channel.write(Uint8Array.of(0, 50, 1)),
      /cut short/,
    ],
    [
      "a huge set",
      (peer) => peer.say({ type: "compare", bytes: Uint8Array.of(0, 0, 0, 9) }),
      /set size/,
    ],
    [
      "a long note",
      (peer) => peer.say({ type: "note", bytes: new Uint8Array(513) }),
      /note/,
    ],
    [
      "a batch that inflates past its length",
      (peer) => peer.push([anyId(1)], bomb(1_000)),
      /inflate/,
    ],
    [
      "a batch of many blocks",
      (peer) => peer.push([anyId(1)], bomb(1_000, 4_000_000)),
      /several/,
    ],
    [
      "a batch that admits to being huge",
      (peer) => peer.push([anyId(1)], bomb(1_000_000)),
      /too large/,
    ],
    [
      "more records than were pulled",
      (peer) => peer.push([anyId(1)], Array(4).fill(asPost(post))),
      /more records/,
    ],
    [
      "records that were never pulled",
      (peer) => peer.say({ type: "batch", page: 5, last: 1, bytes: bomb(0) }),
      /not asked for/,
    ],
    [
      "a pull of nothing",
      (peer) => peer.say({ type: "pull", page: 5, mask: 1 }),
      /nothing/,
    ],
    [
      "a false confirmation",
      (peer) => peer.say({ type: "stored", mask: 1 }),
      /nothing/,
    ],
    [
      "endless offers",
      (peer) => repeat(20, (i) => peer.offer([anyId(i)])),
      /more offers/,
    ],
    [
      "an oversized photo",
      (peer) =>
        peer.say({
          type: "photoOffer",
          key: "00".repeat(12),
          total: 1_500_001,
        }),
      /photo size/,
    ],
  ])("on %s", async (_, act, message) => {
    const peer = await RawPeer.dial(crowd, phone);
    await act(peer);
    await expectEndsAlone(peer.session, "peer_misbehaved", message);
  });

  test("on a neighbour that never reads its answers", async () => {
    const id = await phone.publish();
    const peer = await RawPeer.dial(crowd, phone);
    const write = jest.spyOn(peer.session.channel, "write");
    write.mockReturnValue(new Promise(() => {}));
    await repeat(1_100, () => peer.offer([id]));
    await expectEndsAlone(peer.session, "peer_misbehaved", /without reading/);
  });

  test("on a neighbour that sends nothing but forgeries", async () => {
    const forger = await crowd.member();
    await repeat(700, (i) => forger.publish({ text: `Post ${i}` }));
    alterPostsInTransit(forger.phone);
    const { sessions } = await crowd.meet(forger, phone);
    await expectEndsAlone(sessions[1], "peer_misbehaved", /do not verify/);
  });

  test("on a neighbour that offers a post and never sends it, which then comes from another", async () => {
    const peer = await RawPeer.dial(crowd, phone);
    await peer.sayEmptySet();
    goodLink.pair.cut();
    const id = await friend.publish({ text: "Held back." });
    await peer.offer([id]);
    goodLink = crowd.link(friend, phone);
    await crowd.runUntil(() => phone.holds(id));
    expect(peer.session.status().phase).not.toBe("closed");
    await expectEndsAlone(peer.session, "peer_stalled");
  });

  test("when this phone's disk is full, and nothing is confirmed as stored", async () => {
    const [from, full] = await crowd.members(2);
    const id = await from.publish();
    const disk = await full.phone.ports.stores.open("main");
    disk.write = () => Promise.reject(new Error("no space left"));
    const { sessions } = await crowd.meet(from, full);
    expect(from.store.posts.held(id).passedTo).toBe(0);
    await expectEndsAlone(sessions[1], "exchange_failed", /no space left/);
  });
});

describe("unsigned facts", () => {
  test.each([
    ["a hop count past the limit", 15, 0],
    ["an age past the window", 0, WINDOW_MS / 1000 + 1],
  ])(
    "%s is refused, and does not block an honest copy",
    async (_, hops, ageSeconds) => {
      const record = new Author().post();
      const peer = await RawPeer.dial(crowd, phone);
      await peer.push([idOf(record)], [asPost(record, hops, ageSeconds)]);
      expect(peer.session.status()).toMatchObject({ received: 0, rejected: 1 });

      await peer.push([idOf(record)], [asPost(record, 2, 60)]);
      expect(phone.store.posts.held(idOf(record)).hops).toBe(3);
    },
  );

  test.each([
    ["with no facts at all", {}, 1],
    ["as a room of great age", { ageSeconds: 2 ** 34 }, undefined],
  ])("a post sent %s gets past no limit", async (_, facts, hops) => {
    const record = new Author().post();
    const peer = await RawPeer.dial(crowd, phone);
    await peer.push([idOf(record)], [{ record, ...facts }]);
    expect(phone.store.posts.held(idOf(record))?.hops).toBe(hops);
  });
});
