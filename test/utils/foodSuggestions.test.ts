import { suggestFoods } from '../../src/utils/foodSuggestions';
import { Lexicon } from '../../src/utils/Lexicon';
import { lexiconResponse } from '../fakes/lexicon';

const lexicon = new Lexicon(lexiconResponse);

test.each([
  ['an equal name first', '파', ['파', '양파']],
  ['a prefix before a substring', 'on', ['Onion', 'Green onion']],
  ['the synonym that was typed', '계', ['계란']],
  ['names by initial consonants', 'ㄱㅊㅈ', ['고추장']],
  ['no water', '물', []],
])('suggests %s', (_case, query, expected) => {
  const names = suggestFoods(query, lexicon, 'ko').map(({ name }) => name);

  expect(names).toEqual(expected);
});

test('suggests the most frequent foods, in the app language, before any typing', () => {
  const names = suggestFoods('', lexicon, 'en').map(({ name }) => name);

  expect(names.slice(0, 3)).toEqual(['Onion', 'Green onion', 'Egg']);
});
