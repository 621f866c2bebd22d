import fc from 'fast-check';

import {
  formatQuantity,
  parseAmountRange,
  scaleQuantity,
  toAmountInput,
} from '../../src/utils/quantities';

test.each([
  [{ amount: 200, unit: 'g' }, '200 g'],
  [{ amount: 1200, unit: 'ml' }, '1,200 ml'],
  [{ amount: 66.666, unit: 'g' }, '66.7 g'],
  [{ amount: 0.5, unit: '개' }, '½개'],
  [{ amount: 1.5, unit: '큰술' }, '1½큰술'],
  [{ amount: 1.2, unit: 'cups' }, '1.2 cups'],
  [{ amount: 2, amountMax: 3, unit: '개' }, '2~3개'],
  [{ amount: 4, unit: '' }, '4'],
  [{ amount: null, unit: '약간' }, '약간'],
])('formats %j as %s', (quantity, expected) => {
  expect(formatQuantity(quantity)).toBe(expected);
});

test('scales both bounds of a range', () => {
  expect(
    formatQuantity(scaleQuantity({ amount: 2, amountMax: 3, unit: '개' }, 2)),
  ).toBe('4~6개');
});

test('shows no number for a vague amount at any scale', () => {
  expect(
    formatQuantity(scaleQuantity({ amount: null, unit: '약간' }, 10)),
  ).toBe('약간');
});

test.each([
  [1, '0.04작은술'],
  [6, '¼작은술'],
])('scales a quarter teaspoon for 6 servings to %i', (servings, expected) => {
  expect(
    formatQuantity(
      scaleQuantity({ amount: 0.25, unit: '작은술' }, servings / 6),
    ),
  ).toBe(expected);
});

test('never shows a nonzero amount as 0', () => {
  const property = fc.property(
    fc.double({ min: 0.001, max: 1000, noNaN: true }),
    fc.integer({ min: 1, max: 20 }),
    (amount, servings) => {
      expect(
        formatQuantity(scaleQuantity({ amount, unit: 'g' }, 1 / servings)),
      ).not.toBe('0 g');
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ['', null, null],
  [' 2 ', 2, null],
  ['0.5', 0.5, null],
  ['0,5', 0.5, null],
  ['1,200', 1200, null],
  ['２００', 200, null],
  ['1/4', 0.25, null],
  ['1 1/2', 1.5, null],
  ['1과 1/2', 1.5, null],
  ['1½', 1.5, null],
  ['2~3', 2, 3],
  ['2 - 3', 2, 3],
])('reads the amount %j', (text, amount, amountMax) => {
  expect(parseAmountRange(text)).toEqual({ amount, amountMax });
});

test.each(['약간', '-1', '1/0', '3~2', '1~2~3', '1.2.3', '1e5'])(
  'refuses the amount %j',
  text => {
    expect(parseAmountRange(text)).toBeNull();
  },
);

test.each([0.25, 0.125, 1.5, 1200])(
  'reads back the field text of %d',
  amount => {
    expect(parseAmountRange(toAmountInput({ amount }))?.amount).toBe(amount);
  },
);
