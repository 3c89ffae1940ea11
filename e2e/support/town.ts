import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Nearby } from "@osf/core/nearby/links";
import { testPhone } from "@osf/core/testing";
import { startDemo } from "../../apps/cli/src/demo/demo";
import { PHONE_NAMES } from "../../apps/cli/src/demo/neighbourhood";
import { BrowserPhone } from "./browserPhone";
import type { Demo } from "../../apps/cli/src/demo/demo";
import type { Phone } from "@osf/core/phone";
import type { Radio, RadioOptions } from "@osf/simulator";
import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
} from "@playwright/test";

const APP_DIR = join(__dirname, "../../apps/app/dist/web");
const LOCAL_ADDRESS = /^(blob:|data:|(http|ws):\/\/127\.0\.0\.1[:/])/;

export interface PhoneSetup {
  /** Gives the phone an identity. Left out, the app opens at onboarding. */
  name?: string;
  internet?: boolean;
  radio?: RadioOptions;
  browser?: BrowserContextOptions;
  /** False leaves the app closed, for a phone that is seeded first. */
  open?: boolean;
}

/** Core on Node with discovery on, which a test may make misbehave. */
export interface StandInPeer {
  phone: Phone;
  radio: Radio;
  nearby: Nearby;
}

/** One demo, with its own server and air, and the phones in it. */
export class Town {
  /** Uncaught errors and requests that would leave this machine. */
  readonly faults: string[] = [];
  private readonly cleanUps: (() => unknown)[] = [];

  private constructor(
    readonly demo: Demo,
    private readonly browser: Browser,
    readonly dataDir: string,
  ) {}

  static async start(browser: Browser): Promise<Town> {
    const dataDir = mkdtempSync(join(tmpdir(), "osf-e2e-"));
    const demo = await startDemo({ port: 0, dataDir, appDir: APP_DIR });
    return new Town(demo, browser, dataDir);
  }

  async addPhone({
    name,
    internet = false,
    radio,
    browser,
    open = true,
  }: PhoneSetup = {}): Promise<BrowserPhone> {
    const { neighbourhood } = this.demo;
    const letter = PHONE_NAMES.find(
      (letter) => !neighbourhood.phones.has(letter),
    )!;
    const hardware = neighbourhood.phone(letter, radio);
    const context = await this.newContext(browser);
    const phone = new BrowserPhone(
      await context.newPage(),
      hardware,
      this.demo,
    );
    phone.setInternet(internet);
    if (name)
      await phone.withCore((phone, name) => phone.identity.create(name), name);
    if (open) await phone.open();
    return phone;
  }

  /** `prepare` runs before the peer's radio comes on. */
  async addPeer(
    name: string,
    prepare?: (phone: Phone) => unknown,
  ): Promise<StandInPeer> {
    const { backend, neighbourhood } = this.demo;
    const phone = await testPhone(name, { safetyKeys: [backend.safetyKey] });
    await prepare?.(phone);
    const radio = neighbourhood.addRadio({ name });
    const nearby = new Nearby(phone, radio.boot());
    this.cleanUps.push(() => nearby.close());
    await nearby.setDiscovery(true);
    return { phone, radio, nearby };
  }

  async newContext(options?: BrowserContextOptions): Promise<BrowserContext> {
    const context = await this.browser.newContext(options);
    this.cleanUps.push(() => context.close());
    const checkAddress = (url: string) => {
      if (!LOCAL_ADDRESS.test(url)) this.faults.push(`Requested ${url}`);
    };
    return context
      .on("weberror", (fault) =>
        this.faults.push(`Uncaught ${fault.error().stack}`),
      )
      .on("request", (request) => checkAddress(request.url()))
      .on("page", (page) =>
        page.on("websocket", (socket) => checkAddress(socket.url())),
      );
  }

  async close(): Promise<void> {
    for (const cleanUp of this.cleanUps) await cleanUp();
    await this.demo.close();
    rmSync(this.dataDir, { recursive: true });
  }
}
