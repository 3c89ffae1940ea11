import { fromBase64, toBase64 } from "@osf/core/bytes";
import { NOTIFY_UUID, SERVICE_UUID, WRITE_UUID } from "@osf/core/nearby/links";
import { sleep } from "@osf/core/ports";
import type { RadioPorts } from "@osf/core/nearby/links";
import type { Radio } from "@osf/simulator";

type Listener = (error: Error | null, value: object | null) => void;

interface Connection {
  agreedMtu: number;
  /** Android stays at the smallest MTU until it asks for more. */
  mtu: number;
  discovered: boolean;
  /** The air subscribes at once, so frames wait here for the monitor. */
  early: Uint8Array[];
  monitor?: Listener;
}

const LOW_LATENCY = 2;

/** Like the library's own, the message names the neighbour. */
function bleError(errorCode: number, id: string, androidErrorCode?: number) {
  const error = new Error(`Device ${id} failed`);
  return Object.assign(error, { errorCode, androidErrorCode });
}

/** react-native-ble-plx, over a simulated radio that enforces the limits. */
export function blePlx(radio: Radio, { central }: RadioPorts) {
  const { air, isIphone } = radio;
  const connections = new Map<string, Connection>();
  const scanListeners: Listener[] = [];
  const disconnectListeners = new Map<Listener, string>();
  const faults = { dialsToFail: 0 };
  let stateKnown = !isIphone;

  const deliver = ({ monitor }: Connection, bytes: Uint8Array) =>
    monitor?.(null, { value: toBase64(bytes) });

  function ended(id: string) {
    const connection = connections.get(id);
    connections.delete(id);
    connection?.monitor?.(bleError(201, id), null);
    for (const [listener, watched] of disconnectListeners)
      if (watched === id) listener(null, { id });
  }

  function connectionTo(id: string): Connection {
    const connection = connections.get(id);
    if (!connection) throw bleError(205, id);
    return connection;
  }

  function ready(id: string, uuids: string[], characteristic: string) {
    const connection = connectionTo(id);
    if (!connection.discovered) throw air.violation("Services not discovered.");
    if (uuids.join() !== [SERVICE_UUID, characteristic].join())
      throw air.violation("No such characteristic.");
    return connection;
  }

  central.subscribe((event) => {
    if (event.type === "sighted") {
      const { address: id, advert } = event;
      const serviceData = advert && { [SERVICE_UUID]: toBase64(advert) };
      scanListeners.forEach((listener) => listener(null, { id, serviceData }));
    } else if (event.type === "frame") {
      const connection = connections.get(event.address);
      if (connection?.monitor) deliver(connection, event.bytes);
      else connection?.early.push(event.bytes);
    } else if (event.type === "disconnected") ended(event.address);
  });

  class BleManager {
    constructor() {
      if (isIphone && radio.conditions.permissions.bluetooth === "unasked")
        air.violation("The Bluetooth prompt was raised unexplained.");
    }

    onStateChange(listener: (state: string) => void) {
      let isWatching = true;
      const tell = () =>
        isWatching && listener(stateKnown ? "PoweredOn" : "Unknown");
      void Promise.resolve().then(tell);
      if (!stateKnown)
        air.clock.after(50, () => {
          stateKnown = true;
          tell();
        });
      return { remove: () => (isWatching = false) };
    }

    async startDeviceScan(
      uuids: string[] | null,
      { scanMode }: { scanMode?: number },
      listener: Listener,
    ) {
      if (!stateKnown) throw air.violation("Scanned in an unknown state.");
      if (uuids?.join() !== SERVICE_UUID || scanMode !== LOW_LATENCY)
        throw air.violation("The scan is unfiltered or slow.");
      if (scanListeners.push(listener) > 1)
        air.violation("A scan listener was leaked.");
      await central.startScan().catch(() => listener(bleError(102, ""), null));
    }

    async stopDeviceScan() {
      scanListeners.pop();
      await central.stopScan();
    }

    async connectToDevice(id: string) {
      // On Android it first asks whether the device is connected already.
      if (!isIphone) await sleep(air.clock, 5);
      if (faults.dialsToFail > 0) {
        faults.dialsToFail--;
        await sleep(air.clock, 1000);
        throw bleError(201, id, 133);
      }
      const { frameBytes } = await central.connect(id).catch(({ message }) => {
        throw /133/.test(message) ? bleError(201, id, 133) : bleError(2, id);
      });
      const agreedMtu = frameBytes === 512 ? 517 : frameBytes + 3;
      const mtu = isIphone ? agreedMtu : 23;
      connections.set(id, { agreedMtu, mtu, discovered: false, early: [] });
      return { id, mtu: 23 };
    }

    async discoverAllServicesAndCharacteristicsForDevice(id: string) {
      await sleep(air.clock, 100);
      connectionTo(id).discovered = true;
      return { id };
    }

    async requestMTUForDevice(id: string, wanted: number) {
      const connection = connectionTo(id);
      if (!isIphone) connection.mtu = Math.min(wanted, connection.agreedMtu);
      return { id, mtu: connection.mtu };
    }

    onDeviceDisconnected(id: string, listener: Listener) {
      disconnectListeners.set(listener, id);
      return { remove: () => disconnectListeners.delete(listener) };
    }

    monitorCharacteristicForDevice(
      id: string,
      service: string,
      characteristic: string,
      listener: Listener,
    ) {
      if (!connections.has(id)) {
        air.clock.after(0, () => listener(bleError(205, id), null));
        return { remove() {} };
      }
      const connection = ready(id, [service, characteristic], NOTIFY_UUID);
      connection.monitor = listener;
      connection.early.splice(0).forEach((bytes) => deliver(connection, bytes));
      return {
        // Cancelling a monitor reaches its listener as an error, later.
        remove() {
          connection.monitor = undefined;
          air.clock.after(0, () => listener(bleError(2, id), null));
        },
      };
    }

    async writeCharacteristicWithoutResponseForDevice(
      id: string,
      service: string,
      characteristic: string,
      base64: string,
    ) {
      const { mtu } = ready(id, [service, characteristic], WRITE_UUID);
      const frame = fromBase64(base64);
      if (frame.length > mtu - 3) throw air.violation("A write was cut short.");
      await central.write(id, frame).catch(() => {
        throw bleError(401, id);
      });
    }

    async cancelDeviceConnection(id: string) {
      await central.disconnect(id);
      connectionTo(id);
      ended(id);
    }
  }

  return {
    faults,
    BleManager,
    ScanMode: { LowLatency: LOW_LATENCY },
    State: { Unknown: "Unknown" },
  };
}
