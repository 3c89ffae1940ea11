import { readFileSync } from "node:fs";
import loadNoiseC from "noise-c.wasm";
import { toUtf8 } from "../../../bytes";
import { crypto } from "../../../testing";
import { Handshake } from "./noise";

const PROLOGUE = toUtf8("OSF\x01");
const NOTHING = new Uint8Array(0);

let noiseC;
beforeAll((done) => {
  const wasmBinary = readFileSync(
    require.resolve("noise-c.wasm/src/noise-c.wasm"),
  );
  loadNoiseC({ wasmBinary }, (library) => {
    noiseC = library;
    done();
  });
});

function reference(role) {
  const state = noiseC.HandshakeState(
    "Noise_NN_25519_ChaChaPoly_SHA256",
    noiseC.constants[role],
  );
  state.Initialize(PROLOGUE);
  return state;
}

function expectToAgree(keys, state) {
  expect([...keys.handshakeHash]).toEqual([...state.GetHandshakeHash()]);
  const [theirOutbound, theirInbound] = state.Split();
  // Past 255, so that the nonce's byte order shows.
  for (let i = 0; i < 300; i++) {
    const text = toUtf8(`frame ${i}`);
    const opened = [
      theirInbound.DecryptWithAd(NOTHING, keys.outbound.seal(text)),
      keys.inbound.open(theirOutbound.EncryptWithAd(NOTHING, text)),
    ];
    expect(opened.map((bytes) => [...bytes])).toEqual([[...text], [...text]]);
  }
}

describe("the handshake", () => {
  test("dials Noise-C", () => {
    const theirs = reference("NOISE_ROLE_RESPONDER");
    const ours = new Handshake(crypto, PROLOGUE);
    theirs.ReadMessage(ours.greet());
    expectToAgree(ours.finish(theirs.WriteMessage()), theirs);
  });

  test("answers Noise-C", () => {
    const theirs = reference("NOISE_ROLE_INITIATOR");
    const { reply, keys } = new Handshake(crypto, PROLOGUE).answer(
      theirs.WriteMessage(),
    );
    theirs.ReadMessage(reply);
    expectToAgree(keys, theirs);
  });

  test("fails when the two sides saw different versions", () => {
    const ours = new Handshake(crypto, PROLOGUE);
    const { reply } = new Handshake(crypto, toUtf8("OSF\x02")).answer(
      ours.greet(),
    );
    expect(() => ours.finish(reply)).toThrow("do not decrypt");
  });

  test("refuses a key of small order", () => {
    const ours = new Handshake(crypto, PROLOGUE);
    expect(() => ours.answer(new Uint8Array(32))).toThrow("weak handshake key");
  });

  test("gives keys that refuse a replayed frame", () => {
    const ours = new Handshake(crypto, PROLOGUE);
    const { reply, keys } = new Handshake(crypto, PROLOGUE).answer(
      ours.greet(),
    );
    const frame = ours.finish(reply).outbound.seal(toUtf8("once"));
    keys.inbound.open(frame);
    expect(() => keys.inbound.open(frame)).toThrow("do not decrypt");
  });
});
