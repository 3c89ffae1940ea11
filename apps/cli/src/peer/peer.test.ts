import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { connect } from "node:net";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { recordToJson } from "@osf/core/records";
import { Author, idOf, prose } from "@osf/core/testing";
import sharp from "sharp";
import { jsonLines, osf, runProgram, Workbench } from "../testing/osf";

const bench = new Workbench();
afterAll(() => bench.dispose());

const author = new Author();
const bodyOf = (line) =>
  JSON.parse(Buffer.from(line.signed, "base64").toString());
const manyPosts = (count, from = 0) =>
  Array.from({ length: count }, (_, i) =>
    author.post({ text: prose(from + i) }),
  );

function expectFailure(outcome, cause) {
  expect(outcome).toEqual({
    code: 1,
    stdout: "",
    stderr: expect.stringMatching(cause),
  });
  expect(outcome.stderr.trim().split("\n")).toHaveLength(1);
}

test("two peers pass a post with its photo over TCP, and OpenSSL verifies what arrived", async () => {
  const [ana, ben] = await Promise.all([bench.peer("Ana"), bench.peer("Ben")]);
  const photo = await sharp({
    create: {
      width: 2_400,
      height: 1_800,
      channels: 3,
      background: "#468",
      noise: { type: "gaussian", mean: 128, sigma: 20 },
    },
  })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 26/1" } })
    .jpeg()
    .toBuffer();
  const id = await ana.run(
    "post",
    "--text",
    " Bridge closed ",
    "--link",
    "example.org/a",
    "--source",
    "Radio Norte",
    "--at=51.50731,-0.12765",
    "--photo",
    bench.file("gps.jpg", photo),
  );
  await ben.run("post", "--text", "Water at the school");

  const listener = await ana.listen();
  expect(JSON.parse(await ben.run("connect", listener.address))).toEqual({
    sent: 1,
    received: 1,
    rejected: 0,
  });
  expect(JSON.parse(await ben.run("connect", listener.address))).toEqual({
    sent: 0,
    received: 0,
    rejected: 0,
  });
  expect(await listener.stop()).toBe(0);

  const line = (await ben.feed()).find((post) => post.id === id);
  expect(line).toEqual({
    id,
    signed: expect.any(String),
    signature: expect.any(String),
    displayName: "Ana",
    hops: 1,
    origin: "nearby",
    syncState: "pending",
    photo: "held",
  });
  const body = bodyOf(line);
  expect(body).toMatchObject({
    text: "Bridge closed",
    links: ["https://example.org/a"],
    source: "Radio Norte",
    areaLabel: "51.51,-0.13 ±1 km",
  });
  const decoded = (name, base64) =>
    bench.file(name, Buffer.from(base64, "base64"));
  const openssl = await runProgram("openssl", [
    ...["pkeyutl", "-verify", "-rawin", "-pubin", "-keyform", "DER"],
    ...["-inkey", decoded("key", `MCowBQYDK2VwAyEA${body.authorKey}`)],
    ...[
      "-in",
      decoded("signed", line.signed),
      "-sigfile",
      decoded("signature", line.signature),
    ],
  ]);
  expect(openssl).toMatchObject({
    code: 0,
    stdout: "Signature Verified Successfully\n",
  });
  expect((await ana.feed()).map(({ hops, origin }) => [hops, origin])).toEqual([
    [1, "nearby"],
    [0, "local"],
  ]);
});

test("the folder is private, sealed, and open to one process at a time", async () => {
  const ana = await bench.peer("Ana");
  await ana.run("post", "--text", "meet at the mill");
  const listener = await ana.listen();
  expectFailure(
    await ana.attempt("post", "--text", "second"),
    /in use by another osf process/,
  );
  expect(statSync(ana.folder).mode & 0o777).toBe(0o700);
  for (const name of readdirSync(ana.folder)) {
    expect(statSync(join(ana.folder, name)).mode & 0o777).toBe(0o600);
    expect(readFileSync(join(ana.folder, name)).includes("the mill")).toBe(
      false,
    );
  }
  await listener.stop("SIGKILL");
  expectFailure(
    await ana.attempt("init", "--name", "Other"),
    /already holds a peer/,
  );
  expect(await ana.feed()).toMatchObject([{ displayName: "Ana" }]);
});

test("each mistake gets one line that names it, and stores nothing", async () => {
  const ana = await bench.peer("Ana");
  const nowhere = bench.path("nowhere");
  expectFailure(await osf("peer", "feed", "--data", nowhere), /holds no peer/);
  expectFailure(
    await osf("peer", "init", "--data", nowhere, "--name", " "),
    /1 to 40 characters/,
  );
  expect(existsSync(nowhere)).toBe(false);
  for (const [args, cause] of [
    [["post", "--text", "x".repeat(2_001)], /2,?000/],
    [["post", "--text", "x", "--link", "javascript:alert(1)"], /http/],
    [["post", "--text", "x", "--at=91,0"], /latitude/i],
    [["post", "--text", "x", "--at=London"], /position must be a pair/],
    [
      ["post", "--text", "x", "--photo", bench.file("note.jpg", "no picture")],
      /image|photo/i,
    ],
    [["post", "--text", "x", "--photo", "a", "--photo", "b"], /only once/],
    [["post", "--txet", "x"], /--text/],
    [["import", nowhere], /no such file/],
    [["delete", "a".repeat(64)], /No post a+ is held/],
    [["connect", "localhost"], /HOST:PORT/],
  ]) {
    expectFailure(await ana.attempt(...args), cause);
  }
  expect(await ana.feed()).toEqual([]);

  const file = join(ana.folder, "peer.json");
  writeFileSync(file, '{"format":2}');
  expectFailure(await ana.attempt("feed"), /newer version/);
  expect(readFileSync(file, "utf8")).toBe('{"format":2}');
  writeFileSync(join(ana.folder, "peer.db"), "no database".repeat(100));
  expectFailure(await ana.attempt("feed"), /Cannot open .*peer\.db/);
});

test("import counts each line, keeps hops, obeys safety keys and remembers deletes", async () => {
  const moderator = new Author();
  const ana = await bench.peer("Ana", "--safety-key", moderator.publicKey);
  const [first, second, third] = manyPosts(3);
  const line = (record, more = {}) =>
    JSON.stringify({ ...recordToJson(record), ...more });
  const lines = [
    line(first, { hops: 4 }),
    "",
    `  ${line(second)} `,
    line(third),
    line(first),
    line(author.name("Cora")),
    line(moderator.safety({ targetPostId: idOf(third) })),
    line(author.safety({ targetPostId: idOf(first) })),
    line({ ...first, signed: second.signed }),
    line(first, { hops: -1 }),
    "null",
    "x".repeat(300_000),
  ];
  const { code, stdout, stderr } = await ana.attempt(
    "import",
    bench.file("saved.jsonl", `\ufeff${lines.join("\r\n")}\r\n\r\n`),
  );
  expect([code, JSON.parse(stdout)]).toEqual([
    0,
    { accepted: 5, known: 1, rejected: 5 },
  ]);
  expect(stderr).toMatch(/line 9 rejected: the signature does not match/);

  await ana.run("delete", idOf(second).toUpperCase());
  expect(await ana.import([second])).toEqual({
    accepted: 0,
    known: 1,
    rejected: 0,
  });
  expect(await ana.feed()).toMatchObject([
    { id: idOf(first), hops: 4, origin: "nearby", displayName: "Cora" },
  ]);
});

test("a post cannot drive the terminal or pose as another", async () => {
  const ana = await bench.peer("Ana");
  await ana.import([
    author.post({ text: "\u001b[2Jhello\n▸0000 forged\u202e" }),
    author.name("A\u001b]0;x\u0007\nB"),
  ]);
  const text = await ana.run("feed");
  expect(text).toContain("  | \ufffd[2Jhello\n  | ▸0000 forged\ufffd");
  expect(text).toContain("name: A\ufffd]0;x\ufffd B");
});

test("a listener outlives rubbish, and a kill mid-exchange loses and repeats nothing", async () => {
  const [ana, ben] = await Promise.all([bench.peer("Ana"), bench.peer("Ben")]);
  const records = manyPosts(6_000);
  await ana.run(
    "import",
    bench.file("ana.jsonl", jsonLines(records.slice(0, 500))),
  );
  await ben.run(
    "import",
    bench.file("ben.jsonl", jsonLines(records.slice(500))),
  );

  const doomed = await ana.listen();
  const [host, port] = doomed.address.split(":");
  await new Promise((resolve) =>
    connect({ host, port })
      .on("error", resolve)
      .on("close", resolve)
      .resume()
      .end("GET / HTTP/1.1\r\n\r\n"),
  );
  const journal = join(ana.folder, "peer.db-wal");
  const cut = ben.attempt("connect", doomed.address);
  while (!existsSync(journal) || statSync(journal).size < 200_000)
    await sleep(2);
  await doomed.stop("SIGKILL");
  expectFailure(await cut, /dropped before the exchange was done/);
  const kept = (await ana.feed()).length;
  expect(kept).toBeGreaterThan(500);

  const listener = await ana.listen();
  expect(JSON.parse(await ben.run("connect", listener.address)).sent).toBe(
    6_000 - kept,
  );
  await listener.stop();
  expectFailure(
    await ben.attempt("connect", listener.address),
    /Cannot connect/,
  );
  for (const peer of [ana, ben])
    expect((await peer.feed()).map(({ id }) => id).sort()).toEqual(
      records.map(idOf).sort(),
    );
});
