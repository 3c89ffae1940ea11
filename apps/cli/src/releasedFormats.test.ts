import { cpSync } from "node:fs";
import { join } from "node:path";
import { osf, Peer, Workbench } from "./testing/osf";

const FIXTURES = join(__dirname, "../fixtures");
const bench = new Workbench();
afterAll(() => bench.dispose());

test("a peer's folder as release 0.1 wrote it opens whole", async () => {
  const peer = new Peer(bench, bench.path("released"));
  cpSync(join(FIXTURES, "peer-v1"), peer.folder, { recursive: true });
  const feed = await peer.feed();
  expect(feed).toMatchObject([
    { displayName: "Ana", origin: "local", photo: "held" },
    { displayName: "Cleo", origin: "nearby", photo: "missing" },
  ]);
  const bundle = bench.path("bundle.zip");
  await peer.run(
    "export",
    "--out",
    bundle,
    feed[0].id,
    await peer.run("post", "--text", "Still mine"),
  );
  expect((await osf("verify", bundle)).stdout).toContain(
    "Photo: matches the signed hash",
  );
});

test("a bundle as release 0.1 wrote it verifies", async () => {
  const { code, stdout } = await osf("verify", join(FIXTURES, "bundle-v1.zip"));
  expect(code).toBe(0);
  expect(stdout).toMatch(
    /Photo: matches[^]*Room: North bridge[^]*Safety update: hide/,
  );
});
