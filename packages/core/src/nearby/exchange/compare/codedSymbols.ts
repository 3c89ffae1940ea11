// A rateless invertible Bloom lookup table (Yang, Gilad and Alizadeh, 2024).
// A symbol is the XOR of the ids that map to it and of their checksums. It has
// no count: whoever decodes can look up which side an id came from.
import { COST } from "../workMeter";
import type { WorkMeter } from "../workMeter";
import type { ShortIds } from "./shortIds";

export const SYMBOL_WORDS = 3;
const BEYOND = 1 << 24;

/** MurmurHash3's finaliser. */
function mix(word: number): number {
  word = Math.imul(word ^ (word >>> 16), 0x85ebca6b);
  word = Math.imul(word ^ (word >>> 13), 0xc2b2ae35);
  return word ^ (word >>> 16);
}

function checksum(low: number, high: number): number {
  return mix(high ^ mix(low ^ 0x9e3779b9));
}

// Each id's progress through its symbols.
const [LOW, HIGH, CHECK, RANDOM, NEXT, STRIDE] = [0, 1, 2, 3, 4, 5];

/** Ids, each of which maps to symbol `i` with a chance of 1 / (1 + i / 2). */
class Walkers {
  count = 0;
  private readonly state: Int32Array;

  constructor(capacity: number) {
    this.state = new Int32Array(capacity * STRIDE);
  }

  add(low: number, high: number): void {
    const { state } = this;
    const at = this.count++ * STRIDE;
    state[at + LOW] = low;
    state[at + HIGH] = high;
    state[at + CHECK] = checksum(low, high);
    state[at + RANDOM] = low || 1;
  }

  /** Toggles some ids in all the symbols that they have not yet reached. */
  advance(
    from: number,
    to: number,
    symbols: Int32Array,
    touched?: number[],
  ): void {
    const { state } = this;
    const { sqrt } = Math;
    const end = symbols.length / SYMBOL_WORDS;
    for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
      let index = state[at + NEXT]!;
      if (index >= end) continue;
      const low = state[at + LOW]!;
      const high = state[at + HIGH]!;
      const check = state[at + CHECK]!;
      let random = state[at + RANDOM]!;
      do {
        const cell = index * SYMBOL_WORDS;
        symbols[cell]! ^= low;
        symbols[cell + 1]! ^= high;
        symbols[cell + 2]! ^= check;
        if (touched) touched.push(cell);
        random ^= random << 13;
        random ^= random >>> 17;
        random ^= random << 5;
        const gap = (index + 1.5) * (65536 / sqrt(random >>> 0) - 1);
        index = gap < BEYOND ? index + (gap | 0) + 1 : BEYOND;
      } while (index < end);
      state[at + RANDOM] = random;
      state[at + NEXT] = index;
    }
  }
}

/** The endless sequence of one set's symbols, computed as far as needed. */
export class SymbolEncoder {
  symbols = new Int32Array(0);
  private readonly walkers: Walkers;

  constructor(
    private readonly ids: ShortIds,
    protected readonly meter: WorkMeter,
  ) {
    this.walkers = new Walkers(ids.length / 2);
  }

  get length(): number {
    return this.symbols.length / SYMBOL_WORDS;
  }

  /** Resolves to the words of the symbols that were added. */
  async extendTo(length: number): Promise<Int32Array> {
    const { ids, walkers } = this;
    const before = this.symbols;
    const mappingsEach = 1 + 2 * Math.log((length + 2) / (this.length + 2));
    const symbols = new Int32Array(length * SYMBOL_WORDS);
    symbols.set(before);
    this.symbols = symbols;
    await this.meter.inSlices(
      ids.length / 2,
      mappingsEach * COST.mapping,
      (from, to) => {
        for (let i = walkers.count; i < to; i++)
          walkers.add(ids[2 * i]!, ids[2 * i + 1]!);
        walkers.advance(from, to, symbols);
      },
    );
    return symbols.subarray(before.length);
  }
}

const PEEL_COST = 24 * COST.mapping;
const CELLS_BETWEEN_PAUSES = 512;

/** Cancels a neighbour's symbols against our own, and reads what is left. */
export class SymbolDecoder extends SymbolEncoder {
  /** Pairs of words: the ids that only one side holds. */
  readonly difference: number[] = [];
  private readonly found: Walkers;

  constructor(ids: ShortIds, meter: WorkMeter, mostSymbols: number) {
    super(ids, meter);
    this.found = new Walkers(mostSymbols);
  }

  /**
   * Takes the neighbour's words for the symbols that `extendTo` last added.
   * Resolves to true once the whole difference is known.
   */
  async absorb(theirs: Int32Array): Promise<boolean> {
    const { found, meter, symbols } = this;
    const start = symbols.length - theirs.length;
    const unchecked: number[] = [];
    await meter.inSlices(theirs.length, COST.mapping / 2, (from, to) => {
      for (let i = from; i < to; i++) {
        symbols[start + i]! ^= theirs[i]!;
        if (i % SYMBOL_WORDS === 0) unchecked.push(start + i);
      }
    });
    await meter.inSlices(found.count, 3 * COST.mapping, (from, to) =>
      found.advance(from, to, symbols),
    );
    // Each true id empties a symbol, so forged ones cannot keep this going.
    while (unchecked.length > 0 && found.count < this.length) {
      const before = found.count;
      this.peel(unchecked);
      await meter.spent(
        CELLS_BETWEEN_PAUSES * COST.mapping +
          (found.count - before) * PEEL_COST,
      );
    }
    // Every id maps to the first symbol.
    return (symbols[0]! | symbols[1]! | symbols[2]!) === 0;
  }

  private peel(unchecked: number[]): void {
    const { found, symbols, length } = this;
    for (let i = 0; i < CELLS_BETWEEN_PAUSES && found.count < length; i++) {
      const cell = unchecked.pop();
      if (cell === undefined) return;
      const low = symbols[cell]!;
      const high = symbols[cell + 1]!;
      if (symbols[cell + 2] !== checksum(low, high)) continue;
      this.difference.push(low, high);
      found.add(low, high);
      found.advance(found.count - 1, found.count, symbols, unchecked);
    }
  }
}
