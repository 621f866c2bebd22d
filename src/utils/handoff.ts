/** A handoff opens the checked rows at a retailer, one search at a time. */
import type { Retailer } from '../services/types';
import { buildSearchQuery, type BrandChoice } from './brandChoice';
import type { CartRow } from './cartRows';
import type { Lexicon } from './Lexicon';
import { isMetricUnit, type Quantity } from './quantities';
import { parseQuantity, PIECE_SPELLING } from './quantityTotals';

const ONE_PIECE = { amount: 1, unit: PIECE_SPELLING };
const ONE_PACK = { amount: 1, unit: '팩' };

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
 * The chosen package, or else the needed weight, volume or whole count. Nobody buys 5 g of salt or a spoon of garlic, so
 * a seasoning is one piece, and any other need is one pack: one piece of garlic would be a single clove.
 */
export function estimateBoughtQuantity(
  { key, purchase, packageSize }: HandoffItem,
  lexicon: Lexicon,
): { amount: number; unit: string } {
  const packageQuantity = parseQuantity(packageSize, lexicon);
  if (packageQuantity?.amount) {
    return { amount: packageQuantity.amount, unit: packageQuantity.unit };
  }
  const food = lexicon.getFood(key);
  if (food?.category === 'sauce') {
    return ONE_PIECE;
  }
  const [need] = purchase;
  if (need?.amount && purchase.length === 1) {
    const { amount, unit } = need;
    const dimension = lexicon.findUnit(unit)?.dimension ?? 'count';
    if (dimension === 'count') {
      return { amount: Math.ceil(amount), unit };
    }
    if (dimension === 'mass' || isMetricUnit(unit)) {
      return { amount, unit };
    }
  }
  return food ? ONE_PACK : ONE_PIECE;
}
