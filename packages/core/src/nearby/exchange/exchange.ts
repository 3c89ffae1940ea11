import { sleep } from "../../ports";
import { Catalogue } from "./catalogue";
import { LinkSession } from "./linkSession";
import { PhotoSources } from "./photos/photoSources";
import { Claims } from "./records/claims";
import { Renames } from "./renames";
import { isWorthFetching } from "./travelRules";
import { WorkMeter } from "./workMeter";
import type { Phone } from "../../phone";
import type { StoreEvents } from "../../store";
import type { ByteStream } from "../stream";
import type { ExchangeOptions, Session, SessionOptions } from "./api";
import type { Item } from "./catalogue";
import type { Shared } from "./link";
import type { Lane } from "./records/offerQueue";

/** A relayed post this young goes ahead of a link's backlog. */
const NEWS_MS = 10 * 60_000;

/** One phone's exchanges with its neighbours. */
export class Exchange {
  private readonly shared: Shared;
  private readonly renames: Renames;
  private readonly sessions = new Set<LinkSession>();
  private photos = true;
  private closed = false;

  constructor(
    private readonly phone: Phone,
    private readonly options: ExchangeOptions = {},
  ) {
    const { clock } = phone.ports;
    const meter = new WorkMeter(options.pause ?? (() => sleep(clock, 0)));
    const catalogue = new Catalogue(phone, meter);
    const claims = new Claims(clock, (key) => !!catalogue.record(key));
    const photoSources = new PhotoSources();
    this.shared = { phone, meter, catalogue, claims, photoSources };
    this.renames = new Renames(this.shared);
    phone.store.events.on("stored", this.onStored);
    phone.store.events.on("photoWanted", this.onPhotoWanted);
  }

  /** Starts exchanging over the stream, and closes it when the session ends. */
  attach(
    stream: ByteStream,
    {
      role,
      photos = true,
      fast = false,
      waitsForPhotos = false,
    }: SessionOptions,
  ): Session {
    const session = new LinkSession(this.shared, stream, {
      role,
      photos,
      fast,
      waitsForPhotos,
      envelopes: this.options.envelopes,
      phoneAllowsPhotos: () => this.photos,
    });
    this.sessions.add(session);
    void session.closed.then(() => this.sessions.delete(session));
    if (this.closed) session.close();
    else this.offerNames(session, this.renames.ownUnsent());
    return session;
  }

  /** Off is text only: no link sends or fetches photos. */
  setPhotos(allowed: boolean): void {
    this.photos = allowed;
    for (const session of this.sessions) session.applyPhotoSettings();
  }

  /** Missing, wanted, and not coming over any link. */
  needsSourceFor(photoHash: string): boolean {
    const { catalogue, photoSources } = this.shared;
    return (
      this.photos &&
      isWorthFetching(this.phone.store, photoHash) &&
      !photoSources.downloading.has(
        catalogue.add({ kind: "photo", id: photoHash }).key,
      )
    );
  }

  /** Ends every session. Resolves once what had arrived is stored. */
  async close(): Promise<void> {
    this.closed = true;
    this.phone.store.events.off("stored", this.onStored);
    this.phone.store.events.off("photoWanted", this.onPhotoWanted);
    const sessions = [...this.sessions];
    for (const session of sessions) session.close();
    await Promise.all(sessions.map((session) => session.closed));
  }

  private readonly onStored = ({ items, contact }: StoreEvents["stored"]) => {
    const { catalogue } = this.shared;
    if (!catalogue.isInUse) return;
    const added = items.map((item) => catalogue.add(item));
    const photos = added.flatMap((item) => this.photoOf(item) ?? []);
    void catalogue.prune();
    if (this.sessions.size === 0) return;

    const records = added
      .filter(({ kind }) => kind !== "photo" && kind !== "name")
      .map((item) => ({ item, lane: this.laneOf(item, contact) }));
    const names = this.renames.among(added);
    for (const session of this.sessions) {
      const { link, traffic } = session;
      for (const photo of photos) traffic.photosIn.onNamed(photo);
      if (link.contact === contact) continue;
      for (const { item, lane } of records)
        traffic.recordsOut.announce(item, lane);
      for (const photo of photos)
        if (this.phone.store.photos.held(photo.id))
          traffic.photosOut.announce(photo);
      if (names) this.offerNames(session, names);
      link.wake();
    }
  };

  private readonly onPhotoWanted = (id: string) => {
    const item = this.shared.catalogue.add({ kind: "photo", id });
    for (const { traffic } of this.sessions) traffic.photosIn.onOpened(item);
  };

  private offerNames({ link, traffic }: LinkSession, names: Promise<Item[]>) {
    link.track(
      names.then((items) =>
        items.forEach((item) => traffic.recordsOut.announce(item, "news")),
      ),
    );
  }

  /** The item itself, or the photo that a post names. */
  private photoOf(item: Item): Item | undefined {
    if (item.kind !== "post") return item.kind === "photo" ? item : undefined;
    const id = this.phone.store.posts.held(item.id)?.photoHash;
    return id ? this.shared.catalogue.add({ kind: "photo", id }) : undefined;
  }

  private laneOf({ kind, id }: Item, contact: number): Lane {
    const { posts } = this.phone.store;
    if (kind === "safety") return "safety";
    // Only what is written on this phone has no contact.
    if (contact === 0) return "own";
    const entry = posts.held(id);
    const isOld = entry && (entry.fromGlobal || posts.ageOf(entry) > NEWS_MS);
    return isOld ? "relayed" : "news";
  }
}
