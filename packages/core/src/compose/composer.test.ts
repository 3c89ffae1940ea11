import { openPhone } from "../phone";
import { photoWithGps } from "../photos/testing";
import { memoryStorage, sleep } from "../ports";
import { readBody } from "../records";
import { testPhone } from "../testing";
import { Composer } from "./composer";
import { EMPTY_DRAFT, textLength } from "./draft";
import { isClockBehind, publishPost } from "./publishPost";

const ROOM = "0b2f6c1e-1111-8222-8333-444455556666";
let photo;
beforeAll(async () => {
  photo = {
    jpeg: new Uint8Array(await photoWithGps()),
    width: 300,
    height: 200,
  };
});

/** A phone whose disk takes only so many more writes, and whose keystore locks. */
async function fragilePhone() {
  const { stores, files, secrets } = memoryStorage();
  const limits = { writes: Infinity, locked: false };
  const spend = () => {
    if (limits.writes-- <= 0) throw new Error("No space left on device");
  };
  const guarded =
    (write) =>
    async (...args) => (spend(), write(...args));
  const ports = {
    files: {
      ...files,
      write: guarded(files.write),
      remove: guarded(files.remove),
    },
    secrets: {
      ...secrets,
      get: (name) =>
        limits.locked ? Promise.reject(new Error("Locked")) : secrets.get(name),
    },
    stores: {
      ...stores,
      async open(name) {
        const store = await stores.open(name);
        const one = guarded((write) => store.write([write]));
        const write = async (writes) => {
          for (const each of writes) await one(each);
        };
        return { ...store, write };
      },
    },
  };
  return { phone: await testPhone("Ana", { ports }), limits };
}

async function relaunch(phone) {
  await phone.close();
  const next = await openPhone(phone.ports);
  return { phone: next, composer: await Composer.open(next) };
}

const bodies = ({ store: { posts } }) =>
  [...posts.entries().keys()].map((id) => readBody(posts.record(id)));

describe("publishPost", () => {
  test("hashes its photo once", async () => {
    const phone = await testPhone();
    const hash = jest.spyOn(phone.ports.crypto, "contentHash");
    await publishPost(phone, { text: "Flooded", photo: photo.jpeg });
    const hashed = hash.mock.calls.filter(([bytes]) => bytes === photo.jpeg);
    hash.mockRestore();
    expect(hashed).toHaveLength(1);
  });

  test("signs what was typed, cleaned, with its photo", async () => {
    const phone = await testPhone();
    const text = "Cafe\u0301 open\r\nمی\u200cخواهم 👩\u200d👩\u200d👧";
    await publishPost(phone, {
      text: ` \n${text}\n`,
      links: ["example.org", "", " https://example.org", "HTTP://example.com"],
      source: " City radio ",
      area: "51.50731,-0.12765",
      roomId: ROOM,
      photo: photo.jpeg,
    });
    const [body] = bodies(phone);
    expect(body).toMatchObject({
      text,
      links: ["https://example.org", "http://example.com"],
      source: "City radio",
      areaLabel: "51.51,-0.13 ±1 km",
      roomId: ROOM,
    });
    expect(await phone.store.photos.read(body.photoHash)).toEqual(photo.jpeg);
  });

  test("counts code points, so 2,000 emoji fit", async () => {
    const phone = await testPhone();
    await publishPost(phone, { text: "🌊".repeat(2_000) });
    expect(bodies(phone)).toHaveLength(1);
  });

  test.each([
    ["text_empty", { text: " \u200b\n" }],
    ["text_too_long", { text: "🌊".repeat(2_001) }],
    ["broken_character", { text: "Flood \ud83c" }],
    ["too_many_links", { links: ["a.org", "b.org", "c.org", "d.org"] }],
    ["source_too_long", { source: "s".repeat(301) }],
    ["photo_damaged", { photo: Uint8Array.of(1, 2, 3) }],
  ])("stores nothing after %s", async (code, input) => {
    const phone = await testPhone();
    await expect(
      publishPost(phone, { text: "Flood", ...input }),
    ).rejects.toMatchObject({ code });
    expect(bodies(phone)).toEqual([]);
  });
});

describe("the draft", () => {
  test("is saved unasked, and survives a kill with its photo", async () => {
    const phone = await testPhone();
    const composer = await Composer.open(phone);
    composer.edit({ photo });
    composer.edit({
      text: "Road closed",
      links: ["exa"],
      source: "",
      roomId: ROOM,
    });
    await sleep(phone.ports.clock, 350);
    const { draft } = composer.state;
    expect((await relaunch(phone)).composer.state.draft).toEqual(draft);
  });

  test("never holds a typed position, at any keystroke", async () => {
    const phone = await testPhone();
    const composer = await Composer.open(phone);
    const typed = "51.50731, -0.12765";
    for (let length = 1; length <= typed.length; length++) {
      composer.edit({ text: "Here", area: typed.slice(0, length) });
      await composer.flush();
      expect(phone.store.vault.getJson("draft").area).not.toMatch(/\.\d{3}/);
    }
    expect(phone.store.vault.getJson("draft").area).toBe("51.51,-0.13 ±1 km");
  });

  test("leaves nothing on disk once discarded", async () => {
    const phone = await testPhone();
    const composer = await Composer.open(phone);
    composer.edit({ text: "Never mind", photo });
    composer.edit({ photo: { ...photo } });
    composer.discard();
    await composer.flush();
    await phone.store.vault.close();
    expect(phone.store.vault.keys("draft")).toEqual([]);
    expect(await phone.ports.files.list()).toEqual([]);
  });

  test("starts each new post with no area, in the room it was opened from", async () => {
    const composer = await Composer.open(await testPhone());
    composer.edit({ area: "Camden" });
    composer.enter("not a room");
    expect(composer.state.draft).toEqual(EMPTY_DRAFT);
    composer.enter(ROOM);
    composer.edit({ text: "Hello", area: "Camden" });
    composer.enter();
    expect(composer.state.draft).toMatchObject({
      area: "Camden",
      roomId: ROOM,
    });
    await composer.publish();
    expect(composer.state.draft).toEqual(EMPTY_DRAFT);
  });

  test("takes a pasted Windows line end as one line break", async () => {
    const phone = await testPhone();
    const composer = await Composer.open(phone);
    composer.edit({ text: "a\r\nb" });
    expect(textLength(composer.state.draft)).toBe(3);
    await composer.publish();
    expect(bodies(phone)[0].text).toBe("a\nb");
  });
});

describe("publishing a draft", () => {
  test("twice at once makes one post", async () => {
    const phone = await testPhone();
    const composer = await Composer.open(phone);
    composer.edit({ text: "Once" });
    const ids = await Promise.all([composer.publish(), composer.publish()]);
    expect(ids[0]).toBe(ids[1]);
    await expect(composer.publish()).rejects.toThrow("needs some text");
    expect(bodies(phone)).toHaveLength(1);
  });

  test("signs what was reviewed, not a photo that came later", async () => {
    const phone = await testPhone();
    const composer = await Composer.open(phone);
    composer.edit({ text: "Words only" });
    const reviewed = composer.state.draft;
    composer.edit({ photo });
    await composer.publish(reviewed);
    expect(bodies(phone)).toMatchObject([{ photoHash: null }]);
  });

  test("leaves the post or the draft, never both or neither, wherever a kill falls", async () => {
    const outcomes = new Set();
    for (let writes = 0; writes < 12; writes++) {
      const { phone, limits } = await fragilePhone();
      const composer = await Composer.open(phone);
      composer.edit({ text: "Bridge down", photo });
      await sleep(phone.ports.clock, 5);
      limits.writes = writes;
      const shown = await composer.publish().catch(() => null);
      await sleep(phone.ports.clock, 5);
      await phone.close();
      limits.writes = Infinity;

      const after = await relaunch(phone);
      const [post] = bodies(after.phone);
      const { draft } = after.composer.state;
      outcomes.add(!!post);
      if (shown) expect(post).toBeDefined();
      if (post) {
        expect(draft).toEqual(EMPTY_DRAFT);
        expect(await after.phone.store.vault.listFiles("draft")).toEqual([]);
        expect(await after.phone.store.photos.read(post.photoHash)).toEqual(
          photo.jpeg,
        );
      } else expect(draft).toMatchObject({ text: "Bridge down", photo });
    }
    expect(outcomes.size).toBe(2);
  });

  test.each([
    ["storage_failed", { writes: 0 }],
    ["keystore_failed", { locked: true }],
  ])(
    "keeps the draft after %s, and works on a second try",
    async (code, fault) => {
      const { phone, limits } = await fragilePhone();
      const composer = await Composer.open(phone);
      Object.assign(limits, fault);
      composer.edit({ text: "Keep me", photo });
      await expect(composer.publish()).rejects.toMatchObject({ code });
      expect(composer.state.draft).toMatchObject({ text: "Keep me", photo });
      Object.assign(limits, { writes: Infinity, locked: false });
      await composer.publish();
      expect(bodies(phone)).toMatchObject([{ text: "Keep me" }]);
    },
  );

  test("says when the draft is only in memory, until it is saved", async () => {
    const { phone, limits } = await fragilePhone();
    const composer = await Composer.open(phone);
    limits.writes = 0;
    composer.edit({ text: "Unsaved" });
    await composer.flush();
    expect(composer.state.saveError).toMatchObject({ code: "storage_failed" });
    limits.writes = Infinity;
    await composer.flush();
    expect(composer.state.saveError).toBeUndefined();
  });
});

test("a clock is behind when it is well before the build", () => {
  const builtAt = Date.UTC(2027, 0, 6, 12);
  expect(isClockBehind(0, builtAt)).toBe(true);
  expect(isClockBehind(Date.UTC(2027, 0, 5), builtAt)).toBe(true);
  expect(isClockBehind(builtAt - 60_000, builtAt)).toBe(false);
});
