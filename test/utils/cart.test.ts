import { addItem, EMPTY_CART, selectRecipes } from '../../src/utils/cart';
import { Lexicon } from '../../src/utils/Lexicon';
import { lexiconResponse } from '../fakes/lexicon';

const lexicon = new Lexicon(lexiconResponse);
const cart = {
  recipes: [{ recipeId: 'stew', servings: 2 }],
  addedItems: [{ name: '우유', amount: null, unit: '' }],
  overrides: [{ key: 'pork', isChecked: false }],
  retailer: 'kurly',
};

test('other servings of the same recipe keep the choices', () => {
  const recipes = [{ recipeId: 'stew', servings: 4 }];

  expect(selectRecipes(cart, recipes)).toEqual({ ...cart, recipes });
});

test('another recipe keeps only the added items', () => {
  const recipes = [{ recipeId: 'curry', servings: 2 }];

  expect(selectRecipes(cart, recipes)).toEqual({
    ...EMPTY_CART,
    recipes,
    addedItems: cart.addedItems,
  });
});

test.each([
  ['우유 2개', { name: '우유', amount: 2, unit: '개' }],
  ['대파1/2대', { name: '대파', amount: 0.5, unit: '대' }],
  ['Milk 1.5 L', { name: 'Milk', amount: 1.5, unit: 'L' }],
  ['비타500', { name: '비타500', amount: null, unit: '' }],
  ['3분 카레', { name: '3분 카레', amount: null, unit: '' }],
])('adds %j as %j', (text, expected) => {
  expect(addItem(EMPTY_CART, text, lexicon).addedItems).toEqual([expected]);
});
