import type { FridgeItem } from '../services/types';
import { identifyFood } from './foodIdentity';
import type { Lexicon } from './Lexicon';
import { sumQuantities } from './quantityTotals';

type Purchase = Pick<FridgeItem, 'name' | 'quantity' | 'unit'>;

/**
 * Returns the one of `items` that takes in `purchase`, with its new quantity, or undefined if `purchase` needs an item
 * of its own. An item with stock and an expiry date takes in nothing, because the date applies only to that stock.
 */
export function restockItem(
  items: readonly FridgeItem[],
  purchase: Purchase,
  lexicon: Lexicon,
): FridgeItem | undefined {
  const { key } = identifyFood(purchase, lexicon);
  const candidates = items.filter(
    item =>
      identifyFood(item, lexicon).key === key &&
      (item.quantity === 0 || item.expiresOn === null),
  );
  for (const item of candidates) {
    const [total, incompatibleTotal] = sumQuantities(
      [item, purchase].map(({ quantity, unit }) => ({
        amount: quantity,
        unit,
      })),
      lexicon,
    );
    if (total?.amount && !incompatibleTotal) {
      return {
        ...item,
        quantity: total.amount,
        unit: total.unit,
        expiresOn: null,
      };
    }
  }
  return undefined;
}
