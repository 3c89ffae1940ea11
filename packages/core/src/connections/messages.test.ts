import fc from "fast-check";
import { MAX_ENVELOPE_BYTES } from "../nearby/stream";
import { Author, deliver, idOf, testPorts } from "../testing";
import { AddressBook, MAX_THREAD_BYTES } from "./addressBook";
import { MAX_UNDELIVERED } from "./connections";
import { packEnvelope, sealLetter, unpackEnvelope } from "./envelopes";
import {
  connect,
  connectedPair,
  meetAndPart,
  Meeting,
  person,
  restarted,
  textsOf,
  threadOf,
} from "./testing";
import type { Person } from "./testing";

const say = (sender: Person, text: string, postId?: string) =>
  sender.connections.send(threadOf(sender), text, postId);
const undelivered = ({ connections }: Person) =>
  connections.peers()[0]!.undelivered;
const isLetter = (envelope: Uint8Array) =>
  unpackEnvelope(envelope)?.kind === "letter";

/** An open link on which Ana's one message was kept from Ben. */
async function intercepted() {
  const [ana, ben] = await connectedPair();
  const meeting = new Meeting(ana, ben);
  meeting.first.meddle = (envelope) => (isLetter(envelope) ? [] : [envelope]);
  await say(ana, "Meet at the school");
  await meeting.settled();
  return { ana, ben, meeting, letter: meeting.first.sent.find(isLetter)! };
}

test("messages written while apart survive a restart and arrive once, in order", async () => {
  const [before, ben] = await connectedPair();
  const texts = Array.from({ length: 40 }, (_, i) => `می\u200cروم ${i} 🌊`);
  for (const text of texts) await say(before, text);
  const ana = await restarted(before);
  expect(undelivered(ana)).toBe(40);

  await meetAndPart(ana, ben);
  await meetAndPart(ben, ana);
  expect(textsOf(await restarted(ben))).toEqual(texts);
  expect(undelivered(ana)).toBe(0);
});

test("phones with nothing waiting do not show that they know each other", async () => {
  const { first, second } = await meetAndPart(...(await connectedPair()));
  expect([...first.sent, ...second.sent]).toEqual([]);
});

test("a message asks for a wider search only while no link reaches its peer", async () => {
  const [ana, ben] = await connectedPair();
  const stranded = jest.fn();
  ana.connections.events.on("stranded", stranded);
  await say(ana, "Where are you?");
  expect(stranded).toHaveBeenCalledTimes(1);
  await new Meeting(ana, ben).settled();
  await say(ana, "There you are");
  expect(stranded).toHaveBeenCalledTimes(1);
});

test("a stranger hears only a tag that changes on each link, and gains nothing by repeating it", async () => {
  const [ana, ben] = await connectedPair();
  const eve = await person("Eve");
  await say(ana, "Meet at the school");
  const once = await new Meeting(ana, eve).settled();
  const tag = once.first.sent[0]!;
  once.first.receive(tag);
  await once.part();
  expect(once.first.sent.map((sent) => unpackEnvelope(sent)?.kind)).toEqual([
    "tag",
  ]);
  expect((await meetAndPart(ana, eve)).first.sent).not.toEqual([tag]);

  const withBen = new Meeting(eve, ben);
  withBen.second.receive(tag);
  expect((await withBen.part()).second.sent).toEqual([]);
});

test("a message with any byte altered is dropped", async () => {
  const { ana, ben, meeting, letter } = await intercepted();
  for (let at = 0; at < letter.length; at++)
    meeting.second.receive(
      letter.map((byte, i) => (i === at ? byte ^ 1 : byte)),
    );
  await meeting.settled();
  expect(textsOf(ben)).toEqual([]);
  expect(undelivered(ana)).toBe(1);
});

test("a replayed message is kept once", async () => {
  const { ben, meeting, letter } = await intercepted();
  for (let i = 0; i < 3; i++) meeting.second.receive(letter);
  await meeting.settled();
  expect(textsOf(ben)).toEqual(["Meet at the school"]);
  expect(ben.connections.peers()[0]!.unread).toBe(1);
});

test("a message reflected to its sender is neither stored nor taken as its acknowledgement", async () => {
  const { ana, meeting, letter } = await intercepted();
  meeting.first.receive(letter);
  await meeting.settled();
  expect(textsOf(ana)).toHaveLength(1);
  expect(undelivered(ana)).toBe(1);
});

test("a well-sealed message from someone who has not accepted is dropped", async () => {
  const [ana, ben] = await Promise.all([person("Ana"), person("Ben")]);
  await ana.connections.add(ben.connections.ownCode());
  const meeting = await new Meeting(ana, ben).settled();
  // Ben's phone is recognised, and sends a message where its acceptance belongs.
  meeting.second.meddle = (envelope) => (isLetter(envelope) ? [] : [envelope]);
  await ben.connections.accept(threadOf(ben));
  await meeting.settled();
  const { sharedKey, peerKey } = new AddressBook(
    ben.phone.store.vault,
  ).all()[0]!;
  const sender = ben.phone.identity.publicKey!;
  const sealed = sealLetter(
    ben.phone.ports.crypto,
    { sharedKey, sender, recipient: peerKey },
    crypto.randomUUID(),
    { kind: "message", text: "Early", sentAt: 0, postId: null, post: null },
  );
  meeting.first.receive(packEnvelope(sealed));
  await meeting.settled();
  expect(textsOf(ana)).toEqual([]);

  meeting.first.receive(meeting.second.sent.find(isLetter)!);
  meeting.first.receive(packEnvelope(sealed));
  await meeting.settled();
  expect(textsOf(ana)).toEqual(["Early"]);
});

test("nothing is taken from a connection that was removed", async () => {
  const { ana, ben, meeting, letter } = await intercepted();
  const thread = threadOf(ben);
  await ben.connections.reject(thread);
  meeting.second.receive(letter);
  await meeting.part();
  expect(ben.connections.messages(thread, 10)).toEqual([]);
  expect(undelivered(ana)).toBe(1);
});

test("rubbish on a link disturbs nothing", async () => {
  const [ana, ben] = await connectedPair();
  const meeting = new Meeting(ana, ben);
  for (const bytes of fc.sample(fc.uint8Array(), { seed: 7, numRuns: 300 }))
    meeting.second.receive(bytes);
  await say(ana, "Still here");
  await meeting.part();
  expect(textsOf(ben)).toEqual(["Still here"]);
});

test.each([1, 2, 3])(
  "a message is not acknowledged when write %i of storing it fails, and comes again",
  async (failing) => {
    const { stores } = testPorts();
    let writesLeft = Infinity;
    const store = await stores.open("main");
    const { write } = store;
    store.write = (writes) =>
      --writesLeft === 0 ? Promise.reject(new Error("full")) : write(writes);
    const [ana, full] = [await person("Ana"), await person("Ben", { stores })];
    await connect(ana, full);
    await say(ana, "Bring water");
    writesLeft = failing;
    await meetAndPart(ana, full);
    expect(undelivered(ana)).toBe(1);

    const ben = await restarted(full);
    await meetAndPart(ana, ben);
    expect([textsOf(ben), undelivered(ana)]).toEqual([["Bring water"], 0]);
  },
);

test("empty and overlong messages, and too many undelivered ones, are refused", async () => {
  const [ana] = await connectedPair();
  for (const text of [" \n", "🌊".repeat(2_001), "\ud800"])
    await expect(say(ana, text)).rejects.toMatchObject({
      code: "message_invalid",
    });
  await say(ana, "🌊".repeat(2_000));
  for (let i = 1; i < MAX_UNDELIVERED; i++) await say(ana, "Hello?");
  await expect(say(ana, "Hello?")).rejects.toMatchObject({
    code: "too_many_undelivered",
  });
});

test("a full thread takes nothing more and loses nothing, until it is cleared", async () => {
  const { ana, ben: before, meeting, letter } = await intercepted();
  meeting.first.meddle = (envelope) => [envelope];
  meeting.second.receive(letter);
  const { vault } = before.phone.store;
  // Ana's phone empties its own side as it goes, as a hostile one would.
  while (!before.connections.peers()[0]!.full) {
    await say(ana, "\u0001".repeat(2_000));
    await meeting.settled();
    await ana.connections.clear(threadOf(ana));
  }
  await say(ana, "One too many");
  await meeting.part();
  const stored = vault
    .keys("message/")
    .reduce((sum, key) => sum + vault.get(key)!.length, 0);
  expect(stored).toBeLessThan(MAX_THREAD_BYTES);
  expect([textsOf(before)[0], undelivered(ana)]).toEqual([
    "Meet at the school",
    1,
  ]);
  await expect(say(before, "Stop")).rejects.toMatchObject({
    code: "thread_full",
  });

  await before.connections.clear(threadOf(before));
  expect(vault.keys("message/")).toEqual([]);
  const ben = await restarted(before);
  const next = await new Meeting(ana, ben).settled();
  next.second.receive(letter);
  await next.part();
  expect([textsOf(ben), undelivered(ana)]).toEqual([["One too many"], 0]);
  expect(ben.connections.peers()[0]).toMatchObject({ messages: 1, unread: 1 });
});

test("opening a thread reads only the page that is shown", async () => {
  const [before] = await connectedPair();
  for (let i = 0; i < 100; i++) await say(before, `${i}`);
  const ana = await restarted(before);
  const reads = jest.spyOn(ana.phone.store.vault, "get");
  const page = ana.connections.messages(threadOf(ana), 3);
  expect(page.map(({ text }) => text)).toEqual(["97", "98", "99"]);
  expect(reads.mock.calls.length).toBeLessThan(10);
});

test("the longest shared post fits an envelope and arrives with its author's name", async () => {
  const [ana, ben] = await connectedPair();
  const author = new Author();
  const post = author.post({
    text: "\u0001".repeat(2_000),
    source: "\u0001".repeat(300),
    links: Array(3).fill(`https://${"🌊".repeat(1_992)}`),
  });
  await deliver(ana.phone, [author.name("Cleo"), post]);
  await say(ana, "🌊".repeat(2_000), idOf(post));
  const { first } = await meetAndPart(ana, ben);

  expect(first.sent.find(isLetter)!.length).toBeLessThan(MAX_ENVELOPE_BYTES);
  expect(ben.connections.messages(threadOf(ben), 1)[0]!.postId).toBe(
    idOf(post),
  );
  expect(ben.phone.feed.post(idOf(post))).toMatchObject({
    displayName: "Cleo",
    hops: 2,
  });
});

test("neither phone's disk holds a message, or the other's key or name, in the clear", async () => {
  const [ana, ben] = await Promise.all([
    person("Ana Lima"),
    person("Ben Okri"),
  ]);
  await connect(ana, ben);
  await say(ana, "The key is under the mat");
  await meetAndPart(ana, ben);
  expect(textsOf(ben)).toHaveLength(1);
  for (const { phone } of [ana, ben]) {
    const store = await phone.ports.stores.open("main");
    const disk = store
      .keys("")
      .map((key) => key + Buffer.from(store.get(key)!).toString("latin1"))
      .join();
    const other = (phone === ana.phone ? ben : ana).phone.identity.profile()!;
    for (const secret of ["under the mat", other.publicKey, other.displayName])
      expect(disk).not.toContain(secret);
  }
});
