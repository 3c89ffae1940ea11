import { mayTravel } from "../travelRules";
import { demand } from "../violation";
import { batchEncoding } from "../wire/batch";
import { inMask } from "../wire/messages";
import { COST } from "../workMeter";
import { BatchBuilder } from "./batchBuilder";
import { OfferQueue, rankOf } from "./offerQueue";
import { PagePace } from "./pagePace";
import { PassTally } from "./passTally";
import { MAX_OPEN_PAGES, MAX_UNCONFIRMED_BATCHES } from "./windows";
import type { Item } from "../catalogue";
import type { Link } from "../link";
import type { Bulk } from "../outbox";
import type { OrderedOffers } from "./offerOrder";
import type { Lane } from "./offerQueue";
import type { Message } from "../wire/messages";

const GUESSED_SAFETY_UPDATES = 8;
const MAX_MENTIONED = 65_536;

interface Page {
  number: number;
  lane: Lane;
  items: Item[];
  offeredAt: number;
  /** What is still to be sent. Undefined until the neighbour has pulled. */
  unsent?: Item[];
  pulled?: number;
  /** Pulled, and not yet confirmed as stored. */
  uncounted: Set<Item>;
}

/** Offers records a page at a time, and sends those that are pulled. */
export class RecordSender {
  readonly tally: PassTally;
  private readonly queue = new OfferQueue();
  private readonly builder: BatchBuilder;
  private readonly pages = new Map<number, Page>();
  private readonly unconfirmed: { page: Page; last: boolean }[] = [];
  /** Keys that either side has offered, and so that need no offer now. */
  private readonly mentioned = new Set<string>();
  private readonly pace = new PagePace();
  private pageCount = 0;

  constructor(private readonly link: Link) {
    this.tally = new PassTally(link);
    this.builder = new BatchBuilder(link.phone.store);
  }

  get waiting(): number {
    let count = this.queue.length - this.queue.lane("guess").length;
    this.pages.forEach((page) => (count += page.uncounted.size));
    return count;
  }

  get isQuiet(): boolean {
    return this.pages.size === 0 && this.queue.length === 0;
  }

  get hasOffersQueued(): boolean {
    return this.queue.length > 0;
  }

  /** Some safety update has yet to be written. */
  get owesSafety(): boolean {
    return (
      this.queue.lane("safety").length > 0 ||
      [...this.pages.values()].some(
        ({ lane, unsent }) => lane === "safety" && unsent?.length !== 0,
      )
    );
  }

  announce(item: Item, lane: Lane): void {
    this.queue.lane(lane).push(item);
  }

  /** Offers our best while a long comparison runs, for as long as it is taken. */
  guess({ safety, records }: OrderedOffers): void {
    for (const item of safety.slice(0, GUESSED_SAFETY_UPDATES))
      this.announce(item, "safety");
    this.queue.lane("guess").replace(records);
  }

  offerBacklog({ safety, records }: OrderedOffers): void {
    for (const item of safety) this.announce(item, "safety");
    this.queue.lane("guess").replace([]);
    this.queue.lane("backlog").replace(records);
  }

  noteMentioned(keys: readonly string[]): void {
    if (this.mentioned.size > MAX_MENTIONED) this.mentioned.clear();
    for (const key of keys) this.mentioned.add(key);
  }

  /** Queues an offer for each page that the window has room for. */
  openPages(): void {
    const { clock } = this.link.phone.ports;
    for (let lane; (lane = this.queue.first());) {
      const urgent = rankOf(lane) <= rankOf("own");
      if (this.pages.size >= (urgent ? MAX_OPEN_PAGES : this.pace.openPages))
        return;
      const items = this.takeItems(lane);
      if (items.length === 0) return this.pauseBriefly();
      const number = this.pageCount++;
      const keys = items.map(({ key }) => key);
      this.noteMentioned(keys);
      this.link.send({ type: "offer", page: number, left: this.waiting, keys });
      const offeredAt = clock.uptime();
      const uncounted = new Set(items);
      this.pages.set(number, { number, lane, items, offeredAt, uncounted });
    }
  }

  nextBatch(onlyLane?: Lane): Bulk | undefined {
    if (this.unconfirmed.length >= MAX_UNCONFIRMED_BATCHES) return undefined;
    const page = [...this.pages.values()]
      .filter(
        ({ lane, unsent }) => unsent?.length && lane === (onlyLane ?? lane),
      )
      .sort(
        (a, b) => rankOf(a.lane) - rankOf(b.lane) || a.number - b.number,
      )[0];
    if (!page) return undefined;
    const batch = this.builder.take(page.unsent!);
    const last = page.unsent!.length === 0;
    this.unconfirmed.push({ page, last });
    const message = {
      type: "batch" as const,
      page: page.number,
      last: +last,
      bytes: new Uint8Array(0) as Uint8Array,
    };
    const complete = async () => {
      await this.link.meter.spent(batch.length * COST.readRecord);
      message.bytes = await this.link.meter.run(batchEncoding(batch));
    };
    return { messages: [message], complete };
  }

  onPull({ page: number, mask }: Message<"pull">): void {
    const page = this.pages.get(number);
    demand(page && !page.unsent, "a pull for nothing that was offered");
    page.unsent = inMask(page.items, mask);
    page.uncounted = new Set(page.unsent);
    page.pulled = page.unsent.length;
    if (page.unsent.length === 0) this.pages.delete(number);
    if (page.lane === "guess" && page.unsent.length < page.items.length / 4)
      this.queue.lane("guess").replace([]);
  }

  onStored({ mask }: Message<"stored">): void {
    const { phone } = this.link;
    const confirmed = this.unconfirmed.shift();
    demand(confirmed, "a confirmation of nothing");
    const { page, last } = confirmed;
    const postIds = inMask(page.items, mask)
      .filter((item) => page.uncounted.delete(item) && item.kind === "post")
      .map(({ id }) => id);
    this.tally.add(postIds);
    if (!last) return;
    this.pages.delete(page.number);
    const tookMs = phone.ports.clock.uptime() - page.offeredAt;
    this.pace.pageEnded(page.pulled!, tookMs);
  }

  onAgain({ keys }: Message<"again">): void {
    for (const key of keys) {
      const item = this.link.catalogue.record(key);
      if (item) this.announce(item, "again");
    }
  }

  private takeItems(lane: Lane): Item[] {
    const { store } = this.link.phone;
    return this.queue.take(
      lane,
      this.pace.keys,
      (item) =>
        (lane === "again" || !this.mentioned.has(item.key)) &&
        mayTravel(store, item),
    );
  }

  private pauseBriefly(): void {
    this.link.track(this.link.meter.spent(1_000 * COST.visit));
  }
}
