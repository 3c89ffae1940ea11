import { handClock } from "../../testing";
import { RadioLog } from "./radioLog";

test("keeps the newest thousand lines", () => {
  const log = new RadioLog(handClock());
  for (let i = 0; i < 1500; i++) log.add(`line ${i}`);
  const lines = log.text().split("\n");
  expect(lines).toHaveLength(1000);
  expect(lines.at(-1)).toBe("0.0 line 1499");
});

test.each([
  ["Device 4C:0F:6E:12:AB:99 was lost (133)", "Device … was lost (133)"],
  ["Device 1B2C3D4E-0000-4A4A-8B8B-0123456789AB is gone", "Device … is gone"],
  ["no route to /192.168.49.1 (port 80)", "no route to /… (port 80)"],
  ['cannot join DIRECT-ab12 of "Ana\'s phone"\nnow', "cannot join … of … now"],
])("takes names and addresses out of the error %j", (message, expected) => {
  const log = new RadioLog(handClock());
  log.failed("dial", new Error(message));
  expect(log.text()).toBe(`0.0 dial failed: ${expected}`);
});
