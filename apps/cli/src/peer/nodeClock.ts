import { randomUUID } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { uptime } from "node:os";
import { systemClock } from "@osf/core/ports";

const LINUX_BOOT_ID = "/proc/sys/kernel/random/boot_id";

/** Where the system names its boot, ages stay right from one run to the next. */
export const clock = systemClock({
  uptime: () => uptime() * 1000,
  uptimeOrigin: existsSync(LINUX_BOOT_ID)
    ? readFileSync(LINUX_BOOT_ID, "utf8").trim()
    : randomUUID(),
});
