import { jsonWrite } from "./vault";
import type { Vault } from "./vault";

/**
 * JSON values under one prefix of a vault, read on first use. Memory changes
 * only after the disk has, so nothing shown as stored can be lost.
 */
export class Table<Value> {
  private readonly cache = new Map<string, Value>();
  private listed?: Set<string>;
  private readonly prefix: string;

  constructor(
    private readonly vault: Vault,
    name: string,
    private readonly onChange: () => void = () => {},
  ) {
    this.prefix = `${name}/`;
  }

  get(key: string): Value | undefined {
    if (this.listed && !this.listed.has(key)) return undefined;
    if (this.cache.has(key)) return this.cache.get(key);
    const value = this.vault.getJson<Value>(this.prefix + key);
    // Misses are not kept: strangers' posts name keys without end.
    if (value !== undefined) this.cache.set(key, value);
    return value;
  }

  keys(): ReadonlySet<string> {
    this.listed ??= new Set(
      this.vault.keys(this.prefix).map((key) => key.slice(this.prefix.length)),
    );
    return this.listed;
  }

  values(): Value[] {
    return [...this.keys()].flatMap((key) => this.get(key) ?? []);
  }

  set(key: string, value: Value): Promise<void> {
    return this.change([[key, value]]);
  }

  remove(key: string): Promise<void> {
    return this.change([[key, undefined]]);
  }

  /** An undefined value removes its key. */
  async change(
    changes: readonly (readonly [string, Value | undefined])[],
  ): Promise<void> {
    if (changes.length === 0) return;
    await this.vault.write(
      changes.map(([key, value]) => jsonWrite(this.prefix + key, value)),
    );
    for (const [key, value] of changes) {
      if (value === undefined) {
        this.cache.delete(key);
        this.listed?.delete(key);
      } else {
        this.cache.set(key, value);
        this.listed?.add(key);
      }
    }
    this.onChange();
  }
}
