import { startArchive } from "./archive";
import { startCompose } from "./compose";
import { startNearby } from "./nearby";
import { startOnline } from "./online";
import { startPrivateMessages } from "./privateMessages";
import type { Service } from "./phone";

/** Started in this order once there is an identity, and stopped in reverse. */
const SERVICES: Service[] = [
  startCompose,
  startOnline,
  startPrivateMessages,
  startArchive,
  startNearby,
];

export const startServices: Service = (phone) => {
  const stops = SERVICES.map((start) => start(phone)).reverse();
  return async () => {
    for (const stop of stops) await stop();
  };
};
