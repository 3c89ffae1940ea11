import { Archive } from "../archive";
import { connectedPair, threadOf } from "../connections/testing";
import { openPhone } from "../phone";
import { SECRET_NAMES } from "../ports";
import { Author, deliver, idOf, testJpeg } from "../testing";
import { finishInterruptedReset, resetPhone } from ".";
import type { PhonePorts } from "../phone";

const author = new Author();
const nothingOutside = async () => {};

async function usedPhone() {
  const [ana] = await connectedPair();
  const { phone } = ana;
  await ana.connections.send(threadOf(ana), "Bring water");
  const photo = testJpeg();
  const post = author.post({ photoHash: photo.hash });
  await deliver(phone, [post]);
  await phone.store.photos.receive(photo.hash, photo.bytes, 1);
  const archive = await Archive.open(phone);
  await archive.save(idOf(post));
  await archive.close();
  return phone;
}

async function leftovers({ files, secrets, stores }: PhonePorts) {
  const kept = await Promise.all(SECRET_NAMES.map(secrets.get));
  return [
    ...SECRET_NAMES.filter((_, i) => kept[i]),
    ...(await stores.open("main")).keys(""),
    ...(await stores.open("archive")).keys(""),
    ...(await files.list()),
  ];
}

test("reset leaves no key, store or file, even with posts still arriving", async () => {
  const phone = await usedPhone();
  const posts = Array.from({ length: 600 }, (_, i) =>
    author.post({ text: `${i}` }),
  );
  const arriving = deliver(phone, posts).catch((error) => error.code);
  const eraseOutside = jest.fn(nothingOutside);
  await phone.close();
  await resetPhone(phone.ports, eraseOutside);

  expect(await arriving).toBe("store_closed");
  expect(await leftovers(phone.ports)).toEqual([]);
  expect(eraseOutside).toHaveBeenCalled();
  expect((await openPhone(phone.ports)).identity.profile()).toBeUndefined();
});

test("a reset killed at any step is finished at the next launch", async () => {
  let finished = false;
  for (let survives = 0; !finished; survives++) {
    const phone = await usedPhone();
    await phone.close();
    const { files, secrets, stores } = phone.ports;
    let steps = 0;
    const mortal =
      <Name>(step: (name: Name) => Promise<void>) =>
      (name: Name) =>
        steps++ < survives ? step(name) : Promise.reject(new Error("killed"));
    const dying = {
      files: { ...files, remove: mortal(files.remove) },
      secrets: { ...secrets, remove: mortal(secrets.remove) },
      stores: { ...stores, erase: mortal(stores.erase) },
    };
    finished = await resetPhone(dying, nothingOutside).then(
      () => true,
      () => false,
    );
    await finishInterruptedReset(phone.ports, nothingOutside);
    expect(await leftovers(phone.ports)).toEqual([]);
  }
});

test("reset works on a full disk", async () => {
  const phone = await usedPhone();
  await phone.close();
  phone.ports.files.write = () => Promise.reject(new Error("full"));
  await resetPhone(phone.ports, nothingOutside);
  expect(await leftovers(phone.ports)).toEqual([]);
});

test("an ordinary launch erases nothing", async () => {
  const { ports } = await usedPhone();
  const before = await leftovers(ports);
  await finishInterruptedReset(ports, nothingOutside);
  expect(await leftovers(ports)).toEqual(before);
});
