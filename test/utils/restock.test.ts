import { Lexicon } from '../../src/utils/Lexicon';
import { restockItem } from '../../src/utils/restock';
import { buildFridgeItem } from '../factories';
import { lexiconResponse } from '../fakes/lexicon';

const lexicon = new Lexicon(lexiconResponse);
const purchase = { name: 'potato', quantity: 1, unit: 'kg' };

const restockPotatoes = fields =>
  restockItem(
    [buildFridgeItem({ name: '감자', expiresOn: null, ...fields })],
    purchase,
    lexicon,
  );

test('adds a purchase to the same food in a compatible unit', () => {
  expect(restockPotatoes({ quantity: 400, unit: 'g' })).toMatchObject({
    name: '감자',
    quantity: 1.4,
    unit: 'kg',
  });
});

test('refills a used-up item, and drops its expiry date', () => {
  expect(
    restockPotatoes({ quantity: 0, unit: '개', expiresOn: '2027-01-02' }),
  ).toMatchObject({ quantity: 1, unit: 'kg', expiresOn: null });
});

test.each([
  ['another food', { name: '양파', quantity: 400, unit: 'g' }],
  ['an incompatible unit', { quantity: 2, unit: '개' }],
  ['dated stock', { quantity: 400, unit: 'g', expiresOn: '2027-01-20' }],
])('keeps a purchase apart from %s', (_, fields) => {
  expect(restockPotatoes(fields)).toBeUndefined();
});
