import { createCipheriv } from "node:crypto";
import { createClock } from "@sinonjs/fake-timers";
import { toUtf8 } from "../../../bytes";
import { openPhone } from "../../../phone";
import { memoryStorage, sleep } from "../../../ports";
import { crypto, simulationCrypto, testJpeg } from "../../../testing";
import { Exchange } from "../exchange";
import { streamPair } from "./streamPair";
import type { Phone, PhoneOptions, PhonePorts } from "../../../phone";
import type { ClockPort, CryptoPort } from "../../../ports";
import type { PostBody } from "../../../records";
import type { ExchangeOptions, Session, SessionOptions } from "../api";
import type { StreamPair, StreamPairOptions } from "./streamPair";

export const BLUETOOTH = { bytesPerSecond: 20_000, roundTripMs: 90 };
export const START_DATE = Date.UTC(2027, 0, 6);

/** Real crypto, with seeded randomness and nothing on another thread. */
function repeatableCrypto(seed: number): CryptoPort {
  const key = crypto.sha256(toUtf8(String(seed)));
  const noise = createCipheriv("aes-256-ctr", key, new Uint8Array(16));
  return {
    ...simulationCrypto(),
    randomBytes: (length) => new Uint8Array(noise.update(Buffer.alloc(length))),
  };
}

export interface MemberOptions extends PhoneOptions, ExchangeOptions {
  name?: string;
  /** Added to the true date. */
  dateErrorMs?: number;
  ports?: Partial<PhonePorts>;
}

/** A phone with its exchange. */
export class Member {
  readonly exchange: Exchange;

  constructor(
    readonly phone: Phone,
    readonly options: MemberOptions,
  ) {
    this.exchange = new Exchange(phone, options);
  }

  get store() {
    return this.phone.store;
  }

  holds(id: string): boolean {
    return this.store.posts.held(id) !== undefined;
  }

  publish(fields: Partial<PostBody> = {}): Promise<string> {
    const { identity, ports } = this.phone;
    return identity.publish({
      areaLabel: null,
      authorKey: identity.publicKey!,
      createdAt: new Date(ports.clock.now()).toISOString(),
      links: [],
      photoHash: null,
      roomId: null,
      source: null,
      text: "Water is being handed out at the school.",
      ...fields,
    });
  }

  async publishPhoto(size: number) {
    const { bytes, hash } = testJpeg(size);
    const id = await this.store.photos.attach(bytes, (photoHash) =>
      this.publish({ photoHash }),
    );
    return { id: id!, hash, bytes };
  }
}

export interface Meeting {
  sessions: [Session, Session];
  pair: StreamPair;
}

/** Phones on one virtual clock, joined by streams in memory. */
export class Crowd {
  private readonly timers = createClock(0);
  readonly clock: ClockPort = {
    uptimeOrigin: "crowd",
    uptime: () => this.timers.now,
    now: () => START_DATE + this.timers.now,
    after: (delayMs, run) => {
      const timer = this.timers.setTimeout(run, Math.ceil(delayMs));
      return () => this.timers.clearTimeout(timer);
    },
  };
  readonly crypto: CryptoPort;
  /** For `MemberOptions.pause`: computing takes as long as on a phone. */
  readonly chargeComputing = (phoneMs: number) => sleep(this.clock, phoneMs);

  constructor(seed = 1) {
    this.crypto = repeatableCrypto(seed);
  }

  get pendingTimers(): number {
    return this.timers.countTimers();
  }

  async member(options: MemberOptions = {}): Promise<Member> {
    const now = () => this.clock.now() + (options.dateErrorMs ?? 0);
    const clock = { ...this.clock, now };
    const ports = {
      crypto: this.crypto,
      clock,
      ...memoryStorage(),
      ...options.ports,
    };
    const phone = await openPhone(ports, options);
    await phone.identity.create(options.name ?? "Tester");
    return new Member(phone, options);
  }

  members(count: number, options?: MemberOptions): Promise<Member[]> {
    return Promise.all(
      Array.from({ length: count }, () => this.member(options)),
    );
  }

  /** As after a kill: nothing more is saved, and the phone starts from its disk. */
  async restart(member: Member): Promise<Member> {
    await member.phone.close();
    void member.exchange.close();
    const { options, phone } = member;
    return new Member(await openPhone(phone.ports, options), options);
  }

  link(
    a: Member,
    b: Member,
    options: StreamPairOptions & Omit<SessionOptions, "role"> = BLUETOOTH,
  ): Meeting {
    const pair = streamPair(this.clock, options);
    const sessions: Meeting["sessions"] = [
      a.exchange.attach(pair.ends[0], { ...options, role: "initiator" }),
      b.exchange.attach(pair.ends[1], { ...options, role: "responder" }),
    ];
    return { sessions, pair };
  }

  /** Links two phones until both are done or the link ends, and parts them. */
  async meet(
    a: Member,
    b: Member,
    options?: StreamPairOptions,
  ): Promise<Meeting> {
    const meeting = this.link(a, b, options);
    await this.settle(meeting);
    meeting.pair.cut();
    await this.finish(
      Promise.all(meeting.sessions.map(({ closed }) => closed)),
    );
    return meeting;
  }

  /** Resolves to the virtual time that it took. */
  settle(...meetings: Meeting[]): Promise<number> {
    const sessions = meetings.flatMap((meeting) => meeting.sessions);
    return this.runUntil(() =>
      sessions.every((each) =>
        ["idle", "closed"].includes(each.status().phase),
      ),
    );
  }

  async finish<T>(work: Promise<T>): Promise<T> {
    let settled = false;
    const note = () => (settled = true);
    work.then(note, note);
    await this.runUntil(() => settled);
    return work;
  }

  async run(durationMs: number): Promise<void> {
    await this.finish(sleep(this.clock, durationMs));
  }

  /** Resolves to the virtual time that it took. */
  async runUntil(isDone: () => boolean): Promise<number> {
    const start = this.timers.now;
    for (;;) {
      await new Promise(setImmediate);
      if (isDone()) return this.timers.now - start;
      if (this.pendingTimers === 0) throw new Error("Nothing more can happen.");
      this.timers.next();
    }
  }
}
