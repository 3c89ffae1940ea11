import { fromBase64, toBase64 } from "@osf/core/bytes";
import {
  frameBytesAt,
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from "@osf/core/nearby/links";
import { Platform } from "react-native";
import { nearbyRadio } from "../../../modules/nearby-radio";
import { portEvents } from "./portEvents";
import type { PeripheralEvent, PeripheralPort } from "@osf/core/nearby/links";

export function createPeripheral(): PeripheralPort {
  const isAndroid = Platform.OS === "android";
  let stops = 0;

  const sized =
    (type: "subscribed" | "frameSize") =>
    ({ central, mtu }: { central: string; mtu: number }) =>
      emit({ type, central, frameBytes: frameBytesAt(mtu) });

  const { subscribe, emit } = portEvents<PeripheralEvent>(() => [
    nearbyRadio.addListener("onSubscribe", sized("subscribed")),
    nearbyRadio.addListener("onWrite", ({ central, base64 }) =>
      emit({ type: "frame", central, bytes: fromBase64(base64) }),
    ),
    nearbyRadio.addListener("onDisconnect", ({ central }) =>
      emit({ type: "disconnected", central }),
    ),
    ...(isAndroid
      ? [nearbyRadio.addListener("onMtuChange", sized("frameSize"))]
      : []),
  ]);

  return {
    subscribe,
    async advertise(advert) {
      const stopsBefore = stops;
      await nearbyRadio.openServer(SERVICE_UUID, WRITE_UUID, NOTIFY_UUID);
      // An advert that began after `stop` would stay on with discovery off.
      if (stops !== stopsBefore) throw new Error("The server was closed");
      await nearbyRadio.advertise(SERVICE_UUID, toBase64(advert));
    },
    stop() {
      stops++;
      return nearbyRadio.closeServer();
    },
    notify: (central, frame) => nearbyRadio.notify(central, toBase64(frame)),
    async disconnect(central) {
      if (isAndroid) await nearbyRadio.disconnectCentral(central);
    },
  };
}
