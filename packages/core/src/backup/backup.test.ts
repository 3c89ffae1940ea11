import { readFileSync } from "node:fs";
import { join } from "node:path";
import { fromUtf8, toBase64, toUtf8 } from "../bytes";
import { openPhone } from "../phone";
import { handClock, testPhone, testPorts } from "../testing";
import { exportBackup, readBackup, restoreBackup } from ".";

const PASSPHRASE = "correct horse battery";
const FIXTURE = readFileSync(
  join(__dirname, "../../fixtures/backup-v1.txt"),
  "utf8",
);
const failure = (code: string) => expect.objectContaining({ code });
const read = (text: string) => readBackup(toUtf8(text));
const changed = (fields: object) =>
  JSON.stringify({ ...JSON.parse(FIXTURE), ...fields });

test("a backup restored on a new phone has the same fingerprint and name", async () => {
  const old = await testPhone("Ana Lima");
  const file = await exportBackup(
    old,
    "caf\u00e9 by the river",
    "caf\u00e9 by the river",
  );
  const { fingerprint, publicKey } = old.identity.profile()!;
  for (const secret of [
    toBase64(await old.identity.seed()),
    publicKey,
    "Ana Lima",
  ])
    expect(fromUtf8(file)).not.toContain(secret);

  const phone = await openPhone(testPorts({ clock: handClock(0) }));
  await restoreBackup(phone, readBackup(file), "cafe\u0301 by the river ");
  expect(phone.identity.profile()).toMatchObject({
    fingerprint,
    displayName: "Ana Lima",
  });
  const dateOfName = ({ store }: typeof old) =>
    Date.parse(store.names.get(publicKey)!.updatedAt);
  expect(dateOfName(phone)).toBeGreaterThan(dateOfName(old));
});

test("a wrong passphrase or a changed file changes nothing", async () => {
  const phone = await openPhone(testPorts());
  const keysBefore = phone.store.vault.keys("");
  await expect(restoreBackup(phone, read(FIXTURE), "wrong")).rejects.toEqual(
    failure("passphrase_wrong"),
  );
  const cheaper = changed({ scrypt: { N: 2 ** 14, r: 8, p: 1 } });
  await expect(restoreBackup(phone, read(cheaper), PASSPHRASE)).rejects.toEqual(
    failure("passphrase_wrong"),
  );
  expect(phone.store.vault.keys("")).toEqual(keysBefore);
  expect(await phone.ports.secrets.get("identity-seed")).toBeUndefined();
});

test("a backup as release 0.1 wrote it still opens", async () => {
  const phone = await openPhone(testPorts());
  expect(await restoreBackup(phone, read(FIXTURE), PASSPHRASE)).toMatchObject({
    displayName: "Ana",
    fingerprint: "3327 7e33 f98a 39bb c21f",
  });
});

test("a byte-order mark, Windows line ends and blank lines make no difference", () => {
  const mailed = `\ufeff\r\n${FIXTURE.replaceAll("\n", "\r\n\r\n")}`;
  expect(read(mailed)).toEqual(read(FIXTURE));
});

test.each([
  ["an empty file", "", "backup_unreadable"],
  ["a file cut short", FIXTURE.slice(0, 200), "backup_unreadable"],
  ["other JSON", '{"version":2}', "backup_unreadable"],
  [
    "a cost of gigabytes",
    changed({ scrypt: { N: 2 ** 24, r: 8, p: 1 } }),
    "backup_unreadable",
  ],
  [
    "a cost of hours",
    changed({ scrypt: { N: 2 ** 16, r: 8, p: 1e5 } }),
    "backup_unreadable",
  ],
  ["a newer version", changed({ version: 2, scrypt: null }), "backup_too_new"],
])("%s is refused before any passphrase is asked for", (_, text, code) => {
  expect(() => read(text)).toThrow(failure(code));
});

test("a short or mistyped passphrase makes no backup", async () => {
  const phone = await testPhone();
  await expect(exportBackup(phone, "short     ", "short     ")).rejects.toEqual(
    failure("passphrase_short"),
  );
  await expect(
    exportBackup(phone, PASSPHRASE, "correct horse"),
  ).rejects.toEqual(failure("passphrase_mismatch"));
});
