import { screen } from '@testing-library/react-native';

import { buildDiaryEntry, buildRecipe } from '../../factories';
import { pressButton, pressTab, user } from '../../renderApp';
import { fillField, openDiary } from './openDiary';

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 20, 12)));

test.each([
  ['Calendar', /your calendar fills/],
  ['Photos', 'No dishes yet'],
  ['Cookbook', 'Your cookbook starts here'],
])('%s has an empty state', async (tabName, expectedText) => {
  await openDiary();

  await pressTab(tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the previous month opens on its last cooked day', async () => {
  await openDiary({
    entries: [buildDiaryEntry({ dishName: 'Japchae', cookedOn: '2026-12-24' })],
  });

  await pressButton('Previous month');

  expect(screen.getByRole('button', { name: /Japchae/ })).toBeOnTheScreen();
});

test.each([
  ['Tuesday, Jan 12', '2027-01-12'],
  ['Monday, Jan 25', '2027-01-20'],
])('with %s selected, an entry is dated %s', async (dayName, expectedDate) => {
  const { getEntries } = await openDiary();
  await user.press(screen.getByRole('radio', { name: dayName }));

  await pressButton('Log a dish');
  await fillField('Dish name', 'Japchae');
  await user.press(screen.getByRole('radio', { name: '3 stars' }));
  await pressButton('Save');

  expect(getEntries()).toMatchObject([{ cookedOn: expectedDate }]);
});

test('a cookbook recipe opens its history', async () => {
  const recipe = buildRecipe({ title: 'Japchae' });
  await openDiary({
    recipes: [recipe],
    entries: [
      buildDiaryEntry({
        recipeId: recipe.id,
        rating: 5,
        cookedOn: '2027-01-03',
      }),
      buildDiaryEntry({
        recipeId: recipe.id,
        rating: 4,
        cookedOn: '2027-01-09',
      }),
    ],
  });
  await pressTab('Cookbook');

  await pressButton(/2 times/);

  expect(screen.getByLabelText('Avg. rating, 4.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last cooked, Jan 9')).toBeOnTheScreen();
});
