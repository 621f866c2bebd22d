import { useLanguage } from '../../hooks/useLanguage';
import { useLexicon } from '../../hooks/useLexicon';
import { getUnitName } from '../../utils/fridgeItems';

/** Translates a stored unit, which is spelled in the language that the item was saved in. An unknown unit is kept. */
export function useLocalUnit(): (unit: string) => string {
  const lexicon = useLexicon();
  const language = useLanguage();
  return unit => getUnitName(unit, lexicon, language) || unit;
}
