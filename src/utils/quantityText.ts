/** Quantities as the user reads them, with their units in the app's language. */
import type { Language } from '../i18n';
import { getLocalName } from './foodSuggestions';
import type { Lexicon } from './Lexicon';
import { formatQuantity, type Quantity } from './quantities';
import { PIECE_SPELLING } from './quantityTotals';

const HANGUL_PATTERN = /[가-힣]/;
/** An abbreviation, such as tbsp or lb, has no vowel and no plural. */
const VOWEL_PATTERN = /[aeiou]/;
/** Counts slices and leaves as well as sheets, so only "piece" translates it for every food. */
const FLAT_PIECE_SPELLING = '장';

/** Returns `spelling` itself if it is already in `language`, or if the lexicon lacks it. */
function translateUnit(
  spelling: string,
  lexicon: Lexicon,
  language: Language,
): string {
  const unit = lexicon.findUnit(
    spelling === FLAT_PIECE_SPELLING ? PIECE_SPELLING : spelling,
  );
  const spellingLanguage = HANGUL_PATTERN.test(spelling) ? 'ko' : 'en';
  return unit && spellingLanguage !== language
    ? getLocalName(unit, language)
    : spelling;
}

/** English units are stored in the singular. */
function pluralizeUnit(spelling: string, lexicon: Lexicon): string {
  const noun = spelling.slice(spelling.lastIndexOf(' ') + 1);
  const suffix = ['s', 'es'].find(ending => lexicon.findUnit(noun + ending));
  return suffix && VOWEL_PATTERN.test(noun) ? spelling + suffix : spelling;
}

/** For example "1개 + 100 g" in Korean, and "1 piece + 100 g" in English. */
export function formatQuantities(
  quantities: readonly Quantity[],
  lexicon: Lexicon,
  language: Language,
): string {
  return quantities
    .map(quantity => {
      const unit = translateUnit(quantity.unit, lexicon, language);
      const isPlural = (quantity.amountMax ?? quantity.amount ?? 0) > 1;
      return formatQuantity({
        ...quantity,
        unit: isPlural ? pluralizeUnit(unit, lexicon) : unit,
      });
    })
    .join(' + ');
}
