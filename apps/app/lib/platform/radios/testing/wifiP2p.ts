import type {
  RadioPorts,
  WifiAnswer,
  WifiDevice,
  WifiGroup,
} from "@osf/core/nearby/links";
import type { Radio } from "@osf/simulator";

/** The library rejects with plain objects. */
const BUSY = { code: 2, message: "The framework is busy." };

async function unlessBusy(answer: Promise<WifiAnswer>) {
  if ((await answer) === "busy") throw BUSY;
}

/** react-native-wifi-p2p after its Activity has gone: it sends no events. */
export function wifiP2p(radio: Radio, { wifi }: RadioPorts) {
  const faults = { hasNoChannel: false };
  let initialised = false;
  let group: WifiGroup | null = null;
  let devices: WifiDevice[] = [];
  wifi.subscribe((event) => {
    if (event.type === "group") group = event.group;
    if (event.type === "devices") devices = event.devices;
  });

  const onceInitialised =
    <Args extends unknown[]>(call: (...args: Args) => unknown) =>
    async (...args: Args) => {
      if (!initialised || faults.hasNoChannel)
        throw radio.air.violation("Wi-Fi Direct crashed.");
      return call(...args);
    };

  return {
    faults,
    async initialize() {
      if (radio.isIphone) throw radio.air.violation("No Wi-Fi Direct on iOS.");
      if (initialised) throw { code: "0x2" };
      if (!radio.conditions.foreground) throw { code: "0x0" };
      initialised = true;
      return !faults.hasNoChannel;
    },
    startDiscoveringPeers: onceInitialised(() =>
      unlessBusy(wifi.startSearch()),
    ),
    stopDiscoveringPeers: onceInitialised(wifi.stopSearch),
    connect: onceInitialised((address: string) =>
      unlessBusy(wifi.invite(address)),
    ),
    cancelConnect: onceInitialised(() => {
      if (group) throw BUSY;
      return wifi.leaveGroup();
    }),
    removeGroup: onceInitialised(() => {
      if (!group) throw BUSY;
      return wifi.leaveGroup();
    }),
    getAvailablePeers: onceInitialised(() => ({
      devices: devices.map(({ address, name }) => ({
        deviceAddress: address,
        deviceName: name,
      })),
    })),
    getConnectionInfo: onceInitialised(() => ({
      groupFormed: group !== null,
      isGroupOwner: group?.isOwner ?? false,
      groupOwnerAddress: group && { hostAddress: group.ownerHost },
    })),
  };
}
