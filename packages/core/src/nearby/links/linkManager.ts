import { toHex } from "../../bytes";
import { abilitiesUnder } from "./abilities";
import { Alarm } from "./alarm";
import { Bluetooth } from "./bluetooth/bluetooth";
import { TOKEN_BYTES } from "./framing/frames";
import { Link } from "./link";
import { Neighbours } from "./neighbours";
import { addCounts } from "./peers";
import { keepsNewLink } from "./policies/turns";
import { luck } from "./surroundings";
import { GroupSlot } from "./wifi/groupSlot";
import { Search } from "./wifi/search";
import { Upgrades } from "./wifi/upgrades";
import type { Exchange, SessionEnd } from "../exchange";
import type { StreamEnd } from "./framing/framedStream";
import type { LinkOwner } from "./link";
import type { PostCounts } from "./nearbyState";
import type { Neighbour } from "./neighbours";
import type { Note } from "./notes";
import type { RadioConditions, RadioPorts } from "./radioPorts";
import type { OpenLink, Surroundings } from "./surroundings";

/** A token lasts from this long to half as long again. */
const TOKEN_LIFE_MS = 10 * 60_000;
const MISBEHAVER_RESTS_MS = 5 * 60_000;

/** Keeps at most one link to each neighbour on each radio. */
export class LinkManager implements LinkOwner {
  readonly neighbours: Neighbours;
  readonly bluetooth: Bluetooth;
  readonly search: Search;
  private readonly slot: GroupSlot;
  private readonly upgrades: Upgrades;
  private readonly rotation: Alarm;
  /** Links whose session has yet to give its final counts. */
  private readonly counting = new Set<Link>();
  private counted: PostCounts = { sent: 0, received: 0, rejected: 0 };
  private conditions?: RadioConditions;
  private token = "";
  private linksMade = 0;

  constructor(
    radios: RadioPorts,
    private readonly exchange: Exchange,
    private readonly around: Surroundings,
  ) {
    const openLink: OpenLink = (wire, how) => {
      const facts = { ...how, number: ++this.linksMade, ownToken: this.token };
      return new Link(wire, facts, around, this);
    };
    this.neighbours = new Neighbours(around.clock);
    this.bluetooth = new Bluetooth(radios, this.neighbours, around, openLink);
    this.slot = new GroupSlot(radios.wifi, around, openLink);
    this.upgrades = new Upgrades(radios.wifi, this.slot, around);
    this.search = new Search(radios.wifi, this.slot, around);
    this.rotation = new Alarm(around.clock);
  }

  counts(): PostCounts {
    return [...this.counting].reduce(addCounts, this.counted);
  }

  /** Uses whichever radios the conditions allow. Call again when they change. */
  run(conditions: RadioConditions): void {
    this.conditions = conditions;
    if (!this.rotation.isSet) return this.rotate();
    const { bluetooth, wifiDirect, wifiUpgrade } = abilitiesUnder(conditions);
    this.upgrades.able = wifiUpgrade;
    if (wifiDirect) this.slot.start();
    else this.stopWifi();
    if (bluetooth) return this.bluetooth.run(conditions, this.token);
    this.bluetooth.stop();
    this.neighbours.forgetUnlinked();
  }

  stop(): void {
    this.rotation.clear();
    this.upgrades.able = false;
    this.bluetooth.stop();
    this.stopWifi();
    this.neighbours.forgetUnlinked();
  }

  onGreeted(link: Link, token: string): void {
    const neighbour = this.neighbours.identify(token, link.facts.dialled);
    const { transport, ownToken } = link.facts;
    link.neighbour = neighbour;
    const refusal = this.makeWayFor(link, neighbour, token);
    if (refusal) return link.stream.close(refusal);
    neighbour.links[transport] = link;
    neighbour.transport = transport;
    this.counting.add(link);
    link.begin(this.exchange);
    if (ownToken !== this.token)
      link.sendNote({ type: "token", token: this.token });
    this.routePhotos(neighbour);
    if (transport === "ble") this.bluetooth.linked(neighbour);
    this.around.onChange();
  }

  onProgress(link: Link): void {
    const neighbour = link.neighbour!;
    if (neighbour.links.wifi_direct === link) this.slot.current?.followLink();
    if (neighbour.links.ble === link) this.upgrades.consider(link);
    this.around.onChange();
  }

  onSettled(link: Link): void {
    if (link.facts.transport === "ble")
      this.bluetooth.settled(link.neighbour!, link);
  }

  onNote(link: Link, note: Note): void {
    if (note.type === "token")
      this.neighbours.rotated(link.neighbour!, note.token);
    else if (link.neighbour!.links.ble === link)
      this.upgrades.onNote(link, note);
  }

  onEnd(link: Link, end: StreamEnd): void {
    const { neighbour } = link;
    if (!neighbour) return;
    const { transport } = link.facts;
    if (neighbour.links[transport] === link) {
      delete neighbour.links[transport];
      neighbour.seenAt = this.around.clock.uptime();
      if (neighbour.links.ble) neighbour.transport = "ble";
      this.upgrades.abandon(link);
      this.routePhotos(neighbour);
    }
    if (transport === "ble") this.bluetooth.unlinked(neighbour, link, end);
    this.around.onChange();
  }

  onSessionEnd(link: Link, { reason, awaitedPhotos }: SessionEnd): void {
    const neighbour = link.neighbour!;
    this.counting.delete(link);
    this.counted = addCounts(this.counted, link);
    neighbour.counts = addCounts(neighbour.counts, link);
    if (reason === "peer_too_new") neighbour.incompatible = true;
    if (reason === "peer_misbehaved" || reason === "exchange_failed")
      neighbour.restsUntil = this.around.clock.uptime() + MISBEHAVER_RESTS_MS;
    neighbour.awaitedPhotos = awaitedPhotos;
    this.recallPhotoHolders();
    this.around.onChange();
  }

  /** A photo's link has gone, so whoever else offered it is not finished with. */
  private recallPhotoHolders(): void {
    for (const { visit, awaitedPhotos } of this.neighbours.all)
      if (
        visit &&
        awaitedPhotos?.some((id) => this.exchange.needsSourceFor(id))
      )
        visit.finished = false;
  }

  /** Ends the link that this one replaces, or else says why it cannot stay. */
  private makeWayFor(link: Link, neighbour: Neighbour, token: string) {
    const { transport, role, ownToken } = link.facts;
    if (transport !== "ble") return undefined;
    const old = neighbour.links.ble;
    if (!old) return this.bluetooth.makeRoom() ? undefined : "busy";
    const dialledOld = old.facts.role === "initiator";
    const dialledNew = role === "initiator";
    if (!keepsNewLink({ ownToken, token, dialledOld, dialledNew }))
      return "duplicate";
    old.stream.close("duplicate");
    return undefined;
  }

  /** Photos take the faster link, and fall back from where they had got to. */
  private routePhotos({ links }: Neighbour): void {
    links.ble?.session?.setPhotos(!links.wifi_direct);
  }

  private rotate(): void {
    this.token = toHex(this.around.crypto.randomBytes(TOKEN_BYTES));
    const lifeMs = TOKEN_LIFE_MS * (1 + luck(this.around) / 2);
    this.rotation.set(lifeMs, () => this.rotate());
    // Only those already linked learn that the two tokens are one phone.
    for (const link of this.counting)
      link.sendNote({ type: "token", token: this.token });
    this.run(this.conditions!);
  }

  private stopWifi(): void {
    this.search.stop();
    this.slot.stop();
  }
}
