import { publishPost } from "@osf/core/compose";
import {
  Author,
  deliver,
  prose,
  simulationCrypto,
  testJpeg,
} from "@osf/core/testing";
import { World } from "../world";
import type { AirOptions } from "../air/air";
import type { SimulatedPhone } from "../phones/simulatedPhone";
import type { PhonePlan } from "../world";

export const FAR_AWAY = { x: 5000, y: 0 };
export const MINUTE = 60_000;

/** A world, with the few things that every story does in it. */
export class Scene extends World {
  private written = 0;

  constructor(options: AirOptions) {
    super(simulationCrypto(), options);
  }

  async addPhones<const Plans extends readonly PhonePlan[]>(plans: Plans) {
    const phones: SimulatedPhone[] = [];
    for (const plan of plans) phones.push(await this.addPhone(plan));
    return phones as { -readonly [Index in keyof Plans]: SimulatedPhone };
  }

  async discover(...phones: SimulatedPhone[]): Promise<void> {
    await this.clock.settle(
      Promise.all(phones.map(({ nearby }) => nearby.setDiscovery(true))),
    );
  }

  /** Needs the clock to be running; `publish` runs it. */
  startPublishing(author: SimulatedPhone, photoBytes = 0): Promise<string> {
    const photo = photoBytes
      ? testJpeg(photoBytes, (length) => this.random.bytes(length)).bytes
      : undefined;
    return publishPost(author.phone, { text: prose(this.written++), photo });
  }

  publish(author: SimulatedPhone, photoBytes = 0): Promise<string> {
    return this.clock.settle(this.startPublishing(author, photoBytes));
  }

  /** Gives a phone a backlog, each post by a different author. */
  async fill({ phone }: SimulatedPhone, count: number): Promise<void> {
    const records = Array.from({ length: count }, () =>
      new Author().post({ text: prose(this.written++) }),
    );
    await this.clock.settle(deliver(phone, records, { ageMs: 0 }));
  }

  /** Resolves to the time that it took, or to Infinity. */
  untilHeld(
    id: string,
    phones: SimulatedPhone[],
    limitMs = MINUTE,
  ): Promise<number> {
    return this.clock.runUntil(
      () => phones.every((phone) => holdsWhole(phone, id)),
      limitMs,
    );
  }

  /** Switches discovery on for two phones, and waits for an idle link. */
  async link(a: SimulatedPhone, b: SimulatedPhone): Promise<void> {
    await this.discover(a, b);
    const isUp = ({ nearby }: SimulatedPhone) =>
      nearby.state().peers[0]?.status === "upToDate";
    const tookMs = await this.clock.runUntil(
      () => isUp(a) && isUp(b),
      2 * MINUTE,
    );
    if (tookMs === Infinity) throw new Error("The phones never linked.");
  }
}

/** The post, and its photo if it has one. */
export function holdsWhole({ phone }: SimulatedPhone, id: string): boolean {
  const post = phone.store.posts.held(id);
  if (!post?.photoHash) return post !== undefined;
  return phone.store.photos.held(post.photoHash) !== undefined;
}
