import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFileSync, statSync } from "node:fs";
import { recordToJson } from "@osf/core/records";
import { Author, idOf } from "@osf/core/testing";
import { jsonLines, osf, OSF, Workbench } from "../testing/osf";
import { createSafetyKey } from "./safetyKey";

const bench = new Workbench();
afterAll(() => bench.dispose());

const post = new Author().post({ text: "Clear \u001b[2J the screen" });
const postId = idOf(post);
const answering = (input, ...args) =>
  spawnSync(process.execPath, [OSF, ...args], { input, encoding: "utf8" });

test("an operator reads a report, takes its post down and marks it handled", async () => {
  const [key, data] = [bench.path("safety.pem"), bench.path("server")];
  const publicKey = (await osf("safety", "keygen", "--out", key)).stdout.trim();
  expect(statSync(key).mode & 0o777).toBe(0o600);
  const server = await bench.listener(
    "server",
    "start",
    "--data",
    data,
    "--safety-key",
    publicKey,
  );
  const url = `http://${server.address}`;
  const send = (path, body) =>
    fetch(url + path, { method: "POST", body: JSON.stringify(body) });
  await send("/posts", { posts: [recordToJson(post)] });
  await send("/reports", {
    id: randomUUID(),
    post: recordToJson(post),
    reason: "harassment",
    note: "Two\nlines",
  });

  const reports = (...args) =>
    osf("server", "reports", "--data", data, ...args);
  const listed = (await reports()).stdout;
  expect(listed).toMatch(
    new RegExp(`harassment.*\n +post +${postId}[^]*Two lines`),
  );
  expect(listed).not.toContain("\u001b");

  const reported = bench.file(
    "reports.jsonl",
    (await reports("--json")).stdout,
  );
  const signed = answering(
    "y\n",
    "safety",
    "sign",
    "--key",
    key,
    "--action",
    "hide",
    "--post",
    postId,
    "--show",
    reported,
  );
  expect(signed.stderr).toMatch(
    new RegExp(`post ${postId}\nText: +Clear .*\nSign this\\?`),
  );
  expect((await fetch(`${url}/posts/${postId}`)).status).toBe(200);
  expect(
    await osf(
      "safety",
      "publish",
      url,
      bench.file("update.jsonl", signed.stdout),
    ),
  ).toMatchObject({ code: 0, stdout: expect.stringContaining("accepted") });
  expect((await fetch(`${url}/posts/${postId}`)).status).toBe(404);

  const untrusted = bench.file(
    "untrusted.jsonl",
    jsonLines([new Author().safety({ targetPostId: postId })]),
  );
  expect(await osf("safety", "publish", url, untrusted)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("not signed by a trusted safety key"),
  });

  await reports("--handled", postId);
  expect(await reports()).toMatchObject({ code: 0, stdout: "" });
  expect(await server.stop()).toBe(0);
});

test("nothing is signed without a yes", () => {
  const key = bench.path("safety.pem");
  createSafetyKey(key);
  for (const input of ["n\n", ""]) {
    expect(
      answering(
        input,
        "safety",
        "sign",
        "--key",
        key,
        "--action",
        "warn",
        "--post",
        postId,
      ),
    ).toMatchObject({ status: 1, stdout: "" });
  }
});

test("a mistake gets one line that names it, and overwrites no key", async () => {
  const key = bench.path("safety.pem");
  createSafetyKey(key);
  const before = readFileSync(key, "utf8");
  const rubbish = bench.file("rubbish", "not a key\n");
  const sign = ["safety", "sign", "--yes", "--post", postId];
  const mistakes = [
    [/never overwritten/, "safety", "keygen", "--out", key],
    [/needs --author/, ...sign, "--key", key, "--action", "revoke_key"],
    [
      /not an unencrypted Ed25519/,
      ...sign,
      "--key",
      rubbish,
      "--action",
      "hide",
    ],
    [/line 1/, "safety", "publish", "http://127.0.0.1", rubbish],
    [/no server database/, "server", "reports", "--data", bench.path("none")],
  ];
  for (const [cause, ...args] of mistakes) {
    const { code, stderr } = await osf(...args);
    expect([code, stderr.trim().split("\n")]).toEqual([
      1,
      [expect.stringMatching(cause)],
    ]);
  }
  expect(readFileSync(key, "utf8")).toBe(before);
});
