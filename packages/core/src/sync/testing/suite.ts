import { Author } from "../../testing";
import { OnlinePhones } from "./onlinePhones";
import { startStandIn } from "./standIn";
import type { StandIn } from "./standIn";

/** A fresh stand-in and phones for each test, and a safety key both trust. */
export class StandInSuite {
  readonly moderator = new Author();
  readonly phones = new OnlinePhones();
  private readonly standIns: StandIn[] = [];

  async server(): Promise<StandIn> {
    const standIn = await startStandIn([this.moderator.publicKey]);
    this.standIns.push(standIn);
    return standIn;
  }

  phone(server: StandIn, options: Parameters<OnlinePhones["add"]>[2] = {}) {
    const safetyKeys = [this.moderator.publicKey];
    return this.phones.add(server.url, "Amira", { safetyKeys, ...options });
  }

  async setUp(options?: Parameters<OnlinePhones["add"]>[2]) {
    const server = await this.server();
    return { server, ...(await this.phone(server, options)) };
  }

  readonly tearDown = async () => {
    await this.phones.stopAll();
    await Promise.all(this.standIns.splice(0).map((it) => it.close()));
  };
}
