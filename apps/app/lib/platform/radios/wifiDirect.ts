import { Platform } from "react-native";
import * as p2p from "react-native-wifi-p2p";
import { nearbyRadio } from "../../../modules/nearby-radio";
import { portEvents } from "./portEvents";
import { createSockets } from "./sockets";
import type {
  WifiAnswer,
  WifiDirectPort,
  WifiEvent,
} from "@osf/core/nearby/links";

/** The library's reason code, and our module's. */
const BUSY_CODES: unknown[] = [2, "ERR_WIFI_BUSY"];
const ALREADY_INITIALISED = "0x2";

interface CodedError {
  code?: unknown;
  message?: string;
}

async function answerTo(request: Promise<unknown>): Promise<WifiAnswer> {
  try {
    await request;
    return "started";
  } catch (error) {
    const { code, message } = error as CodedError;
    if (BUSY_CODES.includes(code)) return "busy";
    throw new Error(message ?? "Wi-Fi Direct failed");
  }
}

/** Ending what is not going on is refused, and is no fault. */
const ignoreRefusal = () => {};

export function createWifiDirect(): WifiDirectPort {
  let initialising: Promise<unknown> | undefined;
  let searching = false;

  /** Any call to the library before this has worked crashes the app. */
  function initialise(): Promise<unknown> {
    initialising ??= p2p.initialize().then(
      (hasChannel) => {
        // The library never tries again, so this failure is kept.
        if (!hasChannel) throw new Error("Wi-Fi Direct did not start");
      },
      (error: CodedError) => {
        if (error.code === ALREADY_INITIALISED) return;
        initialising = undefined;
        throw error;
      },
    );
    return initialising;
  }

  const ask = (request: () => Promise<unknown>) =>
    answerTo(initialise().then(request));

  async function tellGroup() {
    await initialise();
    const { groupFormed, isGroupOwner, groupOwnerAddress } =
      await p2p.getConnectionInfo();
    emit({
      type: "group",
      group:
        groupFormed && groupOwnerAddress
          ? { isOwner: isGroupOwner, ownerHost: groupOwnerAddress.hostAddress }
          : null,
    });
  }

  async function tellDevices() {
    if (!searching) return;
    const { devices } = await p2p.getAvailablePeers();
    emit({
      type: "devices",
      devices: devices.map(({ deviceAddress, deviceName }) => ({
        address: deviceAddress,
        name: deviceName ?? "",
      })),
    });
  }

  // The library's own events end with the Activity, so ours prompt a reading.
  const { subscribe, emit } = portEvents<WifiEvent>(() => {
    if (Platform.OS !== "android") return [];
    // It can only be done while there is an Activity, so it is not put off.
    initialise().catch(ignoreRefusal);
    return [
      nearbyRadio.addListener("onGroupChange", () => {
        tellGroup().catch(ignoreRefusal);
      }),
      nearbyRadio.addListener("onWifiPeersChange", () => {
        tellDevices().catch(ignoreRefusal);
      }),
    ];
  });

  return {
    subscribe,
    createGroup: ({ name, passphrase }) =>
      ask(() => nearbyRadio.createGroup(name, passphrase)),
    joinGroup: ({ name, passphrase }) =>
      ask(() => nearbyRadio.joinGroup(name, passphrase)),
    async leaveGroup() {
      await initialise();
      await p2p.cancelConnect().catch(ignoreRefusal);
      await p2p.removeGroup().catch(ignoreRefusal);
    },
    startSearch: () =>
      ask(async () => {
        searching = true;
        await p2p.startDiscoveringPeers();
        await tellDevices();
      }),
    async stopSearch() {
      await initialise();
      searching = false;
      await p2p.stopDiscoveringPeers().catch(ignoreRefusal);
    },
    invite: (address) => ask(() => p2p.connect(address)),
    ...createSockets(emit),
  };
}
