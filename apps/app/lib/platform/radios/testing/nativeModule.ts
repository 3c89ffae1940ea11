import { EventEmitter } from "node:events";
import { fromBase64, toBase64 } from "@osf/core/bytes";
import type { NearbyRadioModule } from "../../../../modules/nearby-radio";
import type { RadioPorts, WifiAnswer } from "@osf/core/nearby/links";
import type { Radio } from "@osf/simulator";

async function unlessBusy(answer: Promise<WifiAnswer>) {
  if ((await answer) === "busy")
    throw Object.assign(new Error("Busy"), { code: "ERR_WIFI_BUSY" });
}

/** The nearby-radio module, with only what that platform's half defines. */
export function nativeModule(radio: Radio, ports: RadioPorts) {
  const { conditions, peripheral, wifi } = ports;
  const { air, isIphone } = radio;
  const events = new EventEmitter();
  const stopActions: string[] = [];
  let isOpen = false;

  conditions.subscribe(({ bluetooth }) => {
    isOpen &&= bluetooth === "on";
    if (bluetooth !== "on") events.emit("onBluetoothOff");
    events.emit("onRadioChange");
  });
  peripheral.subscribe((event) => {
    const { central } = event;
    if (event.type === "frame")
      events.emit("onWrite", { central, base64: toBase64(event.bytes) });
    else if (event.type === "disconnected")
      events.emit("onDisconnect", { central });
    else {
      const mtu = event.frameBytes === 512 ? 517 : event.frameBytes + 3;
      events.emit("onSubscribe", { central, mtu });
    }
  });
  wifi.subscribe(({ type }) => {
    if (type === "group") events.emit("onGroupChange");
    if (type === "devices") events.emit("onWifiPeersChange");
  });

  const common: Partial<NearbyRadioModule> = {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    async radioState() {
      const { bluetooth, canAdvertise, wifi, locationOn } = radio.conditions;
      const answer = radio.conditions.permissions.bluetooth;
      const refusal = answer === "unasked" ? "unasked" : "denied";
      return {
        bluetooth: isIphone && answer !== "granted" ? refusal : bluetooth,
        canAdvertise,
        wifi,
        locationOn,
      };
    },
    async openServer() {
      radio.requireBluetooth();
      isOpen = true;
    },
    async closeServer() {
      isOpen = false;
      await peripheral.stop();
    },
    async advertise(_service, base64) {
      if (!isOpen) throw air.violation("Advertised a service that is closed.");
      await peripheral.advertise(fromBase64(base64));
    },
    notify: (central, base64) => peripheral.notify(central, fromBase64(base64)),
  };
  const android: Partial<NearbyRadioModule> = {
    disconnectCentral: peripheral.disconnect,
    createGroup: (name, passphrase) =>
      unlessBusy(wifi.createGroup({ name, passphrase })),
    joinGroup: (name, passphrase) =>
      unlessBusy(wifi.joinGroup({ name, passphrase })),
    showStopAction: async (_title, _body, label) => {
      stopActions.push(label);
    },
  };
  const ios: Partial<NearbyRadioModule> = {
    requestBluetooth: () => conditions.request(["bluetooth"]),
  };

  return {
    nearbyRadio: { ...common, ...(isIphone ? ios : android) },
    stopActions,
    pressStop: () => events.emit("onStopPressed"),
  };
}
