import { screen } from '@testing-library/react-native';

import { buildIngredient, buildRecipe } from '../factories';
import { buildFilledSlot, openPlan } from '../planSetup';
import { advanceTime, pressButton, user } from '../renderApp';

const stew = buildRecipe({ title: '김치찌개', servings: 2, kcalTotal: 800 });
const salad = buildRecipe({
  title: '샐러드',
  servings: 1,
  kcalTotal: 250,
  ingredients: [buildIngredient('두부', 1, '모')],
});
const recipes = [stew, salad];
const stewDinner = buildFilledSlot(stew, '2027-01-13', 'dinner', true);
const saladLunch = buildFilledSlot(salad, '2027-01-13', 'lunch');

const getSlot = name => screen.getByRole('button', { name });

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 12, 9)));

test('shows all 21 slots of an empty week', async () => {
  await openPlan();

  expect(screen.getByText('No meals yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /: empty$/ })).toHaveLength(21);
});

test('marks today', async () => {
  await openPlan();

  expect(screen.getByLabelText('Today, Tuesday, Jan 12')).toBeOnTheScreen();
});

test('moves between weeks and returns to today', async () => {
  await openPlan();

  await pressButton('Next week');
  expect(screen.getByText('Jan 18 – 24')).toBeOnTheScreen();
  await pressButton('Today');
  expect(screen.getByText('Jan 11 – 17')).toBeOnTheScreen();
});

test('fills a slot from the recipe picker', async () => {
  const { server } = await openPlan({ recipes });

  await pressButton('Wednesday, Jan 13, Dinner: empty');
  await pressButton('샐러드');

  expect(getSlot('Wednesday, Jan 13, Dinner: 샐러드')).toBeOnTheScreen();
  expect(server.getRecords('plan-slots')).toMatchObject([
    { id: stewDinner.id, recipeId: salad.id, remind: false },
  ]);
});

test('searches the picker by ingredient', async () => {
  await openPlan({ recipes });
  await pressButton('Wednesday, Jan 13, Dinner: empty');

  await user.type(
    screen.getByLabelText('Search by dish or ingredient'),
    '두부',
  );
  await advanceTime();

  expect(screen.getByRole('button', { name: '샐러드' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '김치찌개' })).toBeNull();
});

test('offers to add a recipe when the picker has none', async () => {
  await openPlan();
  await pressButton('Wednesday, Jan 13, Dinner: empty');

  await pressButton('Add a recipe');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('counts a slot whose recipe is not on the device as empty', async () => {
  await openPlan({ recipes: [salad], slots: [stewDinner] });

  expect(getSlot('Wednesday, Jan 13, Dinner: empty')).toBeOnTheScreen();
});

test('keeps an offline change across a restart and syncs it later', async () => {
  const { server, setOnline, restartApp } = await openPlan({ recipes });
  await setOnline(false);
  await pressButton('Wednesday, Jan 13, Dinner: empty');
  await pressButton('샐러드');
  await restartApp();
  expect(server.getRecords('plan-slots')).toEqual([]);

  await setOnline(true);

  expect(server.getRecords('plan-slots')).toMatchObject([
    { recipeId: salad.id },
  ]);
});

describe('a filled slot', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await openPlan({ recipes, slots: [stewDinner, saladLunch] }));
    await pressButton(/Jan 13, Dinner/);
  });

  test('shows the calories of one serving of each meal of its day', () => {
    expect(screen.getByText('650 kcal')).toBeOnTheScreen();
  });

  test('opens its recipe', async () => {
    await pressButton('Open recipe');

    expect(screen.getByText('200 g')).toBeOnTheScreen();
  });

  test('starts cooking its recipe', async () => {
    await pressButton('Cook');

    expect(screen.getByLabelText(/^Step 1 of/)).toBeOnTheScreen();
  });

  test('keeps its reminder when the recipe is replaced', async () => {
    await pressButton('Replace recipe');
    await pressButton('샐러드');

    expect(getSlot(/Jan 13, Dinner: 샐러드, reminder on/)).toBeOnTheScreen();
  });

  test('moves to another week with its reminder', async () => {
    await pressButton('Move to another slot');
    await user.press(
      screen.getAllByRole('button', { name: 'Next week' }).at(-1),
    );
    await pressButton('Monday, Jan 18, Lunch: empty');

    expect(getSlot('Wednesday, Jan 13, Dinner: empty')).toBeOnTheScreen();
    expect(server.getRecords('plan-slots')).toContainEqual(
      expect.objectContaining({
        date: '2027-01-18',
        recipeId: stew.id,
        remind: true,
      }),
    );
  });

  test('swaps with the filled slot that it is moved to', async () => {
    await pressButton('Move to another slot');
    await user.press(
      screen.getAllByRole('button', { name: /Jan 13, Lunch/ }).at(-1),
    );
    await advanceTime();

    expect(getSlot(/Jan 13, Lunch: 김치찌개/)).toBeOnTheScreen();
    expect(getSlot(/Jan 13, Dinner: 샐러드/)).toBeOnTheScreen();
  });

  test('is cleared', async () => {
    await pressButton('Clear slot');

    expect(server.getRecords('plan-slots')).toEqual([saladLunch]);
  });

  test('is restored when clearing is undone', async () => {
    await pressButton('Clear slot');
    await pressButton('Undo');

    expect(getSlot(/Jan 13, Dinner: 김치찌개, reminder on/)).toBeOnTheScreen();
  });
});

test('Add to plan shows the taken slots and fills the selected one', async () => {
  const { server } = await openPlan({ recipes, slots: [stewDinner] });
  await pressButton(/Jan 13, Dinner/);
  await pressButton('Open recipe');

  await pressButton('Add to plan');
  expect(getSlot(/Jan 13, Dinner: 김치찌개/)).toBeOnTheScreen();
  await pressButton('Friday, Jan 15, Lunch: empty');

  expect(server.getRecords('plan-slots')).toContainEqual(
    expect.objectContaining({
      date: '2027-01-15',
      meal: 'lunch',
      recipeId: stew.id,
    }),
  );
});

test('logs a past meal in the diary on its planned date', async () => {
  const slots = [buildFilledSlot(stew, '2027-01-11', 'dinner')];
  const { server } = await openPlan({ recipes, slots });
  await pressButton('Monday, Jan 11, Dinner: 김치찌개');

  await pressButton('I cooked this');
  await user.press(screen.getByRole('radio', { name: '5 stars' }));
  await pressButton('Save');

  expect(server.getRecords('diary-entries')).toMatchObject([
    { recipeId: stew.id, cookedOn: '2027-01-11' },
  ]);
});

test('a future meal cannot be logged', async () => {
  await openPlan({ recipes, slots: [saladLunch] });

  await pressButton('Wednesday, Jan 13, Lunch: 샐러드');

  expect(screen.queryByText('I cooked this')).toBeNull();
});
