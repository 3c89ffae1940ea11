import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { until } from "@osf/core/sync/testing";
import { openReportDesk } from "../reportDesk";
import { manyPosts, Servers } from "../testing/servers";
import { sqlitePath } from "./sqlite";

const servers = new Servers();
afterEach(servers.tearDown);

const fixture = (name) => readFileSync(join(__dirname, "../../fixtures", name));

test.each(["0.1.0"])(
  "a database written by %s opens with everything in it",
  async (release) => {
    const facts = JSON.parse(fixture(`${release}.json`));
    const { dataDir } = await servers.location();
    writeFileSync(sqlitePath(dataDir), gunzipSync(fixture(`${release}.db.gz`)));
    const server = await servers.start({
      dataDir,
      now: () => Date.parse(facts.writtenAt),
    });

    expect(await server.feedIds(facts.roomId)).toEqual([facts.shownId]);
    expect((await server.page()).records).toHaveLength(2);
    expect(await server.status(`GET /media/${facts.photoHash}`)).toBe(200);
    expect(await server.status(`GET /posts/${facts.hiddenId}`)).toBe(404);
    expect(
      (await server.call("GET /safety-updates")).json.updates,
    ).toHaveLength(1);
    const { received } = await servers.socket(server.url, facts.token);
    await until(() => received[0]?.id === "waiting");
    const desk = await openReportDesk({ dataDir });
    servers.later(desk.close);
    expect((await desk.list(false).next()).value).toMatchObject({
      postId: facts.hiddenId,
      note: "Posted many times.",
    });
    expect(await server.upload(manyPosts(1))).toMatchObject([
      { status: "accepted" },
    ]);
  },
);

test("a file that is not a database is named, and left as it was", async () => {
  const { dataDir } = await servers.location();
  const contents = "Not a database.\n".repeat(100);
  writeFileSync(sqlitePath(dataDir), contents);
  await expect(servers.start({ dataDir })).rejects.toThrow(
    `Could not open the database in ${dataDir}`,
  );
  expect(readFileSync(sqlitePath(dataDir), "utf8")).toBe(contents);
});

test("only its owner can read a new database, whoever made the folder", async () => {
  const { dataDir } = (await servers.start()).location;
  const modes = readdirSync(dataDir).map(
    (name) => statSync(join(dataDir, name)).mode & 0o777,
  );
  expect(modes).toEqual([0o600, 0o600, 0o600]);
});
