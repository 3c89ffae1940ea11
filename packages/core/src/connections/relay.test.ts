import { MemoryRelay, until } from "../sync/testing";
import { handClock } from "../testing";
import { unpackEnvelope } from "./envelopes";
import {
  connectedPair,
  Meeting,
  person,
  restarted,
  statesOf,
  textsOf,
  threadOf,
} from "./testing";
import type { Notice } from ".";
import type { Person } from "./testing";

const stops: (() => void)[] = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

function goOnline(server: MemoryRelay, { connections, phone }: Person) {
  const relay = server.relayFor(phone.identity.publicKey!);
  stops.push(connections.relayThrough(relay));
  return relay;
}

const peerOf = ({ connections }: Person) => connections.peers()[0]!;
const say = (sender: Person, text: string) =>
  sender.connections.send(threadOf(sender), text);

test("two phones that are never online together connect and talk by relay alone", async () => {
  const server = new MemoryRelay();
  const [ana, ben] = await Promise.all([person("Ana Lima"), person("Ben")]);
  const [anas, bens] = [goOnline(server, ana), goOnline(server, ben)];
  const notices: Notice["kind"][] = [];
  ben.connections.events.on("notice", ({ kind }) => notices.push(kind));
  const onlyOnline = (relay: typeof anas) => {
    (relay === anas ? bens : anas).setConnected(false);
    relay.setConnected(true);
  };

  onlyOnline(anas);
  await ana.connections.add(ben.connections.ownCode());
  onlyOnline(bens);
  await until(() => statesOf(ben).length === 1);
  await ben.connections.accept(threadOf(ben));
  onlyOnline(anas);
  await until(() => peerOf(ana).state === "accepted");
  await say(ana, "The key is under the mat");
  expect(peerOf(ana)).toMatchObject({ undelivered: 1, route: "relay" });
  onlyOnline(bens);
  await until(() => textsOf(ben).length === 1);
  await ben.connections.markRead(threadOf(ben));
  onlyOnline(anas);
  await until(() => peerOf(ana).undelivered === 0);

  expect(textsOf(ben)).toEqual(["The key is under the mat"]);
  expect(notices).toEqual(["request", "message"]);
  const seen = Buffer.concat(server.carried.map((one) => one.ciphertext));
  expect([seen.includes("under the mat"), seen.includes("Ana Lima")]).toEqual([
    false,
    false,
  ]);
});

test("when acknowledgements are lost and both routes deliver, one copy is kept", async () => {
  const server = new MemoryRelay();
  const [ana, before] = await connectedPair();
  const meeting = new Meeting(ana, before);
  meeting.second.meddle = (envelope) =>
    unpackEnvelope(envelope)?.kind === "tag" ? [envelope] : [];
  await say(ana, "Bring water");
  await meeting.part();
  expect([textsOf(before), peerOf(ana).undelivered]).toEqual([
    ["Bring water"],
    1,
  ]);

  const ben = await restarted(before);
  goOnline(server, ben);
  goOnline(server, ana);
  await until(() => peerOf(ana).undelivered === 0);
  expect(textsOf(ben)).toEqual(["Bring water"]);
});

test("messages written offline go in order on reconnecting", async () => {
  const server = new MemoryRelay();
  const [ana, ben] = await connectedPair();
  goOnline(server, ben);
  const relay = goOnline(server, ana);
  relay.setConnected(false);
  const texts = Array.from({ length: 30 }, (_, i) => `${i}`);
  for (const text of texts) await say(ana, text);
  expect(peerOf(ana).route).toBeNull();
  relay.setConnected(true);
  await until(() => peerOf(ana).undelivered === 0);
  expect(textsOf(ben)).toEqual(texts);
});

test("without a profile on the other side the thread waits for nearby, until a resend", async () => {
  const server = new MemoryRelay();
  const [ana, ben] = await connectedPair();
  const send = jest.spyOn(goOnline(server, ana), "send");
  await say(ana, "One");
  await until(() => peerOf(ana).route === null);
  await say(ana, "Two");
  expect(send).toHaveBeenCalledTimes(1);

  goOnline(server, ben);
  ana.connections.resend(threadOf(ana));
  await until(() => peerOf(ana).undelivered === 0);
  expect(textsOf(ben)).toEqual(["One", "Two"]);
});

describe("a request to someone with no profile", () => {
  async function asked() {
    const server = new MemoryRelay();
    const timers = new Set<() => void>();
    const clock = handClock();
    clock.after = (_, run) => {
      timers.add(run);
      return () => timers.delete(run);
    };
    const [ana, ben] = [await person("Ana", { clock }), await person("Ben")];
    timers.clear();
    const send = jest.spyOn(goOnline(server, ana), "send");
    await ana.connections.add(ben.connections.ownCode());
    const refused = () => until(() => peerOf(ana).route === null);
    await refused();
    const wait = () =>
      [...timers].forEach((run) => timers.delete(run) && run());
    return { server, ben, send, wait, refused };
  }

  test("arrives by itself once they link one", async () => {
    const { server, ben, wait } = await asked();
    goOnline(server, ben);
    wait();
    await until(() => statesOf(ben).length > 0);
    expect(statesOf(ben)).toEqual(["pending_in"]);
  });

  test("is not tried for ever", async () => {
    const { send, wait, refused } = await asked();
    for (let i = 0; i < 30; i++) {
      wait();
      await refused();
    }
    expect(send).toHaveBeenCalledTimes(10);
  });
});

test("the server cannot change a message's id or sender, or send it back", async () => {
  const server = new MemoryRelay();
  const [ana, ben] = await connectedPair();
  const bensKey = ben.phone.identity.publicKey!;
  const anasKey = ana.phone.identity.publicKey!;
  const asBen = server.relayFor(bensKey);
  const asAna = goOnline(server, ana);
  await say(ana, "Bring water");
  await until(() => server.carried.length === 1);
  const { id, nonce, ciphertext } = server.carried[0]!;

  const renamed = `letter:${crypto.randomUUID()}`;
  await asAna.send({ id: renamed, peerKey: bensKey, nonce, ciphertext });
  await server
    .relayFor("stranger")
    .send({ id, peerKey: bensKey, nonce, ciphertext });
  await asBen.send({ id, peerKey: anasKey, nonce, ciphertext });
  await say(ana, "And bread");
  goOnline(server, ben);
  await until(() => peerOf(ana).undelivered === 0);
  expect(textsOf(ben)).toEqual(["Bring water", "And bread"]);
  expect(textsOf(ana)).toEqual(textsOf(ben));
});
