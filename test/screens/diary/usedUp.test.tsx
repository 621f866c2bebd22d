import { screen } from '@testing-library/react-native';

import { buildFridgeItem, buildIngredient, buildRecipe } from '../../factories';
import { advanceTime, pressButton, user } from '../../renderApp';
import { buildTodayEntry, openDiary, startEntry } from './openDiary';

const recipe = buildRecipe({
  title: 'Japchae',
  ingredients: [
    buildIngredient('pork', 200, 'g'),
    buildIngredient('onion', 1, ''),
  ],
});
const fridgeItems = ['돼지고기', '양파', '우유'].map(name =>
  buildFridgeItem({ name, quantity: 2 }),
);

async function openChecklist() {
  const app = await openDiary({ recipes: [recipe], fridgeItems });
  await startEntry();
  await pressButton('Link a recipe');
  await pressButton(/Japchae/);
  await pressButton('Use anything up?');
  return app;
}

async function selectPork() {
  await user.press(screen.getByRole('checkbox', { name: '돼지고기' }));
  await pressButton('Done');
}

async function getUsedUpNames(server) {
  await advanceTime(2000);
  return server
    .getRecords('fridge-items')
    .filter(({ quantity }) => quantity === 0)
    .map(({ name }) => name);
}

test('offers only the fridge items that the recipe uses', async () => {
  await openChecklist();

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  expect(screen.queryByRole('checkbox', { name: '우유' })).toBeNull();
});

test('saving the entry marks the selected items as used up', async () => {
  const { server } = await openChecklist();
  await selectPork();

  await pressButton('Save');

  expect(await getUsedUpNames(server)).toEqual(['돼지고기']);
});

test('discarding the entry leaves the fridge unchanged', async () => {
  const { server } = await openChecklist();
  await selectPork();

  await pressButton('Close');
  await pressButton('Discard');

  expect(await getUsedUpNames(server)).toEqual([]);
});

test('an existing entry does not ask', async () => {
  const entry = buildTodayEntry({ dishName: 'Japchae', recipeId: recipe.id });
  await openDiary({ entries: [entry], recipes: [recipe], fridgeItems });

  await pressButton(/Japchae/);

  expect(screen.getByLabelText('Dish name')).toBeOnTheScreen();
  expect(screen.queryByText('Use anything up?')).toBeNull();
});
