import { PHOTO_LIMITS } from "../../../photos/attachable";
import { isWorthFetching } from "../travelRules";
import { demand } from "../violation";
import { Download } from "./download";
import { MAX_PHOTO_OFFERS } from "./photoSender";
import type { Cancel } from "../../../ports";
import type { Item } from "../catalogue";
import type { Link } from "../link";
import type { DownloadOutcome } from "./download";
import type { PhotoSource } from "./photoSources";
import type { Message } from "../wire/messages";

const TOLERATED_FORGERIES = 3;
/** Under this rate, a source gives way to another that has the photo. */
const SLOWEST_BYTES_PER_MS = 1;
const FIRST_PATIENCE_MS = 15_000;
/** A link that waits for a photo takes a turn at it, or it would seem stalled. */
const LONGEST_WAIT_MS = 10_000;

/** Chooses which of a neighbour's photos to fetch, one at a time. */
export class PhotoReceiver implements PhotoSource {
  /** Sizes by key, in the neighbour's order. */
  private readonly offers = new Map<string, number>();
  /** Offered before any post here named them. */
  private readonly early = new Map<string, number>();
  /** Opened or half fetched, to go before the rest. */
  private readonly preferred = new Set<string>();
  private opened?: string;
  /** The stored start came from someone else, and does not fit this source. */
  private restart?: string;
  private download?: Download;
  private offeredBytes = 0;
  private transferCount = 0;
  private forgeries = 0;
  private patienceMs = FIRST_PATIENCE_MS;
  private cancelPaceCheck?: Cancel;
  private cancelWait?: Cancel;

  constructor(
    private readonly link: Link,
    private readonly isAllowed: () => boolean,
  ) {}

  get fast(): boolean {
    return this.link.fast;
  }

  get isQuiet(): boolean {
    return !this.download && !this.isWaiting;
  }

  get bytesWaiting(): number {
    const fetched = this.download?.received ?? 0;
    return this.isAllowed() ? Math.max(0, this.offeredBytes - fetched) : 0;
  }

  /** Offered here, and coming over another link. */
  awaited(): Item[] {
    const { catalogue, photoSources } = this.link;
    return [...photoSources.downloading]
      .filter(([key, source]) => source !== this && this.offers.has(key))
      .flatMap(([key]) => catalogue.photo(key) ?? []);
  }

  onOffer({ key, total }: Message<"photoOffer">): void {
    demand(total <= PHOTO_LIMITS.bytes, "an impossible photo size");
    if (this.offers.size + this.early.size >= MAX_PHOTO_OFFERS) return;
    const item = this.link.catalogue.photo(key);
    if (item) this.consider(item, total);
    else this.early.set(key, total);
  }

  /** A post that names the photo has been stored. */
  onNamed(item: Item): void {
    const total = this.early.get(item.key);
    if (this.early.delete(item.key)) this.consider(item, total!);
  }

  /** Asked for even if it was not offered: it may have been evicted here. */
  onOpened(item: Item): void {
    this.opened = item.key;
    this.consider(item, this.offers.get(item.key) ?? 0);
    if (this.offers.has(item.key) && this.isFree(item.key))
      this.download?.stop();
  }

  onStart({ transfer, total }: Message<"photoStart">): void {
    if (this.download?.transfer === transfer) this.download.onStart(total);
  }

  onChunk({ transfer, bytes }: Message<"photoChunk">): void {
    if (this.download?.transfer === transfer) this.download.onChunk(bytes);
  }

  isReadyFor(key: string): boolean {
    return !this.download && this.isAllowed() && this.offers.has(key);
  }

  giveWay(): void {
    this.download?.stop();
  }

  /** Also stops the download once photos are no longer allowed. */
  advance(): void {
    this.startNext();
    if (this.isWaiting) return this.takeTurnLater();
    if (!this.cancelWait) return;
    this.cancelWait();
    this.cancelWait = undefined;
    this.link.wake();
  }

  private get isWaiting(): boolean {
    return (
      this.link.waitsForPhotos &&
      !this.download &&
      this.isAllowed() &&
      this.awaited().length > 0
    );
  }

  private takeTurnLater(): void {
    const { phone, photoSources } = this.link;
    this.cancelWait ??= phone.ports.clock.after(LONGEST_WAIT_MS, () => {
      this.cancelWait = undefined;
      photoSources.takeOver(this, () => true);
      this.link.wake();
    });
  }

  private startNext(): void {
    if (!this.isAllowed()) return this.download?.stop();
    if (this.download) return;
    const { phone, photoSources } = this.link;
    const item = this.choose();
    if (!item && this.fast) photoSources.takeOver(this, ({ fast }) => !fast);
    if (!item) return;
    const stored = phone.store.photos.progress(item.id)?.received ?? 0;
    photoSources.downloading.set(item.key, this);
    const download: Download = new Download(
      this.link,
      this.transferCount++,
      item,
      this.restart === item.key ? 0 : stored,
      (outcome) => this.finish(download, outcome),
    );
    this.restart = undefined;
    this.download = download;
    this.checkPaceLater(download);
  }

  private consider(item: Item, total: number): void {
    const { store } = this.link.phone;
    if (!isWorthFetching(store, item.id)) return;
    this.offeredBytes += total - (this.offers.get(item.key) ?? 0);
    this.offers.set(item.key, total);
    const wasOpened = store.posts
      .namingPhoto(item.id)
      .some((post) => post.opened);
    if (wasOpened || store.photos.progress(item.id))
      this.preferred.add(item.key);
    this.link.wake();
  }

  private drop(key: string): void {
    this.offeredBytes -= this.offers.get(key) ?? 0;
    this.offers.delete(key);
    this.preferred.delete(key);
  }

  private isFree(key: string): boolean {
    return !this.link.photoSources.downloading.has(key);
  }

  private choose(): Item | undefined {
    const { catalogue, phone } = this.link;
    const first = [this.opened ?? [], this.restart ?? []].flat();
    for (const keys of [first, this.preferred, this.offers.keys()]) {
      for (const key of keys) {
        if (!this.offers.has(key) || !this.isFree(key)) continue;
        const item = catalogue.photo(key);
        if (item && isWorthFetching(phone.store, item.id)) return item;
        this.drop(key);
      }
    }
    return undefined;
  }

  private checkPaceLater(download: Download): void {
    const { phone, photoSources } = this.link;
    const due = download.received + this.patienceMs * SLOWEST_BYTES_PER_MS;
    this.cancelPaceCheck = phone.ports.clock.after(this.patienceMs, () => {
      if (
        download.received >= due ||
        !photoSources.hasAnother(download.item.key)
      )
        return this.checkPaceLater(download);
      // Where every link is slow, turns grow until little is lost to changing.
      this.patienceMs *= 2;
      download.stop();
    });
  }

  private finish(download: Download, outcome: DownloadOutcome): void {
    const { counts, photoSources } = this.link;
    const { item, startOffset, transfer } = download;
    const stored = outcome === "stored";
    // A wrong hash after a resume may be the fault of whoever sent the start.
    const forged = outcome === "corrupt" && startOffset === 0;
    if (stored || forged || outcome === "unavailable") this.drop(item.key);
    else if (this.offers.has(item.key)) this.preferred.add(item.key);
    if (outcome === "otherSize") this.restart = item.key;
    if (stored) counts.photosReceived++;
    this.cancelPaceCheck?.();
    this.download = undefined;
    this.link.send({ type: "photoEnd", transfer, stored: +stored });
    photoSources.release(item.key, this);
    if (forged) this.forgeries++;
    demand(this.forgeries < TOLERATED_FORGERIES, "photos that were not signed");
  }
}
