import { Fifo } from "../fifo";
import { mayTravel } from "../travelRules";
import { MAX_FRAME_MESSAGES } from "../wire/messages";
import { fitWindow, SMALLEST_WINDOW } from "./photoWindow";
import type { Item } from "../catalogue";
import type { Link } from "../link";
import type { Bulk } from "../outbox";
import type { Message } from "../wire/messages";

export const MAX_PHOTO_OFFERS = 20_000;
const LARGEST_CHUNK = 8_192;

interface Upload {
  transfer: number;
  item: Item;
  /** Undefined while it is read from disk. */
  bytes?: Uint8Array;
  sent: number;
  acknowledged: number;
  /** When the chunk that ends at each offset was written. */
  writtenAt: Map<number, number>;
}

/** Offers photos, and sends the one that is pulled in chunks. */
export class PhotoSender {
  private readonly announced = new Fifo<Item>(MAX_PHOTO_OFFERS);
  private readonly backlog = new Fifo<Item>(MAX_PHOTO_OFFERS);
  private upload?: Upload;
  private window = SMALLEST_WINDOW;
  private offeredBytes = 0;
  private reading = false;

  constructor(
    private readonly link: Link,
    private readonly isAllowed: () => boolean,
  ) {}

  get isQuiet(): boolean {
    const queued = this.announced.length + this.backlog.length;
    return !this.upload && (queued === 0 || !this.isAllowed());
  }

  get bytesWaiting(): number {
    const { upload } = this;
    const current = upload?.bytes
      ? upload.bytes.length - upload.acknowledged
      : 0;
    return this.isAllowed() ? current + this.offeredBytes : 0;
  }

  announce(item: Item): void {
    this.announced.push(item);
  }

  offerBacklog(items: Item[]): void {
    this.backlog.replace(items);
  }

  /** The neighbour wants none of what is left. */
  onIdle(): void {
    if (this.isAllowed()) this.offeredBytes = 0;
  }

  nextOffers(): Bulk | undefined {
    const { store } = this.link.phone;
    const messages: Message[] = [];
    while (this.isAllowed() && messages.length < MAX_FRAME_MESSAGES) {
      const item = this.announced.shift() ?? this.backlog.shift();
      if (!item) break;
      if (!mayTravel(store, item)) continue;
      const total = store.photos.held(item.id)!.bytes;
      this.offeredBytes += total;
      messages.push({ type: "photoOffer", key: item.key, total });
    }
    return messages.length > 0 ? { messages } : undefined;
  }

  nextChunk(): Bulk | undefined {
    const { upload } = this;
    if (!upload?.bytes || upload.sent >= upload.bytes.length) return undefined;
    const { transfer, bytes, sent } = upload;
    if (!this.maySend(upload.item))
      return { messages: [this.refuse(transfer)] };
    if (sent - upload.acknowledged >= this.window) return undefined;
    const size = Math.min(LARGEST_CHUNK, this.window >> 2);
    upload.sent = Math.min(bytes.length, sent + size);
    upload.writtenAt.set(upload.sent, this.link.phone.ports.clock.uptime());
    const chunk = bytes.subarray(sent, upload.sent);
    return { messages: [{ type: "photoChunk", transfer, bytes: chunk }] };
  }

  onPull({ transfer, key, offset }: Message<"photoPull">): void {
    const item = this.link.catalogue.photo(key);
    if (!item || !this.maySend(item))
      return this.link.send(this.refuse(transfer));
    const writtenAt = new Map<number, number>();
    this.upload = {
      transfer,
      item,
      sent: offset,
      acknowledged: offset,
      writtenAt,
    };
    if (!this.reading) this.link.track(this.readPulled());
  }

  onAck({ transfer, offset }: Message<"photoAck">): void {
    const { upload } = this;
    const writtenAt = upload?.writtenAt.get(offset);
    if (upload?.transfer !== transfer || writtenAt === undefined) return;
    upload.acknowledged = offset;
    const tookMs = this.link.phone.ports.clock.uptime() - writtenAt;
    this.window = fitWindow(this.window, tookMs);
  }

  onEnd({ transfer, stored }: Message<"photoEnd">): void {
    if (this.upload?.transfer !== transfer) return;
    if (stored) this.link.counts.photosSent++;
    else this.offeredBytes += this.upload.bytes?.length ?? 0;
    this.upload = undefined;
  }

  private maySend(item: Item): boolean {
    return this.isAllowed() && mayTravel(this.link.phone.store, item);
  }

  private refuse(transfer: number): Message {
    this.upload = undefined;
    return { type: "photoStart", transfer, total: 0 };
  }

  /** One read at a time, however fast a neighbour changes its mind. */
  private async readPulled(): Promise<void> {
    this.reading = true;
    while (this.upload && !this.upload.bytes) {
      const { upload } = this;
      const bytes = await this.link.phone.store.photos.read(upload.item.id);
      if (this.upload !== upload) continue;
      const { transfer } = upload;
      if (!bytes) this.link.send(this.refuse(transfer));
      else
        this.link.send({ type: "photoStart", transfer, total: bytes.length });
      upload.bytes = bytes;
      this.offeredBytes = Math.max(0, this.offeredBytes - (bytes?.length ?? 0));
    }
    this.reading = false;
  }
}
