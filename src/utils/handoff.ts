/** A handoff opens the checked rows at a retailer, one search at a time. */
import type { Retailer } from '../services/types';
import { buildSearchQuery, type BrandChoice } from './brandChoice';
import type { CartRow } from './cartRows';
import type { Lexicon } from './Lexicon';
import type { Quantity } from './quantities';
import { parseQuantity } from './quantityTotals';

/** A copy of a row, so that a later change to a recipe or the fridge does not move the position. */
export interface HandoffItem {
  key: string;
  name: string;
  query: string;
  purchase: Quantity[];
  packageSize: string;
  isOpened: boolean;
}

export interface Handoff {
  /** Also the id of its CartHandoff record. */
  id: string;
  retailer: Retailer;
  createdAt: string;
  items: HandoffItem[];
  /** The next item to open; `items.length` after the last one. */
  index: number;
}

export function toHandoffItem(
  { key, name, shopName, purchase }: CartRow,
  choice: BrandChoice | undefined,
): HandoffItem {
  return {
    key,
    name,
    query: buildSearchQuery(shopName, choice),
    purchase,
    packageSize: choice?.packageSize ?? '',
    isOpened: false,
  };
}

export function markCurrentItemOpened(handoff: Handoff): Handoff {
  return {
    ...handoff,
    items: handoff.items.map((item, index) =>
      index === handoff.index ? { ...item, isOpened: true } : item,
    ),
    index: handoff.index + 1,
  };
}

export function getOpenedItems({ items }: Handoff): HandoffItem[] {
  return items.filter(({ isOpened }) => isOpened);
}

/** Going back from the summary leads to the first item that is not opened, or else to the last item. */
export function findReturnIndex({ items }: Handoff): number {
  const index = items.findIndex(({ isOpened }) => !isOpened);
  return index >= 0 ? index : items.length - 1;
}

/** Whether `handoff` opens exactly these `items` at this `retailer`. */
export function isHandoffOf(
  handoff: Handoff,
  retailer: Retailer,
  items: HandoffItem[],
): boolean {
  const joinQueries = (list: HandoffItem[]) =>
    list.map(({ query }) => query).join('\n');
  return (
    handoff.retailer === retailer &&
    joinQueries(handoff.items) === joinQueries(items)
  );
}

/**
 * The chosen package, or else the needed weight or whole count. Returns null for a seasoning or a volume, because
 * nobody buys 5 g of salt or a spoon of oil.
 */
export function estimateBoughtQuantity(
  { key, purchase, packageSize }: HandoffItem,
  lexicon: Lexicon,
): Quantity | null {
  const packageQuantity = parseQuantity(packageSize, lexicon);
  const [need] = purchase;
  if (
    packageQuantity ||
    !need?.amount ||
    lexicon.getFood(key)?.category === 'sauce'
  ) {
    return packageQuantity;
  }
  const dimension = lexicon.findUnit(need.unit)?.dimension ?? 'count';
  if (dimension === 'count') {
    return { amount: Math.ceil(need.amount), unit: need.unit };
  }
  return dimension === 'mass' ? need : null;
}
