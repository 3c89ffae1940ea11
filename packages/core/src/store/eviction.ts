import { HOUR_MS } from "./timeline";

/** When something was stored, in steady time, and which contact brought it. */
export interface Receipt {
  storedAt: number;
  contact: number;
}

export interface EvictionRules<Item> {
  isExpired(item: Item): boolean;
  wasOpened(item: Item): boolean;
  /** What the item costs against its cap. */
  weightOf(item: Item): number;
}

interface Pile<Part> {
  weight: number;
  parts: Part[];
}

function heaviest<P extends { weight: number }>(piles: P[]): P {
  return piles.reduce((best, pile) =>
    pile.weight >= best.weight ? pile : best,
  );
}

function pileUp<Item extends Receipt>(
  items: Item[],
  weightOf: (item: Item) => number,
): Pile<Pile<Item>>[] {
  const hours = new Map<number, Map<number, Pile<Item>>>();
  for (const item of items) {
    const hour = Math.floor(item.storedAt / HOUR_MS);
    let contacts = hours.get(hour);
    if (!contacts) hours.set(hour, (contacts = new Map()));
    let pile = contacts.get(item.contact);
    if (!pile) contacts.set(item.contact, (pile = { weight: 0, parts: [] }));
    pile.weight += weightOf(item);
    pile.parts.push(item);
  }
  return [...hours.values()].map((contacts) => {
    const parts = [...contacts.values()];
    return { parts, weight: parts.reduce((sum, pile) => sum + pile.weight, 0) };
  });
}

/** A flood is the heaviest pile, so it pushes out only itself. */
function* floodsFirst<Item extends Receipt>(
  items: Item[],
  weightOf: (item: Item) => number,
): Generator<Item> {
  const hours = pileUp(items, weightOf);
  for (let left = items.length; left > 0; left--) {
    const hour = heaviest(hours);
    const contact = heaviest(hour.parts);
    // A contact sends what matters most first, so its last goes first.
    const item = contact.parts.pop()!;
    contact.weight -= weightOf(item);
    hour.weight -= weightOf(item);
    yield item;
  }
}

/** Every item, in the order in which to give them up. Weights are positive. */
export function* evictionOrder<Item extends Receipt>(
  items: Iterable<Item>,
  { isExpired, wasOpened, weightOf }: EvictionRules<Item>,
): Generator<Item> {
  const tiers = [false, true].map(() => ({
    expired: [] as Item[],
    current: [] as Item[],
  }));
  for (const item of items) {
    const tier = tiers[wasOpened(item) ? 1 : 0]!;
    (isExpired(item) ? tier.expired : tier.current).push(item);
  }
  for (const { expired, current } of tiers) {
    yield* expired.sort((a, b) => a.storedAt - b.storedAt);
    yield* floodsFirst(current, weightOf);
  }
}
