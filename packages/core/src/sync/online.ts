import mitt from "mitt";
import pLimit from "p-limit";
import { jsonWrite } from "../store";
import { Account } from "./account";
import { cleanAddress } from "./address";
import { Api } from "./api";
import { Backoff } from "./backoff";
import { asFailure, failedWith, syncFailure } from "./failures";
import { Http } from "./http";
import { Ledger } from "./ledger";
import { RelayClient } from "./relayClient";
import { RemoteFeed } from "./remoteFeed";
import { Reports } from "./reports";
import { Syncer } from "./syncer";
import type { Failure } from "../failure";
import type { Phone } from "../phone";
import type { Cancel } from "../ports";
import type { StoreEvents } from "../store";
import type { Relay } from "./relay";
import type { SyncSummary } from "./syncer";

const SETTINGS_KEY = "sync/settings";
/** Lets a burst from a neighbour go up as one batch. */
const GATHER_MS = 500;
/** In a shutdown the network looks connected, and nothing says when it works. */
const LOOK_AGAIN = { firstMs: 5_000, longestMs: 300_000 };

export interface Network {
  connected: boolean;
  metered: boolean;
}

export interface OnlineOptions {
  /** The build's server, unless the user has chosen another. */
  address: string | null;
  httpsOnly: boolean;
  network: Network;
}

export interface OnlineStatus {
  /** Online means that our server answered the latest request. */
  state: "no_server" | "offline" | "online";
  address: string | null;
  syncing: boolean;
  /** Why the latest sync fell short. */
  failure: Failure | null;
  carriedPhotosOnMetered: boolean;
}

interface Settings {
  /** Null is a choice of no server; absent follows the build. */
  address?: string | null;
  carriedPhotosOnMetered?: boolean;
}

/** All that a phone does with a server, and when it does it. */
export class Online {
  readonly events = mitt<{ changed: void }>();
  readonly global: RemoteFeed;
  readonly account: Account;
  readonly reports: Reports;
  readonly relay: Relay;

  private readonly relayClient: RelayClient;
  private readonly ledger: Ledger;
  private readonly lookAgain: Backoff;
  private readonly roomFeeds = new Map<string, RemoteFeed>();
  private readonly running = new Set<Promise<unknown>>();
  private readonly changingServer = pLimit(1);
  private settings: Settings;
  private network: Network;
  private syncer?: Syncer;
  private started = false;
  private answered = false;
  private syncs = 0;
  private failure: Failure | null = null;
  private cancelPush?: Cancel;

  constructor(
    private readonly phone: Phone,
    private readonly options: OnlineOptions,
  ) {
    const { clock } = phone.ports;
    this.settings = phone.store.vault.getJson(SETTINGS_KEY) ?? {};
    this.network = options.network;
    this.ledger = new Ledger(phone.store);
    this.lookAgain = new Backoff(clock, LOOK_AGAIN);
    this.global = this.remoteFeed(null);
    this.account = new Account(
      phone,
      () => this.server().api,
      () => {
        this.aimRelay();
        this.changed();
      },
    );
    const usable = () =>
      this.started && this.network.connected ? this.syncer?.api : undefined;
    this.reports = new Reports(
      phone,
      {
        reachable: () => (this.answered ? this.syncer?.api : undefined),
        retryable: usable,
      },
      this.changed,
    );
    this.relay = this.relayClient = new RelayClient(clock, {
      onRefused: (token) => this.inBackground(() => this.account.expire(token)),
      onRegained: () => this.syncUnasked(),
    });
    this.connect();
  }

  status(): OnlineStatus {
    const reach = this.answered ? "online" : "offline";
    return {
      state: this.syncer ? reach : "no_server",
      address: this.syncer?.api.http.address ?? null,
      syncing: this.syncs > 0,
      failure: this.failure,
      carriedPhotosOnMetered: this.settings.carriedPhotosOnMetered ?? false,
    };
  }

  /** Syncs now, and from then on whenever there is a reason to. */
  start(): void {
    if (this.started) return;
    this.started = true;
    if (!this.syncer) this.connect();
    this.phone.store.events.on("stored", this.onStored);
    this.phone.store.events.on("photoWanted", this.onPhotoWanted);
    this.syncUnasked();
  }

  /** Once this resolves, nothing more is sent or stored. */
  async stop(): Promise<void> {
    this.started = false;
    this.phone.store.events.off("stored", this.onStored);
    this.phone.store.events.off("photoWanted", this.onPhotoWanted);
    await this.changingServer(() => this.disconnect());
  }

  setNetwork(network: Network): void {
    const before = this.network;
    this.network = network;
    if (!network.connected) {
      this.syncer?.api.http.interrupt();
      this.lookAgain.reset();
      this.aimRelay();
      this.setAnswered(false);
    } else if (!this.answered || (before.metered && !network.metered)) {
      this.lookAgain.reset();
      this.syncUnasked();
    }
  }

  /** An empty address means no server. */
  async setAddress(typed: string): Promise<void> {
    await this.moveTo(
      typed.trim() ? cleanAddress(typed, this.options.httpsOnly) : null,
    );
  }

  /** Goes back to the build's server. */
  restoreAddress(): Promise<void> {
    return this.moveTo(undefined);
  }

  async setCarriedPhotosOnMetered(allowed: boolean): Promise<void> {
    await this.save({ carriedPhotosOnMetered: allowed });
    if (allowed) this.syncUnasked();
  }

  /** A whole sync, to its end. Rejects with the first failure. */
  sync(): Promise<SyncSummary> {
    return this.pass((syncer) => syncer.full(true));
  }

  /** As `sync`, but resolves once Global is fresh; the rest carries on. */
  refresh(): Promise<void> {
    return new Promise<() => void>((resolve, reject) => {
      this.pass((syncer) => syncer.full(true, resolve)).catch(reject);
    }).then((throwAnyFailure) => throwAnyFailure());
  }

  /** Keeps the pages being read, and fetches no photos on a metered network. */
  syncUnasked(): void {
    if (this.started && this.network.connected)
      this.inBackground(() => this.pass((syncer) => syncer.full(false)));
  }

  /** Fetching a room's pages stores their posts, for the room's feed to show. */
  roomFeed(roomId: string): RemoteFeed {
    const feed = this.roomFeeds.get(roomId) ?? this.remoteFeed(roomId);
    this.roomFeeds.set(roomId, feed);
    return feed;
  }

  /** Resolves to whether the phone holds the post afterwards. */
  async fetchPost(id: string): Promise<boolean> {
    if (this.phone.store.posts.held(id)) return true;
    return this.using(({ downloads }) => downloads.post(id));
  }

  private readonly changed = () => this.events.emit("changed");

  private readonly onStored = ({ items }: StoreEvents["stored"]) => {
    for (const { kind, id } of items)
      if (kind === "photo") this.syncer?.posts.photoArrived(id);
    if (!this.answered && this.syncs === 0) return;
    this.cancelPush ??= this.phone.ports.clock.after(GATHER_MS, () => {
      this.cancelPush = undefined;
      this.inBackground(() => this.pass((syncer) => syncer.push(), false));
    });
  };

  private readonly onPhotoWanted = (hash: string) => {
    if (this.answered)
      this.inBackground(() =>
        this.using(({ downloads }) => downloads.photo(hash)),
      );
  };

  private remoteFeed(roomId: string | null): RemoteFeed {
    const fetchPage = async (cursor: string | null) => {
      const page = await this.using(({ downloads }) =>
        downloads.page(cursor, roomId),
      );
      // A sync fetches the photos of Global's first page itself.
      if (cursor || roomId)
        this.inBackground(() =>
          this.using(({ downloads }) => downloads.photosOf(page.ids)),
        );
      return page;
    };
    return new RemoteFeed(this.phone.store, fetchPage, this.changed);
  }

  private server(): Syncer {
    if (this.syncer) return this.syncer;
    throw syncFailure("no_server", "No server is set.");
  }

  private async using<T>(use: (syncer: Syncer) => Promise<T>): Promise<T> {
    const syncer = this.server();
    const work = syncer.ready().then(() => use(syncer));
    this.running.add(work);
    return work.finally(() => this.running.delete(work));
  }

  /** Failures show in `status`, or wait for the next sync. */
  private inBackground(work: () => Promise<unknown>): void {
    work().catch(() => {});
  }

  private async pass(
    run: (syncer: Syncer) => Promise<SyncSummary>,
    isFull = true,
  ): Promise<SyncSummary> {
    const syncer = this.server();
    this.syncs++;
    this.changed();
    if (isFull) this.aimRelay();
    try {
      const summary = await this.using(run);
      if (isFull) {
        this.failure = null;
        this.lookAgain.reset();
      }
      return summary;
    } catch (error) {
      if (syncer === this.syncer) this.failure = asFailure(error);
      if (failedWith(error, "rate_limited")) this.lookAgainLater();
      throw error;
    } finally {
      this.syncs--;
      this.changed();
    }
  }

  private lookAgainLater(): void {
    if (this.started && this.network.connected)
      this.lookAgain.schedule(() => this.syncUnasked());
  }

  private setAnswered(answered: boolean): void {
    if (!answered) this.lookAgainLater();
    if (answered === this.answered) return;
    this.answered = answered;
    this.changed();
  }

  private aimRelay(): void {
    const aimed = () =>
      this.started && this.network.connected ? this.status().address : null;
    const address = aimed();
    if (!address || !this.account.linked)
      return this.relayClient.aim(undefined);
    this.inBackground(async () => {
      const token = await this.account.tokenFor(address);
      if (token && address === aimed() && this.account.linked)
        this.relayClient.aim({ address, token });
    });
  }

  private moveTo(address: string | null | undefined): Promise<void> {
    return this.changingServer(async () => {
      await this.save({ address });
      await this.disconnect();
      this.connect();
      this.changed();
      await this.syncer?.ready();
      this.syncUnasked();
    });
  }

  private connect(): void {
    const { address: typed = this.options.address } = this.settings;
    if (!typed) return;
    const address = cleanAddress(typed, this.options.httpsOnly);
    const http = new Http(address, this.phone.ports.clock, {
      hasNetwork: () => this.network.connected,
      onAnswer: (answered) => this.setAnswered(answered),
    });
    this.syncer = new Syncer(this.phone, new Api(http), this.ledger, {
      global: this.global,
      account: this.account,
      reports: this.reports,
      mayCarryPhotos: () =>
        !this.network.metered || this.status().carriedPhotosOnMetered,
    });
  }

  private async disconnect(): Promise<void> {
    this.syncer?.api.http.close();
    this.syncer = undefined;
    this.answered = false;
    this.failure = null;
    this.relayClient.aim(undefined);
    this.lookAgain.reset();
    this.reports.cancelRetries();
    this.cancelPush?.();
    this.cancelPush = undefined;
    await Promise.allSettled(this.running);
    for (const feed of [this.global, ...this.roomFeeds.values()]) feed.clear();
  }

  private async save(change: Settings): Promise<void> {
    const settings = { ...this.settings, ...change };
    await this.phone.store.vault.write([jsonWrite(SETTINGS_KEY, settings)]);
    this.settings = settings;
    this.changed();
  }
}
