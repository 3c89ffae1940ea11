import { roomIdOf } from "../records";
import { Author, deliver, handClock, idOf, testPhone } from "../testing";
import { createRoom, listRooms } from ".";

test("a room is signed with a trimmed name and a rounded area", async () => {
  const phone = await testPhone();
  const id = await createRoom(phone, {
    name: " Flood relief ",
    kind: "event",
    area: "51.50731, -0.12765",
    eventDate: "2027-01-09",
  });
  expect(listRooms(phone)).toMatchObject([
    {
      id,
      name: "Flood relief",
      areaLabel: "51.51,-0.13 ±1 km",
      eventDate: "2027-01-09",
      creatorKey: phone.identity.publicKey,
    },
  ]);
});

test("a location keeps no date that was chosen before its type changed", async () => {
  const phone = await testPhone();
  await createRoom(phone, {
    name: "Docks",
    kind: "location",
    eventDate: "2027-01-09",
  });
  expect(listRooms(phone)[0]).toMatchObject({
    eventDate: null,
    areaLabel: null,
  });
});

test.each([
  [{ name: " ab " }, "room_name_invalid"],
  [{ name: "🌊".repeat(61) }, "room_name_invalid"],
  [{ eventDate: "2027-02-30" }, "room_date_invalid"],
  [{ area: "x".repeat(61) }, "area_too_long"],
])("%j makes no room", async (fields, code) => {
  const phone = await testPhone();
  await expect(
    createRoom(phone, { name: "🌊".repeat(60), kind: "event", ...fields }),
  ).rejects.toMatchObject({ code });
  expect(listRooms(phone)).toEqual([]);
});

test("the room with the latest post is first, whatever date another claims", async () => {
  const clock = handClock();
  const phone = await testPhone("Ana", { ports: { clock } });
  const author = new Author();
  const busy = author.room({ name: "Busy" });
  const pinned = author.room({
    name: "Pinned",
    createdAt: "2099-01-01T00:00:00.000Z",
  });
  for (const record of [
    busy,
    pinned,
    author.post({ roomId: roomIdOf(idOf(busy)) }),
  ]) {
    await deliver(phone, [record], { ageMs: 0 });
    clock.pass(1_000);
  }
  expect(listRooms(phone)).toMatchObject([
    { name: "Busy", posts: 1 },
    { name: "Pinned", posts: 0 },
  ]);
});

test("rooms of muted and revoked keys are not listed, nor muted posts counted", async () => {
  const [kept, muted, revoked, safety] = Array.from(
    { length: 4 },
    () => new Author(),
  ) as [Author, Author, Author, Author];
  const phone = await testPhone("Ana", { safetyKeys: [safety.publicKey] });
  const room = kept.room({ name: "Kept" });
  await deliver(phone, [
    room,
    muted.room(),
    revoked.room(),
    muted.post({ roomId: roomIdOf(idOf(room)) }),
    safety.safety({ action: "revoke_key", targetKey: revoked.publicKey }),
  ]);
  await phone.feed.mute(muted.publicKey);
  expect(listRooms(phone)).toMatchObject([{ name: "Kept", posts: 0 }]);
});
