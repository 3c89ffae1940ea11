import { recordFromJson, recordToJson } from "../records";
import { Table } from "./table";
import type { RecordJson, SignedRecord, Verified } from "../records";
import type { Vault } from "./vault";

interface StoredName extends RecordJson {
  id: string;
  displayName: string;
  updatedAt: string;
}

/** The id breaks a tie, so that every phone settles on the same name. */
export function isNewerName(
  name: { id: string; updatedAt: string },
  held: { id: string; updatedAt: string } | undefined,
): boolean {
  return !held || name.updatedAt + name.id > held.updatedAt + held.id;
}

/** The newest signed name of each author. */
export class Names {
  private readonly table: Table<StoredName>;

  constructor(
    vault: Vault,
    private readonly options: {
      /** Past this many, names that nothing here needs are dropped. */
      cap: number;
      neededKeys(): Set<string>;
      onChange(): void;
    },
  ) {
    this.table = new Table(vault, "name", options.onChange);
  }

  get(
    authorKey: string,
  ): { id: string; displayName: string; updatedAt: string } | undefined {
    return this.table.get(authorKey);
  }

  record(authorKey: string): SignedRecord | undefined {
    const name = this.table.get(authorKey);
    return name && recordFromJson(name);
  }

  /** Resolves to those that were news. */
  async add(names: readonly Verified<"name">[]): Promise<Verified<"name">[]> {
    if (names.length === 0) return [];
    if (this.table.keys().size + names.length > this.options.cap)
      await this.dropUnneeded();
    const newest = new Map<string, StoredName>();
    const accepted: Verified<"name">[] = [];
    for (const name of names) {
      const { id, body, record } = name;
      const { authorKey, displayName, updatedAt } = body;
      if (
        !isNewerName(
          { id, updatedAt },
          newest.get(authorKey) ?? this.table.get(authorKey),
        )
      )
        continue;
      newest.set(authorKey, {
        id,
        displayName,
        updatedAt,
        ...recordToJson(record),
      });
      accepted.push(name);
    }
    await this.table.change([...newest]);
    return accepted;
  }

  private dropUnneeded(): Promise<void> {
    const needed = this.options.neededKeys();
    const unneeded = [...this.table.keys()].filter((key) => !needed.has(key));
    return this.table.change(unneeded.map((key) => [key, undefined]));
  }
}
