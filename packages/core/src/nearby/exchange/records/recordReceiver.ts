import { equalBytes, toUtf8 } from "../../../bytes";
import { MAX_HOPS, WINDOW_MS } from "../../../store";
import { keyOf } from "../catalogue";
import { demand } from "../violation";
import { decodeBatch, RECORDS_PER_ITEM } from "../wire/batch";
import { maskOf, MAX_KEYS } from "../wire/messages";
import { COST } from "../workMeter";
import { MAX_OPEN_PAGES, MAX_UNCONFIRMED_BATCHES } from "./windows";
import type { Arrival } from "../../../store";
import type { Link } from "../link";
import type { Claimant } from "./claims";
import type { Carried } from "../wire/batch";
import type { Message } from "../wire/messages";

/** A neighbour is dropped once it has sent this many more bad records than good. */
const TOLERATED_REFUSALS = 500;
const MAX_RECORDS_LEFT = 200_000;
// Canonical JSON sorts `type` last, and escapes every quote in a post's text.
const ROOM_END = toUtf8(',"type":"room"}');

interface Page {
  keys: string[];
  pulled: string[];
  /** How many more records may come. */
  allowance: number;
}

/**
 * No honest phone sends these. Storing one would let a neighbour stop a post
 * here for good, since a later, honest copy would be known already.
 */
function isPastTravelling({ record, post, ageSeconds = 0 }: Carried): boolean {
  if ((post?.hops ?? 0) >= MAX_HOPS) return true;
  // Told from the bytes, since a neighbour can mark a post as anything.
  const isRoom = equalBytes(record.signed.subarray(-ROOM_END.length), ROOM_END);
  return !isRoom && ageSeconds * 1000 > WINDOW_MS;
}

function arrivalOf({ record, post, ageSeconds = 0 }: Carried): Arrival {
  return {
    record,
    hops: (post?.hops ?? 0) + 1,
    ageMs: ageSeconds * 1000,
    fromGlobal: post?.fromGlobal,
  };
}

/** Pulls what is offered and missing, and hands it to the gate. */
export class RecordReceiver implements Claimant {
  private readonly pages = new Map<number, Page>();
  private readonly fetching = new Set<string>();
  /** Offered here while another link was fetching it. */
  private readonly deferred = new Set<string>();
  private unconfirmed = 0;
  private leftThere = 0;
  private refusalsLeft = TOLERATED_REFUSALS;

  constructor(private readonly link: Link) {}

  get waiting(): number {
    return this.leftThere + this.fetching.size + this.deferred.size;
  }

  get isQuiet(): boolean {
    return this.pages.size === 0 && this.deferred.size === 0;
  }

  onDone(): void {
    this.leftThere = 0;
  }

  onOffer({ page, left, keys }: Message<"offer">): void {
    const { catalogue, claims } = this.link;
    demand(
      this.pages.size < MAX_OPEN_PAGES && !this.pages.has(page),
      "more offers than it may have open",
    );
    this.leftThere = Math.min(left, MAX_RECORDS_LEFT);
    const pulled: string[] = [];
    const mask = maskOf(keys, (key) => {
      if (catalogue.record(key) || this.fetching.has(key)) return false;
      const ours = claims.take(key, this);
      (ours ? this.fetching : this.deferred).add(key);
      if (ours) pulled.push(key);
      return ours;
    });
    const allowance = pulled.length * RECORDS_PER_ITEM;
    if (mask > 0) this.pages.set(page, { keys, pulled, allowance });
    this.link.send({ type: "pull", page, mask });
  }

  /** Resolves once the batch is with the gate; storing it goes on meanwhile. */
  async onBatch({
    page: number,
    last,
    bytes,
  }: Message<"batch">): Promise<void> {
    const { meter } = this.link;
    const page = this.pages.get(number);
    demand(page, "records that were not asked for");
    demand(
      ++this.unconfirmed <= MAX_UNCONFIRMED_BATCHES,
      "more batches than it may have open",
    );
    const batch = decodeBatch(bytes);
    page.allowance -= Math.max(1, batch.length);
    demand(page.allowance >= 0, "more records than were asked for");
    if (last) this.pages.delete(number);
    const inflated = batch.reduce(
      (sum, { record }) => sum + record.signed.length,
      0,
    );
    await meter.spent(
      inflated * COST.inflateByte + batch.length * COST.admitRecord,
    );
    this.link.track(this.store(batch, page, last !== 0));
  }

  waitEnded(keys: string[]): void {
    for (const key of keys) this.deferred.delete(key);
    const missing = keys.filter((key) => !this.link.catalogue.record(key));
    while (missing.length > 0)
      this.link.send({ type: "again", keys: missing.splice(0, MAX_KEYS) });
    this.link.wake();
  }

  private async store(batch: Carried[], page: Page, last: boolean) {
    const { claims, contact, counts, phone } = this.link;
    const refused = batch.filter(isPastTravelling);
    const checked = batch.filter((carried) => !isPastTravelling(carried));
    const verdicts = await phone.intake.admit(checked.map(arrivalOf), {
      origin: "nearby",
      contact,
    });

    const stored = new Set<string>();
    verdicts.forEach((verdict, i) => {
      if (verdict.status === "rejected") refused.push(checked[i]!);
      if (verdict.status !== "accepted") return;
      stored.add(keyOf(verdict.id));
      if (verdict.kind === "post") counts.received++;
    });
    counts.rejected += refused.filter(({ post }) => post).length;
    this.refusalsLeft += stored.size - refused.length;
    this.unconfirmed--;
    const mask = maskOf(page.keys, (key) => stored.has(key));
    this.link.send({ type: "stored", mask });
    if (last) {
      for (const key of page.pulled) this.fetching.delete(key);
      claims.release(page.pulled, this);
    }
    demand(this.refusalsLeft > 0, "little but records that do not verify");
  }
}
