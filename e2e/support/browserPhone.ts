import { toBase64 } from "@osf/core/bytes";
import { recordToJson } from "@osf/core/records";
import { toolsIn } from "./tools";
import type { SeedFacts } from "./inPage";
import type * as InPage from "./inPage";
import type { Demo } from "../../apps/cli/src/demo/demo";
import type { DemoPhone } from "../../apps/cli/src/demo/neighbourhood";
import type { Phone } from "@osf/core/phone";
import type { SignedRecord } from "@osf/core/records";
import type { Radio } from "@osf/simulator";
import type { JSHandle, Page } from "@playwright/test";

/** The app filling a page of its own, on the demo's simulated hardware. */
export class BrowserPhone {
  constructor(
    readonly page: Page,
    readonly hardware: DemoPhone,
    private readonly demo: Demo,
  ) {}

  get radio(): Radio {
    return this.hardware.radio;
  }

  /** Launches the app, or kills and relaunches it, at one of its routes. */
  async open(route = "/"): Promise<void> {
    const url = new URL(`/phone${route}`, this.demo.url);
    url.searchParams.set("phone", this.hardware.name);
    await this.page.goto(url.href);
  }

  setInternet(connected: boolean, { metered = false } = {}): void {
    this.hardware.setNetwork({ connected, metered });
  }

  setInRange(other: { radio: Radio }, inRange: boolean): void {
    this.demo.neighbourhood.setInRange(this.radio, other.radio, inRange);
  }

  /** Closes the app and runs `work` in the browser, on this phone's own core. */
  withCore<Result, Arg = undefined>(
    work: (phone: Phone, arg: Arg) => Result | Promise<Result>,
    arg?: Arg,
  ): Promise<Result> {
    return this.whileClosed(
      (phone) => phone.evaluate(work as never, arg) as Promise<Result>,
    );
  }

  /**
   * Closes the app and passes records through the gate, as from a neighbour.
   * Resolves to how many were accepted. Photos follow the posts that name them.
   */
  seed(
    records: readonly SignedRecord[],
    { photos = [], ...facts }: SeedFacts & { photos?: Uint8Array[] } = {},
  ): Promise<number> {
    const json = JSON.stringify(records.map(recordToJson));
    return this.whileClosed((phone, tools) =>
      tools.evaluate(
        (tools, { phone, json, facts, photos }) =>
          tools.admit(phone, json, photos, facts),
        { phone, json, facts, photos: photos.map(toBase64) },
      ),
    );
  }

  /** All that the phone holds, decrypted, by `main/KEY`, `files/NAME` and so on. */
  async stored(): Promise<Map<string, Buffer>> {
    const tools = await toolsIn(this.page);
    const found = await tools.evaluate(
      (tools, name) => tools.readEverything(name),
      this.hardware.name,
    );
    return new Map(
      Object.entries(found).map(([key, value]) => [
        key,
        Buffer.from(value, "base64"),
      ]),
    );
  }

  /** The same as one text, keys included, to search. */
  async storedText(): Promise<string> {
    return [...(await this.stored())]
      .map(([key, value]) => `${key} ${value}`)
      .join("\n");
  }

  private async whileClosed<Result>(
    work: (
      phone: JSHandle<Phone>,
      tools: JSHandle<typeof InPage>,
    ) => Promise<Result>,
  ): Promise<Result> {
    // Any page of the same origin that is not the app.
    await this.page.goto(`${this.demo.url}/demo/switches`);
    const tools = await toolsIn(this.page);
    const phone = await tools.evaluateHandle(
      (tools, { name, key }) => tools.open(name, [key]),
      {
        name: this.hardware.name,
        key: this.demo.backend.safetyKey,
      },
    );
    const result = await work(phone, tools);
    await phone.evaluate((phone) => phone.close());
    return result;
  }
}
