import { screen } from '@testing-library/react-native';

import { buildFridgeItem, buildIngredient, buildRecipe } from '../factories';
import { FakeServer } from '../fakes/FakeServer';
import {
  advanceTime,
  pressButton,
  pressTab,
  renderApp,
  user,
} from '../renderApp';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 12, 9)));

async function openFridge(items = [], recipes = []) {
  const app = await renderApp({
    records: { 'fridge-items': items.map(buildFridgeItem), recipes },
  });
  await pressTab('Fridge');
  return {
    ...app,
    async getSavedItems() {
      await advanceTime(2000);
      return app.server.getRecords('fridge-items');
    },
  };
}

async function fillField(label, text) {
  await user.paste(screen.getByLabelText(label), text);
}

const pressChip = name => user.press(screen.getByRole('radio', { name }));

test('an empty fridge asks for what the user has', async () => {
  await openFridge();

  expect(
    screen.getByText('Your fridge is empty — add what you have'),
  ).toBeOnTheScreen();
});

test('the list is preloaded, hidden, before the first visit', async () => {
  await renderApp({
    records: { 'fridge-items': [buildFridgeItem({ name: 'Tofu' })] },
  });

  expect(
    screen.getByText('Tofu', { includeHiddenElements: true }),
  ).not.toBeVisible();
});

test('a failed first pull is not shown as an empty fridge', async () => {
  const server = new FakeServer();
  server.mock.onGet(/^\/sync\//).reply(500);
  await renderApp({ server });

  await pressTab('Fridge');
  await advanceTime(5000);

  expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText(/Your fridge is empty/)).not.toBeOnTheScreen();
});

test('a unit that was saved in Korean is shown in English', async () => {
  await openFridge([{ quantity: 1, unit: '개' }]);

  expect(screen.getByText('1 pcs')).toBeOnTheScreen();
});

test('opens the shopping list', async () => {
  await openFridge();

  await pressButton('Shopping list');

  expect(screen.getByText('Nothing on your list')).toBeOnTheScreen();
});

describe('adding', () => {
  test('a suggestion fills the name, category and unit', async () => {
    const { getSavedItems } = await openFridge();
    await pressButton('Add an item');

    await fillField('Name', 'so');
    await pressButton('Soy sauce');
    await pressButton('Add');

    expect(await getSavedItems()).toMatchObject([
      { name: 'Soy sauce', category: 'sauce', quantity: 500, unit: 'ml' },
    ]);
  });

  test('a name does not replace the unit that the user chose', async () => {
    const { getSavedItems } = await openFridge();
    await pressButton('Add an item');

    await pressChip('g');
    await fillField('Name', '양파');
    await pressButton('Add');

    expect(await getSavedItems()).toMatchObject([
      { category: 'produce', unit: 'g' },
    ]);
  });

  test('a preset sets the expiry date', async () => {
    const { getSavedItems } = await openFridge();
    await pressButton('egg');

    await pressChip('1 week');
    await pressButton('Add');

    expect(await getSavedItems()).toMatchObject([{ expiresOn: '2027-01-19' }]);
  });

  test('the calendar sets the expiry date', async () => {
    const { getSavedItems } = await openFridge();
    await pressButton('egg');

    await pressButton('Pick a date');
    await pressChip('Friday, Jan 22');
    await pressButton('Add');

    expect(await getSavedItems()).toMatchObject([{ expiresOn: '2027-01-22' }]);
  });

  test('several items are added without leaving the sheet', async () => {
    const { getSavedItems } = await openFridge();
    await pressButton('egg');

    await pressButton('Add & next');
    await fillField('Name', '두부');
    await pressButton('Add & next');
    await pressButton('Done');

    expect(await getSavedItems()).toMatchObject([
      { name: 'egg' },
      { name: '두부' },
    ]);
  });

  test.each([
    ['Name', ' \u200B', 'Enter a name.'],
    ['Name', '가'.repeat(101), 'Use 100 characters or fewer.'],
    ['Quantity', '-1', 'Enter a number from 0 to 100,000.'],
    ['Quantity', '100001', 'Enter a number from 0 to 100,000.'],
  ])('%s refuses %j', async (label, text, expectedError) => {
    const { getSavedItems } = await openFridge();
    await pressButton('egg');

    await fillField(label, text);
    await pressButton('Add');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await getSavedItems()).toEqual([]);
  });

  test('closing a changed form asks first', async () => {
    await openFridge();
    await pressButton('Add an item');
    await fillField('Name', '두부');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('the quantity stops at 0, and the item stays listed', async () => {
  await openFridge([{ name: '양파', quantity: 1 }]);
  await pressButton(/양파/);

  await pressButton('Less');
  await pressButton('Less');
  await pressButton('Save');

  expect(screen.getByText('Used up')).toBeOnTheScreen();
});

test('undo restores a deleted item', async () => {
  const { getSavedItems } = await openFridge([{ name: '양파' }]);
  await pressButton(/양파/);
  await pressButton('Delete');
  expect(await getSavedItems()).toEqual([]);

  await pressButton('Undo');

  expect(await getSavedItems()).toMatchObject([{ name: '양파' }]);
});

test.each([
  ['2027-01-09', 'Expired 3d ago'],
  ['2027-01-12', 'Use today'],
  ['2027-01-14', '2 days left'],
  ['2027-01-15', 'Until Jan 15'],
])('an item that expires on %s shows %j', async (expiresOn, expected) => {
  await openFridge([{ expiresOn }]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a category chip hides the other groups', async () => {
  await openFridge([{ name: '양파' }, { name: '우유', category: 'dairy' }]);

  await pressChip('Dairy & eggs');

  expect(screen.getByText('우유')).toBeOnTheScreen();
  expect(screen.queryByText('양파')).not.toBeOnTheScreen();
});

test('search finds an item by a synonym', async () => {
  await openFridge([{ name: '양파' }, { name: '계란' }]);

  await pressButton('Search your fridge');
  await fillField('Search your fridge', 'egg');

  expect(screen.getByText('계란')).toBeOnTheScreen();
  expect(screen.queryByText('양파')).not.toBeOnTheScreen();
});

describe('finding recipes', () => {
  const items = [{ name: '계란', expiresOn: '2027-01-13' }];
  const recipes = [
    buildRecipe({ title: 'Omelette', ingredients: [buildIngredient('eggs')] }),
    buildRecipe({ title: 'Stew' }),
  ];

  test('"Use in recipe" lists the recipes that use the item', async () => {
    await openFridge(items, recipes);
    await pressButton(/^계란/);

    await pressButton('Use in recipe');

    expect(screen.getByText('Omelette')).toBeOnTheScreen();
    expect(screen.queryByText('Stew')).not.toBeOnTheScreen();
  });

  test('the banner lists the recipes that use what expires soon', async () => {
    await openFridge(items, recipes);

    await pressButton('1 item to use soon, See 1 recipe you can make');

    expect(screen.getByText('Omelette')).toBeOnTheScreen();
    expect(screen.queryByText('Stew')).not.toBeOnTheScreen();
  });

  test('the banner counts up to 10 recipes', async () => {
    const eggRecipes = Array.from({ length: 12 }, () =>
      buildRecipe({ ingredients: [buildIngredient('egg', 2, '')] }),
    );

    await openFridge(items, eggRecipes);

    expect(screen.getByText('See 10+ recipes you can make')).toBeOnTheScreen();
  });
});
