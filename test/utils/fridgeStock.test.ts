import { createFridgeStock } from '../../src/utils/fridgeStock';
import { Lexicon } from '../../src/utils/Lexicon';
import { buildFridgeItem, buildIngredient, buildRecipe } from '../factories';
import { lexiconResponse } from '../fakes/lexicon';

const TODAY = '2027-01-12';
const lexicon = new Lexicon(lexiconResponse);

const createStock = (...items) =>
  createFridgeStock(items.map(buildFridgeItem), lexicon, TODAY);
const buildRecipeOf = (...names) =>
  buildRecipe({ ingredients: names.map(name => buildIngredient(name)) });

test.each([
  ['양파', 'Onion'],
  ['계란', '달걀'],
  ['대파', '송송 썬 대파'],
  [' Truffle  OIL ', 'truffle oil'],
  ['양파'.normalize('NFD'), '양파'],
])('%j in the fridge covers %j', (itemName, ingredientName) => {
  const stock = createStock({ name: itemName });

  expect(stock.hasIngredient({ name: ingredientName })).toBe(true);
});

test.each([
  ['파', '양파'],
  ['양파', '파'],
  ['고추', '고추장'],
])('%j in the fridge does not cover %j', (itemName, ingredientName) => {
  const stock = createStock({ name: itemName });

  expect(stock.hasIngredient({ name: ingredientName })).toBe(false);
});

test('matches an equal name that only the server resolved to a food', () => {
  const stock = createStock({ name: '찌개용 목살' });

  expect(stock.hasIngredient({ name: '찌개용 목살', foodId: 'pork' })).toBe(
    true,
  );
});

test.each([
  [{ quantity: 0 }, false],
  [{ expiresOn: '2027-01-11' }, false],
  [{ expiresOn: TODAY }, true],
])('an item with %j is usable: %s', (fields, expected) => {
  expect(createStock(fields).hasIngredient({ name: '양파' })).toBe(expected);
});

test('lists the usable items that expire within 2 days', () => {
  const stock = createStock(
    { name: 'expired', expiresOn: '2027-01-11' },
    { name: 'today', expiresOn: TODAY },
    { name: 'used up', expiresOn: TODAY, quantity: 0 },
    { name: 'in 2 days', expiresOn: '2027-01-14' },
    { name: 'in 3 days', expiresOn: '2027-01-15' },
    { name: 'undated' },
  );

  expect(stock.expiringItems.map(({ name }) => name)).toEqual([
    'today',
    'in 2 days',
  ]);
});

test('counts each purchasable food of a recipe once', () => {
  const recipe = buildRecipeOf('양파', 'onion', '간장', '간장', '물');

  expect(createStock({ name: '양파' }).countAtHand(recipe)).toEqual({
    atHandCount: 1,
    totalCount: 2,
  });
});

test('finds the recipes that use an item', () => {
  const omelette = buildRecipeOf('eggs', '소금');
  const recipes = [buildRecipeOf('두부'), omelette];

  expect(
    createStock().findRecipesUsing(recipes, [
      buildFridgeItem({ name: '계란' }),
    ]),
  ).toEqual([omelette]);
});

test.each([
  ['red pepper', 'crushed red pepper'],
  ['crushed red pepper', 'red pepper'],
  ['radish', '무'],
])('%j does not cover the different food %j', (name, ingredientName) => {
  const foods = [
    { id: 'bell_pepper', aliases: ['red pepper'] },
    { id: 'chili_flakes', aliases: ['crushed red pepper'] },
    { id: 'radish', aliases: ['무'] },
    { id: 'red_radish', aliases: ['radish'] },
  ];
  const stock = createFridgeStock(
    [buildFridgeItem({ name })],
    new Lexicon({ foods, units: [], preparationWords: ['crushed'] }),
    TODAY,
  );

  expect(stock.hasIngredient({ name: ingredientName })).toBe(false);
});
