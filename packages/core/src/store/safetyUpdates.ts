import { recordFromJson, recordToJson, Takedowns } from "../records";
import { Table } from "./table";
import type {
  RecordJson,
  SafetyBody,
  SignedRecord,
  Standing,
  Verified,
} from "../records";
import type { Vault } from "./vault";

export interface SafetyUpdate {
  id: string;
  body: SafetyBody;
  json: RecordJson;
}

/** Kept for good, also when the target has not arrived or has been eased. */
export class SafetyUpdates {
  private readonly table: Table<SafetyUpdate>;
  private readonly takedowns = new Takedowns();

  constructor(
    vault: Vault,
    private readonly onChange: () => void,
  ) {
    this.table = new Table(vault, "safety");
    for (const { body } of this.all()) this.takedowns.add(body);
  }

  all(): SafetyUpdate[] {
    return this.table.values();
  }

  record(id: string): SignedRecord | undefined {
    const update = this.table.get(id);
    return update && recordFromJson(update.json);
  }

  standingOf(post: { id: string; authorKey: string }): Standing {
    return this.takedowns.standingOf(post.id, post.authorKey);
  }

  /** Resolves to the ids of those that were new. */
  async add(updates: readonly Verified<"safety">[]): Promise<string[]> {
    const fresh = updates.filter(({ id }) => !this.table.get(id));
    if (fresh.length === 0) return [];
    await this.table.change(
      fresh.map(({ id, body, record }) => [
        id,
        { id, body, json: recordToJson(record) },
      ]),
    );
    for (const { body } of fresh) this.takedowns.add(body);
    this.onChange();
    return fresh.map(({ id }) => id);
  }
}
