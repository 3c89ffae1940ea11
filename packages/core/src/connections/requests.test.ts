import { openPhone } from "../phone";
import { Author, crypto, testPorts } from "../testing";
import { connectionCodeOf } from "./connectionCode";
import { packEnvelope, sealRequest } from "./envelopes";
import { agreementKeyOf, linkBinding } from "./keys";
import { MAX_PENDING } from "./mailroom";
import {
  connect,
  connectedPair,
  meetAndPart,
  Meeting,
  person,
  restarted,
  statesOf,
  textsOf,
  threadOf,
} from "./testing";
import { Connections } from ".";
import type { Person } from "./testing";

/** A neighbour who holds `target`'s key and writes its own requests. */
function requester(target: Person) {
  const peerKey = target.phone.identity.publicKey!;
  const agreementKey = Buffer.from(agreementKeyOf(peerKey)!).toString("base64");
  const handshakeHash = crypto.randomBytes(32);
  const seat = target.connections.carrier.joined({
    role: "responder",
    handshakeHash,
    send: () => {},
  });
  return (signer: Author, fields = {}) => {
    const request = signer.sign({
      authorKey: signer.publicKey,
      displayName: "Stranger",
      recipientKey: peerKey,
      type: "request",
      ...fields,
    });
    const sealed = sealRequest(
      crypto,
      { peerKey, agreementKey },
      globalThis.crypto.randomUUID(),
      request,
      linkBinding(handshakeHash, "initiator"),
    );
    return seat.received(packEnvelope(sealed));
  };
}

test("a request made while apart arrives at a later meeting, and so does the acceptance", async () => {
  let [ana, ben] = await Promise.all([person("Ana"), person("Ben")]);
  await ana.connections.add(ben.connections.ownCode());
  ana = await restarted(ana);
  await meetAndPart(ana, ben);
  expect(ben.connections.peers()).toMatchObject([
    {
      state: "pending_in",
      displayName: "Ana",
      fingerprint: ana.phone.identity.profile()!.fingerprint,
    },
  ]);

  await ben.connections.accept(threadOf(ben));
  ben = await restarted(ben);
  await meetAndPart(ana, ben);
  expect(ana.connections.peers()).toMatchObject([
    { state: "accepted", displayName: "Ben" },
  ]);
});

test("neither side can send before acceptance", async () => {
  const [ana, ben] = await Promise.all([person("Ana"), person("Ben")]);
  await ana.connections.add(ben.connections.ownCode());
  await meetAndPart(ana, ben);
  for (const side of [ana, ben])
    await expect(
      side.connections.send(threadOf(side), "Hello"),
    ).rejects.toMatchObject({ code: "not_accepted" });
});

test("crossed requests accept each other", async () => {
  const [ana, ben] = await Promise.all([person("Ana"), person("Ben")]);
  await ana.connections.add(ben.connections.ownCode());
  await ben.connections.add(ana.connections.ownCode());
  await meetAndPart(ana, ben);
  expect([statesOf(ana), statesOf(ben)]).toEqual([["accepted"], ["accepted"]]);
});

test("the recipient of a request says nothing, before or after rejecting it", async () => {
  const [ana, ben] = await Promise.all([person("Ana"), person("Ben")]);
  await ana.connections.add(ben.connections.ownCode());
  const meeting = await new Meeting(ana, ben).settled();
  await ben.connections.reject(threadOf(ben));
  await meeting.part();
  const again = await meetAndPart(ana, ben);

  expect([...meeting.second.sent, ...again.second.sent]).toEqual([]);
  expect([statesOf(ana), statesOf(ben)]).toEqual([["pending_out"], []]);
});

test("adding the code of someone rejected earlier connects after all", async () => {
  const [ana, ben] = await Promise.all([person("Ana"), person("Ben")]);
  await ana.connections.add(ben.connections.ownCode());
  const meeting = await new Meeting(ana, ben).settled();
  await ben.connections.reject(threadOf(ben));
  await ben.connections.add(ana.connections.ownCode());
  await meeting.part();
  expect([statesOf(ana), statesOf(ben)]).toEqual([["accepted"], ["accepted"]]);
});

test("withdrawing a request does not block that person", async () => {
  const [ana, ben] = await Promise.all([person("Ana"), person("Ben")]);
  await ana.connections.add(ben.connections.ownCode());
  await ana.connections.reject(threadOf(ana));
  await connect(ben, ana);
  expect(statesOf(ben)).toEqual(["accepted"]);
});

test("a request names nobody, and is worthless on another link", async () => {
  const [ana, ben, eve] = await Promise.all([
    person("Ana Lima"),
    person("Ben"),
    person("Eve"),
  ]);
  await ana.connections.add(ben.connections.ownCode());
  const [overheard] = (await meetAndPart(ana, eve)).first.sent;
  expect(statesOf(eve)).toEqual([]);
  const bytes = Buffer.from(overheard!);
  expect(bytes.includes("Ana Lima")).toBe(false);
  for (const { phone } of [ana, ben])
    for (const encoding of ["utf8", "base64"] as const)
      expect(bytes.includes(phone.identity.publicKey!, 0, encoding)).toBe(
        false,
      );

  const meeting = new Meeting(eve, ben);
  meeting.second.receive(overheard!);
  await meeting.part();
  expect(statesOf(ben)).toEqual([]);
});

test("a request in another's name, for another phone or of another type is dropped", async () => {
  const ben = await person("Ben");
  const request = requester(ben);
  const [eve, other] = [new Author(), new Author()];
  await request(eve, { authorKey: other.publicKey });
  await request(eve, { recipientKey: other.publicKey });
  await request(eve, { type: "accept" });
  expect(statesOf(ben)).toEqual([]);
  await request(eve);
  expect(statesOf(ben)).toEqual(["pending_in"]);
});

test("both pending lists are capped", async () => {
  const ben = await person("Ben");
  const request = requester(ben);
  for (let i = 0; i < MAX_PENDING + 3; i++) await request(new Author());
  expect(statesOf(ben)).toHaveLength(MAX_PENDING);

  const { connections } = await person("Ana");
  const add = () => connections.add(connectionCodeOf(new Author().publicKey));
  for (let i = 0; i < MAX_PENDING; i++) await add();
  await expect(add()).rejects.toMatchObject({ code: "too_many_requests" });
});

test("a restored phone gets its connection back by adding the code again", async () => {
  const [ana, lost] = await connectedPair();
  const phone = await openPhone(testPorts());
  await phone.identity.create("Ben", await lost.phone.identity.seed());
  const ben = { phone, connections: new Connections(phone) };
  await ana.connections.send(threadOf(ana), "Did you get a new phone?");
  const meeting = await new Meeting(ana, ben).settled();
  await ben.connections.add(ana.connections.ownCode());
  await meeting.part();
  expect(textsOf(ben)).toEqual(["Did you get a new phone?"]);
});
