import { buildSearchQuery } from '../../src/utils/brandChoice';
import { estimateBoughtQuantity } from '../../src/utils/handoff';
import { Lexicon } from '../../src/utils/Lexicon';
import { buildSearchUrl, RETAILERS } from '../../src/utils/retailers';
import { lexiconResponse } from '../fakes/lexicon';

const lexicon = new Lexicon(lexiconResponse);

test.each([
  [undefined, '고추장'],
  [{ brand: '청정원', productName: '', packageSize: '' }, '청정원 고추장'],
  [
    { brand: '청정원', productName: '순창 찰고추장', packageSize: '500 g' },
    '청정원 순창 찰고추장 500g',
  ],
])('the brand choice %j searches for %s', (choice, expected) => {
  expect(buildSearchQuery('고추장', choice)).toBe(expected);
});

test.each(RETAILERS)('a %s URL carries the query as text', retailer => {
  const query = '소금&후추 100% #1+1';

  const url = new URL(buildSearchUrl(retailer, query));

  expect([...url.searchParams.values()]).toContain(query);
});

test.each([
  ['gochujang', [3, '큰술'], '500 g', { amount: 500, unit: 'g' }],
  ['pork', [200, 'g'], '', { amount: 200, unit: 'g' }],
  ['onion', [0.5, '개'], '', { amount: 1, unit: '개' }],
  ['salt', [5, 'g'], '', { amount: 1, unit: '개' }],
  ['garlic', [1, '큰술'], '', { amount: 1, unit: '팩' }],
  ['milk', [1, 'L'], '', { amount: 1, unit: 'L' }],
])(
  '%s, needed as %j with the package %j, is bought as %j',
  (key, [amount, unit], packageSize, expected) => {
    const item = { key, packageSize, purchase: [{ amount, unit }] };

    expect(estimateBoughtQuantity(item, lexicon)).toEqual(expected);
  },
);

test('a need in incompatible units is bought as one pack', () => {
  const purchase = [
    { amount: 1, unit: '개' },
    { amount: 100, unit: 'g' },
  ];
  const item = { key: 'onion', packageSize: '', purchase };

  expect(estimateBoughtQuantity(item, lexicon)).toEqual({
    amount: 1,
    unit: '팩',
  });
});
