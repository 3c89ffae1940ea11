import { demand } from "../violation";
import { COST } from "../workMeter";
import { SYMBOL_WORDS, SymbolDecoder, SymbolEncoder } from "./codedSymbols";
import { shortIdsOf } from "./shortIds";
import type { Role } from "../../stream";
import type { WorkMeter } from "../workMeter";
import type { KeyWords, ShortIds } from "./shortIds";

export const MAX_SET_SIZE = 131_072;
/** The reply that asks for the next step. Any other is a count. */
const MORE = -1;
// About half a second of Bluetooth.
const LONG_WORDS = 2_400;

/** The comparison's own stream of 32-bit words, inside the link. */
export interface WordPipe {
  write(words: Int32Array): void;
  read(count: number): Promise<Int32Array>;
}

export interface ComparisonLink {
  role: Role;
  handshakeHash: Uint8Array;
  pipe: WordPipe;
  meter: WorkMeter;
  /** The sets differ widely, so the answer will be a while coming. */
  onLong(): void;
}

/**
 * How many symbols have been sent after each step. Both sides know the plan,
 * which ends where the plain list becomes the smaller.
 */
function planSteps(smaller: number, larger: number): number[] {
  const listWords = 2 * smaller;
  const steps: number[] = [];
  // The sizes show the least that can differ; equal sets need one symbol.
  let length = larger === smaller ? 1 : Math.ceil(1.5 * (larger - smaller));
  for (; length * SYMBOL_WORDS < listWords; length = Math.max(8, 2 * length))
    steps.push(length);
  return steps;
}

/** Resolves to the items that the neighbour lacks. */
export async function compareSets<Item extends KeyWords>(
  items: readonly Item[],
  link: ComparisonLink,
): Promise<Item[]> {
  const { pipe, meter } = link;
  const ours = items.length;
  pipe.write(Int32Array.of(ours));
  const ids = await shortIdsOf(items, link.handshakeHash, meter);
  const theirs = (await pipe.read(1))[0]!;
  demand(theirs >= 0 && theirs <= MAX_SET_SIZE, "an impossible set size");

  // The smaller set is the one described, so our own size bounds every step.
  const describes = ours === theirs ? link.role === "responder" : ours < theirs;
  const lacks = describes
    ? await describe(ids, planSteps(ours, theirs), link)
    : await decode(ids, theirs, planSteps(theirs, ours), link);
  const lacking: Item[] = [];
  await meter.each(items, COST.visit, (item, i) => {
    if (lacks(i)) lacking.push(item);
  });
  return lacking;
}

type Lacks = (index: number) => boolean;

function noteLength(words: number, link: ComparisonLink): void {
  if (words > LONG_WORDS) link.onLong();
}

async function describe(
  ids: ShortIds,
  steps: number[],
  link: ComparisonLink,
): Promise<Lacks> {
  const { pipe, meter } = link;
  const encoder = new SymbolEncoder(ids, meter);
  let reply = MORE;
  for (let step = 0; reply === MORE && step <= steps.length; step++) {
    const length = steps[step];
    noteLength(length ? length * SYMBOL_WORDS : ids.length, link);
    pipe.write(length ? await encoder.extendTo(length) : ids);
    reply = (await pipe.read(1))[0]!;
  }
  demand(reply >= 0 && reply <= ids.length / 2, "an impossible difference");
  // Half an id is enough here: a false match costs one declined offer.
  const words = await pipe.read(reply);
  const lacked = new Set<number>();
  await meter.inSlices(reply, COST.visit, (from, to) => {
    for (let i = from; i < to; i++) lacked.add(words[i]!);
  });
  return (index) => lacked.has(ids[2 * index]!);
}

async function decode(
  ids: ShortIds,
  theirCount: number,
  steps: number[],
  link: ComparisonLink,
): Promise<Lacks> {
  const { pipe, meter } = link;
  const decoder = new SymbolDecoder(ids, meter, steps.at(-1) ?? 0);
  for (const length of steps) {
    noteLength(length * SYMBOL_WORDS, link);
    const added = await decoder.extendTo(length);
    if (await decoder.absorb(await pipe.read(added.length))) {
      const differs = await settle(ids, decoder.difference, link);
      return (index) => differs[index] === 1;
    }
    pipe.write(Int32Array.of(MORE));
  }
  noteLength(2 * theirCount, link);
  const shared = await settle(ids, await pipe.read(2 * theirCount), link);
  return (index) => shared[index] === 0;
}

/** Tells the neighbour which of `others` we lack, and marks those we hold. */
async function settle(
  ids: ShortIds,
  others: ArrayLike<number>,
  { pipe, meter }: ComparisonLink,
): Promise<Uint8Array> {
  // Our ids by their first word, with a chain for those that share one.
  const count = ids.length / 2;
  const mask = 2 ** Math.ceil(Math.log2(count + 1)) - 1;
  const heads = new Int32Array(mask + 1).fill(-1);
  const chain = new Int32Array(count);
  await meter.inSlices(others.length && count, COST.mapping, (from, to) => {
    for (let i = from; i < to; i++) {
      const bucket = ids[2 * i]! & mask;
      chain[i] = heads[bucket]!;
      heads[bucket] = i;
    }
  });

  const held = new Uint8Array(count);
  const reply = [0];
  await meter.inSlices(others.length / 2, COST.visit, (from, to) => {
    for (let at = 2 * from; at < 2 * to; at += 2) {
      const low = others[at]!;
      let i = heads[low & mask]!;
      while (
        i >= 0 &&
        (ids[2 * i] !== low || ids[2 * i + 1] !== others[at + 1])
      )
        i = chain[i]!;
      if (i >= 0) held[i] = 1;
      else reply.push(low);
    }
  });
  reply[0] = reply.length - 1;
  pipe.write(new Int32Array(reply));
  return held;
}
