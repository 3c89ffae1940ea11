import { fromBase64, toBase64 } from "@osf/core/bytes";
import {
  frameBytesAt,
  NOTIFY_UUID,
  REQUESTED_MTU,
  SERVICE_UUID,
  WRITE_UUID,
} from "@osf/core/nearby/links";
import { ScanMode } from "react-native-ble-plx";
import {
  bleManager,
  bleStateKnown,
  describeBleError,
  rethrowBleError,
} from "./bleManager";
import { portEvents } from "./portEvents";
import type { Subscription } from "./portEvents";
import type { CentralEvent, CentralPort } from "@osf/core/nearby/links";
import type { BleError, Device } from "react-native-ble-plx";

const SMALLEST_MTU = 23;

export function createCentral(): CentralPort {
  const { subscribe, emit } = portEvents<CentralEvent>();
  /** Each connection, made or being made, with what listens to it. */
  const connections = new Map<string, Subscription[]>();
  let scan: object | undefined;

  function onScan(error: BleError | null, device: Device | null) {
    if (error) emit({ type: "scanFailed", message: describeBleError(error) });
    if (!device) return;
    const advert = device.serviceData?.[SERVICE_UUID];
    emit({
      type: "sighted",
      address: device.id,
      advert: advert ? fromBase64(advert) : null,
    });
  }

  /** The library rejects when the connection has already ended. */
  const hangUp = (address: string) =>
    bleManager()
      .cancelDeviceConnection(address)
      .catch(() => {});

  async function disconnect(address: string) {
    const listening = connections.get(address);
    if (!listening) return;
    connections.delete(address);
    listening.forEach((subscription) => subscription.remove());
    await hangUp(address);
  }

  async function open(address: string, listening: Subscription[]) {
    const manager = bleManager();
    const isCurrent = () => connections.get(address) === listening;
    async function step<Result>(work: Promise<Result>): Promise<Result> {
      const result = await work.catch(rethrowBleError);
      if (!isCurrent()) throw new Error("The connection was cancelled");
      return result;
    }
    function onLost() {
      if (!isCurrent()) return;
      void disconnect(address);
      emit({ type: "disconnected", address });
    }

    await step(manager.connectToDevice(address));
    await step(manager.discoverAllServicesAndCharacteristicsForDevice(address));
    // iOS only reports what it has agreed. A refusal leaves the smallest MTU.
    const { mtu } = await step(
      manager
        .requestMTUForDevice(address, REQUESTED_MTU)
        .catch(() => ({ mtu: SMALLEST_MTU })),
    );
    listening.push(
      manager.onDeviceDisconnected(address, onLost),
      manager.monitorCharacteristicForDevice(
        address,
        SERVICE_UUID,
        NOTIFY_UUID,
        (error, characteristic) => {
          if (error) onLost();
          else if (isCurrent() && characteristic?.value)
            emit({
              type: "frame",
              address,
              bytes: fromBase64(characteristic.value),
            });
        },
      ),
    );
    return { frameBytes: frameBytesAt(mtu) };
  }

  async function stopScan() {
    if (!scan) return;
    scan = undefined;
    await bleManager().stopDeviceScan().catch(rethrowBleError);
  }

  return {
    subscribe,
    async startScan() {
      // The library keeps the last scan's listener unless that scan is stopped.
      const stopping = stopScan();
      const thisScan = (scan = {});
      await stopping;
      await bleStateKnown();
      if (scan !== thisScan) return;
      await bleManager()
        .startDeviceScan(
          [SERVICE_UUID],
          { scanMode: ScanMode.LowLatency, allowDuplicates: true },
          onScan,
        )
        .catch(rethrowBleError);
    },
    stopScan,
    async connect(address) {
      if (connections.has(address)) throw new Error("Already connected");
      const listening: Subscription[] = [];
      connections.set(address, listening);
      try {
        return await open(address, listening);
      } catch (error) {
        if (connections.get(address) === listening) await disconnect(address);
        // On Android the library dials a moment late, and misses an early cancel.
        else if (!connections.has(address)) await hangUp(address);
        throw error;
      }
    },
    async write(address, frame) {
      await bleManager()
        .writeCharacteristicWithoutResponseForDevice(
          address,
          SERVICE_UUID,
          WRITE_UUID,
          toBase64(frame),
        )
        .catch(rethrowBleError);
    },
    disconnect,
  };
}
