import { fireEvent, screen } from '@testing-library/react-native';

import { buildIngredient, buildRecipe } from '../factories';
import { fillField, pressButton, pressTab, renderApp } from '../renderApp';

async function openEditor() {
  await pressButton('More');
  await pressButton('Edit');
}

async function editRecipe(overrides = {}) {
  const app = await renderApp({
    records: { recipes: [buildRecipe(overrides)] },
  });
  await pressButton(/김치찌개/);
  await openEditor();
  return { ...app, getSavedRecipe: () => app.server.getRecords('recipes')[0] };
}

test('creates a recipe and drops its blank rows', async () => {
  const { server } = await renderApp();
  await pressButton('Write one');
  await fillField('Dish name', 'Limeade');
  await fillField('Ingredient 1', 'limes');
  await fillField('Qty 1', '4');
  await pressButton('Add an ingredient');
  await fillField('Step 1', 'Squeeze the limes.');

  await pressButton('Save');

  expect(server.getRecords('recipes')).toMatchObject([
    {
      title: 'Limeade',
      ingredients: [{ name: 'limes', amount: 4, unit: '' }],
      steps: ['Squeeze the limes.'],
    },
  ]);
});

test('the return key of the last unit adds an ingredient', async () => {
  await renderApp();
  await pressButton('Write one');

  await fireEvent(screen.getByLabelText('Unit 1'), 'submitEditing');

  expect(screen.getByLabelText('Ingredient 2')).toBeOnTheScreen();
});

test('a new recipe offers to import text instead', async () => {
  await renderApp();
  await pressButton('Write one');

  await pressButton('Paste');

  expect(screen.getByLabelText('Recipe text')).toBeOnTheScreen();
});

test('saves a pasted title on one line', async () => {
  const { getSavedRecipe } = await editRecipe();
  await fillField('Dish name', 'Kimchi\nstew');

  await pressButton('Save');

  expect(getSavedRecipe().title).toBe('Kimchi stew');
});

test('names what an empty recipe lacks', async () => {
  await renderApp();
  await pressButton('Write one');

  await pressButton('Save');

  for (const message of [
    'Enter the name of the dish.',
    'Add at least one ingredient.',
    'Add at least one step.',
  ]) {
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
});

test('explains an amount that is not a number', async () => {
  await editRecipe();
  await fillField('Qty 1', 'lots');

  await pressButton('Save');

  expect(screen.getByText(/Write the amount like/)).toBeOnTheScreen();
});

test('keeps a fraction exact over two saves', async () => {
  const { getSavedRecipe } = await editRecipe();
  await fillField('Qty 1', '1/4');
  await pressButton('Save');

  await openEditor();
  await pressButton('Save');

  expect(getSavedRecipe().ingredients[0].amount).toBe(0.25);
});

test('a corrected amount no longer needs review', async () => {
  const { getSavedRecipe } = await editRecipe({
    ingredients: [buildIngredient('돼지고기', 2009, '', { needsReview: true })],
  });
  await fillField('Qty 1', '200');

  await pressButton('Save');

  expect(getSavedRecipe().ingredients).toMatchObject([
    { amount: 200, needsReview: false },
  ]);
});

test('a changed amount drops the weight that the note stated for the previous one', async () => {
  const { getSavedRecipe } = await editRecipe({
    ingredients: [buildIngredient('두부', 1, '모', { note: '300g' })],
  });
  await fillField('Qty 1', '2');

  await pressButton('Save');

  expect(getSavedRecipe().ingredients).toMatchObject([{ amount: 2, note: '' }]);
});

test('a screen reader can reorder the steps', async () => {
  const { getSavedRecipe } = await editRecipe({ steps: ['first', 'second'] });
  await fireEvent(
    screen.getByLabelText('Reorder step 2'),
    'accessibilityAction',
    { nativeEvent: { actionName: 'moveUp' } },
  );

  await pressButton('Save');

  expect(getSavedRecipe().steps).toEqual(['second', 'first']);
});

test('asks before discarding changes', async () => {
  await editRecipe();
  await fillField('Dish name', '된장찌개');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('된장찌개')).toBeOnTheScreen();
});

test('an offline edit shows nutrition as pending', async () => {
  const { setOnline } = await editRecipe();
  await setOnline(false);
  await fillField('Qty 1', '400');
  await pressButton('Save');

  await pressTab('Nutrition');

  expect(screen.getByText('Calories are on their way')).toBeOnTheScreen();
});

test('a failed write keeps the form open and says why', async () => {
  const { device } = await editRecipe();
  await fillField('Dish name', '된장찌개');
  jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValueOnce(new Error('The disk is full.'));

  await pressButton('Save');

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('된장찌개')).toBeOnTheScreen();
});
