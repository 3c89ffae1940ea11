import { systemClock } from "@osf/core/ports";
import { nearbyRadio } from "../../modules/nearby-radio";

// `performance.now()` stands still while a phone sleeps.
export const clock = systemClock({
  uptime: () => nearbyRadio.uptime(),
  uptimeOrigin: nearbyRadio.bootId(),
});
