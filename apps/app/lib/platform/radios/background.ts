import { Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { nearbyRadio } from "../../../modules/nearby-radio";
import type { Subscription } from "./portEvents";
import type { BackgroundNotice, BackgroundWork } from "./types";

// The library reports success even when Android then refuses the service.
const START_TIMEOUT_MS = 10_000;

const ANDROID_10 = 29;
const ANDROID_13 = 33;

/**
 * From Android 10 to 12 a radio depends on the location permission, which an
 * app keeps off screen only through a service of that type. From Android 14
 * the type would need a permission of its own.
 */
function serviceTypes(apiLevel: number): ("connectedDevice" | "location")[] {
  return apiLevel >= ANDROID_10 && apiLevel < ANDROID_13
    ? ["connectedDevice", "location"]
    : ["connectedDevice"];
}

/**
 * A foreground service whose task does nothing but last: React Native keeps
 * timers going for as long as a task runs. iOS needs only its background modes.
 */
export function createBackgroundWork(): BackgroundWork {
  let stopButton: Subscription | undefined;
  let turn: Promise<unknown> = Promise.resolve();

  /** Android kills an app that stops a service before it is fully started. */
  function inTurn(work: () => Promise<void>): Promise<void> {
    if (Platform.OS !== "android") return Promise.resolve();
    const result = turn.then(work);
    turn = result.catch(() => {});
    return result;
  }

  function startService({ title, body }: BackgroundNotice): Promise<void> {
    let timeout: ReturnType<typeof setTimeout>;
    return new Promise<void>((resolve, reject) => {
      timeout = setTimeout(
        () => reject(new Error("The foreground service did not start")),
        START_TIMEOUT_MS,
      );
      const task = () => {
        resolve();
        return new Promise<void>(() => {});
      };
      BackgroundService.start(task, {
        taskName: "nearby",
        taskTitle: title,
        taskDesc: body,
        taskIcon: { name: "nearby_radio_status", type: "drawable" },
        foregroundServiceType: serviceTypes(Number(Platform.Version)),
      }).catch(reject);
    }).finally(() => clearTimeout(timeout));
  }

  async function stop() {
    stopButton?.remove();
    stopButton = undefined;
    if (BackgroundService.isRunning()) await BackgroundService.stop();
  }

  return {
    start: (notice) =>
      inTurn(async () => {
        if (stopButton) return;
        try {
          await startService(notice);
          stopButton = nearbyRadio.addListener("onStopPressed", notice.onStop);
          const { title, body, stopLabel } = notice;
          await nearbyRadio.showStopAction(title, body, stopLabel);
        } catch (error) {
          await stop();
          throw error;
        }
      }),
    stop: () => inTurn(stop),
  };
}
