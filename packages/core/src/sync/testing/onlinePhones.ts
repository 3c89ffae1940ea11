import { createClock } from "@sinonjs/fake-timers";
import { readBody } from "../../records";
import { Author, testPhone } from "../../testing";
import { Online } from "../online";
import { until } from "./until";
import type { Phone, PhoneOptions } from "../../phone";
import type { ClockPort } from "../../ports";
import type { PostBody } from "../../records";
import type { OnlineOptions } from "../online";

export const WIFI = { connected: true, metered: false };
export const MOBILE_DATA = { connected: true, metered: true };
export const AIRPLANE_MODE = { connected: false, metered: false };

/** Timers fire only when told to, apart from those that just yield. */
function manualClock() {
  const fake = createClock(Date.now());
  const port: ClockPort = {
    now: () => fake.now,
    uptime: () => fake.now,
    uptimeOrigin: "manual",
    after(delayMs, run) {
      if (delayMs === 0) {
        const immediate = setImmediate(run);
        return () => clearImmediate(immediate);
      }
      const timer = fake.setTimeout(run, delayMs);
      return () => fake.clearTimeout(timer);
    },
  };
  return { fake, port };
}

const emptyPost = readBody<"post">(new Author().post());

/** Phones with an `Online` each, all stopped by `stopAll`. */
export class OnlinePhones {
  private readonly made: Online[] = [];

  /** Not started, so that it does only what it is asked. */
  async add(
    address: string | null,
    name = "Amira",
    options: PhoneOptions & Partial<OnlineOptions> = {},
  ) {
    const { fake: time, port: clock } = manualClock();
    const phone = await testPhone(name, { ...options, ports: { clock } });
    const online = this.attach(phone, { address, ...options });
    const post = (fields: Partial<PostBody> = {}) =>
      phone.identity.publish({
        ...emptyPost,
        authorKey: phone.identity.publicKey!,
        createdAt: new Date(time.tick(1)).toISOString(),
        ...fields,
      });
    const idle = () => until(() => !online.status().syncing);
    return {
      phone,
      online,
      time,
      key: phone.identity.publicKey!,
      post,
      postPhoto: (jpeg: Uint8Array) =>
        phone.store.photos.attach(jpeg, (photoHash) =>
          post({ photoHash }),
        ) as Promise<string>,
      stateOf: (id: string) => phone.feed.post(id)?.syncState,
      idle,
      /** Lets a second pass, and any sync that it set off finish. */
      async aMomentLater() {
        time.tick(1_000);
        await idle();
      },
    };
  }

  attach(phone: Phone, options: Partial<OnlineOptions>): Online {
    const online = new Online(phone, {
      address: null,
      httpsOnly: false,
      network: WIFI,
      ...options,
    });
    this.made.push(online);
    return online;
  }

  async stopAll(): Promise<void> {
    await Promise.all(this.made.splice(0).map((online) => online.stop()));
  }
}
