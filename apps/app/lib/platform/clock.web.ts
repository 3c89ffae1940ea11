import { systemClock } from "@osf/core/ports";

export const clock = systemClock({
  uptime: () => performance.now(),
  uptimeOrigin: `page-${performance.timeOrigin}`,
});
