import type { RadioPermission, RadioPorts } from "@osf/core/nearby/links";
import type { Radio } from "@osf/simulator";

/** Each runtime permission's group, and the API level that brought it. */
const RUNTIME: Record<string, [RadioPermission | undefined, number]> = {
  ACCESS_COARSE_LOCATION: ["location", 23],
  ACCESS_FINE_LOCATION: ["location", 23],
  BLUETOOTH_ADVERTISE: ["bluetooth", 31],
  BLUETOOTH_CONNECT: ["bluetooth", 31],
  BLUETOOTH_SCAN: ["bluetooth", 31],
  NEARBY_WIFI_DEVICES: ["nearbyWifi", 33],
  POST_NOTIFICATIONS: [undefined, 33],
};

const RESULTS = {
  granted: "granted",
  unasked: "denied",
  denied: "denied",
  blocked: "never_ask_again",
};

const shortName = (name: string) => name.replace("android.permission.", "");

/** What the adapters use of React Native, expo-battery and the service. */
export function system(radio: Radio, { conditions }: RadioPorts) {
  const { platform, apiLevel } = radio.conditions;
  const prompts: string[][] = [];
  const opened: string[] = [];

  const groupOf = (name: string) => {
    const [group, since] = RUNTIME[shortName(name)]!;
    return apiLevel >= since ? group : undefined;
  };
  const resultFor = (name: string) => {
    const group = groupOf(name);
    return RESULTS[group ? radio.conditions.permissions[group] : "denied"];
  };
  const onChange = (listener: () => void) => ({
    remove: conditions.subscribe(listener),
  });

  const reactNative = {
    Platform: { OS: platform, Version: apiLevel || "18.0" },
    AppState: {
      get currentState() {
        return radio.conditions.foreground ? "active" : "background";
      },
      addEventListener: (_: string, listener: () => void) => onChange(listener),
    },
    Linking: {
      openSettings: async () => opened.push("app"),
      sendIntent: async (action: string) => opened.push(action),
    },
    PermissionsAndroid: {
      check: async (name: string) => resultFor(name) === "granted",
      async requestMultiple(names: string[]) {
        prompts.push(names.map(shortName));
        const groups = new Set(names.flatMap((name) => groupOf(name) ?? []));
        await conditions.request([...groups]);
        return Object.fromEntries(names.map((name) => [name, resultFor(name)]));
      },
    },
  };

  const battery = {
    BatteryState: { UNPLUGGED: 1, CHARGING: 2, FULL: 3 },
    addBatteryStateListener: onChange,
    getPowerStateAsync: async () => ({
      batteryLevel: radio.conditions.batteryLevel,
      batteryState: radio.conditions.charging ? 2 : 1,
    }),
  };

  let service: "stopped" | "starting" | "running" = "stopped";
  const serviceTypes: string[] = [];
  const backgroundActions = {
    serviceTypes,
    isRunning: () => service !== "stopped",
    // Resolves before Android has started the service, or refused to.
    async start(
      task: () => void,
      options: { foregroundServiceType?: string[] },
    ) {
      const types = options.foregroundServiceType ?? [];
      if (!types.includes("connectedDevice"))
        radio.air.violation("The service has the wrong type.");
      if (apiLevel >= 34 && types.includes("location"))
        radio.air.violation("The service lacks the permission for its type.");
      serviceTypes.splice(0, Infinity, ...types);
      if (!radio.conditions.foreground) throw new Error("Not allowed.");
      service = "starting";
      radio.air.clock.after(200, () => {
        service = "running";
        task();
      });
    },
    async stop() {
      if (service === "starting")
        radio.air.violation("The service was stopped while starting.");
      service = "stopped";
    },
  };

  return { reactNative, battery, backgroundActions, prompts, opened };
}
