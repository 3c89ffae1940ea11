import { HOUR_MS } from "../../store";
import { Author, deliver, idOf } from "../../testing";
import { Crowd, START_DATE } from "./testing/crowd";

const DAY_MS = 24 * HOUR_MS;

describe("in the field", () => {
  test("with clocks at 1970, 8 days slow and a year fast, posts travel and none stays on top", async () => {
    const crowd = new Crowd();
    const wrong = [];
    for (const dateErrorMs of [-START_DATE, -8 * DAY_MS, 365 * DAY_MS])
      wrong.push(await crowd.member({ dateErrorMs }));
    const right = await crowd.member();
    const everyone = [...wrong, right];
    const ids = await Promise.all(wrong.map((member) => member.publish()));

    // Only neighbours in the line meet, so each post has to be passed on.
    const links = everyone
      .slice(1)
      .map((next, i) => crowd.link(everyone[i], next));
    await crowd.settle(...links);
    for (const member of everyone)
      expect(ids.filter((id) => member.holds(id))).toEqual(ids);

    await crowd.run(HOUR_MS);
    const latest = await right.publish();
    await crowd.settle(...links);
    // The fast phone is left out: it cannot know that its own date is wrong.
    for (const { phone } of [wrong[0], wrong[1], right])
      expect(phone.feed.rows({ kind: "local" })[0].id).toBe(latest);
    for (const id of ids)
      expect(right.phone.feed.post(id).dateDoubtful).toBe(true);
  });

  test("a neighbour that floods from fresh keys, reconnecting every 50, pushes out only its own posts", async () => {
    const crowd = new Crowd();
    const victim = await crowd.member({ caps: { posts: 300 } });
    const [earlier, flooder, later] = await crowd.members(3);
    const fresh = (count) =>
      Array.from({ length: count }, () => new Author().post());
    const before = fresh(100);
    await deliver(earlier.phone, before, { ageMs: HOUR_MS });
    await crowd.meet(earlier, victim);
    await crowd.run(HOUR_MS);

    const meanwhile = crowd.link(later, victim);
    const during = [];
    for (let round = 0; round < 12; round++) {
      await deliver(flooder.phone, fresh(50), { ageMs: 0 });
      const flood = crowd.link(flooder, victim);
      during.push(await later.publish({ text: `Update ${round}` }));
      await crowd.settle(flood, meanwhile);
      flood.pair.cut();
    }

    const held = victim.phone.feed.rows({ kind: "all" });
    expect(held).toHaveLength(300);
    expect(
      [...before.map(idOf), ...during].filter((id) => !victim.holds(id)),
    ).toEqual([]);
    const again = await crowd.meet(flooder, victim);
    expect(again.sessions[1].status().received).toBe(0);
  });
});
