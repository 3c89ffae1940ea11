import type { Service } from "./phone";

/** Started in this order once there is an identity, and stopped in reverse. */
const SERVICES: Service[] = [];

export const startServices: Service = (phone) => {
  const stops = SERVICES.map((start) => start(phone)).reverse();
  return async () => {
    for (const stop of stops) await stop();
  };
};
