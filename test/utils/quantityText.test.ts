import { Lexicon } from '../../src/utils/Lexicon';
import { formatQuantities } from '../../src/utils/quantityText';

const lexicon = new Lexicon({
  foods: [],
  preparationWords: [],
  units: [
    ['g', 'g', 'g', '그램'],
    ['tbsp', '큰술', 'tbsp', '스푼', 'T', 'tbsps'],
    ['korean_cup', '컵', 'Korean cup'],
    ['cup', '미국식 컵', 'cup', 'cups'],
    ['clove', '쪽', 'clove', 'cloves'],
    ['bunch', '단', 'bunch', 'bunches'],
    ['piece', '개', 'piece', 'pieces'],
    ['sheet', '장', 'sheet', 'sheets'],
    ['a_little', '약간', 'a little'],
  ].map(([id, nameKo, nameEn, ...spellings]) => ({
    id,
    nameKo,
    nameEn,
    spellings: [nameKo, nameEn, ...spellings],
  })),
});

test.each([
  ['en', 1, '스푼', '1 tbsp'],
  ['en', 200, '그램', '200 g'],
  ['en', null, '약간', 'a little'],
  ['en', 4, '장', '4 pieces'],
  ['ko', 3, 'cloves', '3쪽'],
  ['ko', 1, 'T', '1큰술'],
  ['ko', 2, 'cups', '2 미국식 컵'],
])('in %s, translates %s %s to %s', (language, amount, unit, expected) => {
  expect(formatQuantities([{ amount, unit }], lexicon, language)).toBe(
    expected,
  );
});

test.each([
  ['ko', '스푼', '1스푼'],
  ['en', 'T', '1 T'],
  ['en', '뚝배기', '1뚝배기'],
])('in %s, keeps the unit %s as written', (language, unit, expected) => {
  expect(formatQuantities([{ amount: 1, unit }], lexicon, language)).toBe(
    expected,
  );
});

test.each([
  [{ amount: 1, unit: '쪽' }, '1 clove'],
  [{ amount: 2, unit: '단' }, '2 bunches'],
  [{ amount: 2, unit: '컵' }, '2 Korean cups'],
  [{ amount: 1, amountMax: 2, unit: 'clove' }, '1–2 cloves'],
  [{ amount: 2, unit: '큰술' }, '2 tbsp'],
])('the English unit of %j agrees in number: %s', (quantity, expected) => {
  expect(formatQuantities([quantity], lexicon, 'en')).toBe(expected);
});
