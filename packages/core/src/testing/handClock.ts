import { systemClock } from "../ports";
import type { ClockPort } from "../ports";

export interface HandClock extends ClockPort {
  pass(ms: number): void;
  /** Changes the date alone, as a user or a network would. */
  setDate(date: number): void;
  reboot(): void;
}

/** A clock whose date and uptime move only when told to. Timers stay real. */
export function handClock(date = Date.now()): HandClock {
  let uptime = 0;
  let boots = 0;
  return {
    ...systemClock({ uptime: () => uptime, uptimeOrigin: "" }),
    get uptimeOrigin() {
      return `boot ${boots}`;
    },
    now: () => date,
    pass(ms) {
      date += ms;
      uptime += ms;
    },
    setDate: (to) => void (date = to),
    reboot() {
      boots++;
      uptime = 0;
    },
  };
}
