import { Nearby } from "@osf/core/nearby/links";
import { Scene } from "@osf/simulator/testing";
import { blePlx } from "./blePlx";
import { nativeModule } from "./nativeModule";
import { system } from "./system";
import { tcpSocket } from "./tcpSocket";
import { wifiP2p } from "./wifiP2p";
import type { Radios } from "../types";
import type { Radio, RadioOptions } from "@osf/simulator";

/** A fresh copy of the real adapters, on stand-ins for one phone's libraries. */
function loadAdapters(radio: Radio) {
  const hardware = radio.boot();
  const native = nativeModule(radio, hardware);
  const os = system(radio, hardware);
  const ble = blePlx(radio, hardware);
  const p2p = wifiP2p(radio, hardware);
  const libraries = {
    "../../../../modules/nearby-radio": native,
    "expo-battery": os.battery,
    "react-native": os.reactNative,
    "react-native-background-actions": os.backgroundActions,
    "react-native-ble-plx": ble,
    "react-native-tcp-socket": tcpSocket(radio, hardware),
    "react-native-wifi-p2p": p2p,
  };
  jest.resetModules();
  for (const [name, library] of Object.entries(libraries))
    jest.doMock(name, () => library);
  const { radios } = require("../index") as { radios: Radios };
  return { radios, native, os, ble, p2p };
}

/** Simulated phones whose link managers run on the app's own adapters. */
export class Street extends Scene {
  private readonly running: Nearby[] = [];

  async addDevice(options: RadioOptions = {}) {
    const { phone, radio, nearby: direct } = await this.addPhone(options);
    await this.clock.settle(direct.close());
    const adapters = loadAdapters(radio);
    const nearby = new Nearby(phone, adapters.radios.ports);
    this.running.push(nearby);
    await this.clock.run(1);
    return { phone, radio, nearby, ...adapters };
  }

  async close(): Promise<void> {
    await this.clock.settle(
      Promise.all(this.running.map((nearby) => nearby.close())),
    );
  }
}
