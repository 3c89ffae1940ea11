import { randomUUID } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { uptime } from "node:os";
import { systemClock } from "@osf/core/ports";

const LINUX_BOOT_ID = "/proc/sys/kernel/random/boot_id";

const UPTIME_STEP_MS = 10;

let reading = { step: NaN, uptimeMs: 0 };

/** Linux reads a file for each answer, which changes only a step at a time. */
function uptimeMs(): number {
  const step = Math.floor(Date.now() / UPTIME_STEP_MS);
  if (step !== reading.step) reading = { step, uptimeMs: uptime() * 1000 };
  return reading.uptimeMs;
}

/** Where the system names its boot, ages stay right from one run to the next. */
export const clock = systemClock({
  uptime: uptimeMs,
  uptimeOrigin: existsSync(LINUX_BOOT_ID)
    ? readFileSync(LINUX_BOOT_ID, "utf8").trim()
    : randomUUID(),
});
