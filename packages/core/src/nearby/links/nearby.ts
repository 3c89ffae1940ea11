import { Table } from "../../store";
import { Exchange } from "../exchange";
import {
  abilitiesUnder,
  causesOfSilence,
  isBatteryLow,
  permissionsToAsk,
} from "./abilities";
import { Alarm } from "./alarm";
import { LinkManager } from "./linkManager";
import { describePeer } from "./peers";
import { RadioLog } from "./radioLog";
import type { Phone } from "../../phone";
import type { Cancel } from "../../ports";
import type { ExchangeOptions } from "../exchange";
import type { NearbyState } from "./nearbyState";
import type { RadioConditions, RadioPorts } from "./radioPorts";

type Setting = "discovery" | "photosOnLowBattery";

/** Frames come many times a second, and a screen needs far fewer updates. */
const PUBLISH_AFTER_MS = 200;
const AGE_PEERS_MS = 5000;

/** Everything nearby, for one phone. It resumes the remembered toggle. */
export class Nearby {
  private readonly settings: Table<boolean>;
  private readonly log: RadioLog;
  private readonly exchange: Exchange;
  private readonly manager: LinkManager;
  private readonly listeners = new Set<() => void>();
  private readonly publishing: Alarm;
  private readonly ageing: Alarm;
  private readonly stopListening: Cancel;
  private conditions?: RadioConditions;
  private loggedConditions = "";
  private photosAllowed = true;
  private snapshot?: NearbyState;
  private closed = false;

  constructor(
    private readonly phone: Phone,
    private readonly radios: RadioPorts,
    options: ExchangeOptions = {},
  ) {
    const { clock, crypto } = phone.ports;
    this.settings = new Table(phone.store.vault, "nearby", () => this.apply());
    this.log = new RadioLog(clock);
    this.publishing = new Alarm(clock);
    this.ageing = new Alarm(clock);
    this.exchange = new Exchange(phone, options);
    this.manager = new LinkManager(radios, this.exchange, {
      clock,
      crypto,
      log: this.log,
      onChange: () => this.publishSoon(),
    });

    const { events } = phone.store;
    const onNews = () => this.manager.bluetooth.heardNews();
    events.on("stored", onNews);
    events.on("photoWanted", onNews);
    const unsubscribe = radios.conditions.subscribe((now) => this.adapt(now));
    this.stopListening = () => {
      events.off("stored", onNews);
      events.off("photoWanted", onNews);
      unsubscribe();
    };
    this.log.watch("reading conditions", this.readConditions());
  }

  /** The same object until subscribers are told of a change. */
  state(): NearbyState {
    if (this.listeners.size === 0 && this.publishing.isSet) this.publish();
    return (this.snapshot ??= this.describe());
  }

  subscribe(listener: () => void): Cancel {
    this.listeners.add(listener);
    this.publishSoon();
    return () => this.listeners.delete(listener);
  }

  /** Never prompts. Whatever is missing shows as a cause of silence. */
  async setDiscovery(on: boolean): Promise<void> {
    await this.settings.set("discovery", on);
  }

  async setPhotosOnLowBattery(on: boolean): Promise<void> {
    await this.settings.set("photosOnLowBattery", on);
  }

  /** Shows the system's prompts for `permissionsToAsk`. */
  async requestPermissions(): Promise<void> {
    const { conditions } = this.radios;
    const wanted = permissionsToAsk(await conditions.read());
    if (wanted.length > 0) await conditions.request(wanted);
    await this.readConditions();
  }

  setWifiSearch(on: boolean): void {
    if (on && this.canSearch()) this.manager.search.start();
    else this.manager.search.stop();
    this.publish();
  }

  inviteWifi(address: string): void {
    this.manager.search.invite(address);
    this.publish();
  }

  /** Visits each neighbour again, for private mail that any might be owed. */
  seekEveryone(): void {
    this.manager.bluetooth.seekEveryone();
  }

  /** Holds no keys, names, addresses or content. */
  radioLog(): string {
    return this.log.text();
  }

  /** Ends every link, and resolves once what had arrived is stored. */
  async close(): Promise<void> {
    this.closed = true;
    this.stopListening();
    this.manager.stop();
    this.publishing.clear();
    this.ageing.clear();
    await this.exchange.close();
  }

  private is(setting: Setting): boolean {
    return this.settings.get(setting) ?? false;
  }

  private canSearch(): boolean {
    const { conditions } = this;
    return (
      this.is("discovery") &&
      !!conditions &&
      abilitiesUnder(conditions).wifiDirect
    );
  }

  private async readConditions(): Promise<void> {
    this.adapt(await this.radios.conditions.read());
  }

  private adapt(conditions: RadioConditions): void {
    this.conditions = conditions;
    const line = JSON.stringify({
      ...conditions,
      batteryLevel: isBatteryLow(conditions) ? "low" : "fine",
    });
    if (line !== this.loggedConditions) this.log.add(`conditions ${line}`);
    this.loggedConditions = line;
    this.apply();
  }

  private apply(): void {
    const { conditions } = this;
    if (this.closed) return;
    const photosAllowed =
      !conditions || !isBatteryLow(conditions) || this.is("photosOnLowBattery");
    if (photosAllowed !== this.photosAllowed) {
      this.photosAllowed = photosAllowed;
      this.exchange.setPhotos(photosAllowed);
      if (photosAllowed) this.manager.bluetooth.heardNews();
    }
    if (conditions && this.is("discovery")) this.manager.run(conditions);
    else this.manager.stop();
    this.publish();
  }

  private publishSoon(): void {
    if (!this.closed && !this.publishing.isSet)
      this.publishing.set(PUBLISH_AFTER_MS, () => this.publish());
  }

  private publish(): void {
    this.publishing.clear();
    this.snapshot = undefined;
    for (const listener of this.listeners) listener();
  }

  private describe(): NearbyState {
    const { conditions, manager } = this;
    const { bluetooth, neighbours, search } = manager;
    const discovery = this.is("discovery");
    const working = discovery &&
      conditions && {
        ...conditions,
        canAdvertise:
          conditions.canAdvertise && !bluetooth.advertiser.isFailing,
      };
    const abilities = working && abilitiesUnder(working);
    const peers = neighbours
      .listed()
      .map((neighbour) =>
        describePeer(
          neighbour,
          bluetooth.dialling === neighbour,
          this.phone.ports.clock,
        ),
      );
    // No event says that a neighbour has stopped being seen.
    if (peers.length > 0 && !this.closed)
      this.ageing.set(AGE_PEERS_MS, () => this.publish());
    const searchState = search.isOn ? "on" : "off";
    return {
      discovery,
      conditions,
      permissionsToAsk: conditions ? permissionsToAsk(conditions) : [],
      silences: working ? causesOfSilence(working) : [],
      active: !!abilities && (abilities.bluetooth || abilities.wifiDirect),
      peers,
      counts: manager.counts(),
      batteryLow: !!conditions && isBatteryLow(conditions),
      photosOnLowBattery: this.is("photosOnLowBattery"),
      textOnly: !this.photosAllowed,
      wifiSearch: this.canSearch() ? searchState : "unavailable",
      wifiNeighbours: search.neighbours(),
    };
  }
}
