import { Alarm } from "../alarm";
import { tokenIn } from "../framing/frames";
import {
  DIAL_REASONS,
  dialGapMs,
  headStartMs,
  reasonToDial,
} from "../policies/dialling";
import { retryDelayMs } from "../policies/retries";
import { scanDuty } from "../policies/scanDuty";
import { MOST_LINKS, whoGivesWay } from "../policies/turns";
import { luck } from "../surroundings";
import { Advertiser } from "./advertiser";
import { Connections } from "./connections";
import { Scanner } from "./scanner";
import type { Cancel } from "../../../ports";
import type { StreamEnd } from "../framing/framedStream";
import type { Link } from "../link";
import type { Neighbour, Neighbours } from "../neighbours";
import type { Dialler, DialReason } from "../policies/dialling";
import type { CentralEvent, RadioConditions, RadioPorts } from "../radioPorts";
import type { OpenLink, Surroundings } from "../surroundings";

/** An older sighting is probably of someone who has walked on. */
const FRESH_SIGHTING_MS = 10_000;
const WAIT_FOR_ROOM_MS = 1000;
const SHARED_REVIEW_MS = 50;
const SEEK_MS = 3 * 60_000;

interface Running {
  token: string;
  conditions: RadioConditions;
  stop: Cancel;
}

/** Finds neighbours over Bluetooth, and decides whom to dial and when. */
export class Bluetooth {
  readonly advertiser: Advertiser;
  dialling?: Neighbour;
  private readonly connections: Connections;
  private readonly scanner: Scanner;
  private readonly nextReview: Alarm;
  private running?: Running;
  private stirredAt = 0;
  private newsAt = -Infinity;
  private fruitlessVisits = 0;
  private visitedAt = -Infinity;
  private seekingUntil = -Infinity;

  constructor(
    private readonly radios: RadioPorts,
    private readonly neighbours: Neighbours,
    private readonly around: Surroundings,
    openLink: OpenLink,
  ) {
    this.advertiser = new Advertiser(radios.peripheral, around);
    this.connections = new Connections(radios, around, openLink);
    this.nextReview = new Alarm(around.clock);
    this.scanner = new Scanner(radios.central, around, () =>
      scanDuty({
        conditions: this.running!.conditions,
        full: this.links().length >= MOST_LINKS,
        quietForMs: around.clock.uptime() - this.stirredAt,
      }),
    );
  }

  /** Starts, or carries on under new conditions or a new token. */
  run(conditions: RadioConditions, token: string): void {
    const { running } = this;
    this.running = { conditions, token, stop: running?.stop ?? this.listen() };
    this.advertiser.show(conditions.canAdvertise ? token : undefined);
    if (running) return this.scanner.replan();
    this.stirredAt = this.around.clock.uptime();
    this.scanner.start();
  }

  stop(): void {
    const { running } = this;
    if (!running) return;
    this.running = undefined;
    this.scanner.stop();
    this.nextReview.clear();
    running.stop();
    this.advertiser.show(undefined);
  }

  /** This phone has something that its neighbours may lack. */
  heardNews(): void {
    this.stirredAt = this.newsAt = this.around.clock.uptime();
    this.fruitlessVisits = 0;
    this.scanner.replan();
    this.reviewSoon();
  }

  /** As for news, but a visit that moves no post says nothing of the others. */
  seekEveryone(): void {
    this.seekingUntil = this.around.clock.uptime() + SEEK_MS;
    this.heardNews();
  }

  /** Ends another link if that is what a new one takes, and one has had its turn. */
  makeRoom(): boolean {
    const links = this.links();
    if (links.length < MOST_LINKS) return true;
    const leaver = whoGivesWay(links);
    leaver?.stream.close();
    return leaver !== undefined;
  }

  linked(neighbour: Neighbour): void {
    neighbour.wantedSince = undefined;
    if (this.dialling === neighbour) this.connections.cancelDial();
    this.review();
  }

  /** For the first time on this link, both sides are up to date. */
  settled(neighbour: Neighbour, link: Link): void {
    neighbour.failures = 0;
    if (link.facts.role !== "initiator") return;
    const { sent, received, photosSent, photosReceived } =
      link.session!.status();
    const moved = sent + received + photosSent + photosReceived > 0;
    this.fruitlessVisits = moved ? 0 : this.fruitlessVisits + 1;
    this.visitedAt = this.around.clock.uptime();
  }

  unlinked(neighbour: Neighbour, link: Link, end: StreamEnd): void {
    const endedAt = this.around.clock.uptime();
    if (end === "version") neighbour.incompatible = true;
    else if (end === "done") neighbour.visit = { endedAt, finished: link.idle };
    else if (end !== "busy" && end !== "duplicate") {
      // Who knows what got through: it is a stranger again, once it is seen.
      neighbour.visit = undefined;
      if (neighbour.sighting) neighbour.sighting.at = -Infinity;
    }
    // A link that settles wipes the slate, so only a run of bad ones adds up.
    if (end !== "done" || !link.idle) this.rest(neighbour);
    if (!this.running) return;
    this.scanner.forgetSightings();
    this.nextReview.set(0, () => this.review());
  }

  private links(): Link[] {
    const open: Link[] = [];
    for (const { links } of this.neighbours.all)
      if (links.ble) open.push(links.ble);
    return open;
  }

  private listen(): Cancel {
    const stopConnections = this.connections.start();
    const unsubscribe = this.radios.central.subscribe((event) =>
      this.onScan(event),
    );
    return () => {
      unsubscribe();
      stopConnections();
    };
  }

  private onScan(event: CentralEvent): void {
    if (event.type === "scanFailed") this.scanner.failed(event.message);
    if (event.type !== "sighted") return;
    const token = event.advert ? tokenIn(event.advert) : undefined;
    if (token === this.running?.token) return;
    const { incompatible } = this.neighbours.sighted(event.address, token);
    // With no link, only another sighting can wake a pocketed iPhone to dial.
    if (!incompatible && this.links().length === 0)
      this.scanner.forgetSightings();
    this.around.onChange();
    this.reviewSoon();
  }

  /** Sightings and posts can come hundreds a second, so they share a review. */
  private reviewSoon(): void {
    if (this.running && !this.nextReview.isSet)
      this.nextReview.set(SHARED_REVIEW_MS, () => this.review());
  }

  private rest(neighbour: Neighbour): void {
    neighbour.restsUntil =
      this.around.clock.uptime() +
      retryDelayMs(++neighbour.failures, luck(this.around));
  }

  private review(): void {
    this.nextReview.clear();
    if (!this.running || this.dialling) return;
    const now = this.around.clock.uptime();
    const wanted = this.wanted(this.running, now);
    if (wanted.length === 0) return;
    const next = wanted.find(({ dueAt }) => dueAt <= now);
    if (next && this.makeRoom())
      return void this.dial(next.neighbour, next.address, next.reason);
    const waitMs = next
      ? WAIT_FOR_ROOM_MS
      : Math.min(WAIT_FOR_ROOM_MS, ...wanted.map(({ dueAt }) => dueAt - now));
    this.nextReview.set(Math.ceil(waitMs), () => this.review());
  }

  /** Who is worth a dial, the most pressing first. */
  private wanted({ token, conditions }: Running, now: number) {
    const self: Dialler = {
      token,
      isIphone: conditions.platform === "ios",
      advertising: conditions.canAdvertise && !this.advertiser.isFailing,
      links: this.links().length,
      newsAt: this.newsAt,
      fruitlessVisits: now < this.seekingUntil ? 0 : this.fruitlessVisits,
    };
    const earliest = this.visitedAt + dialGapMs(self);
    const wanted = this.neighbours.all.flatMap((neighbour) => {
      const { sighting, links, incompatible } = neighbour;
      if (!sighting || now - sighting.at > FRESH_SIGHTING_MS) return [];
      if (links.ble || incompatible) return [];
      const reason = reasonToDial(self, neighbour, now);
      neighbour.wantedSince = reason && (neighbour.wantedSince ?? now);
      if (!reason) return [];
      const dueAt = this.connections.isConnectedTo(sighting.address)
        ? Infinity
        : Math.max(
            earliest,
            neighbour.restsUntil,
            neighbour.wantedSince! + headStartMs(self, neighbour, reason),
          );
      return [{ neighbour, address: sighting.address, reason, dueAt }];
    });
    return wanted.sort(
      (a, b) =>
        DIAL_REASONS.indexOf(a.reason) - DIAL_REASONS.indexOf(b.reason) ||
        a.dueAt - b.dueAt,
    );
  }

  private async dial(
    neighbour: Neighbour,
    address: string,
    reason: DialReason,
  ): Promise<void> {
    this.dialling = neighbour;
    this.around.log.add(`dialling: ${reason}`);
    this.around.onChange();
    const connected = await this.connections.dial(neighbour, address);
    this.dialling = undefined;
    if (!connected && !neighbour.links.ble) {
      this.rest(neighbour);
      if (this.running) this.scanner.forgetSightings();
    }
    this.around.onChange();
    // The new link takes its place once the hellos have crossed.
    if (this.running)
      this.nextReview.set(connected ? WAIT_FOR_ROOM_MS : 0, () =>
        this.review(),
      );
  }
}
