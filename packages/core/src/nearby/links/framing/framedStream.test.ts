import fc from "fast-check";
import { concatBytes, toHex } from "../../../bytes";
import { systemClock } from "../../../ports";
import { decodeNote } from "../notes";
import { frameBytesAt } from "../radioPorts";
import { frameReader, withLength } from "../wifi/socketFrames";
import { FramedStream } from "./framedStream";

const TOKEN = "0102030405060708";
const hello = (version = 1, window = 24) =>
  Uint8Array.of(0x80, version, window, 1, 2, 3, 4, 5, 6, 7, 8);
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function end(role, mtu = 517) {
  const side = { sent: [], data: [], ends: [], drops: 0, closes: 0 };
  const wire = {
    frameBytes: frameBytesAt(mtu),
    probeAfterMs: 60_000,
    async send(frame) {
      side.sent.push(frame);
      await Promise.resolve();
      side.far?.stream.receive(frame);
    },
    drop: () => side.drops++,
  };
  const clock = systemClock({ uptime: () => Date.now(), uptimeOrigin: "" });
  side.stream = new FramedStream(wire, role, clock, {
    ownToken: TOKEN,
    onOpen: () =>
      side.stream.listen({
        onData: (bytes) => side.data.push(bytes),
        onClose: () => side.closes++,
      }),
    onEnd: (why) => side.ends.push(why),
  });
  return side;
}

async function joined(mtu) {
  const [a, b] = [end("initiator", mtu), end("responder", mtu)];
  a.far = b;
  b.far = a;
  await pass();
  return [a, b];
}

function greeted(...greeting) {
  const side = end("responder");
  side.stream.receive(hello(...greeting));
  return side;
}

test("bytes cross both ways unchanged, in frames that fit, at any MTU", async () => {
  const writes = fc.array(fc.uint8Array({ maxLength: 3000, size: "max" }));
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 23, max: 517 }),
      writes,
      async (mtu, chunks) => {
        const sides = await joined(mtu);
        await Promise.all(
          sides.map(async ({ stream }) => {
            for (const chunk of chunks) await stream.write(chunk);
          }),
        );
        await pass();
        for (const { data, sent } of sides) {
          expect(toHex(concatBytes(...data))).toBe(
            toHex(concatBytes(...chunks)),
          );
          expect(
            Math.max(...sent.map(({ length }) => length)),
          ).toBeLessThanOrEqual(Math.min(mtu - 3, 512));
        }
      },
    ),
    {
      seed: 1,
      numRuns: 50,
      examples: [
        [23, [new Uint8Array(9000)]],
        [517, [new Uint8Array(90_000)]],
      ],
    },
  );
});

test("the host speaks first", async () => {
  expect(end("initiator").sent).toEqual([]);
  expect(end("responder").sent).toEqual([hello()]);
});

test("a sender stops at its credit, and a writer waits with it", async () => {
  const side = greeted(1, 3);
  const written = jest.fn();
  void side.stream.write(new Uint8Array(511 * 10)).then(written);
  await pass();
  expect(side.sent).toHaveLength(1 + 3);
  expect(written).not.toHaveBeenCalled();
  side.stream.receive(Uint8Array.of(0x81, 7));
  await pass();
  expect(side.sent).toHaveLength(1 + 10);
  expect(written).toHaveBeenCalled();
});

test("closing sends what was written, then a goodbye, and drops the wire once", async () => {
  const [a, b] = await joined();
  void a.stream.write(new Uint8Array(2000));
  a.stream.close();
  await pass(2000);
  expect(concatBytes(...b.data)).toHaveLength(2000);
  for (const side of [a, b])
    expect(side).toMatchObject({ ends: ["done"], drops: 1, closes: 1 });
});

test("a lost frame ends the link before any later byte is delivered", () => {
  const side = greeted();
  side.stream.receive(Uint8Array.of(0, 42));
  side.stream.receive(Uint8Array.of(2, 44));
  expect(side).toMatchObject({ data: [Uint8Array.of(42)], ends: ["garbled"] });
});

test("a quiet link lives on, and a dead one ends", async () => {
  const [a, b] = await joined();
  await pass(10 * 60_000);
  expect(a.ends).toEqual([]);
  b.far = undefined;
  await pass(66_000);
  expect(a.ends).toEqual(["silent"]);
});

test("a connection that never says hello is dropped", async () => {
  const side = end("responder");
  await pass(5000);
  expect(side).toMatchObject({ ends: ["silent"], drops: 1 });
});

test("a later version may still speak this one, or say that it cannot", () => {
  const side = greeted(9);
  expect(side.ends).toEqual([]);
  side.stream.receive(Uint8Array.of(0x83, 3));
  expect(side.ends).toEqual(["version"]);
});

test("rubbish never throws, and ends a link at most once", () => {
  const frame = fc
    .tuple(fc.constantFrom(0, 1, 0x80, 0x81, 0x82, 0x83, 0xff), fc.uint8Array())
    .map(([head, rest]) => Uint8Array.of(head, ...rest));
  fc.assert(
    fc.property(fc.array(fc.oneof(frame, fc.uint8Array())), (frames) => {
      const side = greeted();
      for (const bytes of frames) {
        side.stream.receive(bytes);
        decodeNote(bytes);
      }
      side.stream.abort("lost");
      expect(side).toMatchObject({ drops: 1, closes: 1 });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("socket frames are put back together however TCP cuts them", () => {
  const frames = fc.array(fc.uint8Array({ maxLength: 600, size: "max" }));
  fc.assert(
    fc.property(frames, fc.integer({ min: 1, max: 900 }), (sent, cut) => {
      const received = [];
      const read = frameReader((frame) => received.push(toHex(frame)));
      const bytes = concatBytes(...sent.map(withLength));
      for (let at = 0; at < bytes.length; at += cut)
        read(bytes.subarray(at, at + cut));
      expect(received).toEqual(sent.map(toHex));
    }),
    { seed: 1 },
  );
});
