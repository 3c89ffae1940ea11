import { toUtf8 } from "../../bytes";
import { roomIdOf } from "../../records";
import { HOUR_MS } from "../../store";
import { Author, deliver, idOf, prose } from "../../testing";
import { MAX_ENVELOPE_BYTES } from "../stream";
import { BLUETOOTH, Crowd } from "./testing/crowd";

function carrier(outgoing, received = async (_envelope) => {}) {
  const seen = { links: [], left: 0 };
  const envelopes = {
    joined(link) {
      seen.links.push(link);
      outgoing.forEach((envelope) => link.send(envelope));
      return { received, left: () => seen.left++ };
    },
  };
  return { envelopes, seen };
}

describe("the order of sending", () => {
  test("is safety updates, envelopes, posts by rank after their names and rooms, then photos", async () => {
    const crowd = new Crowd();
    const [signer, busy, quiet, distant] = [1, 2, 3, 4].map(() => new Author());
    const order = [];
    const safetyKeys = [signer.publicKey];
    const from = await crowd.member({
      safetyKeys,
      ...carrier([toUtf8("sealed")]),
    });
    const to = await crowd.member({
      safetyKeys,
      ...carrier([], async () => void order.push("envelope")),
    });
    const room = quiet.room();
    const records = {
      safety: signer.safety({ targetPostId: "0".repeat(64) }),
      name: busy.name("Busy"),
      busy1: busy.post({ text: "1" }),
      room,
      quiet: quiet.post({ roomId: roomIdOf(idOf(room)) }),
      busy2: busy.post({ text: "2" }),
      busy3: busy.post({ text: "3" }),
      global: distant.post(),
    };
    const hoursOld = { busy1: 1, busy2: 2, busy3: 3, quiet: 4 };
    const photo = await from.publishPhoto(5_000);
    const labels = { [photo.id]: "own", [photo.hash]: "photo" };
    for (const [label, record] of Object.entries(records).reverse()) {
      labels[idOf(record)] = label;
      const ageMs = (hoursOld[label] ?? 0) * HOUR_MS;
      await deliver(from.phone, [record], {
        ageMs,
        fromGlobal: label === "global",
      });
    }
    to.store.events.on("stored", ({ items }) =>
      order.push(...items.flatMap(({ id }) => labels[id] ?? [])),
    );

    await crowd.meet(from, to);
    // Within one batch, the store takes names and rooms before any post.
    expect(order.join(" ")).toBe(
      "safety envelope name room own busy1 quiet busy2 busy3 global photo",
    );
  });

  test("strangers swap their newest posts before a long comparison ends", async () => {
    const crowd = new Crowd();
    const [a, b] = await crowd.members(2);
    const newest = [];
    for (const { phone } of [a, b]) {
      const author = new Author();
      const posts = Array.from({ length: 1_500 }, (_, i) =>
        author.post({ text: prose(i, 40) }),
      );
      await deliver(phone, posts.slice(1), { ageMs: HOUR_MS });
      await deliver(phone, posts.slice(0, 1), { ageMs: 0 });
      newest.push(idOf(posts[0]));
    }
    const meeting = crowd.link(a, b);
    await crowd.runUntil(() => b.holds(newest[0]) && a.holds(newest[1]));
    expect(meeting.sessions[1].status().phase).toBe("comparing");

    await crowd.settle(meeting);
    expect(meeting.sessions[0].status()).toMatchObject({
      sent: 1_500,
      received: 1_500,
    });
  });
});

describe("envelopes", () => {
  test("arrive in order, one at a time, before the link counts as done", async () => {
    const crowd = new Crowd();
    const outgoing = Array.from({ length: 40 }, (_, i) =>
      new Uint8Array(i === 7 ? MAX_ENVELOPE_BYTES : 50).fill(i),
    );
    const log = [];
    const sender = carrier(outgoing);
    const receiver = carrier([], async (envelope) => {
      log.push(`start ${envelope[0]} ${envelope.length}`);
      await crowd.chargeComputing(100);
      log.push("end");
    });
    await crowd.meet(
      await crowd.member(sender),
      await crowd.member(receiver),
      BLUETOOTH,
    );

    expect(log).toEqual(
      outgoing.flatMap((each) => [`start ${each[0]} ${each.length}`, "end"]),
    );
    const [ours, theirs] = [sender.seen.links[0], receiver.seen.links[0]];
    expect([ours.role, theirs.role]).toEqual(["initiator", "responder"]);
    expect(ours.handshakeHash).toEqual(theirs.handshakeHash);
    expect([sender.seen.left, receiver.seen.left]).toEqual([1, 1]);
    expect(() => ours.send(new Uint8Array(MAX_ENVELOPE_BYTES + 1))).toThrow(
      "64000 bytes",
    );
  });
});
