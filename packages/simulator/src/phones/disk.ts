import { memoryStorage } from "@osf/core/ports";
import { COST } from "./costs";
import type { Thread } from "./thread";
import type { Random } from "../time/random";
import type { KeyValueStore, StoragePorts, Write } from "@osf/core/ports";

/** Outlives crashes. Writes take time, and a crash cuts one short. */
export class Disk {
  private readonly storage = memoryStorage();
  private underWay: { store: KeyValueStore; writes: readonly Write[] }[] = [];

  portsFor(thread: Thread): StoragePorts {
    const { stores, files, secrets } = this.storage;
    const slow = (store: KeyValueStore): KeyValueStore => ({
      ...store,
      write: async (writes) => {
        this.underWay.push({ store, writes });
        await thread.wait(COST.diskWrite);
        this.underWay.shift();
        await store.write(writes);
      },
    });
    return {
      secrets,
      stores: {
        ...stores,
        open: async (name) => slow(await stores.open(name)),
      },
      files: {
        ...files,
        write: async (name, bytes) => {
          await thread.wait(COST.diskWrite);
          await files.write(name, bytes);
        },
      },
    };
  }

  crash(random: Random): void {
    const [first] = this.underWay;
    this.underWay = [];
    void first?.store.write(
      first.writes.slice(0, random.below(first.writes.length + 1)),
    );
  }
}
