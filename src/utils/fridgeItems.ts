import type { Language } from '../i18n';
import type { Food, FridgeCategory, FridgeItem } from '../services/types';
import { getLocalName } from './foodSuggestions';
import type { Lexicon } from './Lexicon';
import { PIECE_SPELLING } from './quantityTotals';
import { sortByKey } from './sortByKey';
import { createTextMatcher } from './text';

export const FRIDGE_CATEGORIES: readonly FridgeCategory[] = [
  'produce',
  'meat',
  'dairy',
  'sauce',
  'other',
];

const FINE_UNIT_IDS = ['g', 'ml'];
const NO_EXPIRY_SORT_KEY = '9999-12-30';
const USED_UP_SORT_KEY = '9999-12-31';

export type FridgeItemFields = Omit<FridgeItem, 'id' | 'updatedAt'>;

/** The initial quantity in a unit, and the step of the plus and minus buttons. */
export function getQuantityScale(spelling: string, lexicon: Lexicon) {
  return FINE_UNIT_IDS.includes(lexicon.findUnit(spelling)?.id ?? '')
    ? { initial: 500, step: 100 }
    : { initial: 1, step: 1 };
}

/** `spelling` may be a unit id. Empty if the lexicon lacks the unit. */
export function getUnitName(
  spelling: string,
  lexicon: Lexicon,
  language: Language,
): string {
  const unit = lexicon.findUnit(spelling);
  return unit ? getLocalName(unit, language) : '';
}

export function getItemDefaults(
  food: Food | undefined,
  lexicon: Lexicon,
  language: Language,
): Pick<FridgeItem, 'category' | 'quantity' | 'unit'> {
  const spelling = food?.defaultUnit ?? PIECE_SPELLING;
  return {
    category: food?.category ?? 'other',
    quantity: getQuantityScale(spelling, lexicon).initial,
    unit: getUnitName(spelling, lexicon, language),
  };
}

/** Matches an item's name, and the synonyms of its food. */
export function searchItems(
  items: readonly FridgeItem[],
  query: string,
  lexicon: Lexicon,
): FridgeItem[] {
  const matchesQuery = createTextMatcher(query);
  const queriedFood = lexicon.findFood(query);
  return items.filter(
    ({ name }) =>
      matchesQuery(name) ||
      (queriedFood && lexicon.findFood(name) === queriedFood),
  );
}

/** Each category that has items, followed by those items, the first to expire first and the used-up ones last. */
export function listByCategory(
  items: readonly FridgeItem[],
): (FridgeCategory | FridgeItem)[] {
  const sortedItems = sortByKey(
    items,
    ({ quantity, expiresOn, name }) =>
      (quantity === 0 ? USED_UP_SORT_KEY : (expiresOn ?? NO_EXPIRY_SORT_KEY)) +
      name.toLowerCase(),
  );
  return FRIDGE_CATEGORIES.flatMap(category => {
    const members = sortedItems.filter(item => item.category === category);
    return members.length > 0 ? [category, ...members] : [];
  });
}
