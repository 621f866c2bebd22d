import type { FridgeItem } from '../services/types';
import type { CalendarDate } from '../utils/dates';
import { createFridgeStock, type FridgeStock } from '../utils/fridgeStock';
import type { Lexicon } from '../utils/Lexicon';
import { useLexicon } from './useLexicon';
import { useRecords } from './useRecords';
import { useToday } from './useToday';

// The screens that call the hook share one index.
const cacheByItems = new WeakMap<
  readonly FridgeItem[],
  { lexicon: Lexicon; today: CalendarDate; stock: FridgeStock }
>();

/** Returns the same object until the fridge, the lexicon or the date changes. */
export function useFridgeStock(): FridgeStock {
  const items = useRecords('fridge-items');
  const lexicon = useLexicon();
  const today = useToday();
  const cached = cacheByItems.get(items);
  if (cached?.lexicon === lexicon && cached.today === today) {
    return cached.stock;
  }
  const stock = createFridgeStock(items, lexicon, today);
  cacheByItems.set(items, { lexicon, today, stock });
  return stock;
}
