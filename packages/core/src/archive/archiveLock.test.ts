import { handClock, testPhone } from "../testing";
import { Archive } from "./archive";
import { cleanPasscode } from "./passcode";

const failure = (code: string) => expect.objectContaining({ code });

async function withPasscode() {
  const clock = handClock();
  const phone = await testPhone("Ana", { ports: { clock } });
  const relaunch = async () => (await Archive.open(phone)).lock;
  const lock = await relaunch();
  await lock.setPasscode("123456", "123456");
  const guess = async (times: number) => {
    for (let i = 0; i < times; i++)
      await expect(lock.openByPasscode("000000")).rejects.toEqual(
        failure("passcode_wrong"),
      );
  };
  return { clock, phone, lock, relaunch, guess };
}

test("every script's digits mean the same passcode", () => {
  for (const system of Intl.supportedValuesOf("numberingSystem")) {
    const typed = (905_718).toLocaleString(`en-u-nu-${system}`, {
      useGrouping: false,
    });
    // Han numerals are letters to Unicode, and no keypad types them.
    if (system !== "hanidec") expect(cleanPasscode(typed)).toBe("905718");
  }
  expect(cleanPasscode("\u200f۱۲۳ ၄၅၆ ")).toBe("123456");
});

test.each(["", "12345", "1234567", "12345a", "12345²"])(
  "%j is not a passcode",
  (typed) => {
    expect(() => cleanPasscode(typed)).toThrow(failure("passcode_invalid"));
  },
);

test("a passcode is typed twice, and cannot be replaced from outside", async () => {
  const { lock } = await withPasscode();
  await expect(lock.setPasscode("111111", "111112")).rejects.toEqual(
    failure("passcode_mismatch"),
  );
  await expect(lock.setPasscode("111111", "111111")).rejects.toEqual(
    failure("archive_locked"),
  );
  await lock.openByDevice(async () => true);
  expect(lock.isOpen).toBe(false);
  await lock.openByPasscode("۱۲۳۴۵۶");
  expect(lock.isOpen).toBe(true);
});

test("refused device authentication leaves it locked", async () => {
  const { lock } = await Archive.open(await testPhone());
  await lock.openByDevice(async () => false);
  expect(lock.isOpen).toBe(false);
});

test("the delay grows from the third wrong passcode, and the right one ends it", async () => {
  const { clock, lock, guess } = await withPasscode();
  const delays = [];
  for (let i = 0; i < 11; i++) {
    await guess(1);
    delays.push(lock.waitMs() / 1_000);
    clock.pass(lock.waitMs());
  }
  expect(delays).toEqual([0, 0, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
  await lock.openByPasscode("123456");
  await guess(1);
  expect(lock.waitMs()).toBe(0);
});

test("neither a relaunch, a reboot nor a changed date shortens the delay", async () => {
  const { clock, relaunch, guess } = await withPasscode();
  await guess(3);
  clock.pass(10_000);
  clock.setDate(Date.UTC(2040, 0, 1));
  expect((await relaunch()).waitMs()).toBe(20_000);

  clock.reboot();
  const lock = await relaunch();
  await expect(lock.openByPasscode("123456")).rejects.toEqual(
    failure("passcode_wait"),
  );
  clock.pass(30_000);
  await lock.openByPasscode("123456");
  expect(lock.isOpen).toBe(true);
});

test("a try counts even if the app is killed during its check", async () => {
  const { phone, lock, relaunch, guess } = await withPasscode();
  await guess(2);
  await new Promise<void>((killed) => {
    jest.spyOn(phone.ports.crypto, "scrypt").mockImplementationOnce(() => {
      killed();
      return new Promise(() => {});
    });
    void lock.openByPasscode("000001");
  });
  expect((await relaunch()).waitMs()).toBe(30_000);
});

test("going to the background during the check leaves it locked", async () => {
  const { lock } = await withPasscode();
  const opening = lock.openByPasscode("123456");
  lock.close();
  await opening;
  expect(lock.isOpen).toBe(false);
});
