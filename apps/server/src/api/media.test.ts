import { toHex } from "@osf/core/bytes";
import { Author, crypto, idOf, testJpeg } from "@osf/core/testing";
import { Servers } from "../testing/servers";

const servers = new Servers();
afterEach(servers.tearDown);

const postOf = (photoHash) => new Author().post({ photoHash });
const hide = (post) => servers.moderator.safety({ targetPostId: idOf(post) });

test("a photo follows its post, and only with the bytes that were signed", async () => {
  const server = await servers.start();
  const { bytes, hash } = testJpeg(1_500_000);
  const post = postOf(hash);
  const put = `PUT /media/${hash}`;
  expect(await server.status(put, bytes)).toBe(404);
  expect(await server.upload([post])).toMatchObject([{ needsPhoto: true }]);
  expect(await server.status(put, testJpeg().bytes)).toBe(400);
  expect(await server.status(put)).toBe(400);
  expect(await server.status(`GET /media/${hash}`)).toBe(404);

  expect((await server.call(put, bytes)).json).toEqual({ key: hash });
  expect(await server.status(put, bytes)).toBe(200);
  expect(await server.upload([post])).toEqual([
    { id: idOf(post), status: "known" },
  ]);
  const served = await server.call(`GET /media/${hash}`);
  expect(served.bytes.equals(bytes)).toBe(true);
  expect(Object.fromEntries(served.headers)).toMatchObject({
    "content-type": "image/jpeg",
    "x-content-type-options": "nosniff",
    "cache-control": "no-store",
  });
});

test.each([
  ["a page of HTML", Buffer.from("<script>alert(1)</script>"), 400],
  ["a JPEG that is too large", testJpeg(1_500_001).bytes, 413],
])("%s is refused even when a post names it", async (_, bytes, status) => {
  const server = await servers.start();
  const hash = toHex(crypto.sha256(bytes));
  await server.upload([postOf(hash)]);
  expect(await server.status(`PUT /media/${hash}`, bytes)).toBe(status);
});

test.each([
  ["a repost leaves the original's photo", 1, 200],
  ["the original stops the photo, though it was reposted", 0, 404],
])("taking down %s", async (_, target, status) => {
  const server = await servers.start();
  const { bytes, hash } = testJpeg();
  const posts = [
    postOf(hash),
    new Author().post({
      photoHash: hash,
      createdAt: "2026-01-02T00:00:00.000Z",
    }),
  ];
  for (const post of posts) await server.upload([post]);
  await server.call(`PUT /media/${hash}`, bytes);
  await server.publish(hide(posts[target]));
  expect(await server.status(`GET /media/${hash}`)).toBe(status);
});

test("a repost carried in the same batch as its original does not own the photo", async () => {
  const server = await servers.start();
  const { bytes, hash } = testJpeg();
  const [repost, original] = ["03", "02"].map((day) =>
    new Author().post({
      photoHash: hash,
      createdAt: `2026-01-${day}T00:00:00.000Z`,
    }),
  );
  await server.upload([repost, original]);
  await server.call(`PUT /media/${hash}`, bytes);
  await server.publish(hide(repost));
  expect(await server.status(`GET /media/${hash}`)).toBe(200);
  await server.publish(hide(original));
  expect(await server.status(`GET /media/${hash}`)).toBe(404);
});

test("a photo whose post was taken down before it arrived cannot come in under another", async () => {
  const server = await servers.start();
  const { bytes, hash } = testJpeg();
  const [original, repost] = [postOf(hash), postOf(hash)];
  await server.publish(hide(original));
  await server.upload([original]);
  expect(await server.upload([repost])).toEqual([
    { id: idOf(repost), status: "accepted" },
  ]);
  expect(await server.status(`PUT /media/${hash}`, bytes)).toBe(404);
});
