import recorded from "../../../fixtures/exchange-v1.json";
import { fromBase64, toBase64 } from "../../bytes";
import { streamPair } from "./testing";
import { Crowd } from "./testing/crowd";

test("an exchange recorded from version 1 of the protocol still delivers everything", async () => {
  const crowd = new Crowd();
  const crypto = { ...crowd.crypto };
  const { exchange, phone, store } = await crowd.member({
    safetyKeys: [recorded.safetyKey],
    ports: { crypto },
  });
  const { ends } = streamPair(crowd.clock);
  const answers = [];
  ends[0].listen({
    onData: (bytes) => answers.push(toBase64(bytes)),
    onClose() {},
  });
  jest
    .spyOn(crypto, "randomBytes")
    .mockReturnValueOnce(fromBase64(recorded.responderSecret));
  const session = exchange.attach(ends[1], { role: "responder" });

  for (const { from, bytes } of recorded.turns) {
    if (from === "initiator") await ends[0].write(fromBase64(bytes));
    await crowd.run(10);
  }

  expect(answers[0]).toBe(recorded.turns[1].bytes);
  expect(session.status()).toMatchObject({
    phase: "idle",
    received: 2,
    rejected: 0,
  });
  expect(phone.feed.post(recorded.postId)).toMatchObject({
    text: "The north bridge is closed.",
    displayName: "Amara",
    hops: 1,
  });
  expect(
    store.posts.ageOf(store.posts.held(recorded.postId)),
  ).toBeGreaterThanOrEqual(90_000);
  expect(store.rooms.get(recorded.roomId).body.name).toBe("North bridge");
  expect(phone.feed.post(recorded.photoPostId)).toMatchObject({
    photo: "held",
    standing: "warned",
  });
});
